import type { Calendar, DatePart } from '../model/gen-date';
import { buildKeywordPattern, CALENDAR_WORDS, MONTH_WORDS } from './date-words';

export type NumericOrder = 'dmy' | 'mdy';

export type DateProblem = 'unreadable' | 'ambiguous';

type PartResult = DatePart | DateProblem;

const YEAR = String.raw`(-?\d{1,4}(?:/\d{1,4})?|(?:an )?[ivx]+)`;
const DAY = String.raw`(\d{1,2})(?:st|nd|rd|th|er|º)?`;
const DAY_MONTH_YEAR = new RegExp(
  `^(?:${DAY}[ /-]?(?:of |de )?)?([a-z]+)(?: |[/-]?(?=\\d))(?:de )?${YEAR}$`,
);
const MONTH_DAY_YEAR = new RegExp(`^([a-z]+) ${DAY} ${YEAR}$`);
const YEAR_MONTH_DAY = /^(\d{3,4})[ -]([a-z]+)(?:[ -](\d{1,2}))?$/;
const YEAR_ONLY = /^-?\d{1,4}(?:\/\d{1,4})?$/;
const NUMERIC_YEAR_FIRST = /^(\d{3,4})[./-] ?(\d{1,2})(?:[./-] ?(\d{1,2}))?$/;
const NUMERIC_YEAR_LAST = /^(?:(\d{1,2})[ ./-] ?)?(\d{1,2})[ ./-] ?(\d{3,4})$/;
const ARTICLE = /^(?:(?:the|le|el|dem|den|il) |l')/;
const BC_SUFFIX = new RegExp(`(\\d) ?${buildKeywordPattern('bc')}$`);
const AD_SUFFIX = /(\d) ?(?:a ?d|c ?e)$/;
const REPUBLICAN_YEARS = 'i ii iii iv v vi vii viii ix x xi xii xiii xiv'.split(' ');

function parseYear(
  text: string,
  calendar?: Calendar,
): Pick<DatePart, 'y' | 'dualYear'> | undefined {
  const [first, second] = text.split('/');
  const romanYear =
    calendar === 'french' ? REPUBLICAN_YEARS.indexOf(first.replace('an ', '')) + 1 : 0;
  const y = romanYear || Number(first);
  if (!y) return undefined;
  if (second === undefined) return { y };
  return y >= 100 && String(y + 1).endsWith(second) ? { y, dualYear: y + 1 } : undefined;
}

function buildPart(
  yearText: string,
  month?: number,
  dayText?: string,
  calendar?: Calendar,
): PartResult {
  const part: DatePart | undefined = parseYear(yearText, calendar);
  // Some programs write an unknown day or month as 00.
  const day = Number(dayText ?? 0);
  if (!part || day > 31 || (day && !month) || (month ?? 0) > (calendar ? 13 : 12))
    return 'unreadable';
  if (month) part.m = month;
  if (day) part.d = day;
  if (calendar) part.calendar = calendar;
  return part;
}

function buildNamedPart(
  yearText: string,
  monthText: string,
  dayText: string | undefined,
  hasEra: boolean,
): PartResult {
  const word = MONTH_WORDS.get(monthText);
  // "Jan 10" is more likely a day without a year than a month of the year 10.
  const mayLackYear = !dayText && !hasEra && !word?.calendar && yearText.length < 3;
  return word && !mayLackYear
    ? buildPart(yearText, word.month, dayText, word.calendar)
    : 'unreadable';
}

function parseNumericPart(text: string, order: NumericOrder | undefined): PartResult {
  if (YEAR_ONLY.test(text) && parseYear(text)) return buildPart(text);
  const yearFirst = NUMERIC_YEAR_FIRST.exec(text);
  if (yearFirst) {
    // "1703/5" is a pair of years as often as it is a month.
    if (YEAR_ONLY.test(text)) return 'unreadable';
    return buildPart(yearFirst[1], Number(yearFirst[2]), yearFirst[3]);
  }
  const yearLast = NUMERIC_YEAR_LAST.exec(text);
  if (!yearLast) return 'unreadable';
  const [, first, second, year] = yearLast;
  if (first === undefined)
    return /[./-]/.test(text) ? buildPart(year, Number(second)) : 'unreadable';
  const dayFirst = buildPart(year, Number(second), first);
  const monthFirst = buildPart(year, Number(first), second);
  if (dayFirst === 'unreadable') return monthFirst;
  if (monthFirst === 'unreadable' || Number(first) === Number(second)) return dayFirst;
  if (!order) return 'ambiguous';
  return order === 'dmy' ? dayFirst : monthFirst;
}

function parseYearMonthDay(
  text: string,
  order: NumericOrder | undefined,
  hasEra: boolean,
): PartResult {
  let match = DAY_MONTH_YEAR.exec(text);
  if (match) return buildNamedPart(match[3], match[2], match[1], hasEra);
  match = MONTH_DAY_YEAR.exec(text);
  if (match) return buildNamedPart(match[3], match[1], match[2], hasEra);
  match = YEAR_MONTH_DAY.exec(text);
  if (match) return buildNamedPart(match[1], match[2], match[3], hasEra);
  return parseNumericPart(text, order);
}

/** Parses one date part from `text`, which `normalizeDateText` has prepared. */
export function parseDatePart(text: string, order: NumericOrder | undefined): PartResult {
  const [calendarWord, calendar] = CALENDAR_WORDS.find(([word]) => text.includes(word)) ?? [];
  const dateText = calendarWord ? text.replace(calendarWord, '').trim() : text;
  const isBc = BC_SUFFIX.test(dateText);
  const textWithoutEra = dateText.replace(isBc ? BC_SUFFIX : AD_SUFFIX, '$1');
  const part = parseYearMonthDay(
    textWithoutEra.replace(ARTICLE, ''),
    order,
    textWithoutEra !== dateText,
  );
  if (typeof part === 'string') return part;
  if (isBc) part.y = -Math.abs(part.y);
  if (calendar) {
    const monthCalendar = calendar === 'hebrew' || calendar === 'french' ? calendar : undefined;
    if (part.m !== undefined && part.calendar !== monthCalendar) return 'unreadable';
    if (calendar !== 'gregorian') part.calendar = calendar;
  }
  const allowsBc =
    part.dualYear === undefined && part.calendar !== 'hebrew' && part.calendar !== 'french';
  return part.y < 0 && !allowsBc ? 'unreadable' : part;
}
