import { pbkdf2, pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { fromByteArray, toByteArray } from 'base64-js';
import { UserError } from '../i18n/user-error';
import type { Job } from '../jobs/job';
import type { RandomBytes } from '../model/ids';
import type { AccountKeys } from '../protocol/account';
import { createAssociatedData, KEY_BYTES, NewerFormatError, type Cipher } from './cipher';
import { createKeyPair, type KeyPair } from './key-pair';

/** Version 1 is PBKDF2-HMAC-SHA-256 with 200,000 iterations. The server cannot lower the count. */
const KEYS_VERSION = 1;
const ITERATION_COUNT = 200_000;
const CALIBRATION_ITERATION_COUNT = 1000;
const SALT_BYTES = 16;
const TIME_SLICE_MS = 50;
const MAX_ESTIMATED_FRACTION = 0.95;

function estimateDurationMs(): number {
  const startTime = Date.now();
  pbkdf2(sha256, 'password', 'salt', { c: CALIBRATION_ITERATION_COUNT });
  return Math.max(1, Date.now() - startTime) * (ITERATION_COUNT / CALIBRATION_ITERATION_COUNT);
}

/** The library reports no progress, so it is estimated from the time that a few iterations take. */
export async function derivePassphraseKey(
  passphrase: string,
  salt: Uint8Array,
  job: Job,
): Promise<Uint8Array> {
  const estimatedMs = estimateDurationMs();
  const startTime = Date.now();
  const derivation = pbkdf2Async(sha256, passphrase.normalize('NFKC'), salt, {
    c: ITERATION_COUNT,
    dkLen: KEY_BYTES,
    asyncTick: TIME_SLICE_MS,
  });
  for (;;) {
    const timeout = new Promise<void>((resolve) => setTimeout(resolve, TIME_SLICE_MS));
    const key = await Promise.race([derivation, timeout]);
    if (key) return key;
    await job.reportProgress(
      Math.min(MAX_ESTIMATED_FRACTION, (Date.now() - startTime) / estimatedMs),
    );
  }
}

export async function wrapKeyPair(
  { cipher, getRandomBytes }: { cipher: Cipher; getRandomBytes: RandomBytes },
  { privateKey, publicKey }: KeyPair,
  passphrase: string,
  job: Job,
): Promise<AccountKeys> {
  const salt = getRandomBytes(SALT_BYTES);
  const wrappedPrivateKey = await cipher.sealBytes(
    await derivePassphraseKey(passphrase, salt, job),
    privateKey,
    createAssociatedData('privateKey', publicKey),
  );
  return {
    version: KEYS_VERSION,
    publicKey,
    salt: fromByteArray(salt),
    wrappedPrivateKey: fromByteArray(wrappedPrivateKey),
  };
}

export async function unwrapKeyPair(
  cipher: Cipher,
  keys: AccountKeys,
  passphrase: string,
  job: Job,
): Promise<KeyPair> {
  if (keys.version > KEYS_VERSION) throw new NewerFormatError();
  const key = await derivePassphraseKey(passphrase, toByteArray(keys.salt), job);
  try {
    const associatedData = createAssociatedData('privateKey', keys.publicKey);
    return createKeyPair(
      await cipher.openBytes(key, toByteArray(keys.wrappedPrivateKey), associatedData),
    );
  } catch {
    throw new UserError('sync:errors.wrongPassphrase');
  }
}
