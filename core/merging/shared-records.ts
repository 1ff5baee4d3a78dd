import type { Translate } from '../i18n/locale';
import { createFactRow, type FactRow } from '../matching/fact-row';
import type { Note } from '../model/entry';
import type { Place } from '../model/place';
import type { Source } from '../model/source';
import { formatCoordinates } from '../places/coordinates';
import { foldEntry } from './fold-entries';
import { orderBySurvival } from './merge-changes';

export type SharedRecord = Place | Source;

/** Returns the text of each single-valued field, by field name. */
function describeFields(record: SharedRecord): Record<string, string | undefined> {
  if (record.kind === 'place')
    return {
      name: record.name,
      coordinates: record.coordinates && formatCoordinates(record.coordinates),
    };
  const { title, author, publication, repository, url, text } = record;
  return { title, author, publication, repository, url, text };
}

/** Lines up the fields of two places or two sources. The key of each row is its field's name. */
export function compareSharedRecords(
  left: SharedRecord,
  right: SharedRecord,
  t: Translate,
): FactRow[] {
  const rightTexts = describeFields(right);
  return Object.entries(describeFields(left))
    .map(([name, leftText]) => {
      const [leftCell, rightCell] = [leftText, rightTexts[name]].map((text) =>
        text ? { text } : undefined,
      );
      return createFactRow(name, t(`matching:facts.${name}`), leftCell, rightCell);
    })
    .filter((row) => row.left || row.right);
}

/**
 * Returns the survivor of two places or two sources with the content of both. A differing field takes
 * the value of `left` unless `rightKeys` names it; the other value becomes an alternative name or a note.
 */
export function foldSharedRecords(
  left: SharedRecord,
  right: SharedRecord,
  rightKeys: ReadonlySet<string>,
  t: Translate,
): SharedRecord {
  const [survivor, merged] = orderBySurvival(left, right);
  let result = foldEntry(survivor, merged, merged.id);
  for (const row of compareSharedRecords(left, right, t).filter(
    ({ status }) => status === 'different',
  )) {
    const [chosen, alternativeCell] = rightKeys.has(row.key)
      ? [right, row.left]
      : [left, row.right];
    const value = alternativeCell?.text ?? '';
    const note: Note = {
      id: row.key,
      text: t('matching:alternativeValue', { fact: row.label, value }),
    };
    const alternative =
      row.key === 'name' ? { altNames: [{ id: row.key, name: value }] } : { notes: [note] };
    result = { ...result, [row.key]: chosen[row.key as keyof SharedRecord] };
    result = foldEntry(result, { ...result, ...alternative }, merged.id);
    if (row.key === 'coordinates' && result.kind === 'place' && chosen.kind === 'place')
      result = { ...result, countryCode: chosen.countryCode };
  }
  return result;
}
