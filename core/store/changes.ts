import isEqual from 'lodash/isEqual';
import type { TextParams } from '../i18n/locale';
import type { RecordKind, TreeRecord } from '../model/record';
import { assembleRecord, flattenRecord, type FieldMap } from './fields';

export interface RecordRef {
  kind: RecordKind;
  id: string;
}

/** New values for some fields of one record. */
export interface RecordChange extends RecordRef {
  fields: FieldMap;
}

/** The sentence that History and the toast show for an edit, translated when it is shown. */
export interface EditLabel {
  textKey: string;
  params?: TextParams;
  /** The label of the edit that this one undid. */
  undoneLabel?: EditLabel;
}

/** Changes that commit together and undo together. */
export interface Edit {
  label: EditLabel;
  changes: RecordChange[];
  /** The local value that holds this edit's unsaved form. The same transaction removes it. */
  draftName?: string;
}

/** Flattens the JSON form of `record`, in which nested undefined properties do not exist. */
function flattenJson(record: TreeRecord): FieldMap {
  return flattenRecord(JSON.parse(JSON.stringify(record)) as TreeRecord);
}

/** Returns `record` as the store keeps it: with sorted collections and without empty ones. */
export function normalizeRecord(record: TreeRecord): TreeRecord {
  return assembleRecord(record.kind, flattenRecord(record)).record ?? record;
}

export function createRecord(record: TreeRecord): RecordChange {
  // A record with a derived id, such as a dismissal, can be created again after its deletion.
  return { kind: record.kind, id: record.id, fields: { deleted: null, ...flattenJson(record) } };
}

/** Returns only the fields that differ, so that concurrent edits to other fields survive. */
export function updateRecord<Value extends TreeRecord>(before: Value, after: Value): RecordChange {
  const beforeFields = flattenJson(before);
  const afterFields = flattenJson(after);
  const fields: FieldMap = {};
  for (const path of Object.keys({ ...beforeFields, ...afterFields })) {
    if (!isEqual(beforeFields[path], afterFields[path])) fields[path] = afterFields[path] ?? null;
  }
  return { kind: after.kind, id: after.id, fields };
}

/** Moves a record to the trash. Pointers to it are the caller's to remove. */
export function deleteRecord({ kind, id }: RecordRef): RecordChange {
  return { kind, id, fields: { deleted: true } };
}

export function restoreRecord({ kind, id }: RecordRef): RecordChange {
  return { kind, id, fields: { deleted: null } };
}
