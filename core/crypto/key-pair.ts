import { ed25519, ed25519_hasher, x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { fromByteArray, toByteArray } from 'base64-js';
import { createAssociatedData, KEY_BYTES } from './cipher';

const SAFETY_CODE_GROUPS = 6;
const DIGITS_PER_GROUP = 5;

/** An account's X25519 keys. */
export interface KeyPair {
  privateKey: Uint8Array;
  /** Base64. */
  publicKey: string;
}

export function createKeyPair(privateKey: Uint8Array): KeyPair {
  return { privateKey, publicKey: fromByteArray(x25519.getPublicKey(privateKey)) };
}

/** Maps `seed` to a valid public key whose private key cannot be computed. */
export function hashToPublicKey(seed: Uint8Array): string {
  return fromByteArray(ed25519.utils.toMontgomery(ed25519_hasher.hashToCurve(seed).toBytes()));
}

/** Derives the AES key that only the holders of `keyPair` and of `otherPublicKey` can compute. */
export function deriveSharedKey(keyPair: KeyPair, otherPublicKey: string): Uint8Array {
  const sharedSecret = x25519.getSharedSecret(keyPair.privateKey, toByteArray(otherPublicKey));
  return hkdf(sha256, sharedSecret, undefined, createAssociatedData('sharedKey'), KEY_BYTES);
}

/** Returns digits that two people can compare by telephone to verify `publicKey`. */
export function getSafetyCode(publicKey: string): string {
  const digest = new DataView(sha256(toByteArray(publicKey)).buffer);
  return Array.from({ length: SAFETY_CODE_GROUPS }, (_, index) =>
    String(digest.getUint32(index * 4) % 10 ** DIGITS_PER_GROUP).padStart(DIGITS_PER_GROUP, '0'),
  ).join(' ');
}
