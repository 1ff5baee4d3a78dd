import chunk from 'lodash/chunk';
import type { Job } from '../../jobs/job';
import type { Entry } from '../../model/entry';
import type { TreeRecord } from '../../model/record';
import { normalizeRecord, updateRecord, type RecordChange } from '../../store/changes';
import type { EditStep } from '../../store/commit-steps';
import type { SqlReader } from '../../store/database';
import { readRecordPages } from '../../store/record-pages';
import { copyStagedFile } from '../../store/staging-files';
import { foldEntry } from '../fold-entries';
import { foldFamily } from '../fold-family';
import { foldPerson } from '../fold-person';
import { listRecordIds } from '../remap-ids';
import { restoreBlankedTexts } from './blanked-text';
import { assertNoNewLoop } from './check-loops';
import { planImport, translateRecord, type ImportDecisions, type ImportPlan } from './import-plan';
import { CONTENT_KINDS } from './match-records';
import type { StagedImport } from './staged-import';

export interface ImportTotals {
  /** Absent when the file held nothing new. */
  editId?: string;
  addedCounts: Partial<Record<TreeRecord['kind'], number>>;
  mergedPersonCount: number;
  /** The merged persons who gained something. */
  extendedPersonCount: number;
  skippedPersonCount: number;
}

/** Records come before those that they point to. */
const IMPORTED_KINDS = ['person', 'family', ...CONTENT_KINDS] as const;
const RECORDS_PER_STEP = 200;

function foldRecord(existing: TreeRecord, incoming: TreeRecord): TreeRecord {
  if (existing.kind === 'person' && incoming.kind === 'person')
    return foldPerson(existing, incoming);
  if (existing.kind === 'family' && incoming.kind === 'family')
    return foldFamily(existing, incoming);
  return foldEntry<TreeRecord & Entry>(existing, incoming, incoming.id);
}

/** Works out what an import changes, then writes it step by step. */
class ImportWriter {
  readonly totals: ImportTotals;
  private readonly changes: RecordChange[] = [];
  private readonly newIds = new Set<string>();
  private readonly fileKeys = new Set<string>();
  /** What only skipped records point to, such as a skipped person's photo. */
  private readonly orphanedIds = new Set<string>();
  private readonly usedIds = new Set<string>();

  constructor(
    private readonly staged: StagedImport,
    private readonly plan: ImportPlan,
  ) {
    this.totals = {
      addedCounts: {},
      mergedPersonCount: 0,
      extendedPersonCount: 0,
      skippedPersonCount: [...plan.skippedIds].filter((id) => !staged.masked.ids.has(id)).length,
    };
  }

  async collectChanges(job: Job): Promise<void> {
    const { tree, stagingTree, personCount } = this.staged;
    const { idMap } = this.plan;
    const recordCount = personCount + (await stagingTree.countRecords('family'));
    let readCount = 0;
    for (const kind of IMPORTED_KINDS) {
      for await (const page of stagingTree.readPages(kind)) {
        const existingRecords = await tree.getRecords(
          kind,
          page.flatMap(({ id }) => idMap.get(id) ?? []),
        );
        for (const record of page) {
          this.collectRecord(record, existingRecords.get(idMap.get(record.id) ?? ''));
          readCount++;
          if (job.shouldYield())
            await job.reportProgress(readCount / Math.max(readCount, recordCount));
        }
      }
    }
  }

  async copyFiles(job: Job): Promise<void> {
    for (const [index, fileKey] of [...this.fileKeys].entries()) {
      await copyStagedFile(this.staged.stagingTree, this.staged.tree, fileKey);
      await job.reportProgress(index / this.fileKeys.size);
    }
  }

  async *generateSteps(reader: SqlReader, job: Job): AsyncIterable<EditStep> {
    const totalCount = this.changes.length + this.newIds.size;
    let writtenCount = 0;
    for (const changes of chunk(this.changes, RECORDS_PER_STEP)) {
      yield { changes, newRecords: [] };
      await job.reportProgress((writtenCount += changes.length) / totalCount);
    }
    for (const kind of IMPORTED_KINDS.filter((name) => this.totals.addedCounts[name])) {
      for await (const page of readRecordPages(reader, this.staged.stagingTree.key, kind)) {
        for (const records of chunk(
          page.filter(({ id }) => this.newIds.has(id)),
          RECORDS_PER_STEP,
        )) {
          const newRecords = records.flatMap((record) => translateRecord(record, this.plan) ?? []);
          yield { changes: [], newRecords: newRecords.map(normalizeRecord) };
          await job.reportProgress((writtenCount += records.length) / totalCount);
        }
      }
    }
  }

  private collectRecord(record: TreeRecord, existing: TreeRecord | undefined): void {
    const isOrphaned =
      this.orphanedIds.has(record.id) && !this.usedIds.has(record.id) && !('events' in record);
    const incoming = isOrphaned ? undefined : translateRecord(record, this.plan);
    if (this.plan.skippedIds.size > 0) {
      for (const id of listRecordIds(record)) (incoming ? this.usedIds : this.orphanedIds).add(id);
    }
    if (!incoming || (existing && this.staged.masked.ids.has(record.id))) return;
    const result = existing
      ? foldRecord(existing, restoreBlankedTexts(incoming, existing))
      : incoming;
    if (
      result.kind === 'media' &&
      incoming.kind === 'media' &&
      incoming.fileKey &&
      result.fileKey === incoming.fileKey
    )
      this.fileKeys.add(incoming.fileKey);
    if (existing?.kind === 'person') this.totals.mergedPersonCount++;
    if (!existing) {
      this.newIds.add(record.id);
      this.totals.addedCounts[record.kind] = (this.totals.addedCounts[record.kind] ?? 0) + 1;
    } else if (result !== existing) {
      this.changes.push(updateRecord(existing, result));
      if (existing.kind === 'person') this.totals.extendedPersonCount++;
    }
  }
}

/** Applies a reviewed import as one undoable edit. A cancelled or failed one changes nothing. */
export async function commitImport(
  staged: StagedImport,
  decisions: ImportDecisions,
  job: Job,
): Promise<ImportTotals> {
  const plan = await planImport(staged, decisions, job.createSubJob(0, 0.2));
  await assertNoNewLoop(staged, plan, job.createSubJob(0.2, 0.25));
  const writer = new ImportWriter(staged, plan);
  await writer.collectChanges(job.createSubJob(0.25, 0.5));
  await writer.copyFiles(job.createSubJob(0.5, 0.6));
  const editId = await staged.tree.commitSteps({
    label: { textKey: 'matching:labels.imported', params: { fileName: staged.fileName } },
    generateSteps: (reader) => writer.generateSteps(reader, job.createSubJob(0.6, 1)),
  });
  return { ...writer.totals, editId };
}

/** Returns the decisions that accept all exact matches. */
export function acceptExactMatches({ matches }: StagedImport): ImportDecisions {
  return new Map(
    matches.filter(({ isExact }) => isExact).map(({ incomingId }) => [incomingId, 'merge']),
  );
}
