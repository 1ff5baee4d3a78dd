import chunk from 'lodash/chunk';
import type { InputFile } from '../../files/byte-streams';
import { importGedcom, type ImportOptions } from '../../gedcom/import-gedcom';
import type { ImportReceipt } from '../../gedcom/import-receipt';
import type { Job } from '../../jobs/job';
import type { TreeRecord } from '../../model/record';
import { normalizeRecord } from '../../store/changes';
import type { Store } from '../../store/store';
import type { Tree } from '../../store/tree';
import { findMaskedPersons, type MaskedPersons } from './masked-persons';
import { matchMaskedPersons } from './match-masked-persons';
import { matchImportedPersons, type ImportMatch } from './match-persons';

/** A file that has been read and matched, and awaits review. `tree` is unchanged so far. */
export interface StagedImport {
  fileName: string;
  tree: Tree;
  /** Holds the file's records. Pass it to `Store.purgeTree` when the review ends. */
  stagingTree: Tree;
  personCount: number;
  matches: ImportMatch[];
  masked: MaskedPersons;
  /** How many of the `masked` persons add nothing to `tree`, if all `matches` are merged. */
  omittedMaskedCount: number;
  /** `file` and `receipt` are absent unless the records come from a GEDCOM file. */
  file?: InputFile;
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
    const masked = await findMaskedPersons(stagingTree);
    const matches = await matchImportedPersons(tree, stagingTree, masked.ids, job);
    const { knownPairs, extendedPairs, skippedIds } = await matchMaskedPersons(
      { tree, stagingTree, masked },
      new Map(matches.map(({ incomingId, existingId }) => [incomingId, existingId])),
      job.createSubJob(1, 1),
    );
    for (const [incomingId, existingId] of extendedPairs)
      matches.push({ incomingId, existingId, isExact: false });
    return {
      fileName,
      tree,
      stagingTree,
      matches,
      masked,
      omittedMaskedCount: knownPairs.size + skippedIds.length,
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
  return { ...staged, file: options.file, receipt: result.receipt };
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
