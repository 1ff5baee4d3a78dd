import isEqual from 'lodash/isEqual';
import type { EventType, LifeEvent } from '../model/event';
import type { GenDate } from '../model/gen-date';
import type { PersonName } from '../model/person';

/** Events that happen once, so that two differing ones are alternatives. */
const SINGULAR_EVENT_TYPES = new Set<EventType>([
  'birth',
  'baptism',
  'christening',
  'stillbirth',
  'death',
  'burial',
  'cremation',
  'marriage',
  'divorce',
]);

export function isSingularEvent(type: EventType): boolean {
  return SINGULAR_EVENT_TYPES.has(type);
}

/** Ignores case and spacing. Accents count, since another spelling is worth keeping. */
export function normalizeText(text: string | undefined): string | undefined {
  return text?.normalize('NFC').toLowerCase().replace(/\s+/g, ' ').trim() || undefined;
}

/** Returns one text for all spellings of a date. */
export function getDateKey(date: GenDate | undefined): string | undefined {
  // Export puts an unreadable date in parentheses.
  if (date?.y === undefined) return normalizeText(date?.raw.replace(/^\(([^]*)\)$/, '$1'));
  const { qualifier, y, m, d, dualYear, y2, m2, d2, dualYear2 } = date;
  const calendars = [date.calendar ?? 'gregorian', date.calendar2 ?? 'gregorian'];
  const phrase = date.season ?? normalizeText(/\(.*\)/.exec(date.raw)?.[0]);
  return [qualifier, y, m, d, dualYear, y2, m2, d2, dualYear2, ...calendars, phrase].join();
}

/** Tells whether one list of values says everything that the other says. */
export function isEitherSubset(a: unknown[], b: unknown[]): boolean {
  const isSubset = (part: unknown[], whole: unknown[]): boolean =>
    part.every((value, index) => value === undefined || isEqual(value, whole[index]));
  return isSubset(a, b) || isSubset(b, a);
}

/** Tells whether two events state one fact: they are equal, or one only adds details to the other. */
export function areEqualEvents(a: LifeEvent, b: LifeEvent): boolean {
  if (a.type !== b.type) return false;
  if (!isSingularEvent(a.type) && getDateKey(a.date) !== getDateKey(b.date)) return false;
  const listValues = (event: LifeEvent): unknown[] => [
    getDateKey(event.date),
    event.placeId,
    ...[event.customLabel, event.description, event.age, event.cause].map(normalizeText),
  ];
  return isEitherSubset(listValues(a), listValues(b));
}

/** Tells whether two names are spelled alike, and at most one adds a type, a title or a nickname. */
export function areEqualNames(a: PersonName, b: PersonName): boolean {
  const listSpellings = (name: PersonName): unknown[] =>
    [name.given, name.surnamePrefix, name.surname].map(normalizeText);
  const listDetails = (name: PersonName): unknown[] =>
    [name.type, name.prefix, name.nickname, name.suffix].map(normalizeText);
  return (
    isEqual(listSpellings(a), listSpellings(b)) && isEitherSubset(listDetails(a), listDetails(b))
  );
}
