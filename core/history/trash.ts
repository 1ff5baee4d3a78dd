import type { Translate } from '../i18n/locale';
import { UserError } from '../i18n/user-error';
import { getMemberIds } from '../model/family';
import type { TreeRecord } from '../model/record';
import { RETENTION_MS } from '../store/change-log';
import { restoreRecord, type Edit, type RecordChange } from '../store/changes';
import { flattenRecord, type FieldMap } from '../store/fields';
import { invertEntry, type TrashItem } from '../store/history';
import type { PageRange } from '../store/record-queries';
import type { Tree } from '../store/tree';
import { getRecordTitle, loadStatesForTitles } from './record-titles';

export interface TitledTrashItem extends TrashItem {
  title: string;
  /** Epoch milliseconds at which the item leaves the trash. */
  expiresAt: number;
}

export async function listTitledTrash(
  tree: Tree,
  range: PageRange,
  t: Translate,
): Promise<TitledTrashItem[]> {
  const items = await tree.history.listTrash(range);
  const states = await loadStatesForTitles(
    tree,
    items.map(({ record }) => record.id),
  );
  return items.map((item) => ({
    ...item,
    title: getRecordTitle(item.record.id, states, t),
    expiresAt: item.trashedAt + RETENTION_MS,
  }));
}

function hasPointerTo(fields: FieldMap, recordId: string): boolean {
  return Object.values(fields).includes(recordId);
}

/** Persons are restored one by one, so they never come back as part of another record. */
function isDependentRecord(candidate: TreeRecord, record: TreeRecord): boolean {
  if (candidate.kind === 'person' || candidate.mergedInto) return false;
  return (
    hasPointerTo(flattenRecord(candidate), record.id) ||
    hasPointerTo(flattenRecord(record), candidate.id)
  );
}

/** Tells whether `record` is a family that went to the trash because one of its members did. */
async function isDeletedWithMember(tree: Tree, record: TreeRecord): Promise<boolean> {
  if (record.kind !== 'family' || !record.deleted || record.mergedInto) return false;
  const memberIds = new Set(getMemberIds(record));
  return (await tree.getRecords('person', memberIds)).size < memberIds.size;
}

/** Reverts the parts of the deleting edit that concern `record`, and nothing else that it changed. */
async function getLinkChanges(tree: Tree, record: TreeRecord): Promise<RecordChange[]> {
  const entries = (await tree.history.findDeletion(record.id))?.entries;
  if (!entries) {
    // A downloaded tree lacks the edits made before its upload, but deleted families keep their links.
    const families = await tree.history.listFamiliesDeletedWith(record.id);
    return families.filter((family) => isDependentRecord(family, record)).map(restoreRecord);
  }
  const states = await tree.history.getStates(entries.map(({ entityId }) => entityId));
  const changes: RecordChange[] = [];
  for (const entry of entries) {
    const state = states.get(entry.entityId);
    if (!state?.record) continue;
    const inverse = invertEntry(entry, state);
    if (
      state.id === record.id ||
      (entry.op === 'delete' && isDependentRecord(state.record, record))
    ) {
      changes.push(inverse);
    } else if (hasPointerTo(inverse.fields, record.id)) {
      changes.push(inverse);
      if (await isDeletedWithMember(tree, state.record)) changes.push(restoreRecord(state));
    }
  }
  return changes;
}

/** Restores a record with the links that its deletion removed, unless they were changed since. */
export async function createRestoreEdit(
  tree: Tree,
  recordId: string,
  title: string,
): Promise<Edit> {
  const record = (await tree.history.getStates([recordId])).get(recordId)?.record;
  if (!record?.deleted || record.mergedInto) throw new UserError('changes:errors.notInTrash');
  return {
    label: { textKey: 'changes:restored', params: { name: title } },
    changes: [restoreRecord(record), ...(await getLinkChanges(tree, record))],
  };
}
