import { getAnniversaries } from '../anniversaries/anniversary';
import {
  compareUpcoming,
  filterUpcoming,
  UPCOMING_DAY_COUNT,
  type UpcomingAnniversary,
} from '../anniversaries/upcoming';
import { createFamilyNode } from '../graph/nodes';
import type { Job } from '../jobs/job';
import { getPartnerIds, type Family } from '../model/family';
import type { Person } from '../model/person';
import { findAncestorLoops, getAncestralParentIds } from '../plausibility/ancestor-loops';
import { checkRecords } from '../plausibility/check-records';
import { TreeChecker } from '../plausibility/check-tree';
import { compareFindings, involvesAnyRecord, type Finding } from '../plausibility/finding';
import { scanEventOwners } from '../store/scan-event-owners';
import type { Tree } from '../store/tree';

/** A scan is repeated after this many days, when its anniversaries run out. */
export const OVERVIEW_LIFETIME_DAYS = 30;

/** What takes a scan of the whole tree to know. */
export interface Overview {
  /** The Julian day number of the scan. */
  scanDay: number;
  /** Sorted by `compareFindings`, dismissed ones included. */
  findings: Finding[];
  /** Sorted by `compareUpcoming`. They cover the upcoming days of every day of the lifetime. */
  anniversaries: UpcomingAnniversary[];
}

/** The wedding day of a divorced couple is no occasion. */
function listOccasions(record: Person | Family, scanDay: number): UpcomingAnniversary[] {
  const dayCount = OVERVIEW_LIFETIME_DAYS + UPCOMING_DAY_COUNT;
  return filterUpcoming(getAnniversaries(record), scanDay, dayCount).filter(
    () => record.kind === 'person' || !createFamilyNode(record).dissolved,
  );
}

export async function scanOverview(tree: Tree, scanDay: number, job: Job): Promise<Overview> {
  const checker = new TreeChecker(scanDay);
  const anniversariesByDay: UpcomingAnniversary[][] = [];
  await scanEventOwners(tree, job.createSubJob(0, 0.8), (record) => {
    checker.addRecord(record);
    for (const anniversary of listOccasions(record, scanDay))
      (anniversariesByDay[anniversary.day - scanDay] ??= []).push(anniversary);
  });
  const findings = await checker.getFindings(job.createSubJob(0.8, 1));
  for (const anniversaries of anniversariesByDay) {
    anniversaries?.sort(compareUpcoming);
    await job.reportProgress(1);
  }
  return { scanDay, findings, anniversaries: anniversariesByDay.flat() };
}

/** Merges in linear time, which sorting a nearly sorted array does not guarantee in Hermes. */
function mergeSorted<Item>(
  sorted: Item[],
  additions: Item[],
  compare: (a: Item, b: Item) => number,
): Item[] {
  const merged: Item[] = [];
  let index = 0;
  for (const addition of [...additions].sort(compare)) {
    while (index < sorted.length && compare(sorted[index], addition) < 0)
      merged.push(sorted[index++]);
    merged.push(addition);
  }
  return merged.concat(sorted.slice(index));
}

/** A new loop passes through a changed person or a partner of a changed family. */
async function recheckLoops(
  tree: Tree,
  findings: Finding[],
  changedPersonIds: string[],
  job: Job,
): Promise<Finding[]> {
  const startIds = findings
    .filter(({ rule }) => rule === 'ownAncestor')
    .flatMap(({ personIds }) => personIds)
    .concat(changedPersonIds);
  const graph = await tree.getAncestryGraph(startIds);
  return findAncestorLoops(startIds, (id) => getAncestralParentIds(graph, id), job);
}

/** Returns `overview` with only what the records in `changedIds` can affect computed again. */
export async function updateOverview(
  tree: Tree,
  { scanDay, findings, anniversaries }: Overview,
  changedIds: ReadonlySet<string>,
  job: Job,
): Promise<Overview> {
  const persons = [...(await tree.getRecords('person', changedIds)).values()];
  const families = [...(await tree.getRecords('family', changedIds)).values()];
  // A removed link no longer leads to the owner of a finding that depended on it.
  const previousOwnerIds = findings
    .filter((finding) => involvesAnyRecord(finding, changedIds))
    .map(({ ownerId }) => ownerId);
  const check = await checkRecords(tree, [...changedIds, ...previousOwnerIds]);
  const personIds = persons.map(({ id }) => id).concat(families.flatMap(getPartnerIds));
  return {
    scanDay,
    findings: mergeSorted(
      findings.filter(
        ({ rule, ownerId }) => rule !== 'ownAncestor' && !check.ownerIds.has(ownerId),
      ),
      check.findings.concat(await recheckLoops(tree, findings, personIds, job)),
      compareFindings,
    ),
    anniversaries: mergeSorted(
      anniversaries.filter(({ ownerId }) => !changedIds.has(ownerId)),
      [...persons, ...families].flatMap((record) => listOccasions(record, scanDay)),
      compareUpcoming,
    ),
  };
}
