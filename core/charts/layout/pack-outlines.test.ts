import { CHART_OPTIONS } from '@kinbough/test/support/charts';
import * as fc from 'fast-check';
import range from 'lodash/range';
import { expect, test } from 'vitest';
import { packOutlines } from './pack-outlines';

const { job } = CHART_OPTIONS;

/** Each of `rows` is the left edge and the length of one interval. */
function createOutline(rows) {
  return {
    rows: rows.map(([left, length]) => [{ left, right: left + length }]),
    width: Math.max(...rows.map(([left, length]) => left + length)),
  };
}

function listCells({ rows }, { x, rowIndex }) {
  return rows.flatMap(([{ left, right }], index) =>
    range(x + left, x + right).map((column) => `${column},${rowIndex + index}`),
  );
}

test('puts a small outline into the free corner of a larger one', async () => {
  const outlines = [
    createOutline([
      [0, 4],
      [0, 10],
    ]),
    createOutline([[0, 6]]),
  ];
  const { positions } = await packOutlines(outlines, 10, job);
  expect(positions[1]).toEqual({ x: 4, rowIndex: 0 });
});

test('passes over a hole that is too narrow and fills a later one', async () => {
  const intervals = [0, 3, 8].map((left) => ({ left, right: left + 1 }));
  const outlines = [{ rows: [intervals], width: 9 }, createOutline([[0, 4]])];
  const { positions } = await packOutlines(outlines, 20, job);
  expect(positions[1]).toEqual({ x: 4, rowIndex: 0 });
});

test('never lets outlines overlap', async () => {
  const row = fc.tuple(fc.nat(6), fc.integer({ min: 1, max: 6 }));
  const outline = fc.array(row, { minLength: 1, maxLength: 4 }).map(createOutline);
  await fc.assert(
    fc.asyncProperty(fc.array(outline), async (outlines) => {
      const { positions } = await packOutlines(outlines, 20, job);
      const cells = positions.flatMap((position, index) => listCells(outlines[index], position));
      expect(new Set(cells).size).toBe(cells.length);
    }),
  );
});
