import type { Sex } from '../../../model/person';
import type { Paint, Shape } from '../../../paper/scene';
import { createCenteredRect, formatPath, type Point } from '../../draw/paths';

export interface SymbolTraits {
  sex: Sex;
  isFocus?: boolean;
  isDead?: boolean;
}

/** How far the arms of the cross reach along each axis, as a fraction of the symbol's size. */
const CROSS_REACHES: Record<Sex, number> = { m: 0.5, f: 0.354, x: 0.29, u: 0.29 };
const DIAMOND_REACH = 0.58;

function drawOutline(sex: Sex, center: Point, size: number, paint: Paint): Shape {
  if (sex === 'm') return { type: 'rect', ...createCenteredRect(center, size), ...paint };
  if (sex === 'f') return { type: 'circle', ...center, radius: size / 2, ...paint };
  const reach = size * DIAMOND_REACH;
  return {
    type: 'path',
    d: formatPath`M${center.x} ${center.y - reach}l${reach} ${reach}l${-reach} ${reach}l${-reach} ${-reach}Z`,
    ...paint,
  };
}

export function drawSymbol(
  { sex, isFocus, isDead }: SymbolTraits,
  center: Point,
  size: number,
  { fill, stroke }: Paint,
): Shape[] {
  const strokeWidth = Math.min(1.4, size / 14);
  const shapes = [drawOutline(sex, center, size, { fill, stroke, strokeWidth })];
  if (isFocus)
    shapes.push(drawOutline(sex, center, size - 5 * strokeWidth, { stroke, strokeWidth }));
  if (isDead) {
    const reach = size * CROSS_REACHES[sex];
    const [left, top, span] = [center.x - reach, center.y - reach, 2 * reach];
    shapes.push({
      type: 'path',
      d: formatPath`M${left} ${top}l${span} ${span}M${left} ${top + span}l${span} ${-span}`,
      stroke,
      strokeWidth: 0.8,
    });
  }
  return shapes;
}

/** Draws the slashes across a couple's line: one for a separation, two for a divorce. */
export function drawSlashes({ x, y }: Point, slashCount: number, stroke: string): Shape[] {
  return Array.from({ length: slashCount }, (_, index) => ({
    type: 'path',
    d: formatPath`M${x - 2.5 + (index - (slashCount - 1) / 2) * 4} ${y + 5}l5 -10`,
    stroke,
    strokeWidth: 1.1,
  }));
}
