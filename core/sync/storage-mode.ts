import { UserError } from '../i18n/user-error';
import type { Job } from '../jobs/job';
import { hasErrorCode } from '../protocol/api-error';
import { REMOVE_MEMBER } from '../protocol/sharing';
import { DELETE_TREE, LIST_MEMBERSHIPS } from '../protocol/trees';
import { deleteRecord } from '../store/changes';
import type { Store } from '../store/store';
import type { Tree } from '../store/tree';
import { readAllRecords } from '../store/tree-reader';
import type { CloudTree } from './cloud-tree';
import { downloadFile, listMediaFileKeys } from './media-transfer';
import { commitMemberChanges } from './member-records';
import { pullBatches } from './pull';
import { FULL_UPLOAD, START_CURSOR, writeSyncState } from './sync-state';

const NEXT_CLOUD_ID_VALUE = 'sync/nextCloudId';

/** Returns the id under which the server knows the tree. A local tree's website has it too, and keeps it on upload. */
export async function getServerTreeId(store: Store, tree: Tree): Promise<string> {
  const cloudId = store.getCloudLink(tree.id)?.cloudId;
  return cloudId ?? (await tree.localValues.getValue<string>(NEXT_CLOUD_ID_VALUE)) ?? tree.id;
}

/** Marks a local tree for upload under `accountEmail`. It works offline; sync does the rest. */
export async function moveTreeToCloud(
  store: Store,
  tree: Tree,
  accountEmail: string,
): Promise<void> {
  if (store.getCloudLink(tree.id)) return;
  // A restored backup or a former cloud tree still names the members that it once had.
  const formerMembers = await readAllRecords(tree, 'memberKey');
  await commitMemberChanges(store, tree, formerMembers.map(deleteRecord));
  const cloudId = await getServerTreeId(store, tree);
  await store.setCloudLink(tree, { cloudId, accountEmail, role: 'owner' }, async (connection) => {
    await writeSyncState(connection, tree, { ...FULL_UPLOAD, cursor: START_CURSOR });
    // The upload carries the result of all earlier edits, so their history stays on this device.
    await connection.executeStatement(
      `UPDATE change_log SET status = 'synced' WHERE tree_key = ? AND status = 'pending'`,
      [tree.key],
    );
  });
}

/** Turns this device's copy of a cloud tree into a local tree. The server is not told. */
export async function detachTree(store: Store, tree: Tree): Promise<void> {
  await store.setCloudLink(tree, undefined, async (connection) => {
    await writeSyncState(connection, tree, undefined);
    // The server never reuses an id, and other devices may hold copies under the old one.
    await tree.localValues.writeValue(connection, NEXT_CLOUD_ID_VALUE, tree.ids.createUuid());
  });
  tree.downloadMediaFile = undefined;
}

/** Fetches the latest edits and every file. Returns the number of files that the server lacks. */
export async function downloadWholeTree(cloudTree: CloudTree, job: Job): Promise<number> {
  await cloudTree.runExclusive(() => pullBatches(cloudTree));
  const { absentKeys } = await listMediaFileKeys(cloudTree);
  let missingCount = 0;
  for (const [index, fileKey] of absentKeys.entries()) {
    await job.reportProgress(index / absentKeys.length);
    try {
      await downloadFile(cloudTree, fileKey);
    } catch (error) {
      if (!hasErrorCode(error, 'notFound')) throw error;
      missingCount++;
    }
  }
  await job.reportProgress(1);
  return missingCount;
}

/**
 * Deletes the tree on the server and keeps it as a local tree. Call `downloadWholeTree` first.
 * @param acceptedMissingCount The number of absent files that the user has agreed to go without.
 */
export function moveTreeToDevice(cloudTree: CloudTree, acceptedMissingCount = 0): Promise<void> {
  const { context, tree, cloudId: treeId } = cloudTree;
  return cloudTree.runExclusive(async () => {
    await pullBatches(cloudTree);
    const { absentKeys } = await listMediaFileKeys(cloudTree);
    if (absentKeys.length > acceptedMissingCount) throw new UserError('sync:errors.mediaMissing');
    await context.callEndpoint(DELETE_TREE, { treeId });
    await detachTree(context.store, tree);
  });
}

/** Removes the tree from this device, after deleting it for everyone or leaving it, as `action` says. */
export function removeCloudTree(cloudTree: CloudTree, action: 'delete' | 'leave'): Promise<void> {
  const { context, tree, cloudId: treeId } = cloudTree;
  return cloudTree.runExclusive(async () => {
    const { memberships } = await context.callEndpoint(LIST_MEMBERSHIPS, {});
    const membership = memberships.find((candidate) => candidate.treeId === treeId);
    if (membership?.status === 'active') {
      if (action === 'delete') await context.callEndpoint(DELETE_TREE, { treeId });
      else await context.callEndpoint(REMOVE_MEMBER, { treeId, memberId: membership.memberId });
    }
    await context.store.deleteTree(tree.id);
  });
}
