import isEmpty from 'lodash/isEmpty';
import mapKeys from 'lodash/mapKeys';
import pickBy from 'lodash/pickBy';
import type { Job } from '../jobs/job';
import { forEachInJob, mapInJob } from '../jobs/job-collections';
import type { ItemPaths } from '../model/entry';
import type { TreeRecord } from '../model/record';
import { readReferrers } from '../records/record-uses';
import { updateRecord, type RecordChange } from '../store/changes';
import type { Tree } from '../store/tree';
import { readAllRecords } from '../store/tree-reader';
import { foldRepointedItems, getMappedItemId, mapItemPaths } from './fold-entries';
import { remapIds } from './remap-ids';

/** Returns the two records as survivor and merged record. Every device picks the same survivor. */
export function orderBySurvival<Value extends TreeRecord>(
  a: Value,
  b: Value,
): [survivor: Value, merged: Value] {
  return a.id < b.id ? [a, b] : [b, a];
}

/** A chart keeps the boxes that the user moved under keys that contain the person's id. */
function remapBoxKeys(record: TreeRecord, mergedId: string, survivorId: string): TreeRecord {
  if (record.kind !== 'chart' || !record.layout.nudges) return record;
  const nudges = mapKeys(record.layout.nudges, (_offset, boxKey) =>
    boxKey.replace(mergedId, survivorId),
  );
  return { ...record, layout: { ...record.layout, nudges } };
}

/** Points each preference whose event was folded away to the event that absorbed it. */
function remapPreferredEvents(record: TreeRecord, itemPaths: ItemPaths): TreeRecord {
  if (!('preferredEvents' in record)) return record;
  const preferredEvents = record.preferredEvents?.map((preference) =>
    record.events.some(({ id }) => id === preference.eventId)
      ? preference
      : { ...preference, eventId: getMappedItemId(itemPaths, 'events', preference.eventId) },
  );
  return { ...record, preferredEvents };
}

/** Moves the pointers of `record`, and folds the items that this makes equal. */
function repointRecord(
  record: TreeRecord,
  mergedId: string,
  survivorId: string,
): { repointed: TreeRecord; movedPaths: ItemPaths } {
  const remapped = remapIds(record, (id) => (id === mergedId ? survivorId : undefined));
  const folded = foldRepointedItems(record, remapped, mergedId);
  const movedPaths = pickBy(
    mapItemPaths(remapped, folded, mergedId),
    (targetPath, path) => targetPath !== path,
  );
  const repointed = remapBoxKeys(remapPreferredEvents(folded, movedPaths), mergedId, survivorId);
  return { repointed, movedPaths };
}

/** Collects the changes of a merge and of the merges that follow from it, for one edit. */
export class MergeChanges {
  private readonly pendingRecords = new Map<string, { before: TreeRecord; after: TreeRecord }>();

  constructor(
    private readonly tree: Tree,
    private readonly job: Job,
  ) {}

  /** Returns the stored `record` as the merges so far have left it. */
  getCurrentRecord<Value extends TreeRecord>(record: Value): Value {
    return (this.pendingRecords.get(record.id)?.after ?? record) as Value;
  }

  /** Replaces `survivor` with `folded`, marks `merged` as merged into it, and moves every pointer. */
  async mergeRecords<Value extends TreeRecord>(
    survivor: Value,
    merged: Value,
    folded: Value,
  ): Promise<void> {
    this.setRecord(survivor, folded);
    const referrers = [
      survivor,
      ...(await readReferrers(this.tree, merged.id, this.job)),
      ...(await readAllRecords(this.tree, 'chart')),
    ];
    const referrerPaths: Record<string, ItemPaths> = {};
    await forEachInJob(referrers, this.job.createSubJob(0, 0.5), (referrer) => {
      const record = this.getCurrentRecord(referrer);
      if (record.deleted || record.id === merged.id) return;
      const { repointed, movedPaths } = repointRecord(record, merged.id, survivor.id);
      this.setRecord(record, repointed);
      if (!isEmpty(movedPaths)) referrerPaths[record.id] = movedPaths;
    });
    this.setRecord(merged, {
      ...merged,
      deleted: true,
      mergedInto: survivor.id,
      mergedItemPaths: { [survivor.id]: mapItemPaths(merged, folded, merged.id) },
      mergedReferrerPaths: isEmpty(referrerPaths) ? undefined : referrerPaths,
    });
  }

  getChanges(): Promise<RecordChange[]> {
    return mapInJob(
      [...this.pendingRecords.values()],
      this.job.createSubJob(0.5, 1),
      ({ before, after }) => updateRecord(before, after),
    );
  }

  setRecord(record: TreeRecord, after: TreeRecord): void {
    this.pendingRecords.set(record.id, {
      before: this.pendingRecords.get(record.id)?.before ?? record,
      after,
    });
  }
}
