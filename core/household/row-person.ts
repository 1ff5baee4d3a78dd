import { compactItem } from '../editing/form-values';
import type { Locale } from '../i18n/locale';
import { normalizeText } from '../merging/equal-facts';
import type { LifeEvent } from '../model/event';
import type { IdGenerator } from '../model/ids';
import type { Person, PersonName } from '../model/person';
import { formatRowName, getRowSex, type HouseholdForm, type HouseholdRow } from './household-form';
import { ROLE_DEFINITIONS } from './roles';
import { getRowLink } from './row-links';
import { calculateBirthDate, parseStatedAge } from './stated-age';

export interface RowContext {
  form: HouseholdForm;
  ids: IdGenerator;
  locale: Locale;
}

function buildName(row: HouseholdRow, { form, ids }: RowContext): PersonName {
  const surname = normalizeText(row.surname);
  const isMarriedName =
    ROLE_DEFINITIONS[row.role].sharedSurname === 'married' &&
    surname !== undefined &&
    surname === normalizeText(getRowLink(row, form.rows)?.target.surname);
  return compactItem<PersonName>({
    id: ids.createItemId(),
    type: isMarriedName ? 'married' : undefined,
    given: row.given,
    surname: row.surname,
  });
}

/** Builds a new, uncited person from the name, age, birthplace and occupation in `row`. */
export function buildRowPerson(
  row: HouseholdRow,
  birthplaceId: string | undefined,
  context: RowContext,
): Person {
  const { form, ids, locale } = context;
  const age = parseStatedAge(row.age);
  const birthDate = age && calculateBirthDate(age, form.date, locale);
  const events: Omit<LifeEvent, 'id'>[] = [];
  if (birthDate ?? birthplaceId)
    events.push({ type: 'birth', date: birthDate, placeId: birthplaceId });
  if (row.occupation?.trim())
    events.push({ type: 'occupation', date: form.date, description: row.occupation });
  return {
    kind: 'person',
    id: ids.createUuid(),
    sex: getRowSex(row),
    names: formatRowName(row) ? [buildName(row, context)] : [],
    events: events.map((event) => compactItem({ id: ids.createItemId(), ...event })),
  };
}
