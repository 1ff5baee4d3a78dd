import {
  AWKWARD_FAMILY_NAMES,
  buildFamily,
  buildPerson,
  createAwkwardTree,
  createTreeOf,
} from '@kinbough/test/support/awkward-families';
import * as fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import { expect, it } from 'vitest';
import { intersectsRect } from '../paper/geometry';
import { buildConnectors } from './connectors';
import { layOutLayers } from './layout-layers';
import { layOutTree } from './layout-tree';
import { loadNeighborhood } from './neighborhood';

const findOverlaps = (cards) =>
  cards.filter((card) => cards.some((other) => other !== card && intersectsRect(card, other)));

const getRow = ({ cards }, generation) =>
  sortBy(
    cards.filter((card) => card.generation === generation),
    'x',
  ).map(({ personId }) => personId);

async function loadFamily(personIds, families) {
  const persons = personIds.map((id) => buildPerson(id, `${id}/Test`, 'u'));
  return loadNeighborhood(await createTreeOf([...persons, ...families]), personIds[0]);
}

it.each(AWKWARD_FAMILY_NAMES)(
  'lets no cards overlap for %s, whoever is the focus',
  async (name) => {
    const tree = await createAwkwardTree(name);
    for (const personId of (await tree.getGraph()).persons.keys()) {
      expect(findOverlaps(layOutTree(await loadNeighborhood(tree, personId)).cards)).toEqual([]);
    }
  },
);

it('lets no cards overlap in randomly linked families, loops included', async () => {
  const personIds = [...'abcdefgh'];
  const person = fc.constantFrom(...personIds);
  const family = fc.tuple(
    fc.tuple(person, fc.option(person, { nil: undefined })),
    fc.subarray(personIds, { maxLength: 3 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(family, { maxLength: 7 }), async (families) => {
      const neighborhood = await loadFamily(
        personIds,
        families.map((members, index) => ({ ...buildFamily(...members), id: `f${index}` })),
      );
      expect(findOverlaps(layOutTree(neighborhood).cards)).toEqual([]);
    }),
  );
});

it('puts siblings in birth order and half-siblings on the side of the shared parent', async () => {
  const neighborhood = await loadFamily(
    ['me', 'father', 'mother', 'older', 'younger', 'paternal', 'maternal'],
    [
      buildFamily(['father', 'mother'], ['older', 'me', 'younger']),
      buildFamily(['father', undefined], ['paternal']),
      buildFamily([undefined, 'mother'], ['maternal']),
    ],
  );
  expect(getRow(layOutTree(neighborhood), 0)).toEqual([
    'paternal',
    'older',
    'me',
    'younger',
    'maternal',
  ]);
});

it('keeps the children of each union on the side of that partner', async () => {
  const layout = layOutTree(
    await loadFamily(
      ['me', 'first', 'second', 'firstChild', 'secondChild'],
      [
        buildFamily(['me', 'second'], ['secondChild'], { marriage: '1910' }),
        buildFamily(['me', 'first'], ['firstChild'], { marriage: '1900' }),
      ],
    ),
  );
  expect([getRow(layout, 0), getRow(layout, 1)]).toEqual([
    ['first', 'me', 'second'],
    ['firstChild', 'secondChild'],
  ]);
});

it('draws an adoption with no solid line', async () => {
  const neighborhood = await loadFamily(
    ['me', 'father'],
    [buildFamily(['father', undefined], [['me', 'adopted']])],
  );
  const connectors = buildConnectors(neighborhood.graph, layOutTree(neighborhood).unions);
  expect(connectors).toEqual({ birth: '', partners: '', nonBirth: expect.stringMatching(/^M/) });
});

it('shows a shared ancestor once in the 3D tree', async () => {
  const neighborhood = await loadFamily(
    ['me', 'father', 'mother', 'ancestor'],
    [
      buildFamily(['father', 'mother'], ['me']),
      buildFamily(['ancestor', undefined], ['father', 'mother']),
    ],
  );
  expect(
    layOutLayers(neighborhood).nodes.filter(({ personId }) => personId === 'ancestor'),
  ).toHaveLength(1);
});

it.each([
  [20, 20],
  [21, 0],
])('of %i grandchildren, draws %i', async (grandchildCount, expectedCount) => {
  const grandchildIds = times(grandchildCount, (index) => `grandchild${index}`);
  const neighborhood = await loadFamily(
    ['focus', 'child', ...grandchildIds],
    [buildFamily(['focus'], ['child']), buildFamily(['child'], grandchildIds)],
  );
  expect(getRow(layOutTree(neighborhood), 2)).toHaveLength(expectedCount);
});

it('keeps the parents’ layer in position when the children’s ring grows', async () => {
  async function getParentY(childCount) {
    const childIds = times(childCount, (index) => `child${index}`);
    const neighborhood = await loadFamily(
      ['focus', 'parent', ...childIds],
      [buildFamily(['parent'], ['focus']), buildFamily(['focus'], childIds)],
    );
    return layOutLayers(neighborhood).nodes.find(({ personId }) => personId === 'parent').y;
  }
  expect(await getParentY(40)).toBe(await getParentY(1));
});
