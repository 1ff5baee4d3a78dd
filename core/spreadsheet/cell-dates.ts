import once from 'lodash/once';
import { formatDate } from '../dates/format-date';
import { parseDate, readDate } from '../dates/parse-date';
import type { NumericOrder } from '../dates/parse-date-part';
import type { Language } from '../i18n/languages';
import type { Job } from '../jobs/job';
import { forEachInJob } from '../jobs/job-collections';
import type { EventType } from '../model/event';
import type { GenDate } from '../model/gen-date';
import { getAllLocales } from './headings';
import type { Spreadsheet } from './read-spreadsheet';
import type { RowProblemKind } from './row-problem';
import { listDataRows, type SheetLayout } from './sheet-layout';

export interface CellDate {
  date: GenDate;
  /** Why `date` holds only its text. */
  problem?: RowProblemKind;
  /** The event that the cell names in place of its column's, as in "bap. 1801". */
  eventType?: EventType;
}

export interface DateOrderEvidence {
  /** The first date whose day and month could be swapped. */
  ambiguousDate?: { text: string; rowNumber: number };
  /** The order that the file's other numeric dates prove, when they all agree. */
  provenOrder?: NumericOrder;
  /** Whether dates were saved as serial numbers, so that 1850 can mean 23 January 1905. */
  hasSerialDates: boolean;
}

const SUBSTITUTE_TYPES = ['baptism', 'burial', 'christening', 'cremation'] as const;
/** Spreadsheet programs append a time of day to dates. */
const TIME_SUFFIX = /[ T]\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[AP]M|Z|UTC|[+-]\d\d:?\d\d)?$/i;
/** A year that a spreadsheet formatted as a number: "1.820" is not January 820. */
const FORMATTED_YEAR = /^([12])[.,' ]?(\d{3})(?:[.,]00?)?$/;
const FULLWIDTH_DIGITS = /[０-９]+/g;
const COMPACT_DATE = /^(1\d{3}|20\d\d)(0\d|1[0-2])([0-3]\d)$/;
const SERIAL_NUMBER = /^\d{5}$/;
const YEAR_OR_SERIAL_NUMBER = /^\d{3,5}$/;
/** Below this share of a file's bare numbers, those too large for a year are typing errors. */
const MIN_SERIAL_SHARE = 0.1;
const SHORT_NUMERIC_DATE = /^\d{1,2}[./-]\d{1,2}[./-]\d\d$/;
const NUMERIC_DATE = /(?:^|\D)((\d{1,2})[ ./-] ?(\d{1,2})[ ./-] ?\d{3,4})/g;

const listEventPrefixes = once((): { prefix: string; eventType: EventType }[] =>
  SUBSTITUTE_TYPES.flatMap((eventType) =>
    getAllLocales().map(({ t }) => ({
      prefix: t(`dates:substitute.${eventType}`, { date: '' }),
      eventType,
    })),
  ).filter(({ prefix }) => prefix.trim()),
);

function getMaxYear(): number {
  return new Date().getFullYear() + 1;
}

export function isYearOrSerialNumber(cell: string): boolean {
  return YEAR_OR_SERIAL_NUMBER.test(cell);
}

function findDateProblem({ y, calendar, raw }: GenDate): RowProblemKind | undefined {
  if (SHORT_NUMERIC_DATE.test(raw)) return 'shortYear';
  if (SERIAL_NUMBER.test(raw)) return 'futureDate';
  if (y === undefined) return 'unreadableDate';
  if (calendar) return undefined;
  if (y > 0 && y < 100) return 'shortYear';
  return y > getMaxYear() ? 'futureDate' : undefined;
}

export function readCellDate(cell: string, order: NumericOrder | undefined): CellDate {
  const { prefix = '', eventType } =
    listEventPrefixes().find((entry) => cell.startsWith(entry.prefix)) ?? {};
  const raw = cell
    .slice(prefix.length)
    .replace(FULLWIDTH_DIGITS, (digits) => digits.normalize('NFKC'))
    .replace(FORMATTED_YEAR, '$1$2')
    .replace(TIME_SUFFIX, '')
    .replace(COMPACT_DATE, '$1-$2-$3');
  const date = parseDate(raw, order);
  const problem = findDateProblem(date);
  return { date: problem ? { qualifier: 'exact', raw } : date, problem, eventType };
}

/** Spells out how `text` reads in `order`, with the month's name. */
export function formatDateReading(text: string, order: NumericOrder, language: Language): string {
  return formatDate(parseDate(text, order), { language, dateFormat: 'dayMonthName' });
}

export async function findDateOrder(
  sheet: Spreadsheet,
  layout: SheetLayout,
  job: Job,
): Promise<DateOrderEvidence> {
  const columnIndexes = layout.columns.flatMap((field, index) =>
    field.endsWith('Date') ? index : [],
  );
  const provenOrders = new Set<NumericOrder>();
  let ambiguousDate: DateOrderEvidence['ambiguousDate'];
  const maxYear = getMaxYear();
  let numberCount = 0;
  let serialCount = 0;
  await forEachInJob(listDataRows(sheet, layout), job, ({ cells, rowNumber }) => {
    const dateCells = columnIndexes.map((index) => cells[index]);
    const numbers = dateCells.filter(isYearOrSerialNumber).map(Number);
    numberCount += numbers.length;
    serialCount += numbers.filter((number) => number > maxYear).length;
    for (const [, text, first, second] of dateCells.join('|').matchAll(NUMERIC_DATE)) {
      const [isFirstDay, isSecondDay] = [Number(first) > 12, Number(second) > 12];
      if (isFirstDay !== isSecondDay) provenOrders.add(isFirstDay ? 'dmy' : 'mdy');
      else if (!ambiguousDate && readDate(text).problem === 'ambiguous')
        ambiguousDate = { text, rowNumber };
    }
  });
  return {
    ambiguousDate,
    provenOrder: provenOrders.size === 1 ? [...provenOrders][0] : undefined,
    hasSerialDates: serialCount > MIN_SERIAL_SHARE * numberCount,
  };
}
