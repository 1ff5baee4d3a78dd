import last from 'lodash/last';
import type { AnnotatedEntry, Citation, CitationQuality } from '../../model/entry';
import type { Place } from '../../model/place';
import { parseLabelledNote } from '../mapping/labelled-notes';
import { parseRecordReference } from '../mapping/place-notes';
import type { GedcomNode } from '../syntax/gedcom-node';
import { getNextItemId, type ImportContext } from './import-context';

const QUALITY = /^[0-3]$/;

/** Returns false unless `reference` names a media record of the file. */
function addMediaLink(context: ImportContext, entry: AnnotatedEntry, reference = ''): boolean {
  const mediaId = context.index.findRecord(parseRecordReference(reference), 'OBJE')?.id;
  if (mediaId) (entry.media ??= []).push({ id: getNextItemId(entry.media), mediaId });
  return mediaId !== undefined;
}

function readCitationNote(context: ImportContext, citation: Citation, node: GedcomNode): boolean {
  const page = parseLabelledNote(node, 'Citation page');
  const quality = parseLabelledNote(node, 'Citation quality');
  const transcription = parseLabelledNote(node, 'Citation text');
  const text = parseLabelledNote(node, 'Citation note');
  if (page) citation.page = page;
  else if (quality && QUALITY.test(quality)) citation.quality = Number(quality) as CitationQuality;
  else if (transcription) citation.transcription = transcription;
  else if (text) (citation.notes ??= []).push({ id: getNextItemId(citation.notes), text });
  else return addMediaLink(context, citation, parseLabelledNote(node, 'Citation picture'));
  return true;
}

/** Reads one of the notes of `listReferenceNotes`, in their order. Returns false for any other structure. */
export function readReferenceNote(context: ImportContext, place: Place, node: GedcomNode): boolean {
  const sourceText = parseLabelledNote(node, 'Source for this place');
  if (sourceText) {
    const id = getNextItemId(place.citations);
    const sourceId = context.index.findRecord(parseRecordReference(sourceText), 'SOUR')?.id;
    (place.citations ??= []).push(sourceId ? { id, sourceId } : { id, sourceText });
    return true;
  }
  const citation = last(place.citations);
  if (citation && readCitationNote(context, citation, node)) return true;
  return addMediaLink(context, place, parseLabelledNote(node, 'Picture of this place'));
}
