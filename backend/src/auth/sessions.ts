import type { Language } from '@kinbough/core/i18n/languages';
import { createApiError } from '@kinbough/core/protocol/api-error';
import type { Session, SignOutRequest } from '@kinbough/core/protocol/auth';
import { getDate, type ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { DatabaseSchema } from '../database/schema';
import { publishEvent } from '../sync/events';
import { createToken, hashToken } from './secrets';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * 60 * 1000;
const SESSION_LIFETIME_MS = 180 * 24 * 60 * 60 * 1000;

export interface User {
  userId: string;
  email: string;
}

/** The user and device that a bearer token stands for. */
export interface Caller extends User {
  sessionId: string;
  language: Language;
}

type SessionContext = Pick<ServerContext, 'database' | 'getTime'>;

type Tokens = Pick<Session, 'accessToken' | 'refreshToken'>;

type TokenColumns = Omit<
  DatabaseSchema['sessions'],
  'id' | 'userId' | 'deviceName' | 'previousRefreshHash'
>;

function issueTokens(context: SessionContext): { tokens: Tokens; columns: TokenColumns } {
  const tokens = { accessToken: createToken(), refreshToken: createToken() };
  return {
    tokens,
    columns: {
      accessHash: hashToken(tokens.accessToken),
      accessExpiresAt: getDate(context, ACCESS_TOKEN_LIFETIME_MS),
      refreshHash: hashToken(tokens.refreshToken),
      isConfirmed: false,
      expiresAt: getDate(context, SESSION_LIFETIME_MS),
      lastSeenAt: getDate(context),
    },
  };
}

export async function createSession(
  context: SessionContext,
  { userId, email }: User,
  deviceName: string,
): Promise<Session> {
  const { tokens, columns } = issueTokens(context);
  const { id } = await context.database
    .insertInto('sessions')
    .values({ ...columns, userId, deviceName })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { ...tokens, sessionId: id, email };
}

export async function authenticateToken(
  context: SessionContext,
  accessToken: string,
): Promise<Caller> {
  const accessHash = hashToken(accessToken);
  const row = await context.database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id as sessionId', 'userId', 'email', 'language', 'isConfirmed'])
    .where('accessHash', '=', accessHash)
    .where('accessExpiresAt', '>', getDate(context))
    .executeTakeFirst();
  if (!row) throw createApiError('unauthorized');
  const { isConfirmed, ...caller } = row;
  if (!isConfirmed) {
    await context.database
      .updateTable('sessions')
      .set({ isConfirmed: true })
      .where('accessHash', '=', accessHash)
      .execute();
  }
  return caller;
}

/** Ends one of the user's sessions, or all of them without `sessionId`, and closes their streams. */
export async function revokeSessions(
  database: Database,
  { userId, email }: User,
  sessionId?: string,
): Promise<void> {
  const query = database.deleteFrom('sessions').where('userId', '=', userId);
  await (sessionId ? query.where('id', '=', sessionId) : query).execute();
  await publishEvent(database, { type: 'signOut', email, sessionId });
}

/** Ends the session if `refreshHash` matches. The previous token counts, because a refresh reply can get lost. */
export async function revokeSessionByHash(
  database: Database,
  { sessionId, refreshHash }: SignOutRequest,
): Promise<void> {
  const user = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['userId', 'email'])
    .where('sessions.id', '=', sessionId)
    .where((builder) => builder.or({ refreshHash, previousRefreshHash: refreshHash }))
    .executeTakeFirst();
  if (user) await revokeSessions(database, user, sessionId);
}

/**
 * Replaces both tokens. The previous refresh token works until the device has used the new access
 * token, because the reply can get lost. After that, its use means a stolen copy and ends the session.
 */
export async function rotateSession(
  context: SessionContext,
  sessionId: string,
  refreshToken: string,
): Promise<Session> {
  const presentedHash = hashToken(refreshToken);
  const session = await context.database.transaction().execute(async (transaction) => {
    const row = await transaction
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['userId', 'email', 'refreshHash', 'previousRefreshHash', 'isConfirmed'])
      .where('sessions.id', '=', sessionId)
      .where('expiresAt', '>', getDate(context))
      .forUpdate('sessions')
      .executeTakeFirst();
    if (!row) return undefined;
    const isPreviousToken = presentedHash === row.previousRefreshHash;
    if (presentedHash !== row.refreshHash && !isPreviousToken) return undefined;
    if (isPreviousToken && row.isConfirmed) {
      await revokeSessions(transaction, row, sessionId);
      return undefined;
    }
    const { tokens, columns } = issueTokens(context);
    await transaction
      .updateTable('sessions')
      .set({ ...columns, previousRefreshHash: presentedHash })
      .where('id', '=', sessionId)
      .execute();
    return { ...tokens, sessionId, email: row.email };
  });
  if (!session) throw createApiError('unauthorized');
  return session;
}
