import { concatBytes } from '@noble/hashes/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';
import { strFromU8, strToU8 } from 'fflate';
import { createAssociatedData, NewerFormatError, type Cipher } from '../crypto/cipher';
import type { KeyRing } from '../crypto/key-ring';
import { JobCancelledError, type Job } from '../jobs/job';
import type { SealedBatch } from '../protocol/sync';
import type { FieldMap } from '../store/fields';
import { isRecordState } from '../store/record-state';
import type { StampedEdit } from '../store/write-edits';
import { compressBytes, decompressBytes } from './compression';

/** The first byte of the plaintext. In version 1 the rest is the deflated JSON of the edits. */
export const BATCH_FORMAT_VERSION = 1;

export interface BatchEdit extends Pick<
  StampedEdit,
  'id' | 'label' | 'clientTime' | 'stamp' | 'states'
> {
  /**
   * The values that the edit replaced on its author's device, by record id. Fields that had no
   * value are left out. Absent in a whole-state upload.
   */
  baseValues?: Record<string, FieldMap>;
}

function isString(value: unknown): value is string {
  return typeof value === 'string';
}

// These run on each record of a whole tree, for which a schema library is too slow.
function isValidEdit({ id, label, clientTime, stamp, states }: BatchEdit): boolean {
  const hasValidHeader = isString(id) && isString(stamp) && Number.isFinite(clientTime);
  return hasValidHeader && (!label || isString(label.textKey)) && states.every(isRecordState);
}

export async function sealBatch(
  cipher: Cipher,
  ring: KeyRing,
  batchId: string,
  edits: BatchEdit[],
  job: Job,
): Promise<SealedBatch> {
  const compressed = await compressBytes(strToU8(JSON.stringify(edits)), job);
  const sealed = await cipher.sealBytes(
    toByteArray(ring.keys[ring.currentKeyId]),
    concatBytes(Uint8Array.of(BATCH_FORMAT_VERSION), compressed),
    createAssociatedData('batch', ring.treeId, batchId),
  );
  return { batchId, keyId: ring.currentKeyId, payload: fromByteArray(sealed) };
}

/**
 * Returns undefined for a batch that is damaged, malformed or sealed for another tree or id.
 * @throws NewerFormatError for an authentic batch in a later format.
 */
export async function openBatch(
  cipher: Cipher,
  ring: KeyRing,
  { batchId, keyId, payload }: SealedBatch,
  job: Job,
): Promise<BatchEdit[] | undefined> {
  try {
    const plaintext = await cipher.openBytes(
      toByteArray(ring.keys[keyId]),
      toByteArray(payload),
      createAssociatedData('batch', ring.treeId, batchId),
    );
    if (plaintext[0] > BATCH_FORMAT_VERSION) throw new NewerFormatError();
    const json = strFromU8(await decompressBytes(plaintext.subarray(1), job));
    const edits = JSON.parse(json) as BatchEdit[];
    return edits.every(isValidEdit) ? edits : undefined;
  } catch (error) {
    if (error instanceof NewerFormatError || error instanceof JobCancelledError) throw error;
    return undefined;
  }
}
