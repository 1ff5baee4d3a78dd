import { expect, test } from 'vitest';
import { createJob } from './job';
import { sortInSteps } from './sort-in-steps';

test.each([0, 1, 2048, 10_000])('sorts %i items like the stable built-in sort', async (length) => {
  const items = Array.from({ length }, (_, index) => ({ index, key: (index * 7919) % 101 }));
  const compareKeys = (a, b) => a.key - b.key;
  expect(await sortInSteps(items, compareKeys, createJob())).toEqual([...items].sort(compareKeys));
});
