import type { Cursor } from '../protocol/sync';
import type { SealedRing } from '../protocol/trees';
import type { SqlConnection } from '../store/database';
import type { Tree } from '../store/tree';

const VALUE_NAME = 'sync/v1';

export const START_CURSOR: Cursor = { since: 0 };

/** `missing` means that a restored server no longer knows the tree or this member. */
export type EndReason = 'removed' | 'deleted' | 'missing';

/** What a device remembers about one cloud tree. It commits together with the edits that it describes. */
export interface SyncState {
  cursor: Cursor;
  /** The latest ring from a trusted sender. */
  sealedRing?: SealedRing;
  /** The whole state must be sent, and has been up to the record `afterId`. */
  upload?: { afterId: string; sentCount: number };
  /** The log must be applied again to `recordIds`, and has been up to this cursor. */
  replay?: { cursor: Cursor; recordIds: string[] };
  hasUnsentMedia?: boolean;
  /** The server was restored, so its members may be older than those in the log. */
  needsMemberRepair?: boolean;
  unreadableCount?: number;
  endReason?: EndReason;
}

export const FULL_UPLOAD: Partial<SyncState> = {
  upload: { afterId: '', sentCount: 0 },
  hasUnsentMedia: true,
};

export async function readSyncState(tree: Tree): Promise<SyncState> {
  return (await tree.localValues.getValue<SyncState>(VALUE_NAME)) ?? { cursor: START_CURSOR };
}

export function writeSyncState(
  connection: SqlConnection,
  tree: Tree,
  state: SyncState | undefined,
): Promise<void> {
  return tree.localValues.writeValue(connection, VALUE_NAME, state);
}
