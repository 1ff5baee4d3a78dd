import type { Block } from './blocks';

export interface RowGaps {
  siblingGap: number;
  familyGap: number;
}

/** Where the left edge of a block should be, and how much that matters. */
export interface Target {
  x: number;
  weight: number;
}

export function areSiblings(a: Block, b: Block): boolean {
  return a.primaryLink !== undefined && a.primaryLink.union === b.primaryLink?.union;
}

/**
 * Moves the blocks of `row` as close to `targets` as their order and gaps allow, by weighted least
 * squares (the pool-adjacent-violators algorithm).
 */
export function packRow(row: readonly Block[], targets: readonly Target[], gaps: RowGaps): void {
  const pools: { firstIndex: number; weight: number; shift: number }[] = [];
  let packedX = 0;
  row.forEach((block, index) => {
    if (index > 0) packedX += areSiblings(row[index - 1], block) ? gaps.siblingGap : gaps.familyGap;
    block.x = packedX;
    const pool = {
      firstIndex: index,
      weight: targets[index].weight,
      shift: targets[index].x - packedX,
    };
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
    const endIndex = pools[poolIndex + 1]?.firstIndex ?? row.length;
    for (let index = firstIndex; index < endIndex; index++) row[index].x += shift;
  });
}
