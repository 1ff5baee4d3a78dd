import isEqual from 'lodash/isEqual';
import type { TreeRecord } from '../model/record';
import { RETENTION_MS, selectEdits, type ChangeLogEntry, type LoggedEdit } from './change-log';
import { deleteRecord, type RecordChange } from './changes';
import { selectJson } from './database';
import type { FieldMap } from './fields';
import { LIST_PAGE_SIZE, type PageRange } from './record-queries';
import { readRows } from './record-rows';
import { getStateFields } from './record-state';
import type { StoreContext } from './store-context';

export interface TrashItem {
  record: TreeRecord;
  /** Epoch milliseconds of the deletion, or of a later edit to the deleted record. */
  trashedAt: number;
}

function invertEntry(entry: ChangeLogEntry, currentFields: FieldMap): RecordChange {
  const record = { kind: entry.entity, id: entry.entityId };
  const isCreation = typeof entry.payload.id === 'string';
  if (isCreation) return deleteRecord(record);
  const fields: FieldMap = {};
  for (const [path, value] of Object.entries(entry.payload)) {
    if (isEqual(currentFields[path] ?? null, value)) fields[path] = entry.replaced[path] ?? null;
  }
  return { ...record, fields };
}

/** Reads a tree's ChangeLog as history, undo and trash. */
export class TreeHistory {
  constructor(
    private readonly context: StoreContext,
    private readonly treeKey: number,
  ) {}

  /** Lists labelled edits, newest first, optionally only those that changed `recordId`. */
  listEdits({
    offset = 0,
    limit = LIST_PAGE_SIZE,
    recordId,
  }: PageRange & { recordId?: string } = {}): Promise<LoggedEdit[]> {
    const entryText = recordId === undefined ? '' : `"entityId":${JSON.stringify(recordId)}`;
    return selectEdits(
      this.context.database,
      this.treeKey,
      'label IS NOT NULL AND instr(entries, ?) ORDER BY sequence DESC LIMIT ? OFFSET ?',
      [entryText, limit, offset],
    );
  }

  async getEdit(editId: string): Promise<LoggedEdit | undefined> {
    const [edit] = await selectEdits(this.context.database, this.treeKey, 'id = ?', [editId]);
    return edit;
  }

  /** Returns the changes that revert an edit. Fields that were changed since are left alone. */
  async getUndoChanges(editId: string): Promise<RecordChange[]> {
    const entries = (await this.getEdit(editId))?.entries ?? [];
    const rows = await readRows(
      this.context.database,
      this.treeKey,
      entries.map(({ entityId }) => entityId),
    );
    return entries.flatMap((entry) => {
      const row = rows.get(entry.entityId);
      return row ? [invertEntry(entry, getStateFields(row.state))] : [];
    });
  }

  /** Lists the user's records deleted within the retention period, newest first. */
  listTrash({ offset = 0, limit = LIST_PAGE_SIZE }: PageRange = {}): Promise<TrashItem[]> {
    return selectJson(
      this.context.database,
      `SELECT '{"trashedAt":' || trashed_at || ',"record":' || record || '}' AS json FROM records
       WHERE tree_key = ? AND trashed_at >= ? AND kind NOT IN ('dismissal', 'memberKey', 'unread')
       ORDER BY trashed_at DESC LIMIT ? OFFSET ?`,
      [this.treeKey, this.context.getTime() - RETENTION_MS, limit, offset],
    );
  }
}
