import type { Entry, Note } from '../../model/entry';
import { findContainedNodes } from '../mapping/basis';
import type { ExportContext } from './export-context';
import { findLinkMarks, writeNodes, writeRemainder } from './write-unread';

/** Copies of a shared note become one record again while their keys are equal. An edited copy gets its own. */
export function getSharedNoteKey(
  { importedId, hiddenFromExport = false, unread = [] }: Entry,
  text: string,
): string {
  return JSON.stringify([
    importedId,
    text,
    hiddenFromExport,
    unread.filter(({ basis }) => basis === undefined),
  ]);
}

function writeSharedNoteLink(context: ExportContext, level: number, note: Note): void {
  const key = getSharedNoteKey(note, note.text);
  let sharedNote = context.sharedNotes.get(key);
  if (!sharedNote) {
    sharedNote = { xref: context.xrefs.createXref('N', note.importedId), note };
    context.sharedNotes.set(key, sharedNote);
  }
  context.lines.writePointer(level, 'NOTE', sharedNote.xref);
  writeNodes(context, level + 1, findLinkMarks(note));
  writeNodes(context, level + 1, findContainedNodes(note, 'NOTE'));
}

export function writeNotes(context: ExportContext, level: number, notes: Note[] | undefined): void {
  if (!notes) return;
  for (const note of notes) {
    if (note.importedId !== undefined) writeSharedNoteLink(context, level, note);
    else {
      context.lines.writeLine(level, 'NOTE', note.text);
      writeRemainder(context, level + 1, note);
    }
  }
}

export function writeNoteRecord(context: ExportContext, xref: string, note: Note): void {
  context.lines.writeRecordLine(xref, 'NOTE', note.text);
  writeRemainder(context, 1, note);
}
