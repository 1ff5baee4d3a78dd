import { appendFileSync, closeSync, openSync, readSync } from 'node:fs';
import { open, rm, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import type { ByteSink, InputFile } from '@kinbough/core/files/byte-streams';

// Reads and writes are synchronous, as those of expo-file-system's handles are on phones.

function readFileRange(path: string, offset: number, length: number): Uint8Array {
  const descriptor = openSync(path, 'r');
  try {
    const bytes = new Uint8Array(length);
    return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
  } finally {
    closeSync(descriptor);
  }
}

export async function openInputFile(path: string): Promise<InputFile> {
  const { size } = await stat(path);
  return {
    name: basename(path),
    size,
    readBytes: async (offset, length) => readFileRange(path, offset, length),
  };
}

/** Writes the file at `path` through `write`, and removes it again when `write` fails. */
export async function writeOutputFile<Result>(
  path: string,
  write: (sink: ByteSink) => Promise<Result>,
): Promise<Result> {
  const handle = await open(path, 'w');
  try {
    return await write({ writeBytes: async (bytes) => appendFileSync(handle.fd, bytes) });
  } catch (error) {
    if ((await handle.stat()).isFile()) await rm(path);
    throw error;
  } finally {
    await handle.close();
  }
}
