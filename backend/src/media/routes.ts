import { createApiError } from '@kinbough/core/protocol/api-error';
import { GET_MEDIA, LIST_MEDIA, MAX_MEDIA_BYTES, PUT_MEDIA } from '@kinbough/core/protocol/sync';
import type { ServerContext } from '../context';
import type { Router } from '../http/router';
import { assertCurrentKey, requireRole, writeToTree } from '../trees/access';

export function registerMediaRoutes(router: Router, { database }: ServerContext): void {
  router.addRoute(
    PUT_MEDIA,
    ({ treeId, remoteKey, keyId }, caller, { body }) =>
      writeToTree(database, caller, treeId, 'editor', async (transaction, membership) => {
        if (!Buffer.isBuffer(body)) throw createApiError('invalidRequest');
        assertCurrentKey(membership, keyId);
        // New content gets a new key, so a stored file is never replaced.
        await transaction
          .insertInto('media')
          .values({ treeId, remoteKey, content: body })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      }),
    { bodyLimit: MAX_MEDIA_BYTES },
  );

  router.addRoute(GET_MEDIA, async ({ treeId, remoteKey }, caller) => {
    await requireRole(database, caller, treeId, 'viewer');
    const { content } = await database
      .selectFrom('media')
      .select('content')
      .where('treeId', '=', treeId)
      .where('remoteKey', '=', remoteKey)
      .executeTakeFirstOrThrow(() => createApiError('notFound'));
    return content;
  });

  router.addRoute(LIST_MEDIA, async ({ treeId }, caller) => {
    await requireRole(database, caller, treeId, 'viewer');
    const rows = await database
      .selectFrom('media')
      .select('remoteKey')
      .where('treeId', '=', treeId)
      .execute();
    return rows.map(({ remoteKey }) => remoteKey);
  });
}
