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
}

const DAYS_PER_MONTH = DAYS_PER_YEAR / 12;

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

function getMidpoint([earliest, latest]: DayRange): number | undefined {
  return earliest === MIN_DAY || latest === MAX_DAY
    ? undefined
    : Math.ceil((earliest + latest) / 2);
}

/** Returns undefined when a range is absent or `at` lies wholly before `birth`. */
export function getAgeFromRanges(
  birth: DayRange | undefined,
  at: DayRange | undefined,
): Age | undefined {
  if (!birth || !at || at[1] < birth[0]) return undefined;
  const hasUpperBound = birth[0] !== MIN_DAY && at[1] !== MAX_DAY;
  const minDays = Math.max(0, at[0] - birth[1]);
  const start = getMidpoint(birth);
  const end = getMidpoint(at);
  return {
    minDays,
    maxDays: hasUpperBound ? at[1] - birth[0] : Infinity,
    minYears: minDays > 0 ? countCompletedYears(birth[1], at[0]) : 0,
    maxYears: hasUpperBound ? countCompletedYears(birth[0], at[1]) : Infinity,
    years:
      start === undefined || end === undefined
        ? undefined
        : Math.max(0, countCompletedYears(start, end)),
  };
}

/** Returns undefined when a date is absent or unreadable, or `at` lies wholly before `birth`. */
export function getAge(birth: GenDate | undefined, at: GenDate | undefined): Age | undefined {
  return getAgeFromRanges(getDayRange(birth), getDayRange(at));
}

function formatInfantAge({ minDays, maxDays }: Age, t: Translate): string {
  if (minDays !== maxDays) return t('dates:age.underOne');
  if (minDays < 2 * DAYS_PER_MONTH) return t('dates:age.days', { count: minDays });
  // Calendar months are up to two days shorter than average ones.
  const monthCount = Math.min(11, Math.floor((minDays + 2) / DAYS_PER_MONTH));
  return t('dates:age.months', { count: monthCount });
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
