import type { ByteSink } from '../files/byte-streams';
import { isSafeZipPath, ZipWriter } from '../files/zip-writer';
import { createJob, type Job } from '../jobs/job';
import type { ExportableTree } from '../privacy/exportable-tree';
import { readAllRecords } from '../store/tree-reader';
import { exportGedcom } from './export-gedcom';
import { GEDZIP_ENTRY_PATH } from './gedcom-source';
import { getBaseName, getExtension } from './media-paths';

export interface GedzipResult {
  /** The exported media whose content is not on this device. */
  missingMediaCount: number;
}

const MEDIA_PROGRESS = 0.5;
/** Windows forbids these in a file name, or a URL gives them a meaning. */
const RESERVED_CHARACTERS = /[<>:"|?*%#\0-\x1f]/g;
const MAX_STEM_LENGTH = 100;

/** Returns an archive path that is not in `usedPaths`. A safe relative `originalPath` stays as it is. */
function chooseMediaPath(
  fileKey: string,
  originalPath: string,
  usedPaths: ReadonlySet<string>,
): string {
  const relativePath = isSafeZipPath(originalPath)
    ? originalPath
    : `media/${getBaseName(originalPath).replace(/^\.+/, '') || fileKey}`;
  const safePath = relativePath.replace(RESERVED_CHARACTERS, '_');
  // The stored content can have another format than the file that it was made from.
  const extension = getExtension(fileKey) || getExtension(safePath);
  const stem = getBaseName(safePath)
    .replace(/\.\w{1,8}$/, '')
    .slice(0, MAX_STEM_LENGTH);
  let path = getExtension(safePath) === extension ? safePath : `media/${stem}.${extension}`;
  for (let counter = 2; usedPaths.has(path.toLowerCase()); counter++)
    path = `media/${stem}-${counter}${extension && `.${extension}`}`;
  return path;
}

/** Writes `tree` as a GEDZIP archive: what `exportGedcom` writes, and the pictures and documents it names. */
export async function exportGedzip(
  tree: ExportableTree,
  sink: ByteSink,
  job: Job = createJob(),
): Promise<GedzipResult> {
  const zip = new ZipWriter(sink);
  const allMedia = await readAllRecords(tree, 'media');
  const pathsByFileKey = new Map<string, string>();
  const pathsByMediaId = new Map<string, string>();
  const usedPaths = new Set([GEDZIP_ENTRY_PATH]);
  for (const [index, { id, fileKey, originalPath }] of allMedia.entries()) {
    if (!fileKey) continue;
    await job.reportProgress((MEDIA_PROGRESS * index) / allMedia.length);
    let path = pathsByFileKey.get(fileKey);
    if (!path) {
      const bytes = await tree.readMediaFile(fileKey);
      if (!bytes) continue;
      path = chooseMediaPath(fileKey, originalPath ?? `media/${fileKey}`, usedPaths);
      usedPaths.add(path.toLowerCase());
      pathsByFileKey.set(fileKey, path);
      await zip.addStoredEntry(path, bytes);
    }
    pathsByMediaId.set(id, path);
  }
  const gedcomJob = job.createSubJob(pathsByMediaId.size > 0 ? MEDIA_PROGRESS : 0, 1);
  await zip.addDeflatedEntry(GEDZIP_ENTRY_PATH, (entrySink) =>
    exportGedcom(tree, entrySink, gedcomJob, pathsByMediaId),
  );
  await zip.finish();
  return { missingMediaCount: allMedia.length - pathsByMediaId.size };
}
