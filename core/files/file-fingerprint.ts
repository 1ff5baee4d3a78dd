import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { InputFile } from './byte-streams';

const HASHED_BYTE_COUNT = 8192;

/** Identifies `file` by its size and its first bytes, under any name. */
export async function getFileFingerprint(file: InputFile): Promise<string> {
  const bytes = await file.readBytes(0, Math.min(file.size, HASHED_BYTE_COUNT));
  return `${file.size} ${bytesToHex(sha256(bytes))}`;
}
