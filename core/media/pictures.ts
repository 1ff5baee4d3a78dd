import type { Media } from '../model/media';

/** A media record that has content. */
export type StoredMedia = Media & { fileKey: string };

export interface EncodedPicture {
  bytes: Uint8Array;
  mimeType: 'image/jpeg' | 'image/png';
  width: number;
  height: number;
}

/**
 * Re-encodes a picture upright, without metadata, and with neither side above `maxSize` pixels.
 * It rejects when the device cannot decode `bytes`.
 */
export type EncodePicture = (bytes: Uint8Array, maxSize: number) => Promise<EncodedPicture>;

export const THUMBNAIL_SIZE = 400;

const PICTURE_EXTENSION = /\.(jpe?g|png|gif|webp|bmp|hei[cf]|avif)$/i;
const PICTURE_MIME_TYPE = /^image\/(jpeg|png|gif|webp|bmp|hei[cf]|avif)$/i;

/** Tells whether `media` has content that an image view can show. TIFF and SVG count as documents. */
export function isPicture(media: Media): media is StoredMedia {
  if (!media.fileKey) return false;
  return PICTURE_EXTENSION.test(media.fileKey) || PICTURE_MIME_TYPE.test(media.mimeType ?? '');
}

/** Names the thumbnail of `fileKey`. Each device makes its own, so it is never synced or backed up. */
export function getThumbnailKey(fileKey: string): string {
  const extension = /\.png$/i.test(fileKey) ? 'png' : 'jpg';
  return `${fileKey.replace(/\.\w+$/, '')}_thumbnail.${extension}`;
}

/** PNG stays PNG, which keeps a crest's transparency. Everything else becomes JPEG. */
export function getEncodedMimeType(bytes: Uint8Array): EncodedPicture['mimeType'] {
  return bytes[0] === 0x89 && bytes[1] === 0x50 ? 'image/png' : 'image/jpeg';
}
