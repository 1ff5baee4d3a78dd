import { createApiError } from '@kinbough/core/protocol/api-error';
import type { Membership } from '@kinbough/core/protocol/trees';
import type { Role } from '@kinbough/core/store/tree-rows';
import type { User } from '../auth/sessions';
import type { Database } from '../database/connection';

const ROLE_RANKS: Record<Role, number> = { viewer: 0, editor: 1, owner: 2 };

/** Lists the present and past memberships of `email`, optionally in one tree. Open invites are not among them. */
export async function listMemberships(
  database: Database,
  email: string,
  treeId?: string,
): Promise<Membership[]> {
  const query = database
    .selectFrom('members')
    .innerJoin('trees', 'trees.id', 'members.treeId')
    .select(['treeId', 'members.id as memberId', 'role', 'status', 'sealedRing'])
    .select(['keyId', 'lastSequence', 'isDeleted'])
    .where('email', '=', email)
    .where('status', '!=', 'invited');
  const rows = await (treeId ? query.where('treeId', '=', treeId) : query).execute();
  return rows.map(({ isDeleted, status, sealedRing, ...row }): Membership => {
    if (status === 'removed') return { ...row, status, keyId: '', lastSequence: 0 };
    return {
      ...row,
      status: isDeleted ? 'deleted' : 'active',
      sealedRing: sealedRing ?? undefined,
    };
  });
}

/** @throws ApiError 403, alike for a tree that does not exist and one that the user is not in. */
export async function requireRole(
  database: Database,
  user: User,
  treeId: string,
  minimumRole: Role,
): Promise<Membership> {
  const [membership] = await listMemberships(database, user.email, treeId);
  if (membership?.status !== 'active') throw createApiError('notMember');
  if (ROLE_RANKS[membership.role] < ROLE_RANKS[minimumRole]) throw createApiError('forbidden');
  return membership;
}

export async function lockTree(transaction: Database, treeId: string): Promise<void> {
  await transaction.selectFrom('trees').select('id').where('id', '=', treeId).forUpdate().execute();
}

/**
 * Runs `write` in a transaction that holds the tree's row lock. Writes to one tree therefore commit
 * in order, and the role cannot change between the check and the commit.
 */
export function writeToTree<Result>(
  database: Database,
  user: User,
  treeId: string,
  minimumRole: Role,
  write: (transaction: Database, membership: Membership) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await lockTree(transaction, treeId);
    return write(transaction, await requireRole(transaction, user, treeId, minimumRole));
  });
}

export function assertCurrentKey(membership: Membership, keyId: string): void {
  if (keyId !== membership.keyId) throw createApiError('staleKey');
}
