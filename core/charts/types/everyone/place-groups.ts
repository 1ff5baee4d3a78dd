import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type { Job } from '../../../jobs/job';
import type { Point } from '../../draw/paths';
import { countOverlaps, createSpan, type Span } from '../../layout/lanes';
import {
  packOutlines,
  type Interval,
  type Outline,
  type Packing,
} from '../../layout/pack-outlines';
import { isDirectLink } from '../../layout/rows/assign-rows';
import {
  getBracketLevel,
  getLinkDistance,
  getX,
  type Block,
  type Link,
} from '../../layout/rows/blocks';
import type { RowGroup } from '../../layout/rows/lay-out-rows';

/** A row of a group at its final position. `x` is added to the x of its blocks. */
export interface PlacedRow extends Point {
  blocks: Block[];
}

const MIN_ROW_GAP = 30;
const LANE_HEIGHT = 3;
const MAX_BRACKET_LANE_COUNT = 4;
const GROUP_GAP = 36;

/** A hole in a row of a group is free for other groups only when it is at least this wide. */
const MIN_HOLE_WIDTH = 500;

/** A link that runs further sideways than this is too hard to follow, and becomes a reference. */
const MAX_LINK_DISTANCES = { structural: 8000, other: 2000 };

/** With the title and the name index added, this gives about the shape of a landscape sheet. */
const TARGET_ASPECT = 1.65;

/** Each is an assumed fraction of the drawing that groups cover, and gives one width to try. */
const TRIAL_COVERAGES = [0.75, 0.68, 0.62, 0.58, 0.54, 0.48];

/** Tells whether `link` is drawn as a line. The others become references. */
export function isDrawnLink(link: Link): boolean {
  const maxDistance = MAX_LINK_DISTANCES[link.isStructural ? 'structural' : 'other'];
  return isDirectLink(link) && Math.abs(getLinkDistance(link)) <= maxDistance;
}

/** Lists the extents of the lines from `row` to the row below it. */
function listSpans(row: Block[]): Span[] {
  return row
    .flatMap(({ unions }) => unions)
    .flatMap((union) => {
      const targets = union.links.filter(isDrawnLink).map(({ child }) => getX(child));
      return targets.length > 0 ? createSpan(getX(union), targets) : [];
    });
}

/** Returns the number of lanes above `row` that the lines between separated partners take. */
function countBracketLanes(row: Block[]): number {
  const levels = row.flatMap(({ unions }) => unions.map(getBracketLevel));
  return Math.min(
    MAX_BRACKET_LANE_COUNT,
    levels.reduce((max, level) => Math.max(max, level), 0),
  );
}

/** Lists what the blocks of `row` and the lines below them occupy, with the gap to the next group. */
function listIntervals(row: Block[]): Interval[] {
  const extents = row.map(({ x, width }) => ({ left: x, right: x + width })).concat(listSpans(row));
  const intervals: Interval[] = [];
  for (const extent of sortBy(extents, 'left')) {
    const [left, right] = [Math.floor(extent.left), Math.ceil(extent.right) + GROUP_GAP];
    const last = intervals[intervals.length - 1];
    if (last && left - last.right < MIN_HOLE_WIDTH) last.right = Math.max(last.right, right);
    else intervals.push({ left, right });
  }
  return intervals;
}

/** Returns the trial packing of `outlines` that fits the smallest rectangle of `TARGET_ASPECT`. */
async function findBestPacking(outlines: Outline[], rowPitch: number, job: Job): Promise<Packing> {
  const minWidth = outlines.reduce((max, { width }) => Math.max(max, width), 0);
  const area =
    rowPitch * sumBy(outlines, ({ rows }) => sumBy(rows.flat(), ({ left, right }) => right - left));
  const trials: { packing: Packing; rectangleWidth: number }[] = [];
  for (const [index, coverage] of TRIAL_COVERAGES.entries()) {
    const width = Math.max(minWidth, Math.sqrt((area / coverage) * TARGET_ASPECT));
    const trialJob = job.createSubJob(
      index / TRIAL_COVERAGES.length,
      (index + 1) / TRIAL_COVERAGES.length,
    );
    const packing = await packOutlines(outlines, width, trialJob);
    trials.push({
      packing,
      rectangleWidth: Math.max(width, packing.rowCount * rowPitch * TARGET_ASPECT),
    });
  }
  return sortBy(trials, 'rectangleWidth')[0].packing;
}

/** Fits `groups` into each other on shared rows, in one drawing whose top left corner is the origin. */
export async function placeGroups(
  groups: RowGroup[],
  boxHeight: number,
  job: Job,
): Promise<PlacedRow[]> {
  const outlines: Outline[] = [];
  for (const { rows, width } of groups) {
    outlines.push({ rows: rows.map(listIntervals), width });
    if (job.shouldYield()) await job.reportProgress(0);
  }
  const rowPitch = boxHeight + MIN_ROW_GAP;
  const { positions, rowCount } = await findBestPacking(outlines, rowPitch, job);

  const laneCounts = new Array<number>(rowCount).fill(0);
  for (const [groupIndex, { rowIndex }] of positions.entries()) {
    groups[groupIndex].rows.forEach((row, index, rows) => {
      laneCounts[rowIndex + index] = Math.max(
        laneCounts[rowIndex + index],
        countOverlaps(listSpans(row)) + countBracketLanes(rows[index + 1] ?? []),
      );
    });
    if (job.shouldYield()) await job.reportProgress(1);
  }
  const rowTops = [0];
  for (const [index, laneCount] of laneCounts.entries())
    rowTops.push(rowTops[index] + rowPitch + LANE_HEIGHT * Math.max(0, laneCount - 2));
  return positions.flatMap(({ x, rowIndex }, groupIndex) =>
    groups[groupIndex].rows.map((blocks, index) => ({ blocks, x, y: rowTops[rowIndex + index] })),
  );
}
