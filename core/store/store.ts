import type { MediaFiles } from '../files/media-files';
import { UserError } from '../i18n/user-error';
import { IdGenerator, type RandomBytes } from '../model/ids';
import { TREE_SETTINGS_ID, type TreeSettings } from '../model/tree-settings';
import { BulkWriter } from './bulk-write';
import { pruneEdits } from './change-log';
import type { EditLabel } from './changes';
import { HybridClock } from './clock';
import { Database, type SqlConnection } from './database';
import { deleteTreeRows } from './delete-tree-rows';
import { Emitter } from './emitter';
import { migrateDatabase } from './migrations';
import { deleteUnusedCopies } from './staging-files';
import { restoreClock, type StoreContext } from './store-context';
import { Tree } from './tree';
import {
  insertTreeRow,
  selectTreeKeys,
  selectTreeSummaries,
  setTreeComplete,
  writeCloudLink,
  type CloudLink,
  type TreeSummary,
} from './tree-rows';

export interface StoreOptions {
  connection: SqlConnection;
  mediaFiles: MediaFiles;
  /** Breaks ties between stamps. It must differ between devices, also after a device transfer. */
  deviceId: string;
  getRandomBytes: RandomBytes;
  getTime?: () => number;
}

/** All trees on this device. */
export class Store {
  /** Emits a tree's id after the tree was added, changed or removed. */
  readonly changes = new Emitter<string>();
  /** Emits each tree that `buildTree` has completed. */
  readonly builtTrees = new Emitter<{ tree: Tree; label: EditLabel }>();
  private readonly treesById = new Map<string, Tree>();
  private readonly cloudLinksByTreeId = new Map<string, CloudLink | undefined>();
  private accountEmail?: string;

  private constructor(readonly context: StoreContext) {}

  /** Migrates the database and removes what an interrupted import or deletion left behind. */
  static async open({
    connection,
    mediaFiles,
    deviceId,
    getRandomBytes,
    getTime = Date.now,
  }: StoreOptions): Promise<Store> {
    const database = new Database(connection);
    const clock = new HybridClock(deviceId, getTime);
    await connection.executeScript('PRAGMA cache_size = -65536; PRAGMA temp_store = MEMORY');
    await migrateDatabase(database);
    await restoreClock(database, clock);
    const store = new Store({
      database,
      clock,
      mediaFiles,
      getTime,
      ids: new IdGenerator(getRandomBytes),
    });
    const incompleteTrees: Tree[] = [];
    for (const { id, treeKey, isComplete, cloudLinkJson } of await selectTreeKeys(database)) {
      const tree = new Tree(store.context, id, treeKey);
      if (cloudLinkJson) store.cloudLinksByTreeId.set(id, JSON.parse(cloudLinkJson) as CloudLink);
      if (isComplete) store.registerTree(tree);
      else incompleteTrees.push(tree);
    }
    // A cleanup that fails on a full disk must not lock users out. The next start repeats it.
    await Promise.allSettled([
      ...incompleteTrees.map((tree) => store.purgeTree(tree)),
      database.runTransaction((transaction) => pruneEdits(transaction, getTime())),
    ]);
    return store;
  }

  async listTrees(): Promise<TreeSummary[]> {
    const summaries = await selectTreeSummaries(this.context.database);
    return summaries.filter(({ id }) => this.findTree(id));
  }

  /** Returns undefined also for another account's cloud tree, and for one that is still downloading. */
  findTree(treeId: string): Tree | undefined {
    const link = this.getCloudLink(treeId);
    const isHidden = link && (link.isJoining || link.accountEmail !== this.accountEmail);
    return isHidden ? undefined : this.treesById.get(treeId);
  }

  getTree(treeId: string): Tree {
    const tree = this.findTree(treeId);
    if (!tree) throw new UserError('store:treeMissing');
    return tree;
  }

  createTree(settings: Omit<TreeSettings, 'kind' | 'id'>): Promise<Tree> {
    return this.buildTree({ textKey: 'store:treeCreated' }, (writer) =>
      writer.writeRecords([{ ...settings, kind: 'settings', id: TREE_SETTINGS_ID }]),
    );
  }

  /**
   * Creates a tree that stays invisible until `populate` has written its records, the settings
   * record among them. If `populate` throws or the app is killed, nothing of the tree remains.
   */
  async buildTree(
    label: EditLabel,
    populate: (writer: BulkWriter) => Promise<void>,
  ): Promise<Tree> {
    const tree = await this.buildStagingTree(async (writer) => {
      await populate(writer);
      await writer.finishWriting(label);
      await this.context.database.runTransaction((connection) =>
        setTreeComplete(connection, writer.tree.key, true),
      );
    });
    this.registerTree(tree);
    this.changes.emit(tree.id);
    this.builtTrees.emit({ tree, label });
    return tree;
  }

  /** Creates a tree that is never listed or synced. `purgeTree` or the next start removes it. */
  async buildStagingTree(populate: (writer: BulkWriter) => Promise<void>): Promise<Tree> {
    const { database, ids, getTime } = this.context;
    const treeId = ids.createUuid();
    const treeKey = await database.runTransaction((connection) =>
      insertTreeRow(connection, treeId, getTime()),
    );
    const tree = new Tree(this.context, treeId, treeKey);
    try {
      await populate(new BulkWriter(this.context, tree));
    } catch (error) {
      // If the purge fails too, the next start repeats it; the first error is the one to report.
      await this.purgeTree(tree).catch(() => undefined);
      throw error;
    }
    return tree;
  }

  async deleteTree(treeId: string): Promise<void> {
    const tree = this.treesById.get(treeId);
    if (!tree) throw new UserError('store:treeMissing');
    await this.context.database.runTransaction((connection) =>
      setTreeComplete(connection, tree.key, false),
    );
    this.treesById.delete(treeId);
    this.cloudLinksByTreeId.delete(treeId);
    this.changes.emit(treeId);
    await this.purgeTree(tree);
  }

  /** Shows the cloud trees of `email` and hides all others. */
  setAccount(email: string | undefined): void {
    if (email === this.accountEmail) return;
    this.accountEmail = email;
    for (const treeId of this.cloudLinksByTreeId.keys()) this.changes.emit(treeId);
  }

  getCloudLink(treeId: string): CloudLink | undefined {
    return this.cloudLinksByTreeId.get(treeId);
  }

  /** Lists the account's cloud trees, including those that are still downloading. */
  listCloudTrees(): { tree: Tree; link: CloudLink }[] {
    return [...this.treesById.values()].flatMap((tree) => {
      const link = this.getCloudLink(tree.id);
      return link && link.accountEmail === this.accountEmail ? [{ tree, link }] : [];
    });
  }

  /** Adds an empty tree for sync to fill. */
  async addCloudTree(link: CloudLink): Promise<Tree> {
    const { database, ids, getTime } = this.context;
    const treeId = this.treesById.has(link.cloudId) ? ids.createUuid() : link.cloudId;
    const treeKey = await database.runTransaction(async (connection) => {
      const newKey = await insertTreeRow(connection, treeId, getTime());
      await writeCloudLink(connection, newKey, link);
      await setTreeComplete(connection, newKey, true);
      return newKey;
    });
    const tree = new Tree(this.context, treeId, treeKey);
    this.cloudLinksByTreeId.set(treeId, link);
    this.registerTree(tree);
    this.changes.emit(treeId);
    return tree;
  }

  /** Replaces or removes a tree's link. `writeRelated` runs in the same transaction. */
  async setCloudLink(
    tree: Tree,
    link: CloudLink | undefined,
    writeRelated?: (connection: SqlConnection) => Promise<void>,
  ): Promise<void> {
    await this.context.database.runTransaction(async (connection) => {
      await writeCloudLink(connection, tree.key, link);
      await writeRelated?.(connection);
    });
    this.cloudLinksByTreeId.set(tree.id, link);
    this.changes.emit(tree.id);
  }

  private registerTree(tree: Tree): void {
    this.treesById.set(tree.id, tree);
    tree.changes.subscribe(() => this.changes.emit(tree.id));
  }

  /** Removes the rows and files of a tree that is not listed. */
  async purgeTree(tree: Tree): Promise<void> {
    await deleteUnusedCopies(tree, this.treesById, this.context.mediaFiles);
    await this.context.mediaFiles.deleteTreeFiles(tree.id);
    await deleteTreeRows(this.context.database, tree.key);
  }
}
