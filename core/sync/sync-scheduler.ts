import { ConnectionError } from '../protocol/api-error';
import type { StreamMessage } from '../protocol/sync';
import { Emitter, type Unsubscribe } from '../store/emitter';
import type { SyncEngine } from './sync-engine';
import { connectStream, type StreamSocket } from './sync-stream';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

/** The name of the task that syncs the account. Tree tasks are named by their tree's id. */
const ACCOUNT_TASK = 'account';

export interface RetryState {
  isOffline: boolean;
  /** Consecutive failed attempts. */
  attemptCount: number;
  /** Epoch milliseconds. */
  nextRetryAt?: number;
}

export interface SchedulerOptions {
  engine: SyncEngine;
  openSocket(): StreamSocket;
  getAccessToken(): string | undefined;
  /** The failed attempts before the app last stopped. */
  attemptCount?: number;
}

/** Doubles with each attempt. The jitter keeps devices from returning to a server all at once. */
function getRetryDelayMs(attemptCount: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** attemptCount);
  return delayMs * (1 - Math.random() / 4);
}

/** Runs the engine after local edits and stream messages, and retries failures with back-off. */
export class SyncScheduler {
  readonly retryChanges = new Emitter<RetryState>();
  /** Emits when the account's trees, invites or fellow members may have changed. */
  readonly accountChanges = new Emitter<void>();
  private readonly engine: SyncEngine;
  private readonly runningTasks = new Set<string>();
  private readonly requestedTasks = new Set<string>();
  private retryState: RetryState;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private closeStream?: () => void;
  private isStreamReady = false;
  private unsubscribeFromStore?: Unsubscribe;

  constructor(private readonly options: SchedulerOptions) {
    this.engine = options.engine;
    this.retryState = { isOffline: false, attemptCount: options.attemptCount ?? 0 };
  }

  start(): void {
    this.unsubscribeFromStore = this.engine.context.store.changes.subscribe((treeId) => {
      void this.runTask(treeId, () =>
        this.engine.isOffline ? this.engine.reportIdleStatus(treeId) : this.engine.syncTree(treeId),
      );
    });
    this.retryNow();
  }

  stop(): void {
    this.engine.stop();
    this.unsubscribeFromStore?.();
    clearTimeout(this.retryTimer);
    this.dropStream();
  }

  /** Call when the network changes or the user returns to the app. The old stream may be dead without knowing it. */
  reconnect(): void {
    this.dropStream();
    this.retryNow();
  }

  /** Skips the back-off. */
  retryNow(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    this.requestFullSync();
  }

  /** Goes offline at once, without waiting for a call to time out. */
  reportNetworkLoss(): void {
    this.dropStream();
    this.handleFailure(new ConnectionError());
  }

  private requestFullSync(): void {
    void this.runTask(ACCOUNT_TASK, async () => {
      await this.engine.syncAccount();
      this.updateRetryState({ isOffline: false });
      this.openStream();
      for (const treeId of this.engine.listTreeIds()) this.requestTreeSync(treeId);
      this.accountChanges.emit();
    });
  }

  private requestTreeSync(treeId: string): void {
    void this.runTask(treeId, () => this.engine.syncTree(treeId));
  }

  /** Requests that arrive while the task runs are merged into one more run. */
  private async runTask(name: string, work: () => Promise<void>): Promise<void> {
    this.requestedTasks.add(name);
    if (this.runningTasks.has(name)) return;
    this.runningTasks.add(name);
    while (this.requestedTasks.delete(name))
      await work().catch((error: unknown) => this.handleFailure(error));
    this.runningTasks.delete(name);
    const isHealthy = this.runningTasks.size === 0 && !this.retryTimer && this.isStreamReady;
    if (isHealthy && this.retryState.attemptCount > 0)
      this.updateRetryState({ attemptCount: 0, nextRetryAt: undefined });
  }

  private handleFailure(error: unknown): void {
    if (error instanceof ConnectionError) this.updateRetryState({ isOffline: true });
    this.scheduleRetry();
  }

  private scheduleRetry(): void {
    if (this.retryTimer || this.engine.context.signal.aborted) return;
    const { attemptCount } = this.retryState;
    const delayMs = getRetryDelayMs(attemptCount);
    this.retryTimer = setTimeout(() => this.retryNow(), delayMs);
    this.updateRetryState({ attemptCount: attemptCount + 1, nextRetryAt: Date.now() + delayMs });
  }

  private updateRetryState(changes: Partial<RetryState>): void {
    if (this.engine.context.signal.aborted) return;
    this.retryState = { ...this.retryState, ...changes };
    this.engine.isOffline = this.retryState.isOffline;
    this.retryChanges.emit(this.retryState);
  }

  private openStream(): void {
    const accessToken = this.options.getAccessToken();
    if (this.closeStream || !accessToken || this.engine.context.signal.aborted) return;
    this.closeStream = connectStream(this.options.openSocket(), accessToken, {
      onMessage: (message) => this.handleMessage(message),
      onClose: () => {
        this.dropStream();
        this.scheduleRetry();
      },
    });
  }

  private dropStream(): void {
    this.closeStream?.();
    this.closeStream = undefined;
    this.isStreamReady = false;
  }

  private handleMessage(message: StreamMessage): void {
    if (message.type === 'ready') this.isStreamReady = true;
    // `ready` covers what happened before the stream opened, and any message shows that the server is back.
    if (message.type === 'ready' || message.type === 'account' || this.retryState.isOffline) {
      this.retryNow();
    } else if (message.type === 'batch') {
      for (const { tree, link } of this.engine.context.store.listCloudTrees()) {
        if (link.cloudId === message.treeId) this.requestTreeSync(tree.id);
      }
    }
  }
}
