import type { Job } from '../jobs/job';
import { forEachInJob } from '../jobs/job-collections';
import type { Family } from '../model/family';
import type { Person } from '../model/person';
import type { TreeReader } from './tree-reader';

/** Passes every person, then every family, to `visitRecord`, and reports progress. */
export async function scanEventOwners(
  reader: TreeReader,
  job: Job,
  visitRecord: (record: Person | Family) => void,
): Promise<void> {
  const totalCount = (await reader.countRecords('person')) + (await reader.countRecords('family'));
  let visitedCount = 0;
  const getProgress = (): number => visitedCount / Math.max(totalCount, visitedCount, 1);
  for (const kind of ['person', 'family'] as const) {
    for await (const page of reader.readPages(kind)) {
      const startProgress = getProgress();
      visitedCount += page.length;
      const pageJob = job.createSubJob(startProgress, getProgress());
      await forEachInJob<Person | Family>(page, pageJob, (record) => visitRecord(record));
      await pageJob.reportProgress(1);
    }
  }
}
