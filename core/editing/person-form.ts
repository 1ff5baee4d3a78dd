import { array, object } from 'yup';
import type { EventType } from '../model/event';
import type { IdGenerator } from '../model/ids';
import { getPrimaryName } from '../model/names';
import type { Person, Sex } from '../model/person';
import { removeBlankAnnotations } from '../records/annotations';
import type { Tree } from '../store/tree';
import { buildDnaTest, dnaTestSchema, getDnaTestValues, type DnaTestValues } from './dna-form';
import {
  buildEventOwner,
  createPinnedEventValues,
  loadEventValues,
  type EventValues,
} from './event-form';
import { compactItem, isBlankItem } from './form-values';

const PINNED_EVENT_TYPES: EventType[] = ['birth', 'death'];

/** A person as a form holds it. Fields that no form shows pass through unchanged. */
export interface PersonValues extends Omit<Person, 'events' | 'dnaTests'> {
  events: EventValues[];
  dnaTests: DnaTestValues[];
}

export function createPersonValues(ids: IdGenerator, sex: Sex = 'u'): PersonValues {
  return {
    kind: 'person',
    id: ids.createUuid(),
    sex,
    names: [{ id: ids.createItemId() }],
    events: PINNED_EVENT_TYPES.map((type) => createPinnedEventValues(ids, type)),
    dnaTests: [],
  };
}

/** The primary name comes first. */
export async function loadPersonValues(tree: Tree, person: Person): Promise<PersonValues> {
  const primaryName = getPrimaryName(person) ?? { id: tree.ids.createItemId() };
  return {
    ...person,
    names: [primaryName, ...person.names.filter((name) => name !== primaryName)],
    events: await loadEventValues(tree, person, PINNED_EVENT_TYPES),
    dnaTests: (person.dnaTests ?? []).map(getDnaTestValues),
  };
}

/** Returns the record that saving `values` stores. Typed places need `resolveEventPlaces` first. */
export function buildPerson(formValues: PersonValues): Person {
  const values = removeBlankAnnotations(formValues);
  const names = values.names.filter((name) => !isBlankItem(name, ['type'])).map(compactItem);
  return {
    ...values,
    ...buildEventOwner(values),
    names,
    primaryNameId: names.find(({ id }) => id === values.primaryNameId)?.id,
    hiddenFromExport: values.hiddenFromExport || undefined,
    dnaTests: values.dnaTests.map(buildDnaTest).filter((test) => !isBlankItem(test, ['kind'])),
  };
}

export function isBlankPerson(values: PersonValues): boolean {
  return isBlankItem(buildPerson(values), ['kind', 'sex']) && values.sex === 'u';
}

export const personSchema = object({ dnaTests: array(dnaTestSchema) });
