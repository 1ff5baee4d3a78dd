import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import { contractWords } from '../i18n/contractions';
import type { DateFormat, Locale } from '../i18n/locale';
import { getEndPart, type DatePart, type GenDate } from '../model/gen-date';
import { CALENDAR_MARKS, CALENDAR_MONTHS, DATE_VOCABULARIES, type DateKeyword } from './vocabulary';

export type DateLocale = Pick<Locale, 'language' | 'dateFormat'>;

const NUMERIC_PATTERNS: Partial<Record<DateFormat, string>> = {
  dmy: 'dd/MM/yyyy',
  mdy: 'MM/dd/yyyy',
  ymd: 'yyyy-MM-dd',
};

function formatYearNumber(
  { y, m, d, dualYear, calendar }: DatePart,
  { language }: DateLocale,
): string {
  if (y < 0) return `${-y} ${DATE_VOCABULARIES[language].bc[0]}`;
  if (dualYear !== undefined) return `${y}/${String(dualYear).slice(-2)}`;
  // Padding keeps "Jan 010" from reading as the 10th of January.
  const resemblesDay = m !== undefined && d === undefined && calendar !== 'french';
  return String(y).padStart(resemblesDay ? 3 : 1, '0');
}

/** Partial, non-Gregorian and non-existent days use month names in every format. */
function formatPart(part: DatePart, locale: DateLocale): string {
  const { y, m, d, calendar = 'gregorian' } = part;
  if (!m && !d && calendar === 'gregorian') return formatYearNumber(part, locale);
  const pattern = NUMERIC_PATTERNS[locale.dateFormat];
  const isCommonEra = y > 0 && calendar === 'gregorian' && !part.dualYear;
  if (pattern && m && d && isCommonEra && isExists(y, m - 1, d)) {
    return lightFormat(
      new Date(y, m - 1, d),
      locale.language === 'de' ? pattern.replaceAll('/', '.') : pattern,
    );
  }
  const ownMonths = CALENDAR_MONTHS[calendar]?.names;
  const month = m && (ownMonths ?? DATE_VOCABULARIES[locale.language].shortMonths)[m - 1];
  const day = d && (locale.language === 'de' ? `${d}.` : String(d));
  const dayAndMonth = locale.dateFormat === 'monthNameDay' && d ? [month, `${d},`] : [day, month];
  const mark = calendar !== 'gregorian' && !(ownMonths && m) && CALENDAR_MARKS[calendar];
  return [...dayAndMonth, formatYearNumber(part, locale), mark].filter(Boolean).join(' ');
}

function addKeyword(keyword: DateKeyword, text: string, { language }: DateLocale): string {
  return contractWords(`${DATE_VOCABULARIES[language][keyword][0]} `, text, language) + text;
}

/** Formats `date` so that the parser reads it back. An unreadable date gives its text. */
export function formatDate(date: GenDate | undefined, locale: DateLocale): string {
  if (date?.y === undefined) return date?.raw ?? '';
  const { y, m, d, calendar, dualYear } = date;
  const start = formatPart({ y, m, d, calendar, dualYear }, locale);
  if (date.season) return addKeyword(date.season, start, locale);
  if (date.qualifier === 'exact') return start;
  const qualifiedStart = addKeyword(date.qualifier, start, locale);
  const endPart = getEndPart(date);
  if (!endPart) return qualifiedStart;
  const end = formatPart(endPart, locale);
  return `${qualifiedStart} ${addKeyword(date.qualifier === 'between' ? 'and' : 'to', end, locale)}`;
}
