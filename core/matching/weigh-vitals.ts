import {
  convertDayToGregorian,
  DAYS_PER_YEAR,
  MAX_DAY,
  MIN_DAY,
  type DayRange,
} from '../dates/day-range';
import type { MatchReason } from './match';
import type { VitalFact } from './match-profile';
import { compareTokens, type NameToken } from './name-token';

type Evidence = Omit<MatchReason, 'topic'>;

/** A baptism or burial this many days after the other record's date still fits it. */
const MAX_PROXY_DELAY_DAYS = 90;
/** The Julian and Gregorian calendars differ by up to 13 days. */
const MAX_CALENDAR_SHIFT_DAYS = 13;

/** Returns the days between two ranges, or 0 when they overlap. */
export function getDayGap(a: DayRange, b: DayRange): number {
  return Math.max(0, a[0] - b[1], b[0] - a[1]);
}

/** Returns the one known bound of an open-ended range, or both bounds of any other. */
export function getKnownBounds([earliest, latest]: DayRange): DayRange {
  return [earliest === MIN_DAY ? latest : earliest, latest === MAX_DAY ? earliest : latest];
}

/** The narrower the span that both dates fall in, the less likely it is that they overlap by chance. */
function weighOverlap(a: DayRange, b: DayRange): Evidence {
  const outcome = a[0] === b[0] && a[1] === b[1] ? 'same' : 'similar';
  const width = Math.max(a[1] - a[0], b[1] - b[0]);
  if (width === 0) return { outcome, weight: 8 };
  if (width <= 31) return { outcome, weight: 5 };
  if (width <= 366) return { outcome, weight: 3.5 };
  if (width <= 11 * DAYS_PER_YEAR) return { outcome, weight: 3 };
  const isNear = getDayGap(getKnownBounds(a), getKnownBounds(b)) <= 3 * DAYS_PER_YEAR;
  return { outcome, weight: isNear ? 2 : 0 };
}

/** Tells whether two days differ as a slip of the pen would make them: in one part, or by a swap. */
function isCopyingError(dayA: number, dayB: number): boolean {
  const a = convertDayToGregorian(dayA);
  const b = convertDayToGregorian(dayB);
  if (a.y !== b.y) return a.m === b.m && a.d === b.d && Math.abs(a.y - b.y) <= 10;
  return a.m === b.m || a.d === b.d || (a.m === b.d && a.d === b.m);
}

function weighGap(a: DayRange, b: DayRange, hasOneProxy: boolean): Evidence {
  const gap = getDayGap(a, b);
  if (gap <= MAX_PROXY_DELAY_DAYS && hasOneProxy) return { outcome: 'similar', weight: 4.5 };
  const areExactDays = a[0] === a[1] && b[0] === b[1] && !hasOneProxy;
  if (areExactDays && (gap <= MAX_CALENDAR_SHIFT_DAYS || isCopyingError(a[0], b[0])))
    return { outcome: 'similar', weight: 1.5 };
  const years = gap / DAYS_PER_YEAR;
  if (years > 10) return { outcome: 'different', weight: -16 };
  if (years > 5) return { outcome: 'different', weight: -9 };
  if (areExactDays) return { outcome: 'different', weight: years > 1 ? -7 : -4 };
  return years > 2
    ? { outcome: 'different', weight: -3 }
    : { outcome: 'similar', weight: years > 1 ? 0 : 1.5 };
}

export function weighDates(
  topic: 'birth' | 'death',
  a: VitalFact | undefined,
  b: VitalFact | undefined,
): MatchReason | undefined {
  if (!a?.days || !b?.days) return undefined;
  const { outcome, weight } =
    getDayGap(a.days, b.days) === 0
      ? weighOverlap(a.days, b.days)
      : weighGap(a.days, b.days, a.isProxy !== b.isProxy);
  return { topic, outcome, weight };
}

function containsPart(place: NameToken[], part: NameToken): boolean {
  return place.some((other) => compareTokens(part, other) !== 'different');
}

export function weighPlaces(
  topic: 'birthPlace' | 'deathPlace',
  a: VitalFact | undefined,
  b: VitalFact | undefined,
): MatchReason | undefined {
  if (!a?.place || !b?.place) return undefined;
  if (a.place[0].text === b.place[0].text) return { topic, outcome: 'same', weight: 2.5 };
  if (containsPart(a.place, b.place[0]) || containsPart(b.place, a.place[0]))
    return { topic, outcome: 'similar', weight: 1 };
  return { topic, outcome: 'different', weight: -2.5 };
}
