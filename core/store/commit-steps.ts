import { UserError } from '../i18n/user-error';
import type { TreeRecord } from '../model/record';
import { STEP_ID_SEPARATOR } from './change-log';
import { createRecord, type EditLabel, type RecordChange } from './changes';
import type { SqlConnection, SqlReader } from './database';
import { stampChanges } from './stamp-changes';
import type { StoreContext } from './store-context';
import { selectRole } from './tree-rows';
import { writeEdits, type RecordTransition } from './write-edits';

/** One part of a large edit. */
export interface EditStep {
  changes: RecordChange[];
  /** They are written as they are, so their collections must already be in the store's order. */
  newRecords: TreeRecord[];
}

export interface SteppedEdit {
  label: EditLabel;
  /** Runs inside the transaction, so it must read through `reader` alone. */
  generateSteps(reader: SqlReader): AsyncIterable<EditStep>;
}

export async function assertCanEdit(reader: SqlReader, treeKey: number): Promise<void> {
  const role = await selectRole(reader, treeKey);
  if (role === undefined) throw new UserError('store:treeMissing');
  if (role === 'viewer') throw new UserError('store:readOnly');
}

/** Logs each step as an edit of its own, which keeps sync batches small. History shows only the first. */
export async function writeSteps(
  context: StoreContext,
  connection: SqlConnection,
  treeKey: number,
  { id: editId, label, generateSteps }: SteppedEdit & { id: string },
): Promise<RecordTransition[]> {
  await assertCanEdit(connection, treeKey);
  const stamp = context.clock.createStamp();
  const header = { stamp, clientTime: context.getTime(), status: 'pending' } as const;
  const transitionsByStep: RecordTransition[][] = [];
  for await (const { changes, newRecords } of generateSteps(connection)) {
    const stepIndex = transitionsByStep.length;
    // History lists values, not whole records, so the first step logs its new records field by field.
    const step =
      stepIndex === 0
        ? {
            id: editId,
            label,
            changes: [...changes, ...newRecords.map(createRecord)],
            wholeRecords: [],
          }
        : { id: editId + STEP_ID_SEPARATOR + stepIndex, changes, wholeRecords: newRecords };
    const states = [
      ...(await stampChanges(connection, treeKey, step.changes, stamp)),
      ...step.wholeRecords.map((record) => ({ kind: record.kind, id: record.id, stamp, record })),
    ];
    if (states.length === 0) continue;
    const edit = { ...header, id: step.id, label: step.label, states };
    transitionsByStep.push(await writeEdits(context, connection, treeKey, [edit]));
  }
  return transitionsByStep.flat();
}
