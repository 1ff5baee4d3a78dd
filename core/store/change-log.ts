import type { RecordKind } from '../model/record';
import type { EditLabel } from './changes';
import type { Stamp } from './clock';
import { selectJson, type SqlConnection, type SqlReader, type SqlValue } from './database';
import type { FieldMap } from './fields';

export const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

/** A tree that has rested for a month still shows its latest edits. */
export const MIN_RETAINED_EDITS = 100;

/** The later steps of a large edit have its id, this separator and their index as their id. */
export const STEP_ID_SEPARATOR = '/';

export type EditStatus = 'pending' | 'synced' | 'refused';

/** What one edit did to one record. */
export interface ChangeLogEntry {
  entity: RecordKind;
  entityId: string;
  op: 'upsert' | 'delete';
  /** The values that were written. */
  payload: FieldMap;
  /** The values that `payload` overwrote. Fields that had no value are left out. */
  replaced: FieldMap;
  /** The values that lost to a concurrent edit with a later stamp. */
  superseded?: FieldMap;
}

export interface EditHeader {
  id: string;
  /** Edits without a label, such as the steps of an import, are not listed in History. */
  label?: EditLabel;
  /** Who made a remote edit. Absent for edits made on this device. */
  author?: string;
  /** Epoch milliseconds. */
  clientTime: number;
  stamp: Stamp;
  status: EditStatus;
  /** Epoch milliseconds at which sync sent, received or refused the edit. Retention counts from here. */
  settledAt?: number;
}

export interface LoggedEdit extends EditHeader {
  entries: ChangeLogEntry[];
  /** The records that arrived whole. Their values are not repeated in `entries`. */
  recordIds?: string[];
}

const EDIT_JSON = `
  '{"id":' || json_quote(id) || ',"clientTime":' || client_time || ',"stamp":' || json_quote(stamp)
  || ',"status":' || json_quote(status) || coalesce(',"label":' || label, '')
  || iif(author IS NULL, '', ',"author":' || json_quote(author))
  || coalesce(',"recordIds":' || record_ids, '') || ',"entries":' || entries || '}'`;

/** Appends `edits`. An edit that is already in the log keeps its first entry. */
export async function appendEdits(
  connection: SqlConnection,
  treeKey: number,
  edits: LoggedEdit[],
): Promise<void> {
  // Each header is a key and its entries the value, so that SQLite parses large entries only once.
  const members = edits.map(
    ({ entries, ...header }) =>
      `${JSON.stringify(JSON.stringify(header))}:${JSON.stringify(entries)}`,
  );
  await connection.executeStatement(
    `INSERT OR IGNORE INTO change_log (tree_key, id, label, author, client_time, stamp, status, settled_at, entries, record_ids)
     SELECT ?, key->>'id', key->>'label', key->>'author', key->>'clientTime', key->>'stamp',
            key->>'status', key->>'settledAt', value, key->>'recordIds'
     FROM json_each(?)`,
    [treeKey, `{${members.join()}}`],
  );
}

/** Selects a tree's edits. `clauses` is constant SQL that starts with a condition; values go in `params`. */
export function selectEdits(
  reader: SqlReader,
  treeKey: number,
  clauses: string,
  params: SqlValue[],
): Promise<LoggedEdit[]> {
  return selectJson(
    reader,
    `SELECT ${EDIT_JSON} AS json FROM change_log WHERE tree_key = ? AND ${clauses}`,
    [treeKey, ...params],
  );
}

export function setEditStatus(
  connection: SqlConnection,
  treeKey: number,
  editIds: string[],
  status: EditStatus,
  now: number,
): Promise<void> {
  return connection.executeStatement(
    `UPDATE change_log SET status = ?, settled_at = ?
     WHERE tree_key = ? AND id IN (SELECT value FROM json_each(?))`,
    [status, now, treeKey, JSON.stringify(editIds)],
  );
}

export function setEditEntries(
  connection: SqlConnection,
  treeKey: number,
  editId: string,
  entries: ChangeLogEntry[],
): Promise<void> {
  return connection.executeStatement(
    'UPDATE change_log SET entries = ? WHERE tree_key = ? AND id = ?',
    [JSON.stringify(entries), treeKey, editId],
  );
}

/** Removes edits past the retention period, except those that still await upload. */
export async function pruneEdits(connection: SqlConnection, now: number): Promise<void> {
  await connection.executeStatement(
    `DELETE FROM change_log WHERE sequence IN (
       SELECT sequence FROM (
         SELECT sequence, coalesce(settled_at, client_time) AS retained_since, status, storage_mode,
                row_number() OVER (PARTITION BY tree_key ORDER BY sequence DESC) AS recency
         FROM change_log JOIN trees USING (tree_key))
       WHERE recency > ? AND retained_since < ? AND (status != 'pending' OR storage_mode = 'local'))`,
    [MIN_RETAINED_EDITS, now - RETENTION_MS],
  );
}
