import { compactItem } from '../editing/form-values';
import type { TreeRecord } from '../model/record';
import { createRecord, updateRecord, type RecordChange } from '../store/changes';
import { removeBlankAnnotations } from './annotations';
import { createReferencedRecords, type NewRecord } from './new-records';

/**
 * Returns the changes that save a one-record form. `before` is absent for a new record. Both sides
 * are compacted alike, so a field that the user did not touch is never written.
 */
export function buildSaveChanges<Value extends TreeRecord>(
  before: Value | undefined,
  after: Value,
  newRecords?: NewRecord[],
): RecordChange[] {
  const compactRecord = (record: Value): Value => compactItem(removeBlankAnnotations(record));
  const record = compactRecord(after);
  return [
    before ? updateRecord(compactRecord(before), record) : createRecord(record),
    ...createReferencedRecords(newRecords, [record]),
  ];
}
