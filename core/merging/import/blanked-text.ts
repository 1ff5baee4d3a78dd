import once from 'lodash/once';
import { getAllLocales } from '../../i18n/all-locales';
import type { Locale } from '../../i18n/locale';
import type { PersonName } from '../../model/person';
import type { TreeRecord } from '../../model/record';
import { joinGivenAndSurname } from '../../privacy/filter-names';

interface Placeholder {
  text: string;
  locale: Locale;
}

/** The import of an export reads a date phrase without its parentheses. */
const DATE_PHRASE = /^\(([^]*)\)$/;

const listPlaceholders = once((): Placeholder[] =>
  getAllLocales().map((locale) => ({ text: locale.t('privacy:blankedName'), locale })),
);

/** Finds the placeholder, such as "[private]", with which an export blanked a name in `text`. */
export function findPlaceholder(text: string): Placeholder | undefined {
  if (!text.includes('[')) return undefined;
  return listPlaceholders().find((placeholder) => text.includes(placeholder.text));
}

/** Tells whether `text` consists of `parts` with some text between each two. */
function fitsParts(text: string, [firstPart, ...laterParts]: string[]): boolean {
  if (!text.startsWith(firstPart) || !text.endsWith(laterParts[laterParts.length - 1]))
    return false;
  let offset = firstPart.length;
  return laterParts.every((part) => {
    const index = text.indexOf(part, offset + 1);
    offset = index + part.length;
    return index >= 0;
  });
}

/** An export turns "Wife of Tom /Berg/" into the given name "Wife of [private]". */
function restoreBlankedName(name: PersonName, originals: PersonName[]): PersonName {
  const placeholder = findPlaceholder(name.given ?? '')?.text;
  if (!placeholder) return name;
  const parts = joinGivenAndSurname(name).split(placeholder);
  const original = originals.find((other) => fitsParts(joinGivenAndSurname(other), parts));
  if (!original) return name;
  const { given, surnamePrefix, surname } = original;
  return { ...name, given, surnamePrefix, surname };
}

/** Replaces each blanked text of `incoming` with its original, where a field of that name in `existing` has it. */
function restoreBlankedFields(incoming: TreeRecord, existing: TreeRecord): TreeRecord {
  const json = JSON.stringify(incoming);
  const placeholder = findPlaceholder(json)?.text;
  if (!placeholder) return incoming;

  const originals: { fieldName: string; text: string }[] = [];
  JSON.stringify(existing, (fieldName, value: unknown) => {
    if (typeof value === 'string' && !json.includes(JSON.stringify(value)))
      originals.push({
        fieldName,
        text: fieldName === 'raw' ? value.replace(DATE_PHRASE, '$1') : value,
      });
    return value;
  });
  return JSON.parse(json, (fieldName, value: unknown) => {
    if (typeof value !== 'string' || !value.includes(placeholder)) return value;
    const parts = value.split(placeholder);
    const index = originals.findIndex(
      (original) => original.fieldName === fieldName && fitsParts(original.text, parts),
    );
    return index >= 0 ? originals.splice(index, 1)[0].text : value;
  }) as TreeRecord;
}

/** Undoes the blanking of names in `incoming`, a record that an export made of `existing`. */
export function restoreBlankedTexts(incoming: TreeRecord, existing: TreeRecord): TreeRecord {
  if (incoming.kind !== 'person' || existing.kind !== 'person')
    return restoreBlankedFields(incoming, existing);
  const names = incoming.names.map((name) => restoreBlankedName(name, existing.names));
  return restoreBlankedFields({ ...incoming, names }, existing);
}
