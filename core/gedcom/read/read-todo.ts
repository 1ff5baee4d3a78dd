import type { ToDo } from '../../model/todo';
import { GENERAL_TODO_TAG, TODO_FIELDS, TODO_TITLE_TAGS } from '../mapping/fields';
import { hasText, takeChild, type GedcomNode } from '../syntax/gedcom-node';
import type { ImportContext } from './import-context';
import { readFields, setHint } from './keep-unread';
import { readAnnotatedEntry } from './read-annotations';

export function isToDo(node: GedcomNode): boolean {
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
  const todo: ToDo = {
    kind: 'todo',
    id,
    importedId: node.xref,
    personId,
    title: node.value,
    priority: 'normal',
    status: 'open',
  };
  if (!personId) setHint(todo, 'form', 'record');
  else if (takeChild(node, ({ tag }) => tag === GENERAL_TODO_TAG)) todo.personId = undefined;
  if (node.tag !== '_TODO') setHint(todo, 'tag', node.tag);
  if (hasText(node)) setHint(todo, 'title', 'value');
  readFields(context, todo, node, TODO_FIELDS);
  readAnnotatedEntry(context, todo, node);
  return todo;
}
