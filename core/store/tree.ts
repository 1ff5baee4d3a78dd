import chunk from 'lodash/chunk';
import type { TreeGraph } from '../graph/tree-graph';
import { createJob, type Job } from '../jobs/job';
import type { IdGenerator } from '../model/ids';
import type { RecordKind, RecordOfKind, TreeRecord } from '../model/record';
import type { Edit } from './changes';
import { assertCanEdit, writeSteps, type SteppedEdit } from './commit-steps';
import { selectLargeJson, type SqlConnection, type WriteBatch } from './database';
import { Emitter } from './emitter';
import { FileReferences } from './file-references';
import { GraphCache } from './graph-cache';
import { TreeHistory } from './history';
import { LocalValues } from './local-values';
import { NameQueries } from './name-queries';
import { PartialGraph } from './partial-graph';
import {
  READ_PAGE_SIZE,
  readPagesWithHiddenEntries,
  readPagesWithPrivatePointers,
  readPagesWithText,
  readPersonIdPages,
  readRecordPages,
  readStatePages,
  type RecordIds,
} from './record-pages';
import { RecordQueries } from './record-queries';
import type { RecordState } from './record-state';
import { stampChanges } from './stamp-changes';
import type { StoreContext } from './store-context';
import type { TreeReader } from './tree-reader';
import { writeEdits, type RecordTransition, type StampedEdit } from './write-edits';

/** One tree on this device. */
export class Tree implements TreeReader {
  readonly ids: IdGenerator;
  readonly queries: RecordQueries;
  readonly names: NameQueries;
  readonly history: TreeHistory;
  readonly fileReferences: FileReferences;
  readonly localValues: LocalValues;
  /** Emits the changed records after each committed write. */
  readonly changes = new Emitter<RecordTransition[]>();
  /** Set by sync. Stores and returns a file that another device uploaded, if it can be had now. */
  downloadMediaFile?: (fileKey: string) => Promise<Uint8Array | undefined>;
  private readonly graphCache: GraphCache;
  private partialGraph: PartialGraph;

  constructor(
    private readonly context: StoreContext,
    readonly id: string,
    readonly key: number,
  ) {
    this.ids = context.ids;
    this.queries = new RecordQueries(context.database, key);
    this.names = new NameQueries(context.database, key);
    this.history = new TreeHistory(context, key);
    this.fileReferences = new FileReferences(context, key);
    this.localValues = new LocalValues(context.database, key);
    this.partialGraph = new PartialGraph(context.database, key);
    this.graphCache = new GraphCache(
      context.database,
      key,
      async () => (await this.countRecords('person')) + (await this.countRecords('family')),
    );
  }

  async getRecords<Kind extends RecordKind>(
    kind: Kind,
    ids: Iterable<string>,
  ): Promise<Map<string, RecordOfKind<Kind>>> {
    const recordsById = new Map<string, RecordOfKind<Kind>>();
    for (const idPage of chunk([...new Set(ids)], READ_PAGE_SIZE)) {
      const records = await selectLargeJson<RecordOfKind<Kind>>(
        this.context.database,
        `SELECT record AS json FROM records
         WHERE tree_key = ? AND kind = ? AND is_visible AND id IN (SELECT value FROM json_each(?))`,
        [this.key, kind, JSON.stringify(idPage)],
      );
      for (const record of records) recordsById.set(record.id, record);
    }
    return recordsById;
  }

  readPages<Kind extends RecordKind>(kind: Kind): AsyncIterable<RecordOfKind<Kind>[]> {
    return readRecordPages(this.context.database, this.key, kind);
  }

  /** Yields the records that are hidden or hold a hidden entry at any depth. An index finds them. */
  readPagesWithHiddenEntries(): AsyncIterable<TreeRecord[]> {
    return readPagesWithHiddenEntries(this.context.database, this.key);
  }

  /** Yields the records that may hold DNA or an unread structure with a pointer. An index finds them. */
  readPagesWithPrivatePointers(): AsyncIterable<TreeRecord[]> {
    return readPagesWithPrivatePointers(this.context.database, this.key);
  }

  /** Yields the id and the imported id of every person, ordered by id. It reads no record. */
  readPersonIdPages(): AsyncIterable<RecordIds[]> {
    return readPersonIdPages(this.context.database, this.key);
  }

  /** Yields the records whose JSON contains one of `texts`, ignoring case. It scans the tree inside SQLite. */
  readPagesWithText(texts: readonly string[]): AsyncIterable<TreeRecord[]> {
    return readPagesWithText(this.context.database, this.key, texts);
  }

  /** Yields every record with its stamps, deleted ones included, for backup and upload. */
  readStatePages(): AsyncIterable<RecordState[]> {
    return readStatePages(this.context.database, this.key);
  }

  async countRecords(kind: RecordKind): Promise<number> {
    const [row] = await this.context.database.selectRows<{ recordCount: number }>(
      'SELECT record_count AS recordCount FROM record_counts WHERE tree_key = ? AND kind = ?',
      [this.key, kind],
    );
    return row?.recordCount ?? 0;
  }

  getGraph(job: Job = createJob()): Promise<TreeGraph> {
    return this.graphCache.getGraph(job);
  }

  /** Returns the whole graph if it is in memory. */
  getLoadedGraph(): TreeGraph | undefined {
    return this.graphCache.getLoadedGraph();
  }

  /** Returns a graph with at least `personIds`, their unions and their ancestors, without loading the whole one. */
  async getAncestryGraph(personIds: readonly string[]): Promise<TreeGraph> {
    const wholeGraph = this.getLoadedGraph();
    if (wholeGraph) return wholeGraph;
    const { partialGraph } = this;
    await partialGraph.loadAncestors(personIds);
    return partialGraph.graph;
  }

  /** Returns a graph that loads its nodes on request. The next edit of a link outdates it. */
  getPartialGraph(): PartialGraph {
    return this.partialGraph;
  }

  /** Frees the graph's memory. The next `getGraph` loads it again. */
  releaseGraph(): void {
    this.graphCache.clearGraph();
    this.partialGraph = new PartialGraph(this.context.database, this.key);
  }

  /** Reads a file from this device or, in a cloud tree, from the server. */
  async readMediaFile(fileKey: string): Promise<Uint8Array | undefined> {
    const bytes = await this.context.mediaFiles.readFile(this.id, fileKey);
    return bytes ?? this.downloadMediaFile?.(fileKey);
  }

  writeMediaFile(fileKey: string, bytes: Uint8Array): Promise<void> {
    return this.context.mediaFiles.writeFile(this.id, fileKey, bytes);
  }

  /** Commits a local edit atomically. Returns its id, or undefined when it changed nothing. */
  async commitEdit({ label, changes, draftName }: Edit): Promise<string | undefined> {
    const id = this.ids.createUuid();
    const transitions = await this.applyEdits(async (connection) => {
      await assertCanEdit(connection, this.key);
      if (draftName) await this.localValues.writeValue(connection, draftName, undefined);
      const stamp = this.context.clock.createStamp();
      const states = await stampChanges(connection, this.key, changes, stamp);
      if (states.length === 0) return [];
      return [{ id, label, stamp, states, clientTime: this.context.getTime(), status: 'pending' }];
    });
    return transitions.length > 0 ? id : undefined;
  }

  /** Does what `commitEdit` does for an edit that is too large to hold in memory or to send at once. */
  async commitSteps(edit: SteppedEdit): Promise<string | undefined> {
    const id = this.ids.createUuid();
    const transitions = await this.runWrite((connection) =>
      writeSteps(this.context, connection, this.key, { ...edit, id }),
    );
    return transitions.length > 0 ? id : undefined;
  }

  /** Reverts an edit with a new one. Returns its id, or undefined when nothing was left to revert. */
  async undoEdit(editId: string): Promise<string | undefined> {
    const undoneLabel = (await this.history.getEditSummary(editId))?.label;
    return this.commitEdit({
      label: { textKey: 'store:undone', undoneLabel },
      changes: await this.history.getUndoChanges(editId),
    });
  }

  /**
   * Writes the edits that `prepareEdits` returns and notifies subscribers. `prepareEdits` runs in
   * the same transaction, so it can store a sync cursor atomically with them.
   */
  applyEdits(
    prepareEdits: (connection: SqlConnection) => Promise<StampedEdit[]>,
  ): Promise<RecordTransition[]> {
    return this.runWrite(async (connection) => {
      const edits = await prepareEdits(connection);
      return edits.length > 0 ? writeEdits(this.context, connection, this.key, edits) : [];
    });
  }

  /** Runs `write` in a transaction or in `batch`, then tells subscribers of the transitions that it returned. */
  async runWrite(
    write: (connection: SqlConnection) => Promise<RecordTransition[]>,
    batch?: WriteBatch,
  ): Promise<RecordTransition[]> {
    const { database } = this.context;
    const transitions = await (batch
      ? database.runInBatch(batch, write)
      : database.runTransaction(write));
    if (transitions.length > 0) {
      this.graphCache.applyTransitions(transitions);
      this.partialGraph = this.partialGraph.applyTransitions(transitions);
      this.changes.emit(transitions);
    }
    return transitions;
  }
}
