import type { Citation, CitedEntry, MediaLink } from '../../model/entry';
import type { Media } from '../../model/media';
import { findContainedNodes } from '../mapping/basis';
import { CITATION_FIELDS, TEXT_CITATION_FIELDS, TRANSCRIPTION_FIELDS } from '../mapping/fields';
import type { PrivacyMark } from '../mapping/privacy-marks';
import type { ExportContext } from './export-context';
import { writeMediaFile } from './write-media-file';
import { writeNotes } from './write-notes';
import { writeFields, writeNodes, writeRemainder } from './write-unread';

/** Writes the substructures of an OBJE record, or of an OBJE structure that holds its file itself. */
export function writeMediaDetails(context: ExportContext, level: number, media: Media): void {
  writeMediaFile(context, level, media);
  writeAnnotations(context, level, media);
}

/** Returns false, and writes nothing, when the media record is not exported. */
export function writeMediaLink(context: ExportContext, level: number, link: MediaLink): boolean {
  const media = context.mediaById.get(link.mediaId);
  if (!media) return false;
  if (link.gedcomHints?.form === 'inline' && !context.inlinedMediaIds.has(media.id)) {
    context.inlinedMediaIds.add(media.id);
    context.lines.writeLine(level, 'OBJE');
    writeMediaDetails(context, level + 1, media);
  } else context.writePointer(level, 'OBJE', media.id);
  writeRemainder(context, level + 1, link);
  return true;
}

export function writeCitation(context: ExportContext, level: number, citation: Citation): void {
  if (context.writePointer(level, 'SOUR', citation.sourceId)) {
    writeFields(context, level + 1, citation, CITATION_FIELDS);
    const dataDetails = findContainedNodes(citation, 'DATA');
    if (citation.transcription || dataDetails) {
      context.lines.writeLine(level + 1, 'DATA');
      writeFields(context, level + 2, citation, TRANSCRIPTION_FIELDS);
      writeNodes(context, level + 2, dataDetails);
    }
  } else {
    if (citation.sourceId !== undefined) return;
    context.lines.writeLine(level, 'SOUR', citation.sourceText);
    writeFields(context, level + 1, citation, TEXT_CITATION_FIELDS);
  }
  writeAnnotations(context, level + 1, citation);
}

/** Finishes `entry`: writes its notes, citations, media links, privacy mark and unread structures. */
export function writeAnnotations(
  context: ExportContext,
  level: number,
  entry: CitedEntry,
  standardMark?: PrivacyMark,
): void {
  writeNotes(context, level, entry.notes);
  if (entry.citations)
    for (const citation of entry.citations) writeCitation(context, level, citation);
  if (entry.media) for (const link of entry.media) writeMediaLink(context, level, link);
  writeRemainder(context, level, entry, standardMark);
}
