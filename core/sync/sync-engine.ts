import { Mutex } from 'async-mutex';
import { NewerFormatError } from '../crypto/cipher';
import { UserError } from '../i18n/user-error';
import { createJob, JobCancelledError } from '../jobs/job';
import { GET_ACCOUNT_KEYS } from '../protocol/account';
import { ConnectionError } from '../protocol/api-error';
import { LIST_MEMBERSHIPS } from '../protocol/trees';
import { Emitter } from '../store/emitter';
import type { Store } from '../store/store';
import type { Account } from './account';
import { CloudTree, type SyncContext, type SyncNotice } from './cloud-tree';
import { createMediaDownloader } from './media-downloader';
import { recoverStep } from './recover-step';
import { getIdlePhase, type SyncProgress, type TreeSyncStatus } from './sync-status';
import { runSyncStep } from './sync-step';
import { KeyUnavailableError } from './tree-keys';

/** A server that keeps answering with recoverable refusals is treated as failing. */
const MAX_RECOVERIES_PER_RUN = 10;

/**
 * Syncs the cloud trees of one signed-in account when told to. It has no timers; `SyncScheduler`
 * decides when it runs. A change of session or key needs a new engine.
 */
export class SyncEngine {
  readonly context: SyncContext;
  readonly notices = new Emitter<SyncNotice>();
  readonly statusChanges = new Emitter<{ treeId: string; status: TreeSyncStatus }>();
  /** Set by the scheduler. Media downloads are then not attempted. */
  isOffline = false;
  private readonly controller = new AbortController();
  private readonly accountMutex = new Mutex();
  private readonly cloudTreesById = new Map<string, CloudTree>();
  private readonly syncedTreeIds = new Set<string>();

  constructor(
    store: Store,
    private readonly account: Account,
  ) {
    const session = account.getSession();
    if (!session) throw new UserError('sync:errors.signInFirst');
    const { signal } = this.controller;
    store.setAccount(session.email);
    this.context = {
      store,
      signal,
      cipher: account.options.cipher,
      getRandomBytes: account.options.getRandomBytes,
      email: session.email,
      keyPair: account.getKeyPair(),
      job: createJob({ signal }),
      emitNotice: (notice) => this.notices.emit(notice),
      // A stopped engine must not send this account's trees under the next account's token.
      callEndpoint: async (endpoint, input, options) => {
        if (signal.aborted) throw new JobCancelledError();
        return account.backend.callEndpoint(endpoint, input, options);
      },
    };
    for (const treeId of this.listTreeIds()) this.getCloudTree(treeId);
  }

  stop(): void {
    this.controller.abort();
  }

  listTreeIds(): string[] {
    return this.context.store.listCloudTrees().map(({ tree }) => tree.id);
  }

  getCloudTree(treeId: string): CloudTree {
    const entry = this.context.store.listCloudTrees().find(({ tree }) => tree.id === treeId);
    if (!entry || this.context.signal.aborted) throw new UserError('store:treeMissing');
    const { tree, link } = entry;
    const cachedTree = this.cloudTreesById.get(treeId);
    if (cachedTree?.tree === tree && cachedTree.cloudId === link.cloudId) return cachedTree;
    const cloudTree = new CloudTree(this.context, tree, link.cloudId);
    tree.downloadMediaFile = createMediaDownloader(cloudTree, () => this.isOffline);
    this.cloudTreesById.set(treeId, cloudTree);
    return cloudTree;
  }

  /** Reads the account's key and memberships, and adds the trees that this device lacks. */
  syncAccount(): Promise<void> {
    const { store, email, keyPair, signal, callEndpoint } = this.context;
    return this.accountMutex.runExclusive(async () => {
      const { keys } = await callEndpoint(GET_ACCOUNT_KEYS, {});
      const { memberships, serverTime } = await callEndpoint(LIST_MEMBERSHIPS, {});
      if (signal.aborted) return;
      // The passphrase was reset on another device.
      if (keyPair && keyPair.publicKey !== keys?.publicKey)
        return this.account.storeKeyPair(undefined);
      store.context.clock.setServerTime(serverTime);
      const knownCloudIds = new Set(store.listCloudTrees().map(({ link }) => link.cloudId));
      for (const { treeId: cloudId, role, status } of memberships) {
        if (status === 'active' && !knownCloudIds.has(cloudId))
          await store.addCloudTree({ cloudId, role, accountEmail: email, isJoining: true });
      }
      for (const cloudTree of this.cloudTreesById.values()) {
        cloudTree.needsMemberCheck = true;
        cloudTree.mediaQueue = undefined;
      }
    });
  }

  /** Runs until the tree is in sync or must wait for someone. Rejects when a retry could help. */
  async syncTree(treeId: string): Promise<void> {
    if (!this.listTreeIds().includes(treeId) || this.context.signal.aborted) return;
    const cloudTree = this.getCloudTree(treeId);
    const reportProgress = (progress: SyncProgress): void => this.emitStatus(cloudTree, progress);
    try {
      // A new edit must not show as synced while a slow call is under way.
      if (this.syncedTreeIds.has(treeId)) await this.reportIdleStatus(treeId);
      if (this.context.keyPair) await this.runSteps(cloudTree, reportProgress);
      await this.reportIdleStatus(treeId);
    } catch (error) {
      if (error instanceof JobCancelledError) return;
      if (error instanceof KeyUnavailableError) {
        const isOwner = this.context.store.getCloudLink(treeId)?.role === 'owner';
        return reportProgress({ phase: isOwner ? 'keyLost' : 'waitingForKey' });
      }
      if (error instanceof NewerFormatError) return reportProgress({ phase: 'needsUpdate' });
      if (error instanceof ConnectionError) await this.reportIdleStatus(treeId);
      else reportProgress({ phase: 'failed', error });
      throw error;
    }
  }

  async syncAll(): Promise<void> {
    await this.syncAccount();
    for (const treeId of this.listTreeIds()) await this.syncTree(treeId);
  }

  /** Emits the tree's status as the device knows it, without a network call. */
  async reportIdleStatus(treeId: string): Promise<void> {
    const { store, keyPair, signal } = this.context;
    if (!this.listTreeIds().includes(treeId) || signal.aborted) return;
    const cloudTree = this.getCloudTree(treeId);
    const phase = keyPair ? await getIdlePhase(store, cloudTree.tree) : 'locked';
    this.emitStatus(cloudTree, { phase });
  }

  private async runSteps(
    cloudTree: CloudTree,
    reportProgress: (progress: SyncProgress) => void,
  ): Promise<void> {
    let recoveryCount = 0;
    const runStep = (): Promise<boolean> =>
      runSyncStep(cloudTree, reportProgress).catch((error: unknown) => {
        if (++recoveryCount > MAX_RECOVERIES_PER_RUN) throw error;
        return recoverStep(cloudTree, error);
      });
    let hasMoreWork = true;
    while (hasMoreWork) hasMoreWork = await cloudTree.runExclusive(runStep);
  }

  private emitStatus({ tree, ring, state }: CloudTree, progress: SyncProgress): void {
    if (this.context.signal.aborted) return;
    if (progress.phase === 'synced') this.syncedTreeIds.add(tree.id);
    else this.syncedTreeIds.delete(tree.id);
    const { unreadableCount = 0 } = state;
    const status = { ...progress, ringTreeName: ring?.treeName, unreadableCount };
    this.statusChanges.emit({ treeId: tree.id, status });
  }
}
