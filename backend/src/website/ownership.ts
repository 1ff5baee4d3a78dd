import type { User } from '../auth/sessions';
import type { Database } from '../database/connection';
import { requireRole } from '../trees/access';
import type { WebsiteRow } from './tables';

/** The server does not know local trees. Whoever names one reaches only their own site under that id. */
async function requireOwner(transaction: Database, user: User, treeId: string): Promise<void> {
  const cloudTree = await transaction
    .selectFrom('trees')
    .select('isDeleted')
    .where('id', '=', treeId)
    .forShare()
    .executeTakeFirst();
  if (cloudTree) await requireRole(transaction, user, treeId, 'owner');
}

/**
 * Runs `work` in a transaction that holds the row lock of the user's site for the tree, if there is one.
 * @throws ApiError 403 for a cloud tree that the user does not own.
 */
export function runAsSiteOwner<Result>(
  database: Database,
  user: User,
  treeId: string,
  work: (transaction: Database, website: WebsiteRow | undefined) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await requireOwner(transaction, user, treeId);
    const website = await transaction
      .selectFrom('websites')
      .selectAll()
      .where('userId', '=', user.userId)
      .where('treeId', '=', treeId)
      .forUpdate()
      .executeTakeFirst();
    return work(transaction, website);
  });
}

export async function deleteTreeWebsite(
  transaction: Database,
  userId: string,
  treeId: string,
): Promise<void> {
  await transaction
    .deleteFrom('websites')
    .where('userId', '=', userId)
    .where('treeId', '=', treeId)
    .execute();
}

/** Gives the tree's site to the tree's new owner. */
export async function transferTreeWebsite(
  transaction: Database,
  owner: User,
  treeId: string,
  successorEmail: string,
): Promise<void> {
  const { id: userId } = await transaction
    .selectFrom('users')
    .select('id')
    .where('email', '=', successorEmail)
    .executeTakeFirstOrThrow();
  const successorSites = transaction
    .selectFrom('websites')
    .select('treeId')
    .where('userId', '=', userId);
  await transaction
    .updateTable('websites')
    .set({ userId })
    .where('userId', '=', owner.userId)
    .where('treeId', '=', treeId)
    .where('treeId', 'not in', successorSites)
    .execute();
}
