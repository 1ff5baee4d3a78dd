import type { PersonName } from '../model/person';
import type { FilterContext } from './filter-context';
import { hasRelationWord } from './relation-words';

const NAME_PARTS = ['prefix', 'given', 'nickname', 'surnamePrefix', 'surname', 'suffix'] as const;

export function joinGivenAndSurname({ given, surnamePrefix, surname }: PersonName): string {
  return [given, surnamePrefix, surname].filter(Boolean).join(' ');
}

/**
 * Blanks the private text in a visible person's `name`, and the private name in one such as
 * "Wife of Tom Berg". "John Tom Berg" has no relation word, so it is that person's own name and stays.
 */
export function blankPersonName(name: PersonName, { exclusions, blanker }: FilterContext): void {
  if (!exclusions.isRestricted) return;
  for (const part of NAME_PARTS) name[part] &&= blanker.blankBracketedText(name[part]);
  if (!hasRelationWord(NAME_PARTS.map((part) => name[part]).join(' '))) return;
  for (const part of NAME_PARTS) name[part] &&= blanker.blankText(name[part], 2);

  // The private name can span several parts, as in "Wife of Tom /Berg/".
  const fullName = joinGivenAndSurname(name);
  const blankedName = blanker.blankText(fullName, 2);
  if (blankedName === fullName) return;
  name.given = blankedName;
  name.surnamePrefix = undefined;
  name.surname = undefined;
}
