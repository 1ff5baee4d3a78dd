import { fromByteArray } from 'base64-js';
import { IdGenerator, type RandomBytes } from '../model/ids';
import type { SealedRing } from '../protocol/trees';
import { createAssociatedData, KEY_BYTES, openJson, sealJson, type Cipher } from './cipher';
import { deriveSharedKey, type KeyPair } from './key-pair';

/** Every key that a tree has had. */
export interface KeyRing {
  treeId: string;
  /** The name when the ring was sealed, for invitations and trees that are still downloading. */
  treeName: string;
  currentKeyId: string;
  /** Base64 keys by id. */
  keys: Record<string, string>;
}

/** Returns `ring` with a new random key as its current one. */
export function addRingKey(
  ring: Omit<KeyRing, 'currentKeyId'>,
  getRandomBytes: RandomBytes,
): KeyRing {
  const keyId = new IdGenerator(getRandomBytes).createUuid();
  const key = fromByteArray(getRandomBytes(KEY_BYTES));
  return { ...ring, currentKeyId: keyId, keys: { ...ring.keys, [keyId]: key } };
}

export async function sealRing(
  cipher: Cipher,
  ring: KeyRing,
  sender: KeyPair,
  recipientPublicKey: string,
): Promise<SealedRing> {
  const payload = await sealJson(
    cipher,
    deriveSharedKey(sender, recipientPublicKey),
    ring,
    createAssociatedData('ring', ring.treeId, sender.publicKey, recipientPublicKey),
  );
  return {
    keyId: ring.currentKeyId,
    senderPublicKey: sender.publicKey,
    recipientPublicKey,
    payload,
  };
}

/** Success proves that the holder of `senderPublicKey` sealed the ring for this tree and recipient. */
export async function openRing(
  cipher: Cipher,
  treeId: string,
  { senderPublicKey, payload }: SealedRing,
  recipient: KeyPair,
): Promise<KeyRing> {
  return openJson(
    cipher,
    deriveSharedKey(recipient, senderPublicKey),
    payload,
    createAssociatedData('ring', treeId, senderPublicKey, recipient.publicKey),
  );
}

export function sealLinkRing(cipher: Cipher, ring: KeyRing, secret: Uint8Array): Promise<string> {
  return sealJson(cipher, secret, ring, createAssociatedData('linkRing', ring.treeId));
}

export function openLinkRing(
  cipher: Cipher,
  treeId: string,
  linkRing: string,
  secret: Uint8Array,
): Promise<KeyRing> {
  return openJson(cipher, secret, linkRing, createAssociatedData('linkRing', treeId));
}
