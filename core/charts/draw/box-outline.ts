import type { Rect, Shape } from '../../paper/scene';
import type { BoxColors, ChartStyle } from '../style/chart-style';
import { formatPath } from './paths';

const CORNER_SIZE = 5;
const LEAF_RADIUS = 16;
const MAX_PILL_RADIUS = 18;
const STRIPE_WIDTH = 3.5;

/** Builds a rectangle whose corners are replaced by what `buildCorner` draws across each of them. */
function buildCutCornerPath(
  { x, y, width, height }: Rect,
  buildCorner: (dx: number, dy: number) => string,
): string {
  const size = CORNER_SIZE;
  return [
    formatPath`M${x + size} ${y}h${width - 2 * size}`,
    buildCorner(size, size),
    formatPath`v${height - 2 * size}`,
    buildCorner(-size, size),
    formatPath`h${2 * size - width}`,
    buildCorner(-size, -size),
    formatPath`v${2 * size - height}`,
    buildCorner(size, -size),
    'Z',
  ].join('');
}

function buildLeafPath({ x, y, width, height }: Rect): string {
  const [right, bottom] = [x + width, y + height];
  return formatPath`M${x + LEAF_RADIUS} ${y}H${right}V${bottom - LEAF_RADIUS}Q${right} ${bottom} ${right - LEAF_RADIUS} ${bottom}H${x}V${y + LEAF_RADIUS}Q${x} ${y} ${x + LEAF_RADIUS} ${y}Z`;
}

/** Draws the background and border of a box in the template's shape. */
export function drawBoxOutline(
  box: Rect,
  { fill, stroke }: Pick<BoxColors, 'fill' | 'stroke'>,
  { boxShape, outlineWidth }: Pick<ChartStyle, 'boxShape' | 'outlineWidth'>,
): Shape[] {
  const { x, y, width, height } = box;
  const paint = outlineWidth > 0 ? { fill, stroke, strokeWidth: outlineWidth } : { fill };
  const rect = { type: 'rect', x, y, width, height } as const;
  switch (boxShape) {
    case 'plaque':
      return [
        {
          type: 'path',
          d: buildCutCornerPath(
            box,
            (dx, dy) => formatPath`a${CORNER_SIZE} ${CORNER_SIZE} 0 0 0 ${dx} ${dy}`,
          ),
          ...paint,
        },
      ];
    case 'bevel':
      return [
        {
          type: 'path',
          d: buildCutCornerPath(box, (dx, dy) => formatPath`l${dx} ${dy}`),
          ...paint,
        },
      ];
    case 'leaf':
      return [{ type: 'path', d: buildLeafPath(box), ...paint }];
    case 'stripe':
      return [
        { ...rect, ...paint },
        { ...rect, width: STRIPE_WIDTH, fill: stroke },
      ];
    case 'ruled':
      return [
        { ...rect, fill },
        {
          type: 'path',
          d: formatPath`M${x} ${y}h${width}M${x} ${y + height}h${width}`,
          stroke,
          strokeWidth: outlineWidth,
        },
      ];
    case 'pill':
      return [{ ...rect, ...paint, radius: Math.min(MAX_PILL_RADIUS, height / 2) }];
    case 'rounded':
      return [{ ...rect, ...paint, radius: 7 }];
    case 'square':
      return [{ ...rect, ...paint }];
  }
}
