import type { TreeGraph } from '../graph/tree-graph';
import type { Lineage } from './kinship';
import { compareLineages, createLineage } from './lineage';
import { getParentRelations, type RelationsById } from './links';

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

/** Finds the shortest paths to each ancestor. Birth paths have their own quota, so none is displaced. */
function findAscents(graph: TreeGraph, startId: string): Map<string, Ascent[]> {
  const queue: Ascent[] = [{ id: startId, length: 0, isByBirth: true }];
  const ascentsById = new Map([[startId, [queue[0]]]]);
  const parentsById = new Map<string, RelationsById>();
  for (const previous of queue) {
    const parents = parentsById.get(previous.id) ?? getParentRelations(graph, previous.id);
    parentsById.set(previous.id, parents);
    for (const [id, relation] of parents) {
      const isByBirth = previous.isByBirth && relation === 'birth';
      const ascents = ascentsById.get(id) ?? [];
      const usedQuota = ascents.filter((other) => other.isByBirth === isByBirth).length;
      if (id === startId || usedQuota >= MAX_PATHS_PER_ANCESTOR) continue;
      const ascent = { id, length: previous.length + 1, isByBirth, previous };
      ascents.push(ascent);
      ascentsById.set(id, ascents);
      queue.push(ascent);
    }
  }
  return ascentsById;
}

/** Pairs the paths that reach one ancestor through different children. */
function pairAscents(graph: TreeGraph, fromId: string, toId: string): AscentPair[] {
  const toAscentsById = findAscents(graph, toId);
  const pairs: AscentPair[] = [];
  for (const [ancestorId, fromAscents] of findAscents(graph, fromId)) {
    for (const to of toAscentsById.get(ancestorId) ?? []) {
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
