import { concatBytes } from '@noble/hashes/utils.js';
import { UserError } from '../../i18n/user-error';
import { createChunkDecoder, type GedcomEncoding } from '../encodings';
import { MAX_RECORD_LENGTH } from '../limits';
import { joinSplitCharacters, MAX_CONC_PREFIX_BYTES } from './split-characters';

/** The bytes of a GEDCOM file. They can be read more than once. */
export interface ByteSource {
  size: number;
  readChunks(): AsyncIterable<Uint8Array>;
}

export interface RecordTextBatch {
  /** Each text runs from a level-0 line to the next, line ends included. */
  texts: string[];
  /** The share of the file read so far, from 0 to 1. */
  fraction: number;
}

const RECORD_START = /[\r\n][ \t\xa0\ufeff]*0[ \t\xa0]+[@\w]/g;
const MAX_CACHED_BYTES = 16 * 1024 * 1024;

async function* readTextChunks(
  source: ByteSource,
  encoding: GedcomEncoding,
  replacesInvalidBytes: boolean,
): AsyncGenerator<{ text: string; fraction: number }> {
  const decodeChunk = createChunkDecoder(encoding, replacesInvalidBytes);
  // The end of each chunk waits for the next, so that a split character is seen whole.
  let heldBytes: Uint8Array = new Uint8Array(0);
  let byteCount = 0;
  for await (const chunk of source.readChunks()) {
    const bytes = concatBytes(heldBytes, chunk);
    if (encoding === 'utf-8') joinSplitCharacters(bytes);
    const heldIndex = Math.max(0, bytes.length - MAX_CONC_PREFIX_BYTES);
    heldBytes = bytes.subarray(heldIndex);
    byteCount += chunk.length;
    yield {
      text: decodeChunk(bytes.subarray(0, heldIndex), false),
      fraction: byteCount / source.size,
    };
  }
  yield { text: decodeChunk(heldBytes, true), fraction: 1 };
}

/** Streams the text of each level-0 record. */
export async function* readRecordTexts(
  source: ByteSource,
  encoding: GedcomEncoding,
  replacesInvalidBytes = false,
): AsyncGenerator<RecordTextBatch> {
  let remainder = '';
  for await (const chunk of readTextChunks(source, encoding, replacesInvalidBytes)) {
    const text = remainder + chunk.text;
    const texts: string[] = [];
    let start = 0;
    for (let match = RECORD_START.exec(text); match; match = RECORD_START.exec(text)) {
      texts.push(text.slice(start, match.index + 1));
      start = match.index + 1;
    }
    remainder = text.slice(start);
    if (remainder.length > MAX_RECORD_LENGTH)
      throw new UserError('gedcom:recordTooLarge', { limit: MAX_RECORD_LENGTH });
    yield { texts, fraction: chunk.fraction };
  }
  yield { texts: [remainder], fraction: 1 };
}

/** Returns a function that runs `readRecordTexts`. Only the first complete run decodes a small file. */
export function createRecordTextReader(
  source: ByteSource,
  encoding: GedcomEncoding,
  replacesInvalidBytes?: boolean,
): () => AsyncIterable<RecordTextBatch> {
  let cachedBatches: RecordTextBatch[] | undefined;
  return async function* () {
    if (cachedBatches) return yield* cachedBatches;
    const batches: RecordTextBatch[] | undefined = source.size <= MAX_CACHED_BYTES ? [] : undefined;
    for await (const batch of readRecordTexts(source, encoding, replacesInvalidBytes)) {
      batches?.push(batch);
      yield batch;
    }
    cachedBatches = batches;
  };
}
