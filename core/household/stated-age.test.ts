import fc from 'fast-check';
import { expect, it } from 'vitest';
import { countCompletedYears } from '../dates/age';
import { convertDayToGregorian, getDayRange } from '../dates/day-range';
import { parseDate } from '../dates/parse-date';
import { createLocale } from '../i18n/locale';
import { calculateBirthDate, parseStatedAge } from './stated-age';

const locale = createLocale();

it.each([
  ['34', '3 Apr 1881', 'bet 1846 and 1847'],
  ['34 Jahre', '1881', 'bet 1846 and 1847'],
  ['40-44', '6 Jun 1841', 'bet 1796 and 1801'],
  ['21+', '2 Jun 1875', 'bef 1855'],
  ['0', '3 Apr 1881', 'bet 4 Apr 1880 and 3 Apr 1881'],
  ['<1', '3 Apr 1881', 'bet 4 Apr 1880 and 3 Apr 1881'],
  ['3/12', '3 Apr 1881', 'bet 4 Dec 1880 and 3 Jan 1881'],
  ['1 6/12', '3 Apr 1881', 'bet 4 Sep 1879 and 3 Oct 1879'],
  ['1 month', '31 Mar 1901', 'bet 1 Feb 1901 and 28 Feb 1901'],
  ['2 semaines', '20 Apr 1881', 'bet 31 Mar 1881 and 6 Apr 1881'],
  ['5 days', '20 Apr 1881', 'cal 15 Apr 1881'],
])('turns the age %s on %s into a birth %s', (age, recordDate, expected) => {
  expect(calculateBirthDate(parseStatedAge(age), parseDate(recordDate), locale).raw).toBe(expected);
});

it.each(['', 'infant', '340', '44-40', '3 j', '3m 4m', '1881', '<0'])(
  'refuses the age "%s"',
  (text) => {
    expect(parseStatedAge(text)).toBeUndefined();
  },
);

it('gives a range that contains the true day of birth', () => {
  const birthDays = fc.integer({ min: 2_300_000, max: 2_420_000 });
  fc.assert(
    fc.property(birthDays, fc.nat(36_000), (birthDay, ageInDays) => {
      const recordDay = birthDay + ageInDays;
      const age = parseStatedAge(String(countCompletedYears(birthDay, recordDay)));
      const recordDate = {
        qualifier: 'exact',
        raw: '',
        ...convertDayToGregorian(recordDay),
      } as const;
      const [firstDay, lastDay] = getDayRange(calculateBirthDate(age, recordDate, locale));
      return firstDay <= birthDay && birthDay <= lastDay;
    }),
  );
});
