import type { DateFormat } from '../i18n/locale';
import type { DateQualifier, GenDate } from '../model/gen-date';
import { buildKeywordPattern, normalizeDateText } from './date-words';
import {
  parseDatePart,
  type DatePart,
  type DateProblem,
  type NumericOrder,
} from './parse-date-part';

export interface DateReading {
  date: GenDate;
  /** Why `date` holds only its text. */
  problem?: DateProblem;
}

const PREFIX_QUALIFIERS = [
  'about',
  'calculated',
  'estimated',
  'before',
  'after',
  'from',
  'to',
] as const;
const FROM = buildKeywordPattern('from');
const TO = buildKeywordPattern('to');
const BETWEEN = buildKeywordPattern('between');

/** Tried in order. Each capture group is a date part. */
const DATE_FORMS: [DateQualifier, RegExp][] = [
  ['exact', /^(?:(?:int|on|in|le|en|am|el|em|il) )?(.+)$/],
  ...PREFIX_QUALIFIERS.map((qualifier): [DateQualifier, RegExp] => [
    qualifier,
    new RegExp(`^${buildKeywordPattern(qualifier)}(?: |(?=\\d))(.+)$`),
  ]),
  ['between', new RegExp(`^${BETWEEN} (.+) ${buildKeywordPattern('and')} (.+)$`)],
  ['between', new RegExp(`^(?:${BETWEEN} )?(.*\\d{3,4}) ?- ?(.*\\d{3,4})$`)],
  // The lookahead keeps the "a" of "a. C." from being read as the French "à".
  ['fromTo', new RegExp(`^(?:${FROM} )?(.+?) ${TO} (?!c\\b)(.+)$`)],
];

const TRAILING_PHRASE = /^([^(]+?) ?\(.*\)$/;

function buildDate(qualifier: DateQualifier, raw: string, [start, end]: DatePart[]): GenDate {
  const date: GenDate = { qualifier, ...start, raw };
  if (!end) return date;
  return {
    ...date,
    y2: end.y,
    m2: end.m,
    d2: end.d,
    calendar2: end.calendar,
    dualYear2: end.dualYear,
  };
}

function readNormalizedDate(
  text: string,
  raw: string,
  order: NumericOrder | undefined,
): DateReading {
  let problem: DateProblem = 'unreadable';
  for (const [qualifier, pattern] of DATE_FORMS) {
    const parts = pattern
      .exec(text)
      ?.slice(1)
      .map((partText) => parseDatePart(partText, order));
    if (!parts || parts.includes('unreadable')) continue;
    if (parts.every((part) => typeof part === 'object'))
      return { date: buildDate(qualifier, raw, parts) };
    problem = 'ambiguous';
  }
  const textBeforePhrase = TRAILING_PHRASE.exec(text)?.[1];
  if (textBeforePhrase) return readNormalizedDate(textBeforePhrase, raw, order);
  return { date: { qualifier: 'exact', raw }, problem };
}

/**
 * Reads a typed or imported date. Without `order`, an all-numeric date whose day and month could
 * be swapped is reported as ambiguous.
 */
export function readDate(raw: string, order?: NumericOrder): DateReading {
  return readNormalizedDate(normalizeDateText(raw), raw, order);
}

/** Does what `readDate` does, for callers that need no reason for a failure. */
export function parseDate(raw: string, order?: NumericOrder): GenDate {
  return readDate(raw, order).date;
}

/** Returns how a user with `dateFormat` means "03/04/1901". The year-first format does not say. */
export function getNumericOrder(dateFormat: DateFormat): NumericOrder | undefined {
  if (dateFormat === 'ymd') return undefined;
  return dateFormat === 'mdy' || dateFormat === 'monthNameDay' ? 'mdy' : 'dmy';
}
