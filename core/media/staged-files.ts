import type { InputFile } from '../files/byte-streams';
import { createFileKey } from '../files/media-files';
import type { Tree } from '../store/tree';
import { isPicture, type StoredMedia } from './pictures';

/** Copies `file` into app storage. Returns its media record, which the caller may commit or drop. */
export async function stageMediaFile(
  tree: Tree,
  file: InputFile & { mimeType?: string },
): Promise<StoredMedia> {
  const fileKey = createFileKey(tree.ids.createUuid(), file.name);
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
