import meanBy from 'lodash/meanBy';
import sumBy from 'lodash/sumBy';
import type { TreeGraph } from '../../../graph/tree-graph';
import type { Job } from '../../../jobs/job';
import { assignRows, findGroups, isDirectLink } from './assign-rows';
import { buildBlocks, getX, type Block, type BlockOptions, type Link } from './blocks';
import { findDescentTrees, spreadBranches } from './descent-trees';
import { getLinkDistance, getTreeShifts, MAX_SECONDARY_DISTANCE, orderRow } from './order-row';
import { areSiblings, packRow, type RowGaps, type Target } from './pack-row';

/** Connected persons in generation rows. Each row is ordered by x, which runs from 0 to `width`. */
export interface RowGroup {
  rows: Block[][];
  width: number;
}

const ORDERING_SWEEP_COUNT = 5;
const SETTLING_SWEEP_COUNT = 3;

/** The weight of a block that has nothing to align with, and so gives way to its neighbours. */
const LOOSE_WEIGHT = 0.02;

function isAttracting(link: Link): boolean {
  return (
    link.child.block.primaryLink === link ||
    (isDirectLink(link) && Math.abs(getLinkDistance(link)) <= MAX_SECONDARY_DISTANCE)
  );
}

/** Centres each run of siblings, tightly packed, below their parents. */
function getTargetsBelowParents(row: Block[], { siblingGap }: RowGaps): Target[] {
  const targets = row.map(({ x }) => ({ x, weight: LOOSE_WEIGHT }));
  for (let first = 0, last = 0; first < row.length; first = ++last) {
    const firstLink = row[first].primaryLink;
    if (!firstLink) continue;
    const offsets = [0];
    for (; last + 1 < row.length && areSiblings(row[last], row[last + 1]); last++)
      offsets.push(offsets[last - first] + row[last].width + siblingGap);
    const lastEntry = offsets[last - first] + (row[last].primaryLink?.child.offset ?? 0);
    const start = getX(firstLink.union) - (firstLink.child.offset + lastEntry) / 2;
    offsets.forEach((offset, index) => (targets[first + index] = { x: start + offset, weight: 1 }));
  }
  return targets;
}

/** Centres parents above their children, and keeps childless siblings beside them. */
function getTargetsAboveChildren(row: Block[], { siblingGap }: RowGaps): Target[] {
  const targets = row.map((block): Target | undefined => {
    const distances = block.unions
      .map(({ links }) => links.filter(isAttracting).map(getLinkDistance))
      .filter(({ length }) => length > 0);
    if (distances.length === 0) return undefined;
    return {
      x: block.x + meanBy(distances, (values) => (Math.min(...values) + Math.max(...values)) / 2),
      weight: 1,
    };
  });
  for (let index = 1; index < row.length; index++) {
    const previous = targets[index - 1];
    if (previous && areSiblings(row[index - 1], row[index]))
      targets[index] ??= {
        x: previous.x + row[index - 1].width + siblingGap,
        weight: LOOSE_WEIGHT,
      };
  }
  for (let index = row.length - 2; index >= 0; index--) {
    const next = targets[index + 1];
    if (next && areSiblings(row[index], row[index + 1]))
      targets[index] ??= { x: next.x - siblingGap - row[index].width, weight: LOOSE_WEIGHT };
  }
  return targets.map((target, index) => target ?? { x: row[index].x, weight: LOOSE_WEIGHT });
}

/** Closes the vertical strips that no block occupies, and moves the left edge to 0. Returns the width. */
function closeGaps(blocks: Block[], maxGap: number): number {
  let right = -Infinity;
  let shift = 0;
  for (const block of [...blocks].sort((a, b) => a.x - b.x)) {
    shift = right === -Infinity ? block.x : Math.max(shift, block.x - right - maxGap);
    block.x -= shift;
    right = Math.max(right, block.x + block.width);
  }
  return right;
}

async function layOutGroup(blocks: Block[], gaps: RowGaps, job: Job): Promise<RowGroup> {
  if (blocks.length === 1) return { rows: [blocks], width: blocks[0].width };
  await assignRows(blocks, job.createSubJob(0, 0.2));
  const sparseRows: Block[][] = [];
  for (const block of blocks) (sparseRows[block.row] ??= []).push(block);
  const rows = Array.from(sparseRows, (row = []) => row);
  const trees = await findDescentTrees(blocks, job.createSubJob(0.2, 0.25));
  const widestRow = rows.reduce(
    (widest, row) =>
      Math.max(
        widest,
        sumBy(row, ({ width }) => width + gaps.familyGap),
      ),
    0,
  );
  await spreadBranches(blocks, widestRow, job.createSubJob(0.25, 0.3));

  const sweepCount = ORDERING_SWEEP_COUNT + SETTLING_SWEEP_COUNT;
  for (let sweep = 0; sweep < sweepCount; sweep++) {
    const progress = 0.3 + (0.7 * sweep) / sweepCount;
    const shifts = getTreeShifts(sweep > 0 && sweep < ORDERING_SWEEP_COUNT ? trees : []);
    for (let index = 0; index < rows.length; index++) {
      if (sweep < ORDERING_SWEEP_COUNT)
        rows[index] = orderRow(rows[index], rows[index - 1] ?? [], shifts);
      packRow(rows[index], getTargetsBelowParents(rows[index], gaps), gaps);
      if (job.shouldYield()) await job.reportProgress(progress);
    }
    for (let index = rows.length - 2; index >= 0; index--) {
      packRow(rows[index], getTargetsAboveChildren(rows[index], gaps), gaps);
      if (job.shouldYield()) await job.reportProgress(progress);
    }
  }
  return { rows, width: closeGaps(blocks, 2 * gaps.familyGap) };
}

/** Lays out every person of `graph` exactly once, in generation rows. The largest group comes first. */
export async function layOutRows(
  graph: TreeGraph,
  options: BlockOptions & RowGaps,
  job: Job,
): Promise<RowGroup[]> {
  const blocks = await buildBlocks(graph, options, job.createSubJob(0, 0.15));
  const groups = await findGroups(blocks, job.createSubJob(0.15, 0.2));
  const layoutJob = job.createSubJob(0.2, 1);
  const rowGroups: RowGroup[] = [];
  let progress = 0;
  for (const group of groups.sort((a, b) => b.length - a.length)) {
    const groupJob = layoutJob.createSubJob(progress, (progress += group.length / blocks.length));
    rowGroups.push(await layOutGroup(group, options, groupJob));
    if (job.shouldYield()) await layoutJob.reportProgress(progress);
  }
  return rowGroups;
}
