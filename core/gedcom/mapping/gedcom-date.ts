import { CALENDAR_MONTHS, DATE_VOCABULARIES, MONTH_CODES } from '../../dates/vocabulary';
import type { Calendar, DateQualifier, GenDate } from '../../model/gen-date';

const ENGLISH_MONTH = new RegExp(DATE_VOCABULARIES.en.months.join('|').toUpperCase(), 'g');

const CALENDAR_ESCAPES: Record<Calendar, string> = {
  gregorian: '',
  julian: '@#DJULIAN@ ',
  hebrew: '@#DHEBREW@ ',
  french: '@#DFRENCH R@ ',
};

const QUALIFIER_PREFIXES: Record<DateQualifier, string> = {
  exact: '',
  about: 'ABT ',
  calculated: 'CAL ',
  estimated: 'EST ',
  before: 'BEF ',
  after: 'AFT ',
  between: 'BET ',
  from: 'FROM ',
  to: 'TO ',
  fromTo: 'FROM ',
};

function formatPart(
  year: number,
  month?: number,
  day?: number,
  dualYear?: number,
  calendar: Calendar = 'gregorian',
): string {
  // Three digits keep "JAN 010" from reading as a day.
  let text = String(Math.abs(year)).padStart(month && !day && calendar !== 'french' ? 3 : 1, '0');
  if (dualYear !== undefined) text += `/${String(dualYear).slice(-2)}`;
  if (year < 0) text += ' B.C.';
  if (month) text = `${(CALENDAR_MONTHS[calendar]?.codes ?? MONTH_CODES)[month - 1]} ${text}`;
  if (month && day) text = `${day} ${text}`;
  return CALENDAR_ESCAPES[calendar] + text;
}

/** Formats `date` as a GEDCOM 5.5.1 date value. An unreadable date becomes a phrase in parentheses. */
export function formatGedcomDate(date: GenDate): string {
  if (date.y === undefined) return /^\([^]*\)$/.test(date.raw) ? date.raw : `(${date.raw})`;
  if (date.season) return `INT ${date.y} (${date.season})`;
  const start =
    QUALIFIER_PREFIXES[date.qualifier] +
    formatPart(date.y, date.m, date.d, date.dualYear, date.calendar);
  if (date.y2 === undefined) return start;
  const end = formatPart(date.y2, date.m2, date.d2, date.dualYear2, date.calendar2);
  return `${start} ${date.qualifier === 'between' ? 'AND' : 'TO'} ${end}`;
}

/** Tells whether `date.raw` is the GEDCOM form, apart from case, padding and full English month names. */
export function hasStandardSpelling(date: GenDate): boolean {
  const standardText = formatGedcomDate(date);
  if (standardText === date.raw) return true;
  const normalizedText = date.raw
    .toUpperCase()
    .replace(/\s+/g, ' ')
    .replace(/(^| )0+(?=\d)/g, '$1')
    .replace(ENGLISH_MONTH, (month) => month.slice(0, 3));
  return standardText === normalizedText;
}
