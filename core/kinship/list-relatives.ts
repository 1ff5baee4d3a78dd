import type { TreeGraph } from '../graph/tree-graph';
import type { Job } from '../jobs/job';
import { sortInSteps } from '../jobs/sort-in-steps';
import { getKinshipDistance, type Kinship, type KinshipStep, type Lineage } from './kinship';
import { compareLineages, createLineage, getSiblinghood } from './lineage';
import {
  combineRelations,
  getChildRelations,
  getParentRelations,
  getPartnerships,
  getSex,
} from './links';

export interface RelativeOptions {
  /** The most generations from the root up to a common ancestor. */
  maxUp?: number;
  /** The most generations from a common ancestor, or the root, down to a relative. */
  maxDown?: number;
  birthLinksOnly?: boolean;
  /** Adds the partners of everyone listed, and the close relatives of the root's partners. */
  includePartners?: boolean;
}

export interface Relative {
  personId: string;
  kinship: Kinship;
}

function extendUp(graph: TreeGraph, lineage: Lineage): Lineage[] {
  const fromPath = [...lineage.fromPath, lineage.toId];
  return Array.from(getParentRelations(graph, lineage.toId), ([toId, relation]) => ({
    ...lineage,
    toId,
    sex: getSex(graph, toId),
    up: fromPath.length,
    fromPath,
    ancestorIds: [toId],
    relation: combineRelations(lineage.relation, relation),
  }));
}

function extendDown(graph: TreeGraph, lineage: Lineage): Lineage[] {
  const siblingId = lineage.down === 0 ? lineage.fromPath.at(-1) : undefined;
  const children = getChildRelations(graph, lineage.toId);
  if (siblingId !== undefined) children.delete(siblingId);
  return Array.from(children, ([toId, relation]) => ({
    ...lineage,
    ...(siblingId !== undefined && getSiblinghood(graph, siblingId, toId)),
    toId,
    sex: getSex(graph, toId),
    down: lineage.down + 1,
    toPath: [toId, ...lineage.toPath],
    relation: combineRelations(lineage.relation, relation),
  }));
}

/** Visits all birth routes by distance, then all others, and keeps the first route to each person. */
async function findClosestLineages(
  graph: TreeGraph,
  rootId: string,
  { maxUp = Infinity, maxDown = Infinity, birthLinksOnly }: RelativeOptions,
  job: Job,
): Promise<Lineage[]> {
  const root = createLineage(graph, { fromId: rootId, toId: rootId, fromPath: [], toPath: [] });
  const birthLevels: Lineage[][] = [[root]];
  const otherLevels: Lineage[][] = [];
  const closestById = new Map<string, Lineage>();

  for (const levels of birthLinksOnly ? [birthLevels] : [birthLevels, otherLevels]) {
    // A later route is still followed when it has descended less, because it reaches further.
    const minDownById = new Map<string, number>();
    for (let distance = 0; distance < levels.length; distance++) {
      for (const lineage of levels[distance]?.sort(compareLineages) ?? []) {
        const { toId, up, down } = lineage;
        if (down >= (minDownById.get(toId) ?? Infinity)) continue;
        minDownById.set(toId, maxDown === Infinity ? Math.min(down, 1) : down);
        if (!closestById.has(toId) && graph.persons.has(toId)) closestById.set(toId, lineage);
        const parents = down === 0 && up < maxUp ? extendUp(graph, lineage) : [];
        const children = down < maxDown ? extendDown(graph, lineage) : [];
        for (const next of parents.concat(children)) {
          const nextLevels = next.relation === 'birth' ? birthLevels : otherLevels;
          (nextLevels[distance + 1] ??= []).push(next);
        }
        if (job.shouldYield()) await job.reportProgress(closestById.size / graph.persons.size);
      }
    }
  }
  closestById.delete(rootId);
  return [...closestById.values()];
}

/** Lists everyone related to `rootId` once, by their closest route, nearest first. */
export async function listRelatives(
  graph: TreeGraph,
  rootId: string,
  options: RelativeOptions,
  job: Job,
): Promise<Relative[]> {
  const relativesById = new Map<string, Relative>();
  const addRelative = (...steps: KinshipStep[]): void => {
    const personId = steps[steps.length - 1].toId;
    if (personId !== rootId && !relativesById.has(personId))
      relativesById.set(personId, { personId, kinship: { steps } });
  };
  const partnerships = options.includePartners ? getPartnerships(graph, rootId) : [];
  const lineages = await findClosestLineages(graph, rootId, options, job);
  for (const partnership of partnerships) addRelative(partnership);
  for (const lineage of lineages) addRelative(lineage);
  for (const partnership of partnerships) {
    const inLawOptions = { ...options, maxUp: 1, maxDown: 1 };
    for (const lineage of await findClosestLineages(graph, partnership.toId, inLawOptions, job))
      addRelative(partnership, lineage);
  }
  for (const lineage of options.includePartners ? lineages : []) {
    for (const partnership of getPartnerships(graph, lineage.toId))
      addRelative(lineage, partnership);
    if (job.shouldYield()) await job.reportProgress(1);
  }
  return sortInSteps(
    [...relativesById.values()],
    (a, b) => getKinshipDistance(a.kinship) - getKinshipDistance(b.kinship),
    job.createSubJob(1, 1),
  );
}
