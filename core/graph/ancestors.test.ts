import { createAwkwardTree, ROOT_ID } from '@kinbough/test/support/awkward-families';
import { expect, test } from 'vitest';
import { listAncestors } from './ancestors';

async function describeAncestors(familyName, options = {}) {
  const graph = await (await createAwkwardTree(familyName)).getGraph();
  return listAncestors(graph, ROOT_ID, { generations: 10, line: 'both', ...options }).map(
    ({ number, person, repeatOf }) =>
      `${number} ${person.id}${repeatOf ? ` = ${repeatOf.number}` : ''}`,
  );
}

test('numbers ancestors and lists a repeated branch once', async () => {
  expect(await describeAncestors('a cousin marriage')).toEqual([
    '1 root',
    '2 father',
    '3 mother',
    '4 grandfather',
    '7 grandmother',
    '8 ancestor',
    '9 ancestress',
    '14 ancestor = 8',
    '15 ancestress = 9',
    '16 progenitor',
  ]);
});

test('expands a repeated branch on request', async () => {
  expect(await describeAncestors('a cousin marriage', { expandsRepeats: true })).toContain(
    '28 progenitor = 16',
  );
});

test.each([
  ['birth', ['2 father', '3 mother']],
  ['legal', ['2 adoptive-father', '3 adoptive-mother']],
  ['both', ['2 father', '3 mother', '2 adoptive-father', '3 adoptive-mother']],
])('follows the %s line', async (line, expected) => {
  expect(await describeAncestors('adoption', { line })).toEqual(['1 root', ...expected]);
});

test('numbers same-sex parents in partner order', async () => {
  expect(await describeAncestors('a same-sex couple')).toEqual([
    '1 root',
    '2 mother',
    '3 second-mother',
  ]);
});

test('terminates on a loop', async () => {
  expect(await describeAncestors('a loop', { generations: Infinity })).toHaveLength(5);
});
