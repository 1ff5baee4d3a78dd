import type { Job } from '../jobs/job';
import { forEachInJob } from '../jobs/job-collections';
import type { Spreadsheet } from './read-spreadsheet';
import {
  listDataRows,
  listDateColumnIndexes,
  type NumberReading,
  type SheetLayout,
} from './sheet-layout';

export interface SerialDateEvidence {
  /** Whether the date columns hold numbers of five digits, which no calendar has as years. */
  hasLongSerials: boolean;
  /** The first number that can be a year or a serial date, in a file that seems to have serial dates. */
  ambiguousNumber?: { text: string; rowNumber: number };
}

/** LibreOffice and Google Sheets count backwards for days before 1900. */
const BARE_NUMBER = /^(-?\d{3,6})(?:[.,]00?)?$/;
const MIN_LONG_SERIAL = 10_000;
/** Day 0 of LibreOffice and Google Sheets, and of Excel's count from March 1900. */
const EPOCH_MS = Date.UTC(1899, 11, 30);
const DAY_MS = 24 * 60 * 60 * 1000;

/** Numbers too large for a year are typing errors while they stay below this count and this share of all dates. */
const MIN_SERIAL_COUNT = 5;
const MIN_SERIAL_SHARE = 0.1;

export function getMaxYear(): number {
  return new Date().getFullYear() + 1;
}

function getSerialDate(serial: number): Date {
  return new Date(EPOCH_MS + serial * DAY_MS);
}

/** Returns undefined unless `cell` is a bare number that counts the days to a past date. */
function parseSerial(cell: string): number | undefined {
  const digits = BARE_NUMBER.exec(cell)?.[1];
  if (digits === undefined) return undefined;
  return getSerialDate(Number(digits)) <= new Date() ? Number(digits) : undefined;
}

/** Returns the ISO 8601 date that the bare number `cell` stands for as a serial date. */
export function formatSerialDate(cell: string): string {
  return getSerialDate(parseInt(cell, 10)).toISOString().split('T')[0];
}

export function isSerialDate(
  cell: string,
  { hasLongSerials, ambiguousNumber }: SerialDateEvidence,
  numberReading: NumberReading | undefined,
): boolean {
  const serial = parseSerial(cell);
  if (serial === undefined) return false;
  if (ambiguousNumber && numberReading === 'days') return true;
  return hasLongSerials && Math.abs(serial) > getMaxYear();
}

/** Looks for dates that a spreadsheet program saved as a count of days, such as 18336 for 14 March 1950. */
export async function findSerialDates(
  sheet: Spreadsheet,
  layout: SheetLayout,
  job: Job,
): Promise<SerialDateEvidence> {
  const columnIndexes = listDateColumnIndexes(layout);
  const numbers: { text: string; rowNumber: number; magnitude: number }[] = [];
  let dateCount = 0;
  await forEachInJob(listDataRows(sheet, layout), job, ({ cells, rowNumber }) => {
    for (const text of columnIndexes.map((index) => cells[index])) {
      if (text) dateCount++;
      const serial = parseSerial(text);
      if (serial !== undefined) numbers.push({ text, rowNumber, magnitude: Math.abs(serial) });
    }
  });
  const areFrequentFrom = (minMagnitude: number): boolean => {
    const count = numbers.filter(({ magnitude }) => magnitude >= minMagnitude).length;
    return count >= MIN_SERIAL_COUNT || count > MIN_SERIAL_SHARE * dateCount;
  };
  const maxYear = getMaxYear();
  if (!areFrequentFrom(maxYear + 1)) return { hasLongSerials: false };
  const hasLongSerials = areFrequentFrom(MIN_LONG_SERIAL);
  // Without longer ones, a number such as 5620 can be a Hebrew year.
  const ambiguousNumber = numbers.find(({ magnitude }) => magnitude <= maxYear || !hasLongSerials);
  return { hasLongSerials, ambiguousNumber };
}
