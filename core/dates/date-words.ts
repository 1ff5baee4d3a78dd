import escapeRegExp from 'lodash/escapeRegExp';
import type { Calendar } from '../model/gen-date';
import { foldText } from '../text/fold';
import { CALENDAR_MARKS, CALENDAR_MONTHS, DATE_VOCABULARIES, type DateKeyword } from './vocabulary';

export interface MonthWord {
  month: number;
  calendar?: Calendar;
}

const MIN_ABBREVIATION_LENGTH = 3;
const IRREGULAR_MONTHS = { mrz: 3, maerz: 3, mrt: 3, janner: 1, setiembre: 9 };
const DUTCH_MONTHS =
  'januari februari maart april mei juni juli augustus september oktober november december';

/** Folds `text`, undoes Italian elisions and removes the punctuation that has no meaning in a date. */
export function normalizeDateText(text: string): string {
  return foldText(text)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\b(al|dal|del|nel)l'/g, '$1 ')
    .replace(/([a-z])\./g, '$1 ')
    .replace(/\.(?!\s?\d)|,/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a regular expression alternation of the keyword's spellings in all languages. */
export function buildKeywordPattern(keyword: DateKeyword): string {
  const spellings = Object.values(DATE_VOCABULARIES).flatMap((vocabulary) =>
    vocabulary[keyword].map(normalizeDateText),
  );
  return `(?:${spellings
    .sort((a, b) => b.length - a.length)
    .map(escapeRegExp)
    .join('|')})`;
}

function buildMonthWords(): Map<string, MonthWord> {
  const words = new Map<string, MonthWord>();
  const addNames = (names: string[], calendar?: Calendar): void => {
    names.map(normalizeDateText).forEach((name, index) => {
      const shortestLength = calendar ? name.length : MIN_ABBREVIATION_LENGTH;
      for (let length = shortestLength; length <= name.length; length++) {
        words.set(name.slice(0, length), { month: index + 1, calendar });
      }
    });
  };
  for (const { months } of Object.values(DATE_VOCABULARIES)) addNames(months);
  addNames(DUTCH_MONTHS.split(' '));
  for (const [calendar, { names, codes }] of Object.entries(CALENDAR_MONTHS)) {
    addNames(names, calendar as Calendar);
    addNames(codes, calendar as Calendar);
  }
  for (const [word, month] of Object.entries(IRREGULAR_MONTHS)) words.set(word, { month });
  // "jui" abbreviates both "juin" and "juillet".
  words.delete('jui');
  return words;
}

export const MONTH_WORDS = buildMonthWords();

/** The ways of naming a calendar: GEDCOM 5.5's escapes, the formatter's marks and GEDCOM 7's names. */
export const CALENDAR_WORDS: [string, Calendar][] = [
  ['@#dgregorian@', 'gregorian'],
  ['@#djulian@', 'julian'],
  ['@#dhebrew@', 'hebrew'],
  ['@#dfrench r@', 'french'],
  ...Object.entries(CALENDAR_MARKS).map(([calendar, mark]): [string, Calendar] => [
    normalizeDateText(mark),
    calendar as Calendar,
  ]),
  ['(julian)', 'julian'],
  ['gregorian', 'gregorian'],
  ['julian', 'julian'],
  ['hebrew', 'hebrew'],
  ['french_r', 'french'],
];
