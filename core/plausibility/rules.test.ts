import { buildFamily, buildPerson } from '@kinbough/test/support/awkward-families';
import { expect, it } from 'vitest';
import { getDayNumber } from '../dates/calendars';
import { parseDate } from '../dates/parse-date';
import { createJob } from '../jobs/job';
import { TreeChecker } from './check-tree';

function findAll(records) {
  const checker = new TreeChecker(getDayNumber('gregorian', 2020, 6, 15));
  for (const record of records) checker.addRecord(record);
  return checker.getFindings(createJob());
}

async function findRules(records) {
  return (await findAll(records)).map(({ rule }) => rule);
}

const buildChild = (id, birth) => buildPerson(id, '', 'u', birth ? { birth } : {});

it.each([
  [{ birth: '2 JAN 1950', death: '1 JAN 1950' }, ['birthAfterDeath']],
  [{ birth: '2 JAN 1950', death: '2 JAN 1950' }, []],
  [{ birth: 'ABT 1950', death: '1949' }, []],
  [{ baptism: '1950', burial: '1940' }, ['birthAfterDeath']],
  [{ birth: '2 JAN 1950', baptism: '1 JAN 1950' }, ['baptismBeforeBirth']],
  [{ birth: '2 JAN 1950', baptism: '2 JAN 1950' }, []],
  [{ death: '2 JAN 1950', burial: '1 JAN 1950' }, ['burialBeforeDeath']],
  [{ death: '2 JAN 1950', burial: '2 JAN 1950' }, []],
  [{ birth: '5 MAY 1800', death: '5 MAY 1911' }, ['ageTooHigh']],
  [{ birth: '5 MAY 1800', death: '4 MAY 1911' }, []],
  [{ baptism: '1800', death: '1920' }, ['ageTooHigh']],
  [{ birth: '1452', burial: '2015' }, []],
  [{ birth: '1700' }, []],
  [{ residence: '31 APR 1900' }, ['invalidDay']],
  [{ residence: '30 APR 1900' }, []],
  [{ residence: 'FROM 1 JAN 1900 TO 31 JUN 1901' }, ['invalidDay']],
  [{ birth: '29 FEB 1900' }, ['invalidDay']],
  [{ birth: '29 FEB 2000' }, []],
  [{ birth: '@#DJULIAN@ 29 FEB 1700' }, []],
  [{ birth: '29 FEB 1699/00' }, []],
])('a person with %j breaks %j', async (dates, expected) => {
  expect(await findRules([buildPerson('ana', '', 'f', dates)])).toEqual(expected);
});

it.each([
  ['15 JUN 1909', ['ageTooHigh']],
  ['16 JUN 1909', []],
])('a person marked as living and born on %s breaks %j', async (birth, expected) => {
  expect(await findRules([{ ...buildChild('ana', birth), living: true }])).toEqual(expected);
});

it.each([
  ['m', { birth: '6 MAY 1900' }, '5 MAY 1900', ['parentBornAfterChild']],
  ['m', { birth: '5 MAY 1900' }, '5 MAY 1900', ['parentTooYoung']],
  ['f', { birth: '5 MAY 1900' }, '4 MAY 1912', ['parentTooYoung']],
  ['f', { birth: '5 MAY 1900' }, '5 MAY 1912', []],
  ['f', { birth: '1900' }, '1912', []],
  ['f', { baptism: '1900' }, '1901', []],
  ['f', { birth: '5 MAY 1900' }, '5 MAY 1956', ['parentTooOld']],
  ['f', { birth: '5 MAY 1900' }, '4 MAY 1956', []],
  ['m', { birth: '5 MAY 1900' }, '5 MAY 1971', ['parentTooOld']],
  ['m', { birth: '5 MAY 1900' }, '4 MAY 1971', []],
  ['u', { birth: '5 MAY 1900' }, '4 MAY 1971', []],
  ['f', { death: '5 MAY 1900' }, '6 MAY 1900', ['birthAfterMotherDeath']],
  ['f', { death: '5 MAY 1900' }, '5 MAY 1900', []],
  ['f', { death: 'AFT 1651' }, 'BEF 1660', []],
  ['m', { death: '5 MAY 1900' }, '6 MAR 1901', ['birthAfterFatherDeath']],
  ['m', { death: '5 MAY 1900' }, '5 MAR 1901', []],
])(
  'a parent of sex %s with %j and a child born %s breaks %j',
  async (sex, dates, birth, expected) => {
    const records = [
      buildPerson('parent', '', sex, dates),
      buildChild('child', birth),
      buildFamily(['parent'], ['child']),
    ];
    expect(await findRules(records)).toEqual(expected);
  },
);

it.each(['adopted', 'step', 'foster'])(
  'does not check the age of a parent whose link is %s',
  async (relation) => {
    const records = [
      buildChild('parent', '1910'),
      buildChild('child', '1900'),
      buildFamily(['parent'], [['child', relation]]),
    ];
    expect(await findRules(records)).toEqual([]);
  },
);

it.each([
  [{ birth: '5 MAY 1900' }, '4 MAY 1914', ['marriageTooYoung']],
  [{ birth: '5 MAY 1900' }, '5 MAY 1914', []],
  [{ birth: '5 MAY 1900' }, '4 MAY 1900', ['marriageBeforeBirth']],
  [{ birth: '5 MAY 1900' }, '5 MAY 1900', ['marriageTooYoung']],
  [{ death: '5 MAY 1900' }, '6 MAY 1900', ['marriageAfterDeath']],
  [{ death: '5 MAY 1900' }, '5 MAY 1900', []],
  [{}, '31 NOV 1900', ['invalidDay']],
])('a partner with %j who married on %s breaks %j', async (dates, marriage, expected) => {
  const records = [buildPerson('ana', '', 'f', dates), buildFamily(['ana'], [], { marriage })];
  expect(await findRules(records)).toEqual(expected);
});

it.each([
  ['7 JAN 1900', []],
  ['8 JAN 1900', ['siblingsTooClose']],
  ['4 SEP 1900', ['siblingsTooClose']],
  ['5 SEP 1900', []],
  ['MAR 1900', ['siblingsTooClose']],
  ['1900', []],
])('births of one mother on 5 JAN 1900 and %s break %j', async (birth, expected) => {
  const records = [
    buildPerson('mother', '', 'f'),
    buildChild('first', '5 JAN 1900'),
    buildChild('second', birth),
    buildFamily(['first-father', 'mother'], ['first']),
    buildFamily(['second-father', 'mother'], ['second']),
  ];
  expect(await findRules(records)).toEqual(expected);
});

it('does not compare the births of children who share only a father', async () => {
  const records = [
    buildPerson('father', '', 'm'),
    buildChild('first', '5 JAN 1900'),
    buildChild('second', '5 MAR 1900'),
    buildFamily(['father'], ['first', 'second']),
  ];
  expect(await findRules(records)).toEqual([]);
});

it('checks only the preferred one of alternative births', async () => {
  const person = buildPerson('ana', '', 'f', { birth: '1950', death: '1940' });
  person.events.push({ id: '3', type: 'birth', date: parseDate('1900') });
  expect(
    await findRules([{ ...person, preferredEvents: [{ id: 'birth', eventId: '3' }] }]),
  ).toEqual([]);
});

it('reports a loop once, without the descendants of its members', async () => {
  const records = [
    ...['a', 'b', 'c', 'descendant'].map((id) => buildChild(id)),
    buildFamily(['a'], ['b']),
    buildFamily(['b'], ['c']),
    buildFamily(['c'], ['a', 'descendant']),
  ];
  expect(await findAll(records)).toMatchObject([
    { rule: 'ownAncestor', personIds: ['a', 'b', 'c'] },
  ]);
});
