import {
  createResearchError,
  isResearchError,
  type RecordsAccount,
} from '@kinbough/core/protocol/research';
import type { FastifyBaseLogger } from 'fastify';
import { getDate, type ServerContext } from '../context';
import { GedcomxClient } from './gedcomx-client';
import { openSecret, sealSecret } from './sealed-secret';
import { ServiceHttp } from './service-http';
import type { RecordsSettings } from './settings';
import type { ResearchTables } from './tables';

/** The service ends every token after a day, or sooner when it is not used. */
const TOKEN_LIFETIME_MS = 24 * 60 * 60 * 1000;

type StoredAccount = ResearchTables['recordsAccounts'] & { accessToken?: string };

export function requireRecordsSettings({ records }: ServerContext): RecordsSettings {
  if (!records) throw createResearchError('noDatabase');
  return records;
}

/** `accessToken` is absent when it has expired or cannot be decrypted. */
async function loadAccount(
  context: ServerContext,
  userId: string,
): Promise<StoredAccount | undefined> {
  const settings = requireRecordsSettings(context);
  const row = await context.database
    .selectFrom('recordsAccounts')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!row || row.expiresAt <= getDate(context)) return row;
  return { ...row, accessToken: openSecret(settings, userId, row.sealedToken) };
}

export async function describeAccount(
  context: ServerContext,
  userId: string,
): Promise<RecordsAccount> {
  if (!context.records) return { status: 'disconnected' };
  const provider = { id: new URL(context.records.apiUrl).hostname, name: context.records.name };
  const account = await loadAccount(context, userId);
  if (!account) return { provider, status: 'disconnected' };
  const status = account.accessToken ? 'connected' : 'expired';
  return { provider, status, displayName: account.displayName ?? undefined };
}

export async function saveAccount(
  context: ServerContext,
  userId: string,
  { accessToken, displayName }: { accessToken: string; displayName?: string },
): Promise<void> {
  const columns = {
    sealedToken: sealSecret(requireRecordsSettings(context), userId, accessToken),
    displayName: displayName ?? null,
    expiresAt: getDate(context, TOKEN_LIFETIME_MS),
  };
  await context.database
    .insertInto('recordsAccounts')
    .values({ ...columns, userId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(columns))
    .execute();
}

/** Runs `callService` with the user's token, and marks the token as expired if the service rejects it. */
export async function callAsUser<Result>(
  context: ServerContext,
  { userId, log }: { userId: string; log: FastifyBaseLogger },
  callService: (client: GedcomxClient) => Promise<Result>,
): Promise<Result> {
  const account = await loadAccount(context, userId);
  if (!account?.accessToken) throw createResearchError('reconnect');
  const { apiUrl } = requireRecordsSettings(context);
  try {
    return await callService(new GedcomxClient(new ServiceHttp(log), apiUrl, account.accessToken));
  } catch (error) {
    if (isResearchError(error, 'reconnect')) {
      await context.database
        .updateTable('recordsAccounts')
        .set({ expiresAt: getDate(context) })
        .where('userId', '=', userId)
        // Another device may have reconnected during the call.
        .where('sealedToken', '=', account.sealedToken)
        .execute();
    }
    throw error;
  }
}
