import type { TreeGraph } from '../graph/tree-graph';
import { searchChain, type GraphSearch } from './find-chain';
import { findLineages } from './find-lineages';
import type { Kinship, KinshipStep } from './kinship';
import { findPartnership, getSex } from './links';

function reverseStep(graph: TreeGraph, step: KinshipStep): KinshipStep {
  const ends = { fromId: step.toId, toId: step.fromId, sex: getSex(graph, step.fromId) };
  if (step.type === 'partnership') return { ...step, ...ends };
  const { up, down, fromPath, toPath } = step;
  return { ...step, ...ends, up: down, down: up, fromPath: toPath, toPath: fromPath };
}

/** Returns the same route as seen from its other end. */
export function reverseKinship(graph: TreeGraph, { steps }: Kinship): Kinship {
  return { steps: steps.map((step) => reverseStep(graph, step)).reverse() };
}

/**
 * Returns the partnership of the two persons, then the birth routes, then the other routes through a
 * shared ancestor, each group closest first. `graph` needs only their unions and their ancestors.
 */
export function findDirectKinships(graph: TreeGraph, fromId: string, toId: string): Kinship[] {
  if (!graph.persons.has(fromId) || !graph.persons.has(toId)) return [];
  // Searching from the smaller id makes both directions break ties alike.
  if (fromId > toId)
    return findDirectKinships(graph, toId, fromId).map((kinship) => reverseKinship(graph, kinship));
  const partnership = findPartnership(graph, fromId, toId);
  const steps = [...(partnership ? [partnership] : []), ...findLineages(graph, fromId, toId)];
  return steps.map((step) => ({ steps: [step] }));
}

/** Returns the shortest chain through partners, or nothing for unconnected persons. */
export function* searchChainKinships(
  graph: TreeGraph,
  fromId: string,
  toId: string,
): GraphSearch<Kinship[]> {
  if (!graph.persons.has(fromId) || !graph.persons.has(toId)) return [];
  if (fromId > toId) {
    const kinships = yield* searchChainKinships(graph, toId, fromId);
    return kinships.map((kinship) => reverseKinship(graph, kinship));
  }
  const chain = yield* searchChain(graph, fromId, toId);
  return chain ? [{ steps: chain }] : [];
}

function findChainKinships(graph: TreeGraph, fromId: string, toId: string): Kinship[] {
  const search = searchChainKinships(graph, fromId, toId);
  let step = search.next();
  while (!step.done) step = search.next();
  return step.value;
}

/** Returns what `toId` is to `fromId`: the direct kinships or, without any, the shortest chain. */
export function findKinships(graph: TreeGraph, fromId: string, toId: string): Kinship[] {
  if (fromId === toId && graph.persons.has(fromId)) return [{ steps: [] }];
  const directKinships = findDirectKinships(graph, fromId, toId);
  return directKinships.length > 0 ? directKinships : findChainKinships(graph, fromId, toId);
}
