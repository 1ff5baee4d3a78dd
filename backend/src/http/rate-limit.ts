import { createApiError } from '@kinbough/core/protocol/api-error';
import { sql } from 'kysely';
import { hashToken } from '../auth/secrets';
import { getDate, type ServerContext } from '../context';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

function getCounterKey(limit: RateLimit, subject: string): string {
  return hashToken(`${limit.name}:${subject}`);
}

/**
 * Counts one attempt by `subject`, such as an e-mail or IP address. Counters live in PostgreSQL,
 * so that all servers share them. Call it outside transactions: a rollback must not undo the count.
 * @throws ApiError 429 when the limit is exceeded.
 */
export async function consumeRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const isExpired = sql`rate_limits.expires_at <= ${getDate(context)}`;
  const { attemptCount } = await context.database
    .insertInto('rateLimits')
    .values({
      key: getCounterKey(limit, subject),
      attemptCount: 1,
      expiresAt: getDate(context, limit.windowMs),
    })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        attemptCount: sql`CASE WHEN ${isExpired} THEN 1 ELSE rate_limits.attempt_count + 1 END`,
        expiresAt: sql`CASE WHEN ${isExpired} THEN excluded.expires_at ELSE rate_limits.expires_at END`,
      }),
    )
    .returning('attemptCount')
    .executeTakeFirstOrThrow();
  if (attemptCount > limit.maxCount) throw createApiError('rateLimited');
}

/** Takes back one counted attempt, for limits that count failures only. */
export async function refundRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await context.database
    .updateTable('rateLimits')
    .set({ attemptCount: sql`greatest(attempt_count - 1, 0)` })
    .where('key', '=', getCounterKey(limit, subject))
    .execute();
}
