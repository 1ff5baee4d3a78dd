import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';
import type { Job } from '../jobs/job';
import { mapInJob } from '../jobs/job-collections';
import type { Place } from '../model/place';
import type { Source } from '../model/source';
import { getNameKey, getRegionKey, splitPlaceName } from '../places/place-names';
import { READ_PAGE_SIZE } from '../store/record-pages';
import type { Tree } from '../store/tree';
import { readAllRecords, type TreeReader } from '../store/tree-reader';
import { loadProfiles } from './load-profiles';
import type { Match } from './match';
import { scanPairs } from './scan-pairs';

export const MERGEABLE_KINDS = ['person', 'place', 'source'] as const;
export type MergeableKind = (typeof MERGEABLE_KINDS)[number];

export type IdPair = readonly [leftId: string, rightId: string];

export interface DuplicatePair {
  ids: IdPair;
  /** Only pairs of persons have a score. */
  match?: Match;
}

/** A place or a source, reduced to its own name and what qualifies it: regions, or an author. */
interface NamedRecord {
  id: string;
  nameKey: string;
  qualifiers: string[];
}

function describePlace({ id, name }: Place): NamedRecord {
  const [nameKey = '', ...regions] = splitPlaceName(name).map(getNameKey);
  // The repetitions tell the town in "New York, New York" from the state that it is named after.
  const repeatedNames = regions.filter((region) => region === nameKey);
  return { id, nameKey: [nameKey, ...repeatedNames].join(), qualifiers: regions.map(getRegionKey) };
}

function describeSource({ id, title = '', author, publication, url }: Source): NamedRecord {
  const qualifiers = [author, publication, url].flatMap((text) => (text ? getNameKey(text) : []));
  return { id, nameKey: getNameKey(title), qualifiers };
}

/** Pairs each record with the fullest namesake that has all its qualifiers: "York" with "York, England". */
function pairNamesakes(namesakes: NamedRecord[]): DuplicatePair[] {
  const sortedRecords = [...namesakes].sort((a, b) => b.qualifiers.length - a.qualifiers.length);
  return sortedRecords.flatMap((record) => {
    const fullest = sortedRecords.find((other) =>
      record.qualifiers.every((qualifier) => other.qualifiers.includes(qualifier)),
    );
    return fullest && fullest !== record ? { ids: [fullest.id, record.id] } : [];
  });
}

async function findNamesakes<Value>(
  records: Value[],
  describe: (record: Value) => NamedRecord,
  job: Job,
): Promise<DuplicatePair[]> {
  const namedRecords = await mapInJob(records, job.createSubJob(0, 0.5), describe);
  const groups = Object.values(
    groupBy(
      namedRecords.filter(({ nameKey }) => nameKey),
      'nameKey',
    ),
  );
  return (await mapInJob(groups, job.createSubJob(0.5, 1), pairNamesakes)).flat();
}

/** Returns the pairs of records that may be one, the likeliest persons first. It changes nothing. */
export async function findDuplicates(
  reader: TreeReader,
  kind: MergeableKind,
  job: Job,
): Promise<DuplicatePair[]> {
  if (kind === 'place')
    return findNamesakes(await readAllRecords(reader, kind), describePlace, job);
  if (kind === 'source')
    return findNamesakes(await readAllRecords(reader, kind), describeSource, job);
  const profilesById = await loadProfiles(reader, job.createSubJob(0, 0.4));
  const pairs = await scanPairs(
    [...profilesById.values()],
    job.createSubJob(0.4, 1),
    (a, b) => !(a.isAnonymized && b.isAnonymized),
  );
  return pairs.map(({ a, b, match }) => ({ ids: [a.id, b.id], match }));
}

/** Brings the result of an earlier search up to date: merged records give way to their survivors, and deleted ones go. */
export async function followMerges(
  tree: Tree,
  pairs: DuplicatePair[],
  job: Job,
): Promise<DuplicatePair[]> {
  const currentPairs: DuplicatePair[] = [];
  for (const page of chunk(pairs, READ_PAGE_SIZE / 2)) {
    const states = await tree.history.getStates(page.flatMap(({ ids }) => ids));
    const findSurvivorId = async (id: string): Promise<string | undefined> => {
      const record = (states.get(id) ?? (await tree.history.getStates([id])).get(id))?.record;
      if (record?.mergedInto && record.mergedInto < id) return findSurvivorId(record.mergedInto);
      return record?.deleted ? undefined : record?.id;
    };
    for (const pair of page) {
      const leftId = await findSurvivorId(pair.ids[0]);
      const rightId = await findSurvivorId(pair.ids[1]);
      if (leftId && rightId && leftId !== rightId)
        currentPairs.push({ ...pair, ids: [leftId, rightId] });
    }
    await job.reportProgress(currentPairs.length / pairs.length);
  }
  return uniqBy(currentPairs, ({ ids }) => [...ids].sort().join());
}
