import { getLinkDistance, type Block } from './blocks';
import { areSiblings, type RowGaps, type Target } from './pack-row';

/** The weight of a block that has nothing to align with, and so gives way to its neighbours. */
const LOOSE_WEIGHT = 0.02;

/** Centres each run of siblings in `row` below their parents, keeping the distances between them. */
export function getTargetsBelowParents(row: Block[]): Target[] {
  const targets = row.map((block) => ({
    block,
    x: block.x,
    weight: block.primaryLink ? 1 : LOOSE_WEIGHT,
  }));
  for (let first = 0, last = 0; first < row.length; first = ++last) {
    while (last + 1 < row.length && areSiblings(row[last], row[last + 1])) last++;
    const [firstLink, lastLink] = [row[first].primaryLink, row[last].primaryLink];
    if (!firstLink || !lastLink) continue;
    const shift = (getLinkDistance(firstLink) + getLinkDistance(lastLink)) / 2;
    for (let index = first; index <= last; index++) targets[index].x -= shift;
  }
  return targets;
}

function getTargetAboveChildren(block: Block): Target | undefined {
  let [min, max] = [Infinity, -Infinity];
  for (const link of block.childLinks) {
    if (!link.isStructural) continue;
    min = Math.min(min, getLinkDistance(link));
    max = Math.max(max, getLinkDistance(link));
  }
  return min <= max ? { block, x: block.x + (min + max) / 2, weight: 1 } : undefined;
}

/** Centres the parents in `row` above their children, and keeps childless siblings beside them. */
export function getTargetsAboveChildren(row: Block[], { siblingGap }: RowGaps): Target[] {
  const targets = row.map(getTargetAboveChildren);
  for (let index = 1; index < row.length; index++) {
    const [previous, block] = [targets[index - 1], row[index]];
    if (previous && areSiblings(previous.block, block))
      targets[index] ??= {
        block,
        x: previous.x + previous.block.width + siblingGap,
        weight: LOOSE_WEIGHT,
      };
  }
  for (let index = row.length - 2; index >= 0; index--) {
    const [block, next] = [row[index], targets[index + 1]];
    if (next && areSiblings(block, next.block))
      targets[index] ??= { block, x: next.x - siblingGap - block.width, weight: LOOSE_WEIGHT };
  }
  return row.map((block, index) => targets[index] ?? { block, x: block.x, weight: LOOSE_WEIGHT });
}
