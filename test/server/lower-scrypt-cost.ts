import { vi } from 'vitest';

// The server tests hash hundreds of codes and passwords. secrets.test.ts covers the real cost.
vi.mock('node:crypto', async (importOriginal) => {
  const crypto = await importOriginal();
  return {
    ...crypto,
    scrypt: (password, salt, byteCount, options, callback) =>
      crypto.scrypt(password, salt, byteCount, { ...options, N: 2 ** 10 }, callback),
  };
});
