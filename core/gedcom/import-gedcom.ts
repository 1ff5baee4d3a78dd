import sumBy from 'lodash/sumBy';
import type { InputFile } from '../files/byte-streams';
import { getFileFingerprint } from '../files/file-fingerprint';
import type { Job } from '../jobs/job';
import type { BulkWriter } from '../store/bulk-write';
import type { Store } from '../store/store';
import type { Tree } from '../store/tree';
import { EncodingMismatchError, findEncoding, type GedcomEncoding } from './encodings';
import { openGedcomSource, type GedcomSource } from './gedcom-source';
import { getImportReceipt, saveImportReceipt, type ImportReceipt } from './import-receipt';
import { formatSample, NameSampler } from './name-samples';
import { FileIndex } from './read/file-index';
import { ImportContext } from './read/import-context';
import { RecordReader } from './read/record-reader';
import { RecordSaver } from './read/record-saver';
import { findChild, getChildText } from './syntax/gedcom-node';
import { createRecordTextReader } from './syntax/record-texts';

export interface ImportOptions {
  store: Store;
  /** A GEDCOM file, a GEDZIP file or a ZIP archive with one GEDCOM file inside. */
  file: InputFile;
  job: Job;
  /** Overrides the encoding that the file declares. Any name that `findEncoding` knows. */
  encoding?: string;
  /** Reads bytes that the encoding does not define as U+FFFD, and lists their lines in the receipt. */
  replacesInvalidBytes?: boolean;
  /** Reads the file into a staging tree, for merging into another tree. */
  isStaging?: boolean;
  /** Repeats the record ids of the earlier import that had this seed. */
  seedUuid?: string;
  /** Leaves the pictures and documents of an archive unread. */
  skipsAttachments?: boolean;
}

export interface ImportResult {
  tree: Tree;
  receipt: ImportReceipt;
}

const RECORDS_PER_WRITE = 500;
const INDEX_PROGRESS_SHARE = 0.08;
/** How much longer a byte of GEDCOM takes to import than a byte of a picture. */
const GEDCOM_BYTE_WEIGHT = 10;

export function getDefaultTreeName(fileName: string): string {
  return (
    fileName
      .replace(/(\.(ged|gedcom|gdz|zip|txt|csv|tsv))+$/i, '')
      .replace(/[_+\s]+/g, ' ')
      .trim() || fileName
  );
}

export async function countRecords(tree: Tree): Promise<ImportReceipt['counts']> {
  return {
    persons: await tree.countRecords('person'),
    families: await tree.countRecords('family'),
    sources: await tree.countRecords('source'),
    places: await tree.countRecords('place'),
    media: await tree.countRecords('media'),
    todos: await tree.countRecords('todo'),
  };
}

async function populateTree(
  writer: BulkWriter,
  source: GedcomSource,
  encoding: GedcomEncoding,
  options: ImportOptions,
): Promise<void> {
  const {
    store,
    file,
    job,
    replacesInvalidBytes,
    seedUuid = writer.tree.ids.createUuid(),
  } = options;
  const attachments = options.skipsAttachments ? [] : source.attachments;
  const gedcomWeight = source.size * GEDCOM_BYTE_WEIGHT;
  const gedcomShare = gedcomWeight / (gedcomWeight + sumBy(attachments, 'size'));
  const indexShare = gedcomShare * INDEX_PROGRESS_SHARE;
  const createId = writer.tree.ids.createUuidSequence(seedUuid);
  const readBatches = createRecordTextReader(source, encoding, replacesInvalidBytes);
  const index = await FileIndex.build(
    readBatches(),
    encoding,
    createId,
    job.createSubJob(0, indexShare),
  );

  const context = new ImportContext(index, createId);
  const { pendingRecords } = context;
  const reader = new RecordReader(context, getDefaultTreeName(file.name));
  const saver = new RecordSaver(writer, attachments);
  const nameSampler = new NameSampler<string>();
  const createSample = (value: string): string => formatSample(value, encoding);
  const readJob = job.createSubJob(indexShare, gedcomShare);
  const needsCheckpoint = (): boolean =>
    pendingRecords.length >= RECORDS_PER_WRITE || job.shouldYield();
  const runCheckpoint = async (fraction: number): Promise<void> => {
    await readJob.reportProgress(fraction);
    if (pendingRecords.length >= RECORDS_PER_WRITE)
      await saver.saveRecords(pendingRecords.splice(0));
  };

  for await (const { texts, fraction } of readBatches()) {
    for (const text of texts) {
      reader.readText(text);
      nameSampler.addText(text, createSample);
      if (needsCheckpoint()) await runCheckpoint(fraction);
    }
  }
  for (const record of reader.readRemainingRecords()) {
    pendingRecords.push(record);
    if (needsCheckpoint()) await runCheckpoint(1);
  }
  await saver.saveRecords(pendingRecords);
  await saver.saveAttachments(job.createSubJob(gedcomShare, 1));

  const system = findChild(index.header, 'SOUR');
  await saveImportReceipt(writer.tree, {
    version: 1,
    fileName: file.name,
    importedAt: store.context.getTime(),
    encoding,
    nameSamples: nameSampler.getSamples(),
    origin: { fingerprint: await getFileFingerprint(file), seedUuid },
    gedcomVersion: index.gedcomVersion,
    program: getChildText(system, 'NAME') ?? getChildText(index.header, 'SOUR'),
    counts: await countRecords(writer.tree),
    missingMedia: saver.missingMedia,
    ...context.log.getSummary(),
  });
  await job.reportProgress(1);
}

/**
 * Imports `file` as a new tree. It streams the file twice: once to index the records, once to read them.
 * A failed or cancelled import leaves nothing behind.
 * @throws EncodingMismatchError when the user has to choose `encoding`; see `previewEncodings`.
 */
export async function importGedcom(options: ImportOptions): Promise<ImportResult> {
  const source = await openGedcomSource(options.file);
  const encodingName = options.encoding ?? source.declaredEncoding;
  const encoding = findEncoding(encodingName);
  if (!encoding) throw new EncodingMismatchError(encodingName);
  const label = { textKey: 'gedcom:imported', params: { fileName: options.file.name } };
  const populate = (writer: BulkWriter): Promise<void> =>
    populateTree(writer, source, encoding, options);
  const { store, isStaging } = options;
  const tree = await (isStaging
    ? store.buildStagingTree(populate)
    : store.buildTree(label, populate));
  const receipt = await getImportReceipt(tree);
  if (!receipt) throw new Error(`Tree ${tree.id} has no import receipt`);
  return { tree, receipt };
}
