import type { AnnotatedEntry, RecordBase } from './entry';

/** Every tree has one settings record under this id. */
export const TREE_SETTINGS_ID = 'settings';

/** The synced, encrypted fields of a tree. */
export interface TreeSettings extends RecordBase<'settings'>, AnnotatedEntry {
  name: string;
  homePersonId?: string;
  crestMediaId?: string;
  authorName?: string;
  authorNote?: string;
}
