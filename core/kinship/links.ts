import type { FamilyNode } from '../graph/nodes';
import type { TreeGraph } from '../graph/tree-graph';
import {
  CHILD_RELATIONS,
  getOtherPartnerId,
  getPartnerIds,
  getRelationToParent,
  type ChildRelation,
} from '../model/family';
import type { Sex } from '../model/person';
import type { Partnership } from './kinship';

export type RelationsById = Map<string, ChildRelation>;

export function getRelationRank(relation: ChildRelation): number {
  return CHILD_RELATIONS.indexOf(relation);
}

/** Returns the relation of a route that has both links: the one further from birth. */
export function combineRelations(a: ChildRelation, b: ChildRelation): ChildRelation {
  return getRelationRank(a) >= getRelationRank(b) ? a : b;
}

export function getSex(graph: TreeGraph, personId: string): Sex {
  return graph.getPerson(personId)?.sex ?? 'u';
}

function setClosestRelation(relations: RelationsById, id: string, relation: ChildRelation): void {
  const current = relations.get(id);
  if (!current || getRelationRank(relation) < getRelationRank(current)) relations.set(id, relation);
}

/** Returns the parents. A family without parents is listed by its own id, so its children connect. */
export function getParentRelations(graph: TreeGraph, personId: string): RelationsById {
  const relations: RelationsById = new Map();
  for (const family of graph.getParentFamilies(personId)) {
    const link = family.children.find(({ childId }) => childId === personId);
    if (!link) continue;
    const parentIds = getPartnerIds(family).filter((id) => graph.persons.has(id));
    if (parentIds.length === 0) relations.set(family.id, link.relToP1 ?? link.relToP2 ?? 'birth');
    for (const parentId of parentIds)
      setClosestRelation(relations, parentId, getRelationToParent(family, link, parentId));
  }
  return relations;
}

/** The inverse of `getParentRelations`: `parentId` is a person or a family without parents. */
export function getChildRelations(graph: TreeGraph, parentId: string): RelationsById {
  const relations: RelationsById = new Map();
  const parentlessFamily = graph.families.get(parentId);
  for (const link of parentlessFamily ? graph.getChildren(parentlessFamily) : [])
    relations.set(link.childId, link.relToP1 ?? link.relToP2 ?? 'birth');
  for (const family of graph.getPartnerFamilies(parentId)) {
    for (const link of graph.getChildren(family))
      setClosestRelation(relations, link.childId, getRelationToParent(family, link, parentId));
  }
  return relations;
}

/** Lists the children that `parentId` had in later unions, or after the death of the partner in `union`. */
function getLaterChildIds(graph: TreeGraph, union: FamilyNode, parentId: string): string[] {
  const startDay = union.eventSpan?.[0] ?? Infinity;
  const partnerDeathDay =
    graph.getPerson(getOtherPartnerId(union, parentId))?.death?.[1] ?? Infinity;
  return graph.getPartnerFamilies(parentId).flatMap((family) => {
    if (family === union) return [];
    const isLaterUnion = (family.eventSpan?.[0] ?? -Infinity) > startDay;
    return family.children
      .map(({ childId }) => childId)
      .filter(
        (id) => isLaterUnion || (graph.getPerson(id)?.birth?.[0] ?? -Infinity) > partnerDeathDay,
      );
  });
}

/** Returns one step to each partner. Of several unions with one partner, the latest counts. */
export function getPartnerships(graph: TreeGraph, fromId: string): Partnership[] {
  const familiesByPartner = new Map<string, FamilyNode>();
  for (const family of graph.getPartnerFamilies(fromId)) {
    const partner = graph.getPerson(getOtherPartnerId(family, fromId));
    if (partner && partner.id !== fromId) familiesByPartner.set(partner.id, family);
  }
  return Array.from(familiesByPartner, ([toId, family]) => ({
    type: 'partnership',
    fromId,
    toId,
    sex: getSex(graph, toId),
    familyId: family.id,
    familyType: family.type,
    isDissolved: family.dissolved === true,
    laterChildIds: getLaterChildIds(graph, family, fromId).concat(
      getLaterChildIds(graph, family, toId),
    ),
  }));
}

export function findPartnership(
  graph: TreeGraph,
  fromId: string,
  toId: string,
): Partnership | undefined {
  return getPartnerships(graph, fromId).find((partnership) => partnership.toId === toId);
}
