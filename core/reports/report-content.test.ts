import {
  buildFamily,
  buildPerson,
  createAwkwardTree,
  createTreeOf,
  ROOT_ID,
} from '@kinbough/test/support/awkward-families';
import { buildTestReport, readReportLines } from '@kinbough/test/support/reports';
import { describe, expect, it } from 'vitest';
import texts from '../i18n/locales/en/reports.json';
import { REPORT_TYPE_IDS, REPORT_TYPES } from './catalogue';

async function readLines(familyName, type, params) {
  return readReportLines(await createAwkwardTree(familyName), type, params);
}

it.each(REPORT_TYPE_IDS)('has a text for every section or column of %s', (type) => {
  expect(REPORT_TYPES[type].parts.filter((part) => !texts.part[part])).toEqual([]);
});

it('refuses parameters of a newer format', async () => {
  await expect(readLines('adoption', 'persons', { version: 2 })).rejects.toThrow('newerVersion');
});

describe('descendancy', () => {
  const childIds = Array.from({ length: 10 }, (_, index) => `child${index + 1}`);
  const records = [
    ...[ROOT_ID, ...childIds, 'first', 'second'].map((id) => buildPerson(id, `${id}/Root`, 'm')),
    buildFamily([ROOT_ID], childIds),
    buildFamily(['child2'], ['first']),
    buildFamily(['child10'], ['second']),
  ];

  it.each([
    ['daboville', '1.2.1', '1.10.1'],
    ['henry', '121', '1A1'],
    ['modifiedHenry', '121', '1(10)1'],
    ['generation', '3', '3'],
    ['deVilliers', 'b2.c1', 'b10.c1'],
    ['meurgey', 'III-1', 'III-2'],
    ['register', 'i.', 'i.'],
    ['ngsq', '12 i.', '13 i.'],
  ])('numbers grandchildren by %s', async (numbering, firstNumber, secondNumber) => {
    const lines = await readReportLines(await createTreeOf(records), 'descendancy', { numbering });
    expect(lines).toEqual(
      expect.arrayContaining([`${firstNumber} first Root`, `${secondNumber} second Root`]),
    );
  });

  it('gives Register numbers only to children who are written up later', async () => {
    const lines = await readReportLines(await createTreeOf(records), 'descendancy', {
      numbering: 'register',
      layout: 'generations',
    });
    expect(lines).toEqual(
      expect.arrayContaining([
        'i. child1 Root',
        '2 ii. child2 Root',
        '3 x. child10 Root',
        '3. child10 Root',
      ]),
    );
  });

  it('lists the children of cousins once', async () => {
    const lines = await readLines('a cousin marriage', 'descendancy', {
      personId: 'ancestor',
      parts: ['marriage'],
      includesPlaces: false,
    });
    expect(lines.filter((line) => /Robert|see no/.test(line))).toEqual([
      '1.1.1.1 Robert Root',
      '+ Frank Root; m. 1848; see no. 1.1.1',
    ]);
  });
});

describe('lists', () => {
  it('shows the chosen columns in the chosen order, with qualifiers and labelled substitutes', async () => {
    const lines = await readLines('adoption', 'persons', {
      parts: ['deathDate', 'name', 'birthDate'],
    });
    expect(lines).toEqual(
      expect.arrayContaining([
        'bur. 1890 | Root, Frank | abt 1820',
        'bef 1900 | Miller, Mary | bap. 1825',
      ]),
    );
  });

  it('filters events by years and place', async () => {
    const params = { fromYear: 1900, toYear: 1935, placeText: 'bóston', parts: ['date', 'people'] };
    expect(await readLines('adoption', 'events', params)).toEqual([
      'bef 1900 | Mary Miller',
      '9 Nov 1930 | Robert Root',
    ]);
  });

  it('limits a list to the ancestors of a person', async () => {
    const params = { personId: 'grandfather', scope: 'ancestors', parts: ['name'] };
    expect(await readLines('a cousin marriage', 'persons', params)).toEqual([
      'Old, Agnes',
      'Root, Abel',
      'Root, George',
      'Root, Peter',
    ]);
  });

  it('ends a marriage at the first death', async () => {
    const tree = await createTreeOf([
      buildPerson(ROOT_ID, 'Ben/Test', 'm', { birth: '1 JAN 1800', death: '1 JUN 1880' }),
      buildPerson('wife', 'Ana/Test', 'f', { birth: '1 JAN 1805', death: '1 JUN 1850' }),
      buildFamily([ROOT_ID, 'wife'], [], { marriage: '1 MAY 1830' }),
    ]);
    expect(await readReportLines(tree, 'marriages', { parts: ['ages', 'yearsMarried'] })).toEqual([
      '30 & 25 | 20',
    ]);
  });

  it('groups places by country, the unknown last', async () => {
    const { blocks } = await buildTestReport(await createAwkwardTree('adoption'), 'places');
    expect(blocks.filter(({ type }) => type === 'heading').map(({ text }) => text)).toEqual([
      'United Kingdom',
      expect.stringContaining('United States'),
      'Country not known',
    ]);
  });

  it('lists only exact days as anniversaries', async () => {
    expect(await readLines('adoption', 'anniversaries')).toEqual([
      'March',
      '3 | Robert Root | Birth | 1850 | 177',
      'May',
      '1 | Clara Root | Birth | 1880 | 147',
      'November',
      '9 | Robert Root | Death | 1930 | 97',
    ]);
  });
});

describe('sources', () => {
  const person = buildPerson(ROOT_ID, 'Ana/Test', 'f', {
    birth: '1900',
    death: '1980',
    burial: '1980',
  });
  const pages = ['p. 1', 'p. 9', 'p. 1'];
  const records = [
    {
      ...person,
      events: person.events.map((event, index) => ({
        ...event,
        citations: [{ id: '1', sourceId: 'register', page: pages[index] }],
      })),
    },
    { kind: 'source', id: 'register', title: 'Register', author: 'St Mary' },
    { kind: 'source', id: 'bible', title: 'Bible' },
  ];

  it('shares a note between equal citations, and describes a source in full once', async () => {
    const lines = await readReportLines(await createTreeOf(records), 'person');
    expect(lines.slice(lines.indexOf('Source notes') + 1)).toEqual([
      '1. St Mary, Register, p. 1.',
      '2. Register, p. 9.',
    ]);
  });

  it('lists what cites each source and flags an unused one', async () => {
    expect(
      await readReportLines(await createTreeOf(records), 'sources', {
        parts: ['title', 'citedBy'],
      }),
    ).toEqual(['Bible | Not cited anywhere', 'Register | Ana Test (Birth, Death, Burial)']);
  });
});

it('names relatives nearest first in the kinship report', async () => {
  const lines = await readLines('a cousin marriage', 'kinship', {
    parts: ['relationship'],
    includesPartners: false,
  });
  expect(lines.slice(lines.indexOf('Ancestors') + 1)).toEqual([
    'Grandfather',
    'Grandmother',
    'Great-grandfather',
    'Great-grandmother',
    'Great-great-grandfather',
  ]);
});

it('keeps impossible ages out of the particularities', async () => {
  const tree = await createTreeOf([
    buildPerson(ROOT_ID, 'Ana/Test', 'f', { birth: '1 JAN 1800', death: '2 JAN 1899' }),
    buildPerson('typo', 'Ben/Test', 'm', { birth: '1 JAN 1700', death: '2 JAN 1899' }),
  ]);
  const [, ...lines] = await readReportLines(tree, 'particularities', {
    parts: ['longLifeAge'],
    longLifeAge: 99,
  });
  expect(lines).toEqual(['Lived to 99 or more', 'Ana Test | 1800–1899 | 99 years']);
});

it('gives the basis, mean, median and the standing of the chosen person in the analysis', async () => {
  const tree = await createTreeOf([
    ...[
      [ROOT_ID, 1810],
      ['second', 1815],
      ['third', 1865],
    ].map(([id, year]) =>
      buildPerson(id, 'Ana/Test', 'f', { birth: '1 JAN 1800', death: `2 JAN ${year}` }),
    ),
    buildPerson('undated', 'Ben/Test', 'm'),
  ]);
  const [, remark] = await readReportLines(tree, 'person-analysis', { parts: ['ageAtDeath'] });
  expect(remark).toBe(
    '3 persons counted, 1 left out. Mean 30, median 15. Ana Test comes under “10–19”, with 1 other.',
  );
});

it('lists the places that the map cannot plot', async () => {
  expect(await readLines('a cousin marriage', 'map', { parts: ['unplotted'] })).toEqual([
    'Places that are not on the map',
    'Nether Xyzzy <&> "Farm" | 1',
  ]);
});

it('shows the clashing values in the plausibility report', async () => {
  const tree = await createTreeOf([
    buildPerson(ROOT_ID, 'Ana/Test', 'f', { birth: '1950', death: '1940' }),
  ]);
  expect(await readReportLines(tree, 'plausibility', { parts: ['people', 'values'] })).toEqual([
    'Ana Test | Birth: 1950; Death: 1940',
  ]);
});

it('uses the birth name in every column of the plausibility report', async () => {
  const names = [
    { id: '1', type: 'married', given: 'Ana', surname: 'Lund' },
    { id: '2', type: 'birth', given: 'Ana_Maria', surname: 'Berg' },
  ];
  const tree = await createTreeOf([
    { ...buildPerson(ROOT_ID, '', 'f', { birth: '1950' }), names },
    buildPerson('child', 'Ben/Lund', 'm', { birth: '1940' }),
    buildFamily([undefined, ROOT_ID], ['child']),
  ]);
  expect(await readReportLines(tree, 'plausibility', { parts: ['people', 'values'] })).toEqual([
    'Ana Maria Berg, Ben Lund | Birth of Ana Maria Berg: 1950; Birth of Ben Lund: 1940',
  ]);
});

it('lists people with a placeholder for a surname last', async () => {
  const tree = await createTreeOf([
    buildPerson('a', 'Ana/_____', 'f'),
    buildPerson('b', 'Ben/Young', 'm'),
  ]);
  expect((await readReportLines(tree, 'persons')).join()).toMatch(/Ben.*Ana/);
});

it('prints the underscores that join the words of a name as spaces', async () => {
  const tree = await createTreeOf([buildPerson(ROOT_ID, 'Edward_VII/Wettin', 'm')]);
  expect(await readReportLines(tree, 'descendancy')).toContain('1 Edward VII Wettin');
});
