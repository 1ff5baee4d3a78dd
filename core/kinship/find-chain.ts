import type { TreeGraph } from '../graph/tree-graph';
import { getMemberIds } from '../model/family';
import type { KinshipStep } from './kinship';
import { createLineage } from './lineage';
import { findPartnership, getParentRelations } from './links';

/**
 * A search that yields the ids of the persons whose families it reads next, so that the caller can
 * load them into a partial graph.
 */
export type GraphSearch<Result> = Generator<string[], Result>;

interface SearchFront {
  frontier: string[];
  /** Maps each visited person to the one from whom the search reached them. */
  predecessors: Map<string, string | undefined>;
}

function startSearch(personId: string): SearchFront {
  return { frontier: [personId], predecessors: new Map([[personId, undefined]]) };
}

/** Advances `front` to parents, siblings, partners and children. Returns where it meets `opposite`. */
function expandFront(
  graph: TreeGraph,
  front: SearchFront,
  opposite: SearchFront,
): string | undefined {
  const personIds = front.frontier;
  front.frontier = [];
  for (const personId of personIds) {
    const families = graph.getPartnerFamilies(personId).concat(graph.getParentFamilies(personId));
    for (const family of families) {
      for (const id of getMemberIds(family)) {
        if (front.predecessors.has(id) || !graph.persons.has(id)) continue;
        front.predecessors.set(id, personId);
        if (opposite.predecessors.has(id)) return id;
        front.frontier.push(id);
      }
    }
  }
  return undefined;
}

function tracePath({ predecessors }: SearchFront, startId: string): string[] {
  const path: string[] = [];
  for (let id: string | undefined = startId; id !== undefined; id = predecessors.get(id))
    path.push(id);
  return path;
}

/** Runs a bidirectional breadth-first search. */
function* searchShortestPath(
  graph: TreeGraph,
  fromId: string,
  toId: string,
): GraphSearch<string[] | undefined> {
  const forward = startSearch(fromId);
  const backward = startSearch(toId);
  while (forward.frontier.length > 0 && backward.frontier.length > 0) {
    const [front, opposite] =
      forward.frontier.length <= backward.frontier.length
        ? [forward, backward]
        : [backward, forward];
    yield front.frontier;
    const meetingId = expandFront(graph, front, opposite);
    if (meetingId !== undefined)
      return tracePath(forward, meetingId)
        .reverse()
        .concat(tracePath(backward, meetingId).slice(1));
  }
  return undefined;
}

/** Reads the longest single step at the start of `path`. */
function readStep(graph: TreeGraph, path: string[]): KinshipStep {
  const partnership = findPartnership(graph, path[0], path[1]);
  if (partnership) return partnership;
  const isChildOf = (childIndex: number, parentIndex: number): boolean =>
    getParentRelations(graph, path[childIndex]).has(path[parentIndex]);
  const lastIndex = path.length - 1;
  let topIndex = 0;
  while (topIndex < lastIndex && isChildOf(topIndex, topIndex + 1)) topIndex++;
  const hasSiblingLink =
    topIndex < lastIndex &&
    !isChildOf(topIndex + 1, topIndex) &&
    !findPartnership(graph, path[topIndex], path[topIndex + 1]);
  const up = hasSiblingLink ? topIndex + 1 : topIndex;
  let endIndex = up;
  while (endIndex < lastIndex && isChildOf(endIndex + 1, endIndex)) endIndex++;
  return createLineage(graph, {
    fromId: path[0],
    toId: path[endIndex],
    fromPath: path.slice(0, up),
    toPath: path.slice(topIndex + 1, endIndex + 1).reverse(),
  });
}

/** Returns the shortest chain of lineages and partnerships, or undefined when there is none. */
export function* searchChain(
  graph: TreeGraph,
  fromId: string,
  toId: string,
): GraphSearch<KinshipStep[] | undefined> {
  let path = yield* searchShortestPath(graph, fromId, toId);
  if (!path) return undefined;
  yield path;
  const steps: KinshipStep[] = [];
  while (path.length > 1) {
    const step = readStep(graph, path);
    steps.push(step);
    path = path.slice(path.indexOf(step.toId));
  }
  return steps;
}
