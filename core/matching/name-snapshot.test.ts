import { buildPerson } from '@kinbough/test/support/awkward-families';
import { createTreeWith } from '@kinbough/test/support/merging';
import sortBy from 'lodash/sortBy';
import { expect, it } from 'vitest';
import { createJob } from '../jobs/job';
import { NameSnapshot } from './name-snapshot';

const tree = await createTreeWith([
  buildPerson('john', 'John/Smith', 'm', { birth: '3 MAR 1850' }),
  buildPerson('undatedAnn', 'Ann/Goldsmith', 'f'),
  buildPerson('elderTom', 'Tom/Smith', 'm', { birth: '1820' }),
  buildPerson('ana', 'Ana/García López', 'f', { birth: '1852' }),
  buildPerson('luis', 'Luis/García', 'm'),
]);
const snapshot = await NameSnapshot.load(tree, createJob());

it.each([[['smith']], [['smith', 'goldsmith']], [['garcia lopez']], [['nobody']], [[]]])(
  'finds the same names as the database for %j',
  async (texts) => {
    const expected = await tree.names.findNames(texts);
    expect(sortBy(await snapshot.findNames(texts), 'id')).toEqual(sortBy(expected, 'id'));
  },
);

it('finds only persons who are undated or born within the range', async () => {
  const [{ birthDay }] = await tree.names.findNames(['john']);
  const names = await snapshot.findNames(['smith'], [birthDay, birthDay]);
  expect(names.map(({ id }) => id).sort()).toEqual(['john', 'undatedAnn']);
});
