import difference from 'lodash/difference';
import { getChildIds, getMemberIds, getPartnerIds, type Family } from '../model/family';
import type { Person } from '../model/person';
import { PlaceResolver } from '../places/place-resolver';
import { removeBlankAnnotations } from '../records/annotations';
import { createReferencedRecords, type NewRecordValues } from '../records/new-records';
import type { Edit } from '../store/changes';
import type { Tree } from '../store/tree';
import { getRecord } from '../store/tree-reader';
import { assertNoNewCycle } from './ancestry-check';
import { createEditLabel } from './edit-labels';
import {
  buildEventOwner,
  loadEventValues,
  resolveEventPlaces,
  type EventValues,
} from './event-form';
import { inferFamilyType, saveFamily, type PartnerSlot } from './family-members';
import { compactItem } from './form-values';
import type { FormRecords } from './form-warnings';
import { buildPerson, type PersonValues } from './person-form';
import { appendChildLink, sortChildLinks } from './reorder-children';
import { WorkingSet } from './working-set';

/** A family as a form holds it, with its children in birth order. */
export interface FamilyValues extends Family {
  events: EventValues[];
}

export type MemberRole = PartnerSlot | 'child';

export interface FamilyEditorValues extends NewRecordValues {
  family: FamilyValues;
  /** The persons created in this form. Only those who are still members are saved. */
  newPersons: PersonValues[];
  /** The new member whose details are being entered. */
  pendingMember?: { role: MemberRole; person: PersonValues };
}

/** Returns null when the family no longer exists. */
export async function loadFamilyEditorValues(
  tree: Tree,
  familyId: string,
): Promise<FamilyEditorValues | null> {
  const family = await getRecord(tree, 'family', familyId);
  if (!family) return null;
  const children = sortChildLinks(
    family.children,
    await tree.getRecords('person', getChildIds(family)),
  );
  const events = await loadEventValues(tree, family, ['marriage']);
  return { family: { ...family, children, events }, newPersons: [] };
}

/** Returns the record that saving `values` stores. Typed places need `resolveEventPlaces` first. */
function buildFamily(formValues: FamilyValues): Family {
  const values = removeBlankAnnotations(formValues);
  return {
    ...values,
    ...buildEventOwner(values),
    children: values.children.map(compactItem),
    hiddenFromExport: values.hiddenFromExport || undefined,
  };
}

function getNewMembers(family: Family, newPersons: PersonValues[]): PersonValues[] {
  return newPersons.filter(({ id }) => getMemberIds(family).includes(id));
}

/** Builds one edit from the fields in which `values` differ from `initialValues`, and the new members. */
export async function buildFamilyEdit(
  values: FamilyEditorValues,
  initialValues: FamilyEditorValues,
  tree: Tree,
): Promise<Edit> {
  const records = new WorkingSet(tree);
  const places = new PlaceResolver(tree);
  const before = buildFamily(initialValues.family);
  const after = buildFamily(await resolveEventPlaces(places, values.family));
  after.type = inferFamilyType(before, after);
  for (const person of getNewMembers(after, values.newPersons)) {
    records.createRecord(buildPerson(await resolveEventPlaces(places, person)));
  }

  const stored = (await getRecord(tree, 'family', after.id)) ?? before;
  if (difference(getMemberIds(stored), getMemberIds(before)).length === 0) {
    await saveFamily(records, before, after);
  } else {
    // Members were added since the form opened, so `after` cannot tell whether the family is empty.
    await assertNoNewCycle(records, before, after);
    records.updateRecord(before, after);
  }

  const partners = await records.getRecords('person', getPartnerIds(after));
  return {
    label: createEditLabel(
      'familyEdited',
      getPartnerIds(after).flatMap((id) => partners.get(id) ?? []),
    ),
    changes: [
      ...records.getChanges(),
      ...places.changes,
      ...createReferencedRecords(values.newRecords, [after]),
    ],
  };
}

export function getFamilyEditorRecords({ family, newPersons }: FamilyEditorValues): FormRecords {
  return {
    shown: [buildFamily(family)],
    others: getNewMembers(family, newPersons).map(buildPerson),
  };
}

/** Returns `family` with `person` as a partner or, in birth order, as a child. `members` holds the siblings. */
export function addFormMember(
  family: FamilyValues,
  role: MemberRole,
  person: Person,
  members: ReadonlyMap<string, Person>,
): FamilyValues {
  if (role !== 'child') return { ...family, [role]: person.id };
  const persons = new Map(members).set(person.id, person);
  const children = appendChildLink(family.children, { id: person.id, childId: person.id }, persons);
  return { ...family, children: sortChildLinks(children, persons) };
}
