import type { AnnotatedEntry, Note } from '../../model/entry';
import { isPrivacyMark } from '../mapping/privacy-marks';
import { hasText, takeChildren, type GedcomNode } from '../syntax/gedcom-node';
import { getNextItemId, type ImportContext } from './import-context';
import { keepContainer, keepOriginals, keepRemainder } from './keep-unread';

function readSharedNote(context: ImportContext, id: string, link: GedcomNode): Note | undefined {
  const target = context.index.findRecord(link.pointer, 'NOTE');
  const record = context.index.parseSharedRecord(link, 'NOTE');
  if (!target || !record || !hasText(record)) return undefined;
  context.copiedNoteIds.add(target.id);

  const note: Note = { id, text: record.value, importedId: link.pointer };
  keepRemainder(context, note, record);
  const linkMarks = takeChildren(link, isPrivacyMark);
  if (linkMarks.length > 0) note.hiddenFromExport = true;
  keepOriginals(context, note, 'linkMark', undefined, linkMarks);
  keepContainer(context, note, { ...link, pointer: undefined });
  return note;
}

function readInlineNote(context: ImportContext, id: string, node: GedcomNode): Note | undefined {
  if (!hasText(node)) return undefined;
  const note: Note = { id, text: node.value };
  keepRemainder(context, note, node);
  return note;
}

/** Adds the note that `node` holds or points to. Returns false when there is no text to add. */
export function readNote(context: ImportContext, entry: AnnotatedEntry, node: GedcomNode): boolean {
  const id = getNextItemId(entry.notes);
  const note =
    node.pointer === undefined
      ? readInlineNote(context, id, node)
      : readSharedNote(context, id, node);
  if (note) (entry.notes ??= []).push(note);
  return note !== undefined;
}
