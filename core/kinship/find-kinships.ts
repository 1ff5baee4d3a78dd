import type { TreeGraph } from '../graph/tree-graph';
import { findChain } from './find-chain';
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
 * Returns what `toId` is to `fromId`: their own partnership, then the birth routes, then the other
 * routes, each group closest first. Without any of these it returns the shortest chain through
 * partners. The result is empty for unconnected persons.
 */
export function findKinships(graph: TreeGraph, fromId: string, toId: string): Kinship[] {
  if (!graph.persons.has(fromId) || !graph.persons.has(toId)) return [];
  if (fromId === toId) return [{ steps: [] }];
  // Searching from the smaller id makes both directions break ties alike.
  if (fromId > toId)
    return findKinships(graph, toId, fromId).map((kinship) => reverseKinship(graph, kinship));
  const partnership = findPartnership(graph, fromId, toId);
  const steps = [...(partnership ? [partnership] : []), ...findLineages(graph, fromId, toId)];
  if (steps.length > 0) return steps.map((step) => ({ steps: [step] }));
  const chain = findChain(graph, fromId, toId);
  return chain ? [{ steps: chain }] : [];
}
