import cloneDeep from 'lodash/cloneDeep';
import sortBy from 'lodash/sortBy';
import { getSortDay, MAX_DAY } from '../dates/day-range';
import type { Job } from '../jobs/job';
import type { Citation, CitedEntry } from '../model/entry';
import type { LifeEvent } from '../model/event';
import type { TreeRecord } from '../model/record';
import { deleteRecord, updateRecord, type RecordChange, type RecordRef } from '../store/changes';
import type { Tree } from '../store/tree';
import { visitEntries } from './annotations';

/** The fields, outside citations and media links, that point to a place or a picture. */
const POINTER_FIELDS = ['placeId', 'portraitMediaId', 'crestMediaId'] as const;

type Pointers = Record<(typeof POINTER_FIELDS)[number], string>;

const REFERRER_PAGE_SIZE = 2000;

/** One pointer to a place, source or media record. */
export interface RecordUse {
  /** The event that holds the pointer, at any depth. */
  event?: LifeEvent;
  /** Set when a name or a child link holds it. */
  itemKind?: 'name' | 'child';
  citation?: Citation;
}

export interface Referrer {
  record: TreeRecord;
  uses: RecordUse[];
}

/** Finds where `record` points to `targetId`. */
export function describeReferrer(record: TreeRecord, targetId: string): Referrer {
  const uses: RecordUse[] = [];
  const collectUses = (root: object, context: RecordUse): void =>
    visitEntries<Pointers>(root, (entry) => {
      for (const citation of entry.citations ?? []) {
        if (citation.sourceId === targetId) uses.push({ ...context, citation });
      }
      const isLinked = entry.media?.some(({ mediaId }) => mediaId === targetId);
      if (isLinked || POINTER_FIELDS.some((field) => entry[field] === targetId)) uses.push(context);
    });
  const { events, names, children, ...ownFields } = record as {
    events?: LifeEvent[];
    names?: CitedEntry[];
    children?: CitedEntry[];
  };
  collectUses(ownFields, {});
  names?.forEach((name) => collectUses(name, { itemKind: 'name' }));
  events?.forEach((event) => collectUses(event, { event }));
  children?.forEach((link) => collectUses(link, { itemKind: 'child' }));
  return { record, uses };
}

/** Reads every record that holds `targetId`. */
export async function readReferrers(tree: Tree, targetId: string, job: Job): Promise<TreeRecord[]> {
  const records: TreeRecord[] = [];
  for (;;) {
    const page = await tree.queries.findReferrers(targetId, {
      offset: records.length,
      limit: REFERRER_PAGE_SIZE,
    });
    records.push(...page);
    if (page.length < REFERRER_PAGE_SIZE) return records;
    await job.reportProgress(0);
  }
}

/** Lists the events at a place by date, undated ones last. Each item has one use. */
export async function listPlaceEvents(tree: Tree, placeId: string, job: Job): Promise<Referrer[]> {
  const items = (await readReferrers(tree, placeId, job)).flatMap((record) =>
    ('events' in record ? record.events : [])
      .filter((event) => event.placeId === placeId)
      .map((event) => ({ record, uses: [{ event }] })),
  );
  return sortBy(items, ({ uses }) => getSortDay(uses[0].event.date) ?? MAX_DAY);
}

function removePointers(record: TreeRecord, targetId: string): TreeRecord {
  const copy = cloneDeep(record);
  visitEntries<Pointers>(copy, (entry) => {
    entry.citations &&= entry.citations.filter(({ sourceId }) => sourceId !== targetId);
    entry.media &&= entry.media.filter(({ mediaId }) => mediaId !== targetId);
    for (const field of POINTER_FIELDS) {
      if (entry[field] === targetId) delete entry[field];
    }
  });
  return copy;
}

/** Deletes a place, source or media record together with every pointer to it. */
export async function deleteWithPointers(
  tree: Tree,
  target: RecordRef,
  job: Job,
): Promise<{ changes: RecordChange[]; referrerCount: number }> {
  const referrers = await readReferrers(tree, target.id, job);
  const changes = [deleteRecord(target)];
  for (const [index, record] of referrers.entries()) {
    changes.push(updateRecord(record, removePointers(record, target.id)));
    if (job.shouldYield()) await job.reportProgress(index / referrers.length);
  }
  return { changes, referrerCount: referrers.length };
}
