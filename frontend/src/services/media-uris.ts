import { getThumbnailKey, THUMBNAIL_SIZE } from '@kinbough/core/media/pictures';
import type { AppServices } from './app-services';

/** Thumbnails are made one at a time, since each decodes a full-size picture. */
let thumbnailQueue: Promise<unknown> = Promise.resolve();

/** Returns the address of a media file, or undefined when its content is not available. */
export async function getOriginalUri(
  { platform, store }: AppServices,
  treeId: string,
  fileKey: string,
): Promise<string | undefined> {
  const uri = await platform.mediaFiles.getFileUri(treeId, fileKey);
  if (uri) return uri;
  const downloadedBytes = await store.findTree(treeId)?.downloadMediaFile?.(fileKey);
  return downloadedBytes && platform.mediaFiles.getFileUri(treeId, fileKey);
}

async function writeThumbnail(
  { platform }: AppServices,
  treeId: string,
  fileKey: string,
): Promise<void> {
  const bytes = await platform.mediaFiles.readFile(treeId, fileKey);
  if (!bytes) return;
  const thumbnail = await platform.images.encodePicture(bytes, THUMBNAIL_SIZE);
  await platform.mediaFiles.writeFile(treeId, getThumbnailKey(fileKey), thumbnail.bytes);
}

/** Returns the address of a picture's thumbnail, making it first when it is missing. */
export async function getThumbnailUri(
  services: AppServices,
  treeId: string,
  fileKey: string,
): Promise<string | undefined> {
  const findThumbnail = (): Promise<string | undefined> =>
    services.platform.mediaFiles.getFileUri(treeId, getThumbnailKey(fileKey));
  const uri = await findThumbnail();
  if (uri || !(await getOriginalUri(services, treeId, fileKey))) return uri;
  // A picture that this device cannot decode has no thumbnail, and is shown as an icon.
  thumbnailQueue = thumbnailQueue
    .then(() => writeThumbnail(services, treeId, fileKey))
    .catch(() => undefined);
  await thumbnailQueue;
  return findThumbnail();
}
