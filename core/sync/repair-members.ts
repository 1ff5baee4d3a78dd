import type { KeyRing } from '../crypto/key-ring';
import {
  CHANGE_ROLE,
  LIST_MEMBERS,
  REMOVE_MEMBER,
  TRANSFER_OWNERSHIP,
  type Member,
} from '../protocol/sharing';
import { readAllRecords } from '../store/tree-reader';
import type { CloudTree } from './cloud-tree';
import { sendInvite } from './invites';
import { findMemberRecord } from './member-records';

/**
 * On the owner's device, after the server was restored from an older dump: repeats the removals,
 * role changes, invites and handover that the log records and the server has forgotten.
 */
export async function repairMembers(cloudTree: CloudTree, ring: KeyRing): Promise<void> {
  const { context, tree, cloudId: treeId } = cloudTree;
  const { members } = await context.callEndpoint(LIST_MEMBERS, { treeId });
  const collaborators = members.filter(
    ({ role, status }) => role !== 'owner' && (status === 'active' || status === 'invited'),
  );
  for (const { email, memberId } of collaborators) {
    const record = await findMemberRecord(context.store, tree, email);
    if (record?.deleted) await context.callEndpoint(REMOVE_MEMBER, { treeId, memberId });
  }

  let successor: Member | undefined;
  for (const record of await readAllRecords(tree, 'memberKey')) {
    if (record.email === context.email) continue;
    const member = collaborators.find(({ email }) => email === record.email);
    const role = record.role === 'owner' ? 'editor' : record.role;
    if (record.role === 'owner') successor = member;
    if (!member) await sendInvite(cloudTree, ring, record.email, role);
    else if (member.role !== role)
      await context.callEndpoint(CHANGE_ROLE, { treeId, memberId: member.memberId, role });
  }
  if (successor?.status === 'active' && !successor.needsRing)
    await context.callEndpoint(TRANSFER_OWNERSHIP, { treeId, memberId: successor.memberId });
}
