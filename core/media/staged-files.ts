import type { InputFile } from '../files/byte-streams';
import { createFileKey, type MediaFiles } from '../files/media-files';
import type { Tree } from '../store/tree';
import { getThumbnailKey, isPicture, type StoredMedia } from './pictures';

const STAGED_FILES_NAME = 'stagedMediaFiles/1';

/** Leaves an open form time to store the draft that names its file. */
const MIN_STAGED_AGE_MS = 60_000;

/** The epoch milliseconds at which each file was copied in, by file key. */
type StagingTimes = Record<string, number>;

async function getStagingTimes(tree: Tree): Promise<StagingTimes> {
  return (await tree.localValues.getValue<StagingTimes>(STAGED_FILES_NAME)) ?? {};
}

async function setStagingTime(tree: Tree, fileKey: string, time?: number): Promise<void> {
  const stagingTimes = await getStagingTimes(tree);
  await tree.localValues.setValue(STAGED_FILES_NAME, { ...stagingTimes, [fileKey]: time });
}

/** Copies `file` into app storage. Returns its media record, which the caller may commit or drop. */
export async function stageMediaFile(
  tree: Tree,
  file: InputFile & { mimeType?: string },
): Promise<StoredMedia> {
  const fileKey = createFileKey(tree.ids.createUuid(), file.name);
  await setStagingTime(tree, fileKey, Date.now());
  await tree.writeMediaFile(fileKey, await file.readBytes(0, file.size));
  const media: StoredMedia = {
    kind: 'media',
    id: tree.ids.createUuid(),
    mediaKind: 'document',
    fileKey,
    originalPath: file.name,
    mimeType: file.mimeType,
  };
  return { ...media, mediaKind: isPicture(media) ? 'photo' : 'document' };
}

/** Deletes the staged files that no record, history entry or draft names: those of discarded forms. */
export async function deleteAbandonedFiles(
  tree: Tree,
  mediaFiles: MediaFiles,
  now = Date.now(),
): Promise<void> {
  for (const [fileKey, stagedAt] of Object.entries(await getStagingTimes(tree))) {
    if (now - stagedAt < MIN_STAGED_AGE_MS) continue;
    if (!(await tree.queries.isFileKeyInUse(fileKey))) {
      await mediaFiles.deleteFile(tree.id, fileKey);
      await mediaFiles.deleteFile(tree.id, getThumbnailKey(fileKey));
    }
    await setStagingTime(tree, fileKey, undefined);
  }
}
