import { UserError } from '../i18n/user-error';
import type { Database } from './database';

/** The script at index N moves the device database from version N to N + 1. Released scripts never change. */
const MIGRATIONS: string[] = [
  `
  CREATE TABLE device_values (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

  CREATE TABLE trees (
    tree_key INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    is_complete INTEGER NOT NULL DEFAULT 0,
    storage_mode TEXT NOT NULL DEFAULT 'local',
    role TEXT NOT NULL DEFAULT 'owner',
    cloud_link TEXT,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    version INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE tree_values (
    tree_key INTEGER NOT NULL,
    name TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (tree_key, name)
  );

  CREATE TABLE records (
    row_id INTEGER PRIMARY KEY,
    tree_key INTEGER NOT NULL,
    id TEXT NOT NULL,
    kind TEXT NOT NULL,
    is_visible INTEGER NOT NULL,
    trashed_at INTEGER,
    imported_id TEXT,
    pointer_keys TEXT NOT NULL,
    has_hidden_entry INTEGER NOT NULL,
    has_private_pointer INTEGER NOT NULL,
    stamp TEXT NOT NULL,
    stamps TEXT,
    fields TEXT,
    record TEXT
  );
  CREATE UNIQUE INDEX records_by_id ON records (tree_key, id);
  CREATE INDEX records_by_kind ON records (tree_key, kind, id, imported_id, pointer_keys)
    WHERE is_visible;
  CREATE INDEX records_with_hidden_entries ON records (tree_key, id) WHERE has_hidden_entry;
  CREATE INDEX records_with_private_pointers ON records (tree_key, id) WHERE has_private_pointer;
  CREATE INDEX records_in_trash ON records (tree_key, trashed_at) WHERE trashed_at IS NOT NULL;

  CREATE TABLE record_index (
    row_id INTEGER PRIMARY KEY,
    tree_key INTEGER NOT NULL,
    kind TEXT NOT NULL,
    sort_name TEXT NOT NULL,
    search_text TEXT NOT NULL,
    birth_day INTEGER,
    death_day INTEGER,
    is_hidden INTEGER NOT NULL,
    node TEXT
  );
  CREATE INDEX record_index_by_name
    ON record_index (tree_key, kind, sort_name, birth_day, death_day, is_hidden, search_text);

  CREATE TABLE person_links (
    tree_key INTEGER NOT NULL,
    person_id TEXT NOT NULL,
    role TEXT NOT NULL,
    row_id INTEGER NOT NULL,
    PRIMARY KEY (tree_key, person_id, role, row_id)
  ) WITHOUT ROWID;

  CREATE TABLE record_counts (
    tree_key INTEGER NOT NULL,
    kind TEXT NOT NULL,
    record_count INTEGER NOT NULL,
    PRIMARY KEY (tree_key, kind)
  ) WITHOUT ROWID;

  CREATE TABLE change_log (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    tree_key INTEGER NOT NULL,
    id TEXT NOT NULL,
    label TEXT,
    author TEXT,
    client_time INTEGER NOT NULL,
    stamp TEXT NOT NULL,
    status TEXT NOT NULL,
    settled_at INTEGER,
    entries TEXT NOT NULL,
    record_ids TEXT
  );
  CREATE UNIQUE INDEX change_log_by_id ON change_log (tree_key, id);
  CREATE INDEX change_log_by_tree ON change_log (tree_key, sequence);
  CREATE INDEX change_log_pending ON change_log (tree_key, sequence) WHERE status = 'pending';
  `,
];

const DATABASE_VERSION = MIGRATIONS.length;

export async function migrateDatabase(database: Database): Promise<void> {
  const [{ user_version: storedVersion }] = await database.selectRows<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (storedVersion > DATABASE_VERSION) throw new UserError('store:newerDatabase');
  for (let version = storedVersion; version < DATABASE_VERSION; version++) {
    await database.runTransaction((connection) =>
      connection.executeScript(`${MIGRATIONS[version]}; PRAGMA user_version = ${version + 1}`),
    );
  }
}
