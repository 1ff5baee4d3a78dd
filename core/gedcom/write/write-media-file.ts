import type { Media } from '../../model/media';
import { findContainedNodes } from '../mapping/basis';
import { formatLabelledNote } from '../mapping/labelled-notes';
import { CAPTION_FIELDS, CREST_USE, getMediaFormat, MEDIA_FIELDS } from '../mapping/media-formats';
import type { ExportContext } from './export-context';
import { writeFields, writeNodes } from './write-unread';

/** Writes the file, caption and kind of `media`, at level 1 for a record and deeper inside a link. */
export function writeMediaFile(context: ExportContext, level: number, media: Media): void {
  const path = context.mediaPaths.get(media.id) ?? media.originalPath ?? media.fileKey;
  const titleParent = media.gedcomHints?.titleParent ?? (level === 1 ? 'FILE' : 'OBJE');
  if (path) {
    const fileDetails = findContainedNodes(media, 'FILE');
    const format = getMediaFormat(media, path);
    const hasImportedFormat = [...(fileDetails ?? []), ...(media.unread ?? [])].some(
      ({ tag }) => tag === 'FORM',
    );
    context.lines.writeLine(level, 'FILE', path);
    if (format && !hasImportedFormat) context.lines.writeLine(level + 1, 'FORM', format);
    if (titleParent === 'FILE') writeFields(context, level + 1, media, CAPTION_FIELDS);
    writeNodes(context, level + 1, fileDetails);
  }
  if (!path || titleParent !== 'FILE') writeFields(context, level, media, CAPTION_FIELDS);
  writeFields(context, level, media, MEDIA_FIELDS);
  if (media.id === context.settings.crestMediaId)
    context.lines.writeLine(level, 'NOTE', formatLabelledNote('Used as', CREST_USE));
}
