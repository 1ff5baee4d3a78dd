import { randomUUID } from 'node:crypto';
import { createApiError } from '@kinbough/core/protocol/api-error';
import { INVITATIONS_PATH } from '@kinbough/core/protocol/app-links';
import {
  ACCEPT_INVITE,
  CREATE_INVITE,
  DECLINE_INVITE,
  GET_INVITEE_KEY,
  LIST_INVITES,
} from '@kinbough/core/protocol/sharing';
import { findAccountKeys, getDecoyPublicKey } from '../account/keys';
import { getDate, type ServerContext } from '../context';
import { consumeRateLimit, type RateLimit } from '../http/rate-limit';
import type { Router } from '../http/router';
import { composeMail, trySendMail } from '../mail/mailer';
import { notifyMembers } from '../sync/events';
import { requireRole, writeToTree } from '../trees/access';
import { answerInvite, listOpenInvites } from './invites';
import { removeMember } from './members';

const DAY_MS = 24 * 60 * 60 * 1000;
const INVITE_LIFETIME_DAYS = 14;
const INVITES_PER_USER: RateLimit = { name: 'invites', maxCount: 100, windowMs: DAY_MS };
const KEY_LOOKUPS_PER_USER: RateLimit = { name: 'keyLookups', maxCount: 200, windowMs: DAY_MS };

export function registerInviteRoutes(router: Router, context: ServerContext): void {
  const { database } = context;

  router.addRoute(GET_INVITEE_KEY, async ({ treeId, email }, caller) => {
    await requireRole(database, caller, treeId, 'owner');
    await consumeRateLimit(context, KEY_LOOKUPS_PER_USER, caller.userId);
    // The decoy is computed in both cases, so that they take the same time.
    const decoyPublicKey = await getDecoyPublicKey(database, email);
    const keys = await findAccountKeys(database, email);
    return { publicKey: keys?.publicKey ?? decoyPublicKey };
  });

  router.addRoute(CREATE_INVITE, async (input, caller, request) => {
    const { treeId, email, language = caller.language, ...invite } = input;
    await consumeRateLimit(context, INVITES_PER_USER, caller.userId);
    const columns = {
      ...invite,
      id: randomUUID(),
      status: 'invited' as const,
      inviteExpiresAt: getDate(context, INVITE_LIFETIME_DAYS * DAY_MS),
    };
    await writeToTree(database, caller, treeId, 'owner', async (transaction) => {
      await transaction
        .insertInto('members')
        .values({ ...columns, treeId, email })
        .onConflict((conflict) =>
          conflict
            .columns(['treeId', 'email'])
            .doUpdateSet(columns)
            .where('members.status', '!=', 'active'),
        )
        .returning('id')
        .executeTakeFirstOrThrow(() => createApiError('alreadyMember'));
      await notifyMembers(transaction, treeId);
    });
    const mail = composeMail(email, language, 'invite', {
      owner: caller.email,
      link: `${context.appUrl}/${INVITATIONS_PATH}`,
      days: INVITE_LIFETIME_DAYS,
    });
    const isMailSent = await trySendMail(context.mailer, mail, request.log);
    return { inviteId: columns.id, isMailSent };
  });

  router.addRoute(LIST_INVITES, (_input, { email }) =>
    listOpenInvites(database, email, getDate(context)),
  );

  router.addRoute(ACCEPT_INVITE, ({ inviteId, sealedRing }, { email }) =>
    answerInvite(context, email, inviteId, async (transaction, treeId) => {
      await transaction
        .updateTable('members')
        .set({ status: 'active', sealedRing, linkRing: null, inviteExpiresAt: null })
        .where('id', '=', inviteId)
        .execute();
      await notifyMembers(transaction, treeId);
    }),
  );

  router.addRoute(DECLINE_INVITE, ({ inviteId }, { email }) =>
    answerInvite(context, email, inviteId, (transaction, treeId) =>
      removeMember(transaction, treeId, inviteId),
    ),
  );
}
