import { sql } from 'kysely';
import type { Database } from '../database/connection';

export const EVENT_CHANNEL = 'kinbough_events';

/** What servers tell each other through PostgreSQL. */
export type ServerEvent =
  | { type: 'batch'; treeId: string; sequence: number }
  | { type: 'account'; email: string }
  /** Without `sessionId`, all sessions of the account ended. */
  | { type: 'signOut'; email: string; sessionId?: string };

/** Inside a transaction, the event is delivered on commit and dropped on rollback. */
export async function publishEvent(database: Database, event: ServerEvent): Promise<void> {
  await sql`SELECT pg_notify(${EVENT_CHANNEL}, ${JSON.stringify(event)})`.execute(database);
}

/** Tells the devices of a tree's members and invitees to read their account again. */
export async function notifyMembers(database: Database, treeId: string): Promise<void> {
  const members = await database
    .selectFrom('members')
    .select('email')
    .where('treeId', '=', treeId)
    .where('status', '!=', 'removed')
    .execute();
  for (const { email } of members) await publishEvent(database, { type: 'account', email });
}
