import { SEASONS, type GenDate } from '../model/gen-date';
import { buildKeywordPattern, MONTH_WORDS } from './date-words';

type Span = Omit<GenDate, 'raw'>;

const MONTHS_PER_QUARTER = 3;

const LEADING_WORDS =
  /^(?:(?:in|the|au|en|dans|les|la|el|los|na|no|nos|im|den|nel|nella|negli) |a l')+/;
const DECADE = /^(?:(?:annees|decada de|anos|anni) (\d{3}0)|(\d{3}0)(?:'?s|er(?:n|[ -]jahren?)?))$/;
const WORDS_THEN_YEAR = /^(.+?)(?: (?:of|de|del))?[ /](\d{3,4})$/;
/** Also matches GEDCOM's interpreted date, "INT 1850 (spring)". */
const YEAR_THEN_WORDS = /^(?:int )?(\d{3,4})[ /-]\(?([^()]+)\)?$/;

const SEASON_PATTERNS = SEASONS.map(
  (season) => [season, new RegExp(`^${buildKeywordPattern(season)}$`)] as const,
);
const NUMBERED_QUARTER =
  /^(?:[qt] ?([1-4])|([1-4]) ?(?:st|nd|rd|th|er|e|º|°)? ?(?:q|qtr|quarter|quartal|trimestre))$/;
/** British civil registration indexes name a quarter after its last month. */
const NAMED_QUARTER = /^([a-z]+) (?:q|qtr|quarter)$/;
const MONTH_RANGE = /^([a-z]+)(?: ?- ?[a-z]+)? ?- ?([a-z]+)$/;

function findMonth(word: string | undefined): number | undefined {
  const monthWord = MONTH_WORDS.get(word ?? '');
  return monthWord?.calendar ? undefined : monthWord?.month;
}

function parseMonthRange(words: string): [first: number, last: number] | undefined {
  const quarter = NUMBERED_QUARTER.exec(words);
  const quarterEnd = quarter
    ? Number(quarter[1] ?? quarter[2]) * MONTHS_PER_QUARTER
    : findMonth(NAMED_QUARTER.exec(words)?.[1]);
  if (quarterEnd && quarterEnd % MONTHS_PER_QUARTER === 0)
    return [quarterEnd - MONTHS_PER_QUARTER + 1, quarterEnd];
  const [first, last] = MONTH_RANGE.exec(words)?.slice(1).map(findMonth) ?? [];
  // In "Nov-Feb 1850" the year could belong to either month.
  return first && last && first < last ? [first, last] : undefined;
}

function parsePartOfYear(words: string, y: number): Span | undefined {
  if (!y) return undefined;
  const season = SEASON_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
  if (season) return { qualifier: 'exact', y, season };
  const months = parseMonthRange(words);
  return months && { qualifier: 'between', y, m: months[0], y2: y, m2: months[1] };
}

/**
 * Parses a decade, a quarter, a range of months or a season from `normalizedText`, which
 * `normalizeDateText` has prepared.
 */
export function parseSpan(normalizedText: string): Span | undefined {
  const text = normalizedText.replace(LEADING_WORDS, '');
  let match = DECADE.exec(text);
  if (match) {
    const y = Number(match[1] ?? match[2]);
    // "1800s" is a century as often as it is a decade.
    return y % 100 === 0 ? undefined : { qualifier: 'between', y, y2: y + 9 };
  }
  match = WORDS_THEN_YEAR.exec(text);
  if (match) return parsePartOfYear(match[1], Number(match[2]));
  match = YEAR_THEN_WORDS.exec(text);
  return match ? parsePartOfYear(match[2], Number(match[1])) : undefined;
}
