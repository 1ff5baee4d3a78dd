import chunk from 'lodash/chunk';
import type { Job } from './job';

const RUN_LENGTH = 2048;

async function mergeRuns<Item>(
  first: Item[],
  second: Item[],
  compare: (a: Item, b: Item) => number,
  job: Job,
): Promise<Item[]> {
  const merged: Item[] = [];
  let [firstIndex, secondIndex] = [0, 0];
  while (firstIndex < first.length && secondIndex < second.length) {
    merged.push(
      compare(first[firstIndex], second[secondIndex]) <= 0
        ? first[firstIndex++]
        : second[secondIndex++],
    );
    if (merged.length % RUN_LENGTH === 0) await job.reportProgress(1);
  }
  return merged.concat(first.slice(firstIndex), second.slice(secondIndex));
}

/** Returns a stably sorted copy of `items`, yielding to the screen while it sorts. */
export async function sortInSteps<Item>(
  items: readonly Item[],
  compare: (a: Item, b: Item) => number,
  job: Job,
): Promise<Item[]> {
  let runs = chunk(items, RUN_LENGTH);
  for (const [index, run] of runs.entries()) {
    run.sort(compare);
    await job.reportProgress(index / runs.length);
  }
  while (runs.length > 1) {
    const mergedRuns: Item[][] = [];
    for (const [first, second = []] of chunk(runs, 2))
      mergedRuns.push(await mergeRuns(first, second, compare, job));
    runs = mergedRuns;
  }
  return runs[0] ?? [];
}
