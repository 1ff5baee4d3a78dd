import { getDayNumber, getMonthEnd } from '../dates/calendars';
import { convertDayToGregorian } from '../dates/day-range';
import { getPreferredEvent } from '../model/event';
import { getPartnerIds, type Family } from '../model/family';
import type { GenDate } from '../model/gen-date';
import type { Person } from '../model/person';

type AnniversaryType = 'birth' | 'marriage' | 'death';

interface CalendarDay {
  y: number;
  m: number;
  d: number;
}

/** A birth, marriage or death whose day is known exactly. */
export interface Anniversary extends CalendarDay {
  type: AnniversaryType;
  /** The person or family that holds the event. */
  ownerId: string;
  personIds: string[];
}

const TYPES_BY_KIND = { person: ['birth', 'death'], family: ['marriage'] } as const;

/** A Julian date keeps its written day, as is customary. Hebrew and French ones are converted. */
function getExactDay(date: GenDate | undefined): CalendarDay | undefined {
  if (date?.qualifier !== 'exact' || date.y === undefined || !date.m || !date.d) return undefined;
  const { m, d, calendar = 'gregorian' } = date;
  const y = date.dualYear ?? date.y;
  const dayNumber = getDayNumber(calendar, y, m, 1) + d - 1;
  if (dayNumber > getMonthEnd(calendar, y, m)) return undefined;
  const isSolar = calendar === 'gregorian' || calendar === 'julian';
  return isSolar ? { y, m, d } : convertDayToGregorian(dayNumber);
}

export function getAnniversaries(record: Person | Family): Anniversary[] {
  const personIds = record.kind === 'person' ? [record.id] : getPartnerIds(record);
  const anniversaries: Anniversary[] = [];
  for (const type of personIds.length > 0 ? TYPES_BY_KIND[record.kind] : []) {
    const day = getExactDay(getPreferredEvent(record, type)?.date);
    if (day) anniversaries.push({ type, ownerId: record.id, personIds, ...day });
  }
  return anniversaries;
}

/** Returns which anniversary falls in `year`. There is no year 0. */
export function countYearsElapsed({ y }: Anniversary, year: number): number {
  return year - y - (y < 0 ? 1 : 0);
}
