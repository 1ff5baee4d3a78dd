/** The horizontal extent of the line that joins a union to its children. */
export interface Span {
  left: number;
  right: number;
  /** Where the line comes down from the union. */
  source: number;
}

export interface Lane {
  /** 0 is the highest. */
  index: number;
  count: number;
}

const CLEARANCE = 4;

export function createSpan(source: number, targets: readonly number[]): Span {
  return {
    source,
    left: targets.reduce((left, target) => Math.min(left, target), source),
    right: targets.reduce((right, target) => Math.max(right, target), source),
  };
}

function runsRightward({ left, source, right }: Span): boolean {
  return source - left < right - source;
}

/** Splits `spans` into runs that overlap transitively, each with its greatest number of simultaneous spans. */
function findClusters(spans: readonly Span[]): { spans: Span[]; depth: number }[] {
  const clusters: { spans: Span[]; depth: number }[] = [];
  let active: Span[] = [];
  for (const span of [...spans].sort((a, b) => a.left - b.left)) {
    active = active.filter(({ right }) => right + CLEARANCE > span.left);
    active.push(span);
    if (active.length === 1) clusters.push({ spans: [], depth: 0 });
    const cluster = clusters[clusters.length - 1];
    cluster.spans.push(span);
    cluster.depth = Math.max(cluster.depth, active.length);
  }
  return clusters;
}

/** Returns the greatest number of `spans` that overlap at any point. */
export function countOverlaps(spans: readonly Span[]): number {
  return findClusters(spans).reduce((count, { depth }) => Math.max(count, depth), 0);
}

/** Gives overlapping spans of one row different lanes, ordered so that few lines cross. */
export function assignLanes(spans: readonly Span[]): Map<Span, Lane> {
  const lanes = new Map<Span, Lane>();
  for (const cluster of findClusters(spans)) {
    const count = Math.min(cluster.spans.length, cluster.depth + 1);
    const laneEnds = new Array<number>(count).fill(-Infinity);
    // A line that runs rightward must pass above its left neighbour, and any other line below it.
    let index = count > 1 && runsRightward(cluster.spans[1]) ? count - 1 : 0;
    for (const span of cluster.spans) {
      const step = runsRightward(span) ? -1 : 1;
      while (laneEnds[index] + CLEARANCE > span.left) index = (index + step + count) % count;
      laneEnds[index] = span.right;
      lanes.set(span, { index, count });
    }
  }
  return lanes;
}
