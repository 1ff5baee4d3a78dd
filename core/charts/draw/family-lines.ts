import { getBoundingRect } from '../../paper/geometry';
import type { Rect, Shape } from '../../paper/scene';
import type { ChartElement } from '../chart';
import { assignLanes, createSpan } from '../layout/lanes';
import type { ChartStyle } from '../style/chart-style';
import { drawRoutes, type Route } from './connectors';
import { getCenter, inflateRect, type Point } from './paths';

interface PlacedChild {
  box: Rect;
  isDashed: boolean;
  /** For a child in a stack: the x of the vertical line from which it is entered at the side. */
  spineX?: number;
}

/** A union whose partners and children have their boxes. */
export interface PlacedUnion {
  /** One or two boxes. Children hang below the last one unless two partners are neighbours. */
  partners: Rect[];
  /** From 1 when other boxes stand between the partners. Their line then passes around those at this level. */
  bracketLevel?: number;
  /** The partners stand below each other. */
  isVertical?: boolean;
  children: PlacedChild[];
}

const JUNCTION_RADIUS = 2.2;
const BRACKET_STEP = 3;
const MAX_BRACKET_HEIGHT = 16;

/** The heights below the parents and above the children that tags and brackets occupy. */
const LANE_MARGINS = { top: 6, bottom: 10 };

/** Returns the point from which the lines to the children start. */
export function getJunction({ partners, bracketLevel, isVertical }: PlacedUnion): Point {
  const last = partners[partners.length - 1];
  if (partners.length === 1 || bracketLevel || isVertical)
    return { x: getCenter(last).x, y: last.y + last.height };
  const a = getCenter(partners[0]);
  const b = getCenter(last);
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

function getEntryX({ box, spineX }: PlacedChild): number {
  return spineX ?? box.x + box.width / 2;
}

function routeVerticalPartners({ partners: [upper, lower], bracketLevel }: PlacedUnion): Route {
  const [start, end] = [upper, lower].map(getCenter);
  if (!bracketLevel)
    return {
      points: [
        { x: start.x, y: upper.y + upper.height },
        { x: end.x, y: lower.y },
      ],
    };
  const x = Math.max(upper.x, lower.x) + upper.width + 2 * BRACKET_STEP;
  return { points: [start, { x, y: start.y }, { x, y: end.y }, end] };
}

function routePartners(union: PlacedUnion, junction: Point): Route[] {
  const { partners, bracketLevel, isVertical } = union;
  if (partners.length === 1) return [];
  if (isVertical) return [routeVerticalPartners(union)];
  const [left, right] = partners[0].x < partners[1].x ? partners : [partners[1], partners[0]];
  if (bracketLevel) {
    const y =
      Math.min(left.y, right.y) - Math.min(MAX_BRACKET_HEIGHT, 4 + bracketLevel * BRACKET_STEP);
    const inset = Math.min(left.width / 2 - 6, 8 + bracketLevel * 5);
    const [startX, endX] = [left.x + left.width - inset, right.x + inset];
    return [
      {
        points: [
          { x: startX, y: left.y },
          { x: startX, y },
          { x: endX, y },
          { x: endX, y: right.y },
        ],
      },
    ];
  }
  return [
    {
      points: [
        { x: left.x + left.width, y: getCenter(left).y },
        junction,
        { x: right.x, y: getCenter(right).y },
      ],
    },
  ];
}

function routeChildren(
  { partners, children }: PlacedUnion,
  junction: Point,
  laneFraction: number,
): Route[] {
  const top = Math.max(...partners.map(({ y, height }) => y + height)) + LANE_MARGINS.top;
  const bottom =
    children.reduce((y, { box }) => Math.min(y, box.y), Infinity) - LANE_MARGINS.bottom;
  const laneY = top + (bottom - top) * laneFraction;
  return children.map((child) => {
    const { box, isDashed, spineX } = child;
    const x = getEntryX(child);
    const { y } = getCenter(box);
    const entry =
      spineX === undefined
        ? [{ x, y: box.y }]
        : [
            { x, y },
            { x: box.x, y },
          ];
    return { points: [junction, { x: junction.x, y: laneY }, { x, y: laneY }, ...entry], isDashed };
  });
}

function createUnionElement(
  union: PlacedUnion,
  laneFraction: number,
  style: ChartStyle,
): ChartElement {
  const boxes = [...union.partners];
  for (const { box } of union.children) boxes.push(box);
  const { x, y, width, height } = inflateRect(getBoundingRect(boxes), MAX_BRACKET_HEIGHT);
  return {
    x,
    y,
    width,
    height,
    drawShapes() {
      const junction = getJunction(union);
      const shapes: Shape[] = drawRoutes(
        [...routePartners(union, junction), ...routeChildren(union, junction, laneFraction)],
        style,
      );
      if (union.partners.length === 2 && !union.bracketLevel)
        shapes.push({
          type: 'circle',
          ...getCenter(getBoundingRect(union.partners)),
          radius: JUNCTION_RADIUS,
          fill: style.line,
        });
      return shapes;
    },
  };
}

/** Joins the partners of each union in one row, and hangs each union's children from its own junction. */
export function createFamilyLines(
  unions: readonly PlacedUnion[],
  style: ChartStyle,
): ChartElement[] {
  const spans = unions.map((union) =>
    union.children.length > 0
      ? createSpan(getJunction(union).x, union.children.map(getEntryX))
      : undefined,
  );
  const lanes = assignLanes(spans.filter((span) => span !== undefined));
  return spans.map((span, index) => {
    const lane = span && lanes.get(span);
    return createUnionElement(
      unions[index],
      lane ? (lane.index + 1) / (lane.count + 1) : 0.5,
      style,
    );
  });
}
