import { expect, it } from 'vitest';
import { formatGedcomDate } from '../gedcom/mapping/gedcom-date';
import { LANGUAGES } from '../i18n/languages';
import { getDateKey } from '../merging/equal-facts';
import { SEASONS } from '../model/gen-date';
import { getDayRange } from './day-range';
import { formatDate } from './format-date';
import { parseDate, readDate } from './parse-date';

it.each([
  '1850s',
  'the 1850’s',
  'années 1850',
  'década de 1850',
  'anos 1850',
  '1850er',
  'in den 1850er Jahren',
  'anni 1850',
])('reads %s as a decade', (raw) => {
  expect(parseDate(raw)).toEqual({ qualifier: 'between', y: 1850, y2: 1859, raw });
});

it.each([
  'Q2 1850',
  '1850 Q2',
  'Jun Qtr 1850',
  '2nd quarter of 1850',
  'Apr-Jun 1850',
  'Apr-May-Jun 1850',
  '2e trimestre 1850',
  '2.º trimestre de 1850',
  '2. Quartal 1850',
  '2° trimestre del 1850',
])('reads %s as April to June', (raw) => {
  expect(parseDate(raw)).toEqual({ qualifier: 'between', y: 1850, m: 4, y2: 1850, m2: 6, raw });
});

it.each([
  'Spring 1850',
  'in the spring of 1850',
  '1850 (spring)',
  'au printemps 1850',
  'primavera de 1850',
  'Frühling 1850',
  'primavera del 1850',
])('reads %s as a season', (raw) => {
  expect(parseDate(raw)).toEqual({ qualifier: 'exact', y: 1850, season: 'spring', raw });
});

it.each([
  '1800s',
  '1855s',
  '50s',
  'early 1850s',
  'Q5 1850',
  'May Qtr 1850',
  'Nov-Feb 1850',
  'spring',
  'winter 1850/51',
])('keeps %s as text', (raw) => {
  expect(readDate(raw)).toEqual({ date: { qualifier: 'exact', raw }, problem: 'unreadable' });
});

it('assumes no hemisphere for a season', () => {
  expect(getDayRange(parseDate('spring 1850'))).toEqual(getDayRange(parseDate('1850')));
});

it('does not merge two seasons of one year', () => {
  expect(getDateKey(parseDate('spring 1850'))).not.toBe(getDateKey(parseDate('autumn 1850')));
});

it.each(LANGUAGES)('parses each season formatted in %s back to itself', (language) => {
  for (const season of SEASONS) {
    const date = { qualifier: 'exact', y: 1850, season };
    expect(parseDate(formatDate(date, { language, dateFormat: 'dmy' }))).toMatchObject(date);
  }
});

it.each([
  ['1850s', 'BET 1850 AND 1859'],
  ['Q2 1850', 'BET APR 1850 AND JUN 1850'],
  ['été 1850', 'INT 1850 (summer)'],
])('exports %s as %s, which reads as the same date', (raw, expectedValue) => {
  const date = parseDate(raw);
  expect(parseDate(formatGedcomDate(date))).toEqual({ ...date, raw: expectedValue });
});
