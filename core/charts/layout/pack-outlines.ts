import sortedIndexBy from 'lodash/sortedIndexBy';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import type { Job } from '../../jobs/job';

/** Both ends are integers, so that touching intervals compare exactly. */
export interface Interval {
  left: number;
  right: number;
}

/** The disjoint intervals that a shape occupies in each of its rows, from 0 to `width`. */
export interface Outline {
  rows: Interval[][];
  width: number;
}

export interface RowPosition {
  x: number;
  rowIndex: number;
}

export interface Packing {
  positions: RowPosition[];
  rowCount: number;
}

/** Only this many rows at the bottom are searched for room, which bounds the time for one outline. */
const MAX_SEARCHED_ROW_COUNT = 120;

/** Returns how far `outline` must move right to clear its first collision, or 0 without one. */
function getClearingShift(
  occupied: Interval[][],
  outline: Outline,
  { x, rowIndex }: RowPosition,
): number {
  for (let index = 0; index < outline.rows.length; index++) {
    const row = occupied[rowIndex + index] ?? [];
    for (const { left, right } of outline.rows[index]) {
      const start = { left: x + left, right: x + left };
      const next = row[sortedLastIndexBy(row, start, (interval) => interval.right)];
      if (next && next.left < x + right) return next.right - start.left;
    }
  }
  return 0;
}

function findPosition(
  occupied: Interval[][],
  outline: Outline,
  maxWidth: number,
  start: RowPosition,
): RowPosition {
  const position = { ...start };
  for (;;) {
    const shift = getClearingShift(occupied, outline, position);
    if (shift === 0) return position;
    position.x += shift;
    if (position.x + outline.width > maxWidth) {
      position.x = 0;
      position.rowIndex++;
    }
  }
}

function markOccupied(
  occupied: Interval[][],
  outline: Outline,
  { x, rowIndex }: RowPosition,
): void {
  outline.rows.forEach((intervals, index) => {
    const row = (occupied[rowIndex + index] ??= []);
    for (const { left, right } of intervals) {
      const interval = { left: x + left, right: x + right };
      row.splice(sortedIndexBy(row, interval, 'left'), 0, interval);
    }
  });
}

/** Puts each of `outlines`, in order, at the highest and then leftmost free position within `maxWidth`. */
export async function packOutlines(
  outlines: readonly Outline[],
  maxWidth: number,
  job: Job,
): Promise<Packing> {
  const occupied: Interval[][] = [];
  const positions: RowPosition[] = [];
  // An outline cannot fit before the position of an earlier, equal one.
  const lastPositions = new Map<string, RowPosition>();
  for (const outline of outlines) {
    const key = JSON.stringify(outline);
    const start = lastPositions.get(key) ?? {
      x: 0,
      rowIndex: Math.max(0, occupied.length - MAX_SEARCHED_ROW_COUNT),
    };
    const position = findPosition(occupied, outline, maxWidth, start);
    markOccupied(occupied, outline, position);
    lastPositions.set(key, position);
    positions.push(position);
    if (job.shouldYield()) await job.reportProgress(positions.length / outlines.length);
  }
  return { positions, rowCount: occupied.length };
}
