import type { Translate } from '../i18n/locale';
import type { GenDate } from '../model/gen-date';
import {
  convertDayToGregorian,
  DAYS_PER_YEAR,
  getDayRange,
  MAX_DAY,
  MIN_DAY,
  type DayRange,
} from './day-range';

/** The bounds of an age, in completed years and in days. An unknown upper bound is Infinity. */
export interface Age {
  minYears: number;
  maxYears: number;
  minDays: number;
  maxDays: number;
  /** The completed years between the midpoints of both dates. Absent when either is open-ended. */
  years?: number;
  /** The completed calendar months. Present only in the first year, when both days are known. */
  months?: number;
}

/** Within this fraction of a year from a birthday, leap days decide the count. */
const BIRTHDAY_MARGIN = 0.01;

/** The widest span of years that reads as "about": that of an estimated birth. */
const MAX_APPROXIMATE_SPAN = 12;

/** Counts the birthdays between two Julian day numbers. Negative when `endDay` is earlier. */
export function countCompletedYears(startDay: number, endDay: number): number {
  const years = (endDay - startDay) / DAYS_PER_YEAR;
  const nearestYears = Math.round(years);
  if (Math.abs(years - nearestYears) > BIRTHDAY_MARGIN) return Math.floor(years);
  const start = convertDayToGregorian(startDay);
  const end = convertDayToGregorian(endDay);
  const yearZeroCorrection = (Math.sign(end.y) - Math.sign(start.y)) / 2;
  const isBeforeBirthday = (end.m - start.m || end.d - start.d) < 0;
  return end.y - start.y - yearZeroCorrection - (isBeforeBirthday ? 1 : 0);
}

function countInfantMonths(startDay: number, endDay: number): number {
  const start = convertDayToGregorian(startDay);
  const end = convertDayToGregorian(endDay);
  return (end.m - start.m - (end.d < start.d ? 1 : 0) + 12) % 12;
}

function estimateYears(birth: DayRange, at: DayRange): number | undefined {
  if (Math.min(birth[0], at[0]) === MIN_DAY || Math.max(birth[1], at[1]) === MAX_DAY)
    return undefined;
  const daysBetweenMidpoints = (at[0] + at[1] - birth[0] - birth[1]) / 2;
  return Math.floor(daysBetweenMidpoints / DAYS_PER_YEAR + BIRTHDAY_MARGIN);
}

/** Returns undefined when a range is absent or `at` lies wholly before `birth`. */
export function getAgeFromRanges(
  birth: DayRange | undefined,
  at: DayRange | undefined,
): Age | undefined {
  if (!birth || !at || at[1] < birth[0]) return undefined;
  const hasUpperBound = birth[0] !== MIN_DAY && at[1] !== MAX_DAY;
  const minDays = Math.max(0, at[0] - birth[1]);
  const maxDays = hasUpperBound ? at[1] - birth[0] : Infinity;
  const minYears = minDays > 0 ? countCompletedYears(birth[1], at[0]) : 0;
  const maxYears = hasUpperBound ? countCompletedYears(birth[0], at[1]) : Infinity;
  const estimate = estimateYears(birth, at);
  const years =
    estimate === undefined ? undefined : Math.max(minYears, Math.min(maxYears, estimate));
  const months =
    maxYears === 0 && minDays === maxDays ? countInfantMonths(birth[0], at[0]) : undefined;
  return { minDays, maxDays, minYears, maxYears, years, months };
}

/** Returns undefined when a date is absent or unreadable, or `at` lies wholly before `birth`. */
export function getAge(birth: GenDate | undefined, at: GenDate | undefined): Age | undefined {
  return getAgeFromRanges(getDayRange(birth), getDayRange(at));
}

function formatInfantAge({ minDays, months }: Age, t: Translate): string {
  if (months === undefined) return t('dates:age.underOne');
  return months < 2
    ? t('dates:age.days', { count: minDays })
    : t('dates:age.months', { count: months });
}

/** Formats "74", "about 74", "at least 40", "20 to 45" or "3 months". Empty when nothing is known. */
export function formatAge(age: Age | undefined, t: Translate): string {
  if (!age) return '';
  const { minYears, maxYears, years } = age;
  if (maxYears === 0) return formatInfantAge(age, t);
  if (minYears === maxYears) return String(minYears);
  if (maxYears === Infinity) return minYears > 0 ? t('dates:age.atLeast', { years: minYears }) : '';
  if (!years) return t('dates:age.atMost', { years: maxYears });
  return maxYears - minYears <= MAX_APPROXIMATE_SPAN
    ? t('dates:age.about', { years })
    : t('dates:age.between', { minYears, maxYears });
}
