import { fromByteArray, toByteArray } from 'base64-js';
import { strFromU8, strToU8 } from 'fflate';
import { UserError } from '../i18n/user-error';

export const KEY_BYTES = 32;
export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;

/** AES-256-GCM. Sealed bytes are a random nonce, the ciphertext and the tag. */
export interface Cipher {
  sealBytes(
    key: Uint8Array,
    plaintext: Uint8Array,
    associatedData: Uint8Array,
  ): Promise<Uint8Array>;
  /** Rejects when the key, the bytes or `associatedData` differ from those that were sealed. */
  openBytes(key: Uint8Array, sealed: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array>;
}

/** Authentic data that a later version of the app wrote. */
export class NewerFormatError extends UserError {
  constructor() {
    super('sync:errors.newerFormat');
    this.name = 'NewerFormatError';
  }
}

const SEALED_JSON_VERSION = 1;

/** Binds sealed bytes to their purpose and ids, so that the server cannot swap one for another. */
export function createAssociatedData(purpose: string, ...ids: string[]): Uint8Array {
  return strToU8(['kinbough', purpose, ...ids].join(':'));
}

/** Seals a small value and returns it as base64. */
export async function sealJson(
  cipher: Cipher,
  key: Uint8Array,
  value: unknown,
  associatedData: Uint8Array,
): Promise<string> {
  const plaintext = strToU8(JSON.stringify({ version: SEALED_JSON_VERSION, value }));
  return fromByteArray(await cipher.sealBytes(key, plaintext, associatedData));
}

export async function openJson<Value>(
  cipher: Cipher,
  key: Uint8Array,
  payload: string,
  associatedData: Uint8Array,
): Promise<Value> {
  const plaintext = await cipher.openBytes(key, toByteArray(payload), associatedData);
  const { version, value } = JSON.parse(strFromU8(plaintext)) as { version: number; value: Value };
  if (version > SEALED_JSON_VERSION) throw new NewerFormatError();
  return value;
}
