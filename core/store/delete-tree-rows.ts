import { createJob } from '../jobs/job';
import type { Database, SqlConnection } from './database';

const ROWS_PER_STEP = 5000;

/**
 * The columns that identify a row, by table. `trees` is last, because its row makes the next start
 * finish an interrupted deletion.
 */
const KEY_COLUMNS = {
  records: 'row_id',
  record_index: 'row_id',
  person_links: 'tree_key, person_id, role, row_id',
  record_counts: 'tree_key, kind',
  change_log: 'sequence',
  tree_values: 'rowid',
  trees: 'tree_key',
};

async function deleteNextRows(
  connection: SqlConnection,
  treeKey: number,
  [table, keyColumns]: [string, string],
): Promise<number> {
  await connection.executeStatement(
    `DELETE FROM ${table} WHERE (${keyColumns}) IN
     (SELECT ${keyColumns} FROM ${table} WHERE tree_key = ? LIMIT ?)`,
    [treeKey, ROWS_PER_STEP],
  );
  const [{ rowCount }] = await connection.selectRows<{ rowCount: number }>(
    'SELECT changes() AS rowCount',
    [],
  );
  return rowCount;
}

/** Deletes an incomplete tree in small transactions, so that other trees stay usable meanwhile. */
export async function deleteTreeRows(database: Database, treeKey: number): Promise<void> {
  const job = createJob();
  for (const tableEntry of Object.entries(KEY_COLUMNS)) {
    let rowCount;
    do {
      rowCount = await database.runTransaction((connection) =>
        deleteNextRows(connection, treeKey, tableEntry),
      );
      await job.reportProgress(0);
    } while (rowCount === ROWS_PER_STEP);
  }
}
