import { Mutex } from 'async-mutex';
import type { Cipher } from '../crypto/cipher';
import type { KeyPair } from '../crypto/key-pair';
import type { KeyRing } from '../crypto/key-ring';
import { UserError } from '../i18n/user-error';
import { JobCancelledError, type Job } from '../jobs/job';
import type { RandomBytes } from '../model/ids';
import type { BackendClient } from '../protocol/backend-client';
import type { SqlConnection, WriteBatch } from '../store/database';
import type { Store } from '../store/store';
import type { Tree } from '../store/tree';
import type { CloudLink } from '../store/tree-rows';
import { writeEdits, type RecordTransition, type StampedEdit } from '../store/write-edits';
import {
  readSyncState,
  START_CURSOR,
  writeSyncState,
  type EndReason,
  type SyncState,
} from './sync-state';

/** Something that the user must be told once. */
export interface SyncNotice {
  type: 'refused' | 'unreadable' | 'keyChanged' | EndReason;
  treeId: string;
}

/** What sync works with while one account is signed in with one key. */
export interface SyncContext {
  store: Store;
  cipher: Cipher;
  getRandomBytes: RandomBytes;
  email: string;
  /** Absent while the device is locked. */
  keyPair?: KeyPair;
  /** Aborted when the account or its key changes. */
  signal: AbortSignal;
  /** Yields to the screen, and is cancelled by `signal`. */
  job: Job;
  callEndpoint: BackendClient['callEndpoint'];
  emitNotice(notice: SyncNotice): void;
}

export function requireKeyPair({ keyPair }: SyncContext): KeyPair {
  if (!keyPair) throw new UserError('sync:errors.unlockFirst');
  return keyPair;
}

/** A tree on this device together with its sync state. */
export class CloudTree {
  /** Loaded by `runExclusive`, and changed only inside it. */
  state: SyncState = { cursor: START_CURSOR };
  /** Caches the opened `state.sealedRing`. */
  ring?: KeyRing;
  /** The owner's device has yet to compare the server's members with the log's. */
  needsMemberCheck = true;
  /** The members' unapproved public keys that the owner has been told of since sync started. */
  reportedPublicKeys: string[] = [];
  /** The files that the server lacks. Undefined until the server has been asked. */
  mediaQueue?: string[];
  readonly failedFileKeys = new Set<string>();
  private readonly mutex = new Mutex();
  private writeBatch?: WriteBatch;

  constructor(
    readonly context: SyncContext,
    readonly tree: Tree,
    readonly cloudId: string,
  ) {}

  /** @throws JobCancelledError after sync has stopped or the tree has left the cloud or this device. */
  getLink(): CloudLink {
    const link = this.context.store.getCloudLink(this.tree.id);
    if (this.context.signal.aborted || link?.cloudId !== this.cloudId)
      throw new JobCancelledError();
    return link;
  }

  async updateLink(changes: Partial<Pick<CloudLink, 'role' | 'isJoining'>>): Promise<void> {
    const link = this.getLink();
    const nextLink = { ...link, ...changes };
    if (nextLink.role !== link.role || nextLink.isJoining !== link.isJoining)
      await this.context.store.setCloudLink(this.tree, nextLink);
  }

  /** Runs one sync step or sharing action at a time. */
  runExclusive<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      this.getLink();
      this.state = await readSyncState(this.tree);
      return work();
    });
  }

  /** Commits `changes` atomically with whatever `write` does. */
  async commitState(
    changes: Partial<SyncState>,
    write?: (connection: SqlConnection) => Promise<RecordTransition[] | void>,
  ): Promise<void> {
    const state = { ...this.state, ...changes };
    await this.tree.runWrite(async (connection) => {
      this.getLink();
      await writeSyncState(connection, this.tree, state);
      return (await write?.(connection)) ?? [];
    }, this.writeBatch);
    this.state = state;
  }

  /**
   * Lets the commits of `work` share transactions. A failure can roll several of them back after
   * subscribers were told, so the tree must not be visible. `state` then matches the database again.
   */
  async runWithSharedCommits(work: () => Promise<void>): Promise<void> {
    const writeBatch: WriteBatch = {};
    this.writeBatch = writeBatch;
    try {
      await work().finally(() => this.context.store.context.database.commitBatch(writeBatch));
    } catch (error) {
      this.ring = undefined;
      this.state = await readSyncState(this.tree);
      throw error;
    } finally {
      this.writeBatch = undefined;
    }
  }

  writeEdits(connection: SqlConnection, edits: StampedEdit[]): Promise<RecordTransition[]> {
    return writeEdits(this.context.store.context, connection, this.tree.key, edits);
  }
}
