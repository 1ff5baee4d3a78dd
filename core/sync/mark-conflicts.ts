import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { selectEdits, setEditEntries, type ChangeLogEntry } from '../store/change-log';
import type { SqlConnection } from '../store/database';
import type { FieldMap } from '../store/fields';

function markSupersededValues(
  entry: ChangeLogEntry,
  receivedFields: FieldMap = {},
): ChangeLogEntry {
  const values = pickBy(
    entry.payload,
    (value, path) => path in receivedFields && !isEqual(value, receivedFields[path]),
  );
  return isEmpty(values) ? entry : { ...entry, superseded: { ...entry.superseded, ...values } };
}

/**
 * Marks the values of unsent edits that `receivedEditIds` overwrote, so that their author's History
 * shows the conflict too. The edits are still sent whole.
 */
export async function markConflicts(
  connection: SqlConnection,
  treeKey: number,
  receivedEditIds: string[],
): Promise<void> {
  // An edit without an author is this device's own, which came back from the server.
  const receivedEdits = await selectEdits(
    connection,
    treeKey,
    `id IN (SELECT value FROM json_each(?)) AND author IS NOT NULL AND entries != '[]'`,
    [JSON.stringify(receivedEditIds)],
  );
  const fieldsByRecordId = new Map<string, FieldMap>();
  for (const { entityId, payload } of receivedEdits.flatMap(({ entries }) => entries))
    fieldsByRecordId.set(entityId, { ...fieldsByRecordId.get(entityId), ...payload });
  if (fieldsByRecordId.size === 0) return;

  const pendingEdits = await selectEdits(
    connection,
    treeKey,
    `status = 'pending' AND EXISTS (SELECT 1 FROM json_each(?) WHERE instr(entries, value))`,
    [JSON.stringify([...fieldsByRecordId.keys()])],
  );
  for (const { id, entries } of pendingEdits) {
    const markedEntries = entries.map((entry) =>
      markSupersededValues(entry, fieldsByRecordId.get(entry.entityId)),
    );
    if (!isEqual(markedEntries, entries))
      await setEditEntries(connection, treeKey, id, markedEntries);
  }
}
