import { TODO_PRIORITIES, TODO_STATUSES, type ToDo } from '../../model/todo';
import type { GedcomNode } from '../syntax/gedcom-node';
import { formatLabelledNote, isPlainEntry, parseLabelledNote } from './labelled-notes';

const STATUS_TEXTS: Record<ToDo['status'], string> = {
  open: 'open',
  inProgress: 'in progress',
  done: 'done',
};
const TODO_TEXT = /^(.+)\nStatus: (.+)\nPriority: (.+)(?:\nDue: (\d{4}-\d\d-\d\d))?$/;
const NOTE_SEPARATOR = '\nNote: ';

/** Returns `todo` as a labelled note, or undefined when it was imported or a note cannot hold it. */
export function formatToDoNote(todo: ToDo): string | undefined {
  const { title, status, priority, due, notes = [], media, gedcomHints } = todo;
  if (gedcomHints?.tag || media?.length || ![todo, ...notes].every(isPlainEntry)) return undefined;
  const text = `${title}\nStatus: ${STATUS_TEXTS[status]}\nPriority: ${priority}${due ? `\nDue: ${due}` : ''}`;
  if (!TODO_TEXT.test(text)) return undefined;
  return formatLabelledNote(
    'To do',
    [text, ...notes.map((note) => note.text)].join(NOTE_SEPARATOR),
  );
}

/** Reads a note that `formatToDoNote` wrote. */
export function parseToDoNote(node: GedcomNode): Omit<ToDo, 'id'> | undefined {
  const [text, ...noteTexts] = parseLabelledNote(node, 'To do')?.split(NOTE_SEPARATOR) ?? [''];
  const [, title, statusText, priorityText, due] = TODO_TEXT.exec(text) ?? [];
  const status = TODO_STATUSES.find((candidate) => STATUS_TEXTS[candidate] === statusText);
  const priority = TODO_PRIORITIES.find((candidate) => candidate === priorityText);
  if (!status || !priority) return undefined;
  const notes = noteTexts.map((noteText, index) => ({ id: String(index + 1), text: noteText }));
  return {
    kind: 'todo',
    title,
    status,
    priority,
    due,
    notes: notes.length > 0 ? notes : undefined,
  };
}
