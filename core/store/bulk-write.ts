import chunk from 'lodash/chunk';
import type { TreeRecord } from '../model/record';
import { appendEdits } from './change-log';
import type { EditLabel } from './changes';
import type { Stamp } from './clock';
import type { WriteBatch } from './database';
import type { Deletion } from './history';
import type { RecordState } from './record-state';
import type { StoreContext } from './store-context';
import type { Tree } from './tree';
import { writeEdits } from './write-edits';

const RECORDS_PER_STEP = 2000;
/** Each commit writes nearly every page of the name index again, so commits are far apart. */
const RECORDS_PER_COMMIT = 50_000;

/** Fills a new tree in small steps whose ChangeLog rows hold ids only. It notifies no subscriber. */
export class BulkWriter {
  private readonly batch: WriteBatch = {};
  private uncommittedCount = 0;

  constructor(
    private readonly context: StoreContext,
    readonly tree: Tree,
  ) {}

  /**
   * Writes whole records as they are, so their collections must already be in the store's order.
   * Writing a record a second time merges the new fields over the old ones.
   */
  writeRecords(records: readonly TreeRecord[]): Promise<void> {
    const stamp = this.context.clock.createStamp();
    return this.writeStates(
      records.map((record) => ({ kind: record.kind, id: record.id, stamp, record })),
    );
  }

  /** Writes records that keep their own stamps, as those of a backup do. */
  async writeStates(states: readonly RecordState[]): Promise<void> {
    const stamp = this.context.clock.createStamp();
    for (const stepStates of chunk(states, RECORDS_PER_STEP))
      await this.writeStep(stamp, stepStates);
  }

  /** Logs `deletions` for the trash. The states already hold their effect, so they are neither applied nor uploaded. */
  async writeDeletions(deletions: readonly Deletion[]): Promise<void> {
    const edits = deletions.map((deletion) => ({ ...deletion, status: 'synced' as const }));
    await this.context.database.runInBatch(this.batch, (connection) =>
      appendEdits(connection, this.tree.key, edits),
    );
  }

  /** Logs the one History row that stands for all the steps, and commits. */
  async finishWriting(label: EditLabel): Promise<void> {
    await this.writeStep(this.context.clock.createStamp(), [], label);
    await this.context.database.commitBatch(this.batch);
  }

  private async writeStep(stamp: Stamp, states: RecordState[], label?: EditLabel): Promise<void> {
    const { database, ids, getTime } = this.context;
    if (this.uncommittedCount >= RECORDS_PER_COMMIT) {
      await database.commitBatch(this.batch);
      this.uncommittedCount = 0;
    }
    await database.runInBatch(this.batch, (connection) =>
      writeEdits(this.context, connection, this.tree.key, [
        { id: ids.createUuid(), label, stamp, states, clientTime: getTime(), status: 'pending' },
      ]),
    );
    this.uncommittedCount += states.length;
  }
}
