import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import pickBy from 'lodash/pickBy';
import type { Json } from '../model/json';
import { selectEdits, setEditEntries, type LoggedEdit } from '../store/change-log';
import type { SqlConnection } from '../store/database';
import type { FieldMap } from '../store/fields';
import type { BatchEdit } from './batch-codec';

const MENTIONS_RECORD_IDS = 'EXISTS (SELECT 1 FROM json_each(?) WHERE instr(entries, value))';

async function markSupersededValues(
  connection: SqlConnection,
  treeKey: number,
  { id, entries }: LoggedEdit,
  isSuperseded: (recordId: string, path: string, value: Json) => boolean,
): Promise<void> {
  const markedEntries = entries.map((entry) => {
    const values = pickBy(entry.payload, (value, path) =>
      isSuperseded(entry.entityId, path, value),
    );
    return isEmpty(values) ? entry : { ...entry, superseded: { ...entry.superseded, ...values } };
  });
  if (!isEqual(markedEntries, entries))
    await setEditEntries(connection, treeKey, id, markedEntries);
}

/** No other device has seen an unsent edit, so each of its values that `receivedEdits` overwrote is a conflict. */
async function markUnsentEdits(
  connection: SqlConnection,
  treeKey: number,
  receivedEdits: LoggedEdit[],
): Promise<void> {
  const fieldsByRecordId = new Map<string, FieldMap>();
  for (const { entityId, payload } of receivedEdits.flatMap(({ entries }) => entries))
    fieldsByRecordId.set(entityId, { ...fieldsByRecordId.get(entityId), ...payload });
  if (fieldsByRecordId.size === 0) return;

  const pendingEdits = await selectEdits(
    connection,
    treeKey,
    `status = 'pending' AND ${MENTIONS_RECORD_IDS}`,
    [JSON.stringify([...fieldsByRecordId.keys()])],
  );
  for (const edit of pendingEdits) {
    await markSupersededValues(connection, treeKey, edit, (recordId, path, value) => {
      const receivedFields = fieldsByRecordId.get(recordId) ?? {};
      return path in receivedFields && !isEqual(value, receivedFields[path]);
    });
  }
}

/** Returns the paths, by record id, at which `edit` replaced another value here than on its author's device. */
function findConflictingPaths(
  edit: LoggedEdit,
  baseValues: Record<string, FieldMap>,
): Map<string, Set<string>> {
  const pathsByRecordId = new Map<string, Set<string>>();
  for (const { entityId, payload, replaced } of edit.entries) {
    const paths = Object.keys(payload).filter(
      (path) => !isEqual(replaced[path], baseValues[entityId]?.[path]),
    );
    if (paths.length > 0) pathsByRecordId.set(entityId, new Set(paths));
  }
  return pathsByRecordId;
}

/** For each field that `receivedEdit` overwrote without knowing its value, marks the edit that wrote it last. */
async function markSyncedEdits(
  connection: SqlConnection,
  treeKey: number,
  receivedEdit: LoggedEdit,
  baseValues: Record<string, FieldMap>,
): Promise<void> {
  const unmarkedPaths = findConflictingPaths(receivedEdit, baseValues);
  if (unmarkedPaths.size === 0) return;

  const earlierEdits = await selectEdits(
    connection,
    treeKey,
    `status != 'refused' AND stamp < ? AND ${MENTIONS_RECORD_IDS} ORDER BY stamp DESC`,
    [receivedEdit.stamp, JSON.stringify([...unmarkedPaths.keys()])],
  );
  for (const edit of earlierEdits) {
    await markSupersededValues(connection, treeKey, edit, (recordId, path) =>
      Boolean(unmarkedPaths.get(recordId)?.has(path)),
    );
    for (const { entityId, payload } of edit.entries) {
      for (const path of Object.keys(payload)) unmarkedPaths.get(entityId)?.delete(path);
    }
  }
}

/**
 * Marks the logged values that lost to the concurrent `batchEdits`, which must have been written,
 * so that History shows the conflict on every device. Unsent edits are still sent whole.
 */
export async function markConflicts(
  connection: SqlConnection,
  treeKey: number,
  batchEdits: BatchEdit[],
): Promise<void> {
  const batchEditsById = keyBy(batchEdits, 'id');
  // An edit without an author is this device's own, which came back from the server.
  const receivedEdits = await selectEdits(
    connection,
    treeKey,
    `id IN (SELECT value FROM json_each(?)) AND author IS NOT NULL AND entries != '[]'`,
    [JSON.stringify(Object.keys(batchEditsById))],
  );
  await markUnsentEdits(connection, treeKey, receivedEdits);
  for (const edit of receivedEdits) {
    const { baseValues } = batchEditsById[edit.id];
    if (baseValues) await markSyncedEdits(connection, treeKey, edit, baseValues);
  }
}
