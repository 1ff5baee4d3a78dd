import { Inflate, ZipPassThrough } from 'fflate';
import sumBy from 'lodash/sumBy';
import { UserError } from '../i18n/user-error';
import type { Job } from '../jobs/job';
import type { InputFile } from './byte-streams';
import {
  assertIntact,
  END_SIGNATURE,
  readDirectory,
  readInteger,
  readRange,
  type DirectoryEntry,
} from './zip-directory';

/** The largest entry that `readZipEntry` loads into memory. */
const MAX_ENTRY_BYTES = 500_000_000;
/** An archive may unpack to this many bytes more than its own size. */
const MAX_EXPANSION_BYTES = 2_000_000_000;

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const LOCAL_HEADER_BYTES = 30;
const ENCRYPTED_FLAG = 1;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const STORED_CHUNK_BYTES = 256 * 1024;
/** Deflate expands about 1,000 times at most, so one chunk unpacks to 32 MB or less. */
const DEFLATED_CHUNK_BYTES = 32 * 1024;

export interface ZipEntry {
  /** The name in the archive, with forward slashes. It is untrusted: never build a file path from it. */
  path: string;
  /** The unpacked size. Reading fails when the content differs from it. */
  size: number;
  readChunks(): AsyncIterable<Uint8Array>;
}

async function* unpackEntry(file: InputFile, header: DirectoryEntry): AsyncGenerator<Uint8Array> {
  const localHeader = await readRange(file, header.offset, LOCAL_HEADER_BYTES);
  const start =
    header.offset +
    LOCAL_HEADER_BYTES +
    readInteger(localHeader, 26, 2) +
    readInteger(localHeader, 28, 2);
  const end = start + header.packedSize;
  assertIntact(readInteger(localHeader, 0, 4) === LOCAL_HEADER_SIGNATURE && end <= file.size);
  const isStored = header.method === STORED_METHOD;
  const chunkSize = isStored ? STORED_CHUNK_BYTES : DEFLATED_CHUNK_BYTES;
  const chunks: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => chunks.push(chunk));
  for (let offset = start; offset < end; offset += chunkSize) {
    const packedBytes = await file.readBytes(offset, Math.min(chunkSize, end - offset));
    try {
      if (isStored) chunks.push(packedBytes);
      else inflater.push(packedBytes, offset + chunkSize >= end);
    } catch {
      throw new UserError('gedcom:zip.damaged');
    }
    for (const chunk of chunks.splice(0)) yield chunk;
  }
}

async function* readVerifiedChunks(
  file: InputFile,
  header: DirectoryEntry,
): AsyncGenerator<Uint8Array> {
  // fflate exposes its CRC-32 only through this class.
  const checksum = new ZipPassThrough('');
  checksum.ondata = () => undefined;
  for await (const chunk of unpackEntry(file, header)) {
    checksum.push(chunk);
    assertIntact(checksum.size <= header.size);
    yield chunk;
  }
  checksum.push(new Uint8Array(0), true);
  assertIntact(checksum.size === header.size && checksum.crc >>> 0 === header.crc);
}

function isReadable({ flags, method }: DirectoryEntry): boolean {
  return (flags & ENCRYPTED_FLAG) === 0 && (method === STORED_METHOD || method === DEFLATE_METHOD);
}

export async function isZipFile(file: InputFile): Promise<boolean> {
  if (file.size < 4) return false;
  const signature = readInteger(await file.readBytes(0, 4), 0, 4);
  return signature === LOCAL_HEADER_SIGNATURE || signature === END_SIGNATURE;
}

/** Lists the files of a ZIP archive without unpacking them. */
export async function listZipEntries(file: InputFile): Promise<ZipEntry[]> {
  const headers = await readDirectory(file);
  if (!headers.every(isReadable)) throw new UserError('gedcom:zip.unsupported');
  if (sumBy(headers, 'size') > file.size + MAX_EXPANSION_BYTES)
    throw new UserError('gedcom:zip.unpacksTooLarge');
  return headers
    .map((header) => ({
      path: header.name.replace(/\\/g, '/'),
      size: header.size,
      readChunks: () => readVerifiedChunks(file, header),
    }))
    .filter(({ path }) => !path.endsWith('/'));
}

/** Loads the whole content of `entry`. */
export async function readZipEntry(entry: ZipEntry, job?: Job): Promise<Uint8Array> {
  if (entry.size > MAX_ENTRY_BYTES)
    throw new UserError('gedcom:zip.entryTooLarge', { name: entry.path });
  const bytes = new Uint8Array(entry.size);
  let offset = 0;
  for await (const chunk of entry.readChunks()) {
    bytes.set(chunk, offset);
    offset += chunk.length;
    await job?.reportProgress(offset / Math.max(entry.size, 1));
  }
  return bytes;
}
