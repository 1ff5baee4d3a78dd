import { number, object, string, type InferType } from 'yup';
import { getYear } from '../dates/format-years';
import type { Entry } from '../model/entry';
import { getBirthOrBaptism, getDeathOrBurial, type LifeEvent } from '../model/event';
import { formatSurname, getBirthName } from '../model/names';
import { SEXES, type Person } from '../model/person';
import { formatPlaceName } from '../places/place-names';
import { isPersonLiving } from '../privacy/living';
import { getRecord, type TreeReader } from '../store/tree-reader';
import { isPlaceholderName } from '../text/placeholder-name';

const MAX_TERM_LENGTH = 200;
const MAX_YEAR = 9999;
const YEAR_MARGIN = 2;

const TEXT_TERM = string().trim().max(MAX_TERM_LENGTH, 'research:validation.tooLong');

const YEAR_TERM = number()
  .transform((year: number, input: unknown) => (input === '' ? undefined : year))
  .typeError('research:validation.year')
  .integer('research:validation.year')
  .min(1, 'research:validation.year')
  .max(MAX_YEAR, 'research:validation.year');

export const SEARCH_TERMS_SCHEMA = object({
  givenName: TEXT_TERM,
  surname: TEXT_TERM.when('givenName', ([givenName], schema) =>
    givenName ? schema : schema.required('research:validation.nameRequired'),
  ),
  sex: string().oneOf(SEXES),
  birthYear: YEAR_TERM,
  birthPlace: TEXT_TERM,
  deathYear: YEAR_TERM,
  deathPlace: TEXT_TERM,
});

/** Everything that a search sends to the records database or a portal. */
export type SearchTerms = InferType<typeof SEARCH_TERMS_SCHEMA>;

export interface SearchSubject {
  person: Person;
  terms: SearchTerms;
  /** Why the user must consent before `terms` leave the device. */
  privacyConcern?: 'hidden' | 'living';
}

export function hasNameTerm({ givenName, surname }: SearchTerms): boolean {
  return Boolean(givenName || surname);
}

/** Returns the first and last year to search around `year`. */
export function getYearRange(year: number | undefined): [from?: number, to?: number] {
  if (year === undefined) return [];
  return [Math.max(year - YEAR_MARGIN, 1), Math.min(year + YEAR_MARGIN, MAX_YEAR)];
}

function isVisible(entry: Entry): boolean {
  return !entry.hiddenFromExport;
}

function getNameTerm(text = ''): string | undefined {
  return isPlaceholderName(text) ? undefined : text.trim().slice(0, MAX_TERM_LENGTH);
}

/** An open-ended date such as "before 1900" names no year to search around. */
function getYearTerm(event: LifeEvent | undefined): number | undefined {
  const year = getYear(event?.date);
  const isOpenEnded = event?.date?.qualifier === 'before' || event?.date?.qualifier === 'after';
  return isOpenEnded || !YEAR_TERM.isValidSync(year) ? undefined : year;
}

async function getPlaceTerm(
  reader: TreeReader,
  event: LifeEvent | undefined,
): Promise<string | undefined> {
  const place = await getRecord(reader, 'place', event?.placeId);
  return place && isVisible(place)
    ? formatPlaceName(place.name).slice(0, MAX_TERM_LENGTH)
    : undefined;
}

/** Builds the terms from the birth name and vital events. Hidden names, events and places are omitted. */
export async function loadSearchSubject(
  reader: TreeReader,
  person: Person,
  today: number,
): Promise<SearchSubject> {
  const visiblePerson = {
    ...person,
    names: person.names.filter(isVisible),
    events: person.events.filter(isVisible),
  };
  const name = getBirthName(visiblePerson);
  const birth = getBirthOrBaptism(visiblePerson);
  const death = getDeathOrBurial(visiblePerson);
  const terms: SearchTerms = {
    givenName: getNameTerm(name?.given),
    surname: getNameTerm(formatSurname(name)),
    sex: person.sex,
    birthYear: getYearTerm(birth),
    birthPlace: await getPlaceTerm(reader, birth),
    deathYear: getYearTerm(death),
    deathPlace: await getPlaceTerm(reader, death),
  };
  if (person.hiddenFromExport) return { person, terms, privacyConcern: 'hidden' };
  const isLiving = await isPersonLiving(reader, person, today);
  return { person, terms, privacyConcern: isLiving ? 'living' : undefined };
}
