/** A node of a tree that is laid out along one axis. Each level of the tree has its own row or column. */
export interface TidyNode {
  /** The node's size along the axis. */
  breadth: number;
  /** The offset of the point that its parent centres on. The default is the middle. */
  entry?: number;
  /** The offset of the point that is centred on its children. The default is the middle. */
  exit?: number;
  children: TidyNode[];
  /** The position of the node's leading edge, which `layOutTidyTree` sets. */
  start: number;
}

export interface TidyGaps {
  sibling: number;
  cousin: number;
}

export interface Extent {
  low: number;
  high: number;
}

/** The edges of a subtree at each level, relative to the start of its root. */
interface Contour {
  lows: number[];
  highs: number[];
}

/** Overwrites `target`, from `firstLevel` on, with `edges` moved by `offset`. */
function copyEdges(target: number[], firstLevel: number, edges: number[], offset: number): void {
  for (let level = 0; level < edges.length; level++)
    target[firstLevel + level] = edges[level] + offset;
}

/** Returns the smallest offset at which `lows` clear `highs` on every level that both have. */
function getClearance(highs: number[], lows: number[], gaps: TidyGaps): number {
  let offset = highs[0] + gaps.sibling - lows[0];
  for (let level = 1; level < highs.length && level < lows.length; level++)
    offset = Math.max(offset, highs[level] + gaps.cousin - lows[level]);
  return offset;
}

/** Averages the packings from both ends, which centres small subtrees between large ones. */
function spreadContours(contours: Contour[], gaps: TidyGaps): number[] {
  if (contours.length === 1) return [0];
  if (contours.length === 2) return [0, getClearance(contours[0].highs, contours[1].lows, gaps)];
  const fromStart = [0];
  const fromEnd = [0];
  const highs: number[] = [];
  const lows: number[] = [];
  const lastIndex = contours.length - 1;
  for (let step = 0; step < lastIndex; step++) {
    copyEdges(highs, 0, contours[step].highs, fromStart[step]);
    fromStart.push(getClearance(highs, contours[step + 1].lows, gaps));
    copyEdges(lows, 0, contours[lastIndex - step].lows, fromEnd[step]);
    fromEnd.push(-getClearance(contours[lastIndex - step - 1].highs, lows, gaps));
  }
  return fromStart.map((offset, index) => (offset + fromEnd[lastIndex - index]) / 2);
}

function getEntry({ entry, breadth }: TidyNode): number {
  return entry ?? breadth / 2;
}

/** Sets the `start` of each child relative to `node`, and returns the contour of the subtree. */
function layOutSubtree(node: TidyNode, gaps: TidyGaps): Contour {
  const { children, breadth, exit = breadth / 2 } = node;
  const contour = { lows: [0], highs: [breadth] };
  if (children.length === 0) return contour;
  const contours = children.map((child) => layOutSubtree(child, gaps));
  const offsets = spreadContours(contours, gaps);
  const lastIndex = children.length - 1;
  const firstEntry = offsets[0] + getEntry(children[0]);
  const lastEntry = offsets[lastIndex] + getEntry(children[lastIndex]);
  const shift = exit - (firstEntry + lastEntry) / 2;
  // On each level, the last child to reach it gives the high edge, and the first one the low edge.
  for (let index = 0; index <= lastIndex; index++) {
    children[index].start = offsets[index] + shift;
    copyEdges(contour.highs, 1, contours[index].highs, children[index].start);
  }
  for (let index = lastIndex; index >= 0; index--)
    copyEdges(contour.lows, 1, contours[index].lows, children[index].start);
  return contour;
}

function makeStartsAbsolute(node: TidyNode): void {
  for (const child of node.children) {
    child.start += node.start;
    makeStartsAbsolute(child);
  }
}

/**
 * Packs the descendants of `root` as tightly as `gaps` allow. The root keeps its `start`. Returns the
 * extent of the whole tree, relative to that start.
 */
export function layOutTidyTree(root: TidyNode, gaps: TidyGaps): Extent {
  const { lows, highs } = layOutSubtree(root, gaps);
  makeStartsAbsolute(root);
  return { low: Math.min(...lows), high: Math.max(...highs) };
}
