import type { Entry, UnreadNode } from '../../model/entry';
import { findOriginals } from '../mapping/basis';
import type { Field } from '../mapping/field';
import { formatLabelledNote } from '../mapping/labelled-notes';
import { EXTENSION_MARK } from '../mapping/privacy-marks';
import type { ExportContext } from './export-context';

/** A structure that points to a record which is not exported is left out. Returns whether it was written. */
function writeNode(context: ExportContext, level: number, node: UnreadNode): boolean {
  if (node.recordId === undefined) context.lines.writeLine(level, node.tag, node.value);
  else if (!context.writePointer(level, node.tag, node.recordId)) return false;
  writeNodes(context, level + 1, node.children);
  return true;
}

/** Returns whether any of `nodes` was written. */
export function writeNodes(
  context: ExportContext,
  level: number,
  nodes: readonly UnreadNode[] | undefined,
): boolean {
  if (!nodes) return false;
  let isAnyWritten = false;
  for (const node of nodes) isAnyWritten = writeNode(context, level, node) || isAnyWritten;
  return isAnyWritten;
}

/** Writes each field as the imported file spelled it while it is unedited, and otherwise in its standard form. */
export function writeFields<Owner extends Entry>(
  context: ExportContext,
  level: number,
  owner: Owner,
  fields: readonly Field<Owner>[],
): void {
  for (const field of fields) {
    const value = field.formatValue(owner);
    if (
      writeNodes(context, level, findOriginals(owner, field.tags[0], value)) ||
      value === undefined
    )
      continue;
    if (field.noteLabel)
      context.lines.writeLine(level, 'NOTE', formatLabelledNote(field.noteLabel, value));
    else context.lines.writeLine(level, field.tags[0], value);
  }
}

/** Returns the privacy marks that the imported file had on the pointer to `entry`, while it is still hidden. */
export function findLinkMarks(entry: Entry): UnreadNode[] | undefined {
  return entry.hiddenFromExport ? findOriginals(entry, 'linkMark', undefined) : undefined;
}

/** Writes the privacy mark of `entry` and the unread structures that depend on no field. */
export function writeRemainder(
  context: ExportContext,
  level: number,
  entry: Entry,
  standardMark = EXTENSION_MARK,
): void {
  if (entry.hiddenFromExport) {
    writeNodes(
      context,
      level,
      findOriginals(entry, 'hidden', undefined) ?? (findLinkMarks(entry) ? [] : [standardMark]),
    );
  }
  writeNodes(
    context,
    level,
    entry.unread?.filter(({ basis }) => basis === undefined),
  );
}
