import type { Citation, MediaLink } from '../../model/entry';
import type { Place } from '../../model/place';
import { formatLabelledNote, type NoteLabel } from '../mapping/labelled-notes';
import { formatRecordReference } from '../mapping/place-notes';
import type { ExportContext } from './export-context';

function listMediaNotes(
  context: ExportContext,
  label: NoteLabel,
  links: readonly MediaLink[] = [],
): string[] {
  return links.flatMap(({ mediaId }) => {
    const xref = context.xrefs.getXref(mediaId);
    if (xref === undefined) return [];
    context.referencedIds.add(mediaId);
    const caption = context.mediaById.get(mediaId)?.caption;
    return formatLabelledNote(label, formatRecordReference(xref, caption));
  });
}

/** Returns undefined when the source of the citation is not exported. */
function formatCitedSource(
  context: ExportContext,
  { sourceId, sourceText }: Citation,
): string | undefined {
  if (sourceId === undefined) return sourceText;
  const xref = context.xrefs.getXref(sourceId);
  return xref && formatRecordReference(xref, context.sourcesById.get(sourceId)?.title);
}

function listCitationNotes(context: ExportContext, citation: Citation): string[] {
  const source = formatCitedSource(context, citation);
  if (!source) return [];
  const { page, quality, transcription, notes = [], media } = citation;
  return [
    formatLabelledNote('Source for this place', source),
    ...(page ? [formatLabelledNote('Citation page', page)] : []),
    ...(quality === undefined ? [] : [formatLabelledNote('Citation quality', String(quality))]),
    ...(transcription ? [formatLabelledNote('Citation text', transcription)] : []),
    ...notes.map(({ text }) => formatLabelledNote('Citation note', text)),
    ...listMediaNotes(context, 'Citation picture', media),
  ];
}

/** Lists the notes that hold the citations and media links of `place`. GEDCOM 5.5.1 allows neither under PLAC. */
export function listReferenceNotes(context: ExportContext, place: Place): string[] {
  return [
    ...(place.citations ?? []).flatMap((citation) => listCitationNotes(context, citation)),
    ...listMediaNotes(context, 'Picture of this place', place.media),
  ];
}
