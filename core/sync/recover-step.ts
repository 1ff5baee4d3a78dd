import { addRingKey } from '../crypto/key-ring';
import { hasErrorCode } from '../protocol/api-error';
import { CREATE_TREE, LIST_MEMBERSHIPS } from '../protocol/trees';
import { getTreeSettings } from '../store/tree-reader';
import type { CloudTree } from './cloud-tree';
import { refusePendingEdits } from './refuse-edits';
import { FULL_UPLOAD, START_CURSOR, type EndReason } from './sync-state';
import { getTrustedRing, sealRingFromAccount } from './tree-keys';

/** Creates the tree on the server: for the first time, or again after a restore dropped it. */
async function createServerTree(cloudTree: CloudTree): Promise<void> {
  const { context, tree, cloudId: treeId } = cloudTree;
  const { name: treeName } = await getTreeSettings(tree);
  const keys = (await getTrustedRing(cloudTree))?.keys ?? {};
  const ring = addRingKey({ treeId, treeName, keys }, context.getRandomBytes);
  const sealedRing = await sealRingFromAccount(context, ring);
  await context.callEndpoint(CREATE_TREE, { treeId, sealedRing });
}

/** Nothing is deleted unasked: the tree stays on the device until the user removes it. */
async function endSync(cloudTree: CloudTree, endReason: EndReason): Promise<void> {
  const { context, tree } = cloudTree;
  if (cloudTree.getLink().isJoining) return context.store.deleteTree(tree.id);
  if (cloudTree.state.endReason === endReason) return;
  if (endReason !== 'missing') await cloudTree.updateLink({ role: 'viewer' });
  if (endReason === 'removed') await refusePendingEdits(cloudTree);
  await cloudTree.commitState({ endReason });
  context.emitNotice({ type: endReason, treeId: tree.id });
}

async function resolveMembership(cloudTree: CloudTree): Promise<boolean> {
  const { memberships } = await cloudTree.context.callEndpoint(LIST_MEMBERSHIPS, {});
  const status = memberships.find(({ treeId }) => treeId === cloudTree.cloudId)?.status;
  if (status === 'active') return true;
  const { role, isJoining } = cloudTree.getLink();
  if (!status && role === 'owner' && !isJoining) {
    await createServerTree(cloudTree);
    return true;
  }
  await endSync(cloudTree, status ?? cloudTree.state.endReason ?? 'missing');
  return false;
}

/**
 * Handles the refusals that are part of the protocol, and tells whether sync can continue.
 * @throws `error` when it is none of them.
 */
export async function recoverStep(cloudTree: CloudTree, error: unknown): Promise<boolean> {
  if (hasErrorCode(error, 'staleKey')) return true;
  if (hasErrorCode(error, 'notMember')) return resolveMembership(cloudTree);
  if (!hasErrorCode(error, 'cursorMismatch')) throw error;
  await cloudTree.commitState({
    ...FULL_UPLOAD,
    cursor: START_CURSOR,
    needsMemberRepair: true,
    replay: undefined,
    unreadableCount: undefined,
  });
  cloudTree.needsMemberCheck = true;
  cloudTree.mediaQueue = undefined;
  return true;
}
