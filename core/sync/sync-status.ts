import type { Store } from '../store/store';
import type { Tree } from '../store/tree';
import { readPendingEdits } from './push';
import { readSyncState, type EndReason } from './sync-state';

export type SyncPhase =
  | 'synced'
  /** This device holds work that the server lacks. */
  | 'waiting'
  | 'uploading'
  | 'uploadingMedia'
  | 'downloading'
  | 'locked'
  | 'waitingForKey'
  /** The owner's account key no longer opens the tree, and nobody else can share it. */
  | 'keyLost'
  | 'needsUpdate'
  | 'failed'
  | EndReason;

export interface SyncProgress {
  phase: SyncPhase;
  fraction?: number;
  remainingCount?: number;
  /** The cause of the `failed` phase. */
  error?: unknown;
}

export interface TreeSyncStatus extends SyncProgress {
  /** The name in the key ring, for a tree whose records have not arrived. */
  ringTreeName?: string;
  unreadableCount: number;
}

/** Tells whether this device holds edits or files of `tree` that it can send and has not sent. */
export async function hasUnsentWork(store: Store, tree: Tree): Promise<boolean> {
  const [pendingEdit] = await readPendingEdits(store, tree, 1);
  if (pendingEdit) return true;
  const { upload, hasUnsentMedia } = await readSyncState(tree);
  return store.getCloudLink(tree.id)?.role !== 'viewer' && Boolean(upload ?? hasUnsentMedia);
}

/** Returns the phase of a cloud tree that is not transferring anything. */
export async function getIdlePhase(store: Store, tree: Tree): Promise<SyncPhase> {
  const { endReason } = await readSyncState(tree);
  if (endReason) return endReason;
  if (store.getCloudLink(tree.id)?.isJoining) return 'downloading';
  return (await hasUnsentWork(store, tree)) ? 'waiting' : 'synced';
}
