import meanBy from 'lodash/meanBy';
import sortBy from 'lodash/sortBy';
import { getX, type Block, type Link, type Union } from './blocks';
import type { DescentTree } from './descent-trees';

/** A link that is not primary attracts its ends, and is drawn as a line, up to this horizontal distance. */
export const MAX_SECONDARY_DISTANCE = 1500;

/** Positive when the child lies right of its parents. */
export function getLinkDistance({ union, child }: Link): number {
  return getX(child) - getX(union);
}

/** Returns how far each tree's root must move to bring the tree near the trees that it married into. */
export function getTreeShifts(trees: readonly DescentTree[]): Map<Block, number> {
  const shifts = new Map<Block, number>();
  for (const { blocks, outerLinks } of trees) {
    // The smaller tree of a pair does the moving.
    const distances = outerLinks
      .filter(({ otherTree }) => otherTree.blocks.length >= blocks.length)
      .map(({ link, block }) => getLinkDistance(link) * (link.union.block === block ? 1 : -1))
      .sort((a, b) => a - b);
    const median = distances[distances.length >> 1] ?? 0;
    if (Math.abs(median) > MAX_SECONDARY_DISTANCE) shifts.set(blocks[0], median);
  }
  return shifts;
}

/** Returns -1 or 1 when the block's other parents lie to the left or right of its primary ones. */
function getInLawSide({ parentLinks, primaryLink }: Block): number {
  const otherLink = parentLinks.find((link) => link.child !== primaryLink?.child);
  return otherLink && primaryLink
    ? Math.sign(otherLink.child.offset - primaryLink.child.offset)
    : 0;
}

/** Lists the blocks under `union` in birth order, except that a couple moves to the side of its in-laws. */
function listSiblingBlocks({ links }: Union): Block[] {
  const blocks = links
    .filter((link) => link.child.block.primaryLink === link)
    .map(({ child }) => child.block);
  return blocks.some(({ parentLinks }) => parentLinks.length > 1)
    ? sortBy(blocks, getInLawSide)
    : blocks;
}

/** Returns the mean position of the nearby children of `blocks`, or else their own. */
function getBarycenter(blocks: Block[]): number {
  const links = blocks
    .flatMap(({ childLinks }) => childLinks)
    .filter((link) => Math.abs(getLinkDistance(link)) <= MAX_SECONDARY_DISTANCE);
  return links.length > 0
    ? meanBy(links, ({ child }) => getX(child))
    : meanBy(blocks, ({ x, width }) => x + width / 2);
}

/**
 * Orders `row` so that no primary links from `parentRow` cross, and inserts the blocks without
 * primary parents where they are nearest to their children.
 */
export function orderRow(
  row: Block[],
  parentRow: readonly Block[],
  shifts: ReadonlyMap<Block, number>,
): Block[] {
  const siblingGroups = parentRow
    .flatMap(({ unions }) => (unions.length > 1 ? sortBy(unions, 'offset') : unions))
    .map(listSiblingBlocks)
    .filter((blocks) => blocks.length > 0);
  const keys = siblingGroups.map(getBarycenter).sort((a, b) => a - b);
  const units = siblingGroups.map((blocks, index) => ({ blocks, key: keys[index] }));
  for (const block of row) {
    if (!block.primaryLink)
      units.push({ blocks: [block], key: getBarycenter([block]) + (shifts.get(block) ?? 0) });
  }
  return units.sort((a, b) => a.key - b.key).flatMap(({ blocks }) => blocks);
}
