import mapValues from 'lodash/mapValues';
import type { RecordBase } from '../model/entry';
import { selectEdits, type ChangeLogEntry } from '../store/change-log';
import type { RecordChange } from '../store/changes';
import type { SqlConnection, SqlValue } from '../store/database';
import type { FieldMap } from '../store/fields';
import { readRows } from '../store/record-rows';
import { getStateFields } from '../store/record-state';
import { stampChanges } from '../store/stamp-changes';
import type { RecordTransition } from '../store/write-edits';
import type { CloudTree } from './cloud-tree';
import { forwardFields, forwardFoldedFields, repointFields } from './merged-changes';

type EditSelection = [condition: string, ...params: SqlValue[]];
type ReadFields = (recordId: string) => Promise<FieldMap>;

/** Lists the records that `recordId` was merged into, in turn. Merges go toward the smaller id, so the chain ends. */
async function listSurvivorIds(recordId: string, readFields: ReadFields): Promise<string[]> {
  const { mergedInto } = await readFields(recordId);
  const isMerged = typeof mergedInto === 'string' && mergedInto < recordId;
  return isMerged ? [mergedInto, ...(await listSurvivorIds(mergedInto, readFields))] : [];
}

async function findSurvivorId(recordId: string, readFields: ReadFields): Promise<string> {
  return (await listSurvivorIds(recordId, readFields)).at(-1) ?? recordId;
}

/** Each merge gave the items new ids, so the entry's fields are translated once for each survivor. */
async function forwardThroughMerges(
  { entityId, payload }: ChangeLogEntry,
  readFields: ReadFields,
): Promise<FieldMap> {
  let fields = payload;
  let mergedId = entityId;
  let mergedFields = await readFields(entityId);
  for (const survivorId of await listSurvivorIds(entityId, readFields)) {
    const survivorFields = await readFields(survivorId);
    fields = forwardFields(fields, mergedId, mergedFields, survivorFields);
    mergedId = survivorId;
    mergedFields = { ...survivorFields, ...fields };
  }
  return fields;
}

async function createForwardedChanges(
  mergedId: string,
  lateEntries: ChangeLogEntry[],
  readFields: ReadFields,
): Promise<RecordChange[]> {
  const survivorId = await findSurvivorId(mergedId, readFields);
  if (survivorId === mergedId) return [];
  const changes: RecordChange[] = [];
  for (const entry of lateEntries) {
    const { entity: kind, entityId, payload } = entry;
    if (entityId === mergedId) {
      const fields = await forwardThroughMerges(entry, readFields);
      changes.push({ kind, id: survivorId, fields });
    } else {
      const fields = repointFields(payload, await readFields(entityId), mergedId, survivorId);
      changes.push({ kind, id: entityId, fields });
    }
  }
  return changes;
}

/** Forwards late edits to the items that the merge folded in other records, such as births in two merged places. */
async function createFoldedItemChanges(
  mergedId: string,
  selectLateEntries: (recordId: string) => Promise<ChangeLogEntry[]>,
  readFields: ReadFields,
): Promise<RecordChange[]> {
  const survivorId = await findSurvivorId(mergedId, readFields);
  const { mergedReferrerPaths } = (await readFields(mergedId)) as Partial<RecordBase<string>>;
  const changes: RecordChange[] = [];
  for (const [id, itemPaths] of Object.entries(mergedReferrerPaths ?? {})) {
    for (const { entity: kind, entityId, payload, superseded } of await selectLateEntries(id)) {
      if (entityId !== id) continue;
      // A merge with a later stamp supersedes the edit, because it clears the folded item.
      const fields = mapValues(
        forwardFoldedFields({ ...superseded, ...payload }, itemPaths, await readFields(id)),
        (value) => (value === mergedId ? survivorId : value),
      );
      changes.push({ kind, id, fields });
    }
  }
  return changes;
}

/**
 * Carries edits that were concurrent with a merge over to the survivor, in the transaction that
 * applies `receivedEditIds`. Of a merge and such an edit, the one that comes later in the server's
 * log is still pending on its device when the other arrives there, so exactly that device does this.
 */
export async function forwardLateEdits(
  cloudTree: CloudTree,
  connection: SqlConnection,
  receivedEditIds: string[],
): Promise<RecordTransition[]> {
  const treeKey = cloudTree.tree.key;
  const pending: EditSelection = [`status = 'pending'`];
  const received: EditSelection = [
    'id IN (SELECT value FROM json_each(?))',
    JSON.stringify(receivedEditIds),
  ];

  const selectEntries = async (
    [condition, ...params]: EditSelection,
    text: string,
  ): Promise<ChangeLogEntry[]> => {
    const edits = await selectEdits(connection, treeKey, `${condition} AND instr(entries, ?)`, [
      ...params,
      text,
    ]);
    return edits
      .flatMap(({ entries }) => entries)
      .filter((entry) => JSON.stringify(entry).includes(text));
  };
  const readFields: ReadFields = async (recordId) => {
    const row = (await readRows(connection, treeKey, [recordId])).get(recordId);
    return row ? getStateFields(row.state) : {};
  };

  const changes: RecordChange[] = [];
  for (const [mergeSelection, editSelection] of [
    [pending, received],
    [received, pending],
  ]) {
    const selectLateEntries = (recordId: string): Promise<ChangeLogEntry[]> =>
      selectEntries(editSelection, recordId);
    for (const { entityId } of await selectEntries(mergeSelection, '"mergedInto":"')) {
      const lateEntries = await selectLateEntries(entityId);
      changes.push(
        ...(await createForwardedChanges(entityId, lateEntries, readFields)),
        ...(await createFoldedItemChanges(entityId, selectLateEntries, readFields)),
      );
    }
  }
  if (changes.length === 0) return [];

  const { clock, ids, getTime } = cloudTree.context.store.context;
  const stamp = clock.createStamp();
  const states = await stampChanges(connection, treeKey, changes, stamp);
  if (states.length === 0) return [];
  const label = { textKey: 'sync:lateEditForwarded' };
  return cloudTree.writeEdits(connection, [
    { id: ids.createUuid(), label, stamp, states, clientTime: getTime(), status: 'pending' },
  ]);
}
