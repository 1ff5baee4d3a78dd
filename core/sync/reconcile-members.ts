import difference from 'lodash/difference';
import differenceBy from 'lodash/differenceBy';
import { addRingKey, type KeyRing } from '../crypto/key-ring';
import { LIST_MEMBERS, type Member } from '../protocol/sharing';
import { PUT_TREE_KEYS } from '../protocol/trees';
import type { RecordChange } from '../store/changes';
import { getTreeSettings, readAllRecords } from '../store/tree-reader';
import { requireKeyPair, type CloudTree } from './cloud-tree';
import { commitMemberChanges, deleteMemberRecord, upsertMemberRecord } from './member-records';
import { sealRingFromAccount } from './tree-keys';

/**
 * Pins the keys of newly accepted members and returns the members who may be given the ring: those
 * whom the log shows as invited, under their pinned key. The server's word alone admits nobody.
 */
async function pinMemberKeys({ context, tree }: CloudTree, members: Member[]): Promise<Member[]> {
  const records = await readAllRecords(tree, 'memberKey');
  const changes: RecordChange[] = [];
  const trustedMembers: Member[] = [];
  for (const member of members) {
    const { email, role, status } = member;
    const record = records.find((candidate) => candidate.email === email);
    if (status === 'removed' && record) changes.push(deleteMemberRecord(email));
    const isSelf = email === context.email;
    const publicKey = isSelf ? requireKeyPair(context).publicKey : member.publicKey;
    const isTrusted = isSelf || (record && (record.publicKey ?? publicKey) === publicKey);
    if (status !== 'active' || !publicKey || !isTrusted) continue;
    if (record?.publicKey !== publicKey)
      changes.push(upsertMemberRecord(email, { role, publicKey }));
    trustedMembers.push({ ...member, publicKey });
  }
  await commitMemberChanges(context.store, tree, changes);
  return trustedMembers;
}

/** Tells the owner, once for each key, that a member is locked out until it is approved. */
function reportUnapprovedKeys(cloudTree: CloudTree, untrustedMembers: Member[]): void {
  const publicKeys = untrustedMembers
    .filter(({ status, needsRing }) => status === 'active' && needsRing)
    .flatMap(({ publicKey }) => publicKey ?? []);
  if (difference(publicKeys, cloudTree.reportedPublicKeys).length > 0)
    cloudTree.context.emitNotice({ type: 'keyChanged', treeId: cloudTree.tree.id });
  cloudTree.reportedPublicKeys = publicKeys;
}

/** On the owner's device: seals the ring for members who lack it, and adds a key after a removal. */
export async function reconcileMembers(cloudTree: CloudTree, knownRing: KeyRing): Promise<void> {
  const { context, tree, cloudId: treeId } = cloudTree;
  const { members, keyId, needsRotation } = await context.callEndpoint(LIST_MEMBERS, { treeId });
  // Another of the owner's devices has just rotated the key, and has thereby done this work.
  if (!(keyId in knownRing.keys)) return;
  const trustedMembers = await pinMemberKeys(cloudTree, members);
  reportUnapprovedKeys(cloudTree, differenceBy(members, trustedMembers, 'memberId'));
  const isRotating = needsRotation || keyId !== knownRing.currentKeyId;
  const recipients = trustedMembers.filter(({ needsRing }) => isRotating || needsRing);
  if (recipients.length === 0) return;

  const namedRing = { ...knownRing, treeName: (await getTreeSettings(tree)).name };
  const ring = isRotating ? addRingKey(namedRing, context.getRandomBytes) : namedRing;
  const rings = [];
  for (const { memberId, publicKey } of recipients) {
    rings.push({ memberId, sealedRing: await sealRingFromAccount(context, ring, publicKey) });
    await context.job.reportProgress(rings.length / recipients.length);
  }
  await context.callEndpoint(PUT_TREE_KEYS, {
    treeId,
    previousKeyId: keyId,
    keyId: ring.currentKeyId,
    rings,
  });
}
