import { getDayNumber, getMonthEnd } from '../dates/calendars';
import { convertDayToGregorian } from '../dates/day-range';
import { countYearsElapsed, type Anniversary } from './anniversary';

export const UPCOMING_DAY_COUNT = 30;

export interface UpcomingAnniversary extends Anniversary {
  /** The Julian day number of the next occurrence. */
  day: number;
  yearsElapsed: number;
}

/** Returns the Julian day number of `date` in the device's time zone. */
export function getLocalDay(date: Date): number {
  return getDayNumber('gregorian', date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** In a common year, 29 February falls on the 28th. */
function getOccurrenceDay({ m, d }: Anniversary, year: number): number {
  return Math.min(getDayNumber('gregorian', year, m, d), getMonthEnd('gregorian', year, m));
}

/** Keeps the anniversaries from `today`, a Julian day number, to `dayCount` days later. */
export function filterUpcoming(
  anniversaries: Anniversary[],
  today: number,
  dayCount: number,
): UpcomingAnniversary[] {
  const currentYear = convertDayToGregorian(today).y;
  const upcoming: UpcomingAnniversary[] = [];
  for (const anniversary of anniversaries) {
    const hasPassed = getOccurrenceDay(anniversary, currentYear) < today;
    const year = hasPassed ? currentYear + 1 : currentYear;
    const day = getOccurrenceDay(anniversary, year);
    const yearsElapsed = countYearsElapsed(anniversary, year);
    if (day <= today + dayCount && yearsElapsed > 0)
      upcoming.push({ ...anniversary, day, yearsElapsed });
  }
  return upcoming;
}

/** Orders by day. Within a day the most recent events come first, as they concern the living. */
export function compareUpcoming(a: UpcomingAnniversary, b: UpcomingAnniversary): number {
  return a.day - b.day || a.yearsElapsed - b.yearsElapsed || (a.ownerId < b.ownerId ? -1 : 1);
}
