import { array, object } from 'yup';
import { UserError } from '../i18n/user-error';
import { TREE_SETTINGS_ID } from '../model/tree-settings';
import { PlaceResolver } from '../places/place-resolver';
import { createReferencedRecords, type NewRecordValues } from '../records/new-records';
import type { Edit } from '../store/changes';
import type { Tree } from '../store/tree';
import { getRecord } from '../store/tree-reader';
import { createEditLabel } from './edit-labels';
import { resolveEventPlaces } from './event-form';
import type { FormRecords } from './form-warnings';
import { previewLinks } from './link-preview';
import {
  buildPerson,
  createPersonValues,
  isBlankPerson,
  loadPersonValues,
  personSchema,
  type PersonValues,
} from './person-form';
import { applyRelative, relativeSchema, type RelativeValues } from './relative-form';
import { WorkingSet } from './working-set';

export interface PersonEditorValues extends NewRecordValues {
  person: PersonValues;
  isNew: boolean;
  /** The family links to add. */
  relatives: RelativeValues[];
}

export const personEditorSchema = object({
  person: personSchema,
  relatives: array(relativeSchema),
});

/** Returns the values for a new person when `personId` is absent, and null when that person no longer exists. */
export async function loadPersonEditorValues(
  tree: Tree,
  personId?: string,
): Promise<PersonEditorValues | null> {
  if (!personId) return { person: createPersonValues(tree.ids), isNew: true, relatives: [] };
  const person = await getRecord(tree, 'person', personId);
  return person
    ? { person: await loadPersonValues(tree, person), isNew: false, relatives: [] }
    : null;
}

export async function setHomePerson(records: WorkingSet, homePersonId: string): Promise<void> {
  const settings = await records.requireRecord('settings', TREE_SETTINGS_ID);
  records.updateRecord(settings, { ...settings, homePersonId });
}

function getNewRelatives({ relatives }: PersonEditorValues): PersonValues[] {
  return relatives.filter(({ isExisting }) => !isExisting).map(({ newPerson }) => newPerson);
}

function assertNoBlankPerson(values: PersonEditorValues): void {
  const newPersons = [...(values.isNew ? [values.person] : []), ...getNewRelatives(values)];
  if (newPersons.some(isBlankPerson)) throw new UserError('editing:errors.blankPerson');
}

/** Skips the fields that the form hides for this kind of link, so that they create no place. */
async function resolveRelativePlaces(
  places: PlaceResolver,
  relative: RelativeValues,
): Promise<RelativeValues> {
  const { kind, isExisting, newPerson, union } = relative;
  return {
    ...relative,
    newPerson: isExisting ? newPerson : await resolveEventPlaces(places, newPerson),
    union: kind === 'partner' ? await resolveEventPlaces(places, union) : union,
  };
}

/** Builds one edit from the fields in which `values` differ from `initialValues`, and the new links. */
export async function buildPersonEdit(
  values: PersonEditorValues,
  initialValues: PersonEditorValues,
  tree: Tree,
): Promise<Edit> {
  assertNoBlankPerson(values);
  const records = new WorkingSet(tree);
  const places = new PlaceResolver(tree);
  const person = buildPerson(await resolveEventPlaces(places, values.person));
  if (values.isNew) records.createRecord(person);
  else records.updateRecord(buildPerson(initialValues.person), person);
  const isPersonChanged = records.getChanges().length > 0;
  if (values.isNew && (await tree.countRecords('person')) === 0)
    await setHomePerson(records, person.id);

  let label = createEditLabel(values.isNew ? 'personAdded' : 'personEdited', [person]);
  for (const relative of values.relatives) {
    const { relativeId } = await applyRelative(
      records,
      person.id,
      await resolveRelativePlaces(places, relative),
    );
    if (!isPersonChanged && values.relatives.length === 1) {
      label = createEditLabel(relative.isExisting ? 'personLinked' : 'personAdded', [
        await records.requireRecord('person', relativeId),
      ]);
    }
  }
  return {
    label,
    changes: [
      ...records.getChanges(),
      ...places.changes,
      ...createReferencedRecords(values.newRecords, [person]),
    ],
  };
}

/** Returns the new relatives and the families that the form's links would change. */
export async function getRelativeRecords(
  values: PersonEditorValues,
  tree: Tree,
): Promise<FormRecords> {
  const previews = await previewLinks(tree, buildPerson(values.person), values.relatives);
  return {
    shown: getNewRelatives(values).map(buildPerson),
    others: [...previews.values()].flatMap((preview) =>
      preview instanceof UserError ? [] : preview.family,
    ),
  };
}

export async function getPersonEditorRecords(
  values: PersonEditorValues,
  tree: Tree,
): Promise<FormRecords> {
  const { shown, others } = await getRelativeRecords(values, tree);
  return { shown: [buildPerson(values.person), ...shown], others };
}
