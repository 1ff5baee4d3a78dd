import type { Translate } from '../i18n/locale';
import type { Media } from '../model/media';

/** Returns the caption, or else the name that the file came with. */
export function getMediaTitle(media: Media, t: Translate): string {
  return media.caption || media.originalPath?.split(/[\\/]/).pop() || t('model:kind.media');
}

/** Returns the title with the extension of the content, for the share sheet. */
export function getMediaFileName(media: Media, t: Translate): string {
  const title = getMediaTitle(media, t);
  const extension = /\.\w+$/.exec(media.fileKey ?? '')?.[0] ?? '';
  return title.toLowerCase().endsWith(extension) ? title : title + extension;
}
