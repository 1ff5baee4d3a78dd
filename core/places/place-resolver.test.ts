import { expect, it } from 'vitest';
import { createTreeWith } from '../../test/support/edited-trees';
import { PlaceResolver, suggestPlaces } from './place-resolver';

const tree = await createTreeWith([
  { kind: 'place', id: 'munster', name: 'Münster, Germany' },
  { kind: 'place', id: 'wroclaw', name: 'Wrocław', altNames: [{ id: '1', name: 'Breslau' }] },
  { kind: 'place', id: 'cathedral', name: 'Cathedral, Wrocław' },
  { kind: 'place', id: 'newport1', name: 'Newport' },
  { kind: 'place', id: 'newport2', name: 'Newport' },
]);

it.each([
  ['ignores case and spacing', { name: ' münster,germany' }, 'munster'],
  ['finds a place by its alternative name', { name: 'Breslau' }, 'wroclaw'],
  ['keeps the chosen one of two namesakes', { name: 'Newport', placeId: 'newport2' }, 'newport2'],
  [
    'falls back to the name when the chosen place is gone',
    { name: 'Wrocław', placeId: 'gone' },
    'wroclaw',
  ],
  ['gives no place for an empty field', { name: ' ' }, undefined],
])('%s', async (_title, value, expectedId) => {
  const resolver = new PlaceResolver(tree);
  expect(await resolver.resolvePlace(value)).toBe(expectedId);
  expect(resolver.changes).toEqual([]);
});

it('suggests places that start with the typed text first', async () => {
  expect(await suggestPlaces(tree, 'wroc')).toMatchObject([{ id: 'wroclaw' }, { id: 'cathedral' }]);
});

it('tells names apart by their accents', async () => {
  expect(await new PlaceResolver(tree).resolvePlace({ name: 'Munster, Germany' })).not.toBe(
    'munster',
  );
});

it('creates a new place once for all the events of an edit', async () => {
  const resolver = new PlaceResolver(tree);
  const [firstId, secondId] = await Promise.all(
    ['York', 'york'].map((name) => resolver.resolvePlace({ name })),
  );
  expect(secondId).toBe(firstId);
  expect(resolver.changes).toMatchObject([{ id: firstId, fields: { name: 'York' } }]);
});
