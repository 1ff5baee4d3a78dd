import type { Calendar, DateQualifier, GenDate } from '../model/gen-date';
import { getDayNumber, getMonthCount, getMonthEnd } from './calendars';

/** The earliest and latest Julian day numbers that a date can stand for, both inclusive. */
export type DayRange = readonly [earliest: number, latest: number];

export const DAYS_PER_YEAR = 365.2425;

/** The bounds of an open-ended range. They are finite so that a range survives JSON. */
export const MIN_DAY = -9_999_999;
export const MAX_DAY = 9_999_999;

const UNIX_EPOCH_DAY = 2440588;
const MILLISECONDS_PER_DAY = 86_400_000;
const MARGIN_YEARS: Partial<Record<DateQualifier, number>> = {
  about: 2,
  calculated: 2,
  estimated: 5,
};

function getPartRange(
  year: number,
  month?: number,
  day?: number,
  dualYear?: number,
  calendar: Calendar = 'gregorian',
): DayRange {
  if (month === undefined) {
    return [
      getDayNumber(calendar, year, 1, 1),
      getMonthEnd(calendar, dualYear ?? year, getMonthCount(calendar)),
    ];
  }
  // From January to March a dual year means the later year. In other months it means either.
  const lastYear = dualYear ?? year;
  const firstYear = month <= 3 ? lastYear : year;
  return [
    getDayNumber(calendar, firstYear, month, day ?? 1),
    day === undefined
      ? getMonthEnd(calendar, lastYear, month)
      : getDayNumber(calendar, lastYear, month, day),
  ];
}

/** Returns the days that `date` can stand for, or undefined when it is absent or unreadable. */
export function getDayRange(date: GenDate | undefined): DayRange | undefined {
  if (date?.y === undefined) return undefined;
  const range = getPartRange(date.y, date.m, date.d, date.dualYear, date.calendar);
  if (date.qualifier === 'exact' && date.y2 === undefined) return range;
  const [start, end] = range;
  if (date.qualifier === 'before' || date.qualifier === 'to') return [MIN_DAY, end];
  if (date.qualifier === 'after' || date.qualifier === 'from') return [start, MAX_DAY];
  if (date.y2 !== undefined) {
    const [secondStart, secondEnd] = getPartRange(
      date.y2,
      date.m2,
      date.d2,
      date.dualYear2,
      date.calendar2,
    );
    return [Math.min(start, secondStart), Math.max(end, secondEnd)];
  }
  const margin = Math.ceil((MARGIN_YEARS[date.qualifier] ?? 0) * DAYS_PER_YEAR);
  return [start - margin, end + margin];
}

/** Returns one Julian day number to sort `date` by. */
export function getSortDay(date: GenDate | undefined): number | undefined {
  if (date?.y === undefined) return undefined;
  const [start, end] = getPartRange(date.y, date.m, date.d, date.dualYear, date.calendar);
  if (date.qualifier === 'before') return start - 1;
  return date.qualifier === 'after' ? end + 1 : start;
}

/** Converts epoch milliseconds to the Julian day number of that UTC day. */
export function convertTimeToDay(epochMilliseconds: number): number {
  return Math.floor(epochMilliseconds / MILLISECONDS_PER_DAY) + UNIX_EPOCH_DAY;
}

/** Converts a Julian day number to a Gregorian day in `GenDate`'s numbering. */
export function convertDayToGregorian(dayNumber: number): { y: number; m: number; d: number } {
  const date = new Date((dayNumber - UNIX_EPOCH_DAY) * MILLISECONDS_PER_DAY);
  const year = date.getUTCFullYear();
  return { y: year > 0 ? year : year - 1, m: date.getUTCMonth() + 1, d: date.getUTCDate() };
}
