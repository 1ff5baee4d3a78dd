import chunk from 'lodash/chunk';
import { createJob } from '../jobs/job';
import type { RecordKind, TreeRecord } from '../model/record';
import { getStampTime } from './clock';
import { selectJson, type SqlConnection, type SqlReader } from './database';
import { getPointerKeys } from './pointer-keys';
import { createIndexEntry, getPersonLinks } from './record-index';
import { getLatestStamp, getVisibleRecord, type RecordState } from './record-state';

/** Larger reads and writes yield to the screen between steps. */
const ROWS_PER_STEP = 500;

const HIDDEN_ENTRY_JSON = 'FromExport":true';
/** Matches every record that holds DNA or an unread structure with a pointer, and a few others. */
const PRIVATE_POINTER_JSON = /dna|recordId/i;

export interface RecordRow {
  rowId: number;
  state: RecordState;
}

/** An SQL expression that renders a row of `records` as the JSON of its `RecordState`. */
export const STATE_JSON = `
  '{"kind":' || json_quote(kind) || ',"id":' || json_quote(id) || ',"stamp":' || json_quote(stamp)
  || coalesce(',"stamps":' || stamps, '') || coalesce(',"record":' || record, '')
  || coalesce(',"fields":' || fields, '') || '}'`;

/** Each statement takes the tree key and its rows as JSON, and they run in this order. */
const WRITE_STATEMENTS = {
  records: `
    INSERT OR REPLACE INTO records (row_id, tree_key, id, kind, is_visible, trashed_at, imported_id, pointer_keys,
                                    has_hidden_entry, has_private_pointer, stamp, stamps, fields, record)
    SELECT key->>0, ?1, key->>1, key->>2, key->>3, key->>4, key->>5, key->>6,
           key->>7, key->>8, key->>9, key->>10, key->>11, value
    FROM json_each('{' || ?2 || '}')`,
  staleIndexRows: `DELETE FROM record_index WHERE +tree_key = ?1 AND row_id IN (SELECT value FROM json_each(?2))`,
  indexRows: `
    INSERT INTO record_index (row_id, tree_key, kind, sort_name, search_text, birth_day, death_day, is_hidden, node)
    SELECT key->>0, ?1, key->>1, key->>2, key->>3, key->>4, key->>5, key->>6, value
    FROM json_each('{' || ?2 || '}')`,
  staleLinks: `
    DELETE FROM person_links WHERE (tree_key, person_id, role, row_id) IN
    (SELECT CAST(?1 AS INTEGER), CAST(value->>0 AS TEXT), CAST(value->>1 AS TEXT), CAST(value->>2 AS INTEGER) FROM json_each(?2))`,
  links: `
    INSERT OR IGNORE INTO person_links (tree_key, person_id, role, row_id)
    SELECT ?1, value->>0, value->>1, value->>2 FROM json_each(?2)`,
  countDeltas: `
    INSERT INTO record_counts (tree_key, kind, record_count) SELECT ?1, value->>0, value->>1 FROM json_each(?2) WHERE true
    ON CONFLICT DO UPDATE SET record_count = record_count + excluded.record_count`,
};

type StatementName = keyof typeof WRITE_STATEMENTS;

/** These statements read the members that `serializeWideRow` gives, as one object. */
const WIDE_STATEMENT_NAMES = new Set(['records', 'indexRows']);

/**
 * Serialises a row as an object member, with its large last column as the value and `columns` as the
 * key. From an array of rows, SQLite would render the last column again for every column it reads.
 */
function serializeWideRow(columns: unknown[], lastColumnJson: string): string {
  return `${JSON.stringify(JSON.stringify(columns))}:${lastColumnJson}`;
}

export async function readRows(
  reader: SqlReader,
  treeKey: number,
  ids: readonly string[],
): Promise<Map<string, RecordRow>> {
  const job = createJob();
  const rowsById = new Map<string, RecordRow>();
  for (const stepIds of chunk(ids, ROWS_PER_STEP)) {
    await job.reportProgress(0);
    const rows = await selectJson<RecordRow>(
      reader,
      `SELECT '{"rowId":' || row_id || ',"state":' || ${STATE_JSON} || '}' AS json
       FROM records WHERE tree_key = ? AND id IN (SELECT value FROM json_each(?))`,
      [treeKey, JSON.stringify(stepIds)],
    );
    for (const row of rows) rowsById.set(row.state.id, row);
  }
  return rowsById;
}

function serializeRecordRow(rowId: number, state: RecordState): string {
  const isVisible = getVisibleRecord(state) !== undefined;
  const isInTrash = state.record?.deleted && !state.record.mergedInto;
  const trashedAt = isInTrash ? getStampTime(getLatestStamp(state)) : null;
  const importedId = state.record && 'importedId' in state.record ? state.record.importedId : null;
  const json = JSON.stringify(state.record ?? null);
  const { id, kind, stamp, stamps, fields } = state;
  return serializeWideRow(
    [
      rowId,
      id,
      kind,
      isVisible,
      trashedAt,
      importedId,
      getPointerKeys(json),
      json.includes(HIDDEN_ENTRY_JSON),
      PRIVATE_POINTER_JSON.test(json),
      stamp,
      stamps,
      fields,
    ],
    json,
  );
}

function serializeIndexRow(rowId: number, record: TreeRecord): string {
  const { sortName, searchText, birthDay, deathDay, node } = createIndexEntry(record);
  const isHidden = 'hiddenFromExport' in record && record.hiddenFromExport === true;
  return serializeWideRow(
    [rowId, record.kind, sortName, searchText, birthDay, deathDay, isHidden],
    JSON.stringify(node ?? null),
  );
}

async function writeStep(
  connection: SqlConnection,
  treeKey: number,
  states: Iterable<RecordState>,
  previousRows: ReadonlyMap<string, RecordRow>,
): Promise<void> {
  let [{ lastRowId }] = await connection.selectRows<{ lastRowId: number }>(
    'SELECT coalesce(max(row_id), 0) AS lastRowId FROM records',
    [],
  );
  const rows: Record<StatementName, unknown[]> = {
    records: [],
    staleIndexRows: [],
    indexRows: [],
    staleLinks: [],
    links: [],
    countDeltas: [],
  };
  const countDeltas: Partial<Record<RecordKind, number>> = {};

  for (const state of states) {
    const previousRow = previousRows.get(state.id);
    const rowId = previousRow?.rowId ?? ++lastRowId;
    const before = getVisibleRecord(previousRow?.state);
    const after = getVisibleRecord(state);
    rows.records.push(serializeRecordRow(rowId, state));
    if (before) {
      rows.staleIndexRows.push(rowId);
      for (const { personId, role } of getPersonLinks(before))
        rows.staleLinks.push([personId, role, rowId]);
    }
    if (after) {
      rows.indexRows.push(serializeIndexRow(rowId, after));
      for (const { personId, role } of getPersonLinks(after))
        rows.links.push([personId, role, rowId]);
    }
    countDeltas[state.kind] = (countDeltas[state.kind] ?? 0) + (after ? 1 : 0) - (before ? 1 : 0);
  }
  rows.countDeltas = Object.entries(countDeltas).filter(([, delta]) => delta !== 0);

  for (const [name, sql] of Object.entries(WRITE_STATEMENTS)) {
    const statementRows = rows[name as StatementName];
    if (statementRows.length === 0) continue;
    const json = WIDE_STATEMENT_NAMES.has(name)
      ? statementRows.join(',')
      : JSON.stringify(statementRows);
    await connection.executeStatement(sql, [treeKey, json]);
  }
}

/** Writes merged `states`, one per record, over `previousRows` and updates everything derived from them. */
export async function writeRows(
  connection: SqlConnection,
  treeKey: number,
  states: Iterable<RecordState>,
  previousRows: ReadonlyMap<string, RecordRow>,
): Promise<void> {
  const job = createJob();
  for (const stepStates of chunk(Array.from(states), ROWS_PER_STEP)) {
    await job.reportProgress(0);
    await writeStep(connection, treeKey, stepStates, previousRows);
  }
}
