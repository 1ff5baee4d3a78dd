import maxBy from 'lodash/maxBy';
import type { Job } from '../../../jobs/job';
import { getOtherEnd, isDirectLink } from './assign-rows';
import type { Block, Link } from './blocks';

/** A block without primary parents, and all blocks that hang below it through primary links. */
export interface DescentTree {
  /** The root comes first. */
  blocks: Block[];
  /** The links that lead to other trees, with the end that is in this one. */
  outerLinks: { link: Link; block: Block; otherTree: DescentTree }[];
}

function findRoot(start: Block, treesByBlock: ReadonlyMap<Block, DescentTree>): Block {
  let root = start;
  for (;;) {
    const links = root.parentLinks.filter(
      (link) => isDirectLink(link) && !treesByBlock.has(link.union.block),
    );
    const parentLink = maxBy(links, ({ union }) => union.links.length);
    if (!parentLink) return root;
    root = parentLink.union.block;
  }
}

/** Splits a connected `group` into descent trees, and sets the `primaryLink` of its blocks. */
export async function findDescentTrees(group: Block[], job: Job): Promise<DescentTree[]> {
  const trees: DescentTree[] = [];
  const treesByBlock = new Map<Block, DescentTree>();
  for (const start of group) {
    if (treesByBlock.has(start)) continue;
    const tree: DescentTree = { blocks: [findRoot(start, treesByBlock)], outerLinks: [] };
    trees.push(tree);
    treesByBlock.set(tree.blocks[0], tree);
    for (const block of tree.blocks) {
      for (const link of block.childLinks) {
        const child = link.child.block;
        if (!isDirectLink(link) || treesByBlock.has(child)) continue;
        child.primaryLink = link;
        treesByBlock.set(child, tree);
        tree.blocks.push(child);
      }
      if (job.shouldYield()) await job.reportProgress(treesByBlock.size / group.length);
    }
  }
  for (const [block, tree] of treesByBlock) {
    for (const link of block.parentLinks) {
      const otherTree = treesByBlock.get(link.union.block);
      if (!otherTree || otherTree === tree) continue;
      tree.outerLinks.push({ link, block, otherTree });
      otherTree.outerLinks.push({ link, block: link.union.block, otherTree: tree });
    }
  }
  return trees;
}

interface SpanningNode {
  block: Block;
  /** Whether the node's subtree lies left of the node that reached it. */
  isLeft: boolean;
  children: SpanningNode[];
  width: number;
  start: number;
}

function createNode(block: Block, isLeft: boolean): SpanningNode {
  return { block, isLeft, children: [], width: block.width, start: 0 };
}

/** Parents go on the side of their own child within a couple, and elder children on the left. */
function leadsLeft(link: Link, block: Block): boolean {
  if (link.child.block === block) return link.child.offset <= block.width / 2;
  return block.childLinks.indexOf(link) < block.childLinks.length / 2;
}

/** Gives the blocks of `group` first positions across `totalWidth`, in which each branch is contiguous. */
export async function spreadBranches(group: Block[], totalWidth: number, job: Job): Promise<void> {
  const nodes = [createNode(group[0], false)];
  const visited = new Set([group[0]]);
  const expandNode = (node: SpanningNode, isPrimary: boolean): void => {
    for (const link of [...node.block.parentLinks, ...node.block.childLinks]) {
      const neighbor = getOtherEnd(link, node.block);
      if ((link.child.block.primaryLink === link) !== isPrimary || visited.has(neighbor)) continue;
      visited.add(neighbor);
      const child = createNode(neighbor, leadsLeft(link, node.block));
      node.children.push(child);
      nodes.push(child);
    }
  };
  // A tree is reached as a whole before any link leads on to the next one.
  for (let primaryIndex = 0, index = 0; index < nodes.length;) {
    if (primaryIndex < nodes.length) expandNode(nodes[primaryIndex++], true);
    else expandNode(nodes[index++], false);
    if (job.shouldYield()) await job.reportProgress(nodes.length / group.length);
  }
  for (const node of [...nodes].reverse()) {
    for (const child of node.children) node.width += child.width;
  }
  const scale = totalWidth / nodes[0].width;
  for (const { block, children, start, width } of nodes) {
    let left = start;
    let right =
      start + width - children.reduce((sum, child) => sum + (child.isLeft ? 0 : child.width), 0);
    block.x = (right - block.width / 2) * scale - block.width / 2;
    for (const child of children) {
      child.start = child.isLeft ? left : right;
      if (child.isLeft) left += child.width;
      else right += child.width;
    }
  }
}
