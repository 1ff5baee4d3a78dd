import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { LANGUAGES } from '../i18n/languages';
import { DATE_FORMATS } from '../i18n/locale';
import { formatDate } from './format-date';
import { getNumericOrder, parseDate, readDate } from './parse-date';

it.each([
  ['3 Mar 1901', { y: 1901, m: 3, d: 3 }],
  ['1901-03-04', { y: 1901, m: 3, d: 4 }],
  ['March 3rd, 1901', { y: 1901, m: 3, d: 3 }],
  ['26. Oktober 1825', { y: 1825, m: 10, d: 26 }],
  ['3 de marzo de 1901', { y: 1901, m: 3, d: 3 }],
  ['5 mrt 1901', { y: 1901, m: 3, d: 5 }],
  ['14/11/1931', { y: 1931, m: 11, d: 14 }],
  ['1815.02.05.', { y: 1815, m: 2, d: 5 }],
  ['26.12.1737 (Taufe)', { y: 1737, m: 12, d: 26 }],
  ['(28.10.1805)', { y: 1805, m: 10, d: 28 }],
  ['BEF 05 OCT 794', { qualifier: 'before', y: 794, m: 10, d: 5 }],
  ['7 OKT 1914', { y: 1914, m: 10, d: 7 }],
  ['EST 1850', { qualifier: 'estimated', y: 1850 }],
  ['abt 1850', { qualifier: 'about', y: 1850 }],
  ['c.1850', { qualifier: 'about', y: 1850 }],
  ['bet 1850 and 1855', { qualifier: 'between', y: 1850, y2: 1855 }],
  ['FROM 1945 TO 1985', { qualifier: 'fromTo', y: 1945, y2: 1985 }],
  ['de 1945 à 1985', { qualifier: 'fromTo', y: 1945, y2: 1985 }],
  ['avant le 3 mars 1901', { qualifier: 'before', y: 1901, m: 3, d: 3 }],
  ['nach dem 3. März 1901', { qualifier: 'after', y: 1901, m: 3, d: 3 }],
  ['tra il 1850 e il 1855', { qualifier: 'between', y: 1850, y2: 1855 }],
  ['12 FEB 1708/9', { y: 1708, m: 2, d: 12, dualYear: 1709 }],
  ['560 B.C.', { y: -560 }],
  ['-25', { y: -25 }],
  ['@#DJULIAN@ 29 FEB 1700', { y: 1700, m: 2, d: 29, calendar: 'julian' }],
  ['18 brumaire an VIII', { y: 8, m: 2, d: 18, calendar: 'french' }],
  ['HEBREW 1 TSH 5784', { y: 5784, m: 1, d: 1, calendar: 'hebrew' }],
])('parses %s', (raw, expected) => {
  expect(parseDate(raw)).toEqual({ qualifier: 'exact', raw, ...expected });
});

it.each(['Deceased', '10 JAN', 'Jan 10', '1076 or 1088', '32 Jan 1900', '0', '3/4/01'])(
  'keeps %s as text',
  (raw) => {
    expect(readDate(raw)).toEqual({ date: { qualifier: 'exact', raw }, problem: 'unreadable' });
  },
);

it('reports a numeric date with interchangeable day and month as ambiguous', () => {
  expect(readDate('03/04/1901').problem).toBe('ambiguous');
});

it.each([
  ['dmy', 4],
  ['mdy', 3],
])('reads 03/04/1901 in %s order as month %i', (order, expectedMonth) => {
  expect(parseDate('03/04/1901', order).m).toBe(expectedMonth);
});

it.each([
  ['it', 'FROM APR 1875 TO 11 MAY 1890', 'dall’apr 1875 fino all’11 mag 1890'],
  ['de', 'FROM 1875', 'seit 1875'],
  ['de', 'FROM 1875 TO 1890', 'von 1875 bis 1890'],
])('formats a period in %s: %s', (language, raw, expectedText) => {
  expect(formatDate(parseDate(raw), { language, dateFormat: 'dayMonthName' })).toBe(expectedText);
});

const partArbitrary = fc
  .record({
    year: fc.integer({ min: -900, max: 2100 }).filter(Boolean),
    month: fc.integer({ min: 0, max: 12 }),
    day: fc.integer({ min: 0, max: 31 }),
    calendar: fc.constantFrom(undefined, undefined, 'julian', 'hebrew', 'french'),
    isDual: fc.boolean(),
  })
  .map(({ year, month, day, calendar, isDual }) => ({
    y: calendar === 'hebrew' || calendar === 'french' ? Math.abs(year) : year,
    m: month || undefined,
    d: (month && day) || undefined,
    calendar,
    dualYear: isDual && year > 1500 && year < 1753 ? year + 1 : undefined,
  }));

const dateArbitrary = fc.oneof(
  fc
    .tuple(
      fc.constantFrom('exact', 'about', 'calculated', 'estimated', 'before', 'after', 'from', 'to'),
      partArbitrary,
    )
    .map(([qualifier, part]) => ({ qualifier, ...part })),
  fc
    .tuple(fc.constantFrom('between', 'fromTo'), partArbitrary, partArbitrary)
    .map(([qualifier, start, end]) => ({
      qualifier,
      ...start,
      y2: end.y,
      m2: end.m,
      d2: end.d,
      calendar2: end.calendar,
      dualYear2: end.dualYear,
    })),
);

it('parses every formatted date back to itself, in every language and format', () => {
  fc.assert(
    fc.property(
      dateArbitrary,
      fc.constantFrom(...LANGUAGES),
      fc.constantFrom(...DATE_FORMATS),
      (date, language, dateFormat) => {
        const raw = formatDate(date, { language, dateFormat });
        expect(parseDate(raw, getNumericOrder(dateFormat))).toEqual({ ...date, raw });
      },
    ),
    { numRuns: 5000 },
  );
});

it('keeps "ab 1850" as text when the language is unknown', () => {
  expect(parseDate('ab 1850')).toEqual({ qualifier: 'exact', raw: 'ab 1850' });
});
