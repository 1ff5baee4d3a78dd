import { appendFileSync, openAsBlob } from 'node:fs';
import { open, rm, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import type { ByteSink, InputFile } from '@kinbough/core/files/byte-streams';

export async function openInputFile(path: string): Promise<InputFile> {
  const { size } = await stat(path);
  const blob = await openAsBlob(path);
  return {
    name: basename(path),
    size,
    readBytes: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}

/** Writes the file at `path` through `write`, and removes it again when `write` fails. */
export async function writeOutputFile<Result>(
  path: string,
  write: (sink: ByteSink) => Promise<Result>,
): Promise<Result> {
  const handle = await open(path, 'w');
  try {
    // Synchronous, as expo-file-system's writes are on phones.
    return await write({ writeBytes: async (bytes) => appendFileSync(handle.fd, bytes) });
  } catch (error) {
    if ((await handle.stat()).isFile()) await rm(path);
    throw error;
  } finally {
    await handle.close();
  }
}
