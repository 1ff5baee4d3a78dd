import { listAncestors } from '../../../graph/ancestors';
import { listDescendants } from '../../../graph/descendants';
import type { FamilyNode } from '../../../graph/nodes';
import { getLineParents } from '../../../graph/parent-line';
import { TreeGraph } from '../../../graph/tree-graph';
import { getPartnerIds } from '../../../model/family';
import type { ChartContext } from '../../chart';

/**
 * Returns the part of `graph` that a genogram shows: the root's ancestors, siblings and half-siblings,
 * and descendants with their partners.
 */
export function selectFamily(graph: TreeGraph, { rootId, doc, settings }: ChartContext): TreeGraph {
  const { line, descendantGenerations = doc.generations, showsAuntsAndUncles } = settings;
  const personIds = new Set([rootId]);
  const families = new Set<FamilyNode>();

  // A stepchild hangs from its own parents, unless the family is the only one that it has.
  const hangsFrom = (childId: string, family: FamilyNode): boolean => {
    if (!getPartnerIds(family).some((id) => graph.persons.has(id))) return true;
    const edges = getLineParents(graph, childId, line).filter((edge) => edge.family === family);
    const isStepFamily = edges.some(({ relation }) => relation === 'step');
    return edges.length > 0 && !(isStepFamily && graph.getParentFamilies(childId).length > 1);
  };
  const addFamily = (family: FamilyNode, includesChildren: boolean): void => {
    families.add(family);
    for (const partnerId of getPartnerIds(family)) personIds.add(partnerId);
    for (const { childId } of includesChildren ? family.children : []) {
      if (hangsFrom(childId, family)) personIds.add(childId);
    }
  };

  for (const { person, family, generation } of listAncestors(graph, rootId, {
    generations: doc.generations,
    line,
  })) {
    if (family) addFamily(family, generation === 3 && showsAuntsAndUncles);
    if (generation === 2)
      graph.getPartnerFamilies(person.id).forEach((union) => addFamily(union, true));
  }
  if (graph.getParents(rootId).length === 0)
    graph.getParentFamilies(rootId).forEach((family) => addFamily(family, true));
  for (const { unions, generation } of listDescendants(graph, rootId, {
    generations: descendantGenerations,
    line,
  })) {
    for (const { family } of unions) addFamily(family, generation < descendantGenerations);
  }

  const selection = new TreeGraph();
  for (const personId of personIds) {
    const person = graph.getPerson(personId);
    if (person) selection.setPerson(person);
  }
  for (const family of families)
    selection.setFamily({
      ...family,
      children: family.children.filter(({ childId }) => hangsFrom(childId, family)),
    });
  return selection;
}
