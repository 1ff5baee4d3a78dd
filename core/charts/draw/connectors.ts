import type { PathShape, Rect } from '../../paper/scene';
import type { ChartElement } from '../chart';
import type { ChartStyle } from '../style/chart-style';
import { buildPolylinePath, formatPath, inflateRect, NON_BIRTH_DASH, type Point } from './paths';

const CORNER_RADII = { elbow: 0, rounded: 6, curve: 16 };

/** A right-angled line through `points`. */
export interface Route {
  points: Point[];
  isDashed?: boolean;
}

export function getPointBounds(points: readonly Point[], margin = 3): Rect {
  let { x: left, y: top, x: right, y: bottom } = points[0];
  for (const { x, y } of points) {
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return inflateRect({ x: left, y: top, width: right - left, height: bottom - top }, margin);
}

function buildRoutePath(points: Point[], { connector }: ChartStyle): string {
  const [start, first, second, end] = points;
  // Lines between rows can run far sideways, where an S-curve would be too flat to follow.
  const joinsColumns = points.length === 4 && (first.x - start.x) * (end.x - second.x) > 0;
  if (connector === 'curve' && joinsColumns)
    return formatPath`M${start.x} ${start.y}C${end.x} ${start.y} ${start.x} ${end.y} ${end.x} ${end.y}`;
  return buildPolylinePath(points, CORNER_RADII[connector]);
}

/** Draws `routes` in the template's connector style, as one solid and one dashed path at most. */
export function drawRoutes(
  routes: readonly Route[],
  style: ChartStyle,
  stroke = style.line,
): PathShape[] {
  return [false, true].flatMap((isDashed) => {
    const d = routes
      .filter((route) => Boolean(route.isDashed) === isDashed)
      .map(({ points }) => buildRoutePath(points, style))
      .join('');
    return d
      ? {
          type: 'path',
          d,
          stroke,
          strokeWidth: style.lineWidth,
          dash: isDashed ? NON_BIRTH_DASH : undefined,
        }
      : [];
  });
}

export function createRouteElement(route: Route, style: ChartStyle, stroke?: string): ChartElement {
  const { x, y, width, height } = getPointBounds(route.points);
  return { x, y, width, height, drawShapes: () => drawRoutes([route], style, stroke) };
}
