import sumBy from 'lodash/sumBy';
import type { PageSize } from '../../paper/page-sizes';
import type { Point } from '../draw/paths';

const LANDSCAPE_ASPECT = 1.9;

/** Returns the area that `sizes` take when each has `gap` beside and below it. */
function getPackedArea(sizes: readonly PageSize[], gap: number): number {
  return sumBy(sizes, ({ width, height }) => (width + gap) * (height + gap));
}

/**
 * Places `sizes` from left to right in rows of at most `maxWidth`, which by default gives a
 * landscape shape. Returns their top left corners.
 */
export function packShelves(
  sizes: readonly PageSize[],
  gap: number,
  maxWidth = Math.sqrt(getPackedArea(sizes, gap) * LANDSCAPE_ASPECT),
): Point[] {
  let [x, y, bottom] = [0, 0, 0];
  return sizes.map(({ width, height }) => {
    if (x > 0 && x + width > maxWidth) [x, y] = [0, bottom + gap];
    const corner = { x, y };
    x += width + gap;
    bottom = Math.max(bottom, y + height);
    return corner;
  });
}
