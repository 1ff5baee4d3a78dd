import type { Job } from '../jobs/job';
import type { Family } from '../model/family';
import type { Person } from '../model/person';
import type { TreeReader } from './tree-reader';

/** Passes every person, then every family, to `visitRecord`, and reports progress between pages. */
export async function scanEventOwners(
  reader: TreeReader,
  job: Job,
  visitRecord: (record: Person | Family) => void,
): Promise<void> {
  const totalCount = (await reader.countRecords('person')) + (await reader.countRecords('family'));
  let visitedCount = 0;
  for (const kind of ['person', 'family'] as const) {
    for await (const page of reader.readPages(kind)) {
      for (const record of page) visitRecord(record);
      visitedCount += page.length;
      await job.reportProgress(visitedCount / Math.max(totalCount, visitedCount, 1));
    }
  }
}
