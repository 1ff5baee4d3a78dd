import { expect, it } from 'vitest';
import { hashPassword, verifyPassword } from './secrets';

const PASSWORD = 'café password';

/** `PASSWORD` under Python's `hashlib.scrypt` with n=32768, r=8 and p=1. */
const STORED_HASH = 'scrypt1$MDEyMzQ1Njc4OWFiY2RlZg==$LmQBV4U3KT1ngnJUFsc+jxkAN1s/nQ2ikyj1YhPOTBU=';

it('accepts the password of a hash with the full scrypt cost', async () => {
  expect(await verifyPassword(PASSWORD, STORED_HASH)).toBe(true);
});

it('refuses another password', async () => {
  expect(await verifyPassword('cafe password', STORED_HASH)).toBe(false);
});

it('salts each hash', async () => {
  expect(await hashPassword(PASSWORD)).not.toBe(await hashPassword(PASSWORD));
});
