import { HANDOFF_LIFETIME_MS } from '@kinbough/core/protocol/account';
import type { FastifyInstance } from 'fastify';
import { getDate, type ServerContext } from '../context';
import { discardExpiredDrafts } from '../website/versions';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;
const EXPIRING_TABLES = [
  'signInCodes',
  'sessions',
  'rateLimits',
  'recordsAuthorizations',
  'recordsAccounts',
] as const;

async function deleteExpiredRows(context: ServerContext): Promise<void> {
  for (const table of EXPIRING_TABLES)
    await context.database.deleteFrom(table).where('expiresAt', '<', getDate(context)).execute();
  await context.database
    .deleteFrom('handoffs')
    .where('savedAt', '<', getDate(context, -HANDOFF_LIFETIME_MS))
    .execute();
  await discardExpiredDrafts(context);
}

/** Queries ignore expired rows; this only frees their space. */
export function scheduleCleanup(server: FastifyInstance, context: ServerContext): void {
  const timer = setInterval(() => {
    deleteExpiredRows(context).catch((error: unknown) =>
      server.log.error({ err: error }, 'Cleanup failed'),
    );
  }, CLEANUP_INTERVAL_MS);
  server.addHook('onClose', async () => clearInterval(timer));
}
