import { Inflate, strFromU8, ZipPassThrough } from 'fflate';
import sumBy from 'lodash/sumBy';
import { UserError } from '../i18n/user-error';
import type { Job } from '../jobs/job';
import type { InputFile } from './byte-streams';

/** The largest entry that `readZipEntry` loads into memory. */
export const MAX_ENTRY_BYTES = 500_000_000;
/** An archive may unpack to this many bytes more than its own size. */
export const MAX_EXPANSION_BYTES = 2_000_000_000;

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const DIRECTORY_SIGNATURE = 0x02014b50;
const END_SIGNATURE = 0x06054b50;
const LOCAL_HEADER_BYTES = 30;
const DIRECTORY_HEADER_BYTES = 46;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_MARKER = 0xffffffff;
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

interface EntryHeader {
  method: number;
  crc: number;
  packedSize: number;
  size: number;
  offset: number;
}

function assertIntact(condition: boolean): void {
  if (!condition) throw new UserError('gedcom:zip.damaged');
}

async function readView(file: InputFile, offset: number, length: number): Promise<DataView> {
  assertIntact(offset + length <= file.size);
  const bytes = await file.readBytes(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

async function* unpackEntry(file: InputFile, header: EntryHeader): AsyncGenerator<Uint8Array> {
  const view = await readView(file, header.offset, LOCAL_HEADER_BYTES);
  const start =
    header.offset + LOCAL_HEADER_BYTES + view.getUint16(26, true) + view.getUint16(28, true);
  const end = start + header.packedSize;
  assertIntact(view.getUint32(0, true) === LOCAL_HEADER_SIGNATURE && end <= file.size);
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
  header: EntryHeader,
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

async function readDirectory(file: InputFile): Promise<DataView> {
  const tailLength = Math.min(file.size, END_RECORD_BYTES + MAX_COMMENT_BYTES);
  const tail = await readView(file, file.size - tailLength, tailLength);
  let index = tailLength - END_RECORD_BYTES;
  while (index >= 0 && tail.getUint32(index, true) !== END_SIGNATURE) index--;
  assertIntact(index >= 0);
  const directoryOffset = tail.getUint32(index + 16, true);
  if (directoryOffset === ZIP64_MARKER) throw new UserError('gedcom:zip.unsupported');
  return readView(file, directoryOffset, tail.getUint32(index + 12, true));
}

function readEntryHeader(directory: DataView, index: number): EntryHeader {
  const header = {
    method: directory.getUint16(index + 10, true),
    crc: directory.getUint32(index + 16, true),
    packedSize: directory.getUint32(index + 20, true),
    size: directory.getUint32(index + 24, true),
    offset: directory.getUint32(index + 42, true),
  };
  const isEncrypted = (directory.getUint16(index + 8, true) & ENCRYPTED_FLAG) !== 0;
  const isKnownMethod = header.method === STORED_METHOD || header.method === DEFLATE_METHOD;
  if (isEncrypted || !isKnownMethod || header.size === ZIP64_MARKER)
    throw new UserError('gedcom:zip.unsupported');
  return header;
}

export async function isZipFile(file: InputFile): Promise<boolean> {
  if (file.size < 4) return false;
  const signature = (await readView(file, 0, 4)).getUint32(0, true);
  return signature === LOCAL_HEADER_SIGNATURE || signature === END_SIGNATURE;
}

/**
 * Lists the files of a ZIP archive without unpacking them. It reads the central directory itself,
 * because fflate can do that only for an archive that is wholly in memory.
 */
export async function listZipEntries(file: InputFile): Promise<ZipEntry[]> {
  const directory = await readDirectory(file);
  const entries: ZipEntry[] = [];
  let index = 0;
  while (index < directory.byteLength) {
    const nameIndex = index + DIRECTORY_HEADER_BYTES;
    assertIntact(
      nameIndex <= directory.byteLength && directory.getUint32(index, true) === DIRECTORY_SIGNATURE,
    );
    const header = readEntryHeader(directory, index);
    const nameLength = directory.getUint16(index + 28, true);
    assertIntact(nameIndex + nameLength <= directory.byteLength);
    const name = strFromU8(
      new Uint8Array(directory.buffer, directory.byteOffset + nameIndex, nameLength),
    );
    const path = name.replace(/\\/g, '/');
    if (!path.endsWith('/'))
      entries.push({ path, size: header.size, readChunks: () => readVerifiedChunks(file, header) });
    index =
      nameIndex +
      nameLength +
      directory.getUint16(index + 30, true) +
      directory.getUint16(index + 32, true);
  }
  if (sumBy(entries, 'size') > file.size + MAX_EXPANSION_BYTES)
    throw new UserError('gedcom:zip.unpacksTooLarge');
  return entries;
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
