import { listAncestors, type Ancestor } from '../../graph/ancestors';
import { listDescendants, type Descendant } from '../../graph/descendants';
import type { ChartContext } from '../chart';
import type { Lineage } from '../style/color-scheme';

/** Assigns an ancestor to the line of one of the four grandparents. A parent blends two lines. */
export function getAncestorLineage(ancestor: Ancestor): Lineage {
  const { generation, number } = ancestor;
  if (number === 1) return { generation };
  if (number < 4) return { generation, line: { index: number === 2 ? 0.5 : 2.5 } };
  let head = ancestor;
  while (head.child && head.number >= 8) head = head.child;
  return { generation, line: { index: head.number - 4, headId: head.person.id } };
}

/** Assigns a descendant to the line of one of the root's children. */
export function getDescendantLineage(descendant: Descendant): Lineage {
  const { generation } = descendant;
  if (!descendant.parent) return { generation };
  let head = descendant;
  while (head.parent?.parent) head = head.parent;
  return { generation, line: { index: head.rank - 1, headId: head.person.id } };
}

/** The line of everyone below the root, in charts that colour the grandparents' lines above it. */
export const DESCENDANTS_LINE = { index: 4 };

/** Lists the ids of `descendants` and their partners. */
export function listDescendantIds(descendants: readonly Descendant[]): string[] {
  return descendants.flatMap(({ person, unions }) => [
    person.id,
    ...unions.flatMap(({ partner }) => partner?.id ?? []),
  ]);
}

/** Returns the persons within the chart's `scope` option by id, or undefined for the whole tree. */
export async function listScopePersons({
  reader,
  rootId,
  doc,
  settings,
}: ChartContext): Promise<Map<string, Lineage> | undefined> {
  const { scope, line } = settings;
  if (scope === 'everyone') return undefined;
  const graph = await reader.getGraph();
  const options = { generations: doc.generations, line };
  const persons = new Map<string, Lineage>([[rootId, { generation: 1 }]]);
  const addPerson = (personId: string, lineage: Lineage): void => {
    if (!persons.has(personId)) persons.set(personId, lineage);
  };
  if (scope === 'family' || scope === 'ancestors') {
    for (const ancestor of listAncestors(graph, rootId, options))
      addPerson(ancestor.person.id, getAncestorLineage(ancestor));
  }
  if (scope === 'family' || scope === 'descendants') {
    for (const descendant of listDescendants(graph, rootId, options)) {
      const lineage = getDescendantLineage(descendant);
      if (scope === 'family' && lineage.line) lineage.line = DESCENDANTS_LINE;
      const personIds = descendant.parent
        ? [descendant.person.id]
        : listDescendantIds([descendant]);
      for (const personId of personIds) addPerson(personId, lineage);
    }
  }
  return persons;
}
