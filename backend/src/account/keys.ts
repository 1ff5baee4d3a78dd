import { createHmac } from 'node:crypto';
import { hashToPublicKey } from '@kinbough/core/crypto/key-pair';
import type { AccountKeys } from '@kinbough/core/protocol/account';
import type { Database } from '../database/connection';

export async function findAccountKeys(
  database: Database,
  email: string,
): Promise<AccountKeys | undefined> {
  const user = await database
    .selectFrom('users')
    .select('keys')
    .where('email', '=', email)
    .executeTakeFirst();
  return user?.keys ?? undefined;
}

/** Returns a stable public key for `email`. Nobody, this server included, knows its private key. */
export async function getDecoyPublicKey(database: Database, email: string): Promise<string> {
  const { value: seed } = await database
    .selectFrom('serverValues')
    .select('value')
    .where('name', '=', 'decoySeed')
    .executeTakeFirstOrThrow();
  return hashToPublicKey(createHmac('sha256', seed).update(email).digest());
}
