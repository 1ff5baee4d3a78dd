import once from 'lodash/once';
import { getAllLocales } from '../../i18n/all-locales';
import type { Locale } from '../../i18n/locale';
import type { TreeRecord } from '../../model/record';

interface Placeholder {
  text: string;
  locale: Locale;
}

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

/** Replaces each blanked text of `incoming` with its original, where a field of that name in `existing` has it. */
export function restoreBlankedTexts(incoming: TreeRecord, existing: TreeRecord): TreeRecord {
  const json = JSON.stringify(incoming);
  const placeholder = findPlaceholder(json)?.text;
  if (!placeholder) return incoming;

  const originals: { fieldName: string; text: string }[] = [];
  JSON.stringify(existing, (fieldName, value: unknown) => {
    if (typeof value === 'string' && !json.includes(JSON.stringify(value)))
      originals.push({ fieldName, text: value });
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
