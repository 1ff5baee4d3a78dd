import range from 'lodash/range';
import type { Rect, Shape } from '../../paper/scene';
import { buildPolylinePath, formatPath, inflateRect, type Point } from '../draw/paths';
import type { ChartStyle } from '../style/chart-style';
import { mixColors } from '../style/colors';

const FRAME_INSET = 22;

/** Maps distances from a corner toward the inside, in poster units, to a point. */
type CornerSpace = (along: number, across: number) => Point;

/** Returns two mirrored spaces for each corner of `frame`, one along each of its edges. */
function listCornerSpaces(frame: Rect, unit: number): CornerSpace[] {
  return [1, -1].flatMap((xSign) =>
    [1, -1].flatMap((ySign): CornerSpace[] => {
      const getPoint: CornerSpace = (dx, dy) => ({
        x: frame.x + (xSign < 0 ? frame.width : 0) + xSign * dx * unit,
        y: frame.y + (ySign < 0 ? frame.height : 0) + ySign * dy * unit,
      });
      return [getPoint, (along, across) => getPoint(across, along)];
    }),
  );
}

function buildLeafPath(
  getPoint: CornerSpace,
  start: number,
  angle: number,
  length: number,
): string {
  const getTip = (turn: number, distance: number): Point =>
    getPoint(start + distance * Math.cos(angle + turn), distance * Math.sin(angle + turn));
  const [base, left, tip, right] = [
    getTip(0, 0),
    getTip(0.66, length * 0.56),
    getTip(0, length),
    getTip(-0.66, length * 0.56),
  ];
  return formatPath`M${base.x} ${base.y}Q${left.x} ${left.y} ${tip.x} ${tip.y}Q${right.x} ${right.y} ${base.x} ${base.y}Z`;
}

/** Draws the template's border inside `bounds`. */
export function drawFrame(bounds: Rect, unit: number, style: ChartStyle): Shape[] {
  const { accent, background, palette } = style;
  const frame = inflateRect(bounds, -FRAME_INSET * unit);
  const corners = listCornerSpaces(frame, unit);
  const drawRule = (inset: number, width: number): Shape => ({
    type: 'rect',
    ...inflateRect(frame, -inset * unit),
    stroke: accent,
    strokeWidth: width * unit,
  });
  const buildCornerPath = (points: [number, number][]): string =>
    corners
      .map((getPoint) => buildPolylinePath(points.map((point) => getPoint(...point))))
      .join('');
  switch (style.frame) {
    case 'none':
      return [];
    case 'line':
      return [drawRule(0, 0.7)];
    case 'double':
      return [drawRule(0, 1.6), drawRule(4.5, 0.5)];
    case 'deco':
      return [
        drawRule(0, 1.1),
        drawRule(6, 0.4),
        {
          type: 'path',
          d: buildCornerPath([
            [-5, -5],
            [12, -5],
            [12, 44],
          ]),
          stroke: accent,
          strokeWidth: 0.7 * unit,
        },
      ];
    case 'leaves':
      return [
        drawRule(0, 0.7),
        ...[1, -1].map((side): Shape => ({
          type: 'path',
          d: corners
            .flatMap((getPoint) =>
              range(7).map((index) =>
                buildLeafPath(getPoint, 10 + 4 * side + index * 15, side * 0.62, 21 - index * 1.7),
              ),
            )
            .join(''),
          fill: mixColors(background, accent, side > 0 ? 0.85 : 0.55),
        })),
      ];
    case 'band':
      return [bounds.y, bounds.y + bounds.height - 14 * unit].flatMap((y) =>
        palette.slice(0, 5).map((fill, index): Shape => ({
          type: 'rect',
          x: bounds.x + (index * bounds.width) / 5,
          y,
          width: bounds.width / 5,
          height: 14 * unit,
          fill,
        })),
      );
  }
}
