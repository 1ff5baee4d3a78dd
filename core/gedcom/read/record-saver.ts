import { createFileKey } from '../../files/media-files';
import { readZipEntry, type ZipEntry } from '../../files/zip-reader';
import type { Job } from '../../jobs/job';
import type { Media } from '../../model/media';
import type { TreeRecord } from '../../model/record';
import type { BulkWriter } from '../../store/bulk-write';
import type { MissingMedia } from '../import-receipt';
import { createPathMatcher } from '../media-paths';

/** Stores imported records, and the files of the archive that their media name. */
export class RecordSaver {
  readonly missingMedia: MissingMedia[] = [];
  private readonly findAttachment: (path: string) => ZipEntry | undefined;
  private readonly fileKeys = new Map<ZipEntry, string>();

  constructor(
    private readonly writer: BulkWriter,
    attachments: ZipEntry[],
  ) {
    this.findAttachment = createPathMatcher(attachments, ({ path }) => path);
  }

  saveRecords(records: TreeRecord[]): Promise<void> {
    for (const record of records) if (record.kind === 'media') this.assignFileKey(record);
    return this.writer.writeRecords(records);
  }

  /** Unpacks the files that saved media use. Each is stored under a new key, never under its path in the archive. */
  async saveAttachments(job: Job): Promise<void> {
    let savedCount = 0;
    for (const [entry, fileKey] of this.fileKeys) {
      const entryJob = job.createSubJob(
        savedCount / this.fileKeys.size,
        ++savedCount / this.fileKeys.size,
      );
      await this.writer.tree.writeMediaFile(fileKey, await readZipEntry(entry, entryJob));
    }
  }

  private assignFileKey(media: Media): void {
    if (!media.originalPath) return;
    const entry = this.findAttachment(media.originalPath);
    if (!entry) {
      this.missingMedia.push({ mediaId: media.id, path: media.originalPath });
      return;
    }
    media.fileKey =
      this.fileKeys.get(entry) ?? createFileKey(this.writer.tree.ids.createUuid(), entry.path);
    this.fileKeys.set(entry, media.fileKey);
  }
}
