import {
  getLocalDay,
  UPCOMING_DAY_COUNT,
  type UpcomingAnniversary,
} from '../anniversaries/upcoming';
import { createJob, type Job } from '../jobs/job';
import { Emitter } from '../store/emitter';
import type { Tree } from '../store/tree';
import { OVERVIEW_LIFETIME_DAYS, scanOverview, updateOverview, type Overview } from './overview';
import { readSnapshot, writeSnapshot, type OverviewSnapshot } from './overview-snapshot';

/** An update does not yield, so more changed records than this cause a scan, which does. */
const MAX_UPDATED_RECORDS = 200;

/** The snapshot is rewritten after this many edits. A restart replays fewer from the ChangeLog. */
const EDITS_PER_SNAPSHOT = 20;

function isExpired({ scanDay }: Overview, today: number): boolean {
  return today < scanDay || today > scanDay + OVERVIEW_LIFETIME_DAYS;
}

/** Keeps a tree's overview current across edits and restarts, scanning the tree only when it must. */
export class OverviewCache {
  /** Emits the fraction done while a scan runs. */
  readonly progress = new Emitter<number>();
  /** The latest overview, with the sequence of the stored snapshot that it derives from. */
  private current?: OverviewSnapshot;
  private changedIds = new Set<string>();
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(private readonly tree: Tree) {
    tree.changes.subscribe((transitions) => {
      for (const { kind, id } of transitions) {
        if (kind === 'person' || kind === 'family') this.changedIds.add(id);
      }
    });
  }

  /** Calls run one at a time and cannot be cancelled, so a stream of edits cannot starve a scan. */
  getOverview(today = getLocalDay(new Date())): Promise<Overview> {
    const result = this.queueTail.then(() => this.refreshOverview(today));
    this.queueTail = result.catch(() => {
      this.current = undefined;
    });
    return result;
  }

  private async refreshOverview(today: number): Promise<Overview> {
    const job = createJob({ onProgress: (fraction) => this.progress.emit(fraction) });
    const base = this.current ?? (await this.restoreSnapshot(job));
    const sequence = await this.tree.history.getLastSequence();
    const changedIds = this.changedIds;
    this.changedIds = new Set();
    if (!base || isExpired(base.overview, today) || changedIds.size > MAX_UPDATED_RECORDS) {
      const overview = await scanOverview(this.tree, today, job);
      await this.saveSnapshot({ overview, sequence }, job);
      return overview;
    }
    const overview =
      changedIds.size > 0
        ? await updateOverview(this.tree, base.overview, changedIds, job)
        : base.overview;
    this.current = { overview, sequence: base.sequence };
    if (sequence - base.sequence >= EDITS_PER_SNAPSHOT)
      await this.saveSnapshot({ overview, sequence }, job);
    return overview;
  }

  private async restoreSnapshot(job: Job): Promise<OverviewSnapshot | undefined> {
    const snapshot = await readSnapshot(this.tree.localValues, job);
    if (!snapshot) return undefined;
    const changedIds = await this.tree.history.listChangedRecordIds(snapshot.sequence);
    if (!changedIds) return undefined;
    for (const id of changedIds) this.changedIds.add(id);
    return snapshot;
  }

  private async saveSnapshot(snapshot: OverviewSnapshot, job: Job): Promise<void> {
    this.current = snapshot;
    const isTreeDeleted = (await this.tree.history.getLastSequence()) === 0;
    if (isTreeDeleted) return;
    // A write that fails on a full disk costs only another scan after the next start.
    await writeSnapshot(this.tree.localValues, snapshot, job).catch(() => undefined);
  }
}

const cachesByTree = new WeakMap<Tree, OverviewCache>();

export function getOverviewCache(tree: Tree): OverviewCache {
  const cache = cachesByTree.get(tree) ?? new OverviewCache(tree);
  cachesByTree.set(tree, cache);
  return cache;
}

/** Lists the anniversaries from `today`, a Julian day number, to 30 days later, soonest first. */
export async function listUpcomingAnniversaries(
  tree: Tree,
  today: number,
): Promise<UpcomingAnniversary[]> {
  const { anniversaries } = await getOverviewCache(tree).getOverview(today);
  return anniversaries.filter(({ day }) => day >= today && day <= today + UPCOMING_DAY_COUNT);
}
