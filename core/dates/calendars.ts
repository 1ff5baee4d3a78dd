import type { Calendar } from '../model/gen-date';
import { getHebrewDayNumber } from './hebrew-calendar';

const FRENCH_EPOCH_OFFSET = 2375474;

function getSolarDayNumber(
  calendar: 'gregorian' | 'julian',
  year: number,
  month: number,
  day: number,
): number {
  // Counting from March puts the leap day at the end of the year.
  const astronomicalYear = year < 0 ? year + 1 : year;
  const years = astronomicalYear + 4800 - (month < 3 ? 1 : 0);
  const monthsSinceMarch = (month + 9) % 12;
  const days =
    day + Math.floor((153 * monthsSinceMarch + 2) / 5) + 365 * years + Math.floor(years / 4);
  if (calendar === 'julian') return days - 32083;
  return days - Math.floor(years / 100) + Math.floor(years / 400) - 32045;
}

/** Returns the Julian day number of a day given in `GenDate`'s year and month numbering. */
export function getDayNumber(calendar: Calendar, year: number, month: number, day: number): number {
  if (calendar === 'hebrew') return getHebrewDayNumber(year, month, day);
  if (calendar === 'french')
    return Math.floor((year * 1461) / 4) + (month - 1) * 30 + day + FRENCH_EPOCH_OFFSET;
  return getSolarDayNumber(calendar, year, month, day);
}

export function getMonthCount(calendar: Calendar): number {
  return calendar === 'hebrew' || calendar === 'french' ? 13 : 12;
}

/** Returns the Julian day number of the last day of `month`. */
export function getMonthEnd(calendar: Calendar, year: number, month: number): number {
  if (month >= getMonthCount(calendar))
    return getDayNumber(calendar, year === -1 ? 1 : year + 1, 1, 1) - 1;
  const nextMonthStart = getDayNumber(calendar, year, month + 1, 1);
  // In a common Hebrew year, months 6 and 7 are the same Adar.
  const isSameMonth =
    calendar === 'hebrew' && nextMonthStart === getDayNumber(calendar, year, month, 1);
  return isSameMonth ? getMonthEnd(calendar, year, month + 1) : nextMonthStart - 1;
}
