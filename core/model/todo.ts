import type { AnnotatedEntry, RecordBase } from './entry';

export const TODO_PRIORITIES = ['high', 'normal', 'low'] as const;
export const TODO_STATUSES = ['open', 'inProgress', 'done'] as const;

export interface ToDo extends RecordBase<'todo'>, AnnotatedEntry {
  title: string;
  priority: (typeof TODO_PRIORITIES)[number];
  status: (typeof TODO_STATUSES)[number];
  personId?: string;
  /** An ISO 8601 calendar date. */
  due?: string;
}
