import { convertTimeToDay } from '../dates/day-range';
import type { TreeGraph } from '../graph/tree-graph';
import { createJob, type Job } from '../jobs/job';
import type { RecordKind, RecordOfKind, TreeRecord } from '../model/record';
import type { RecordIds } from '../store/record-pages';
import type { Tree } from '../store/tree';
import type { TreeReader } from '../store/tree-reader';
import { Exclusions } from './exclusions';
import type { ExportOptions, PersonCounts } from './export-options';
import type { FilterContext } from './filter-context';
import { filterGraph } from './filter-graph';
import { filterRecords } from './filtered-records';
import { isLiving } from './living';
import { NameBlanker } from './name-blanker';
import { isSharedKind, SharedRecordUsage } from './shared-records';

/**
 * What may leave the device of a tree. Every writer accepts only this type, and only
 * `createExportableTree` makes one. Make a new one for each export: it does not follow edits.
 *
 * It has no chart, report or book documents. Writers receive those from the stored tree and pass
 * their free text through `blankNames`.
 */
class ExportableTree implements TreeReader {
  private readonly context: FilterContext;
  private readonly usage: SharedRecordUsage;
  private readonly exportedFileKeys = new Set<string>();
  /** Lets the scans that a read triggers yield to the screen. The progress bar is the writer's. */
  private readonly scanJob = createJob();
  private graph?: TreeGraph;

  constructor(
    private readonly tree: Tree,
    private readonly exclusions: Exclusions,
    private readonly today: number,
    readonly options: Readonly<ExportOptions>,
  ) {
    const { locale, includeDna = false, includeHidden = false, includeUnread = false } = options;
    this.context = {
      exclusions,
      blanker: new NameBlanker(tree, exclusions, locale.t('privacy:blankedName'), this.scanJob),
      livingName: locale.t('privacy:living'),
      includeDna: includeDna || includeHidden,
      includeHidden,
      includeUnread,
    };
    // A record that only an unread structure uses is in use for every writer.
    const usageContext = { ...this.context, includeUnread: true };
    this.usage = new SharedRecordUsage(tree, usageContext, !options.scope, this.scanJob);
  }

  /** Whether anything is hidden, masked or out of scope. */
  get isRestricted(): boolean {
    return this.exclusions.isRestricted;
  }

  async getRecords<Kind extends RecordKind>(
    kind: Kind,
    ids: Iterable<string>,
  ): Promise<Map<string, RecordOfKind<Kind>>> {
    const storedRecords = await this.tree.getRecords(kind, ids);
    let records = await filterRecords(this.tree, kind, [...storedRecords.values()], this.context);
    if (this.exclusions.isRestricted) {
      if (isSharedKind(kind)) records = await this.usage.removeOrphans(records);
      this.usage.markReferencesUsed(records);
    }
    this.addFileKeys(records);
    return new Map(records.map((record) => [record.id, record]));
  }

  async *readPages<Kind extends RecordKind>(kind: Kind): AsyncIterable<RecordOfKind<Kind>[]> {
    // GEDCOM export reads the same pages as the search for orphans, so one pass serves both.
    const sharesScan = this.context.includeUnread && this.usage.needsScan(kind);
    for await (const page of sharesScan ? this.usage.scanRootPages(kind) : this.filterPages(kind)) {
      if (page.length > 0) yield page;
      else await this.scanJob.reportProgress(0);
    }
  }

  /** Yields the id and the imported id of each person that `readPages` yields. It reads no record. */
  async *readPersonIdPages(): AsyncIterable<RecordIds[]> {
    for await (const page of this.tree.readPersonIdPages()) {
      yield page
        .filter(({ id }) => !this.exclusions.isRemoved(id))
        .map((ids) => (this.isMasked(ids.id) ? { id: ids.id } : ids));
    }
  }

  async countRecords(kind: RecordKind): Promise<number> {
    if (kind === 'person' || kind === 'family') {
      if (!this.exclusions.isRestricted) return this.tree.countRecords(kind);
      const { persons, families } = await this.tree.getGraph();
      const storedIds = Array.from((kind === 'person' ? persons : families).keys());
      return storedIds.filter((id) => !this.exclusions.isRemoved(id)).length;
    }
    let recordCount = 0;
    for await (const page of this.readPages(kind)) recordCount += page.length;
    return recordCount;
  }

  async getGraph(job: Job = createJob()): Promise<TreeGraph> {
    this.graph ??= await filterGraph(
      await this.tree.getGraph(job.createSubJob(0, 0.8)),
      this,
      this.context,
      job.createSubJob(0.8, 1),
    );
    return this.graph;
  }

  /** Returns undefined unless an exported media record has `fileKey`. */
  async readMediaFile(fileKey: string): Promise<Uint8Array | undefined> {
    if (!this.exportedFileKeys.has(fileKey)) {
      const owners = await this.tree.queries.findMediaByFileKey(fileKey);
      await this.getRecords(
        'media',
        owners.map(({ id }) => id),
      );
    }
    return this.exportedFileKeys.has(fileKey) ? this.tree.readMediaFile(fileKey) : undefined;
  }

  /** Tells whether the person appears as "Living" and nothing else. */
  isMasked(personId: string): boolean {
    return this.exclusions.isMasked(personId);
  }

  /** Lists the files that hidden and masked persons link to. A group photo is among them, though exported. */
  async listPrivateFileKeys(): Promise<Set<string>> {
    const mediaById = await this.tree.getRecords('media', this.exclusions.privateMediaIds);
    return new Set([...mediaById.values()].flatMap(({ fileKey }) => fileKey ?? []));
  }

  /** Blanks hidden and masked names in the user's own text, such as a chart title or a chapter. */
  blankNames(text: string): Promise<string> {
    const { blanker } = this.context;
    return blanker.runWithNamesakes(
      async () => text,
      (input) => blanker.blankText(input),
    );
  }

  async countPersons(job: Job = createJob()): Promise<PersonCounts> {
    const storedGraph = await this.tree.getGraph(job);
    const counts = { included: 0, hidden: this.exclusions.hiddenPersonCount, living: 0 };
    for (const personId of storedGraph.persons.keys()) {
      if (this.exclusions.isRemoved(personId)) continue;
      counts.included++;
      if (isLiving(storedGraph, personId, this.today)) counts.living++;
      if (job.shouldYield()) await job.reportProgress(1);
    }
    return counts;
  }

  private async *filterPages<Kind extends RecordKind>(
    kind: Kind,
  ): AsyncIterable<RecordOfKind<Kind>[]> {
    for await (const storedPage of this.tree.readPages(kind)) {
      let page = await filterRecords(this.tree, kind, storedPage, this.context);
      if (isSharedKind(kind)) page = await this.usage.removeOrphans(page);
      this.addFileKeys(page);
      yield page;
    }
  }

  private addFileKeys(records: readonly TreeRecord[]): void {
    for (const record of records) {
      if (record.kind === 'media' && record.fileKey) this.exportedFileKeys.add(record.fileKey);
    }
  }
}

export type { ExportableTree };

/** Applies the privacy rules to `tree`. Records are filtered as they are read. */
export async function createExportableTree(
  tree: Tree,
  options: ExportOptions,
  job: Job = createJob(),
): Promise<ExportableTree> {
  const today = options.today ?? convertTimeToDay(Date.now());
  return new ExportableTree(tree, await Exclusions.load(tree, options, today, job), today, options);
}
