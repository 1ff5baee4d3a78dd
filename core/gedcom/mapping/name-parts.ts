import type { NameType, PersonName } from '../../model/person';

/** In the order of the GEDCOM grammar. */
export const NAME_PARTS = [
  { tag: 'NPFX', key: 'prefix' },
  { tag: 'GIVN', key: 'given' },
  { tag: 'NICK', key: 'nickname' },
  { tag: 'SPFX', key: 'surnamePrefix' },
  { tag: 'SURN', key: 'surname' },
  { tag: 'NSFX', key: 'suffix' },
] as const;

export type NameParts = Pick<PersonName, (typeof NAME_PARTS)[number]['key']>;

/** The tags under NAME with which programs record a further name. */
export const NESTED_NAME_TYPES = new Map<string, NameType>([
  ['_MARNM', 'married'],
  ['_MARN', 'married'],
  ['LAST2', 'married'],
  ['_AKA', 'alias'],
  ['_AKAN', 'alias'],
  ['ALIA', 'alias'],
  ['_RELN', 'religious'],
]);

const TAGS_SHOWN_BY_SLASHES = new Set(['GIVN', 'SURN', 'NSFX']);

const COMMON_SUFFIX = /^,? ?(?:[IVX]+|[JS]n?r|JR|SR|Junior|Senior|Esq)\.?$/;
/** Agelong Tree writes "MARRIED (MAIDEN)" between the slashes, and the maiden name in SURN. */
const COMBINED_SURNAME = /^([^()]*)\(([^()]+)\)$/;

function joinWords(first: string | undefined, second?: string): string {
  const text = first && second ? `${first} ${second}` : (first ?? second ?? '');
  return text.replace(/[/\r\n]/g, ' ');
}

export function formatNameValue(name: NameParts): string {
  return `${joinWords(name.prefix, name.given)} /${joinWords(name.surnamePrefix, name.surname)}/ ${joinWords(name.suffix)}`.trim();
}

/** Lists the parts that the NAME value alone does not identify, and those that the imported file repeated. */
export function listNamePartLines(name: PersonName): { tag: string; value: string }[] {
  const lines = [];
  for (const { tag, key } of NAME_PARTS) {
    const value = name[key];
    if (!value) continue;
    if (
      !TAGS_SHOWN_BY_SLASHES.has(tag) ||
      value.includes('/') ||
      (tag === 'NSFX' && !name.given) ||
      name.gedcomHints?.parts?.includes(tag)
    )
      lines.push({ tag, value });
  }
  return lines;
}

/** Returns a text that changes whenever a part of `name` does. */
export function serializeNameParts(name: NameParts): string {
  return NAME_PARTS.map(({ key }) => name[key] ?? '').join('\n');
}

/** Does the same for a nested name, which takes its given names from `parentName`. */
export function serializeNestedName(name: PersonName, parentName: PersonName): string {
  return [serializeNameParts(name), name.type, parentName.given].join('\n');
}

/** Does the same for a married name that shares one NAME line with `maidenName`. */
export function serializeCombinedName(name: PersonName, maidenName: PersonName): string {
  return [serializeNameParts(name), name.type, serializeNameParts(maidenName)].join('\n');
}

function removePrefix(text: string, prefix: string | undefined): string {
  const words = joinWords(prefix).trim();
  return words && `${text} `.startsWith(`${words} `) ? text.slice(words.length).trim() : text;
}

/** The NAME value wins, since programs put sort keys in the parts. A part restores a slash. */
function choosePart(textInValue: string, part: string | undefined): string | undefined {
  return !textInValue || (part && joinWords(part).trim() === textInValue) ? part : textInValue;
}

/** Splits the surname in the NAME `value` when it is "MARRIED (MAIDEN)". `married` can be empty. */
export function splitCombinedSurname(
  value: string,
  parts: NameParts,
): { married: string; maiden: string } | undefined {
  if (!parts.surname || !value.includes('(')) return undefined;
  const [, married, maiden] = COMBINED_SURNAME.exec(value.split('/')[1]?.trim() ?? '') ?? [];
  return maiden === parts.surname ? { married: married.trim(), maiden } : undefined;
}

/** Combines a NAME value such as "Dr Anna /van Berg/ Jr" with the `parts` stated beneath it. */
export function parseNameValue(value: string, parts: NameParts): NameParts {
  const [beforeSurname, surnameText = '', ...afterSurname] = value.split('/');
  let givenText = removePrefix(beforeSurname.trim(), parts.prefix);
  let suffixText = afterSurname.join(' ').trim();
  const isSurnameFirst =
    !beforeSurname.trim() &&
    suffixText !== '' &&
    suffixText.includes(parts.given ?? '') &&
    !parts.suffix &&
    !COMMON_SUFFIX.test(suffixText);
  if (isSurnameFirst) [givenText, suffixText] = [suffixText, ''];
  if (parts.nickname) givenText = givenText.replace(` "${parts.nickname}"`, '');
  if (!value.includes('/') && parts.surname)
    givenText = parts.given ?? givenText.replace(parts.surname, '').trim();
  return {
    ...parts,
    given: choosePart(givenText, parts.given),
    surname:
      splitCombinedSurname(value, parts)?.maiden ??
      choosePart(removePrefix(surnameText.trim(), parts.surnamePrefix), parts.surname),
    suffix: choosePart(suffixText, parts.suffix),
  };
}
