import isEqual from 'lodash/isEqual';
import type { TreeRecord } from '../model/record';
import {
  MIN_RETAINED_EDITS,
  RETENTION_MS,
  selectEdits,
  STEP_ID_SEPARATOR,
  type ChangeLogEntry,
  type EditHeader,
  type LoggedEdit,
} from './change-log';
import { deleteRecord, type EditLabel, type RecordChange, type RecordRef } from './changes';
import { selectJson, type SqlValue } from './database';
import type { FieldMap } from './fields';
import { LIST_PAGE_SIZE, type PageRange } from './record-queries';
import { readRows } from './record-rows';
import { getStateFields, type RecordState } from './record-state';
import type { StoreContext } from './store-context';

export interface TrashItem {
  record: TreeRecord;
  /** Epoch milliseconds of the deletion, or of a later edit to the deleted record. */
  trashedAt: number;
}

/** An edit that moved a record to the trash. Its entries hold the links that it removed. */
export type Deletion = Pick<LoggedEdit, 'id' | 'stamp' | 'clientTime' | 'entries'>;

/** An edit without its entries, which can be megabytes long. */
export interface EditSummary extends Omit<EditHeader, 'stamp'> {
  label: EditLabel;
  hasSupersededValues?: true;
}

/** `octet_length` does not load a value, so the list skips the content of larger edits. */
const MAX_SCANNED_ENTRY_BYTES = 100_000;

/** `json_patch` drops the null members. */
const SUMMARY_JSON = `json_patch('{}', json_object(
  'id', id, 'label', json(label), 'author', author, 'clientTime', client_time, 'status', status,
  'hasSupersededValues', json(CASE WHEN octet_length(entries) > ${MAX_SCANNED_ENTRY_BYTES} THEN NULL
                                   WHEN instr(entries, '"superseded":{') THEN 'true' END)))`;

/** Reverts `entry`. Fields whose current value is no longer the one it wrote are left alone. */
export function invertEntry(entry: ChangeLogEntry, state: RecordState): RecordChange {
  const record = { kind: entry.entity, id: entry.entityId };
  const isCreation = typeof entry.payload.id === 'string';
  if (isCreation) return state.record?.deleted ? { ...record, fields: {} } : deleteRecord(record);
  const currentFields = getStateFields(state);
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

  /** Lists labelled edits, newest first, optionally only those that changed or linked `recordId` or changed its unions. */
  listEdits({
    offset = 0,
    limit = LIST_PAGE_SIZE,
    recordId,
  }: PageRange & { recordId?: string } = {}): Promise<EditSummary[]> {
    const paging = 'ORDER BY sequence DESC LIMIT ? OFFSET ?';
    if (recordId === undefined) return this.selectSummaries(paging, [limit, offset]);
    const condition = `instr(entries, ?) OR instr(entries, ?) OR EXISTS (
      SELECT 1 FROM person_links CROSS JOIN records USING (row_id)
      WHERE person_links.tree_key = change_log.tree_key AND person_id = ? AND role = 'partner'
        AND instr(entries, json_quote(records.id)))`;
    return this.selectSummaries(`AND (${condition}) ${paging}`, [
      JSON.stringify(recordId),
      `"children/${recordId}/rel`,
      recordId,
      limit,
      offset,
    ]);
  }

  async getEditSummary(editId: string): Promise<EditSummary | undefined> {
    return (await this.selectSummaries('AND id = ?', [editId]))[0];
  }

  async getEdit(editId: string): Promise<LoggedEdit | undefined> {
    return (await selectEdits(this.context.database, this.treeKey, 'id = ?', [editId]))[0];
  }

  listEntries(
    editId: string,
    { offset = 0, limit = LIST_PAGE_SIZE }: PageRange = {},
  ): Promise<ChangeLogEntry[]> {
    return selectJson(
      this.context.database,
      `SELECT entry.value AS json FROM change_log, json_each(entries) AS entry
       WHERE tree_key = ? AND change_log.id = ? LIMIT ? OFFSET ?`,
      [this.treeKey, editId, limit, offset],
    );
  }

  /** Returns the states of `recordIds`, those of deleted records included. */
  async getStates(recordIds: string[]): Promise<Map<string, RecordState>> {
    const rows = await readRows(this.context.database, this.treeKey, recordIds);
    return new Map(Array.from(rows, ([id, { state }]) => [id, state]));
  }

  /** Returns the changes that revert an edit. A refused edit is no longer applied, so it has none. */
  async getUndoChanges(editId: string): Promise<RecordChange[]> {
    const edit = await this.getEdit(editId);
    if (!edit || edit.status === 'refused') return [];
    const stepPrefix = editId + STEP_ID_SEPARATOR;
    const steps = await selectEdits(this.context.database, this.treeKey, 'id > ? AND id < ?', [
      stepPrefix,
      `${stepPrefix}~`,
    ]);
    const entries = [edit, ...steps].flatMap((step) => step.entries);
    const states = await this.getStates(entries.map(({ entityId }) => entityId));
    const createdRecords = await selectJson<RecordRef>(
      this.context.database,
      `SELECT json_object('kind', kind, 'id', id) AS json FROM records
       WHERE tree_key = ? AND +is_visible AND id IN (SELECT value FROM json_each(?))`,
      [this.treeKey, JSON.stringify(steps.flatMap(({ recordIds }) => recordIds ?? []))],
    );
    const changes = entries.flatMap((entry) => {
      const state = states.get(entry.entityId);
      return state ? [invertEntry(entry, state)] : [];
    });
    return changes.concat(createdRecords.map(deleteRecord));
  }

  /** Returns those of `recordIds` that an edit after `editId` holds in a field named `fieldName`. */
  filterLaterMentions(editId: string, fieldName: string, recordIds: string[]): Promise<string[]> {
    return selectJson(
      this.context.database,
      `SELECT json_quote(record_id.value) AS json FROM json_each(?4) AS record_id WHERE EXISTS (
         SELECT 1 FROM change_log
         WHERE tree_key = ?1 AND sequence > (SELECT sequence FROM change_log WHERE tree_key = ?1 AND id = ?2)
           AND instr(entries, ?3 || '":' || json_quote(record_id.value)))`,
      [this.treeKey, editId, fieldName, JSON.stringify(recordIds)],
    );
  }

  /** Returns the latest edit that deleted `recordId`. */
  async findDeletion(recordId: string): Promise<LoggedEdit | undefined> {
    const [edit] = await selectEdits(
      this.context.database,
      this.treeKey,
      `status != 'refused' AND instr(entries, ?) ORDER BY sequence DESC LIMIT 1`,
      [`"entityId":${JSON.stringify(recordId)},"op":"delete"`],
    );
    return edit;
  }

  /** Lists the edits that deleted a record that is still in the trash, oldest first. */
  async listDeletions(): Promise<Deletion[]> {
    const edits = await selectEdits(
      this.context.database,
      this.treeKey,
      `status != 'refused' AND instr(entries, '"op":"delete"') AND EXISTS (
         SELECT 1 FROM json_each(entries) AS entry CROSS JOIN records
         WHERE entry.value->>'op' = 'delete' AND records.tree_key = change_log.tree_key
           AND records.id = entry.value->>'entityId' AND +records.trashed_at >= ?)
       ORDER BY sequence`,
      [this.context.getTime() - RETENTION_MS],
    );
    return edits.map(({ id, stamp, clientTime, entries }) => ({ id, stamp, clientTime, entries }));
  }

  /** Returns the families in the trash that one edit deleted together with `personId`. */
  listFamiliesDeletedWith(personId: string): Promise<TreeRecord[]> {
    return selectJson(
      this.context.database,
      `SELECT record AS json FROM records
       WHERE tree_key = ?1 AND trashed_at IS NOT NULL AND kind = 'family' AND stamps->>'deleted' =
         (SELECT stamps->>'deleted' FROM records WHERE tree_key = ?1 AND id = ?2)`,
      [this.treeKey, personId],
    );
  }

  /**
   * Lists the user's records deleted within the retention period, newest first. A family that was
   * deleted together with a person is left out, as it is restored with that person.
   */
  listTrash({ offset = 0, limit = LIST_PAGE_SIZE }: PageRange = {}): Promise<TrashItem[]> {
    return selectJson(
      this.context.database,
      `SELECT '{"trashedAt":' || trashed_at || ',"record":' || record || '}' AS json FROM records
       WHERE tree_key = ? AND trashed_at >= ? AND kind NOT IN ('dismissal', 'memberKey', 'unread')
         AND NOT (kind = 'family' AND EXISTS (
           SELECT 1 FROM records AS member
           WHERE member.tree_key = records.tree_key AND member.trashed_at = records.trashed_at
             AND member.kind = 'person' AND member.stamps->>'deleted' = records.stamps->>'deleted'))
       ORDER BY trashed_at DESC LIMIT ? OFFSET ?`,
      [this.treeKey, this.context.getTime() - RETENTION_MS, limit, offset],
    );
  }

  /** Returns the sequence number of the latest edit, or 0 when the tree was deleted. */
  async getLastSequence(): Promise<number> {
    const [{ sequence }] = await this.context.database.selectRows<{ sequence: number | null }>(
      'SELECT max(sequence) AS sequence FROM change_log WHERE tree_key = ?',
      [this.treeKey],
    );
    return sequence ?? 0;
  }

  /**
   * Returns the ids that may have changed after `sequence`, or undefined when some of those edits
   * may be pruned. The records of refused edits always count, as their rebuild is not logged.
   */
  async listChangedRecordIds(sequence: number): Promise<string[] | undefined> {
    const idsByEdit = await selectJson<string[][]>(
      this.context.database,
      `SELECT '[' || coalesce(record_ids, '[]') || ','
              || (SELECT json_group_array(value->>'entityId') FROM json_each(entries)) || ']' AS json
       FROM change_log WHERE tree_key = ? AND (sequence > ? OR status = 'refused') LIMIT ?`,
      [this.treeKey, sequence, MIN_RETAINED_EDITS],
    );
    return idsByEdit.length < MIN_RETAINED_EDITS ? idsByEdit.flat(2) : undefined;
  }

  private selectSummaries(clauses: string, params: SqlValue[]): Promise<EditSummary[]> {
    return selectJson(
      this.context.database,
      `SELECT ${SUMMARY_JSON} AS json FROM change_log WHERE tree_key = ? AND label IS NOT NULL ${clauses}`,
      [this.treeKey, ...params],
    );
  }
}
