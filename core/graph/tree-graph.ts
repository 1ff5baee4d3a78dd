import { getPartnerIds, getRelationToParent, type ChildRelation } from '../model/family';
import { sortChildren } from './child-order';
import type { ChildEdge, FamilyNode, PersonNode } from './nodes';
import { sortUnions } from './union-order';

export interface ParentEdge {
  parent: PersonNode;
  family: FamilyNode;
  relation: ChildRelation;
}

type FamilyIndex = Map<string, FamilyNode[]>;

const NO_FAMILIES: readonly FamilyNode[] = [];

/** Orders families by their first dated event, undated ones last, then by id. */
export function compareFamilies(a: FamilyNode, b: FamilyNode): number {
  const dayA = a.eventSpan?.[0] ?? Infinity;
  const dayB = b.eventSpan?.[0] ?? Infinity;
  if (dayA !== dayB) return dayA - dayB;
  return a.id < b.id ? -1 : 1;
}

function addToIndex(index: FamilyIndex, personId: string, family: FamilyNode): void {
  const families = index.get(personId);
  if (!families) {
    index.set(personId, [family]);
  } else if (!families.includes(family)) {
    index.set(personId, [...families, family].sort(compareFamilies));
  }
}

function removeFromIndex(index: FamilyIndex, personId: string, family: FamilyNode): void {
  index.set(personId, index.get(personId)?.filter((other) => other !== family) ?? []);
}

/** The links, date bounds and flags of a tree in memory. Bad data can make it cyclic. */
export class TreeGraph {
  readonly persons = new Map<string, PersonNode>();
  private readonly familiesById = new Map<string, FamilyNode>();
  private readonly familiesByChild: FamilyIndex = new Map();
  private readonly familiesByPartner: FamilyIndex = new Map();

  get families(): ReadonlyMap<string, FamilyNode> {
    return this.familiesById;
  }

  setPerson(person: PersonNode): void {
    this.persons.set(person.id, person);
  }

  removePerson(personId: string): void {
    this.persons.delete(personId);
  }

  setFamily(family: FamilyNode): void {
    this.removeFamily(family.id);
    this.familiesById.set(family.id, family);
    for (const partnerId of getPartnerIds(family))
      addToIndex(this.familiesByPartner, partnerId, family);
    for (const { childId } of family.children) addToIndex(this.familiesByChild, childId, family);
  }

  removeFamily(familyId: string): void {
    const family = this.familiesById.get(familyId);
    if (!family) return;
    this.familiesById.delete(familyId);
    for (const partnerId of getPartnerIds(family))
      removeFromIndex(this.familiesByPartner, partnerId, family);
    for (const { childId } of family.children)
      removeFromIndex(this.familiesByChild, childId, family);
  }

  /** Returns undefined for an empty partner slot and for a pointer to a deleted person. */
  getPerson(personId: string | undefined): PersonNode | undefined {
    return personId === undefined ? undefined : this.persons.get(personId);
  }

  /** Returns the families in which the person is a child. */
  getParentFamilies(personId: string): readonly FamilyNode[] {
    return this.familiesByChild.get(personId) ?? NO_FAMILIES;
  }

  /** Returns the person's unions, earliest first. */
  getPartnerFamilies(personId: string): readonly FamilyNode[] {
    const families = this.familiesByPartner.get(personId) ?? NO_FAMILIES;
    if (families.length < 2 || families.every(({ marriage }) => marriage)) return families;
    return sortUnions(families, (childId) => this.persons.get(childId)?.birth);
  }

  /** Returns the family's existing children in birth order. */
  getChildren(family: FamilyNode): ChildEdge[] {
    const children = family.children.filter(({ childId }) => this.persons.has(childId));
    if (children.every(({ order }) => order !== undefined)) return children;
    return sortChildren(children, (childId) => this.persons.get(childId)?.birth);
  }

  /** Returns the person's existing parents across all parent families. */
  getParents(personId: string): ParentEdge[] {
    const edges: ParentEdge[] = [];
    for (const family of this.getParentFamilies(personId)) {
      const link = family.children.find(({ childId }) => childId === personId);
      for (const parentId of getPartnerIds(family)) {
        const parent = this.persons.get(parentId);
        if (link && parent)
          edges.push({ parent, family, relation: getRelationToParent(family, link, parentId) });
      }
    }
    return edges;
  }
}
