import { getDefinedPlaceName } from '../gedcom/mapping/place-definitions';
import type { Job } from '../jobs/job';
import type { RecordKind, RecordOfKind, TreeRecord } from '../model/record';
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

/** GenoPro puts several pointers in one value, as in `PICTURES @pic1@, @pic2@`, which import keeps as text. */
const POINTER_LIST = /^@[^@\s]+@(?:, ?@[^@\s]+@)+$/;

/** Maps the id of a shared record to the ids that it points to. */
type ReferenceMap = Map<string, Set<string>>;

export function isSharedKind(kind: RecordKind): boolean {
  return SHARED_KINDS.includes(kind);
}

/** Adds the record ids that `value` points to, and the `@importedId@` items of its pointer lists, to `ids`. */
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
    else if (typeof child === 'string' && field === 'value' && POINTER_LIST.test(child))
      child.split(/, ?/).forEach((pointer) => ids.add(pointer));
  }
  return ids;
}

function addReachableIds(ids: Set<string>, references: ReferenceMap): void {
  // Iterating a Set also visits the ids that are added meanwhile.
  for (const id of ids) references.get(id)?.forEach((targetId) => ids.add(targetId));
}

/** Finds the sources, places, media and unread records that only removed entries used. */
export class SharedRecordUsage {
  /** What the stored records that were read so far point to. */
  private readonly referencedIds = new Set<string>();
  /** What the filtered records that were read so far point to. */
  private readonly usedIds = new Set<string>();
  private readonly scannedKinds = new Set<RecordKind>();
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
    collectReferences(records, this.usedIds);
  }

  /** Tells whether the search for orphans still has to read every record of `kind`. */
  needsScan(kind: RecordKind): boolean {
    return (
      this.context.exclusions.isRestricted &&
      ROOT_KINDS.includes(kind) &&
      !this.scannedKinds.has(kind)
    );
  }

  /** Yields the filtered records of `kind` with their unread structures, and notes what they point to. */
  async *scanRootPages<Kind extends RecordKind>(kind: Kind): AsyncGenerator<RecordOfKind<Kind>[]> {
    for await (const storedPage of this.tree.readPages(kind)) {
      collectReferences(storedPage, this.referencedIds);
      const page = await filterRecords(this.tree, kind, storedPage, this.context);
      this.markReferencesUsed(page);
      yield page;
    }
    this.scannedKinds.add(kind);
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
    for await (const page of this.tree.readPagesWithPrivatePointers()) {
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
    for (const kind of ROOT_KINDS.filter((rootKind) => !this.scannedKinds.has(rootKind))) {
      const pages = this.scanRootPages(kind);
      while (!(await pages.next()).done) await this.job.reportProgress(0);
    }
    const sharedReferences: ReferenceMap = new Map();
    const idsByPointer = new Map<string, string>();
    const placeNamesById = new Map<string, string>();
    const placeNamesByDefinitionId = new Map<string, string>();
    for (const kind of SHARED_KINDS) {
      for await (const storedPage of this.tree.readPages(kind)) {
        collectReferences(storedPage, this.referencedIds);
        for (const record of await filterRecords(this.tree, kind, storedPage, this.context)) {
          sharedReferences.set(record.id, collectReferences(record, new Set()));
          if ('importedId' in record && record.importedId)
            idsByPointer.set(`@${record.importedId}@`, record.id);
          if (record.kind === 'place') placeNamesById.set(record.id, record.name);
          const definedName = record.kind === 'unread' ? getDefinedPlaceName(record) : undefined;
          if (definedName !== undefined) placeNamesByDefinitionId.set(record.id, definedName);
        }
        await this.job.reportProgress(1);
      }
    }
    const sharedIds = [...sharedReferences.keys()];
    for (const [pointer, id] of idsByPointer) {
      if (this.referencedIds.has(pointer)) this.referencedIds.add(id);
      if (this.usedIds.has(pointer)) this.usedIds.add(id);
      sharedReferences.set(pointer, new Set([id]));
    }
    const isUnused = (id: string): boolean =>
      !this.referencedIds.has(id) && !placeNamesByDefinitionId.has(id);
    const keptIds = new Set(
      sharedIds.filter((id) => this.usedIds.has(id) || (this.keepsUnused && isUnused(id))),
    );
    // Nothing points to a place definition, so it stays or goes with the place of its name.
    const keptPlaceNames = new Set([...keptIds].map((id) => placeNamesById.get(id)));
    for (const [id, name] of placeNamesByDefinitionId) {
      if (keptPlaceNames.has(name)) keptIds.add(id);
    }
    addReachableIds(keptIds, sharedReferences);
    return new Set(sharedIds.filter((id) => !keptIds.has(id)));
  }
}
