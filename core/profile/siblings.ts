import flatMap from 'lodash/flatMap';
import {
  getChildIds,
  getPartnerIds,
  getRelationToParent,
  type ChildRelation,
  type FamilyLinks,
} from '../model/family';
import type { Person } from '../model/person';

export interface Sibling<Relative = Person> {
  person: Relative;
  /** `half` shares one of two birth parents. Without a shared birth parent, it is the link that joins them. */
  kind: 'full' | 'half' | Exclude<ChildRelation, 'birth'>;
}

type RelationsByParent = Map<string, ChildRelation>;

function getParentRelations(childId: string, families: FamilyLinks[]): RelationsByParent {
  const relations: RelationsByParent = new Map();
  for (const family of families) {
    const link = family.children.find((child) => child.childId === childId);
    if (!link) continue;
    for (const parentId of getPartnerIds(family)) {
      if (relations.get(parentId) !== 'birth')
        relations.set(parentId, getRelationToParent(family, link, parentId));
    }
  }
  return relations;
}

function getBirthParentIds(relations: RelationsByParent): string[] {
  return [...relations.keys()].filter((parentId) => relations.get(parentId) === 'birth');
}

function getSiblingKind(own: RelationsByParent, other: RelationsByParent): Sibling['kind'] {
  const ownIds = getBirthParentIds(own);
  const otherIds = getBirthParentIds(other);
  const sharedCount = ownIds.filter((id) => otherIds.includes(id)).length;
  if (sharedCount > 0)
    return sharedCount < Math.min(2, Math.max(ownIds.length, otherIds.length)) ? 'half' : 'full';
  const relations = [...own].flatMap(([parentId, relation]) => {
    const otherRelation = other.get(parentId);
    return otherRelation ? [otherRelation, relation] : [];
  });
  return relations.find((relation) => relation !== 'birth') ?? 'full';
}

/** Lists the other children of the person's own families, then those of the parents' other unions. */
export function listSiblings<Relative extends { id: string }>(
  personId: string,
  parentFamilies: FamilyLinks[],
  parentUnions: FamilyLinks[],
  persons: ReadonlyMap<string, Relative>,
): Sibling<Relative>[] {
  const families = [...parentFamilies, ...parentUnions];
  const ownRelations = getParentRelations(personId, families);
  const siblingIds = new Set(flatMap(families, getChildIds));
  siblingIds.delete(personId);
  return [...siblingIds]
    .map((id) => persons.get(id))
    .filter((person) => person !== undefined)
    .map((person) => ({
      person,
      kind: getSiblingKind(ownRelations, getParentRelations(person.id, families)),
    }));
}
