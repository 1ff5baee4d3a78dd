import type { Entry } from '../model/entry';
import type { RecordKind, RecordOfKind, TreeRecord } from '../model/record';
import { selectJson, selectLargeJson, type SqlReader, type SqlValue } from './database';
import { STATE_JSON } from './record-rows';
import type { RecordState } from './record-state';

export const READ_PAGE_SIZE = 1000;

/** Small enough that a phone parses and handles a page within one time slice. */
export const SCAN_PAGE_SIZE = 400;

export type RecordIds = Pick<Entry, 'id' | 'importedId'>;

/**
 * Pages through `sql`, a query on `records` that ends in a WHERE clause, in id order. SQLite's own
 * thread reads the next page while the caller handles the current one.
 */
async function* selectPages<Value extends { id: string }>(
  reader: SqlReader,
  sql: string,
  params: SqlValue[],
  pageSize = SCAN_PAGE_SIZE,
  selectValues = selectLargeJson,
): AsyncGenerator<Value[]> {
  const selectPageAfter = (lastId: string): Promise<Value[]> =>
    selectValues(reader, `${sql} AND id > ? ORDER BY id LIMIT ${pageSize}`, [...params, lastId]);
  let page = await selectPageAfter('');
  while (page.length === pageSize) {
    const nextPage = selectPageAfter(page[pageSize - 1].id);
    // A caller that stops early never awaits it.
    nextPage.catch(() => undefined);
    yield page;
    page = await nextPage;
  }
  if (page.length > 0) yield page;
}

/** Does what `selectPages` does, for the short values that indexes hold. */
export function selectIndexPages<Value extends { id: string }>(
  reader: SqlReader,
  sql: string,
  params: SqlValue[],
): AsyncGenerator<Value[]> {
  return selectPages(reader, sql, params, READ_PAGE_SIZE, selectJson);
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
     WHERE tree_key = ? AND is_visible AND has_hidden_entry`,
    [treeKey],
  );
}

export function readPagesWithPrivatePointers(
  reader: SqlReader,
  treeKey: number,
): AsyncIterable<TreeRecord[]> {
  return selectPages<TreeRecord>(
    reader,
    `SELECT record AS json FROM records INDEXED BY records_with_private_pointers
     WHERE tree_key = ? AND is_visible AND has_private_pointer`,
    [treeKey],
  );
}

export function readPersonIdPages(reader: SqlReader, treeKey: number): AsyncIterable<RecordIds[]> {
  return selectIndexPages<RecordIds>(
    reader,
    `SELECT '{"id":' || json_quote(id) || iif(imported_id IS NULL, '', ',"importedId":' || json_quote(imported_id)) || '}' AS json
     FROM records WHERE tree_key = ? AND kind = 'person' AND is_visible`,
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
  return selectIndexPages<Node>(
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
