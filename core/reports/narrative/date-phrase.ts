import { formatDate } from '../../dates/format-date';
import { DATE_VOCABULARIES } from '../../dates/vocabulary';
import { getEndPart, type DatePart, type DateQualifier, type GenDate } from '../../model/gen-date';
import type { SentenceWriter } from './sentence-writer';

/** The phrase of each qualifier when the date has no second part. */
const PHRASE_KEYS: Record<DateQualifier, string> = {
  exact: 'exact',
  about: 'about',
  calculated: 'about',
  estimated: 'about',
  before: 'before',
  after: 'after',
  between: 'after',
  from: 'from',
  fromTo: 'from',
  to: 'to',
};

function getMonthName({ locale }: SentenceWriter, month: number): string {
  return DATE_VOCABULARIES[locale.language].months[month - 1];
}

function spellOutDate(writer: SentenceWriter, part: DatePart): string {
  const { locale, grammar } = writer;
  const { m, d, calendar } = part;
  const formatPart = (fields: DatePart): string =>
    formatDate({ ...fields, qualifier: 'exact', raw: '' }, locale);
  if (!m || calendar === 'hebrew' || calendar === 'french') return formatPart(part);

  const values = {
    day: d === 1 ? grammar.firstDay : String(d),
    month: getMonthName(writer, m),
    year: formatPart({ y: part.y, dualYear: part.dualYear, calendar }),
  };
  const isMonthFirst = locale.dateFormat === 'monthNameDay' || locale.dateFormat === 'mdy';
  const dayKey = isMonthFirst ? 'date.format.monthFirstDay' : 'date.format.day';
  return writer.fillPlainTemplate(d ? dayKey : 'date.format.month', values);
}

function writePhrase(writer: SentenceWriter, phraseKey: string, part: DatePart): string {
  const precision = part.d ? 'day' : part.m ? 'month' : 'year';
  return writer.fillPlainTemplate(`date.${phraseKey}.${precision}`, {
    date: spellOutDate(writer, part),
  });
}

function areMonthsOfOneYear(start: DatePart, end: DatePart): boolean {
  return (
    start.y === end.y &&
    [start, end].every(({ m, d, calendar, dualYear }) => m && !d && !calendar && !dualYear)
  );
}

/** Writes "on 3 March 1901", "in 1901", "about 1850" and so on. An unreadable date is quoted as it was entered. */
export function writeDatePhrase(writer: SentenceWriter, date: GenDate | undefined): string {
  if (!date) return '';
  const { qualifier, y, m, d, calendar, dualYear } = date;
  if (y === undefined) {
    const text = date.raw.replace(/^\((.*)\)$/, '$1').trim();
    return text && writer.fillPlainTemplate('date.unreadable', { date: text });
  }
  if (date.season)
    return writer.fillPlainTemplate(`date.season.${date.season}`, { year: String(y) });
  const start = { y, m, d, calendar, dualYear };
  const end = getEndPart(date);
  if (!end) return writePhrase(writer, PHRASE_KEYS[qualifier], start);

  if (qualifier === 'between' && m && areMonthsOfOneYear(start, end))
    return writer.fillPlainTemplate('date.between', {
      start: writer.fillPlainTemplate('date.bound.month', { date: getMonthName(writer, m) }),
      end: writePhrase(writer, 'bound', end),
    });
  const isPeriod = qualifier === 'fromTo';
  return writer.fillPlainTemplate(isPeriod ? 'date.period' : 'date.between', {
    start: writePhrase(writer, isPeriod ? 'periodStart' : 'bound', start),
    end: writePhrase(writer, isPeriod ? 'periodEnd' : 'bound', end),
  });
}
