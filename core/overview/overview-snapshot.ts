import chunk from 'lodash/chunk';
import type { Job } from '../jobs/job';
import type { LocalValues } from '../store/local-values';
import type { Overview } from './overview';

/** Increase it when a rule or the shape of `Overview` changes, so that stored snapshots are ignored. */
const SNAPSHOT_VERSION = 1;

const HEADER_NAME = 'overview';

/** Keeps each `JSON.parse` and `JSON.stringify` within one time slice. */
const ITEMS_PER_PAGE = 2000;

/** An overview that reflects every edit up to `sequence` in the ChangeLog. */
export interface OverviewSnapshot {
  overview: Overview;
  sequence: number;
}

interface SnapshotHeader {
  version: number;
  scanDay: number;
  sequence: number;
  pageCount: number;
}

type SnapshotPage = Omit<Overview, 'scanDay'>;

function getPageName(pageIndex: number): string {
  return `${HEADER_NAME}:${pageIndex}`;
}

export async function readSnapshot(
  values: LocalValues,
  job: Job,
): Promise<OverviewSnapshot | undefined> {
  const header = await values.getValue<SnapshotHeader>(HEADER_NAME);
  if (header?.version !== SNAPSHOT_VERSION) return undefined;
  const overview: Overview = { scanDay: header.scanDay, findings: [], anniversaries: [] };
  for (let pageIndex = 0; pageIndex < header.pageCount; pageIndex++) {
    const page = await values.getValue<SnapshotPage>(getPageName(pageIndex));
    if (!page) return undefined;
    overview.findings.push(...page.findings);
    overview.anniversaries.push(...page.anniversaries);
    await job.reportProgress(pageIndex / header.pageCount);
  }
  return { overview, sequence: header.sequence };
}

/** Removes the header first and writes it last, so an interrupted write leaves no snapshot. */
export async function writeSnapshot(
  values: LocalValues,
  { overview, sequence }: OverviewSnapshot,
  job: Job,
): Promise<void> {
  const findingPages = chunk(overview.findings, ITEMS_PER_PAGE);
  const anniversaryPages = chunk(overview.anniversaries, ITEMS_PER_PAGE);
  const pageCount = Math.max(findingPages.length, anniversaryPages.length);
  const previousPageCount = (await values.getValue<SnapshotHeader>(HEADER_NAME))?.pageCount ?? 0;
  await values.setValue(HEADER_NAME, undefined);
  for (let pageIndex = 0; pageIndex < Math.max(pageCount, previousPageCount); pageIndex++) {
    const page: SnapshotPage = {
      findings: findingPages[pageIndex] ?? [],
      anniversaries: anniversaryPages[pageIndex] ?? [],
    };
    await values.setValue(getPageName(pageIndex), pageIndex < pageCount ? page : undefined);
    await job.reportProgress(1);
  }
  const { scanDay } = overview;
  const header: SnapshotHeader = { version: SNAPSHOT_VERSION, scanDay, sequence, pageCount };
  await values.setValue(HEADER_NAME, header);
}
