import type { ToDo } from '../../model/todo';
import { TODO_FIELDS, TODO_TITLE_TAGS } from '../mapping/fields';
import { parseToDoNote } from '../mapping/todo-notes';
import { hasText, type GedcomNode } from '../syntax/gedcom-node';
import type { ImportContext } from './import-context';
import { readFields, setHint } from './keep-unread';
import { readAnnotatedEntry } from './read-annotations';

export function isToDo(node: GedcomNode): boolean {
  if (node.tag === 'NOTE') return parseToDoNote(node) !== undefined;
  if ((node.tag !== '_TODO' && node.tag !== '_TASK') || node.pointer !== undefined) return false;
  const hasTitleLine = node.children.some(
    (child) => TODO_TITLE_TAGS.includes(child.tag) && hasText(child),
  );
  return hasTitleLine !== hasText(node);
}

/** Reads a structure that `isToDo` accepts. */
export function readToDo(
  context: ImportContext,
  id: string,
  node: GedcomNode,
  personId?: string,
): ToDo {
  const noteToDo = parseToDoNote(node);
  if (noteToDo) return { ...noteToDo, id, personId };
  const todo: ToDo = {
    kind: 'todo',
    id,
    importedId: node.xref,
    personId,
    title: node.value,
    priority: 'normal',
    status: 'open',
  };
  setHint(todo, 'tag', node.tag);
  if (hasText(node)) setHint(todo, 'title', 'value');
  readFields(context, todo, node, TODO_FIELDS);
  readAnnotatedEntry(context, todo, node);
  return todo;
}
