import chunk from 'lodash/chunk';
import { PULL_BATCHES, type Cursor, type StoredBatch } from '../protocol/sync';
import type { Membership } from '../protocol/trees';
import { setEditStatus } from '../store/change-log';
import type { StampedEdit } from '../store/write-edits';
import { openBatch, type BatchEdit } from './batch-codec';
import type { CloudTree } from './cloud-tree';
import { forwardLateEdits } from './forward-late-edits';
import { markConflicts } from './mark-conflicts';
import { getRingWithKey } from './tree-keys';

/** Stands in History for a member whose account was deleted. */
const UNKNOWN_AUTHOR = '—';

/** A first download commits once for this many batches. */
const BATCHES_PER_COMMIT = 40;

function getCursor({ sequence, batchId }: StoredBatch): Cursor {
  return { since: sequence, sinceBatchId: batchId };
}

async function readBatch(
  cloudTree: CloudTree,
  membership: Membership,
  batch: StoredBatch,
): Promise<BatchEdit[] | undefined> {
  const { cipher, job } = cloudTree.context;
  return openBatch(cipher, await getRingWithKey(cloudTree, membership, batch.keyId), batch, job);
}

/** Resolves to false if a record has a shape that the store cannot index. Storage errors propagate. */
async function tryCommit(commit: Promise<void>): Promise<boolean> {
  try {
    await commit;
    return true;
  } catch (error) {
    if (error instanceof TypeError || error instanceof RangeError) return false;
    throw error;
  }
}

function applyBatch(cloudTree: CloudTree, batch: StoredBatch, edits: BatchEdit[]): Promise<void> {
  const settledAt = cloudTree.context.store.context.getTime();
  const author = batch.authorEmail ?? UNKNOWN_AUTHOR;
  const remoteEdits = edits.map(({ id, label, clientTime, stamp, states }): StampedEdit => ({
    id,
    label,
    clientTime,
    stamp,
    states,
    author,
    settledAt,
    status: 'synced',
  }));
  return cloudTree.commitState({ cursor: getCursor(batch) }, async (connection) => {
    // This device's own edits come back when the reply to their push was lost.
    const editIds = edits.map(({ id }) => id);
    await setEditStatus(connection, cloudTree.tree.key, editIds, 'synced', settledAt);
    const transitions = await cloudTree.writeEdits(connection, remoteEdits);
    await markConflicts(connection, cloudTree.tree.key, edits);
    return transitions.concat(await forwardLateEdits(cloudTree, connection, editIds));
  });
}

async function skipBatch(cloudTree: CloudTree, batch: StoredBatch): Promise<void> {
  const unreadableCount = (cloudTree.state.unreadableCount ?? 0) + 1;
  await cloudTree.commitState({ cursor: getCursor(batch), unreadableCount });
  if (unreadableCount === 1)
    cloudTree.context.emitNotice({ type: 'unreadable', treeId: cloudTree.tree.id });
}

/** Applies every batch after the cursor, and returns the account's present membership. */
export async function pullBatches(
  cloudTree: CloudTree,
  onProgress?: (fraction: number) => void,
): Promise<Membership> {
  const startSequence = cloudTree.state.cursor.since;
  for (;;) {
    const { batches, membership } = await cloudTree.context.callEndpoint(PULL_BATCHES, {
      treeId: cloudTree.cloudId,
      ...cloudTree.state.cursor,
    });
    const applyNewBatches = async (group: StoredBatch[]): Promise<void> => {
      for (const batch of group.filter(({ sequence }) => sequence > cloudTree.state.cursor.since)) {
        const edits = await readBatch(cloudTree, membership, batch);
        const isApplied = edits && (await tryCommit(applyBatch(cloudTree, batch, edits)));
        if (!isApplied) await skipBatch(cloudTree, batch);
        if (batch.sequence < membership.lastSequence)
          onProgress?.(
            (batch.sequence - startSequence) / (membership.lastSequence - startSequence),
          );
      }
    };
    for (const group of chunk(batches, BATCHES_PER_COMMIT)) {
      // A malformed batch rolls a shared commit back, and the second call then commits one by one.
      if (cloudTree.getLink().isJoining)
        await tryCommit(cloudTree.runWithSharedCommits(() => applyNewBatches(group)));
      await applyNewBatches(group);
    }
    const isComplete = cloudTree.state.cursor.since >= membership.lastSequence;
    if (isComplete || batches.length === 0) return membership;
  }
}

/** Applies the next page of the log again to the records that refused edits had touched. */
export async function replayPage(
  cloudTree: CloudTree,
  { cursor, recordIds }: { cursor: Cursor; recordIds: string[] },
): Promise<void> {
  const { batches, membership } = await cloudTree.context.callEndpoint(PULL_BATCHES, {
    treeId: cloudTree.cloudId,
    ...cursor,
  });
  const recordIdSet = new Set(recordIds);
  for (const batch of batches) {
    const edits = ((await readBatch(cloudTree, membership, batch)) ?? [])
      .map(({ id, clientTime, stamp, states }): StampedEdit => ({
        id,
        clientTime,
        stamp,
        states: states.filter((state) => recordIdSet.has(state.id)),
        status: 'synced',
      }))
      .filter(({ states }) => states.length > 0);
    // A later batch is left to the next pull, which also lists it in History.
    if (edits.length > 0 && batch.sequence <= cloudTree.state.cursor.since) {
      await tryCommit(
        cloudTree.commitState({}, (connection) => cloudTree.writeEdits(connection, edits)),
      );
    }
  }
  const lastBatch = batches.at(-1);
  await cloudTree.commitState({ replay: lastBatch && { cursor: getCursor(lastBatch), recordIds } });
}
