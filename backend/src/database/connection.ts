import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import type { DatabaseSchema } from './schema';

/** The query builder, or one of its transactions. */
export type Database = Kysely<DatabaseSchema>;

export interface ChannelListener {
  onNotification(payload: string): void;
  /** Called after a lost connection is back. Notifications in between were missed. */
  onReconnect(): void;
}

export interface DatabaseConnection {
  database: Database;
  /** Resolves once notifications on `channel` are being delivered. */
  listenToChannel(channel: string, listener: ChannelListener): Promise<void>;
  close(): Promise<void>;
}

export function createDatabase(pool: PostgresPool): Database {
  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
