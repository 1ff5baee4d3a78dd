import type { Media } from '../model/media';
import type { Source } from '../model/source';
import { createRecord, type RecordChange } from '../store/changes';

export type NewRecord = Source | Media;

/** The part of a form's values that holds records which exist only once the form is saved. */
export interface NewRecordValues {
  newRecords?: NewRecord[];
}

/** Creates those of `newRecords` whose id occurs anywhere in `referrers`. */
export function createReferencedRecords(
  newRecords: readonly NewRecord[] | undefined,
  referrers: readonly object[],
): RecordChange[] {
  if (!newRecords) return [];
  const json = JSON.stringify(referrers);
  return newRecords.filter(({ id }) => json.includes(JSON.stringify(id))).map(createRecord);
}
