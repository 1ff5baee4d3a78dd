import { WAL_PRAGMAS, type SqlConnection } from '@kinbough/core/store/database';
import { openSqliteConnection } from '../sqlite-connection';

export async function openDatabase(): Promise<SqlConnection> {
  // Android opens the database again when it recreates the activity. A shared native connection
  // would be released as soon as the previous JavaScript handle is garbage-collected.
  const connection = await openSqliteConnection({ useNewConnection: true });
  await connection.executeScript(WAL_PRAGMAS);
  return connection;
}
