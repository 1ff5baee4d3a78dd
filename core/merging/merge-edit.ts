import { WorkingSet } from '../editing/working-set';
import type { Translate } from '../i18n/locale';
import { UserError } from '../i18n/user-error';
import type { Job } from '../jobs/job';
import { inheritDismissals } from '../matching/dismissed-pairs';
import type { IdPair, MergeableKind } from '../matching/find-duplicates';
import { getDisplayName } from '../model/names';
import type { RecordOfKind } from '../model/record';
import type { Edit } from '../store/changes';
import type { Tree } from '../store/tree';
import { MergeChanges, orderBySurvival } from './merge-changes';
import { mergePersons } from './merge-persons';
import { foldSharedRecords } from './shared-records';

export type MergeableRecord = RecordOfKind<MergeableKind>;

export interface MergeRequest {
  kind: MergeableKind;
  ids: IdPair;
  /** The keys of the compared rows in which the right-hand value is preferred. */
  rightKeys?: ReadonlySet<string>;
}

export interface MergeEdit extends Edit {
  survivorId: string;
}

export function getMergeableName(record: MergeableRecord, t: Translate): string {
  if (record.kind === 'person') return getDisplayName(record, t);
  return (record.kind === 'place' ? record.name : record.title) || t('model:unnamed');
}

/** Builds the one edit that merges two persons, places or sources. Undoing it restores both. */
export async function createMergeEdit(
  tree: Tree,
  { kind, ids: [leftId, rightId], rightKeys = new Set() }: MergeRequest,
  t: Translate,
  job: Job,
): Promise<MergeEdit> {
  if (leftId === rightId) throw new UserError('matching:errors.sameRecord');
  const records = new WorkingSet(tree);
  const left = await records.requireRecord(kind, leftId);
  const right = await records.requireRecord(kind, rightId);
  const [survivor, merged] = orderBySurvival(left, right);
  const changes = new MergeChanges(tree, job);
  if (left.kind === 'person' && right.kind === 'person')
    await mergePersons(tree, changes, [left, right], rightKeys);
  if (left.kind !== 'person' && right.kind !== 'person')
    await changes.mergeRecords(survivor, merged, foldSharedRecords(left, right, rightKeys, t));
  return {
    survivorId: survivor.id,
    label: {
      textKey: 'matching:labels.merged',
      params: { name: getMergeableName(changes.getCurrentRecord(survivor), t) },
    },
    changes: [
      ...(await changes.getChanges()),
      ...(await inheritDismissals(tree, merged.id, survivor.id)),
    ],
  };
}
