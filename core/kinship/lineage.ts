import type { TreeGraph } from '../graph/tree-graph';
import type { ChildRelation } from '../model/family';
import type { Lineage } from './kinship';
import {
  combineRelations,
  getParentRelations,
  getRelationRank,
  getSex,
  type RelationsById,
} from './links';

type Siblinghood = Pick<Lineage, 'ancestorIds' | 'relation' | 'isHalf'>;

export type LineagePaths = Pick<Lineage, 'fromId' | 'toId' | 'fromPath' | 'toPath'>;

/** Tells whether a birth parent in `own` is known not to be a birth parent in `other`. */
function hasDistinctParent(own: RelationsById, other: RelationsById): boolean {
  const otherBirthParentCount = [...other.values()].filter((value) => value === 'birth').length;
  return [...own].some(
    ([parentId, relation]) =>
      relation === 'birth' &&
      other.get(parentId) !== 'birth' &&
      (other.has(parentId) || otherBirthParentCount > 1),
  );
}

/** Describes how two children of one parent are siblings, by their closest shared parents. */
export function getSiblinghood(graph: TreeGraph, firstId: string, secondId: string): Siblinghood {
  const firstParents = getParentRelations(graph, firstId);
  const secondParents = getParentRelations(graph, secondId);
  let relation: ChildRelation = 'other';
  let sharedIds: string[] = [];
  for (const [parentId, firstRelation] of firstParents) {
    const secondRelation = secondParents.get(parentId);
    if (!secondRelation) continue;
    const combined = combineRelations(firstRelation, secondRelation);
    if (getRelationRank(combined) < getRelationRank(relation)) {
      relation = combined;
      sharedIds = [];
    }
    if (combined === relation) sharedIds.push(parentId);
  }
  const ancestorIds = sharedIds.filter((id) => graph.persons.has(id));
  if (relation !== 'birth' || ancestorIds.length !== 1)
    return { ancestorIds, relation, isHalf: false };
  const [first, second] = [firstParents, secondParents].map(
    (parents) => new Map([...parents].filter(([id]) => graph.persons.has(id))),
  );
  const isHalf = hasDistinctParent(first, second) || hasDistinctParent(second, first);
  return { ancestorIds, relation, isHalf };
}

function getPathRelation(graph: TreeGraph, path: string[]): ChildRelation {
  return path
    .slice(1)
    .map((parentId, index) => getParentRelations(graph, path[index]).get(parentId) ?? 'other')
    .reduce(combineRelations, 'birth');
}

export function createLineage(graph: TreeGraph, paths: LineagePaths): Lineage {
  const { fromId, toId, fromPath, toPath } = paths;
  const up = fromPath.length;
  const down = toPath.length;
  const base = { ...paths, type: 'lineage' as const, sex: getSex(graph, toId), up, down };
  if (up === 0 || down === 0) {
    const ancestorId = up === 0 ? fromId : toId;
    const relation = getPathRelation(graph, [...fromPath, ...toPath, ancestorId]);
    return { ...base, ancestorIds: [ancestorId], relation, isHalf: false };
  }
  const siblinghood = getSiblinghood(graph, fromPath[up - 1], toPath[down - 1]);
  const relation = [fromPath, toPath]
    .map((path) => getPathRelation(graph, path))
    .reduce(combineRelations, siblinghood.relation);
  return { ...base, ...siblinghood, relation };
}

/** Orders birth routes first, then the shortest, the most direct, and full before half. */
export function compareLineages(a: Lineage, b: Lineage): number {
  return (
    Number(a.relation !== 'birth') - Number(b.relation !== 'birth') ||
    a.up + a.down - (b.up + b.down) ||
    Math.min(a.up, a.down) - Math.min(b.up, b.down) ||
    getRelationRank(a.relation) - getRelationRank(b.relation) ||
    Number(a.isHalf) - Number(b.isHalf)
  );
}
