import { intersectsRect } from '../../../paper/geometry';
import type { Paint, Rect, Shape } from '../../../paper/scene';
import type { ChartContext, LegendEntry } from '../../chart';
import { inflateRect, type Point } from '../../draw/paths';
import { fitLine, getTextBounds, placeLine } from '../../draw/text';
import type { ChartStyle } from '../../style/chart-style';
import { mixColors } from '../../style/colors';
import type { Site } from './load-geography';

export interface Marker extends Point {
  site: Site;
  radius: number;
  fill: string;
  /** Printed after the site's name. */
  figure: string;
}

export interface MapColors {
  sea: string;
  land: string;
  border: string;
  marker: string;
}

const MIN_RADIUS = 2.2;
const MAX_LABEL_COUNT = 18;
const MAX_LABEL_CANDIDATE_COUNT = 120;

/** A count this large gets the largest radius even when no site reaches it, so that single events stay small. */
const MIN_FULL_COUNT = 8;

export function getMapColors(style: ChartStyle): MapColors {
  return {
    sea: mixColors(style.background, style.palette[0], 0.24),
    land: mixColors(style.surface, style.accent, 0.09),
    border: mixColors(style.surface, style.line, 0.62),
    marker: style.colorMode === 'single' ? style.accent : style.palette[2],
  };
}

/** Scales a circle's area, not its radius, with `count`. */
export function getMarkerRadius(count: number, maxCount: number, maxRadius: number): number {
  return Math.max(MIN_RADIUS, maxRadius * Math.sqrt(count / Math.max(maxCount, MIN_FULL_COUNT)));
}

function drawMarker(
  { x, y }: Point,
  radius: number,
  fill: string,
  isApproximate: boolean,
  style: ChartStyle,
): Shape[] {
  const outline: Paint = isApproximate
    ? { stroke: fill, strokeWidth: 0.9, dash: [2, 1.5] }
    : { stroke: style.surface, strokeWidth: 0.6 };
  return [
    { type: 'circle', x, y, radius, fill, opacity: isApproximate ? 0.25 : 0.8 },
    { type: 'circle', x, y, radius, ...outline },
  ];
}

/** Draws `markers`, which are ordered largest first so that small ones stay visible. */
export function drawMarkers(markers: readonly Marker[], style: ChartStyle): Shape[] {
  return markers.flatMap((marker) =>
    drawMarker(marker, marker.radius, marker.fill, marker.site.isApproximate, style),
  );
}

/** Labels the first `markers` wherever there is room for which `isInside` holds. */
export function drawMarkerLabels(
  markers: readonly Marker[],
  style: ChartStyle,
  isInside: (point: Point) => boolean,
): Shape[] {
  const shapes: Shape[] = [];
  const takenBounds: Rect[] = [];
  const isFree = (bounds: Rect): boolean =>
    isInside(bounds) &&
    isInside({ x: bounds.x + bounds.width, y: bounds.y + bounds.height }) &&
    !takenBounds.some((taken) => intersectsRect(taken, bounds));
  for (const { x, y, radius, site, figure } of markers.slice(0, MAX_LABEL_CANDIDATE_COUNT)) {
    if (
      !site.name ||
      takenBounds.length === MAX_LABEL_COUNT ||
      !isFree({ x, y, width: 0, height: 0 })
    )
      continue;
    const line = fitLine(
      [`${site.name} · ${figure}`, site.name],
      style.getFont(10, { italic: site.isApproximate }),
      style.text,
      130,
    );
    const label = [
      placeLine(line, { x: x + radius + 4, y }, 'start'),
      placeLine(line, { x: x - radius - 4, y }, 'end'),
    ].find((shape) => isFree(getTextBounds(shape)));
    if (!label) continue;
    const bounds = inflateRect(getTextBounds(label), 1.5);
    takenBounds.push(inflateRect(bounds, 10));
    shapes.push({ type: 'rect', ...bounds, radius: 3, fill: style.surface, opacity: 0.82 }, label);
  }
  return shapes;
}

export function createMarkerEntry(
  { style }: ChartContext,
  label: string,
  isApproximate = false,
): LegendEntry {
  return {
    label,
    drawSymbol: (center) =>
      drawMarker(center, 5.5, getMapColors(style).marker, isApproximate, style),
  };
}

export function explainApproximateSites(
  context: ChartContext,
  sites: Iterable<Site>,
): LegendEntry[] {
  const hasApproximateSite = [...sites].some(({ isApproximate }) => isApproximate);
  return hasApproximateSite
    ? [createMarkerEntry(context, context.locale.t('charts:maps.approximate'), true)]
    : [];
}
