import type { AccountState } from '@kinbough/core/sync/account';
import type { HandoffOffer } from '@kinbough/core/sync/handoff';
import type { TreeSyncStatus } from '@kinbough/core/sync/sync-status';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface CloudState extends AccountState {
  /** The signed-in device cannot reach the server. */
  isOffline: boolean;
  statusesByTreeId: Record<string, TreeSyncStatus | undefined>;
  handoffOffer?: HandoffOffer;
  /** The fragment of the link that last opened the app. It holds a sign-in code or an invite's secret. */
  linkFragment: string;
  /** The secret of the invitation link that was opened last. */
  inviteSecret?: string;
}

/** What screens show of the account and of sync. `CloudService` keeps it current. */
export const useCloud = create<CloudState>(() => ({
  isSignedIn: false,
  isUnlocked: false,
  isOffline: false,
  statusesByTreeId: {},
  linkFragment: '',
}));

export function useIsSignedIn(): boolean {
  return useCloud((state) => state.isSignedIn);
}

export function useIsOffline(): boolean {
  return useCloud((state) => state.isOffline);
}

export function useLinkParam(name: string): string | undefined {
  return useCloud((state) => new URLSearchParams(state.linkFragment).get(name) ?? undefined);
}

export interface UploadQueue {
  waitingTreeIds: string[];
  attemptCount: number;
  /** Epoch milliseconds. */
  nextRetryAt?: number;
}

/** The ChangeLog's upload queue. The entries are in SQLite, from which the queue is rebuilt. */
export const useUploadQueue = create<UploadQueue>()(
  persist((): UploadQueue => ({ waitingTreeIds: [], attemptCount: 0 }), {
    name: 'kinbough.uploadQueue',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
