import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import type { Job } from '../../../jobs/job';
import { getOtherEnd, isDirectLink } from './assign-rows';
import { getLinkDistance, type Block, type Link, type Union } from './blocks';

/**
 * A block without primary parents, and all blocks that hang below it through primary links. They are
 * listed row by row, in an order in which none of those links cross.
 */
export type DescentTree = Block[];

function findRoot(start: Block): Block {
  let root = start;
  for (;;) {
    const links = root.parentLinks.filter((link) => isDirectLink(link) && !link.union.block.tree);
    const parentLink = maxBy(links, ({ union }) => union.links.length);
    if (!parentLink) return root;
    root = parentLink.union.block;
  }
}

/** Returns -1 or 1 when the block's other parents lie to the left or right of its primary ones. */
function getInLawSide({ parentLinks, primaryLink }: Block): number {
  const otherLink = parentLinks.find((link) => link.child !== primaryLink?.child);
  return otherLink && primaryLink
    ? Math.sign(otherLink.child.offset - primaryLink.child.offset)
    : 0;
}

function claimChildren(union: Union, tree: DescentTree, keepsBirthOrder: boolean): void {
  const children: Block[] = [];
  for (const link of union.links) {
    const { block } = link.child;
    if (block.tree || !isDirectLink(link)) continue;
    block.tree = tree;
    block.primaryLink = link;
    link.isStructural = true;
    children.push(block);
  }
  tree.push(
    ...(keepsBirthOrder || children.length < 2 ? children : sortBy(children, getInLawSide)),
  );
}

/** Splits a connected `group` into descent trees, and sets the `tree` and `primaryLink` of its blocks. */
export async function findDescentTrees(
  group: Block[],
  keepsBirthOrder: boolean,
  job: Job,
): Promise<DescentTree[]> {
  const trees: DescentTree[] = [];
  for (const [index, start] of group.entries()) {
    if (start.tree) continue;
    const tree = [findRoot(start)];
    tree[0].tree = tree;
    trees.push(tree);
    // The loop also visits the blocks that it appends.
    for (const { unions } of tree) {
      for (const union of unions.length > 1 ? sortBy(unions, 'offset') : unions)
        claimChildren(union, tree, keepsBirthOrder);
      if (job.shouldYield()) await job.reportProgress(index / group.length);
    }
  }
  return trees;
}

/** Moves each tree, outward from the largest, to where its links to the trees already placed are shortest. */
export async function alignTrees(trees: DescentTree[], job: Job): Promise<void> {
  const reached = new Set([maxBy(trees, 'length') ?? []]);
  const placed = new Set<DescentTree>();
  for (const tree of reached) {
    const pulls: { link: Link; shift: number }[] = [];
    for (const block of tree) {
      for (const link of block.parentLinks.concat(block.childLinks)) {
        const otherTree = getOtherEnd(link, block).tree ?? tree;
        reached.add(otherTree);
        if (placed.has(otherTree))
          pulls.push({
            link,
            shift: getLinkDistance(link) * (link.union.block === block ? 1 : -1),
          });
      }
      if (job.shouldYield()) await job.reportProgress(placed.size / trees.length);
    }
    placed.add(tree);
    if (pulls.length === 0) continue;
    const median = pulls.sort((a, b) => a.shift - b.shift)[pulls.length >> 1];
    median.link.isStructural = true;
    for (const block of tree) block.x += median.shift;
  }
}
