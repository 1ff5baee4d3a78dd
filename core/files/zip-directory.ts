import { concatBytes } from '@noble/hashes/utils.js';
import { strFromU8, strToU8 } from 'fflate';
import { createChunkDecoder } from '../gedcom/encodings';
import { UserError } from '../i18n/user-error';
import type { InputFile } from './byte-streams';

/**
 * One entry of an archive's central directory. The directory is read and written here, because
 * fflate reads it only from an archive in memory, and writes none for an archive over 4 GB.
 */
export interface DirectoryEntry {
  name: string;
  flags: number;
  method: number;
  /** The modification time and date, in the packed form of MS-DOS. */
  timestamp: number;
  crc: number;
  packedSize: number;
  size: number;
  /** Where the entry's local header starts. */
  offset: number;
}

type IntegerField = [byteCount: number, value: number];

export const END_SIGNATURE = 0x06054b50;
const MS_DOS_HOST_SYSTEM = 0;
const UTF8_FLAG = 0x800;
const ENTRY_SIGNATURE = 0x02014b50;
const ZIP64_END_SIGNATURE = 0x06064b50;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_EXTRA_ID = 1;
const ZIP64_VERSION = 45;
const DEFLATE_VERSION = 20;
const ENTRY_BYTES = 46;
const END_BYTES = 22;
const ZIP64_END_BYTES = 56;
const ZIP64_LOCATOR_BYTES = 20;
/** A field with its maximum value says that a ZIP64 field holds the real one. */
const MAX_UINT16 = 0xffff;
export const MAX_UINT32 = 0xffffffff;

export function assertIntact(condition: boolean): void {
  if (!condition) throw new UserError('gedcom:zip.damaged');
}

/** Reads an unsigned little-endian integer. */
export function readInteger(bytes: Uint8Array, offset: number, byteCount: number): number {
  assertIntact(offset + byteCount <= bytes.length);
  return bytes
    .subarray(offset, offset + byteCount)
    .reduceRight((value, byte) => value * 256 + byte, 0);
}

function encodeIntegers(fields: IntegerField[]): Uint8Array {
  return Uint8Array.from(
    fields.flatMap(([byteCount, value]) =>
      Array.from({ length: byteCount }, (_, index) => Math.floor(value / 256 ** index) % 256),
    ),
  );
}

export function readRange(file: InputFile, offset: number, length: number): Promise<Uint8Array> {
  assertIntact(offset + length <= file.size);
  return file.readBytes(offset, length);
}

async function readDirectoryBytes(file: InputFile): Promise<Uint8Array> {
  const tailLength = Math.min(file.size, ZIP64_LOCATOR_BYTES + END_BYTES + MAX_UINT16);
  const tail = await readRange(file, file.size - tailLength, tailLength);
  let endIndex = tailLength - END_BYTES;
  while (endIndex >= 0 && readInteger(tail, endIndex, 4) !== END_SIGNATURE) endIndex--;
  assertIntact(endIndex >= 0);
  const locatorIndex = endIndex - ZIP64_LOCATOR_BYTES;
  if (locatorIndex < 0 || readInteger(tail, locatorIndex, 4) !== ZIP64_LOCATOR_SIGNATURE) {
    return readRange(
      file,
      readInteger(tail, endIndex + 16, 4),
      readInteger(tail, endIndex + 12, 4),
    );
  }
  const zip64End = await readRange(file, readInteger(tail, locatorIndex + 8, 8), ZIP64_END_BYTES);
  return readRange(file, readInteger(zip64End, 48, 8), readInteger(zip64End, 40, 8));
}

function applyZip64Fields(entry: DirectoryEntry, extraFields: Uint8Array): void {
  const keys = (['size', 'packedSize', 'offset'] as const).filter(
    (key) => entry[key] === MAX_UINT32,
  );
  if (keys.length === 0) return;
  let start = 0;
  while (readInteger(extraFields, start, 2) !== ZIP64_EXTRA_ID)
    start += 4 + readInteger(extraFields, start + 2, 2);
  for (const [index, key] of keys.entries())
    entry[key] = readInteger(extraFields, start + 4 + 8 * index, 8);
}

/** Without the UTF-8 flag, Windows writes code page 437, as the format says, and other systems UTF-8. */
function decodeName(bytes: Uint8Array, hostSystem: number, flags: number): string {
  const isCodePage437 = hostSystem === MS_DOS_HOST_SYSTEM && !(flags & UTF8_FLAG);
  return isCodePage437 ? createChunkDecoder('ibmpc')(bytes, true) : strFromU8(bytes);
}

export async function readDirectory(file: InputFile): Promise<DirectoryEntry[]> {
  const entries: DirectoryEntry[] = [];
  let bytes = await readDirectoryBytes(file);
  while (bytes.length > 0) {
    assertIntact(readInteger(bytes, 0, 4) === ENTRY_SIGNATURE);
    const nameEnd = ENTRY_BYTES + readInteger(bytes, 28, 2);
    const extraEnd = nameEnd + readInteger(bytes, 30, 2);
    const flags = readInteger(bytes, 8, 2);
    const entry: DirectoryEntry = {
      name: decodeName(bytes.subarray(ENTRY_BYTES, nameEnd), readInteger(bytes, 4, 2) >> 8, flags),
      flags,
      method: readInteger(bytes, 10, 2),
      timestamp: readInteger(bytes, 12, 4),
      crc: readInteger(bytes, 16, 4),
      packedSize: readInteger(bytes, 20, 4),
      size: readInteger(bytes, 24, 4),
      offset: readInteger(bytes, 42, 4),
    };
    applyZip64Fields(entry, bytes.subarray(nameEnd, extraEnd));
    entries.push(entry);
    bytes = bytes.subarray(extraEnd + readInteger(bytes, 32, 2));
  }
  return entries;
}

/** Encodes `entry`, which can start beyond 4 GB but must itself be smaller. */
export function encodeDirectoryEntry(entry: DirectoryEntry): Uint8Array {
  const name = strToU8(entry.name);
  const isZip64 = entry.offset >= MAX_UINT32;
  const version = isZip64 ? ZIP64_VERSION : DEFLATE_VERSION;
  const extraFields = encodeIntegers(
    isZip64
      ? [
          [2, ZIP64_EXTRA_ID],
          [2, 8],
          [8, entry.offset],
        ]
      : [],
  );
  const header = encodeIntegers([
    [4, ENTRY_SIGNATURE],
    [2, version],
    [2, version],
    [2, entry.flags],
    [2, entry.method],
    [4, entry.timestamp],
    [4, entry.crc],
    [4, entry.packedSize],
    [4, entry.size],
    [2, name.length],
    [2, extraFields.length],
    [10, 0], // Comment length, disk number and file attributes.
    [4, Math.min(entry.offset, MAX_UINT32)],
  ]);
  return concatBytes(header, name, extraFields);
}

/** Encodes what follows a directory of `entryCount` entries and `size` bytes that starts at `offset`. */
export function encodeDirectoryEnd(entryCount: number, offset: number, size: number): Uint8Array {
  const endFields: IntegerField[] = [
    [4, END_SIGNATURE],
    [4, 0], // Disk numbers.
    [2, Math.min(entryCount, MAX_UINT16)],
    [2, Math.min(entryCount, MAX_UINT16)],
    [4, size],
    [4, Math.min(offset, MAX_UINT32)],
    [2, 0], // Comment length.
  ];
  if (entryCount < MAX_UINT16 && offset < MAX_UINT32) return encodeIntegers(endFields);
  return encodeIntegers([
    [4, ZIP64_END_SIGNATURE],
    [8, ZIP64_END_BYTES - 12], // The bytes of the record that follow this field.
    [2, ZIP64_VERSION],
    [2, ZIP64_VERSION],
    [8, 0], // Disk numbers.
    [8, entryCount],
    [8, entryCount],
    [8, size],
    [8, offset],
    [4, ZIP64_LOCATOR_SIGNATURE],
    [4, 0], // Disk number.
    [8, offset + size],
    [4, 1], // Disk count.
    ...endFields,
  ]);
}
