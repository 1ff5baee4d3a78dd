import union from 'lodash/union';
import { setEditStatus, type LoggedEdit } from '../store/change-log';
import type { SqlConnection } from '../store/database';
import type { FieldMap } from '../store/fields';
import { readRows, writeRows } from '../store/record-rows';
import {
  getStateFields,
  getVisibleRecord,
  mergeStates,
  type RecordState,
} from '../store/record-state';
import type { RecordTransition } from '../store/write-edits';
import type { CloudTree } from './cloud-tree';
import { readPendingEdits } from './push';
import { START_CURSOR } from './sync-state';

/** Loses to every real stamp, so that the server's log overrides a value that was put back. */
const LOWEST_STAMP = '0';

/** Returns, by record id, the value that each field had before the first of `edits` wrote it. */
function collectOriginalFields(edits: LoggedEdit[]): Map<string, Partial<FieldMap>> {
  const fieldsByRecordId = new Map<string, Partial<FieldMap>>();
  for (const { entityId, payload, replaced } of edits.flatMap(({ entries }) => entries)) {
    const fields = Object.fromEntries(Object.keys(payload).map((path) => [path, replaced[path]]));
    fieldsByRecordId.set(entityId, { ...fields, ...fieldsByRecordId.get(entityId) });
  }
  return fieldsByRecordId;
}

function revertState(
  state: RecordState,
  refusedStamps: Set<string>,
  originalFields: Partial<FieldMap> = {},
): RecordState {
  const fields: FieldMap = {};
  const stamps: Record<string, string> = {};
  for (const [path, currentValue] of Object.entries(getStateFields(state))) {
    const stamp = state.stamps?.[path] ?? state.stamp;
    const isRefused = refusedStamps.has(stamp);
    const value = isRefused ? originalFields[path] : currentValue;
    if (value === undefined) continue;
    fields[path] = value;
    stamps[path] = isRefused ? LOWEST_STAMP : stamp;
  }
  const { kind, id, stamp } = state;
  return mergeStates(undefined, { kind, id, stamp, stamps, fields }).state;
}

async function revertRecords(
  connection: SqlConnection,
  treeKey: number,
  edits: LoggedEdit[],
  originalFields: Map<string, Partial<FieldMap>>,
): Promise<RecordTransition[]> {
  const refusedStamps = new Set(edits.map(({ stamp }) => stamp));
  const rows = await readRows(connection, treeKey, [...originalFields.keys()]);
  const states = Array.from(rows.values(), ({ state }) =>
    revertState(state, refusedStamps, originalFields.get(state.id)),
  );
  await writeRows(connection, treeKey, states, rows);
  return states.map((state) => ({
    kind: state.kind,
    id: state.id,
    before: getVisibleRecord(rows.get(state.id)?.state),
    after: getVisibleRecord(state),
  }));
}

/**
 * Takes the unsent edits out of the tree and keeps them in History as refused. A remote edit may
 * have lost to one of them, so their records are then rebuilt from the server's log.
 */
export async function refusePendingEdits(cloudTree: CloudTree): Promise<void> {
  const { context, tree, state } = cloudTree;
  const edits = await readPendingEdits(context.store, tree);
  if (edits.length === 0) return;
  const originalFields = collectOriginalFields(edits);
  const recordIds = union(state.replay?.recordIds, [...originalFields.keys()]);
  await cloudTree.commitState(
    { replay: { cursor: START_CURSOR, recordIds } },
    async (connection) => {
      const editIds = edits.map(({ id }) => id);
      await setEditStatus(
        connection,
        tree.key,
        editIds,
        'refused',
        context.store.context.getTime(),
      );
      return revertRecords(connection, tree.key, edits, originalFields);
    },
  );
  if (edits.some(({ label }) => label)) context.emitNotice({ type: 'refused', treeId: tree.id });
}
