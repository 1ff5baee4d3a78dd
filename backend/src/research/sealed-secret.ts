import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { createAssociatedData, NONCE_BYTES, TAG_BYTES } from '@kinbough/core/crypto/cipher';
import type { RecordsSettings } from './settings';

const FORMAT = 'aesgcm1';
const ALGORITHM = 'aes-256-gcm';

/** Binds a secret to its user and service, so it is never sent for another user or to another host. */
function getAssociatedData({ apiUrl }: RecordsSettings, userId: string): Uint8Array {
  return createAssociatedData('recordsSecret', apiUrl, userId);
}

export function sealSecret(settings: RecordsSettings, userId: string, secret: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, settings.tokenKey, nonce);
  cipher.setAAD(getAssociatedData(settings, userId));
  const ciphertext = Buffer.concat([cipher.update(secret, 'utf8'), cipher.final()]);
  const parts = [nonce, ciphertext, cipher.getAuthTag()].map((part) => part.toString('base64'));
  return [FORMAT, ...parts].join('$');
}

/** Returns undefined when authentication fails, as it does after a change of `tokenKey` or `apiUrl`. */
export function openSecret(
  settings: RecordsSettings,
  userId: string,
  sealedSecret: string,
): string | undefined {
  const [format, ...parts] = sealedSecret.split('$');
  if (format !== FORMAT) return undefined;
  const [nonce, ciphertext, tag] = parts.map((part) => Buffer.from(part, 'base64'));
  try {
    const decipher = createDecipheriv(ALGORITHM, settings.tokenKey, nonce, {
      authTagLength: TAG_BYTES,
    });
    decipher.setAAD(getAssociatedData(settings, userId)).setAuthTag(tag);
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString('utf8');
  } catch {
    return undefined;
  }
}
