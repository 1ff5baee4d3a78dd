import type { SqlConnection } from '@kinbough/core/store/database';
import { openSqliteConnection } from '../sqlite-connection';

export async function openDatabase(): Promise<SqlConnection> {
  const connection = await openSqliteConnection();
  // FULL makes a committed edit survive a power loss.
  await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  return connection;
}
