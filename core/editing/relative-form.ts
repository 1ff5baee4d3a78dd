import uniqBy from 'lodash/uniqBy';
import { object, string } from 'yup';
import { UserError } from '../i18n/user-error';
import {
  getChildIds,
  getPartnerIds,
  type ChildRelation,
  type Family,
  type FamilyType,
} from '../model/family';
import type { IdGenerator } from '../model/ids';
import type { Sex } from '../model/person';
import type { Tree } from '../store/tree';
import { buildEventOwner, createPinnedEventValues, type EventOwnerValues } from './event-form';
import { buildEmptyFamily, getLinkableFamilies, hasFreeSlot } from './family-members';
import {
  findParentChildFamily,
  linkParentAndChild,
  linkPartners,
  linkSiblings,
  NEW_FAMILY,
  type RelativeKind,
} from './link-relatives';
import { buildPerson, createPersonValues, type PersonValues } from './person-form';
import { WorkingSet } from './working-set';

/** A link from a person to a new or existing relative, as a form holds it. */
export interface RelativeValues {
  /** Also the id of the family, should the link need a new one. */
  id: string;
  kind: RelativeKind;
  isExisting: boolean;
  existingId?: string;
  newPerson: PersonValues;
  /** A family's id or `NEW_FAMILY`. Absent until the user overrides the default. */
  familyId?: string;
  relation?: ChildRelation;
  otherRelation?: ChildRelation;
  familyType?: FamilyType;
  /** The marriage to a partner. */
  union: EventOwnerValues;
}

export interface RelativeLink {
  relativeId: string;
  /** The families that could take the link, as they were before it. */
  candidates: Family[];
  /** The family that holds the link. */
  family: Family;
}

export const relativeSchema = object({
  existingId: string().when('isExisting', {
    is: true,
    then: (schema) => schema.required('editing:errors.choosePerson'),
  }),
});

export function createRelativeValues(
  ids: IdGenerator,
  kind: RelativeKind,
  sex?: Sex,
): RelativeValues {
  return {
    id: ids.createUuid(),
    kind,
    isExisting: false,
    newPerson: createPersonValues(ids, sex),
    union: { events: [createPinnedEventValues(ids, 'marriage')] },
  };
}

/** Suggests a parent until the person has two, so that the default never adds a second set of parents. */
export async function getDefaultRelativeKind(tree: Tree, personId: string): Promise<RelativeKind> {
  const families = await getLinkableFamilies(new WorkingSet(tree), personId, 'child');
  return families.every(hasFreeSlot) ? 'parent' : 'child';
}

/** Returns undefined while no existing person has been chosen. */
export function getRelativeId(values: RelativeValues): string | undefined {
  return values.isExisting ? values.existingId : values.newPerson.id;
}

interface FamilyChoices {
  candidates: Family[];
  defaultFamily?: Family;
  isLinked: boolean;
}

async function getParentChildChoices(
  records: WorkingSet,
  parentId: string,
  childId: string,
  prefersUnion: boolean,
): Promise<FamilyChoices> {
  const unions = await getLinkableFamilies(records, parentId, 'partner');
  const parentFamilies = await getLinkableFamilies(records, childId, 'child');
  // Joining a family whose parent is already a partner would record that couple twice.
  const partnerIds = unions.flatMap(getPartnerIds);
  const joinableFamilies = parentFamilies.filter(
    (family) => hasFreeSlot(family) && !partnerIds.includes(getPartnerIds(family)[0]),
  );
  const hasOnlyUnion = prefersUnion && unions.length === 1 && parentFamilies.length === 0;
  return {
    candidates: [...joinableFamilies, ...unions],
    defaultFamily: hasOnlyUnion
      ? unions[0]
      : await findParentChildFamily(records, parentId, childId),
    isLinked: unions.some((union) => getChildIds(union).includes(childId)),
  };
}

async function getFamilyChoices(
  records: WorkingSet,
  kind: RelativeKind,
  personId: string,
  relativeId: string,
): Promise<FamilyChoices> {
  if (kind === 'parent') return getParentChildChoices(records, relativeId, personId, false);
  if (kind === 'child') return getParentChildChoices(records, personId, relativeId, true);
  const role = kind === 'partner' ? 'partner' : 'child';
  const ownFamilies = await getLinkableFamilies(records, personId, role);
  const relativeFamilies = await getLinkableFamilies(records, relativeId, role);
  const families = uniqBy([...ownFamilies, ...relativeFamilies], 'id');
  const isLinked = families.length < ownFamilies.length + relativeFamilies.length;
  if (kind === 'partner') return { candidates: families.filter(hasFreeSlot), isLinked };
  return { candidates: families, defaultFamily: families[0], isLinked };
}

function linkInFamily(
  records: WorkingSet,
  { kind, relation, otherRelation, familyType, union }: RelativeValues,
  { personId, relativeId, familyId }: { personId: string; relativeId: string; familyId: string },
): Promise<Family> {
  const options = { familyId, relation };
  switch (kind) {
    case 'parent':
      return linkParentAndChild(records, {
        ...options,
        parentId: relativeId,
        childId: personId,
        otherRelation,
      });
    case 'child':
      return linkParentAndChild(records, {
        ...options,
        parentId: personId,
        childId: relativeId,
        otherRelation,
      });
    case 'partner':
      return linkPartners(records, {
        ...options,
        personId,
        partnerId: relativeId,
        type: familyType,
        events: buildEventOwner(union).events,
      });
    case 'sibling':
      return linkSiblings(records, { ...options, personId, siblingId: relativeId });
  }
}

/** Writes the relative, if new, and the link to `personId` to the working set. */
export async function applyRelative(
  records: WorkingSet,
  personId: string,
  values: RelativeValues,
): Promise<RelativeLink> {
  const relativeId = getRelativeId(values);
  if (!relativeId) throw new UserError('editing:errors.choosePerson');
  if (!values.isExisting) records.createRecord(buildPerson(values.newPerson));
  const { candidates, defaultFamily, isLinked } = await getFamilyChoices(
    records,
    values.kind,
    personId,
    relativeId,
  );
  if (isLinked) throw new UserError('editing:errors.alreadyLinked');
  const existingFamily =
    values.familyId === NEW_FAMILY
      ? undefined
      : (candidates.find(({ id }) => id === values.familyId) ?? defaultFamily);
  const familyId = (existingFamily ?? records.createRecord(buildEmptyFamily(values.id))).id;
  const family = await linkInFamily(records, values, { personId, relativeId, familyId });
  return { relativeId, candidates, family };
}
