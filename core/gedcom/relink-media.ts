import type { InputFile } from '../files/byte-streams';
import { createFileKey } from '../files/media-files';
import type { Job } from '../jobs/job';
import type { Media } from '../model/media';
import { updateRecord } from '../store/changes';
import type { Tree } from '../store/tree';
import { readAllRecords } from '../store/tree-reader';
import { createPathMatcher } from './media-paths';

/**
 * Gives each media record that lacks its content the one of `files` that has its file name, as one edit.
 * Returns the number of media records that were relinked.
 */
export async function relinkMedia(
  tree: Tree,
  files: readonly InputFile[],
  job: Job,
): Promise<number> {
  const findFile = createPathMatcher(files, ({ name }) => name);
  const allMedia = await readAllRecords(tree, 'media');
  const fileKeys = new Map<InputFile, string>();
  const changes = [];
  for (const [index, media] of allMedia.entries()) {
    const file = !media.fileKey && media.originalPath ? findFile(media.originalPath) : undefined;
    if (!file) continue;
    await job.reportProgress(index / allMedia.length);
    let fileKey = fileKeys.get(file);
    if (!fileKey) {
      fileKey = createFileKey(tree.ids.createUuid(), file.name);
      await tree.writeMediaFile(fileKey, await file.readBytes(0, file.size));
      fileKeys.set(file, fileKey);
    }
    const relinkedMedia: Media = { ...media, fileKey };
    changes.push(updateRecord(media, relinkedMedia));
  }
  await tree.commitEdit({
    label: { textKey: 'gedcom:mediaRelinked', params: { count: changes.length } },
    changes,
  });
  return changes.length;
}
