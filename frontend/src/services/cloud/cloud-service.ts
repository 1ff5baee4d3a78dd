import { UserError } from '@kinbough/core/i18n/user-error';
import type { BackendClient } from '@kinbough/core/protocol/backend-client';
import { createHttpTransport, type Transport } from '@kinbough/core/protocol/http-transport';
import { SAMPLE_TREE_LABEL } from '@kinbough/core/sample/create-sample-tree';
import type { Unsubscribe } from '@kinbough/core/store/emitter';
import type { Store } from '@kinbough/core/store/store';
import type { Tree } from '@kinbough/core/store/tree';
import { Account } from '@kinbough/core/sync/account';
import { moveTreeToCloud } from '@kinbough/core/sync/storage-mode';
import type { SyncEngine } from '@kinbough/core/sync/sync-engine';
import type { QueryClient } from '@tanstack/react-query';
import type { Platform } from '@/platform/platform';
import { useCloud, useUploadQueue } from '@/state/cloud';
import { useSettings } from '@/state/settings';
import { showError } from '../errors';
import { trackLinkFragments } from './link-fragments';
import { startSignOutSender } from './sign-out-sender';
import { CLOUD_QUERY_KEY, SyncSession } from './sync-session';

const rejectCall: Transport = () => Promise.reject(new UserError('sync:errors.noServer'));

/** The account and its sync. It makes no call until the user signs in. */
export class CloudService {
  readonly backend: BackendClient;
  /** Present while the user is signed in. */
  session?: SyncSession;
  private isStopped = false;
  private subscriptions: Unsubscribe[] = [];

  private constructor(
    readonly account: Account,
    private readonly platform: Platform,
    private readonly store: Store,
    private readonly queryClient: QueryClient,
  ) {
    this.backend = account.backend;
  }

  static async start(
    platform: Platform,
    store: Store,
    queryClient: QueryClient,
  ): Promise<CloudService> {
    const { secrets, cipher, getRandomBytes, network } = platform;
    const { backendUrl, deviceName } = network;
    const transport = backendUrl ? createHttpTransport(backendUrl) : rejectCall;
    const account = await Account.open({ transport, secrets, cipher, getRandomBytes, deviceName });
    // The iOS keychain outlives an uninstall, and a new install must start signed out.
    if (account.getState().email && !useSettings.getState().hasSeenWelcome) await account.signOut();
    await useUploadQueue.persist.rehydrate();

    const service = new CloudService(account, platform, store, queryClient);
    service.subscriptions = [
      await trackLinkFragments(secrets),
      startSignOutSender(account, network),
    ];
    account.changes.subscribe(() => service.restartSession());
    store.builtTrees.subscribe(({ tree, label }) => {
      if (label !== SAMPLE_TREE_LABEL) service.applyDefaultStorageMode(tree);
    });
    service.restartSession();
    return service;
  }

  getEngine(): SyncEngine {
    if (!this.session) throw new UserError('sync:errors.signInFirst');
    return this.session.engine;
  }

  /** Stops for good, as when another browser tab takes over the trees and the session. */
  stop(): void {
    this.isStopped = true;
    this.session?.stop();
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  private restartSession(): void {
    if (this.isStopped) return;
    const state = this.account.getState();
    this.session?.stop();
    this.store.setAccount(state.email);
    this.session = state.isSignedIn
      ? new SyncSession(this.account, this.platform.network, this.store, this.queryClient)
      : undefined;
    useCloud.setState({
      ...state,
      isOffline: false,
      statusesByTreeId: {},
      handoffOffer: undefined,
    });
    if (this.session) this.session.start();
    else this.queryClient.removeQueries({ queryKey: CLOUD_QUERY_KEY });
  }

  private applyDefaultStorageMode(tree: Tree): void {
    const { email } = this.account.getState();
    if (email && useSettings.getState().storageMode === 'cloud')
      moveTreeToCloud(this.store, tree, email).catch(showError);
  }
}
