import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createTreeWith } from '@kinbough/test/support/edited-trees';
import {
  buildRow,
  describeFamilies,
  findPerson,
  readPersonsAndFamilies,
  saveHousehold,
} from '@kinbough/test/support/households';
import { RECORD_ROLES } from './roles';
import { listLinkOptions } from './row-links';

const JOHN = buildRow('head', 'John', { sex: 'm', age: '50' });
const MARY = buildRow('wife', 'Mary', { age: '30' });
const ANN = buildRow('daughter', 'Ann');

async function saveAndDescribe(rows, tree = undefined, fields = {}) {
  tree ??= await createTreeWith([]);
  await saveHousehold(tree, rows, fields);
  return describeFamilies(await readPersonsAndFamilies(tree));
}

/** Saves `firstRows`, then `secondRows` with everyone matched whom the first record named. */
async function saveTwoRecords(firstRows, secondRows) {
  const tree = await createTreeWith([]);
  await saveHousehold(tree, firstRows);
  const matchedRows = [];
  for (const row of secondRows)
    matchedRows.push({ ...row, personId: (await findPerson(tree, row.given))?.id });
  return saveAndDescribe(matchedRows, tree);
}

it.each([
  ['a child of the couple', [MARY, ANN], ['John + Mary: Ann']],
  ['a child too old for the wife', [MARY, { ...ANN, age: '22' }], ['John + Mary:', 'John: Ann']],
  ['a stepchild', [MARY, buildRow('stepson', 'Tom')], ['John + Mary: Tom (step/birth)']],
  [
    'an adopted child',
    [MARY, buildRow('adoptedSon', 'Tom')],
    ['John + Mary: Tom (adopted/adopted)'],
  ],
  [
    'a child beside two wives',
    [MARY, buildRow('wife', 'Eve'), ANN],
    ['John + Eve:', 'John + Mary:', 'John: Ann'],
  ],
  ['a mother-in-law', [MARY, buildRow('motherInLaw', 'Eve')], ['Eve: Mary', 'John + Mary:']],
  [
    'a sibling and parents',
    [buildRow('sister', 'Sue'), buildRow('mother', 'Eve'), buildRow('father', 'Tom')],
    ['Tom + Eve: John, Sue'],
  ],
  ['a grandchild, whose parent is not stated', [ANN, buildRow('grandson', 'Tom')], ['John: Ann']],
  ['a servant', [buildRow('servant', 'Sue')], []],
])('links what a census states about %s', async (_name, rows, expected) => {
  expect(await saveAndDescribe([JOHN, ...rows])).toEqual(expected);
});

it('links a grandchild to the parent that the user chose', async () => {
  const grandson = buildRow('grandson', 'Tom');
  const [{ key }] = listLinkOptions(grandson, [JOHN, ANN, grandson]);
  expect(await saveAndDescribe([JOHN, ANN, { ...grandson, linkKey: key }])).toEqual([
    'Ann: Tom',
    'John: Ann',
  ]);
});

it('links the parents of a bride and a groom', async () => {
  const rows = [
    buildRow('groom', 'John'),
    buildRow('bride', 'Mary'),
    buildRow('groomFather', 'Tom'),
    buildRow('brideMother', 'Eve'),
  ];
  expect(await saveAndDescribe(rows, undefined, { recordType: 'marriage' })).toEqual([
    'Eve: Mary',
    'John + Mary:',
    'Tom: John',
  ]);
});

it('leaves a child with its known mother when the head has a later wife', async () => {
  expect(await saveTwoRecords([JOHN, MARY, ANN], [JOHN, buildRow('wife', 'Eve'), ANN])).toEqual([
    'John + Eve:',
    'John + Mary: Ann',
  ]);
});

it('gives a mother only to the children that the record names', async () => {
  expect(await saveTwoRecords([JOHN, ANN, buildRow('son', 'Tom')], [JOHN, MARY, ANN])).toEqual([
    'John + Mary: Ann',
    'John: Tom',
  ]);
});

it('gives a widow only the children that the record names', async () => {
  const widow = buildRow('head', 'Mary', { sex: 'f' });
  expect(await saveTwoRecords([JOHN, ANN, buildRow('son', 'Tom')], [widow, ANN])).toEqual([
    'John + Mary: Ann',
    'John: Tom',
  ]);
});

it('does not make a second father the partner of the first', async () => {
  expect(await saveTwoRecords([JOHN, ANN], [buildRow('head', 'Jon', { sex: 'm' }), ANN])).toEqual([
    'John: Ann',
    'Jon: Ann',
  ]);
});

it('adds no link when any household is entered again', async () => {
  const roleLists = fc.shuffledSubarray(RECORD_ROLES.census.slice(1), { maxLength: 9 });
  await fc.assert(
    fc.asyncProperty(roleLists, async (roles) => {
      const rows = [JOHN, ...roles.map((role) => buildRow(role, role))];
      expect(await saveTwoRecords(rows, rows)).toEqual(await saveAndDescribe(rows));
    }),
    { numRuns: 15 },
  );
});
