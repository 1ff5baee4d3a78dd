import { buildFamily, buildPerson, createTreeOf } from '@kinbough/test/support/awkward-families';
import { expect, it } from 'vitest';
import { getDayNumber } from '../dates/calendars';
import { createLocale } from '../i18n/locale';
import { listUpcomingAnniversaries } from '../overview/overview-cache';
import { getAnniversaries } from './anniversary';
import { describeAnniversaries } from './describe-anniversaries';
import { filterUpcoming } from './upcoming';

const TODAY = getDayNumber('gregorian', 2022, 12, 20);

const getBirthdays = (birth) => getAnniversaries(buildPerson('ana', '', 'f', { birth }));

it.each(['1950', 'MAR 1950', 'ABT 3 MAR 1950', 'BEF 3 MAR 1950', '31 APR 1950'])(
  '%s has no anniversary',
  (birth) => {
    expect(getBirthdays(birth)).toEqual([]);
  },
);

it('converts a French Republican date', () => {
  expect(getBirthdays('@#DFRENCH R@ 18 BRUM 8')).toMatchObject([{ y: 1799, m: 11, d: 9 }]);
});

it.each([
  ['19 DEC 1950', []],
  ['20 DEC 1950', [{ day: TODAY, yearsElapsed: 72 }]],
  ['19 JAN 1950', [{ day: TODAY + 30, yearsElapsed: 73 }]],
  ['20 JAN 1950', []],
  ['20 DEC 2022', []],
])('on 20 December 2022, a birth on %s gives %j', (birth, expected) => {
  expect(filterUpcoming(getBirthdays(birth), TODAY, 30)).toMatchObject(expected);
});

it('moves 29 February to the 28th in a common year', () => {
  const day = getDayNumber('gregorian', 2023, 2, 28);
  expect(filterUpcoming(getBirthdays('29 FEB 2000'), day, 0)).toMatchObject([{ day }]);
});

const RECORDS = [
  buildPerson('ana', 'Ana/Test', 'f', { birth: '2 JAN 1950' }),
  buildPerson('ben', 'Ben/Test', 'm', { birth: '21 DEC 1940', death: '24 DEC 2021' }),
  buildFamily(['ben', 'ana'], [], { marriage: '22 DEC 1972' }),
  buildFamily(['ben'], [], { marriage: '23 DEC 1960', divorce: '1965' }),
];

it('words the upcoming occasions, without the wedding of a divorced couple', async () => {
  const tree = await createTreeOf(RECORDS);
  const upcoming = await listUpcomingAnniversaries(tree, TODAY);
  const described = await describeAnniversaries(tree, upcoming, TODAY, createLocale());
  expect(described.map(({ names, occasion }) => `${names}: ${occasion}`)).toEqual([
    'Ben Test: Born 82 years ago',
    'Ben Test and Ana Test: Married 50 years ago',
    'Ben Test: Died 1 year ago',
    'Ana Test: Turns 73',
  ]);
});
