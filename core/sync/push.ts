import isEmpty from 'lodash/isEmpty';
import type { KeyRing } from '../crypto/key-ring';
import { PUSH_BATCH } from '../protocol/sync';
import { selectEdits, setEditStatus, type LoggedEdit } from '../store/change-log';
import { selectJson } from '../store/database';
import { readRows, STATE_JSON } from '../store/record-rows';
import type { RecordState } from '../store/record-state';
import type { Store } from '../store/store';
import type { Tree } from '../store/tree';
import { sealBatch, type BatchEdit } from './batch-codec';
import type { CloudTree } from './cloud-tree';
import { pullBatches } from './pull';
import type { SyncState } from './sync-state';

const EDITS_PER_BATCH = 50;
const RECORDS_PER_BATCH = 250;
const NO_LIMIT = -1;

/** Returns the edits that await upload, oldest first. */
export function readPendingEdits(
  store: Store,
  tree: Tree,
  limit = NO_LIMIT,
): Promise<LoggedEdit[]> {
  return selectEdits(
    store.context.database,
    tree.key,
    `status = 'pending' ORDER BY sequence LIMIT ?`,
    [limit],
  );
}

async function createBatchEdit(
  { context, tree }: CloudTree,
  { id, label, clientTime, stamp, entries, recordIds }: LoggedEdit,
): Promise<BatchEdit> {
  const states: RecordState[] = entries.map(({ entity, entityId, payload }) => ({
    kind: entity,
    id: entityId,
    stamp,
    fields: payload,
  }));
  if (recordIds) {
    const rows = await readRows(context.store.context.database, tree.key, recordIds);
    for (const row of rows.values()) states.push(row.state);
  }
  const baseValues = Object.fromEntries(
    entries
      .filter(({ replaced }) => !isEmpty(replaced))
      .map(({ entityId, replaced }) => [entityId, replaced]),
  );
  return { id, label, clientTime, stamp, states, baseValues };
}

/**
 * Pushes `edits`, then commits `stateChanges`. Edits count as synced only once the cursor has passed
 * them, because only then would a restore that drops them show as a cursor mismatch.
 */
async function pushBatch(
  cloudTree: CloudTree,
  ring: KeyRing,
  edits: BatchEdit[],
  stateChanges: Partial<SyncState> = {},
): Promise<void> {
  const { context, tree, cloudId: treeId } = cloudTree;
  const { cursor } = cloudTree.state;
  const batch = await sealBatch(context.cipher, ring, tree.ids.createUuid(), edits, context.job);
  const { sequence } = await context.callEndpoint(PUSH_BATCH, { treeId, ...cursor, ...batch });
  if (sequence === cursor.since + 1) {
    const editIds = edits.map(({ id }) => id);
    const now = context.store.context.getTime();
    await cloudTree.commitState(
      { ...stateChanges, cursor: { since: sequence, sinceBatchId: batch.batchId } },
      (connection) => setEditStatus(connection, tree.key, editIds, 'synced', now),
    );
  } else {
    await pullBatches(cloudTree);
    const pulledEdit = await tree.history.getEdit(edits[0].id);
    if (pulledEdit?.status === 'synced') await cloudTree.commitState(stateChanges);
  }
}

/** Pushes the oldest pending edits as one batch. */
export async function pushPendingEdits(cloudTree: CloudTree, ring: KeyRing): Promise<void> {
  const { context, tree } = cloudTree;
  const pendingEdits = await readPendingEdits(context.store, tree, EDITS_PER_BATCH);
  if (pendingEdits.length === 0) return;
  const edits = await Promise.all(pendingEdits.map((edit) => createBatchEdit(cloudTree, edit)));
  if (edits.some(({ states }) => states.some(({ kind }) => kind === 'media'))) {
    await cloudTree.commitState({ hasUnsentMedia: true });
    cloudTree.mediaQueue = undefined;
  }
  await pushBatch(cloudTree, ring, edits);
}

/** Pushes the next records of a whole-state upload, and returns the fraction sent. */
export async function pushUploadPage(
  cloudTree: CloudTree,
  ring: KeyRing,
  upload: NonNullable<SyncState['upload']>,
): Promise<number> {
  const { database, clock, ids, getTime } = cloudTree.context.store.context;
  const states = await selectJson<RecordState>(
    database,
    `SELECT ${STATE_JSON} AS json FROM records WHERE tree_key = ? AND id > ? ORDER BY id LIMIT ?`,
    [cloudTree.tree.key, upload.afterId, RECORDS_PER_BATCH],
  );
  const sentCount = upload.sentCount + states.length;
  const isLastPage = states.length < RECORDS_PER_BATCH;
  await pushBatch(
    cloudTree,
    ring,
    [{ id: ids.createUuid(), clientTime: getTime(), stamp: clock.getLatestStamp(), states }],
    { upload: isLastPage ? undefined : { afterId: states[states.length - 1].id, sentCount } },
  );
  const [{ recordCount }] = await database.selectRows<{ recordCount: number }>(
    'SELECT total(record_count) AS recordCount FROM record_counts WHERE tree_key = ?',
    [cloudTree.tree.key],
  );
  return sentCount / Math.max(recordCount, sentCount, 1);
}
