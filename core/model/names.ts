import type { Translate } from '../i18n/locale';
import { normalizeName } from '../text/normalize-name';
import { isWithheldName } from '../text/placeholder-name';
import type { Person, PersonName } from './person';

function joinParts(parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' ');
}

export function getPrimaryName(person: Person): PersonName | undefined {
  return person.names.find((name) => name.id === person.primaryNameId) ?? person.names[0];
}

/** Returns the name the person was born with, as far as the name types tell. */
export function getBirthName(person: Person): PersonName | undefined {
  const primaryName = getPrimaryName(person);
  if (primaryName?.type === 'birth') return primaryName;
  const birthName = person.names.find((name) => name.type === 'birth');
  if (birthName) return birthName;
  if (primaryName?.type !== 'married') return primaryName;
  return person.names.find((name) => name.type === undefined) ?? primaryName;
}

/** Tells whether an export replaced the given names of `person`, and left no date to identify them by. */
export function isAnonymized({ names, events }: Person): boolean {
  return (
    isWithheldName(names.at(0)?.given ?? '') && events.every(({ date }) => date?.y === undefined)
  );
}

export function formatSurname(name: PersonName | undefined): string {
  return normalizeName(joinParts([name?.surnamePrefix, name?.surname]));
}

/** Joins given names, surname and suffix as they are stored, for editors and the search index. */
export function joinNameParts(name: PersonName | undefined): string {
  return joinParts([name?.given, name?.surnamePrefix, name?.surname, name?.suffix]);
}

/** Formats given names, surname and suffix for display. The result is empty for an absent name. */
export function formatName(name: PersonName | undefined): string {
  return normalizeName(joinNameParts(name));
}

/** Formats the person's primary name. The result is empty for an unnamed person. */
export function formatPersonName(person: Person): string {
  return formatName(getPrimaryName(person));
}

/** Returns the primary name, or "Unnamed" in the user's language. */
export function getDisplayName(person: Person, t: Translate): string {
  return formatPersonName(person) || t('model:unnamed');
}
