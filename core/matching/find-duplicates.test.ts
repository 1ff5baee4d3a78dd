import { generateGedcom } from '@kinbough/dev/bench/make-tree/generate-gedcom';
import { plantDuplicates } from '@kinbough/dev/bench/make-tree/plant-duplicates';
import { loadImportedIds } from '@kinbough/dev/node/find-person';
import { importContent } from '@kinbough/dev/node/gedcom-text';
import { buildFamily, buildPerson } from '@kinbough/test/support/awkward-families';
import { commitMerge, createTreeWith } from '@kinbough/test/support/merging';
import { describe, expect, it } from 'vitest';
import { createJob } from '../jobs/job';
import { dismissPair, partitionPairs } from './dismissed-pairs';
import { findDuplicates, followMerges } from './find-duplicates';
import { findRelatedDuplicates } from './related-duplicates';

const birth = '3 MAR 1850';
const father = buildPerson('father', 'Frank/Smith', 'm');
const mother = buildPerson('mother', 'Mary/Hart', 'f');
const sharedParents = [father, mother, buildFamily(['father', 'mother'], ['a', 'b'])];

async function listPairs(records, kind = 'person') {
  return (await findDuplicates(await createTreeWith(records), kind, createJob())).map(
    ({ ids }) => ids,
  );
}

describe('two persons born on one day', () => {
  const listBornTogether = (...names) =>
    listPairs(names.map((name, index) => buildPerson('ab'[index], name, 'm', { birth })));

  it.each([
    ['John/Smith', 'Jhon/Smyth'],
    ['Jürgen/Müller', 'Juergen/Mueller'],
    ['William/Meyer', 'Bill/Maier'],
    ["Seán/O'Brien", 'Sean/OBrien'],
    ['John Henry/Smith', 'J. H./Smith'],
    ['Иван/Петров', 'Иван/Петрав'],
  ])('are listed as %s and %s', async (...names) => {
    expect(await listBornTogether(...names.slice(0, 2))).toEqual([['a', 'b']]);
  });

  it.each([
    ['John/Smith', 'Peter/Smith'],
    ['Johann Georg/Bach', 'Johann Peter/Bach'],
    ['Иван/Петров', 'Олег/Сидоров'],
    ['N.N./Unknown', 'N.N./Unknown'],
  ])('are not listed as %s and %s', async (...names) => {
    expect(await listBornTogether(...names.slice(0, 2))).toEqual([]);
  });
});

it('lists two misspelt names with the same years of birth and death', async () => {
  const dates = { birth: '1843', death: '1926' };
  const records = [
    buildPerson('a', 'John Vernou/Bouvier', 'm', dates),
    buildPerson('b', 'Joh Vernou/Bouveir', 'm', dates),
  ];
  expect(await listPairs(records)).toEqual([['a', 'b']]);
});

describe('two masked partners of one person', () => {
  const records = [
    father,
    buildPerson('a', 'Living/Smith', 'f'),
    buildPerson('b', 'Private/Smith', 'f'),
    buildPerson('child', 'Nora/Smith', 'f'),
    buildFamily(['father', 'a'], ['child']),
    buildFamily(['father', 'b'], ['child']),
  ];

  it('are not listed', async () => {
    expect(await listPairs(records)).toEqual([]);
  });

  it('are not offered after a merge', async () => {
    expect(await findRelatedDuplicates(await createTreeWith(records), 'father')).toEqual([]);
  });
});

describe('two children of one couple', () => {
  const listSiblings = ([nameA, datesA], [nameB, datesB]) =>
    listPairs([
      ...sharedParents,
      buildPerson('a', nameA, 'm', datesA),
      buildPerson('b', nameB, 'm', datesB),
    ]);

  it('are listed when one child was entered twice', async () => {
    expect(
      await listSiblings(['John/Smith', { birth }], ['Jhon/Smith', { birth: '1850' }]),
    ).toEqual([['a', 'b']]);
  });

  it.each([
    [
      'the second is named after the dead first',
      ['John/Smith', { birth: '1850', death: '2 JAN 1851' }],
      ['John/Smith', { birth: 'NOV 1851' }],
    ],
    [
      'namesakes are born a year apart',
      ['John/Smith', { birth: '1850' }],
      ['John/Smith', { birth: '1851' }],
    ],
    ['placeholders are numbered', ['Son/Smith', { birth }], ['Son_2/Smith', { birth }]],
    ['twins have rhyming names', ['Kerry/Smith', { birth }], ['Terry/Smith', { birth }]],
    [
      'twins die on the day of their birth',
      ['John/Smith', { birth, death: birth }],
      ['Paul/Smith', { birth, death: birth }],
    ],
    [
      'twins have no given names',
      ['/Smith', { birth, death: birth }],
      ['/Smith', { birth, death: birth }],
    ],
  ])('are not listed when %s', async (_title, first, second) => {
    expect(await listSiblings(first, second)).toEqual([]);
  });
});

describe('a father and a son of one name', () => {
  const death = '9 NOV 1918';

  it('are kept apart by their link', async () => {
    const records = [
      buildPerson('a', 'John/Smith', 'm', { death }),
      buildPerson('b', 'John/Smith', 'm', { death }),
    ];
    expect(await listPairs([...records, buildFamily(['a'], ['b'])])).toEqual([]);
  });

  it('are kept apart by their numbers', async () => {
    expect(
      await listPairs([
        buildPerson('a', 'Henry VII/Tudor', 'm', { death }),
        buildPerson('b', 'Henry VIII/Tudor', 'm', { death }),
      ]),
    ).toEqual([]);
  });
});

it('finds nine in ten planted duplicates, and nine in ten listed pairs are planted', async () => {
  const { gedcom, pairs: plantedPairs } = plantDuplicates(generateGedcom(3000, 41), 0.05, 41);
  const { tree } = await importContent(gedcom);
  const pairs = await findDuplicates(tree, 'person', createJob());
  const getImportedId = await loadImportedIds(
    tree,
    pairs.flatMap(({ ids }) => ids),
  );
  const plantedKeys = new Set(plantedPairs.map((ids) => ids.join()));
  const correctCount = pairs.filter(({ ids }) =>
    plantedKeys.has(ids.map(getImportedId).join()),
  ).length;
  expect(correctCount / plantedPairs.length).toBeGreaterThanOrEqual(0.9);
  expect(correctCount / pairs.length).toBeGreaterThanOrEqual(0.9);
});

it.each([
  ['York, Yorkshire, England', 'York, England', 1],
  ['Buenos Aires,,Argentina', 'Buenos Aires, Argentina', 1],
  ['York, England', 'York, Pennsylvania', 0],
  ['New York, New York, USA', 'New York, USA', 0],
])('pairs the places "%s" and "%s" %i times', async (nameA, nameB, pairCount) => {
  const places = [
    { kind: 'place', id: 'a', name: nameA },
    { kind: 'place', id: 'b', name: nameB },
  ];
  expect(await listPairs(places, 'place')).toHaveLength(pairCount);
});

describe('after a merge', () => {
  const triplicates = ['a', 'b', 'c'].map((id) => buildPerson(id, 'John/Smith', 'm', { birth }));

  it('the pairs of an earlier search name the survivor', async () => {
    const tree = await createTreeWith(triplicates);
    const pairs = await findDuplicates(tree, 'person', createJob());
    await commitMerge(tree, ['a', 'b']);
    expect(await followMerges(tree, pairs, createJob())).toMatchObject([{ ids: ['a', 'c'] }]);
  });

  it('the survivor still differs from whoever differed from the merged person', async () => {
    const tree = await createTreeWith(triplicates);
    await tree.commitEdit({ label: { textKey: 'test' }, changes: [dismissPair(['c', 'b'])] });
    await commitMerge(tree, ['a', 'b']);
    expect(
      await partitionPairs(tree, await findDuplicates(tree, 'person', createJob())),
    ).toMatchObject({ open: [], dismissed: [{ ids: ['a', 'c'] }] });
  });

  it('the doubled parents and children are offered, and other children are not', async () => {
    const tree = await createTreeWith([
      ...triplicates,
      father,
      { ...father, id: 'father2' },
      ...['Ann', 'Anne', 'Rose'].map((given) => buildPerson(given, `${given}/Smith`, 'f')),
      buildFamily(['father'], ['a']),
      buildFamily(['father2'], ['b']),
      buildFamily(['a'], ['Ann']),
      buildFamily(['b'], ['Anne', 'Rose']),
    ]);
    await commitMerge(tree, ['a', 'b']);
    expect((await findRelatedDuplicates(tree, 'a')).map(({ ids }) => ids)).toEqual([
      ['father', 'father2'],
      ['Ann', 'Anne'],
    ]);
  });
});
