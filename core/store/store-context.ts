import type { MediaFiles } from '../files/media-files';
import type { IdGenerator } from '../model/ids';
import type { HybridClock } from './clock';
import type { Database, SqlConnection, SqlReader } from './database';

/** The parts that all trees on a device share. */
export interface StoreContext {
  database: Database;
  clock: HybridClock;
  ids: IdGenerator;
  mediaFiles: MediaFiles;
  /** Returns epoch milliseconds. */
  getTime: () => number;
}

export async function saveClock(connection: SqlConnection, clock: HybridClock): Promise<void> {
  await connection.executeStatement(
    `INSERT OR REPLACE INTO device_values (name, value) VALUES ('clock', ?)`,
    [clock.getLatestStamp()],
  );
}

/** Resumes from the last stamp, so that setting the device's time back cannot reorder edits. */
export async function restoreClock(reader: SqlReader, clock: HybridClock): Promise<void> {
  const [row] = await reader.selectRows<{ value: string }>(
    `SELECT value FROM device_values WHERE name = 'clock'`,
    [],
  );
  if (row) clock.observeStamp(row.value);
}
