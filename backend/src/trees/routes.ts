import { createApiError } from '@kinbough/core/protocol/api-error';
import {
  CREATE_TREE,
  DELETE_TREE,
  LIST_MEMBERSHIPS,
  PUT_TREE_KEYS,
} from '@kinbough/core/protocol/trees';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { Router } from '../http/router';
import { composeMail, trySendMail } from '../mail/mailer';
import { notifyMembers } from '../sync/events';
import { deleteTreeWebsite } from '../website/ownership';
import { assertCurrentKey, listMemberships, writeToTree } from './access';

async function deleteTreeContents(transaction: Database, treeId: string): Promise<void> {
  await notifyMembers(transaction, treeId);
  await transaction.deleteFrom('batches').where('treeId', '=', treeId).execute();
  await transaction.deleteFrom('media').where('treeId', '=', treeId).execute();
  await transaction
    .deleteFrom('members')
    .where('treeId', '=', treeId)
    .where('status', '=', 'invited')
    .execute();
  await transaction
    .updateTable('members')
    .set({ sealedRing: null })
    .where('treeId', '=', treeId)
    .execute();
  await transaction
    .updateTable('trees')
    .set({ isDeleted: true })
    .where('id', '=', treeId)
    .execute();
}

export function registerTreeRoutes(router: Router, context: ServerContext): void {
  const { database } = context;

  router.addRoute(LIST_MEMBERSHIPS, async (_input, { email }) => ({
    memberships: await listMemberships(database, email),
    serverTime: context.getTime(),
  }));

  router.addRoute(CREATE_TREE, ({ treeId, sealedRing }, { email }) =>
    database.transaction().execute(async (transaction) => {
      await transaction
        .insertInto('trees')
        .values({ id: treeId, keyId: sealedRing.keyId })
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirstOrThrow(() => createApiError('treeExists'));
      await transaction
        .insertInto('members')
        .values({ treeId, email, role: 'owner', status: 'active', sealedRing })
        .execute();
      await notifyMembers(transaction, treeId);
    }),
  );

  router.addRoute(DELETE_TREE, async ({ treeId }, caller, request) => {
    await writeToTree(database, caller, treeId, 'owner', async (transaction) => {
      await deleteTreeContents(transaction, treeId);
      await deleteTreeWebsite(transaction, caller.userId, treeId);
    });
    const collaborators = await database
      .selectFrom('members')
      .innerJoin('users', 'users.email', 'members.email')
      .select(['users.email', 'language'])
      .where('treeId', '=', treeId)
      .where('status', '=', 'active')
      .where('role', '!=', 'owner')
      .execute();
    const mails = collaborators.map(({ email, language }) =>
      composeMail(email, language, 'treeDeleted', { owner: caller.email }),
    );
    await Promise.all(mails.map((mail) => trySendMail(context.mailer, mail, request.log)));
  });

  router.addRoute(PUT_TREE_KEYS, ({ treeId, previousKeyId, keyId, rings }, caller) =>
    writeToTree(database, caller, treeId, 'owner', async (transaction, membership) => {
      assertCurrentKey(membership, previousKeyId);
      if (keyId !== previousKeyId) {
        const hasOwnerRing = rings.some(({ memberId }) => memberId === membership.memberId);
        if (!hasOwnerRing) throw createApiError('invalidRequest');
        await transaction
          .updateTable('trees')
          .set({ keyId, needsRotation: false })
          .where('id', '=', treeId)
          .execute();
      }
      for (const { memberId, sealedRing } of rings) {
        await transaction
          .updateTable('members')
          .set({ sealedRing })
          .where('treeId', '=', treeId)
          .where('id', '=', memberId)
          .where('status', '=', 'active')
          .execute();
      }
      await notifyMembers(transaction, treeId);
    }),
  );
}
