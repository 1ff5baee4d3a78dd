import type { KeyRing } from '../crypto/key-ring';
import { TREE_SETTINGS_ID } from '../model/tree-settings';
import { hasErrorCode } from '../protocol/api-error';
import type { Membership } from '../protocol/trees';
import { getRecord } from '../store/tree-reader';
import type { CloudTree } from './cloud-tree';
import { listUnsentFileKeys, uploadFile } from './media-transfer';
import { pullBatches, replayPage } from './pull';
import { pushPendingEdits, pushUploadPage, readPendingEdits } from './push';
import { reconcileMembers } from './reconcile-members';
import { refusePendingEdits } from './refuse-edits';
import { repairMembers } from './repair-members';
import type { SyncProgress } from './sync-status';
import { getRingWithKey, getWritableRing } from './tree-keys';

type ReportProgress = (progress: SyncProgress) => void;

/** Uploads go in id order, so the settings record arrives after the records that have UUIDs. */
async function completeJoin(cloudTree: CloudTree): Promise<boolean> {
  if (!cloudTree.getLink().isJoining) return true;
  if (!(await getRecord(cloudTree.tree, 'settings', TREE_SETTINGS_ID))) return false;
  await cloudTree.updateLink({ isJoining: undefined });
  return true;
}

async function maintainMembers(cloudTree: CloudTree, membership: Membership): Promise<boolean> {
  const ring = await getRingWithKey(cloudTree, membership, membership.keyId);
  const isOwner = membership.role === 'owner';
  if (cloudTree.state.needsMemberRepair) {
    if (isOwner) await repairMembers(cloudTree, ring);
    await cloudTree.commitState({ needsMemberRepair: undefined });
    return true;
  }
  if (!isOwner || !cloudTree.needsMemberCheck) return false;
  // Cleared first, so that a request that arrives during the check causes another.
  cloudTree.needsMemberCheck = false;
  try {
    await reconcileMembers(cloudTree, ring);
  } catch (error) {
    cloudTree.needsMemberCheck = true;
    throw error;
  }
  return true;
}

async function sendEdits(cloudTree: CloudTree, membership: Membership): Promise<boolean> {
  const [pendingEdit] = await readPendingEdits(cloudTree.context.store, cloudTree.tree, 1);
  if (!pendingEdit) return false;
  try {
    await pushPendingEdits(cloudTree, await getWritableRing(cloudTree, membership));
  } catch (error) {
    if (!hasErrorCode(error, 'forbidden')) throw error;
    await refusePendingEdits(cloudTree);
  }
  return true;
}

async function sendMediaFile(
  cloudTree: CloudTree,
  ring: KeyRing,
  reportProgress: ReportProgress,
): Promise<boolean> {
  cloudTree.mediaQueue ??= await listUnsentFileKeys(cloudTree);
  const queue = cloudTree.mediaQueue;
  const hasUnsentMedia = queue.length > 0;
  if (hasUnsentMedia !== Boolean(cloudTree.state.hasUnsentMedia))
    await cloudTree.commitState({ hasUnsentMedia });
  if (!hasUnsentMedia) return false;
  reportProgress({ phase: 'uploadingMedia', remainingCount: queue.length });
  // Files that failed go last, so that one that the server refuses does not hold up the others.
  const fileKey = queue.find((key) => !cloudTree.failedFileKeys.has(key)) ?? queue[0];
  try {
    await uploadFile(cloudTree, ring, fileKey);
  } catch (error) {
    cloudTree.failedFileKeys.add(fileKey);
    throw error;
  }
  queue.splice(queue.indexOf(fileKey), 1);
  return true;
}

/**
 * Pulls, then does the most urgent piece of outstanding work. Each helper resolves to true if it
 * did some, and so does this function. A long upload is many steps, so new edits overtake it.
 */
export async function runSyncStep(
  cloudTree: CloudTree,
  reportProgress: ReportProgress,
): Promise<boolean> {
  const membership = await pullBatches(cloudTree, (fraction) =>
    reportProgress({ phase: 'downloading', fraction }),
  );
  await cloudTree.updateLink({ role: membership.role });
  if (cloudTree.state.endReason) await cloudTree.commitState({ endReason: undefined });
  if (!(await completeJoin(cloudTree))) return false;
  if (await maintainMembers(cloudTree, membership)) return true;
  if (await sendEdits(cloudTree, membership)) return true;

  const { replay, upload } = cloudTree.state;
  if (replay) {
    await replayPage(cloudTree, replay);
    return true;
  }
  if (membership.role === 'viewer') return false;
  const ring = await getWritableRing(cloudTree, membership);
  if (upload) {
    reportProgress({ phase: 'uploading', fraction: await pushUploadPage(cloudTree, ring, upload) });
    return true;
  }
  return sendMediaFile(cloudTree, ring, reportProgress);
}
