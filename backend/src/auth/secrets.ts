import { createHash, randomBytes, scrypt, timingSafeEqual } from 'node:crypto';

const HASH_FORMAT = 'scrypt1';
const HASH_BYTES = 32;
const SALT_BYTES = 16;
const SCRYPT_OPTIONS = { N: 2 ** 15, r: 8, p: 1, maxmem: 64 * 1024 * 1024 };

export function createToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Hashes a value that is too random to guess. Use `hashPassword` for anything that people type. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

function deriveHash(password: string, salt: Buffer): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    scrypt(password.normalize('NFKC'), salt, HASH_BYTES, SCRYPT_OPTIONS, (error, hash) =>
      error ? reject(error) : resolve(hash),
    );
  });
}

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(SALT_BYTES);
  const hash = await deriveHash(password, salt);
  return [HASH_FORMAT, salt.toString('base64'), hash.toString('base64')].join('$');
}

/** Takes as long without a `storedHash` as with one, so timing does not reveal who has an account. */
export async function verifyPassword(
  password: string,
  storedHash: string | null | undefined,
): Promise<boolean> {
  const [format, salt = '', expectedHash = ''] = storedHash?.split('$') ?? [];
  const hash = await deriveHash(password, Buffer.from(salt, 'base64'));
  return format === HASH_FORMAT && timingSafeEqual(hash, Buffer.from(expectedHash, 'base64'));
}
