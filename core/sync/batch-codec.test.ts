import { randomBytes } from 'node:crypto';
import { nodeCipher } from '@kinbough/dev/node/node-cipher';
import { expect, it } from 'vitest';
import { addRingKey } from '../crypto/key-ring';
import { createJob } from '../jobs/job';
import { openBatch, sealBatch } from './batch-codec';

const ring = addRingKey(
  { treeId: 'tree', treeName: '', keys: {} },
  (count) => new Uint8Array(randomBytes(count)),
);
// The note spans several compression steps.
const fields = { note: `Łódź 👪 ${randomBytes(150_000).toString('hex')}` };
const edits = [
  {
    id: 'edit',
    clientTime: 1,
    stamp: '1',
    states: [{ kind: 'person', id: 'ana', stamp: '1', fields }],
  },
];
const batch = await sealBatch(nodeCipher, ring, 'batch', edits, createJob());

it('a batch opens to the edits that were sealed', async () => {
  expect(await openBatch(nodeCipher, ring, batch, createJob())).toEqual(edits);
});

it.each([
  ['batch id', ring, { ...batch, batchId: 'other' }],
  ['tree', { ...ring, treeId: 'other' }, batch],
  ['key id', ring, { ...batch, keyId: 'other' }],
])('a batch is unreadable under another %s', async (_name, candidateRing, candidateBatch) => {
  expect(await openBatch(nodeCipher, candidateRing, candidateBatch, createJob())).toBeUndefined();
});
