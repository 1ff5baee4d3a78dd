import { createApiError } from '@kinbough/core/protocol/api-error';
import {
  CHANGE_ROLE,
  LIST_MEMBERS,
  REMOVE_MEMBER,
  TRANSFER_OWNERSHIP,
} from '@kinbough/core/protocol/sharing';
import { getDate, type ServerContext } from '../context';
import type { Router } from '../http/router';
import { notifyMembers } from '../sync/events';
import { requireRole, writeToTree } from '../trees/access';
import { transferTreeWebsite } from '../website/ownership';
import { listMembers, removeMember } from './members';

export function registerMemberRoutes(router: Router, context: ServerContext): void {
  const { database } = context;

  router.addRoute(LIST_MEMBERS, async ({ treeId }, caller) => {
    const membership = await requireRole(database, caller, treeId, 'viewer');
    const { needsRotation } = await database
      .selectFrom('trees')
      .select('needsRotation')
      .where('id', '=', treeId)
      .executeTakeFirstOrThrow();
    const members = await listMembers(database, membership, getDate(context));
    return {
      members: members.filter(({ status }) => membership.role === 'owner' || status === 'active'),
      keyId: membership.keyId,
      needsRotation,
    };
  });

  router.addRoute(CHANGE_ROLE, ({ treeId, memberId, role }, caller) =>
    writeToTree(database, caller, treeId, 'owner', async (transaction) => {
      await transaction
        .updateTable('members')
        .set({ role })
        .where('treeId', '=', treeId)
        .where('id', '=', memberId)
        .where('role', '!=', 'owner')
        .where('status', '!=', 'removed')
        .returning('id')
        .executeTakeFirstOrThrow(() => createApiError('notFound'));
      await notifyMembers(transaction, treeId);
    }),
  );

  router.addRoute(REMOVE_MEMBER, ({ treeId, memberId }, caller) =>
    writeToTree(database, caller, treeId, 'viewer', async (transaction, membership) => {
      const isLeaving = memberId === membership.memberId;
      const isOwner = membership.role === 'owner';
      if (isLeaving && isOwner) throw createApiError('ownsTrees');
      if (!isLeaving && !isOwner) throw createApiError('forbidden');
      await removeMember(transaction, treeId, memberId);
    }),
  );

  router.addRoute(TRANSFER_OWNERSHIP, ({ treeId, memberId }, caller) =>
    writeToTree(database, caller, treeId, 'owner', async (transaction, membership) => {
      const members = await listMembers(transaction, membership, getDate(context));
      const successor = members.find((member) => member.memberId === memberId);
      if (successor?.status !== 'active' || successor.needsRing)
        throw createApiError('memberNotReady');
      const update = transaction.updateTable('members');
      await update.set({ role: 'editor' }).where('id', '=', membership.memberId).execute();
      await update.set({ role: 'owner' }).where('id', '=', memberId).execute();
      await transferTreeWebsite(transaction, caller, treeId, successor.email);
      await notifyMembers(transaction, treeId);
    }),
  );
}
