import type { ChartDoc } from '../model/chart-doc';
import { createRecord, updateRecord } from '../store/changes';
import type { Tree } from '../store/tree';
import { getRecord } from '../store/tree-reader';
import { removeDraft, storeDraft } from './chart-storage';

/** Writes the drafts and saves of one open chart, in the order in which they were requested. */
export class ChartSaver {
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly tree: Tree,
    private base: ChartDoc | undefined,
  ) {}

  /** Keeps `doc` on this device. */
  saveDraft(doc: ChartDoc): Promise<void> {
    return this.enqueueWrite(() =>
      storeDraft(this.tree, { doc, base: this.base, status: 'draft' }),
    );
  }

  /** Commits the fields that the user changed, or all of `doc` when the tree lacks it, and removes the draft. */
  saveToTree(doc: ChartDoc, title: string): Promise<void> {
    return this.enqueueWrite(async () => {
      const record = await getRecord(this.tree, 'chart', doc.id);
      await this.tree.commitEdit({
        label: { textKey: 'charts:edits.saved', params: { title } },
        changes: [record ? updateRecord(this.base ?? record, doc) : createRecord(doc)],
      });
      this.base = doc;
      await removeDraft(this.tree, doc.id);
    });
  }

  /** Resolves when all earlier writes have ended. */
  async waitForWrites(): Promise<void> {
    await this.lastWrite;
  }

  private enqueueWrite(write: () => Promise<void>): Promise<void> {
    const result = this.lastWrite.then(write);
    // The caller reports a failure. It must not stop later writes.
    this.lastWrite = result.catch(() => undefined);
    return result;
  }
}
