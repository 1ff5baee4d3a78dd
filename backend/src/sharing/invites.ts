import { createApiError } from '@kinbough/core/protocol/api-error';
import type { Invite } from '@kinbough/core/protocol/sharing';
import { getDate, type ServerContext } from '../context';
import type { Database } from '../database/connection';
import { lockTree } from '../trees/access';

export async function listOpenInvites(
  database: Database,
  email: string,
  now: Date,
): Promise<Invite[]> {
  const rows = await database
    .selectFrom('members as invite')
    .innerJoin('members as owner', 'owner.treeId', 'invite.treeId')
    .select(['invite.id as inviteId', 'invite.treeId', 'invite.role', 'owner.email as ownerEmail'])
    .select(['invite.sealedRing', 'invite.linkRing'])
    .where('owner.role', '=', 'owner')
    .where('invite.email', '=', email)
    .where('invite.status', '=', 'invited')
    .where('invite.inviteExpiresAt', '>', now)
    .orderBy('invite.inviteExpiresAt', 'desc')
    .execute();
  return rows.map((row) => ({
    ...row,
    sealedRing: row.sealedRing ?? undefined,
    linkRing: row.linkRing ?? undefined,
  }));
}

/** Runs `write` under the tree's lock if `inviteId` is open and addressed to `email`. */
export function answerInvite(
  context: ServerContext,
  email: string,
  inviteId: string,
  write: (transaction: Database, treeId: string) => Promise<void>,
): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const requireOpenInvite = async (): Promise<Invite> => {
      const invites = await listOpenInvites(transaction, email, getDate(context));
      const invite = invites.find((candidate) => candidate.inviteId === inviteId);
      if (!invite) throw createApiError('inviteUnavailable');
      return invite;
    };
    const { treeId } = await requireOpenInvite();
    await lockTree(transaction, treeId);
    // The invite may have been withdrawn while this transaction waited for the lock.
    await requireOpenInvite();
    await write(transaction, treeId);
  });
}
