import { DAYS_PER_YEAR } from '../../dates/day-range';
import { formatYear } from '../../dates/format-years';
import type { Locale } from '../../i18n/locale';
import type { YearRange } from '../../model/chart-doc';

const FIRST_DAY_OF_YEAR_ONE = 1721426;

/** Converts a Julian day number to a year with a fraction. Years BC are negative, as in `GenDate`. */
export function convertDayToYear(day: number): number {
  const elapsedYears = (day - FIRST_DAY_OF_YEAR_ONE) / DAYS_PER_YEAR;
  return elapsedYears < 0 ? elapsedYears : elapsedYears + 1;
}

/** There is no year 0, so it reads as year 1. */
export function formatYearNumber(year: number, locale: Locale): string {
  return formatYear({ qualifier: 'exact', y: year || 1, raw: '' }, locale);
}

export function formatPeriod(period: YearRange, locale: Locale): string {
  return period.map((year) => formatYearNumber(year, locale)).join('–');
}

/** An unknown year is in no period, and every year is in an absent one. */
export function isInPeriod(year: number | undefined, period: YearRange | undefined): boolean {
  return !period || (year !== undefined && year >= period[0] && year <= period[1]);
}

export function getYearRange(items: readonly { year?: number }[]): YearRange | undefined {
  let [from, to] = [Infinity, -Infinity];
  for (const { year } of items) {
    if (year === undefined) continue;
    from = Math.min(from, year);
    to = Math.max(to, year);
  }
  return from <= to ? [from, to] : undefined;
}
