import type { ToDo } from '../../model/todo';
import { TODO_FIELDS } from '../mapping/fields';
import { formatToDoNote } from '../mapping/todo-notes';
import type { ExportContext } from './export-context';
import { writeAnnotations } from './write-annotations';
import { writeFields } from './write-unread';

/** Writes `todo` as a record at level 0, or inside its person at level 1. */
export function writeToDo(context: ExportContext, level: 0 | 1, todo: ToDo): void {
  const { lines, xrefs } = context;
  const noteText = formatToDoNote(todo);
  if (noteText) {
    if (level === 0) lines.writeRecordLine(xrefs.createXref('T'), 'NOTE', noteText);
    else lines.writeLine(level, 'NOTE', noteText);
    return;
  }
  const tag = todo.gedcomHints?.tag === '_TASK' ? '_TASK' : '_TODO';
  const value = todo.gedcomHints?.title === 'value' ? todo.title : undefined;
  if (level === 0) lines.writeRecordLine(xrefs.getXref(todo.id), tag, value);
  else lines.writeLine(level, tag, value);
  writeFields(context, level + 1, value === undefined ? todo : { ...todo, title: '' }, TODO_FIELDS);
  writeAnnotations(context, level + 1, todo);
}
