import type { AnnotatedEntry, Citation, CitedEntry, MediaLink } from '../../model/entry';
import type { Media } from '../../model/media';
import { CITATION_FIELDS, TEXT_CITATION_FIELDS, TRANSCRIPTION_FIELDS } from '../mapping/fields';
import { isMarkedPrivate, type PrivacyMark } from '../mapping/privacy-marks';
import { consumeChildren, takeChild, type GedcomNode } from '../syntax/gedcom-node';
import { getNextItemId, type ImportContext } from './import-context';
import { keepContainer, keepRemainder, readFields, setHint } from './keep-unread';
import { readMediaFile } from './read-media-file';
import { readNote } from './read-notes';

/** Reads an OBJE record, or an OBJE structure that holds its file itself. */
export function readMedia(context: ImportContext, id: string, node: GedcomNode): Media {
  const media = readMediaFile(context, id, node);
  readCitedEntry(context, media, node);
  return media;
}

/** Adds the media link of an OBJE structure to `entry` and returns it, or undefined when `node` names no media. */
export function readMediaLink(
  context: ImportContext,
  entry: AnnotatedEntry,
  node: GedcomNode,
): MediaLink | undefined {
  const isInline = node.pointer === undefined && node.value === '' && node.children.length > 0;
  const mediaId = isInline ? context.createId() : context.resolvePointer(node, 'OBJE');
  if (!mediaId) return undefined;
  const link: MediaLink = { id: getNextItemId(entry.media), mediaId };
  if (isInline) {
    setHint(link, 'form', 'inline');
    context.pendingRecords.push(readMedia(context, mediaId, node));
  } else keepRemainder(context, link, node);
  (entry.media ??= []).push(link);
  return link;
}

function readCitation(context: ImportContext, id: string, node: GedcomNode): Citation {
  const citation: Citation = { id, sourceId: context.resolvePointer(node, 'SOUR') };
  if (citation.sourceId) {
    readFields(context, citation, node, CITATION_FIELDS);
    const dataNode = takeChild(
      node,
      (child) =>
        child.tag === 'DATA' &&
        child.value === '' &&
        child.children.length > 0 &&
        !isMarkedPrivate(child),
    );
    if (dataNode) {
      readFields(context, citation, dataNode, TRANSCRIPTION_FIELDS);
      keepContainer(context, citation, dataNode);
    }
  } else {
    if (node.pointer !== undefined) context.reportDanglingPointer(node);
    if (node.value) citation.sourceText = node.value;
    readFields(context, citation, node, TEXT_CITATION_FIELDS);
  }
  readAnnotatedEntry(context, citation, node);
  return citation;
}

/** Finishes `entry`: reads the notes and media among the children of `node` and keeps the rest unread. */
export function readAnnotatedEntry(
  context: ImportContext,
  entry: AnnotatedEntry,
  node: GedcomNode,
  standardMark?: PrivacyMark,
): void {
  if (node.children.length === 0) return;
  consumeChildren(node, (child) => {
    if (child.tag === 'NOTE') return readNote(context, entry, child);
    return child.tag === 'OBJE' && readMediaLink(context, entry, child) !== undefined;
  });
  keepRemainder(context, entry, node, standardMark);
}

/** Does what `readAnnotatedEntry` does, and reads citations too. */
export function readCitedEntry(
  context: ImportContext,
  entry: CitedEntry,
  node: GedcomNode,
  standardMark?: PrivacyMark,
): void {
  if (node.children.length === 0) return;
  consumeChildren(node, (child) => {
    if (child.tag !== 'SOUR') return false;
    if (!child.value && child.children.length === 0 && !context.resolvePointer(child, 'SOUR'))
      return false;
    const citation = readCitation(context, getNextItemId(entry.citations), child);
    (entry.citations ??= []).push(citation);
    return true;
  });
  readAnnotatedEntry(context, entry, node, standardMark);
}
