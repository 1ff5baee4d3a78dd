import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { EncodingMismatchError } from '@kinbough/core/gedcom/encodings';
import type { ImportResult } from '@kinbough/core/gedcom/import-gedcom';
import { COMPLETE_TREE_FILE_NAMES, createCompleteTree } from '@kinbough/dev/node/complete-tree';
import { exportText, importContent } from '@kinbough/dev/node/gedcom-text';
import { countKeptStatements, type KeptStatements } from './kept-statements';
import { readManifest, type CorpusFile } from './manifest';
import { convertWithGramps, validateGrammar } from './outside-readers';
import { checkRecordsSamples } from './records-samples';

const MIN_KEPT_OVERALL = 0.999;
const MIN_KEPT_PER_FILE = 0.98;
/** In a smaller file a single change would exceed the per-file limit. */
const MIN_JUDGED_STATEMENTS = 100;

type KeptCounts = Pick<KeptStatements, 'keptCount' | 'totalCount'>;

function reportFailure(subject: string, message: string): void {
  console.error(`FAIL ${subject}: ${message}`);
  process.exitCode = 1;
}

function formatKept({ keptCount, totalCount }: KeptCounts): string {
  return `kept ${keptCount} of ${totalCount} statements (${(totalCount ? (100 * keptCount) / totalCount : 100).toFixed(3)}%)`;
}

async function importCorpusFile(file: CorpusFile, bytes: Uint8Array): Promise<ImportResult> {
  try {
    return await importContent(bytes);
  } catch (error) {
    if (error instanceof EncodingMismatchError) return importContent(bytes, file.actualEncoding);
    throw error;
  }
}

async function checkFixedPoint(subject: string, firstExport: string): Promise<void> {
  const secondExport = await exportText((await importContent(firstExport)).tree, {
    includeHidden: true,
  });
  const [firstLines, secondLines] = [firstExport.split('\n'), secondExport.split('\n')];
  const index = firstLines.findIndex((line, lineIndex) => line !== secondLines[lineIndex]);
  if (index !== -1)
    reportFailure(
      subject,
      `a second export changes line ${index + 1} from "${firstLines[index]}" to "${secondLines[index]}"`,
    );
}

function checkGrammar(subject: string, gedcomText: string): void {
  const validationErrors = validateGrammar(gedcomText);
  if (validationErrors !== undefined)
    reportFailure(subject, `the export is not valid GEDCOM 5.5.1:\n${validationErrors}`);
}

/** Returns the kept statements of a GEDCOM 5 file. Those of GEDCOM 7 change form, so its export is validated. */
async function checkCorpusFile(file: CorpusFile): Promise<KeptStatements | undefined> {
  const bytes = await readFile(file.path);
  const { tree, receipt } = await importCorpusFile(file, bytes);
  const { persons, families } = receipt.counts;
  if (persons !== file.personCount || families !== file.familyCount) {
    reportFailure(
      file.name,
      `read ${persons} persons and ${families} families, expected ${file.personCount} and ${file.familyCount}`,
    );
  }
  const exportedText = await exportText(tree, { includeHidden: true });
  await checkFixedPoint(file.name, exportedText);
  if (!file.isVersion7) return countKeptStatements(bytes, new TextEncoder().encode(exportedText));
  checkGrammar(file.name, exportedText);
  return undefined;
}

async function checkCorpus(directory: string): Promise<void> {
  const overall: KeptCounts = { keptCount: 0, totalCount: 0 };
  for (const file of await readManifest(directory)) {
    const kept = await checkCorpusFile(file).catch((error: unknown) =>
      reportFailure(file.name, String(error)),
    );
    console.log(kept ? `${file.name}: ${formatKept(kept)}` : file.name);
    if (!kept) continue;
    for (const [path, { count, example }] of kept.losses)
      console.log(`  changed ${count} ${path} (${example.slice(0, 90)})`);
    if (!file.isProgramOutput) continue;
    overall.keptCount += kept.keptCount;
    overall.totalCount += kept.totalCount;
    const isJudged = kept.totalCount >= MIN_JUDGED_STATEMENTS;
    if (isJudged && kept.keptCount < MIN_KEPT_PER_FILE * kept.totalCount)
      reportFailure(file.name, formatKept(kept));
  }
  console.log(`Files that programs wrote: ${formatKept(overall)}`);
  if (overall.keptCount < MIN_KEPT_OVERALL * overall.totalCount)
    reportFailure('corpus', formatKept(overall));
}

async function checkEnteredTree(): Promise<void> {
  const subject = 'A tree entered in the app';
  const tree = await createCompleteTree();
  const gedcomText = await exportText(tree, { includeDna: true });
  await checkFixedPoint(subject, gedcomText);
  checkGrammar(subject, gedcomText);
  const { errorReport, exportedText } = convertWithGramps(gedcomText, COMPLETE_TREE_FILE_NAMES);
  if (errorReport) reportFailure(subject, `Gramps reports errors:\n${errorReport}`);
  const { persons, families } = (await importContent(exportedText)).receipt.counts;
  if (
    persons !== (await tree.countRecords('person')) ||
    families !== (await tree.countRecords('family'))
  ) {
    reportFailure(subject, `Gramps read ${persons} persons and ${families} families`);
  }
  console.log(`${subject}: checked with the validator and Gramps`);
}

const [directory] = process.argv.slice(2);
if (directory) {
  await checkCorpus(resolve(directory));
  await checkEnteredTree();
  const samplesDirectory = resolve(directory, '../records-samples');
  if (existsSync(samplesDirectory)) await checkRecordsSamples(samplesDirectory, reportFailure);
  else console.log(`No recorded replies at ${samplesDirectory}`);
} else reportFailure('usage', 'npm run test:corpus -- DIRECTORY');
