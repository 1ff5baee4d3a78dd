import { UserError } from '../../i18n/user-error';
import type { Job } from '../../jobs/job';
import { formatPersonName } from '../../model/names';
import { findAncestorLoops, getAncestralParentIds } from '../../plausibility/ancestor-loops';
import type { ImportPlan } from './import-plan';
import type { StagedImport } from './staged-import';

/** Throws a `UserError` that names the merges which would make someone their own ancestor. Loops that the tree or the file already has are tolerated. */
export async function assertNoNewLoop(
  { tree, stagingTree, matches }: StagedImport,
  { idMap, skippedIds }: ImportPlan,
  job: Job,
): Promise<void> {
  const incomingIds = new Map(
    matches
      .filter(({ incomingId }) => idMap.has(incomingId))
      .map(({ existingId, incomingId }) => [existingId, incomingId]),
  );
  if (incomingIds.size === 0) return;
  const graph = await tree.getGraph(job.createSubJob(0, 0));
  const stagingGraph = await stagingTree.getGraph(job.createSubJob(0, 0.5));
  const getTreeParentIds = (id: string): string[] => getAncestralParentIds(graph, id);
  const getFileParentIds = (id: string): string[] =>
    getAncestralParentIds(stagingGraph, incomingIds.get(id) ?? id)
      .filter((parentId) => !skippedIds.has(parentId))
      .map((parentId) => idMap.get(parentId) ?? parentId);
  const findLoopMembers = async (
    startIds: Iterable<string>,
    getParentIds: (id: string) => string[],
  ): Promise<string[]> =>
    (await findAncestorLoops(startIds, getParentIds, job.createSubJob(0.5, 1))).flatMap(
      ({ personIds }) => personIds,
    );

  const memberIds = await findLoopMembers(incomingIds.keys(), (id) => [
    ...getTreeParentIds(id),
    ...getFileParentIds(id),
  ]);
  const knownIds = [
    ...(await findLoopMembers(memberIds, getTreeParentIds)),
    ...(await findLoopMembers(memberIds, getFileParentIds)),
  ];
  if (memberIds.every((id) => knownIds.includes(id))) return;
  const persons = await tree.getRecords(
    'person',
    memberIds.filter((id) => incomingIds.has(id)),
  );
  throw new UserError('matching:errors.importLoop', {
    names: Array.from(persons.values(), formatPersonName).join(', '),
  });
}
