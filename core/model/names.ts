import type { Translate } from '../i18n/locale';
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

export function formatSurname(name: PersonName | undefined): string {
  return joinParts([name?.surnamePrefix, name?.surname]);
}

/** Formats given names, surname and suffix. The result is empty for an absent name. */
export function formatName(name: PersonName | undefined): string {
  return joinParts([name?.given, name?.surnamePrefix, name?.surname, name?.suffix]);
}

/** Formats the person's primary name. The result is empty for an unnamed person. */
export function formatPersonName(person: Person): string {
  return formatName(getPrimaryName(person));
}

/** Returns the primary name, or "Unnamed" in the user's language. */
export function getDisplayName(person: Person, t: Translate): string {
  return formatPersonName(person) || t('model:unnamed');
}
