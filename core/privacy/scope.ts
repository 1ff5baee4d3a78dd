import type { TreeGraph } from '../graph/tree-graph';
import { UserError } from '../i18n/user-error';
import type { Job } from '../jobs/job';
import { getPartnerIds } from '../model/family';
import type { ExportScope } from './export-options';

/** Returns the ids of the persons and families in `scope`. The walk stops at anything hidden. */
export async function collectScopeIds(
  graph: TreeGraph,
  scope: ExportScope,
  includeHidden: boolean,
  job: Job,
): Promise<Set<string>> {
  const isVisible = (node: { hidden?: true } | undefined): boolean =>
    node !== undefined && (includeHidden || !node.hidden);
  if (!isVisible(graph.getPerson(scope.personId))) throw new UserError('privacy:scopePersonHidden');

  const scopeIds = new Set<string>();
  const lineIds = new Set([scope.personId]);
  const addToLine = (personId: string): void => {
    if (isVisible(graph.getPerson(personId))) lineIds.add(personId);
  };
  // Iterating a Set also visits the ids that are added meanwhile.
  for (const personId of lineIds) {
    scopeIds.add(personId);
    if (scope.direction === 'ancestors') {
      for (const family of graph.getParentFamilies(personId).filter(isVisible)) {
        if (!isVisible(family.children.find(({ childId }) => childId === personId))) continue;
        scopeIds.add(family.id);
        getPartnerIds(family).forEach(addToLine);
      }
    } else {
      for (const family of graph.getPartnerFamilies(personId).filter(isVisible)) {
        scopeIds.add(family.id);
        for (const partnerId of getPartnerIds(family)) scopeIds.add(partnerId);
        for (const { childId } of family.children.filter(isVisible)) addToLine(childId);
      }
    }
    if (job.shouldYield()) await job.reportProgress(lineIds.size / graph.persons.size);
  }
  return scopeIds;
}
