import chunk from 'lodash/chunk';
import type { TreeRecord } from '../model/record';
import type { EditLabel } from './changes';
import type { Stamp } from './clock';
import type { RecordState } from './record-state';
import type { StoreContext } from './store-context';
import type { Tree } from './tree';

const RECORDS_PER_STEP = 2000;

/** Fills a new tree in small transactions whose ChangeLog rows hold ids only. */
export class BulkWriter {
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

  /** Logs the one History row that stands for all the steps. */
  writeHistoryRow(label: EditLabel): Promise<void> {
    return this.writeStep(this.context.clock.createStamp(), [], label);
  }

  private async writeStep(stamp: Stamp, states: RecordState[], label?: EditLabel): Promise<void> {
    const id = this.context.ids.createUuid();
    await this.tree.applyEdits(async () => [
      { id, label, stamp, states, clientTime: this.context.getTime(), status: 'pending' },
    ]);
  }
}
