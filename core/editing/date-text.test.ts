import { describe, expect, it } from 'vitest';
import { parseDate } from '../dates/parse-date';
import { createLocale } from '../i18n/locale';
import { describeDateReading, getEditableDateText, parseTypedDate } from './date-text';

const locale = createLocale('en', 'dmy');

describe('parseTypedDate', () => {
  it.each([
    ['de', 'ab 1850', { qualifier: 'from', y: 1850 }],
    ['de', 'Ab 3.4.1850', { qualifier: 'from', y: 1850, m: 4, d: 3 }],
    ['de', 'ab 1850 bis 1860', { qualifier: 'fromTo', y: 1850, y2: 1860 }],
    ['en', 'ab 1850', { qualifier: 'about', y: 1850 }],
  ])('in the language %s reads %s', (language, text, expected) => {
    expect(parseTypedDate(text, createLocale(language, 'dmy'))).toMatchObject(expected);
  });
});

describe('getEditableDateText', () => {
  it('rewords a German "ab" for an English user', () => {
    expect(getEditableDateText(parseDate('ab 1850', 'dmy', 'de'), locale)).toBe('from 1850');
  });

  it('keeps the text as it was typed', () => {
    expect(getEditableDateText(parseDate('about 1850 '), locale)).toBe('about 1850 ');
  });

  it('reformats a date that was typed under another date format', () => {
    expect(getEditableDateText(parseDate('03/04/1901', 'mdy'), locale)).toBe('04/03/1901');
  });
});

describe('describeDateReading', () => {
  it.each([
    [parseDate('03/04/1901', 'dmy'), 'Read as 3 Apr 1901'],
    [parseDate('03/04/1901'), 'Day or month first?'],
    [parseDate('in the hard winter'), 'Kept as text.'],
  ])('describes $raw', (date, expectedText) => {
    expect(describeDateReading(date, locale)).toContain(expectedText);
  });
});
