import type { Block } from './blocks';

export interface RowGaps {
  siblingGap: number;
  familyGap: number;
}

/** Where the left edge of a block should be, and how much that matters. */
export interface Target {
  block: Block;
  x: number;
  weight: number;
}

/** Another tree's block may come between siblings only where they are at least this far apart. */
const MIN_INSERTION_GAP = 120;

export function areSiblings(a: Block, b: Block): boolean {
  return a.primaryLink !== undefined && a.primaryLink.union === b.primaryLink?.union;
}

/** Orders `targets`, which are listed tree by tree, by position. Each tree keeps its own order. */
export function interleaveTrees(targets: readonly Target[]): Target[] {
  const runs: { targets: Target[]; center: number }[] = [];
  targets.forEach((target, index) => {
    const previous = targets[index - 1];
    const continuesRun =
      index > 0 &&
      areSiblings(previous.block, target.block) &&
      target.x - previous.x - previous.block.width < MIN_INSERTION_GAP;
    if (!continuesRun) runs.push({ targets: [], center: 0 });
    const run = runs[runs.length - 1];
    run.targets.push(target);
    run.center = (run.targets[0].x + target.x + target.block.width) / 2;
  });
  for (let index = 1; index < runs.length; index++) {
    const [previous, run] = [runs[index - 1], runs[index]];
    if (previous.targets[0].block.tree === run.targets[0].block.tree)
      run.center = Math.max(run.center, previous.center);
  }
  return runs.sort((a, b) => a.center - b.center).flatMap((run) => run.targets);
}

/**
 * Moves the blocks of one row as close to their `targets` as their order and `gaps` allow, by
 * weighted least squares (the pool-adjacent-violators algorithm).
 */
export function packRow(targets: readonly Target[], gaps: RowGaps): void {
  const pools: { firstIndex: number; weight: number; shift: number }[] = [];
  let packedX = 0;
  targets.forEach(({ block, x, weight }, index) => {
    if (index > 0)
      packedX += areSiblings(targets[index - 1].block, block) ? gaps.siblingGap : gaps.familyGap;
    block.x = packedX;
    const pool = { firstIndex: index, weight, shift: x - packedX };
    while (pools.length > 0 && pools[pools.length - 1].shift > pool.shift) {
      const [previous] = pools.splice(-1);
      pool.shift =
        (pool.shift * pool.weight + previous.shift * previous.weight) /
        (pool.weight + previous.weight);
      pool.weight += previous.weight;
      pool.firstIndex = previous.firstIndex;
    }
    pools.push(pool);
    packedX += block.width;
  });
  pools.forEach(({ firstIndex, shift }, poolIndex) => {
    const endIndex = pools[poolIndex + 1]?.firstIndex ?? targets.length;
    for (let index = firstIndex; index < endIndex; index++) targets[index].block.x += shift;
  });
}
