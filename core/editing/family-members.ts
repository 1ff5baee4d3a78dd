import { UserError } from '../i18n/user-error';
import { getPreferredEvent } from '../model/event';
import {
  getChildIds,
  getMemberIds,
  getPartnerIds,
  type ChildLink,
  type ChildRelation,
  type Family,
  type FamilyType,
  type Partners,
} from '../model/family';
import type { Person } from '../model/person';
import { assertNoNewCycle } from './ancestry-check';
import { appendChildLink } from './reorder-children';
import type { FamilyRole, WorkingSet } from './working-set';

export type PartnerSlot = keyof Partners;

export const PARTNER_SLOTS: readonly PartnerSlot[] = ['partner1Id', 'partner2Id'];

/** The field of a child link that holds the relation to each partner. */
export const RELATION_FIELDS = { partner1Id: 'relToP1', partner2Id: 'relToP2' } as const;

export function buildEmptyFamily(id: string): Family {
  return { kind: 'family', id, type: 'unknown', children: [], events: [] };
}

export function hasFreeSlot(family: Family): boolean {
  return getPartnerIds(family).length < 2;
}

/** Returns `link` with its relation to the partner `parentId` of `family`. */
export function setRelation(
  family: Partners,
  link: ChildLink,
  parentId: string | undefined,
  relation: ChildRelation | undefined,
): ChildLink {
  const slot = PARTNER_SLOTS.find((name) => parentId && family[name] === parentId);
  return slot ? { ...link, [RELATION_FIELDS[slot]]: relation } : link;
}

/** Returns `family` with `partner` in a free slot, related to all its children by `relation`. */
export function addPartner(family: Family, partner: Person, relation?: ChildRelation): Family {
  if (getPartnerIds(family).includes(partner.id)) return family;
  const slots = partner.sex === 'f' ? [...PARTNER_SLOTS].reverse() : PARTNER_SLOTS;
  const slot = slots.find((name) => family[name] === undefined);
  if (!slot) throw new UserError('editing:errors.familyFull');
  const joined = { ...family, [slot]: partner.id };
  return {
    ...joined,
    children: family.children.map((link) => setRelation(joined, link, partner.id, relation)),
  };
}

/** Returns `family` with `link` among its children. */
export async function addChild(
  records: WorkingSet,
  family: Family,
  link: ChildLink,
): Promise<Family> {
  const siblingIds = getChildIds(family);
  if (siblingIds.includes(link.childId)) return family;
  const persons = await records.getRecords('person', [...siblingIds, link.childId]);
  if (!persons.has(link.childId)) throw new UserError('editing:errors.missingRecord');
  return { ...family, children: appendChildLink(family.children, link, persons) };
}

/** Returns `family` without `personId` as a partner or a child. */
export function removeMember<Value extends Family>(family: Value, personId: string): Value {
  const remainder: Value = {
    ...family,
    children: family.children
      .filter(({ childId }) => childId !== personId)
      .map((link) => setRelation(family, link, personId, undefined)),
  };
  for (const slot of PARTNER_SLOTS) {
    if (remainder[slot] === personId) remainder[slot] = undefined;
  }
  return remainder;
}

/** Returns `family` with the slot of each deleted partner free. Concurrent edits can leave such a partner. */
export async function removeDeletedPartners(records: WorkingSet, family: Family): Promise<Family> {
  const partnerIds = getPartnerIds(family);
  const partners = await records.getRecords('person', partnerIds);
  return partnerIds.filter((id) => !partners.has(id)).reduce(removeMember, family);
}

/** Returns the families in which `personId` has `role`, without their deleted partners. */
export async function getLinkableFamilies(
  records: WorkingSet,
  personId: string,
  role: FamilyRole,
): Promise<Family[]> {
  const families = await records.getFamilies([personId], role);
  return Promise.all(families.map((family) => removeDeletedPartners(records, family)));
}

/** Returns `married` for a union of unknown type that gains its first marriage, and otherwise its own type. */
export function inferFamilyType(before: Family, after: Family): FamilyType {
  const gainsMarriage =
    !getPreferredEvent(before, 'marriage') && getPreferredEvent(after, 'marriage');
  return after.type === 'unknown' && gainsMarriage ? 'married' : after.type;
}

function isRedundant(family: Family): boolean {
  const hasDetails = [family.events, family.notes, family.citations, family.media].some(
    (items) => items?.length,
  );
  return getMemberIds(family).length < (hasDetails ? 1 : 2);
}

/**
 * Writes a family to the working set, as a new one when `before` is absent. Refuses a new cycle,
 * and deletes a family that a member's removal leaves with no link and no details.
 */
export async function saveFamily(
  records: WorkingSet,
  before: Family | undefined,
  after: Family,
): Promise<Family> {
  await assertNoNewCycle(records, before, after);
  if (!before) return records.createRecord(after);
  const hasLostMember = getMemberIds(after).length < getMemberIds(before).length;
  if (hasLostMember && isRedundant(after)) records.deleteRecord(before);
  else records.updateRecord(before, after);
  return after;
}

/** Removes a partner or child from a family. The person stays in the tree. */
export async function unlinkPerson(
  records: WorkingSet,
  familyId: string,
  personId: string,
): Promise<void> {
  const family = await records.requireRecord('family', familyId);
  await saveFamily(records, family, removeMember(family, personId));
}
