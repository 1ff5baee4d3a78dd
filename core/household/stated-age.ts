import {
  convertDayToGregorian,
  getDayRange,
  MAX_DAY,
  MIN_DAY,
  type DayRange,
} from '../dates/day-range';
import { getDayNumber, getMonthEnd } from '../dates/calendars';
import { formatDate, type DateLocale } from '../dates/format-date';
import type { GenDate } from '../model/gen-date';
import { foldText } from '../text/fold';

const AGE_UNITS = ['y', 'm', 'w', 'd'] as const;
type AgeUnit = (typeof AGE_UNITS)[number];
type Duration = Partial<Record<AgeUnit, number>>;

/** An age as a record gives it: at least `min`, and less than `limit` where that is present. */
export interface StatedAge {
  min: Duration;
  limit?: Duration;
  /** In GEDCOM's notation where it has one, such as "1y 3m". */
  text: string;
}

const MAX_YEARS = 125;
/** The unit words of our six languages. A lone "j" is refused: it is a year in German and a day in French. */
const UNIT_PATTERNS: Record<AgeUnit, RegExp> = {
  y: /^(y|a|ja)/,
  m: /^m/,
  w: /^(w|se)/,
  d: /^(d|t|g|jo)/,
};

function parseDuration(text: string): Duration | undefined {
  // Census takers write three months as "3/12".
  const unitText = text.replace(/(\d+)\/12$/, '$1m').replace(/^(\d+)(?= \d|$)/, '$1y');
  if (!/^(\d{1,3} ?[a-z]+\.? ?)+$/.test(unitText)) return undefined;
  const duration: Duration = {};
  for (const [, count, word] of unitText.matchAll(/(\d+) ?([a-z]+)/g)) {
    const unit = AGE_UNITS.find((name) => UNIT_PATTERNS[name].test(word));
    if (!unit || unit in duration) return undefined;
    duration[unit] = Number(count);
  }
  return (duration.y ?? 0) <= MAX_YEARS ? duration : undefined;
}

/** Parses "34", "3 months", "3/12", "1y 6m", "40-44", "21+" and "<1". Returns undefined for other text. */
export function parseStatedAge(input: string | undefined): StatedAge | undefined {
  const text = foldText(input ?? '')
    .trim()
    .replace(/\s+/g, ' ');
  const [, from, to] = (/^(\d{1,2}) ?[-–] ?(\d{1,2})$/.exec(text) ?? []).map(Number);
  if (from <= to) return { min: { y: from }, limit: { y: to + 1 }, text: `${from}-${to}` };

  const duration = parseDuration(text.replace(/^[<>] ?| ?\+$/, ''));
  if (!duration) return undefined;
  const units = AGE_UNITS.filter((unit) => unit in duration);
  const durationText = units.map((unit) => `${duration[unit]}${unit}`).join(' ');
  if (text.startsWith('<'))
    return units.some((unit) => duration[unit])
      ? { min: {}, limit: duration, text: `< ${durationText}` }
      : undefined;
  if (/^>|\+$/.test(text)) return { min: duration, text: `> ${durationText}` };
  const smallestUnit = units[units.length - 1];
  const limit = { ...duration, [smallestUnit]: (duration[smallestUnit] ?? 0) + 1 };
  return { min: duration, limit, text: durationText };
}

/** Returns the days of `date` when it is readable, has both ends and lies in the common era. */
export function getRecordDays(date: GenDate | undefined): DayRange | undefined {
  const days = getDayRange(date);
  if (!days || days[0] === MIN_DAY || days[1] === MAX_DAY) return undefined;
  return convertDayToGregorian(days[0]).y > 2 * MAX_YEARS ? days : undefined;
}

function subtractDuration(dayNumber: number, { y = 0, m = 0, w = 0, d = 0 }: Duration): number {
  const start = convertDayToGregorian(dayNumber);
  const monthIndex = (start.y - y) * 12 + start.m - 1 - m;
  const [year, month] = [Math.floor(monthIndex / 12), (monthIndex % 12) + 1];
  const sameDayOfMonth = getDayNumber('gregorian', year, month, 1) + start.d - 1;
  return Math.min(sameDayOfMonth, getMonthEnd('gregorian', year, month)) - 7 * w - d;
}

/**
 * Returns the range of birth dates of a person who had `age` on `recordDate`. It is given in days
 * only when the record has a day and the age is under one year or finer than years.
 */
export function calculateBirthDate(
  age: StatedAge,
  recordDate: GenDate | undefined,
  locale: DateLocale,
): GenDate | undefined {
  const days = getRecordDays(recordDate);
  if (!days) return undefined;
  const lastDay = subtractDuration(days[1], age.min);
  const last = convertDayToGregorian(lastDay);
  let fields: Omit<GenDate, 'raw'> = { qualifier: 'before', y: last.y + 1 };
  if (age.limit) {
    const firstDay = subtractDuration(days[0], age.limit) + 1;
    const first = convertDayToGregorian(firstDay);
    const isWholeYears = Boolean(age.min.y) && Object.keys(age.min).length === 1;
    if (firstDay === lastDay) fields = { qualifier: 'calculated', ...last };
    else if (days[0] === days[1] && !isWholeYears)
      fields = { qualifier: 'between', ...first, y2: last.y, m2: last.m, d2: last.d };
    else if (first.y === last.y) fields = { qualifier: 'calculated', y: last.y };
    else fields = { qualifier: 'between', y: first.y, y2: last.y };
  }
  return { ...fields, raw: formatDate({ ...fields, raw: '' }, locale) };
}
