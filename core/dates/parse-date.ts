import type { Language } from '../i18n/languages';
import type { DateFormat } from '../i18n/locale';
import type { DatePart, DateQualifier, GenDate } from '../model/gen-date';
import { buildKeywordPattern, normalizeDateText } from './date-words';
import { parseDatePart, type DateProblem, type NumericOrder } from './parse-date-part';
import { parseSpan } from './parse-span';
import { AB_KEYWORDS, MONTH_CODES } from './vocabulary';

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
const FROM = buildKeywordPattern('fromTo');
const TO = buildKeywordPattern('to');
const BETWEEN = buildKeywordPattern('between');

/** Tried in order. Each capture group is a date part. */
const DATE_FORMS: [DateQualifier, RegExp][] = [
  ['exact', /^(?:(?:int|on|in|en|am|im|em|nel) )?(.+)$/],
  ...PREFIX_QUALIFIERS.map((qualifier): [DateQualifier, RegExp] => [
    qualifier,
    new RegExp(`^${buildKeywordPattern(qualifier)}(?: |(?=\\d))(.+)$`),
  ]),
  ['between', new RegExp(`^${BETWEEN} (.+) ${buildKeywordPattern('and')} (.+)$`)],
  ['between', new RegExp(`^(?:${BETWEEN} )?(.*\\d{3,4}) ?- ?(.*\\d{3,4})$`)],
  // The lookahead keeps the "a" of "a. C." from being read as the French "à".
  ['fromTo', new RegExp(`^(?:${FROM} )?(.+?) ${TO} (?!c\\b)(.+)$`)],
];

/** Longer text is prose, and would make the patterns above slow. */
const MAX_DATE_LENGTH = 300;
/** GEDCOM's own form of a single Gregorian date, which nine in ten imported dates have. */
const STANDARD_DATE =
  /^(?:(ABT|BEF|AFT) )?(?:(?:(0?[1-9]|[12]\d|3[01]) )?([A-Z]{3}) )?([1-9]\d{2,3})$/;
const STANDARD_QUALIFIERS: Record<string, DateQualifier> = {
  ABT: 'about',
  BEF: 'before',
  AFT: 'after',
};
/** Ahnenblatt writes every numeric date as a phrase. */
const WHOLE_PHRASE = /^\(([^()]+)\)$/;
const AB_PREFIX = /^ab(?=[ \d])/;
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

/** A shortcut for imports. It gives the same result as the general patterns, many times faster. */
function parseStandardDate(raw: string): GenDate | undefined {
  const match = STANDARD_DATE.exec(raw);
  if (!match) return undefined;
  const date: GenDate = {
    qualifier: match[1] ? STANDARD_QUALIFIERS[match[1]] : 'exact',
    y: Number(match[4]),
    raw,
  };
  if (match[3]) date.m = MONTH_CODES.indexOf(match[3]) + 1;
  if (match[2]) date.d = Number(match[2]);
  return date.m === 0 ? undefined : date;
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
  const span = parseSpan(text);
  if (span) return { date: { ...span, raw } };
  const textBeforePhrase = TRAILING_PHRASE.exec(text)?.[1];
  if (textBeforePhrase) return readNormalizedDate(textBeforePhrase, raw, order);
  return { date: { qualifier: 'exact', raw }, problem };
}

/**
 * Reads a typed or imported date. Without `order`, an all-numeric date whose day and month could
 * be swapped is reported as ambiguous. Without the writer's `language`, "ab 1850" is unreadable.
 */
export function readDate(raw: string, order?: NumericOrder, language?: Language): DateReading {
  const standardDate = parseStandardDate(raw);
  if (standardDate) return { date: standardDate };
  if (raw.length > MAX_DATE_LENGTH)
    return { date: { qualifier: 'exact', raw }, problem: 'unreadable' };
  const text = normalizeDateText(raw.replace(WHOLE_PHRASE, '$1'));
  const abKeyword = language && AB_KEYWORDS[language];
  return readNormalizedDate(abKeyword ? text.replace(AB_PREFIX, abKeyword) : text, raw, order);
}

/** Does what `readDate` does, for callers that need no reason for a failure. */
export function parseDate(raw: string, order?: NumericOrder, language?: Language): GenDate {
  return readDate(raw, order, language).date;
}

/** Returns how a user with `dateFormat` means "03/04/1901". The year-first format does not say. */
export function getNumericOrder(dateFormat: DateFormat): NumericOrder | undefined {
  if (dateFormat === 'ymd') return undefined;
  return dateFormat === 'mdy' || dateFormat === 'monthNameDay' ? 'mdy' : 'dmy';
}
