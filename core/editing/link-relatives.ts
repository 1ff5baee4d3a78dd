import { UserError } from '../i18n/user-error';
import type { LifeEvent } from '../model/event';
import {
  getChildIds,
  getOtherPartnerId,
  getPartnerIds,
  type ChildLink,
  type ChildRelation,
  type Family,
  type FamilyType,
} from '../model/family';
import {
  addChild,
  addPartner,
  buildEmptyFamily,
  getLinkableFamilies,
  hasFreeSlot,
  inferFamilyType,
  removeDeletedPartners,
  saveFamily,
  setRelation,
  unlinkPerson,
} from './family-members';
import { type WorkingSet } from './working-set';

export const RELATIVE_KINDS = ['parent', 'partner', 'child', 'sibling'] as const;
export type RelativeKind = (typeof RELATIVE_KINDS)[number];

/** The `familyId` that asks for a new family. */
export const NEW_FAMILY = 'new';

interface LinkOptions {
  /** The family that gets the link, or `NEW_FAMILY`. When absent, the builder chooses. */
  familyId?: string;
}

export interface ParentChildLink extends LinkOptions {
  parentId: string;
  childId: string;
  /** A parent who joins a family gets this relation to all its children. */
  relation?: ChildRelation;
  /** The relation of a child who joins a union to its other partner. */
  otherRelation?: ChildRelation;
}

export interface PartnerLink extends LinkOptions {
  personId: string;
  partnerId: string;
  type?: FamilyType;
  /** Added to the union's events. */
  events?: LifeEvent[];
  /** The relation of a partner who joins a family to its children. */
  relation?: ChildRelation;
}

export interface SiblingLink extends LinkOptions {
  personId: string;
  siblingId: string;
  /** The relation of whoever joins the family to its parents. */
  relation?: ChildRelation;
}

/** Returns the family that gets a link, after removing its deleted partners in `records`. */
async function resolveFamily(
  records: WorkingSet,
  familyId: string | undefined,
  findDefault: () => Promise<Family | undefined>,
): Promise<Family | undefined> {
  const id = familyId ?? (await findDefault())?.id ?? NEW_FAMILY;
  if (id === NEW_FAMILY) return undefined;
  const family = await records.requireRecord('family', id);
  return records.updateRecord(family, await removeDeletedPartners(records, family));
}

function assertDifferentPersons(personId: string, relativeId: string): void {
  if (personId === relativeId) throw new UserError('editing:errors.samePerson');
}

function findSingleParentFamily(
  families: Family[],
  parentId: string | undefined,
): Family | undefined {
  return families.find(
    (family) => parentId && hasFreeSlot(family) && getPartnerIds(family).includes(parentId),
  );
}

/** Returns the family that links the two without giving the child a further parent, if there is one. */
export async function findParentChildFamily(
  records: WorkingSet,
  parentId: string,
  childId: string,
): Promise<Family | undefined> {
  const unions = await getLinkableFamilies(records, parentId, 'partner');
  const parentFamilies = await getLinkableFamilies(records, childId, 'child');
  return (
    unions.find((union) => getChildIds(union).includes(childId)) ??
    unions.find((union) =>
      findSingleParentFamily(parentFamilies, getOtherPartnerId(union, parentId)),
    ) ??
    parentFamilies.find(hasFreeSlot) ??
    unions.find(hasFreeSlot)
  );
}

/**
 * Links a parent and a child, and returns their family. A child who joins the union of its only
 * known parent moves there with the link's citations and notes.
 */
export async function linkParentAndChild(
  records: WorkingSet,
  { parentId, childId, familyId, relation, otherRelation }: ParentChildLink,
): Promise<Family> {
  const before = await resolveFamily(records, familyId, () =>
    findParentChildFamily(records, parentId, childId),
  );
  const parent = await records.requireRecord('person', parentId);
  const family = addPartner(before ?? buildEmptyFamily(records.ids.createUuid()), parent, relation);
  if (getChildIds(family).includes(childId)) return saveFamily(records, before, family);

  const otherParentId = getOtherPartnerId(family, parentId);
  const previousFamily = findSingleParentFamily(
    await getLinkableFamilies(records, childId, 'child'),
    otherParentId,
  );
  const previousLink = previousFamily?.children.find((child) => child.childId === childId);
  const previousRelation = previousFamily?.partner1Id
    ? previousLink?.relToP1
    : previousLink?.relToP2;
  let link: ChildLink = { ...previousLink, id: childId, childId, order: undefined };
  link = setRelation(family, link, parentId, relation);
  link = setRelation(family, link, otherParentId, otherRelation ?? previousRelation);
  const after = await saveFamily(records, before, await addChild(records, family, link));
  if (previousFamily) await unlinkPerson(records, previousFamily.id, childId);
  return after;
}

/** Links two partners and returns their union: by default the one they already have, or a new one. */
export async function linkPartners(
  records: WorkingSet,
  { personId, partnerId, familyId, type, events = [], relation }: PartnerLink,
): Promise<Family> {
  assertDifferentPersons(personId, partnerId);
  const before = await resolveFamily(records, familyId, async () => {
    const unions = await records.getFamilies([personId], 'partner');
    return unions.find((union) => getOtherPartnerId(union, personId) === partnerId);
  });
  let family = before ?? buildEmptyFamily(records.ids.createUuid());
  const partners = [
    await records.requireRecord('person', personId),
    await records.requireRecord('person', partnerId),
  ];
  // A man or a woman takes the slot that GEDCOM gives that sex before anyone else can.
  if (partners[0].sex !== 'm' && partners[0].sex !== 'f') partners.reverse();
  for (const partner of partners) family = addPartner(family, partner, relation);
  const union = { ...family, events: [...family.events, ...events] };
  return saveFamily(records, before, { ...union, type: type ?? inferFamilyType(family, union) });
}

/** Makes two persons children of one family: by default one that either is in, or a new one without parents. */
export async function linkSiblings(
  records: WorkingSet,
  { personId, siblingId, familyId, relation }: SiblingLink,
): Promise<Family> {
  assertDifferentPersons(personId, siblingId);
  const before = await resolveFamily(records, familyId, async () => {
    const families = await records.getFamilies([personId], 'child');
    return (
      families.find((family) => getChildIds(family).includes(siblingId)) ??
      families[0] ??
      (await records.getFamilies([siblingId], 'child'))[0]
    );
  });
  let family = before ?? buildEmptyFamily(records.ids.createUuid());
  for (const childId of [personId, siblingId]) {
    let link: ChildLink = { id: childId, childId };
    for (const parentId of getPartnerIds(family))
      link = setRelation(family, link, parentId, relation);
    family = await addChild(records, family, link);
  }
  return saveFamily(records, before, family);
}
