import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { UserError } from '../i18n/user-error';
import type { ByteSink } from './byte-streams';

/** fflate writes no ZIP64, so these limits of the original format apply. */
const MAX_ARCHIVE_BYTES = 0xfffffffe;
const MAX_ENTRY_COUNT = 0xfffe;
const DEFLATE_LEVEL = 3;

/** Tells whether `path` stays inside the directory that an archive is unpacked into. */
export function isSafeZipPath(path: string): boolean {
  return !/[\\:\0]/.test(path) && path.split('/').every((segment) => !/^\.{0,2}$/.test(segment));
}

/** Streams a ZIP archive to a sink. Await each entry before adding the next, then call `finish`. */
export class ZipWriter {
  private readonly pendingChunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.pendingChunks.push(chunk);
  });
  private byteCount = 0;
  private entryCount = 0;

  constructor(private readonly sink: ByteSink) {}

  /** Adds a compressed entry whose content `write` streams. */
  addDeflatedEntry(path: string, write: (sink: ByteSink) => Promise<unknown>): Promise<void> {
    return this.addEntry(new ZipDeflate(path, { level: DEFLATE_LEVEL }), write);
  }

  /** Adds content that is already compressed, such as a photo. */
  addStoredEntry(path: string, bytes: Uint8Array): Promise<void> {
    return this.addEntry(new ZipPassThrough(path), (sink) => sink.writeBytes(bytes));
  }

  finish(): Promise<void> {
    this.zip.end();
    return this.flushChunks();
  }

  private async addEntry(
    entry: ZipDeflate | ZipPassThrough,
    write: (sink: ByteSink) => Promise<unknown>,
  ): Promise<void> {
    if (!isSafeZipPath(entry.filename))
      throw new Error(`Unsafe ZIP entry path: ${JSON.stringify(entry.filename)}`);
    if (++this.entryCount > MAX_ENTRY_COUNT) throw new UserError('gedcom:zip.tooLargeToWrite');
    this.zip.add(entry);
    await write({
      writeBytes: (bytes) => {
        entry.push(bytes);
        return this.flushChunks();
      },
    });
    entry.push(new Uint8Array(0), true);
    await this.flushChunks();
  }

  private async flushChunks(): Promise<void> {
    for (const chunk of this.pendingChunks.splice(0)) {
      this.byteCount += chunk.length;
      if (this.byteCount > MAX_ARCHIVE_BYTES) throw new UserError('gedcom:zip.tooLargeToWrite');
      if (chunk.length > 0) await this.sink.writeBytes(chunk);
    }
  }
}
