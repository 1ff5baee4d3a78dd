import type { Job } from '../../jobs/job';
import { forEachInJob } from '../../jobs/job-collections';

/** A record, reduced to what decides whether another one is its copy. */
export interface KeyedRecord {
  id: string;
  importedId?: string;
  contentKey: string;
}

/**
 * Pairs records of equal `contentKey` one to one: first those with the same id in their files, then the
 * rest in order. Returns the existing record's id for each paired incoming id.
 */
export async function pairByContent(
  existingRecords: readonly KeyedRecord[],
  incomingRecords: readonly KeyedRecord[],
  job: Job,
): Promise<Map<string, string>> {
  const idMap = new Map<string, string>();
  const pairedIds = new Set<string>();
  const keyFunctions = [
    ({ contentKey, importedId }: KeyedRecord) => `${importedId} ${contentKey}`,
    ({ contentKey }: KeyedRecord) => contentKey,
  ];
  for (const getKey of keyFunctions) {
    if (idMap.size === incomingRecords.length) break;
    const idsByKey = new Map<string, string[]>();
    await forEachInJob(existingRecords, job.createSubJob(0, 0), (record) => {
      if (pairedIds.has(record.id)) return;
      const key = getKey(record);
      if (!idsByKey.has(key)) idsByKey.set(key, []);
      idsByKey.get(key)?.push(record.id);
    });
    await forEachInJob(incomingRecords, job.createSubJob(0, 0), (record) => {
      const existingId = idMap.has(record.id) ? undefined : idsByKey.get(getKey(record))?.shift();
      if (existingId === undefined) return;
      idMap.set(record.id, existingId);
      pairedIds.add(existingId);
    });
  }
  return idMap;
}
