import { expect, it } from 'vitest';
import { convertDayToGregorian, getDayRange, MIN_DAY } from './day-range';
import { parseDate } from './parse-date';

const getRange = (text) => getDayRange(parseDate(text));

it.each([
  ['JULIAN 29 FEB 1700', '11 Mar 1700'],
  ['1 Tishri 5784', '16 Sep 2023'],
  ['14 Veadar 5784', '24 Mar 2024'],
  ['Adar 5783', 'bet 22 Feb 2023 and 22 Mar 2023'],
  ['1 VEND 1', '22 Sep 1792'],
  ['18 BRUM 8', '9 Nov 1799'],
  ['12 Feb 1708/9', '12 Feb 1709'],
  ['1900', 'bet 1 Jan 1900 and 31 Dec 1900'],
])('gives %s the days of %s', (text, equivalentText) => {
  expect(getRange(text)).toEqual([...getRange(equivalentText)]);
});

it.each([
  ['abt 1 Jul 1850', [1848, 1852]],
  ['est 1 Jul 1850', [1845, 1855]],
])('widens %s to the years %j', (text, expectedYears) => {
  expect(getRange(text).map((day) => convertDayToGregorian(day).y)).toEqual(expectedYears);
});

it('leaves the start of a "before" date open', () => {
  expect(getRange('bef 1850')[0]).toBe(MIN_DAY);
});

it('lets the year 1 follow 1 BC', () => {
  expect(getRange('1 BC')[1] + 1).toBe(getRange('1')[0]);
});
