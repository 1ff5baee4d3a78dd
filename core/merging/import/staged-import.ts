import chunk from 'lodash/chunk';
import { importGedcom, type ImportOptions } from '../../gedcom/import-gedcom';
import type { ImportReceipt } from '../../gedcom/import-receipt';
import type { Job } from '../../jobs/job';
import type { TreeRecord } from '../../model/record';
import { normalizeRecord } from '../../store/changes';
import type { Store } from '../../store/store';
import type { Tree } from '../../store/tree';
import { matchImportedPersons, type ImportMatch } from './match-persons';

/** A file that has been read and matched, and awaits review. `tree` is unchanged so far. */
export interface StagedImport {
  fileName: string;
  tree: Tree;
  /** Holds the file's records. Pass it to `Store.purgeTree` when the review ends. */
  stagingTree: Tree;
  personCount: number;
  matches: ImportMatch[];
  receipt?: ImportReceipt;
}

const RECORDS_PER_WRITE = 250;

async function matchStagingTree(
  store: Store,
  tree: Tree,
  stagingTree: Tree,
  fileName: string,
  job: Job,
): Promise<StagedImport> {
  try {
    const matches = await matchImportedPersons(tree, stagingTree, job);
    return {
      fileName,
      tree,
      stagingTree,
      matches,
      personCount: await stagingTree.countRecords('person'),
    };
  } catch (error) {
    await store.purgeTree(stagingTree);
    throw error;
  }
}

/** Reads a GEDCOM or GEDZIP file for import into `tree`. */
export async function stageGedcom(
  tree: Tree,
  { job, ...options }: ImportOptions,
): Promise<StagedImport> {
  const result = await importGedcom({ ...options, isStaging: true, job: job.createSubJob(0, 0.5) });
  const staged = await matchStagingTree(
    options.store,
    tree,
    result.tree,
    options.file.name,
    job.createSubJob(0.5, 1),
  );
  return { ...staged, receipt: result.receipt };
}

/** Prepares `records` for import into `tree`. They must have new ids and point only to each other. */
export async function stageRecords(
  tree: Tree,
  {
    store,
    fileName,
    records,
    job,
  }: { store: Store; fileName: string; records: readonly TreeRecord[]; job: Job },
): Promise<StagedImport> {
  const stagingTree = await store.buildStagingTree(async (writer) => {
    const pages = chunk(records, RECORDS_PER_WRITE);
    for (const [index, page] of pages.entries()) {
      await writer.writeRecords(page.map(normalizeRecord));
      await job.reportProgress(index / pages.length / 2);
    }
  });
  return matchStagingTree(store, tree, stagingTree, fileName, job.createSubJob(0.5, 1));
}
