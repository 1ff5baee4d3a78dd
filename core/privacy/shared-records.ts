import type { Job } from '../jobs/job';
import type { RecordKind, TreeRecord } from '../model/record';
import type { Tree } from '../store/tree';
import type { FilterContext } from './filter-context';
import { filterRecord } from './filter-record';
import { filterRecords } from './filtered-records';

/** The kinds that other records use, and that go when only removed entries used them. */
const SHARED_KINDS: readonly RecordKind[] = ['source', 'place', 'media', 'unread'];
const ROOT_KINDS: readonly RecordKind[] = ['settings', 'person', 'family', 'todo'];

const REFERENCE_FIELDS = new Set([
  'sourceId',
  'placeId',
  'mediaId',
  'portraitMediaId',
  'crestMediaId',
  'recordId',
]);

/** Maps the id of a shared record to the ids that it points to. */
type ReferenceMap = Map<string, Set<string>>;

export function isSharedKind(kind: RecordKind): boolean {
  return SHARED_KINDS.includes(kind);
}

function collectReferences(value: object, ids: Set<string>): Set<string> {
  if (Array.isArray(value)) {
    for (const item of value as unknown[]) {
      if (typeof item === 'object' && item !== null) collectReferences(item, ids);
    }
    return ids;
  }
  for (const field in value) {
    const child = (value as Record<string, unknown>)[field];
    if (typeof child === 'object' && child !== null) collectReferences(child, ids);
    else if (typeof child === 'string' && REFERENCE_FIELDS.has(field)) ids.add(child);
  }
  return ids;
}

function addReferences(references: ReferenceMap, records: readonly TreeRecord[]): void {
  for (const record of records) references.set(record.id, collectReferences(record, new Set()));
}

function addReachableIds(ids: Set<string>, references: ReferenceMap): void {
  // Iterating a Set also visits the ids that are added meanwhile.
  for (const id of ids) references.get(id)?.forEach((targetId) => ids.add(targetId));
}

/** Finds the sources, places, media and unread records that only removed entries used. */
export class SharedRecordUsage {
  private readonly usedIds = new Set<string>();
  private orphanIds?: Promise<ReadonlySet<string>>;

  constructor(
    private readonly tree: Tree,
    private readonly context: FilterContext,
    /** Whether a record that nothing ever used is exported. */
    private readonly keepsUnused: boolean,
    private readonly job: Job,
  ) {}

  /** Notes what filtered `records` point to, so that following those pointers needs no scan. */
  markReferencesUsed(records: readonly TreeRecord[]): void {
    if (!this.orphanIds) collectReferences(records, this.usedIds);
  }

  /** Scans the tree, once, unless all of `records` are known to be in use. */
  async removeOrphans<Value extends TreeRecord>(records: Value[]): Promise<Value[]> {
    if (records.every(({ id }) => this.usedIds.has(id))) return records;
    this.orphanIds ??= this.findOrphanIds();
    const orphanIds = await this.orphanIds;
    return records.filter(({ id }) => !orphanIds.has(id));
  }

  /** With nothing hidden, only DNA or a private unread structure can take a pointer with it. */
  private async canHaveOrphans(): Promise<boolean> {
    if (this.context.exclusions.isRestricted) return true;
    if (this.context.includeHidden) return false;
    for await (const page of this.tree.readPagesWithText(['dna', 'recordId'])) {
      for (const record of page) {
        const referenceCount = collectReferences(record, new Set()).size;
        const keptRecord = filterRecord(record, this.context) ?? {};
        if (collectReferences(keptRecord, new Set()).size < referenceCount) return true;
      }
      await this.job.reportProgress(0);
    }
    return false;
  }

  private async findOrphanIds(): Promise<ReadonlySet<string>> {
    if (!(await this.canHaveOrphans())) return new Set();
    const idsUsedBefore = new Set<string>();
    const idsUsedAfter = new Set<string>();
    const sharedReferences: ReferenceMap = new Map();
    for (const kind of [...ROOT_KINDS, ...SHARED_KINDS]) {
      for await (const page of this.tree.readPages(kind)) {
        collectReferences(page, idsUsedBefore);
        const keptRecords = await filterRecords(this.tree, kind, page, this.context);
        if (isSharedKind(kind)) addReferences(sharedReferences, keptRecords);
        else collectReferences(keptRecords, idsUsedAfter);
        await this.job.reportProgress(1);
      }
    }
    const sharedIds = [...sharedReferences.keys()];
    if (this.keepsUnused) {
      for (const id of sharedIds) if (!idsUsedBefore.has(id)) idsUsedAfter.add(id);
    }
    addReachableIds(idsUsedAfter, sharedReferences);
    return new Set(sharedIds.filter((id) => !idsUsedAfter.has(id)));
  }
}
