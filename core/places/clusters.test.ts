import { expect, it } from 'vitest';
import { clusterPoints } from './clusters';

const getSizes = (clusters) => clusters.map(({ items }) => items.length);

it('merges close points across a cell boundary', () => {
  expect(
    getSizes(
      clusterPoints(
        [
          { x: 9, y: -1 },
          { x: 11, y: 1 },
        ],
        10,
      ),
    ),
  ).toEqual([2]);
});

it('keeps distant points of one cell apart', () => {
  expect(
    getSizes(
      clusterPoints(
        [
          { x: 0, y: 0 },
          { x: 9, y: 9 },
        ],
        10,
      ),
    ),
  ).toEqual([1, 1]);
});
