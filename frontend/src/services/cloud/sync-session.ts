import type { Unsubscribe } from '@kinbough/core/store/emitter';
import type { Store } from '@kinbough/core/store/store';
import type { Account } from '@kinbough/core/sync/account';
import type { SyncNotice } from '@kinbough/core/sync/cloud-tree';
import { Handoff, type HandoffPosition } from '@kinbough/core/sync/handoff';
import { SyncEngine } from '@kinbough/core/sync/sync-engine';
import { SyncScheduler } from '@kinbough/core/sync/sync-scheduler';
import type { TreeSyncStatus } from '@kinbough/core/sync/sync-status';
import { getStreamUrl } from '@kinbough/core/sync/sync-stream';
import type { QueryClient } from '@tanstack/react-query';
import xor from 'lodash/xor';
import { AppState } from 'react-native';
import { i18n } from '@/i18n';
import type { Network } from '@/platform/network';
import { useCloud, useUploadQueue } from '@/state/cloud';
import { hideToast, showDialog } from '@/state/overlays';

/** The prefix of queries that read from the server. They reload when the account changes there. */
export const CLOUD_QUERY_KEY = ['cloud'];

/** Handoff is a convenience, so its failures are not worth an interruption. */
function ignoreHandoffError(): undefined {
  return undefined;
}

/** Runs sync for one sign-in and key, and mirrors its state into the stores that screens read. */
export class SyncSession {
  readonly engine: SyncEngine;
  readonly scheduler: SyncScheduler;
  private readonly handoff: Handoff;
  private subscriptions: Unsubscribe[] = [];
  private readonly joiningTreeIds = new Set<string>();
  private lastOfferSavedAt?: number;

  constructor(
    account: Account,
    private readonly network: Network,
    private readonly store: Store,
    private readonly queryClient: QueryClient,
  ) {
    this.engine = new SyncEngine(store, account);
    this.handoff = new Handoff(this.engine.context);
    this.scheduler = new SyncScheduler({
      engine: this.engine,
      openSocket: () => new WebSocket(getStreamUrl(network.backendUrl ?? '')),
      getAccessToken: () => account.getSession()?.accessToken,
      attemptCount: useUploadQueue.getState().attemptCount,
    });
  }

  start(): void {
    const { engine, scheduler } = this;
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      scheduler.reconnect();
      void this.offerHandoff();
    });
    this.subscriptions = [
      () => appStateSubscription.remove(),
      this.network.subscribeToConnectivity((isConnected) =>
        isConnected ? scheduler.reconnect() : scheduler.reportNetworkLoss(),
      ),
      engine.statusChanges.subscribe(({ treeId, status }) => this.publishStatus(treeId, status)),
      engine.notices.subscribe((notice) => void this.showNotice(notice)),
      scheduler.accountChanges.subscribe(
        () => void this.queryClient.invalidateQueries({ queryKey: CLOUD_QUERY_KEY }),
      ),
      scheduler.retryChanges.subscribe(({ isOffline, attemptCount, nextRetryAt }) => {
        useCloud.setState({ isOffline });
        useUploadQueue.setState({ attemptCount, nextRetryAt });
      }),
    ];
    for (const treeId of engine.listTreeIds()) void engine.reportIdleStatus(treeId);
    scheduler.start();
    void this.offerHandoff();
  }

  stop(): void {
    this.scheduler.stop();
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  savePosition(position: HandoffPosition): void {
    this.handoff.savePosition(position).catch(ignoreHandoffError);
  }

  private async offerHandoff(): Promise<void> {
    const offer = await this.handoff.fetchOffer().catch(ignoreHandoffError);
    if (!offer || offer.savedAt === this.lastOfferSavedAt) return;
    this.lastOfferSavedAt = offer.savedAt;
    useCloud.setState({ handoffOffer: offer });
  }

  private publishStatus(treeId: string, status: TreeSyncStatus): void {
    useCloud.setState(({ statusesByTreeId }) => ({
      statusesByTreeId: { ...statusesByTreeId, [treeId]: status },
    }));
    const { waitingTreeIds } = useUploadQueue.getState();
    if (waitingTreeIds.includes(treeId) !== (status.phase === 'waiting'))
      useUploadQueue.setState({ waitingTreeIds: xor(waitingTreeIds, [treeId]) });
    // A position in a tree that has only just arrived could not be offered earlier.
    if (this.store.getCloudLink(treeId)?.isJoining) this.joiningTreeIds.add(treeId);
    else if (this.joiningTreeIds.delete(treeId)) void this.offerHandoff();
  }

  private async showNotice({ type, treeId }: SyncNotice): Promise<void> {
    const name = (await this.store.listTrees()).find(({ id }) => id === treeId)?.name;
    if (name === undefined) return;
    // The toast of a refused edit still says that it was saved.
    if (type === 'refused') hideToast();
    await showDialog({
      title: i18n.t(`sharing:notices.${type}.title`, { name }),
      message: i18n.t(`sharing:notices.${type}.message`, { name }),
      actions: [],
    });
  }
}
