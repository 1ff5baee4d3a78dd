import isEmpty from 'lodash/isEmpty';
import { deletePerson } from '../editing/delete-person';
import { WorkingSet } from '../editing/working-set';
import type { Translate } from '../i18n/locale';
import type { RecordKind } from '../model/record';
import type { Edit, EditLabel, RecordChange } from '../store/changes';
import type { EditSummary } from '../store/history';
import { getPersonLinks } from '../store/record-index';
import type { Tree } from '../store/tree';

const LINK_ROLES = ['partner', 'child', 'participant', 'todo'] as const;

/** Words an edit for History, where an undo names what it took back. */
export function formatEditLabel(label: EditLabel, t: Translate): string {
  let original = label;
  let undoCount = 0;
  for (; original.undoneLabel; undoCount++) original = original.undoneLabel;
  const text = t(original.textKey, original.params);
  if (undoCount === 0) return text;
  return t(undoCount % 2 === 1 ? 'changes:undone' : 'changes:redone', { label: text });
}

function getDeletedIds(changes: RecordChange[], kind: RecordKind): string[] {
  return changes
    .filter((change) => change.kind === kind && change.fields.deleted && !change.fields.mergedInto)
    .map(({ id }) => id);
}

/**
 * Returns the records that `undoChanges` would delete although later edits build on them: a place,
 * source or picture that was used again, or a family that came with a person and has grown since.
 */
async function findReusedIds(
  tree: Tree,
  editId: string,
  undoChanges: RecordChange[],
): Promise<Set<string>> {
  const findMentions = (kind: RecordKind, fieldName: string): Promise<string[]> =>
    tree.history.filterLaterMentions(editId, fieldName, getDeletedIds(undoChanges, kind));
  const deletesPerson = getDeletedIds(undoChanges, 'person').length > 0;
  const ids = await Promise.all([
    findMentions('place', 'placeId'),
    findMentions('source', 'sourceId'),
    findMentions('media', 'mediaId'),
    deletesPerson ? findMentions('family', 'entityId') : [],
  ]);
  return new Set(ids.flat());
}

/** Removes the links that other edits gave the persons whom `undoChanges` delete. */
async function getUnlinkChanges(tree: Tree, undoChanges: RecordChange[]): Promise<RecordChange[]> {
  const revertedIds = new Set(undoChanges.map(({ id }) => id));
  const deletedIds = getDeletedIds(undoChanges, 'person');
  const linkedRecords = await tree.queries.getLinkedRecords(deletedIds, LINK_ROLES);
  const linkedPersonIds = new Set(
    linkedRecords
      .filter(({ id }) => !revertedIds.has(id))
      .flatMap((record) => getPersonLinks(record).map(({ personId }) => personId)),
  );
  const records = new WorkingSet(tree);
  for (const personId of deletedIds) {
    if (linkedPersonIds.has(personId)) await deletePerson(records, personId);
  }
  return records.getChanges().filter(({ id }) => !revertedIds.has(id));
}

/** Reverts an edit of any age. Returns undefined when all that it wrote has been changed since. */
export async function createRevertEdit(
  tree: Tree,
  { id, label }: EditSummary,
): Promise<Edit | undefined> {
  const undoChanges = await tree.history.getUndoChanges(id);
  const reusedIds = await findReusedIds(tree, id, undoChanges);
  const changes = undoChanges.filter(
    (change) => !isEmpty(change.fields) && !reusedIds.has(change.id),
  );
  if (changes.length === 0) return undefined;
  return {
    label: { textKey: 'store:undone', undoneLabel: label },
    changes: changes.concat(await getUnlinkChanges(tree, changes)),
  };
}

/** Repeats an edit that the server refused. */
export async function createRetryEdit(tree: Tree, { id, label }: EditSummary): Promise<Edit> {
  const entries = (await tree.history.getEdit(id))?.entries ?? [];
  return {
    label,
    changes: entries.map(({ entity, entityId, payload }) => ({
      kind: entity,
      id: entityId,
      fields: payload,
    })),
  };
}
