import type { ToDo } from '../../model/todo';
import { GENERAL_TODO_TAG, TODO_FIELDS } from '../mapping/fields';
import type { ExportContext } from './export-context';
import { writeAnnotations } from './write-annotations';
import { writeFields } from './write-unread';

/** Writes `todo` as a record at level 0, or inside a person at level 1. */
export function writeToDo(context: ExportContext, level: 0 | 1, todo: ToDo): void {
  const tag = todo.gedcomHints?.tag === '_TASK' ? '_TASK' : '_TODO';
  const value = todo.gedcomHints?.title === 'value' ? todo.title : undefined;
  if (level === 0) context.lines.writeRecordLine(context.xrefs.getXref(todo.id), tag, value);
  else {
    context.lines.writeLine(level, tag, value);
    if (!context.xrefs.getXref(todo.personId))
      context.lines.writeLine(level + 1, GENERAL_TODO_TAG, 'Y');
  }
  writeFields(context, level + 1, value === undefined ? todo : { ...todo, title: '' }, TODO_FIELDS);
  writeAnnotations(context, level + 1, todo);
}
