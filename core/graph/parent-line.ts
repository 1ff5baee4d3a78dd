import type { ParentEdge, TreeGraph } from './tree-graph';

/** Which parent links a traversal follows. `both` also includes step and foster links. */
export const PARENT_LINES = ['both', 'birth', 'legal'] as const;
export type ParentLine = (typeof PARENT_LINES)[number];

/**
 * Returns the person's parents on `line`. On the legal line, adoptive parents replace the birth
 * parents, except for a birth parent who is the partner of an adoptive one.
 */
export function getLineParents(graph: TreeGraph, personId: string, line: ParentLine): ParentEdge[] {
  const edges = graph.getParents(personId);
  if (line === 'both') return edges;
  const adoptions = edges.filter(({ relation }) => relation === 'adopted');
  if (line === 'birth' || adoptions.length === 0)
    return edges.filter(({ relation }) => relation === 'birth');
  return edges.filter(
    ({ relation, family }) =>
      relation === 'adopted' ||
      (relation === 'birth' && adoptions.some((adoption) => adoption.family === family)),
  );
}
