import { TREE_SETTINGS_ID } from '../model/tree-settings';
import type { SqlConnection, SqlReader } from './database';

export type StorageMode = 'local' | 'cloud';

export type Role = 'owner' | 'editor' | 'viewer';

/** Ties a tree on this device to a tree on the server. */
export interface CloudLink {
  /** The server's id. It equals the device's id unless the tree has been in the cloud before. */
  cloudId: string;
  /** The tree is visible only while this account is the store's. */
  accountEmail: string;
  role: Role;
  /** The first download is unfinished, so the tree is not visible yet. */
  isJoining?: boolean;
}

export interface TreeSummary {
  id: string;
  name: string;
  personCount: number;
  storageMode: StorageMode;
  role: Role;
  /** Epoch milliseconds. */
  createdAt: number;
  /** Epoch milliseconds. */
  updatedAt: number;
  /** Counts the writes on this device. */
  version: number;
}

/** Lists the complete trees, most recently changed first. */
export function selectTreeSummaries(reader: SqlReader): Promise<TreeSummary[]> {
  return reader.selectRows(
    `SELECT id, storage_mode AS storageMode, role, created_at AS createdAt, updated_at AS updatedAt, version,
       coalesce((SELECT record->>'name' FROM records WHERE tree_key = trees.tree_key AND records.id = ?), '') AS name,
       coalesce((SELECT record_count FROM record_counts WHERE tree_key = trees.tree_key AND kind = 'person'), 0) AS personCount
     FROM trees WHERE is_complete ORDER BY updated_at DESC, tree_key DESC`,
    [TREE_SETTINGS_ID],
  );
}

export function selectTreeKeys(
  reader: SqlReader,
): Promise<{ id: string; treeKey: number; isComplete: number; cloudLinkJson: string | null }[]> {
  return reader.selectRows(
    'SELECT id, tree_key AS treeKey, is_complete AS isComplete, cloud_link AS cloudLinkJson FROM trees',
    [],
  );
}

export async function selectRole(reader: SqlReader, treeKey: number): Promise<Role | undefined> {
  const [row] = await reader.selectRows<{ role: Role }>(
    'SELECT role FROM trees WHERE tree_key = ?',
    [treeKey],
  );
  return row?.role;
}

/** Inserts an incomplete tree and returns its key. */
export async function insertTreeRow(
  connection: SqlConnection,
  treeId: string,
  now: number,
): Promise<number> {
  await connection.executeStatement(
    'INSERT INTO trees (id, created_at, updated_at) VALUES (?, ?, ?)',
    [treeId, now, now],
  );
  const [{ treeKey }] = await connection.selectRows<{ treeKey: number }>(
    'SELECT last_insert_rowid() AS treeKey',
    [],
  );
  return treeKey;
}

export function setTreeComplete(
  connection: SqlConnection,
  treeKey: number,
  isComplete: boolean,
): Promise<void> {
  return connection.executeStatement('UPDATE trees SET is_complete = ? WHERE tree_key = ?', [
    Number(isComplete),
    treeKey,
  ]);
}

/** Without `link`, the tree is local and the device's user owns it. */
export function writeCloudLink(
  connection: SqlConnection,
  treeKey: number,
  link: CloudLink | undefined,
): Promise<void> {
  return connection.executeStatement(
    'UPDATE trees SET storage_mode = ?, role = ?, cloud_link = ? WHERE tree_key = ?',
    link ? ['cloud', link.role, JSON.stringify(link), treeKey] : ['local', 'owner', null, treeKey],
  );
}
