import type { CitedEntry, RecordBase } from './entry';
import type { EventOwner } from './event';

export const FAMILY_TYPES = ['married', 'partners', 'unknown'] as const;
export type FamilyType = (typeof FAMILY_TYPES)[number];

export const CHILD_RELATIONS = ['birth', 'adopted', 'step', 'foster', 'other'] as const;
export type ChildRelation = (typeof CHILD_RELATIONS)[number];

/** Its `id` equals `childId`, so two devices that add the same child add one link. */
export interface ChildLink extends CitedEntry {
  childId: string;
  /** The birth order that the user or the imported file set. */
  order?: number;
  /** An absent relation is unstated and reads as birth. */
  relToP1?: ChildRelation;
  relToP2?: ChildRelation;
}

export interface Partners {
  /** GEDCOM's HUSB slot, whatever the person's sex. */
  partner1Id?: string;
  /** GEDCOM's WIFE slot, whatever the person's sex. */
  partner2Id?: string;
}

/** Who belongs to a family, and how. */
export interface FamilyLinks extends Partners {
  children: Pick<ChildLink, 'childId' | 'relToP1' | 'relToP2'>[];
}

/** Concurrent edits can leave a family pointing to a deleted person; callers skip such ids. */
export interface Family extends RecordBase<'family'>, CitedEntry, EventOwner, Partners {
  type: FamilyType;
  children: ChildLink[];
}

export function getPartnerIds({ partner1Id, partner2Id }: Partners): string[] {
  if (partner1Id === undefined) return partner2Id === undefined ? [] : [partner2Id];
  return partner2Id === undefined ? [partner1Id] : [partner1Id, partner2Id];
}

export function getChildIds(family: FamilyLinks): string[] {
  return family.children.map(({ childId }) => childId);
}

export function getMemberIds(family: FamilyLinks): string[] {
  return [...getPartnerIds(family), ...getChildIds(family)];
}

export function getOtherPartnerId(family: Partners, personId: string): string | undefined {
  return family.partner1Id === personId ? family.partner2Id : family.partner1Id;
}

/** Returns the child's relation to `parentId`, reading an unstated one as birth. */
export function getRelationToParent(
  family: Partners,
  link: Pick<ChildLink, 'relToP1' | 'relToP2'>,
  parentId: string,
): ChildRelation {
  return (family.partner1Id === parentId ? link.relToP1 : link.relToP2) ?? 'birth';
}
