import { geoDistance, geoGraticule, geoOrthographic, geoPath, type GeoProjection } from 'd3-geo';
import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import type { GlobeView } from '../../../model/chart-doc';
import type { Shape } from '../../../paper/scene';
import type { CountryOutline } from '../../../places/outlines';
import type { ChartDefinition, ChartElement } from '../../chart';
import { formatPeriod, getYearRange } from '../../data/years';
import { createLineEntry } from '../../draw/legend-entries';
import { createCenteredRect, type Point } from '../../draw/paths';
import type { ChartStyle } from '../../style/chart-style';
import { mixColors } from '../../style/colors';
import { selectGlobeData, type GlobeData } from './globe-data';
import { fitGlobeView, getPosition, GLOBE_RADIUS } from './globe-view';
import { loadGeography } from './load-geography';
import {
  createMarkerEntry,
  drawMarkerLabels,
  drawMarkers,
  explainApproximateSites,
  getMapColors,
  getMarkerRadius,
  type Marker,
} from './markers';

const CENTER = { x: 0, y: 0 };
const MAX_MARKER_RADIUS = 15;
const MAX_ARC_COUNT = 300;
const MIN_FINE_ZOOM = 2;
const SHADE_RING_COUNT = 14;

/** What a frame shows while the globe spins. */
const DRAFT_LIMITS = { siteCount: 40, arcCount: 60 };

function isOnGlobe({ x, y }: Point): boolean {
  return Math.hypot(x, y) <= GLOBE_RADIUS;
}

/** The clip angle hides the far side, and cuts a magnified globe to the same disc. */
function createProjection({ lng, lat, zoom }: GlobeView): GeoProjection {
  return geoOrthographic()
    .translate([0, 0])
    .rotate([-lng, -lat])
    .scale(GLOBE_RADIUS * zoom)
    .clipAngle((Math.asin(1 / zoom) * 180) / Math.PI);
}

function listMarkers({ siteCounts }: GlobeData, view: GlobeView, style: ChartStyle): Marker[] {
  const projection = createProjection(view);
  const fill = getMapColors(style).marker;
  return siteCounts.flatMap(([site, count]) => {
    const point =
      geoDistance(getPosition(site), [view.lng, view.lat]) < Math.asin(1 / view.zoom) &&
      projection(getPosition(site));
    if (!point) return [];
    return {
      x: point[0],
      y: point[1],
      site,
      fill,
      figure: String(count),
      radius: getMarkerRadius(count, siteCounts[0][1], MAX_MARKER_RADIUS),
    };
  });
}

/** Darkens the globe toward its rim with translucent rings of growing width. */
function drawShade(color: string): Shape[] {
  return range(1, SHADE_RING_COUNT + 1).map((ring) => {
    const strokeWidth = 2 + 120 * (ring / SHADE_RING_COUNT) ** 2;
    return {
      type: 'circle',
      ...CENTER,
      radius: GLOBE_RADIUS - strokeWidth / 2,
      stroke: color,
      strokeWidth,
      opacity: 0.02,
    };
  });
}

function drawGlobe(
  data: GlobeData,
  view: GlobeView,
  outlines: CountryOutline[],
  style: ChartStyle,
): Shape[] {
  const { sea, land, border, marker } = getMapColors(style);
  const buildPath = geoPath(createProjection(view)).digits(1);
  const arcsByWidth = groupBy(data.arcs.slice(0, MAX_ARC_COUNT), ({ count }) =>
    Math.min(4, Math.round(Math.sqrt(count))),
  );
  const arcs = Object.entries(arcsByWidth).map(([width, group]): Shape => ({
    type: 'path',
    d:
      buildPath({
        type: 'MultiLineString',
        coordinates: group.map(({ from, to }) => [from, to].map(getPosition)),
      }) ?? '',
    stroke: marker,
    strokeWidth: Number(width) * (data.arcs.length > 30 ? 0.55 : 1.1),
    opacity: 0.5,
  }));
  const shapes: Shape[] = [
    { type: 'circle', ...CENTER, radius: GLOBE_RADIUS, fill: sea },
    {
      type: 'path',
      d: buildPath(geoGraticule().step([15, 15])()) ?? '',
      stroke: mixColors(sea, style.palette[0], 0.25),
      strokeWidth: 0.5,
    },
    {
      type: 'path',
      d: buildPath({ type: 'FeatureCollection', features: outlines }) ?? '',
      fill: land,
      stroke: border,
      strokeWidth: 0.5,
    },
    ...drawShade(mixColors(style.palette[0], style.text, 0.3)),
    { type: 'circle', ...CENTER, radius: GLOBE_RADIUS, stroke: style.line, strokeWidth: 1.2 },
    ...arcs,
    ...drawMarkers(listMarkers(data, view, style), style),
  ];
  return shapes.filter((shape) => shape.type !== 'path' || shape.d !== '');
}

export const globeChart: ChartDefinition = {
  type: 'globe',
  defaultGenerations: 5,
  defaults: { scope: 'everyone' },
  requiredOptions: ['scope', 'rootPersonId', 'generations'],
  otherOptions: ['eventKind', 'arcs', 'period', 'globeView'],
  personDisplay: 'none',
  async drawChart(context) {
    const { settings, style, locale, geoData } = context;
    const { t } = locale;
    const geography = await loadGeography(context);
    const data = await selectGlobeData(context, geography);
    const { siteCounts, arcs, plottedCount, unplottedCount } = data;
    const sites = siteCounts.map(([site]) => site);
    const view = settings.globeView ?? fitGlobeView(sites);
    const coarseOutlines = await geoData.loadOutlines('coarse');
    const outlines =
      view.zoom >= MIN_FINE_ZOOM ? await geoData.loadOutlines('fine') : coarseOutlines;
    await context.job.reportProgress(1);
    const shapes = drawGlobe(data, view, outlines, style);
    const element: ChartElement = {
      ...createCenteredRect(CENTER, 2 * (GLOBE_RADIUS + MAX_MARKER_RADIUS)),
      drawShapes: () => shapes,
      drawDetails: () => drawMarkerLabels(listMarkers(data, view, style), style, isOnGlobe),
    };
    const draftData = {
      ...data,
      siteCounts: siteCounts.slice(0, DRAFT_LIMITS.siteCount),
      arcs: arcs.slice(0, DRAFT_LIMITS.arcCount),
    };
    return {
      elements: [element],
      subtitle: [
        t(`charts:maps.eventKind.${settings.eventKind}`),
        settings.period && formatPeriod(settings.period, locale),
      ]
        .filter(Boolean)
        .join(' · '),
      legend: [
        createMarkerEntry(context, t('charts:maps.eventArea')),
        ...explainApproximateSites(context, sites),
        ...(arcs.length > 0
          ? [createLineEntry(t(`charts:maps.arcs.${settings.arcs}`), getMapColors(style).marker)]
          : []),
      ],
      notes: [
        t('charts:maps.eventNote', { plottedCount, unplottedCount }),
        ...(arcs.length > MAX_ARC_COUNT
          ? [t('charts:maps.arcNote', { shownCount: MAX_ARC_COUNT, totalCount: arcs.length })]
          : []),
      ],
      yearRange: getYearRange(geography.events),
      unlocatedPlaceCount: geography.unlocatedPlaceCount,
      globe: {
        element,
        view,
        drawDraft: (draftView) => drawGlobe(draftData, draftView, coarseOutlines, style),
      },
    };
  },
};
