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

interface RowPosition {
  x: number;
  rowIndex: number;
}

export interface Packing {
  positions: RowPosition[];
  rowCount: number;
}

/** Only this many rows at the bottom are searched for room, which bounds the time for one outline. */
const MAX_SEARCHED_ROW_COUNT = 120;

/** The room that is left in one row. */
class FreeRow {
  /** From left to right. */
  private readonly holes: Interval[] = [];
  private maxHoleWidth = 0;
  /** All of the row is free from here on. */
  private end = 0;

  /** Returns the smallest x, from `minX` on, at which an interval of `width` fits. */
  findRoom(minX: number, width: number): number {
    if (width <= this.maxHoleWidth) {
      for (const { left, right } of this.holes) {
        if (right - left >= width && right - minX >= width) return Math.max(left, minX);
      }
    }
    return Math.max(this.end, minX);
  }

  /** The interval from `left` to `right` must be free. */
  markOccupied(left: number, right: number): void {
    const { holes } = this;
    if (left >= this.end) {
      holes.push(...listHole(this.end, left));
      this.end = right;
    } else {
      const index = holes.findIndex((hole) => hole.right >= right);
      const hole = holes[index];
      holes.splice(index, 1, ...listHole(hole.left, left), ...listHole(right, hole.right));
    }
    this.maxHoleWidth = holes.reduce((max, hole) => Math.max(max, hole.right - hole.left), 0);
  }
}

/** Returns the interval from `left` to `right`, or nothing when it is empty. */
function listHole(left: number, right: number): Interval[] {
  return left < right ? [{ left, right }] : [];
}

/** Returns how far `outline` must move right to clear its first collision, or 0 without one. */
function getClearingShift(rows: FreeRow[], outline: Outline, { x, rowIndex }: RowPosition): number {
  const rowCount = Math.min(outline.rows.length, rows.length - rowIndex);
  for (let index = 0; index < rowCount; index++) {
    for (const { left, right } of outline.rows[index]) {
      const shift = rows[rowIndex + index].findRoom(x + left, right - left) - x - left;
      if (shift > 0) return shift;
    }
  }
  return 0;
}

function findPosition(
  rows: FreeRow[],
  outline: Outline,
  maxWidth: number,
  start: RowPosition,
): RowPosition {
  const position = { ...start };
  for (;;) {
    const shift = getClearingShift(rows, outline, position);
    if (shift === 0) return position;
    position.x += shift;
    if (position.x + outline.width > maxWidth) {
      position.x = 0;
      position.rowIndex++;
    }
  }
}

function markOutline(rows: FreeRow[], outline: Outline, { x, rowIndex }: RowPosition): void {
  outline.rows.forEach((intervals, index) => {
    const row = (rows[rowIndex + index] ??= new FreeRow());
    for (const { left, right } of intervals) row.markOccupied(x + left, x + right);
  });
}

/** Puts each of `outlines`, in order, at the highest and then leftmost free position within `maxWidth`. */
export async function packOutlines(
  outlines: readonly Outline[],
  maxWidth: number,
  job: Job,
): Promise<Packing> {
  const rows: FreeRow[] = [];
  const positions: RowPosition[] = [];
  // An outline cannot fit before the position of an earlier, equal one.
  const lastPositions = new Map<string, RowPosition>();
  for (const outline of outlines) {
    const key = JSON.stringify(outline);
    const start = lastPositions.get(key) ?? {
      x: 0,
      rowIndex: Math.max(0, rows.length - MAX_SEARCHED_ROW_COUNT),
    };
    const position = findPosition(rows, outline, maxWidth, start);
    markOutline(rows, outline, position);
    lastPositions.set(key, position);
    positions.push(position);
    if (job.shouldYield()) await job.reportProgress(positions.length / outlines.length);
  }
  return { positions, rowCount: rows.length };
}
