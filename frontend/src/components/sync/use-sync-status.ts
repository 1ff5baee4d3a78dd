import type { SyncPhase, TreeSyncStatus } from '@kinbough/core/sync/sync-status';
import { useCloud, useIsSignedIn, useUploadQueue } from '@/state/cloud';

export interface DisplayedSyncStatus extends Omit<TreeSyncStatus, 'phase'> {
  phase: SyncPhase | 'signedOut' | 'connecting';
}

const ENDED_PHASES: DisplayedSyncStatus['phase'][] = ['removed', 'deleted', 'missing'];

/** Tells whether the server no longer serves the tree to this account. */
export function hasSyncEnded({ phase }: DisplayedSyncStatus): boolean {
  return ENDED_PHASES.includes(phase);
}

/** Returns the sync state of a cloud tree. */
export function useSyncStatus(treeId: string): DisplayedSyncStatus {
  const status = useCloud((state) => state.statusesByTreeId[treeId]);
  const isQueued = useUploadQueue((queue) => queue.waitingTreeIds.includes(treeId));
  if (!useIsSignedIn()) return { phase: 'signedOut', unreadableCount: 0 };
  return status ?? { phase: isQueued ? 'waiting' : 'connecting', unreadableCount: 0 };
}
