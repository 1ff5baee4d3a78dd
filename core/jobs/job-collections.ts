import type { Job } from './job';
import { sortInSteps } from './sort-in-steps';

/** Calls `visitItem` for each of `items`, yielding and reporting progress on the way. */
export async function forEachInJob<Item>(
  items: readonly Item[],
  job: Job,
  visitItem: (item: Item, index: number) => void,
): Promise<void> {
  for (let index = 0; index < items.length; index++) {
    visitItem(items[index], index);
    if (job.shouldYield()) await job.reportProgress(index / items.length);
  }
}

export async function mapInJob<Item, Result>(
  items: readonly Item[],
  job: Job,
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachInJob(items, job, (item, index) => results.push(mapItem(item, index)));
  return results;
}

/** Returns `items` in the order of their `sortKey`. Equal items keep their order. */
export function sortInJob<Item extends { sortKey: string | number }>(
  items: readonly Item[],
  job: Job,
): Promise<Item[]> {
  return sortInSteps(
    items,
    (a, b) => Number(a.sortKey > b.sortKey) - Number(a.sortKey < b.sortKey),
    job,
  );
}
