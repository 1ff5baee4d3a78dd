import type { RecordKind, RecordOfKind, TreeRecord } from '../model/record';
import { selectJson, type SqlReader, type SqlValue } from './database';
import { STATE_JSON } from './record-rows';
import type { RecordState } from './record-state';

export const READ_PAGE_SIZE = 1000;

/** Pages through `sql`, a query on `records` that ends in a WHERE clause, in id order. */
async function* selectPages<Value extends { id: string }>(
  reader: SqlReader,
  sql: string,
  params: SqlValue[],
): AsyncGenerator<Value[]> {
  let lastId = '';
  for (;;) {
    const page = await selectJson<Value>(reader, `${sql} AND id > ? ORDER BY id LIMIT ?`, [
      ...params,
      lastId,
      READ_PAGE_SIZE,
    ]);
    if (page.length === 0) return;
    const isLastPage = page.length < READ_PAGE_SIZE;
    lastId = page[page.length - 1].id;
    yield page;
    if (isLastPage) return;
  }
}

export function readRecordPages<Kind extends RecordKind>(
  reader: SqlReader,
  treeKey: number,
  kind: Kind,
): AsyncIterable<RecordOfKind<Kind>[]> {
  return selectPages<RecordOfKind<Kind>>(
    reader,
    'SELECT record AS json FROM records WHERE tree_key = ? AND kind = ? AND is_visible',
    [treeKey, kind],
  );
}

export function readPagesWithHiddenEntries(
  reader: SqlReader,
  treeKey: number,
): AsyncIterable<TreeRecord[]> {
  return selectPages<TreeRecord>(
    reader,
    `SELECT record AS json FROM records INDEXED BY records_with_hidden_entries
     WHERE tree_key = ? AND is_visible AND instr(record, '"hiddenFromExport":true')`,
    [treeKey],
  );
}

export function readPagesWithText(
  reader: SqlReader,
  treeKey: number,
  texts: readonly string[],
): AsyncIterable<TreeRecord[]> {
  return selectPages<TreeRecord>(
    reader,
    `SELECT record AS json FROM records
     WHERE tree_key = ? AND is_visible AND (${texts.map(() => 'record LIKE ?').join(' OR ')})`,
    [treeKey, ...texts.map((text) => `%${text}%`)],
  );
}

export function readNodePages<Node extends { id: string }>(
  reader: SqlReader,
  treeKey: number,
  kind: 'person' | 'family',
): AsyncIterable<Node[]> {
  return selectPages<Node>(
    reader,
    `SELECT (SELECT node FROM record_index WHERE row_id = records.row_id) AS json
     FROM records WHERE tree_key = ? AND kind = ? AND is_visible`,
    [treeKey, kind],
  );
}

/** Yields the complete state of every record, deleted ones included. */
export function readStatePages(reader: SqlReader, treeKey: number): AsyncIterable<RecordState[]> {
  return selectPages<RecordState>(
    reader,
    `SELECT ${STATE_JSON} AS json FROM records WHERE tree_key = ?`,
    [treeKey],
  );
}
