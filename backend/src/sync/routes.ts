import { createApiError } from '@kinbough/core/protocol/api-error';
import {
  MAX_BATCH_BYTES,
  PULL_BATCHES,
  PUSH_BATCH,
  type Cursor,
  type StoredBatch,
} from '@kinbough/core/protocol/sync';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { Router } from '../http/router';
import { assertCurrentKey, requireRole, writeToTree } from '../trees/access';
import { publishEvent } from './events';

const PAGE_MAX_BATCHES = 200;
const PAGE_TARGET_BYTES = 512 * 1024;

async function findSequence(
  database: Database,
  treeId: string,
  batchId: string,
): Promise<number | undefined> {
  const batch = await database
    .selectFrom('batches')
    .select('sequence')
    .where('treeId', '=', treeId)
    .where('id', '=', batchId)
    .executeTakeFirst();
  return batch?.sequence;
}

/** A cursor that is not in the log means that the database was restored from an older dump. */
async function assertCursor(database: Database, treeId: string, cursor: Cursor): Promise<void> {
  const sequence = cursor.sinceBatchId
    ? await findSequence(database, treeId, cursor.sinceBatchId)
    : 0;
  if (sequence !== cursor.since) throw createApiError('cursorMismatch');
}

/** Reads batches after `since` up to `lastSequence`, ending with the one that fills the page. */
async function readPage(
  database: Database,
  treeId: string,
  since: number,
  lastSequence: number,
): Promise<StoredBatch[]> {
  if (since >= lastSequence) return [];
  const precedingBytes = sql<number>`sum(length(payload)) OVER (ORDER BY sequence) - length(payload)`;
  const candidates = database
    .selectFrom('batches')
    .select(['id', 'sequence', 'keyId', 'authorId', 'payload', precedingBytes.as('precedingBytes')])
    .where('treeId', '=', treeId)
    .where('sequence', '>', since)
    .where('sequence', '<=', Math.min(lastSequence, since + PAGE_MAX_BATCHES));
  const rows = await database
    .selectFrom(candidates.as('batch'))
    .leftJoin('users', 'users.id', 'batch.authorId')
    .select(['batch.id as batchId', 'sequence', 'keyId', 'payload', 'email'])
    .where('precedingBytes', '<', PAGE_TARGET_BYTES)
    .orderBy('sequence')
    .execute();
  return rows.map(({ email, payload, ...batch }) => ({
    ...batch,
    authorEmail: email ?? undefined,
    payload: Buffer.from(payload).toString('base64'),
  }));
}

export function registerSyncRoutes(router: Router, { database }: ServerContext): void {
  router.addRoute(
    PUSH_BATCH,
    ({ treeId, batchId, keyId, payload, ...cursor }, caller) =>
      writeToTree(database, caller, treeId, 'editor', async (transaction, membership) => {
        await assertCursor(transaction, treeId, cursor);
        const existingSequence = await findSequence(transaction, treeId, batchId);
        if (existingSequence) return { sequence: existingSequence };
        assertCurrentKey(membership, keyId);
        const sequence = membership.lastSequence + 1;
        await transaction
          .insertInto('batches')
          .values({
            treeId,
            sequence,
            id: batchId,
            keyId,
            authorId: caller.userId,
            payload: Buffer.from(payload, 'base64'),
          })
          .execute();
        await transaction
          .updateTable('trees')
          .set({ lastSequence: sequence })
          .where('id', '=', treeId)
          .execute();
        await publishEvent(transaction, { type: 'batch', treeId, sequence });
        return { sequence };
      }),
    // Base64 adds a third.
    { bodyLimit: MAX_BATCH_BYTES * 1.5 },
  );

  router.addRoute(PULL_BATCHES, async ({ treeId, ...cursor }, caller) => {
    const membership = await requireRole(database, caller, treeId, 'viewer');
    await assertCursor(database, treeId, cursor);
    // Stopping at `lastSequence` keeps out batches under a key newer than the membership's ring.
    const batches = await readPage(database, treeId, cursor.since, membership.lastSequence);
    return { batches, membership };
  });
}
