import { pbkdf2Sync, randomBytes } from 'node:crypto';
import { nodeCipher } from '@kinbough/dev/node/node-cipher';
import { describe, expect, it } from 'vitest';
import { createJob } from '../jobs/job';
import { createKeyPair, getSafetyCode } from './key-pair';
import { addRingKey, openRing, sealRing } from './key-ring';
import { derivePassphraseKey, unwrapKeyPair, wrapKeyPair } from './passphrase';

const getRandomBytes = (byteCount) => new Uint8Array(randomBytes(byteCount));
const [owner, member, otherUser] = [1, 2, 3].map(() => createKeyPair(getRandomBytes(32)));

describe('a passphrase', () => {
  it('gives the PBKDF2 key of 200,000 iterations, however a keyboard composes its accents', async () => {
    const salt = getRandomBytes(16);
    const expectedKey = pbkdf2Sync('caf\u00e9 au lait', salt, 200_000, 32, 'sha256');
    expect(await derivePassphraseKey('cafe\u0301 au lait', salt, createJob())).toEqual(
      new Uint8Array(expectedKey),
    );
  });

  it('that is wrong does not unwrap the key', async () => {
    const keys = await wrapKeyPair(
      { cipher: nodeCipher, getRandomBytes },
      owner,
      'right',
      createJob(),
    );
    await expect(unwrapKeyPair(nodeCipher, keys, 'wrong', createJob())).rejects.toThrow(
      'wrongPassphrase',
    );
  });
});

describe('a sealed ring', async () => {
  const ring = addRingKey({ treeId: 'tree', treeName: 'Silva', keys: {} }, getRandomBytes);
  const sealedRing = await sealRing(nodeCipher, ring, owner, member.publicKey);

  it('opens for its recipient', async () => {
    expect(await openRing(nodeCipher, 'tree', sealedRing, member)).toEqual(ring);
  });

  it.each([
    ['another recipient', 'tree', sealedRing, otherUser],
    ['another tree', 'other', sealedRing, member],
    ['another sender', 'tree', { ...sealedRing, senderPublicKey: otherUser.publicKey }, member],
  ])('does not open for %s', async (_name, treeId, candidate, recipient) => {
    await expect(openRing(nodeCipher, treeId, candidate, recipient)).rejects.toThrow();
  });
});

it('a safety code is 30 digits that depend on the key', () => {
  expect(getSafetyCode(owner.publicKey)).toMatch(/^(\d{5} ){5}\d{5}$/);
  expect(getSafetyCode(owner.publicKey)).not.toBe(getSafetyCode(member.publicKey));
});
