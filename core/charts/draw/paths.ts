import type { Rect } from '../../paper/scene';

export interface Point {
  x: number;
  y: number;
}

/** The dash pattern of a link that is not by birth. */
export const NON_BIRTH_DASH = [4, 3];

/** A template tag that builds SVG path data, with numbers rounded to hundredths. */
export function formatPath(commands: TemplateStringsArray, ...values: number[]): string {
  let path = commands[0];
  for (let index = 0; index < values.length; index++)
    path += Math.round(values[index] * 100) / 100 + commands[index + 1];
  return path;
}

export function getCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function createCenteredRect({ x, y }: Point, width: number, height = width): Rect {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

/** Moves every edge outward by `margin`. A negative margin shrinks the rectangle. */
export function inflateRect({ x, y, width, height }: Rect, margin: number): Rect {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

/** Returns the point at `radius` from the origin. `angle` is in radians, clockwise from the top. */
export function getPolarPoint(radius: number, angle: number): Point {
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

export function buildRectPath({ x, y, width, height }: Rect, radius = 0): string {
  if (radius === 0) return formatPath`M${x} ${y}h${width}v${height}h${-width}Z`;
  const start = { x: x + width / 2, y };
  const corners = [
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
    { x, y },
  ];
  return `${buildPolylinePath([start, ...corners, start], radius)}Z`;
}

export function buildCirclePath({ x, y }: Point, radius: number): string {
  return formatPath`M${x - radius} ${y}a${radius} ${radius} 0 1 1 ${2 * radius} 0a${radius} ${radius} 0 1 1 ${-2 * radius} 0Z`;
}

/** Returns the point at `distance` from `from` toward `to`, but no further than halfway. */
function moveToward(from: Point, to: Point, distance: number): Point {
  const fraction = Math.min(0.5, distance / Math.hypot(to.x - from.x, to.y - from.y));
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function buildPolylinePath(points: readonly Point[], cornerRadius = 0): string {
  let path = formatPath`M${points[0].x} ${points[0].y}`;
  for (let index = 1; index < points.length; index++) {
    const corner = points[index];
    if (cornerRadius === 0 || index === points.length - 1) {
      path += formatPath`L${corner.x} ${corner.y}`;
      continue;
    }
    const start = moveToward(corner, points[index - 1], cornerRadius);
    const end = moveToward(corner, points[index + 1], cornerRadius);
    path += formatPath`L${start.x} ${start.y}Q${corner.x} ${corner.y} ${end.x} ${end.y}`;
  }
  return path;
}
