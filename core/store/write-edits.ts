import isEmpty from 'lodash/isEmpty';
import { createJob, type Job } from '../jobs/job';
import type { TreeRecord } from '../model/record';
import { appendEdits, type EditHeader, type LoggedEdit } from './change-log';
import type { RecordRef } from './changes';
import type { SqlConnection } from './database';
import { readRows, writeRows } from './record-rows';
import { getLatestStamp, getVisibleRecord, mergeStates, type RecordState } from './record-state';
import { saveClock, type StoreContext } from './store-context';

/** An edit whose fields carry their stamps: local, imported, restored or received. */
export interface StampedEdit extends EditHeader {
  states: RecordState[];
}

/** A record as readers saw it before and after a write. Undefined means absent or deleted. */
export interface RecordTransition extends RecordRef {
  before?: TreeRecord;
  after?: TreeRecord;
}

async function mergeEdit(
  { states, ...header }: StampedEdit,
  statesById: Map<string, RecordState>,
  job: Job,
): Promise<LoggedEdit> {
  const loggedEdit: LoggedEdit = { ...header, entries: [] };
  for (const incoming of states) {
    const current = statesById.get(incoming.id);
    if (!current && incoming.record) {
      statesById.set(incoming.id, incoming);
      (loggedEdit.recordIds ??= []).push(incoming.id);
      continue;
    }
    if (job.shouldYield()) await job.reportProgress(0);
    const { state, applied, replaced, superseded } = mergeStates(current, incoming);
    statesById.set(state.id, state);
    if (isEmpty(applied) && isEmpty(superseded)) continue;
    loggedEdit.entries.push({
      entity: state.kind,
      entityId: state.id,
      op: applied.deleted ? 'delete' : 'upsert',
      payload: applied,
      replaced,
      superseded: isEmpty(superseded) ? undefined : superseded,
    });
  }
  return loggedEdit;
}

/** The one write path: merges `edits` into the tree and logs them, inside the caller's transaction. */
export async function writeEdits(
  context: StoreContext,
  connection: SqlConnection,
  treeKey: number,
  edits: StampedEdit[],
): Promise<RecordTransition[]> {
  const incomingStates = edits.flatMap((edit) => edit.states);
  const previousRows = await readRows(
    connection,
    treeKey,
    incomingStates.map(({ id }) => id),
  );
  const statesById = new Map(Array.from(previousRows, ([id, row]) => [id, row.state]));
  const job = createJob();
  const loggedEdits: LoggedEdit[] = [];
  for (const edit of edits) loggedEdits.push(await mergeEdit(edit, statesById, job));
  for (const stamp of new Set(incomingStates.map(getLatestStamp)))
    context.clock.observeStamp(stamp);

  await writeRows(connection, treeKey, statesById.values(), previousRows);
  await appendEdits(connection, treeKey, loggedEdits);
  await job.reportProgress(1);
  await saveClock(connection, context.clock);
  await connection.executeStatement(
    'UPDATE trees SET version = version + 1, updated_at = ? WHERE tree_key = ?',
    [context.getTime(), treeKey],
  );

  return Array.from(statesById.values(), (state) => ({
    kind: state.kind,
    id: state.id,
    before: getVisibleRecord(previousRows.get(state.id)?.state),
    after: getVisibleRecord(state),
  }));
}
