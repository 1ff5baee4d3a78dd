import type { Calendar, GenDate } from '../model/gen-date';
import { getDayNumber, getMonthEnd } from './calendars';

function isInvalidDay(
  y?: number,
  m?: number,
  d?: number,
  calendar: Calendar = 'gregorian',
): boolean {
  if (y === undefined || m === undefined || d === undefined) return false;
  // Only the French complementary days form a month of fewer than 28 days.
  if (d >= 1 && d <= 28 && calendar !== 'french') return false;
  return d < 1 || getDayNumber(calendar, y, m, 1) + d - 1 > getMonthEnd(calendar, y, m);
}

/** Tells whether `date` names a day that its month does not have. */
export function hasInvalidDay(date: GenDate): boolean {
  const { y, m, d, dualYear, calendar, y2, m2, d2, dualYear2, calendar2 } = date;
  // Dual years were written only while the Julian calendar was in use.
  return (
    isInvalidDay(dualYear ?? y, m, d, dualYear ? 'julian' : calendar) ||
    isInvalidDay(dualYear2 ?? y2, m2, d2, dualYear2 ? 'julian' : calendar2)
  );
}
