export type DateQualifier =
  | 'exact'
  | 'about'
  | 'calculated'
  | 'estimated'
  | 'before'
  | 'after'
  | 'between'
  | 'from'
  | 'to'
  | 'fromTo';

export type Calendar = 'gregorian' | 'julian' | 'hebrew' | 'french';

export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;

export type Season = (typeof SEASONS)[number];

/**
 * A genealogical date. Without `y` it is unreadable and only `raw` has meaning.
 *
 * Years BC are negative and there is no year 0. Months count from 1 in GEDCOM's order, so Hebrew
 * month 1 is Tishri, 6 Adar (I), 7 Adar II and 13 Elul. An absent calendar is Gregorian.
 * The fields ending in 2 hold the end of a `between` or `fromTo` date.
 */
export interface GenDate {
  qualifier: DateQualifier;
  y?: number;
  m?: number;
  d?: number;
  calendar?: Calendar;
  /** The second year of a dual date: 1717 in "1716/17". */
  dualYear?: number;
  /** Only on an exact year. It does not narrow the year, since its months depend on the hemisphere. */
  season?: Season;
  y2?: number;
  m2?: number;
  d2?: number;
  calendar2?: Calendar;
  dualYear2?: number;
  /** The text as it was typed or imported. */
  raw: string;
}

/** One year, month or day, without a qualifier. */
export interface DatePart {
  y: number;
  m?: number;
  d?: number;
  calendar?: Calendar;
  dualYear?: number;
}

/** Returns the end of a `between` or `fromTo` date. */
export function getEndPart({ y2, m2, d2, calendar2, dualYear2 }: GenDate): DatePart | undefined {
  if (y2 === undefined) return undefined;
  return { y: y2, m: m2, d: d2, calendar: calendar2, dualYear: dualYear2 };
}
