import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { describeFamilies } from '@kinbough/test/support/households';
import { convertCsv } from '@kinbough/test/support/spreadsheets';
import { LANGUAGES } from '../i18n/languages';
import { createLocale } from '../i18n/locale';
import { UserError } from '../i18n/user-error';
import { getMemberIds } from '../model/family';
import { buildTemplate } from './template';

async function convertPerson(text, layoutChanges = {}) {
  return (await convertCsv(text, layoutChanges)).persons[0];
}

it.each(LANGUAGES)('reads the whole template in %s', async (language) => {
  const { persons, families, problems } = await convertCsv(buildTemplate(createLocale(language)));
  expect(problems).toEqual([]);
  expect(persons.map(({ sex, notes }) => [sex, notes])).toEqual([
    ['m', undefined],
    ['f', undefined],
    ['f', undefined],
  ]);
  expect(families).toMatchObject([
    { children: [{ childId: persons[2].id }], events: [{ date: { y: 1875, m: 6, d: 2 } }] },
  ]);
});

describe('the date "ab 1850"', () => {
  it.each(['birthDate', 'baptismDate', 'deathDate', 'burialDate'])(
    'means "from" under the German heading of %s',
    async (field) => {
      const heading = createLocale('de').t(`intake:field.${field}`);
      const { events } = await convertPerson(`Name;${heading}\nHans;ab 1850`);
      expect(events[0].date).toMatchObject({ qualifier: 'from', y: 1850 });
    },
  );

  it('is reported under an English heading', async () => {
    const { problems } = await convertCsv('Name;Born\nHans;ab 1850');
    expect(problems).toMatchObject([{ kind: 'unreadableDate' }]);
  });
});

describe('cells', () => {
  it.each([
    ['Hart, John Henry Jr', { given: 'John Henry', surname: 'Hart', suffix: 'Jr' }],
    ['Ana /Ruiz Soto/', { given: 'Ana', surname: 'Ruiz Soto' }],
    ['Jan van der Berg', { given: 'Jan', surname: 'van der Berg' }],
  ])('splits the name %s', async (name, expected) => {
    expect((await convertPerson(`Name;Born\n${name};`)).names).toMatchObject([expected]);
  });

  it('keeps an unknown column as a note', async () => {
    expect((await convertPerson('Name,Regiment\nTom,5th Foot')).notes).toMatchObject([
      { text: 'Regiment: 5th Foot' },
    ]);
  });

  it('hides a row that is marked private', async () => {
    const { persons } = await convertCsv('Name,Private\nTom,x\nAnn,No\nSue,');
    expect(persons.map(({ hiddenFromExport }) => hiddenFromExport)).toEqual([
      true,
      undefined,
      undefined,
    ]);
  });

  it('makes no person of a closing total', async () => {
    expect((await convertCsv('Name,Age\nTom,40\nTotal,40')).persons).toHaveLength(1);
  });

  it('reads M beside H as female', async () => {
    expect((await convertPerson('Nombre,Sexo\nAna,M\nJuan,H')).sex).toBe('f');
  });

  it('reports and omits rows without a name or with shifted cells', async () => {
    expect(await convertCsv('Name,Born\nTom,1900\n\n,1901\nHart, Ann,1902')).toMatchObject({
      persons: [{ names: [{ given: 'Tom' }] }],
      problems: [
        { kind: 'noName', line: 4 },
        { kind: 'extraCells', line: 5 },
      ],
    });
  });
});

describe('dates', () => {
  it.each([
    '14 Mar 1850',
    'March 14, 1850',
    '14. März 1850',
    '14/03/1850',
    '3/14/1850',
    '1850-03-14 00:00:00',
    '18500314',
  ])('reads %s', async (text) => {
    expect((await convertPerson(`Name;Born\nTom;${text}`)).events[0].date).toMatchObject({
      y: 1850,
      m: 3,
      d: 14,
    });
  });

  it.each(['', 'Ann,13/04/1901\nSue,04/13/1901'])(
    'names an ambiguous date that %j does not settle',
    async (otherRows) => {
      await expect(convertCsv(`Name,Born\nTom,03/04/1901\n${otherRows}`)).rejects.toMatchObject({
        params: { row: 2, text: '03/04/1901', dayFirst: '3 Apr 1901', monthFirst: '4 Mar 1901' },
      });
    },
  );

  it.each(['1.820', '1,820', '1 820', '1820.0', '１８２０'])('reads %s as a year', async (text) => {
    expect((await convertPerson(`Name;Born\nTom;${text}`)).events[0].date.y).toBe(1820);
  });

  it('takes the order that the other dates prove', async () => {
    expect(
      (await convertPerson('Name,Born,Died\nTom,03/04/1901,12/25/1970')).events[0].date.m,
    ).toBe(3);
  });

  it('takes the order that the user chose', async () => {
    expect(
      (await convertPerson('Name,Born\nTom,03/04/1901', { dateOrder: 'dmy' })).events[0].date.m,
    ).toBe(4);
  });

  it.each([
    ['3-Apr-01', 'shortYear'],
    ['14/3/01', 'shortYear'],
    ['4523', 'futureDate'],
    ['98336', 'futureDate'],
    ['Easter 18x0', 'unreadableDate'],
  ])('keeps %s as text and reports %s', async (raw, kind) => {
    const { persons, problems } = await convertCsv(`Name,Born\nTom,${raw}`, {
      numberReading: 'years',
    });
    expect(persons[0].events[0].date).toEqual({ qualifier: 'exact', raw });
    expect(problems).toMatchObject([{ kind, line: 2 }]);
  });

  it.each(['31/02/1870', '29 Feb 1900', '1870-04-31'])(
    'reports the invalid day of %s',
    async (cell) => {
      const { problems } = await convertCsv(`Name,Born\nTom,${cell}`);
      expect(problems).toMatchObject([{ kind: 'invalidDay', line: 2, text: cell }]);
    },
  );

  it.each([
    ['18336 4523 -18260', undefined, ['1950-03-14', '1912-05-19', '1850-01-01']],
    ['1850 18336', 'years', ['1850', '1950-03-14']],
    ['1850 18336', 'days', ['1905-01-23', '1950-03-14']],
    ['1850 1901', undefined, ['1850', '1901']],
  ])('reads the numbers %s with the reading %s', async (numbers, numberReading, expected) => {
    const rows = numbers.split(' ').map((number) => `Tom,${number}`);
    const { persons } = await convertCsv(['Name,Born', ...rows].join('\n'), { numberReading });
    expect(persons.map(({ events }) => events[0].date.raw)).toEqual(expected);
  });

  it.each([
    ['a year beside a serial date', 'Tom,1850\nAnn,4523', '23 Jan 1905'],
    ['a Hebrew year', 'Tom,5620', '21 May 1915'],
  ])('asks how to read a number that can be %s', async (_title, rows, date) => {
    await expect(convertCsv(`Name,Born\n${rows}`)).rejects.toMatchObject({
      textKey: 'intake:errors.ambiguousNumber',
      params: { row: 2, date },
    });
  });

  it('does not take one mistyped year among full dates for a serial date', async () => {
    const { problems } = await convertCsv(`Name,Born\n${'Tom,3 May 1850\n'.repeat(20)}Ann,18500`);
    expect(problems).toMatchObject([{ kind: 'futureDate' }]);
  });

  it('does not take one mistyped year for a serial date', async () => {
    const { problems } = await convertCsv(`Name,Born\n${'Tom,1850\n'.repeat(20)}Ann,18500`);
    expect(problems).toMatchObject([{ kind: 'futureDate' }]);
  });

  it.each(['living,', '-,-', 'N/A,N/A', '0,0', '?,?', '0000-00-00,unknown', ',Living'])(
    'makes no death of %s',
    async (cells) => {
      expect((await convertPerson(`Name,Died,Place of death\nTom,${cells}`)).events).toEqual([]);
    },
  );
});

describe('relatives', () => {
  const HEADINGS = 'ID,Name,Born,Father,Mother,Spouse,Married';
  const TWO_JOHNS = ['1,John Hart,1820', '2,John Hart,1850'];
  const convertRows = (rows) => convertCsv([HEADINGS, ...rows].join('\n'));

  it.each([
    [
      'by ID and by name',
      ['3,Ann,,1,COLE Mary', '1,John Hart', '2,Mary Cole'],
      ['John + Mary: Ann'],
    ],
    [
      'without a row',
      ['1,Ann,,John Hart,Mary', '2,Tom,,John Hart,Mary'],
      ['John + Mary: Ann, Tom'],
    ],
    [
      'as both spouse and parent',
      ['1,John,,,,Mary Cole', '2,Ann,,1,Mary Cole'],
      ['John + Mary: Ann'],
    ],
    [
      'by a married name',
      ['1,John Hart,,,,2', '2,Mary Cole', '3,Ann,,1,Mary Hart', '4,Tom,,1,Mary'],
      ['John + Mary: Ann, Tom'],
    ],
    ['as none', ['1,Ann,,,,none'], []],
    ['in a list', ['1,John,,,,Mary; Eve'], ['John + Eve:', 'John + Mary:']],
    ['as unknown', ['1,Ann,,unknown,?', '2,Tom,,unknown,0'], []],
  ])('links relatives named %s', async (_name, rows, expected) => {
    expect(describeFamilies(await convertRows(rows))).toEqual(expected);
  });

  it('names an ambiguous parent, and keeps the name as a note', async () => {
    const { persons, families, problems } = await convertRows([
      ...TWO_JOHNS,
      '3,Ann,1875,John Hart',
    ]);
    expect(families).toEqual([]);
    expect(problems).toMatchObject([{ kind: 'ambiguousRelative', line: 4, rows: '2, 3' }]);
    expect(persons[2].notes).toMatchObject([{ text: 'Father: John Hart' }]);
  });

  it.each(['3,Ann,1875,John Hart (1820)', '3,Ann,1848,John Hart'])(
    'tells namesakes apart in %s',
    async (row) => {
      const { persons, families } = await convertRows([...TWO_JOHNS, row]);
      expect(families).toMatchObject([{ partner1Id: persons[0].id }]);
    },
  );

  it.each([
    [['1,Ann,,9'], ['unknownRelative']],
    [['1,Ann,,#REF!'], ['unknownRelative']],
    [['1,Ann,1800,John Hart', '2,John Hart,1850'], ['impossibleRelative']],
    [
      ['1,Tom,,2', '2,John,,1'],
      ['ownAncestor', 'ownAncestor'],
    ],
    [
      ['1,Tom', '1,John', '2,Ann,,1'],
      ['duplicateId', 'ambiguousRelative'],
    ],
  ])('links nobody in %j', async (rows, expectedKinds) => {
    const { families, problems } = await convertRows(rows);
    expect([families, problems.map(({ kind }) => kind)]).toEqual([[], expectedKinds]);
  });

  it('finds a name that has another kind of apostrophe', async () => {
    expect((await convertRows(["1,Tom O'Hara", '2,Ann,,Tom O’Hara'])).persons).toHaveLength(2);
  });

  it('makes one marriage of what both spouses state', async () => {
    const { families } = await convertRows(['1,John,,,,2,2 Jun 1875', '2,Mary,,,,1,1875-06-02']);
    expect(families).toMatchObject([{ type: 'married', events: [{ date: { y: 1875 } }] }]);
  });

  it('accounts for every row and makes sound families of any cells', async () => {
    const cell = fc.constantFrom('', '', '1', '2', '3', 'Ann', 'Tom Hart', 'Ann; 2', '1850', '?');
    const rowLists = fc.array(
      fc.array(cell, { minLength: 2, maxLength: 8 }).filter((row) => row.some(Boolean)),
    );
    await fc.assert(
      fc.asyncProperty(rowLists, async (rows) => {
        const { persons, namedPersonCount, families, problems } = await convertRows([
          '9,Eve',
          Papa.unparse(rows),
        ]);
        const omittedRows = problems.filter(({ personId }) => !personId);
        expect(persons.length - namedPersonCount + omittedRows.length).toBe(rows.length + 1);
        for (const memberIds of families.map(getMemberIds))
          expect(persons.filter(({ id }) => memberIds.includes(id))).toHaveLength(memberIds.length);
      }),
    );
  });
});

it('refuses arbitrary text only with a UserError', async () => {
  await fc.assert(
    fc.asyncProperty(fc.constantFrom('', 'Name,Born,Father\n'), fc.string(), (headings, text) =>
      convertCsv(headings + text).then(
        ({ persons }) => persons.length > 0,
        (error) => error instanceof UserError,
      ),
    ),
  );
});
