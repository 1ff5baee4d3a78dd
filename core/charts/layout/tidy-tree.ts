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

/** The extent of a subtree at each level, relative to the start of its root. */
type Contour = Extent[];

function mergeContour(merged: Contour, contour: Contour, offset: number): void {
  contour.forEach(({ low, high }, level) => {
    merged[level] = { low: merged[level]?.low ?? low + offset, high: high + offset };
  });
}

/** Returns the smallest offsets at which each contour clears all earlier ones. */
function packContours(contours: Contour[], gaps: TidyGaps): number[] {
  const merged: Contour = [];
  return contours.map((contour) => {
    let offset = merged.length === 0 ? 0 : -Infinity;
    for (let level = 0; level < Math.min(merged.length, contour.length); level++) {
      const gap = level === 0 ? gaps.sibling : gaps.cousin;
      offset = Math.max(offset, merged[level].high + gap - contour[level].low);
    }
    mergeContour(merged, contour, offset);
    return offset;
  });
}

function mirrorContour(contour: Contour): Contour {
  return contour.map(({ low, high }) => ({ low: -high, high: -low }));
}

/** Averages the packings from both ends, which centres small subtrees between large ones. */
function spreadContours(contours: Contour[], gaps: TidyGaps): number[] {
  const fromStart = packContours(contours, gaps);
  if (contours.length <= 2) return fromStart;
  const fromEnd = packContours(contours.map(mirrorContour).reverse(), gaps).reverse();
  return fromStart.map((offset, index) => (offset - fromEnd[index]) / 2);
}

/** Sets the `start` of each child relative to `node`, and returns the contour of the subtree. */
function layOutSubtree(node: TidyNode, gaps: TidyGaps): Contour {
  const { children, breadth, exit = breadth / 2 } = node;
  const levels: Contour = [];
  if (children.length > 0) {
    const contours = children.map((child) => layOutSubtree(child, gaps));
    const offsets = spreadContours(contours, gaps);
    const entries = children.map(
      (child, index) => offsets[index] + (child.entry ?? child.breadth / 2),
    );
    const shift = exit - (entries[0] + entries[entries.length - 1]) / 2;
    children.forEach((child, index) => {
      child.start = offsets[index] + shift;
      mergeContour(levels, contours[index], child.start);
    });
  }
  return [{ low: 0, high: breadth }, ...levels];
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
  const contour = layOutSubtree(root, gaps);
  makeStartsAbsolute(root);
  return {
    low: Math.min(...contour.map(({ low }) => low)),
    high: Math.max(...contour.map(({ high }) => high)),
  };
}
