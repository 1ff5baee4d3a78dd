import {
  DELETE_ACCOUNT,
  GET_ACCOUNT_KEYS,
  LIST_DEVICES,
  PUT_ACCOUNT_KEYS,
  SIGN_OUT_DEVICE,
} from '@kinbough/core/protocol/account';
import { createApiError } from '@kinbough/core/protocol/api-error';
import { sql } from 'kysely';
import { revokeSessions } from '../auth/sessions';
import { getDate, type ServerContext } from '../context';
import type { Router } from '../http/router';
import { removeMember } from '../sharing/members';
import { notifyMembers, publishEvent } from '../sync/events';
import { listMemberships } from '../trees/access';
import { findAccountKeys } from './keys';

export function registerAccountRoutes(router: Router, context: ServerContext): void {
  const { database } = context;

  router.addRoute(GET_ACCOUNT_KEYS, async (_input, { email }) => ({
    keys: await findAccountKeys(database, email),
  }));

  router.addRoute(PUT_ACCOUNT_KEYS, ({ keys, previousPublicKey = '' }, { userId, email }) =>
    database.transaction().execute(async (transaction) => {
      await transaction
        .updateTable('users')
        .set({ keys })
        .where('id', '=', userId)
        .where(sql`coalesce(keys->>'publicKey', '')`, '=', previousPublicKey)
        .returning('id')
        .executeTakeFirstOrThrow(() => createApiError('accountKeyChanged'));
      await publishEvent(transaction, { type: 'account', email });
      for (const { treeId, status } of await listMemberships(transaction, email)) {
        if (status === 'active') await notifyMembers(transaction, treeId);
      }
    }),
  );

  router.addRoute(LIST_DEVICES, async (_input, { userId }) => {
    const sessions = await database
      .selectFrom('sessions')
      .select(['id as sessionId', 'deviceName', 'lastSeenAt'])
      .where('userId', '=', userId)
      .where('expiresAt', '>', getDate(context))
      .orderBy('lastSeenAt', 'desc')
      .execute();
    return sessions.map((session) => ({ ...session, lastSeenAt: session.lastSeenAt.getTime() }));
  });

  router.addRoute(SIGN_OUT_DEVICE, ({ sessionId }, caller) =>
    revokeSessions(database, caller, sessionId),
  );

  router.addRoute(DELETE_ACCOUNT, (_input, caller) =>
    database.transaction().execute(async (transaction) => {
      for (const membership of await listMemberships(transaction, caller.email)) {
        if (membership.status !== 'active') continue;
        if (membership.role === 'owner') throw createApiError('ownsTrees');
        await removeMember(transaction, membership.treeId, membership.memberId);
      }
      await revokeSessions(transaction, caller);
      await transaction.deleteFrom('members').where('email', '=', caller.email).execute();
      await transaction.deleteFrom('signInCodes').where('email', '=', caller.email).execute();
      await transaction.deleteFrom('users').where('id', '=', caller.userId).execute();
    }),
  );
}
