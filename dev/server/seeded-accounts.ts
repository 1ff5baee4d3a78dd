import { randomBytes } from 'node:crypto';
import { createSession, type User } from '@kinbough/backend/auth/sessions';
import type { ServerContext } from '@kinbough/backend/context';
import { createKeyPair, type KeyPair } from '@kinbough/core/crypto/key-pair';
import { LOG_IN } from '@kinbough/core/protocol/auth';
import type { Transport } from '@kinbough/core/protocol/http-transport';
import type { Account } from '@kinbough/core/sync/account';
import { openNodeAccount } from '../node/node-account';

// Passwords and passphrases are slow to check by design, so these accounts are written straight to the database.

export type SeedContext = Pick<ServerContext, 'database' | 'getTime'>;

export interface SeededUser extends User {
  keyPair?: KeyPair;
}

/** Adds a user, by default with a key pair that no passphrase opens. */
export async function seedUser(
  { database }: SeedContext,
  { name = 'user', hasKeys = true } = {},
): Promise<SeededUser> {
  const email = `${name}-${randomBytes(4).toString('hex')}@example.com`;
  const keyPair = hasKeys ? createKeyPair(new Uint8Array(randomBytes(32))) : undefined;
  const keys = keyPair && {
    version: 1,
    publicKey: keyPair.publicKey,
    salt: 'AAAA',
    wrappedPrivateKey: 'AAAA',
  };
  const { id } = await database
    .insertInto('users')
    .values({ email, keys, language: 'en' })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { userId: id, email, keyPair };
}

/** Returns `user`'s account as it is on a newly signed-in and unlocked device. */
export async function openSeededAccount(
  context: SeedContext,
  user: SeededUser,
  transport: Transport,
): Promise<Account> {
  const account = await openNodeAccount((endpoint, input, options) =>
    endpoint.path === LOG_IN.path
      ? (createSession(context, user, 'Node') as Promise<never>)
      : transport(endpoint, input, options),
  );
  await account.logIn({ email: user.email, password: '' });
  await account.storeKeyPair(user.keyPair);
  return account;
}
