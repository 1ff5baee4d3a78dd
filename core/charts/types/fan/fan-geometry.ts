import range from 'lodash/range';
import type { Rect } from '../../../paper/scene';
import { getPointBounds } from '../../draw/connectors';
import { createCenteredRect, formatPath, getPolarPoint, type Point } from '../../draw/paths';

/** A part of a ring. Angles are in radians, clockwise from the top. */
export interface Wedge {
  innerRadius: number;
  outerRadius: number;
  startAngle: number;
  endAngle: number;
  /** The text runs along the radius instead of following the arc. */
  isRadial: boolean;
}

export type Ring = Pick<Wedge, 'innerRadius' | 'outerRadius' | 'isRadial'>;

const RING_GAP = 3;

/** Returns the rings around the centre disc, from the parents outward. */
export function createRings(
  ringCount: number,
  sweep: number,
  centerRadius: number,
  depths: { arc: number; radial: number },
): Ring[] {
  const arcRingCount = sweep > Math.PI ? 3 : 2;
  let outerRadius = centerRadius;
  return range(ringCount).map((index) => {
    const isRadial = index >= arcRingCount;
    const innerRadius = outerRadius + RING_GAP;
    // The thinnest wedges hold the whole name on one line.
    const stretch = index >= 6 ? 1.3 : 1;
    outerRadius = innerRadius + (isRadial ? depths.radial * stretch : depths.arc);
    return { innerRadius, outerRadius, isRadial };
  });
}

/** Returns the wedge of ahnentafel `number`, which is at least 2. The father's half is on the left. */
export function getWedge(number: number, rings: readonly Ring[], sweep: number): Wedge {
  const ringNumber = 31 - Math.clz32(number);
  const wedgeCount = 2 ** ringNumber;
  const startAngle = ((number - wedgeCount) / wedgeCount - 0.5) * sweep;
  return { ...rings[ringNumber - 1], startAngle, endAngle: startAngle + sweep / wedgeCount };
}

export function getMiddle({ innerRadius, outerRadius, startAngle, endAngle }: Wedge): {
  radius: number;
  angle: number;
} {
  return { radius: (innerRadius + outerRadius) / 2, angle: (startAngle + endAngle) / 2 };
}

export function buildWedgePath({ innerRadius, outerRadius, startAngle, endAngle }: Wedge): string {
  const [a, b] = [startAngle, endAngle].map((angle) => getPolarPoint(outerRadius, angle));
  const [c, d] = [endAngle, startAngle].map((angle) => getPolarPoint(innerRadius, angle));
  return formatPath`M${a.x} ${a.y}A${outerRadius} ${outerRadius} 0 0 1 ${b.x} ${b.y}L${c.x} ${c.y}A${innerRadius} ${innerRadius} 0 0 0 ${d.x} ${d.y}Z`;
}

export function getWedgeBounds({ innerRadius, outerRadius, startAngle, endAngle }: Wedge): Rect {
  const extremeAngles = [-Math.PI / 2, Math.PI / 2].filter(
    (angle) => angle > startAngle && angle < endAngle,
  );
  const angles = [startAngle, endAngle, ...extremeAngles];
  return getPointBounds(
    angles.flatMap((angle) => [
      getPolarPoint(innerRadius, angle),
      getPolarPoint(outerRadius, angle),
    ]),
  );
}

/** Returns an upright square that lies wholly within `wedge`. */
export function getInscribedBox(wedge: Wedge): Rect {
  const { radius, angle } = getMiddle(wedge);
  const diameter = Math.min(
    wedge.outerRadius - wedge.innerRadius,
    2 * radius * Math.sin(angle - wedge.startAngle),
  );
  return createCenteredRect(getPolarPoint(radius, angle), diameter * 0.7);
}

export function isInWedge(wedge: Wedge, { x, y }: Point): boolean {
  const [radius, angle] = [Math.hypot(x, y), Math.atan2(x, -y)];
  return (
    radius >= wedge.innerRadius &&
    radius <= wedge.outerRadius &&
    angle >= wedge.startAngle &&
    angle <= wedge.endAngle
  );
}
