import memoize from 'lodash/memoize';
import type { TreeGraph } from '../graph/tree-graph';
import type { Lineage } from './kinship';
import { compareLineages, createLineage } from './lineage';
import { getParentRelations } from './links';

/** Pedigree collapse makes the number of paths exponential, so only the shortest ones are kept. */
const MAX_PATHS_PER_ANCESTOR = 8;

export const MAX_LINEAGES = 32;

/** A path from the start person up to `id`, as a linked list that runs back down. */
interface Ascent {
  id: string;
  length: number;
  isByBirth: boolean;
  previous?: Ascent;
}

type AscentPair = [from: Ascent, to: Ascent];

/** The paths to one ancestor. */
interface Arrivals {
  ascents: Ascent[];
  birthAscentCount: number;
}

type GetParents = (personId: string) => { id: string; isBirthParent: boolean }[];

/**
 * Finds the shortest paths to each ancestor, none of which passes through `otherEndId`. Birth paths
 * have their own quota, so that other paths cannot displace them.
 */
function findAscents(
  startId: string,
  otherEndId: string,
  getParents: GetParents,
): Map<string, Arrivals> {
  const queue: Ascent[] = [{ id: startId, length: 0, isByBirth: true }];
  const arrivalsById = new Map([[startId, { ascents: [queue[0]], birthAscentCount: 1 }]]);
  for (const previous of queue) {
    if (previous.id === otherEndId) continue;
    for (const { id, isBirthParent } of getParents(previous.id)) {
      const isByBirth = previous.isByBirth && isBirthParent;
      const arrivals = arrivalsById.get(id) ?? { ascents: [], birthAscentCount: 0 };
      const { ascents, birthAscentCount } = arrivals;
      const usedQuota = isByBirth ? birthAscentCount : ascents.length - birthAscentCount;
      if (id === startId || usedQuota >= MAX_PATHS_PER_ANCESTOR) continue;
      if (ascents.length === 0) arrivalsById.set(id, arrivals);
      if (isByBirth) arrivals.birthAscentCount++;
      const ascent = { id, length: previous.length + 1, isByBirth, previous };
      ascents.push(ascent);
      queue.push(ascent);
    }
  }
  return arrivalsById;
}

/** Pairs the paths that reach one ancestor through different children. */
function pairAscents(graph: TreeGraph, fromId: string, toId: string): AscentPair[] {
  const getParents: GetParents = memoize((personId) =>
    Array.from(getParentRelations(graph, personId), ([id, relation]) => ({
      id,
      isBirthParent: relation === 'birth',
    })),
  );
  const toArrivalsById = findAscents(toId, fromId, getParents);
  const pairs: AscentPair[] = [];
  for (const [ancestorId, { ascents: fromAscents }] of findAscents(fromId, toId, getParents)) {
    const toAscents = toArrivalsById.get(ancestorId)?.ascents ?? [];
    const usesOtherChild = ({ previous }: Ascent): boolean =>
      previous?.id !== fromAscents[0].previous?.id;
    if (!toAscents.some(usesOtherChild) && !fromAscents.some(usesOtherChild)) continue;
    for (const to of toAscents) {
      for (const from of fromAscents) {
        if (from.previous?.id !== to.previous?.id) pairs.push([from, to]);
      }
    }
  }
  return pairs;
}

function comparePairs([fromA, toA]: AscentPair, [fromB, toB]: AscentPair): number {
  return (
    Number(fromB.isByBirth && toB.isByBirth) - Number(fromA.isByBirth && toA.isByBirth) ||
    fromA.length + toA.length - (fromB.length + toB.length)
  );
}

/** Returns the ids below the ancestor, youngest first. */
function getPathIds(ascent: Ascent): string[] {
  const ids: string[] = [];
  for (let node = ascent.previous; node; node = node.previous) ids.push(node.id);
  return ids.reverse();
}

/** Returns up to `MAX_LINEAGES` routes on which no person occurs twice, closest first. */
export function findLineages(graph: TreeGraph, fromId: string, toId: string): Lineage[] {
  const lineagesByPath = new Map<string, Lineage>();
  for (const [from, to] of pairAscents(graph, fromId, toId).sort(comparePairs)) {
    const fromPath = getPathIds(from);
    const toPath = getPathIds(to);
    const ids = [...fromPath, from.id, ...toPath];
    if (new Set(ids).size < ids.length) continue;
    // Both partners of an ancestral couple give the same key.
    const key = `${fromPath.join()}|${toPath.join()}`;
    if (lineagesByPath.has(key)) continue;
    lineagesByPath.set(key, createLineage(graph, { fromId, toId, fromPath, toPath }));
    if (lineagesByPath.size === MAX_LINEAGES) break;
  }
  return [...lineagesByPath.values()].sort(compareLineages);
}
