import type { Entry } from '../../model/entry';
import type { GedcomNode } from '../syntax/gedcom-node';

/**
 * Data that GEDCOM 5.5.1 has no tag for travels as a note of the form "Label: value". Other programs
 * show and keep a note, while they drop an extension tag or report it as an error. The labels are part
 * of the file format, so they are never translated.
 */
export type NoteLabel =
  | 'About this place'
  | 'Age'
  | 'Child of family'
  | 'Citation note'
  | 'Citation page'
  | 'Citation picture'
  | 'Citation quality'
  | 'Citation text'
  | 'Coordinates'
  | 'Country code'
  | 'Description'
  | 'Haplogroup'
  | 'Kind'
  | 'Last fetched'
  | 'Marker'
  | 'Match'
  | 'Other name'
  | 'Page'
  | 'Picture of this place'
  | 'Place number'
  | 'Place without events'
  | 'Role'
  | 'Shared cM'
  | 'Source for this place'
  | 'To do'
  | 'URL'
  | 'Used as';

export function formatLabelledNote(label: NoteLabel, value: string): string {
  return `${label}: ${value}`;
}

/** Returns the value of `node` when it is a plain note with `label`. */
export function parseLabelledNote(
  { tag, value, children }: GedcomNode,
  label: NoteLabel,
): string | undefined {
  if (tag !== 'NOTE' || children.length > 0) return undefined;
  const prefix = formatLabelledNote(label, '');
  return value.trimEnd().startsWith(prefix) ? value.slice(prefix.length) : undefined;
}

/** Removes the first note with `label` from `parent` and returns its value. */
export function takeLabelledNote(
  parent: GedcomNode,
  label: NoteLabel,
  isAccepted: (value: string) => boolean = () => true,
): string | undefined {
  for (const [index, child] of parent.children.entries()) {
    const value = parseLabelledNote(child, label);
    if (value === undefined || !isAccepted(value)) continue;
    parent.children.splice(index, 1);
    return value;
  }
  return undefined;
}

/** Tells whether `entry` has nothing that a labelled note would lose. */
export function isPlainEntry({ importedId, hiddenFromExport, unread }: Entry): boolean {
  return importedId === undefined && !hiddenFromExport && !unread?.length;
}
