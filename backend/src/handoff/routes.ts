import { GET_HANDOFF, HANDOFF_LIFETIME_MS, PUT_HANDOFF } from '@kinbough/core/protocol/account';
import { getDate, type ServerContext } from '../context';
import type { Router } from '../http/router';

export function registerHandoffRoutes(router: Router, context: ServerContext): void {
  router.addRoute(PUT_HANDOFF, async ({ payload }, { sessionId }) => {
    const columns = { payload, savedAt: getDate(context) };
    await context.database
      .insertInto('handoffs')
      .values({ ...columns, sessionId })
      .onConflict((conflict) => conflict.column('sessionId').doUpdateSet(columns))
      .execute();
  });

  router.addRoute(GET_HANDOFF, async (_input, { userId, sessionId }) => {
    const row = await context.database
      .selectFrom('handoffs')
      .innerJoin('sessions', 'sessions.id', 'handoffs.sessionId')
      .select(['payload', 'deviceName', 'savedAt'])
      .where('userId', '=', userId)
      .where('sessionId', '!=', sessionId)
      .where('savedAt', '>', getDate(context, -HANDOFF_LIFETIME_MS))
      .orderBy('savedAt', 'desc')
      .executeTakeFirst();
    return { handoff: row && { ...row, savedAt: row.savedAt.getTime() } };
  });
}
