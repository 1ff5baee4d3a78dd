import sortBy from 'lodash/sortBy';
import { TODO_PRIORITIES, TODO_STATUSES, type ToDo } from '../model/todo';
import { readAllRecords, type TreeReader } from '../store/tree-reader';
import { foldText } from '../text/fold';

export const TODO_SORT_KEYS = ['priority', 'status', 'due'] as const;

export type TodoSortKey = (typeof TODO_SORT_KEYS)[number];

/** Sorts after every ISO date. */
const NO_DUE_DATE = '~';

const isDone = (todo: ToDo): boolean => todo.status === 'done';
const getPriorityRank = (todo: ToDo): number => TODO_PRIORITIES.indexOf(todo.priority);
const getStatusRank = (todo: ToDo): number => TODO_STATUSES.indexOf(todo.status);
const getDueDate = (todo: ToDo): string => todo.due ?? NO_DUE_DATE;
const getSortTitle = (todo: ToDo): string => foldText(todo.title);

const SORT_CRITERIA: Record<TodoSortKey, ((todo: ToDo) => unknown)[]> = {
  priority: [getPriorityRank, isDone, getDueDate, getSortTitle],
  status: [getStatusRank, getPriorityRank, getDueDate, getSortTitle],
  due: [getDueDate, isDone, getPriorityRank, getSortTitle],
};

export function sortTodos(todos: readonly ToDo[], sortKey: TodoSortKey): ToDo[] {
  return sortBy(todos, SORT_CRITERIA[sortKey]);
}

/** `today` is an ISO 8601 calendar date. */
export function isOverdue(todo: ToDo, today: string): boolean {
  return !isDone(todo) && getDueDate(todo) < today;
}

/** Counts the to-dos that are open or in progress. */
export async function countOpenTodos(reader: TreeReader): Promise<number> {
  return (await readAllRecords(reader, 'todo')).filter((todo) => !isDone(todo)).length;
}
