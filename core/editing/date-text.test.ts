import { describe, expect, it } from 'vitest';
import { parseDate } from '../dates/parse-date';
import { createLocale } from '../i18n/locale';
import { describeDateReading, getEditableDateText } from './date-text';

const locale = createLocale('en', 'dmy');

describe('getEditableDateText', () => {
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
