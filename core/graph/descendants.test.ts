import { createAwkwardTree, ROOT_ID } from '@kinbough/test/support/awkward-families';
import { expect, test } from 'vitest';
import { listDescendants } from './descendants';

async function loadDescendants(familyName, rootId, options = {}) {
  const graph = await (await createAwkwardTree(familyName)).getGraph();
  return listDescendants(graph, rootId, { generations: Infinity, line: 'both', ...options });
}

test('ranks children across the unions of their parent', async () => {
  const descendants = await loadDescendants('half-siblings', 'father', { generations: 2 });
  expect(descendants.slice(1).map(({ rank, person }) => `${rank} ${person.id}`)).toEqual([
    '1 root',
    '2 sister',
    '3 paternal-half',
  ]);
});

test('lists the children of married cousins under the first cousin only', async () => {
  const descendants = await loadDescendants('a cousin marriage', 'ancestor');
  const [union] = descendants.find(({ person }) => person.id === 'mother').unions;
  expect(union).toMatchObject({ children: [], repeatOf: { person: { id: 'father' } } });
});

test('leaves a child who was adopted away off the legal line', async () => {
  expect(await loadDescendants('adoption', 'father', { line: 'legal' })).toHaveLength(1);
});

test('terminates on a loop', async () => {
  const descendants = await loadDescendants('a loop', ROOT_ID);
  expect(descendants.filter(({ repeatOf }) => repeatOf)).toHaveLength(2);
});
