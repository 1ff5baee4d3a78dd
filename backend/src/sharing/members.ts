import { createApiError } from '@kinbough/core/protocol/api-error';
import type { Member } from '@kinbough/core/protocol/sharing';
import type { Membership } from '@kinbough/core/protocol/trees';
import type { Database } from '../database/connection';
import { notifyMembers } from '../sync/events';

export async function listMembers(
  database: Database,
  { treeId, keyId }: Membership,
  now: Date,
): Promise<Member[]> {
  const rows = await database
    .selectFrom('members')
    .leftJoin('users', 'users.email', 'members.email')
    .select(['members.id as memberId', 'members.email', 'role', 'status'])
    .select(['sealedRing', 'inviteExpiresAt', 'keys'])
    .where('treeId', '=', treeId)
    .orderBy('members.email')
    .execute();
  return rows.map(({ sealedRing, inviteExpiresAt, keys, ...member }): Member => {
    if (member.status !== 'active') {
      const isExpired = inviteExpiresAt !== null && inviteExpiresAt <= now;
      return { ...member, status: isExpired ? 'expired' : member.status, needsRing: false };
    }
    const hasRing =
      sealedRing?.keyId === keyId && sealedRing.recipientPublicKey === keys?.publicKey;
    return { ...member, publicKey: keys?.publicKey, needsRing: !hasRing };
  });
}

/** Ends a collaborator's membership or invite, and asks the owner's device for a new tree key. */
export async function removeMember(
  transaction: Database,
  treeId: string,
  memberId: string,
): Promise<void> {
  await transaction
    .updateTable('trees')
    .set({ needsRotation: true })
    .where('id', '=', treeId)
    .execute();
  // Notifications are sent on commit, and at this point they still include the removed member.
  await notifyMembers(transaction, treeId);
  await transaction
    .updateTable('members')
    .set({ status: 'removed', sealedRing: null, linkRing: null, inviteExpiresAt: null })
    .where('treeId', '=', treeId)
    .where('id', '=', memberId)
    .where('role', '!=', 'owner')
    .returning('id')
    .executeTakeFirstOrThrow(() => createApiError('notFound'));
}
