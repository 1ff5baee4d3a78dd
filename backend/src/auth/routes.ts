import { createApiError } from '@kinbough/core/protocol/api-error';
import { SIGN_IN_LINK_PATH } from '@kinbough/core/protocol/app-links';
import { LOG_IN, LOG_OUT, REFRESH_SESSION, REQUEST_EMAIL_LINK } from '@kinbough/core/protocol/auth';
import type { ServerContext } from '../context';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../http/rate-limit';
import type { Router } from '../http/router';
import { composeMail, trySendMail } from '../mail/mailer';
import { hashPassword, verifyPassword } from './secrets';
import {
  createSession,
  revokeSessionByHash,
  revokeSessions,
  rotateSession,
  type User,
} from './sessions';
import { CODE_LIFETIME_MINUTES, issueCode, redeemCode } from './sign-in-codes';

const windowMs = 15 * 60 * 1000;
const MAILS_PER_ADDRESS: RateLimit = { name: 'mailsPerAddress', maxCount: 5, windowMs };
const MAILS_PER_IP: RateLimit = { name: 'mailsPerIp', maxCount: 100, windowMs };
const CODE_FAILURES: RateLimit = { name: 'codeFailures', maxCount: 10, windowMs };
const PASSWORD_FAILURES: RateLimit = { name: 'passwordFailures', maxCount: 10, windowMs };
const FAILURES_PER_IP: RateLimit = { name: 'failuresPerIp', maxCount: 100, windowMs };

async function authenticatePassword(
  { database }: ServerContext,
  email: string,
  password: string,
): Promise<User> {
  const user = await database
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  const isCorrect = await verifyPassword(password, user?.passwordHash);
  if (!user || !isCorrect) throw createApiError('wrongPassword');
  return { userId: user.id, email };
}

/** Accounts and passwords are created only here, so nobody can claim an address before its owner. */
async function authenticateCode(
  context: ServerContext,
  email: string,
  code: string,
  newPassword?: string,
): Promise<User> {
  const language = await redeemCode(context, email, code);
  const passwordHash = newPassword ? await hashPassword(newPassword) : undefined;
  return context.database.transaction().execute(async (transaction) => {
    const user = await transaction
      .insertInto('users')
      .values({ email, language, passwordHash })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ language, passwordHash }))
      .returning(['id as userId', 'email'])
      .executeTakeFirstOrThrow();
    if (passwordHash) await revokeSessions(transaction, user);
    return user;
  });
}

export function registerAuthRoutes(router: Router, context: ServerContext): void {
  router.addPublicRoute(REQUEST_EMAIL_LINK, async ({ email, purpose, language }, request) => {
    await consumeRateLimit(context, MAILS_PER_IP, request.ip);
    await consumeRateLimit(context, MAILS_PER_ADDRESS, email);
    const code = await issueCode(context, email, language);
    const mail = composeMail(email, language, purpose, {
      code,
      link: `${context.appUrl}/${SIGN_IN_LINK_PATH}#${new URLSearchParams({ email, code })}`,
      minutes: CODE_LIFETIME_MINUTES,
    });
    const isMailSent = await trySendMail(context.mailer, mail, request.log);
    if (!isMailSent) throw createApiError('mailFailure');
  });

  router.addPublicRoute(LOG_IN, async (input, request) => {
    const { email, password = '', code, newPassword, deviceName } = input;
    const addressLimit = code ? CODE_FAILURES : PASSWORD_FAILURES;
    await consumeRateLimit(context, FAILURES_PER_IP, request.ip);
    await consumeRateLimit(context, addressLimit, email);
    const user = code
      ? await authenticateCode(context, email, code, newPassword)
      : await authenticatePassword(context, email, password);
    await refundRateLimit(context, FAILURES_PER_IP, request.ip);
    await refundRateLimit(context, addressLimit, email);
    return createSession(context, user, deviceName);
  });

  router.addPublicRoute(REFRESH_SESSION, ({ sessionId, refreshToken }) =>
    rotateSession(context, sessionId, refreshToken),
  );

  router.addPublicRoute(LOG_OUT, (input) => revokeSessionByHash(context.database, input));
}
