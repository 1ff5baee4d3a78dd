import once from 'lodash/once';
import { formatDate } from '../dates/format-date';
import { hasInvalidDay } from '../dates/invalid-day';
import { parseDate, readDate } from '../dates/parse-date';
import type { NumericOrder } from '../dates/parse-date-part';
import { getAllLocales } from '../i18n/all-locales';
import type { Language } from '../i18n/languages';
import type { Job } from '../jobs/job';
import { forEachInJob } from '../jobs/job-collections';
import type { EventType } from '../model/event';
import type { GenDate } from '../model/gen-date';
import { countKnownHeadings, isGermanDateHeading } from './headings';
import type { Spreadsheet } from './read-spreadsheet';
import type { RowProblemKind } from './row-problem';
import { getMaxYear } from './serial-dates';
import { listDataRows, listDateColumnIndexes, type SheetLayout } from './sheet-layout';

export interface CellDate {
  date: GenDate;
  /** With any problem but `invalidDay`, `date` holds only its text. */
  problem?: RowProblemKind;
  /** The event that the cell names in place of its column's, as in "bap. 1801". */
  eventType?: EventType;
}

export interface DateOrderEvidence {
  /** The first date whose day and month could be swapped. */
  ambiguousDate?: { text: string; rowNumber: number };
  /** The order that the file's other numeric dates prove, when they all agree. */
  provenOrder?: NumericOrder;
}

const SUBSTITUTE_TYPES = ['baptism', 'burial', 'christening', 'cremation'] as const;
/** Spreadsheet programs append a time of day to dates. */
const TIME_SUFFIX = /[ T]\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[AP]M|Z|UTC|[+-]\d\d:?\d\d)?$/i;
/** A year that a spreadsheet formatted as a number: "1.820" is not January 820. */
const FORMATTED_YEAR = /^([12])[.,' ]?(\d{3})(?:[.,]00?)?$/;
const FULLWIDTH_DIGITS = /[０-９]+/g;
const COMPACT_DATE = /^(1\d{3}|20\d\d)(0\d|1[0-2])([0-3]\d)$/;
const SERIAL_NUMBER = /^\d{5}$/;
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

function findDateProblem({ y, calendar, raw }: GenDate): RowProblemKind | undefined {
  if (SHORT_NUMERIC_DATE.test(raw)) return 'shortYear';
  if (SERIAL_NUMBER.test(raw)) return 'futureDate';
  if (y === undefined) return 'unreadableDate';
  if (calendar) return undefined;
  if (y > 0 && y < 100) return 'shortYear';
  return y > getMaxYear() ? 'futureDate' : undefined;
}

/**
 * Returns German when `dateHeadings` are German, or show no language and `userLanguage` is German.
 * No other language is assumed, because German cells can stand under English headings.
 */
export function findDateLanguage(
  dateHeadings: readonly string[],
  userLanguage: Language,
): Language | undefined {
  const isGerman =
    dateHeadings.some(isGermanDateHeading) ||
    (userLanguage === 'de' && countKnownHeadings(dateHeadings) === 0);
  return isGerman ? 'de' : undefined;
}

export function readCellDate(cell: string, order?: NumericOrder, language?: Language): CellDate {
  const { prefix = '', eventType } =
    listEventPrefixes().find((entry) => cell.startsWith(entry.prefix)) ?? {};
  const raw = cell
    .slice(prefix.length)
    .replace(FULLWIDTH_DIGITS, (digits) => digits.normalize('NFKC'))
    .replace(FORMATTED_YEAR, '$1$2')
    .replace(TIME_SUFFIX, '')
    .replace(COMPACT_DATE, '$1-$2-$3');
  const date = parseDate(raw, order, language);
  const problem = findDateProblem(date);
  if (problem) return { date: { qualifier: 'exact', raw }, problem, eventType };
  return { date, problem: hasInvalidDay(date) ? 'invalidDay' : undefined, eventType };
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
  const columnIndexes = listDateColumnIndexes(layout);
  const provenOrders = new Set<NumericOrder>();
  let ambiguousDate: DateOrderEvidence['ambiguousDate'];
  await forEachInJob(listDataRows(sheet, layout), job, ({ cells, rowNumber }) => {
    const dateCells = columnIndexes.map((index) => cells[index]);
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
  };
}
