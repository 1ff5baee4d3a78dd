import { concatBytes } from '@noble/hashes/utils.js';
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import chunk from 'lodash/chunk';
import { UserError } from '../i18n/user-error';
import type { ByteSink } from './byte-streams';
import {
  encodeDirectoryEnd,
  encodeDirectoryEntry,
  MAX_UINT32,
  readInteger,
  type DirectoryEntry,
} from './zip-directory';

const DEFLATE_LEVEL = 3;
const DIRECTORY_ENTRIES_PER_WRITE = 500;

/** Tells whether `path` stays inside the directory that an archive is unpacked into. */
export function isSafeZipPath(path: string): boolean {
  return !/[\\:\0]/.test(path) && path.split('/').every((segment) => !/^\.{0,2}$/.test(segment));
}

/** Streams a ZIP archive to a sink. Await each entry before adding the next, then call `finish`. */
export class ZipWriter {
  private readonly pendingChunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, bytes) => {
    if (error) throw error;
    this.pendingChunks.push(bytes);
  });
  private byteCount = 0;
  private readonly directory: DirectoryEntry[] = [];

  constructor(private readonly sink: ByteSink) {}

  /** Adds a compressed entry whose content `write` streams. */
  addDeflatedEntry(path: string, write: (sink: ByteSink) => Promise<unknown>): Promise<void> {
    return this.addEntry(new ZipDeflate(path, { level: DEFLATE_LEVEL }), write);
  }

  /** Adds content that is already compressed, such as a photo. */
  addStoredEntry(path: string, bytes: Uint8Array): Promise<void> {
    return this.addEntry(new ZipPassThrough(path), (sink) => sink.writeBytes(bytes));
  }

  async finish(): Promise<void> {
    const offset = this.byteCount;
    for (const entries of chunk(this.directory, DIRECTORY_ENTRIES_PER_WRITE)) {
      await this.writeBytes(concatBytes(...entries.map(encodeDirectoryEntry)));
    }
    await this.writeBytes(
      encodeDirectoryEnd(this.directory.length, offset, this.byteCount - offset),
    );
  }

  private async addEntry(
    entry: ZipDeflate | ZipPassThrough,
    write: (sink: ByteSink) => Promise<unknown>,
  ): Promise<void> {
    if (!isSafeZipPath(entry.filename))
      throw new Error(`Unsafe ZIP entry path: ${JSON.stringify(entry.filename)}`);
    const offset = this.byteCount;
    // fflate emits the local header first, and a descriptor with the checksum and sizes last.
    let localHeader: Uint8Array | undefined;
    this.zip.add(entry);
    await write({
      writeBytes: (bytes) => {
        entry.push(bytes);
        localHeader ??= this.pendingChunks[0];
        return this.flushChunks();
      },
    });
    entry.push(new Uint8Array(0), true);
    if (entry.size >= MAX_UINT32) throw new UserError('gedcom:zip.tooLargeToWrite');
    localHeader ??= this.pendingChunks[0];
    const descriptor = this.pendingChunks[this.pendingChunks.length - 1];
    this.directory.push({
      name: entry.filename,
      flags: readInteger(localHeader, 6, 2),
      method: entry.compression,
      timestamp: readInteger(localHeader, 10, 4),
      crc: readInteger(descriptor, 4, 4),
      packedSize: readInteger(descriptor, 8, 4),
      size: entry.size,
      offset,
    });
    await this.flushChunks();
  }

  private async flushChunks(): Promise<void> {
    for (const bytes of this.pendingChunks.splice(0)) await this.writeBytes(bytes);
  }

  private async writeBytes(bytes: Uint8Array): Promise<void> {
    this.byteCount += bytes.length;
    if (bytes.length > 0) await this.sink.writeBytes(bytes);
  }
}
