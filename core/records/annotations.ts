import cloneDeep from 'lodash/cloneDeep';
import type { CitedEntry, Note } from '../model/entry';

/** Calls `visit` for `root` and every item nested in its collections, parents first. */
export function visitEntries<Fields = unknown>(
  root: object,
  visit: (entry: CitedEntry & Partial<Fields>) => void,
): void {
  visit(root as CitedEntry & Partial<Fields>);
  for (const value of Object.values(root)) {
    if (!Array.isArray(value)) continue;
    for (const item of value) {
      if (typeof item?.id === 'string') visitEntries(item, visit);
    }
  }
}

function hasContent(note: Note): boolean {
  return Boolean(note.text.trim() || note.unread || note.importedId);
}

/** Returns a copy of `record` without the notes that were left empty, at any depth. */
export function removeBlankAnnotations<Value extends object>(record: Value): Value {
  const copy = cloneDeep(record);
  visitEntries(copy, (entry) => {
    if (entry.notes) entry.notes = entry.notes.filter(hasContent);
  });
  return copy;
}
