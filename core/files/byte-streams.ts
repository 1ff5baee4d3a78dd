import { concatBytes } from '@noble/hashes/utils.js';

/** A file that is read in pieces, so that it never has to fit in memory. */
export interface InputFile {
  name: string;
  size: number;
  /** Returns up to `length` bytes from `offset`. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

/** The destination of a file that is written in pieces. It may retain `bytes`, so callers do not reuse them. */
export interface ByteSink {
  writeBytes(bytes: Uint8Array): Promise<void>;
}

export function createMemoryFile(name: string, bytes: Uint8Array): InputFile {
  return {
    name,
    size: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

/** Runs `write` against a sink in memory and returns what it wrote. */
export async function collectBytes(
  write: (sink: ByteSink) => Promise<unknown>,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  await write({
    async writeBytes(bytes) {
      chunks.push(bytes);
    },
  });
  return concatBytes(...chunks);
}
