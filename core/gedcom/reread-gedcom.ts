import chunk from 'lodash/chunk';
import isEmpty from 'lodash/isEmpty';
import omitBy from 'lodash/omitBy';
import type { InputFile } from '../files/byte-streams';
import { getFileFingerprint } from '../files/file-fingerprint';
import { UserError } from '../i18n/user-error';
import type { Job } from '../jobs/job';
import type { TreeRecord } from '../model/record';
import { updateRecord, type RecordChange } from '../store/changes';
import { copyStagedFile } from '../store/staging-files';
import type { Store } from '../store/store';
import type { Tree } from '../store/tree';
import { getTreeSettings } from '../store/tree-reader';
import type { GedcomEncoding } from './encodings';
import { importGedcom, type ImportOptions, type ImportResult } from './import-gedcom';
import { getImportReceipt, saveRereadReceipt, type ImportReceipt } from './import-receipt';

const IMPORTED_KINDS = ['person', 'family', 'place', 'source', 'media', 'todo', 'unread'] as const;
const CHANGES_PER_STEP = 200;

export interface RereadOptions {
  store: Store;
  tree: Tree;
  /** The file that `tree` was imported from. */
  file: InputFile;
  encoding: GedcomEncoding;
  job: Job;
}

/** The two encodings give different sets of records, such as one place or two, so their ids do not correspond. */
export class RecordsDifferError extends UserError {
  constructor() {
    super('gedcom:reread.recordsDiffer');
  }
}

/** The user's tree, and the file as the previous and the next encoding read it. */
type Versions<Value> = Record<'current' | 'previous' | 'next', Value>;

/** Returns the fields that differ between the two readings, less those that were edited since the import. */
function getCorrection({ current, previous, next }: Versions<TreeRecord>): RecordChange {
  const editedFields = updateRecord(previous, current).fields;
  const change = updateRecord(previous, next);
  return { ...change, fields: omitBy(change.fields, (_, path) => path in editedFields) };
}

async function getSettingsCorrection(
  trees: Versions<Tree>,
  rereadEncoding: GedcomEncoding,
): Promise<RecordChange> {
  const current = await getTreeSettings(trees.current);
  const previous = await getTreeSettings(trees.previous);
  const next = await getTreeSettings(trees.next);
  const change = getCorrection({ current, previous, next });
  const gedcomHints = { ...current.gedcomHints, ...next.gedcomHints, rereadEncoding };
  return { ...change, fields: { ...change.fields, gedcomHints } };
}

async function listCorrections(trees: Versions<Tree>, job: Job): Promise<RecordChange[]> {
  const changes: RecordChange[] = [];
  for (const [kindIndex, kind] of IMPORTED_KINDS.entries()) {
    const recordCount = await trees.next.countRecords(kind);
    if (recordCount !== (await trees.previous.countRecords(kind))) throw new RecordsDifferError();
    let readCount = 0;
    for await (const page of trees.next.readPages(kind)) {
      const ids = page.map(({ id }) => id);
      const previousRecords = await trees.previous.getRecords(kind, ids);
      const currentRecords = await trees.current.getRecords(kind, ids);
      for (const next of page) {
        const previous = previousRecords.get(next.id);
        const current = currentRecords.get(next.id);
        if (!previous) throw new RecordsDifferError();
        const change = current && getCorrection({ current, previous, next });
        if (change && !isEmpty(change.fields)) changes.push(change);
        readCount++;
        if (job.shouldYield())
          await job.reportProgress((kindIndex + readCount / recordCount) / IMPORTED_KINDS.length);
      }
    }
  }
  return changes;
}

async function commitCorrections(
  trees: Versions<Tree>,
  receipt: ImportReceipt,
  job: Job,
): Promise<string | undefined> {
  const changes = [
    await getSettingsCorrection(trees, receipt.encoding),
    ...(await listCorrections(trees, job.createSubJob(0, 0.5))),
  ];
  // A picture whose path was garbled is found in the archive only now.
  for (const { fields } of changes) {
    if (typeof fields.fileKey === 'string')
      await copyStagedFile(trees.next, trees.current, fields.fileKey);
  }
  await saveRereadReceipt(trees.current, receipt);
  const steps = chunk(changes, CHANGES_PER_STEP);
  const writeJob = job.createSubJob(0.5, 1);
  return trees.current.commitSteps({
    label: { textKey: 'gedcom:reread.label', params: { fileName: receipt.fileName } },
    async *generateSteps() {
      for (const [index, stepChanges] of steps.entries()) {
        await writeJob.reportProgress(index / steps.length);
        yield { changes: stepChanges, newRecords: [] };
      }
    },
  });
}

/**
 * Returns the receipt of the import of `file` as `tree`.
 * @throws UserError when `tree` was imported from another file.
 */
export async function getReceiptOfFile(tree: Tree, file: InputFile): Promise<ImportReceipt> {
  const receipt = await getImportReceipt(tree);
  if (!receipt) throw new Error(`Tree ${tree.id} has no import receipt`);
  if (receipt.origin?.fingerprint !== (await getFileFingerprint(file)))
    throw new UserError('gedcom:reread.otherFile', { fileName: receipt.fileName });
  return receipt;
}

/**
 * Corrects an imported tree to what its file says in another encoding, as one undoable edit.
 * Whatever was edited, added or deleted since the import stays as it is. Returns the id of the edit.
 * @throws RecordsDifferError when the file can only be imported as a new tree.
 */
export async function rereadGedcom(options: RereadOptions): Promise<string | undefined> {
  const { store, tree, encoding, job } = options;
  const receipt = await getReceiptOfFile(tree, options.file);
  const stagingTrees: Tree[] = [];
  const stageFile = async (
    reading: Pick<ImportOptions, 'encoding' | 'skipsAttachments' | 'job'>,
  ): Promise<ImportResult> => {
    const result = await importGedcom({
      ...reading,
      store,
      // The tree is named after the file, which may have been renamed.
      file: { ...options.file, name: receipt.fileName },
      seedUuid: receipt.origin?.seedUuid,
      replacesInvalidBytes: true,
      isStaging: true,
    });
    stagingTrees.push(result.tree);
    return result;
  };
  try {
    const previous = await stageFile({
      encoding: receipt.encoding,
      skipsAttachments: true,
      job: job.createSubJob(0, 0.25),
    });
    const next = await stageFile({
      encoding,
      skipsAttachments: receipt.missingMedia.length === 0,
      job: job.createSubJob(0.25, 0.5),
    });
    const trees = { current: tree, previous: previous.tree, next: next.tree };
    return await commitCorrections(trees, next.receipt, job.createSubJob(0.5, 1));
  } finally {
    // If a purge fails, the next start repeats it.
    await Promise.allSettled(stagingTrees.map((stagingTree) => store.purgeTree(stagingTree)));
  }
}
