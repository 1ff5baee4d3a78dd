import sumBy from 'lodash/sumBy';
import type { TreeGraph } from '../../../graph/tree-graph';
import type { Job } from '../../../jobs/job';
import { addWaypoints, assignRows, findGroups } from './assign-rows';
import { buildBlocks, type Block, type BlockOptions } from './blocks';
import { alignTrees, findDescentTrees } from './descent-trees';
import { interleaveTrees, packRow, type RowGaps } from './pack-row';
import { getTargetsAboveChildren, getTargetsBelowParents } from './row-targets';
import { splitGroup } from './split-group';

export interface RowOptions extends BlockOptions, RowGaps {
  /** Otherwise a couple moves to the side of its in-laws, which avoids crossings. */
  keepsBirthOrder?: boolean;
  /** Splits a group of over `maxGroupSize` persons into groups of at least `minPartSize`. */
  split?: { maxGroupSize: number; minPartSize: number };
}

/** Connected persons in generation rows. Each row is ordered by x, which runs from 0 to `width`. */
export interface RowGroup {
  rows: Block[][];
  width: number;
}

const SWEEP_COUNT = 3;

function splitIntoRows(blocks: readonly Block[], topRow: number): Block[][] {
  const rows: Block[][] = [];
  for (const block of blocks) (rows[block.row - topRow] ??= []).push(block);
  return Array.from(rows, (row = []) => row);
}

/** Alternately moves children below their parents and parents above their children. */
async function sweepRows(rows: Block[][], gaps: RowGaps, job: Job): Promise<void> {
  for (let sweep = 0; sweep < SWEEP_COUNT; sweep++) {
    for (const row of rows) {
      packRow(interleaveTrees(getTargetsBelowParents(row)), gaps);
      if (job.shouldYield()) await job.reportProgress(sweep / SWEEP_COUNT);
    }
    for (const row of rows.slice(0, -1).reverse()) {
      packRow(interleaveTrees(getTargetsAboveChildren(row, gaps)), gaps);
      if (job.shouldYield()) await job.reportProgress(sweep / SWEEP_COUNT);
    }
  }
}

/** Lays out each descent tree alone, moves the trees to where they married into each other, and makes room. */
async function layOutGroup(blocks: Block[], options: RowOptions, job: Job): Promise<RowGroup> {
  if (blocks.length === 1) return { rows: [blocks], width: blocks[0].width };
  await assignRows(blocks, job.createSubJob(0, 0.3));
  addWaypoints(blocks);
  const trees = await findDescentTrees(
    blocks,
    options.keepsBirthOrder ?? false,
    job.createSubJob(0.3, 0.4),
  );
  const treeJob = job.createSubJob(0.5, 0.5);
  for (const tree of trees) {
    if (tree.length > 1) await sweepRows(splitIntoRows(tree, tree[0].row), options, treeJob);
  }
  await alignTrees(trees, job.createSubJob(0.6, 0.7));
  const rows = splitIntoRows(trees.flat(), 0);
  // Making room from the bottom first keeps the ancestors of a couple from crossing.
  for (const row of [...rows].reverse()) {
    packRow(interleaveTrees(getTargetsAboveChildren(row, options)), options);
    if (job.shouldYield()) await job.reportProgress(0.7);
  }
  await sweepRows(rows, options, job.createSubJob(0.7, 1));

  const left = blocks.reduce((min, { x }) => Math.min(min, x), Infinity);
  for (const block of blocks) block.x -= left;
  for (const row of rows) row.sort((a, b) => a.x - b.x);
  return { rows, width: blocks.reduce((max, { x, width }) => Math.max(max, x + width), 0) };
}

/** Returns the connected groups of `blocks` after the large ones have been split. */
async function findSplitGroups(
  blocks: Block[],
  { split }: RowOptions,
  job: Job,
): Promise<Block[][]> {
  const groups = await findGroups(blocks, job.createSubJob(0, 0.5));
  if (!split) return groups;
  const splitJob = job.createSubJob(0.5, 0.5);
  for (const group of groups) {
    if (sumBy(group, ({ slots }) => slots.length) <= split.maxGroupSize) continue;
    await assignRows(group, splitJob);
    for (const block of group) block.rowBeforeSplit = block.row;
    await splitGroup(group, split.minPartSize, splitJob);
  }
  return findGroups(blocks, job.createSubJob(0.5, 1));
}

/** Lays out every person of `graph` exactly once, in generation rows. The largest group comes first. */
export async function layOutRows(
  graph: TreeGraph,
  options: RowOptions,
  job: Job,
): Promise<RowGroup[]> {
  const blocks = await buildBlocks(graph, options, job.createSubJob(0, 0.15));
  const groups = await findSplitGroups(blocks, options, job.createSubJob(0.15, 0.2));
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
