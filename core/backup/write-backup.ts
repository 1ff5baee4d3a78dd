import { strToU8 } from 'fflate';
import union from 'lodash/union';
import type { ByteSink } from '../files/byte-streams';
import { ZipWriter } from '../files/zip-writer';
import type { Job } from '../jobs/job';
import type { Tree } from '../store/tree';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  DELETIONS_PATH,
  getMediaPath,
  getPagePath,
  MANIFEST_PATH,
  type BackupManifest,
} from './backup-format';

export interface BackupResult {
  mediaFileCount: number;
  /** The media files that records name but that are not available on this device. */
  missingMediaCount: number;
}

/** Small enough for a phone to compress within one time slice. */
const DEFLATE_CHUNK_BYTES = 64 * 1024;
/** How many records take as long to write as one media file. */
const MEDIA_FILE_WEIGHT = 300;

function addJsonEntry(zip: ZipWriter, path: string, value: unknown, job: Job): Promise<void> {
  const bytes = strToU8(JSON.stringify(value));
  return zip.addDeflatedEntry(path, async (sink) => {
    for (let offset = 0; offset < bytes.length; offset += DEFLATE_CHUNK_BYTES) {
      await job.reportProgress(offset / bytes.length);
      await sink.writeBytes(bytes.subarray(offset, offset + DEFLATE_CHUNK_BYTES));
    }
  });
}

/** Streams every record of `tree` with its stamps, deleted and hidden ones included, and every media file. */
export async function writeBackup(
  tree: Tree,
  sink: ByteSink,
  job: Job,
  createdAt = Date.now(),
): Promise<BackupResult> {
  const zip = new ZipWriter(sink);
  const estimatedRecordCount =
    1 + (await tree.countRecords('person')) + (await tree.countRecords('family'));
  const totalWeight = estimatedRecordCount + MEDIA_FILE_WEIGHT * (await tree.countRecords('media'));
  const getFraction = (recordCount: number): number =>
    Math.min(recordCount, estimatedRecordCount) / totalWeight;

  let pageCount = 0;
  let recordCount = 0;
  for await (const states of tree.readStatePages()) {
    const pageJob = job.createSubJob(
      getFraction(recordCount),
      getFraction(recordCount + states.length),
    );
    await addJsonEntry(zip, getPagePath(pageCount++), states, pageJob);
    recordCount += states.length;
  }

  const mediaJob = job.createSubJob(getFraction(recordCount), 1);
  const namedFileKeys = union(
    await tree.fileReferences.listMediaFileKeys(),
    await tree.fileReferences.listChartFileKeys(),
  );
  const fileKeys: string[] = [];
  for (const fileKey of namedFileKeys) {
    await mediaJob.reportProgress(fileKeys.length / namedFileKeys.length);
    const bytes = await tree.readMediaFile(fileKey);
    if (!bytes) continue;
    await zip.addStoredEntry(getMediaPath(fileKey), bytes);
    fileKeys.push(fileKey);
  }

  const manifest: BackupManifest = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    pageCount,
    fileKeys,
  };
  await addJsonEntry(
    zip,
    DELETIONS_PATH,
    await tree.history.listDeletions(),
    job.createSubJob(1, 1),
  );
  await addJsonEntry(zip, MANIFEST_PATH, manifest, job.createSubJob(1, 1));
  await zip.finish();
  return {
    mediaFileCount: fileKeys.length,
    missingMediaCount: namedFileKeys.length - fileKeys.length,
  };
}
