import { concatBytes } from '@noble/hashes/utils.js';
import { Deflate, Inflate } from 'fflate';
import type { Job } from '../jobs/job';

const DEFLATE_STEP_BYTES = 64 * 1024;
const INFLATE_STEP_BYTES = 16 * 1024;
const MAX_OUTPUT_BYTES = 128 * 1024 * 1024;

async function runStream(
  stream: Deflate | Inflate,
  input: Uint8Array,
  stepBytes: number,
  job: Job,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let outputLength = 0;
  stream.ondata = (chunk) => {
    chunks.push(chunk);
    outputLength += chunk.length;
  };
  for (let offset = 0; offset < input.length; offset += stepBytes) {
    stream.push(input.subarray(offset, offset + stepBytes), offset + stepBytes >= input.length);
    if (outputLength > MAX_OUTPUT_BYTES)
      throw new RangeError(`Output exceeds ${MAX_OUTPUT_BYTES} bytes`);
    await job.reportProgress(offset / input.length);
  }
  return concatBytes(...chunks);
}

export function compressBytes(bytes: Uint8Array, job: Job): Promise<Uint8Array> {
  return runStream(new Deflate({ level: 1, mem: 4 }), bytes, DEFLATE_STEP_BYTES, job);
}

export function decompressBytes(bytes: Uint8Array, job: Job): Promise<Uint8Array> {
  return runStream(new Inflate(), bytes, INFLATE_STEP_BYTES, job);
}
