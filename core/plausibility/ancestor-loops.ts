import type { TreeGraph } from '../graph/tree-graph';
import type { Job } from '../jobs/job';
import { createFinding } from './apply-rules';
import { isAncestralRelation } from './facts';
import type { Finding } from './finding';

interface Visit {
  id: string;
  index: number;
  lowLink: number;
  isOnStack: boolean;
  parentIds: readonly string[];
  nextParentIndex: number;
}

export function getAncestralParentIds(graph: TreeGraph, personId: string): string[] {
  return graph
    .getParents(personId)
    .filter(({ relation }) => isAncestralRelation(relation))
    .map(({ parent }) => parent.id);
}

/**
 * Returns one finding for each loop among `startIds` and their ancestors. A loop is a strongly
 * connected component, found by Tarjan's algorithm without recursion.
 */
export async function findAncestorLoops(
  startIds: Iterable<string>,
  getParentIds: (personId: string) => readonly string[],
  job: Job,
): Promise<Finding[]> {
  const findings: Finding[] = [];
  const visits = new Map<string, Visit>();
  const componentStack: Visit[] = [];
  const callStack: Visit[] = [];

  function startVisit(id: string): void {
    const index = visits.size;
    const parentIds = getParentIds(id);
    const visit = { id, index, lowLink: index, isOnStack: true, parentIds, nextParentIndex: 0 };
    visits.set(id, visit);
    componentStack.push(visit);
    callStack.push(visit);
  }

  function finishVisit(visit: Visit): void {
    callStack.pop();
    const caller = callStack.at(-1);
    if (caller) caller.lowLink = Math.min(caller.lowLink, visit.lowLink);
    if (visit.lowLink !== visit.index) return;
    const component = componentStack.splice(componentStack.lastIndexOf(visit));
    for (const member of component) member.isOnStack = false;
    if (component.length === 1 && !visit.parentIds.includes(visit.id)) return;
    const personIds = component.map(({ id }) => id).sort();
    findings.push(
      createFinding('ownAncestor', { ownerId: personIds[0], personIds, familyIds: [] }, []),
    );
  }

  for (const startId of startIds) {
    if (!visits.has(startId)) startVisit(startId);
    for (let visit = callStack.at(-1); visit; visit = callStack.at(-1)) {
      if (visit.nextParentIndex === visit.parentIds.length) {
        finishVisit(visit);
        continue;
      }
      const parentId = visit.parentIds[visit.nextParentIndex++];
      const parent = visits.get(parentId);
      if (!parent) startVisit(parentId);
      else if (parent.isOnStack) visit.lowLink = Math.min(visit.lowLink, parent.index);
    }
    if (job.shouldYield()) await job.reportProgress(1);
  }
  return findings;
}
