import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';
import type { InputFile } from '../files/byte-streams';
import { isZipFile } from '../files/zip-reader';
import {
  createChunkDecoder,
  EncodingMismatchError,
  findEncoding,
  getEncodingOfFirstBytes,
  type GedcomEncoding,
} from '../gedcom/encodings';
import { previewSamples, type EncodingPreview } from '../gedcom/preview-encodings';
import { UserError } from '../i18n/user-error';
import type { Job } from '../jobs/job';
import { countKnownHeadings } from './headings';

export interface SheetRow {
  /** The number that a spreadsheet program shows beside the row. */
  rowNumber: number;
  cells: string[];
}

export interface Spreadsheet {
  fileName: string;
  encoding: GedcomEncoding;
  /** Every row that is not empty, including any title and the headings. */
  rows: SheetRow[];
}

/** How many rows from the top the headings may be. */
export const MAX_HEADING_ROWS = 20;

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_MEGABYTES = 50;
const SAMPLE_LENGTH = 16_384;
const ENCODING_SAMPLE_COUNT = 5;
const ROWS_PER_STEP = 500;
const TEXT_EXTENSION = /\.(csv|tsv|tab)$/i;
const WORKBOOK_EXTENSION = /\.(xlsx?|xlsm|ods|numbers)$/i;
const GEDCOM_RECORD = /^\W*0[ \t]+(HEAD|@)/im;
/** CSV writers, ours included, put an apostrophe before text that would be read as a formula. */
const FORMULA_ESCAPE = /^'(?=[=+\-@])/;

function cleanCell(cell: string): string {
  return cell && cell.trim().replace(FORMULA_ESCAPE, '');
}

/** Ranks a row as the row of headings: by the headings that we know, then by its width. */
function scoreHeadings(cells: readonly string[]): number {
  return countKnownHeadings(cells) * 1000 + cells.filter(Boolean).length;
}

export function findHeadingIndex(rows: readonly SheetRow[]): number {
  const scores = rows.slice(0, MAX_HEADING_ROWS).map(({ cells }) => scoreHeadings(cells));
  return scores.indexOf(Math.max(...scores));
}

/** Papa Parse's own guess is misled by a title, and by commas in places, so the headings decide. */
function findHeadings(text: string): { delimiter: string; cells: string[] } {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), { delimiter, skipEmptyLines: 'greedy' })
      .data.slice(0, MAX_HEADING_ROWS)
      .map((cells) => ({ delimiter, cells })),
  );
  return maxBy(candidates, ({ cells }) => scoreHeadings(cells)) ?? { delimiter: ',', cells: [] };
}

async function parseRows(text: string, job: Job): Promise<SheetRow[]> {
  const { delimiter } = findHeadings(text);
  const rows: SheetRow[] = [];
  let rowCount = 0;
  for (let offset = 0; offset < text.length;) {
    const { data, errors, meta } = Papa.parse<string[]>(text.slice(offset), {
      delimiter,
      newline: '\n',
      preview: ROWS_PER_STEP,
      fastMode: false,
    });
    if (errors.length > 0)
      throw new UserError('intake:errors.unclosedQuote', {
        row: rowCount + (errors[0].row ?? 0) + 1,
      });
    for (const rawCells of data) {
      const cells = rawCells.map(cleanCell);
      rowCount++;
      if (cells.some(Boolean)) rows.push({ rowNumber: rowCount, cells });
    }
    offset = meta.truncated ? offset + meta.cursor : text.length;
    await job.reportProgress(offset / text.length);
  }
  return rows;
}

/** Tells whether `file` is a spreadsheet, by its extension or else by its headings. */
export async function isSpreadsheetFile(file: InputFile): Promise<boolean> {
  if (WORKBOOK_EXTENSION.test(file.name)) return true;
  if (await isZipFile(file)) return false;
  const bytes = await file.readBytes(0, Math.min(file.size, SAMPLE_LENGTH));
  const text = new TextDecoder().decode(bytes);
  if (GEDCOM_RECORD.test(text)) return false;
  return TEXT_EXTENSION.test(file.name) || countKnownHeadings(findHeadings(text).cells) >= 2;
}

/**
 * Reads a CSV file as UTF-8, unless `encodingName` or a byte order mark declares otherwise.
 * @throws EncodingMismatchError when the user has to choose; see `previewSpreadsheetEncodings`.
 */
export async function readSpreadsheet(
  file: InputFile,
  job: Job,
  encodingName?: string,
): Promise<Spreadsheet> {
  if (WORKBOOK_EXTENSION.test(file.name) || (await isZipFile(file)))
    throw new UserError('intake:errors.workbook');
  if (file.size > MAX_MEGABYTES * 1_000_000)
    throw new UserError('intake:errors.spreadsheetTooLarge', { megabytes: MAX_MEGABYTES });
  const bytes = await file.readBytes(0, file.size);
  const declaredName = encodingName ?? getEncodingOfFirstBytes(bytes) ?? 'utf-8';
  const encoding = findEncoding(declaredName);
  if (!encoding) throw new EncodingMismatchError(declaredName);
  const text = createChunkDecoder(encoding)(bytes, true)
    .replace(/\r*\n|\r/g, '\n')
    .replace(/[\0\ufeff\u200b]/g, '')
    .replace(/[\u00a0\u202f]/g, ' ');
  const rows = await parseRows(text, job);
  if (rows.length === 0) throw new UserError('intake:errors.emptySpreadsheet');
  return { fileName: file.name, encoding, rows };
}

/** Shows a few cells of `file` in every encoding that can read them, for the user to choose from. */
export async function previewSpreadsheetEncodings(file: InputFile): Promise<EncodingPreview[]> {
  const bytes = await file.readBytes(0, file.size);
  const samples = new Map<string, Uint8Array>();
  // One character for each byte keeps text offsets equal to byte offsets.
  const text = createChunkDecoder('windows-1252')(bytes, true);
  for (const { 0: word, index } of text.matchAll(/\w{0,20}[^\0-\x7f][^\0-@|]{0,20}/g)) {
    samples.set(word, bytes.slice(index, index + word.length));
    if (samples.size === ENCODING_SAMPLE_COUNT) break;
  }
  return previewSamples([...samples.values()]);
}
