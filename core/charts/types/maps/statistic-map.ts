import { geoContains, type GeoProjection } from 'd3-geo';
import clamp from 'lodash/clamp';
import { mapInJob } from '../../../jobs/job-collections';
import { containsPoint } from '../../../paper/geometry';
import type { Shape } from '../../../paper/scene';
import type { CountryOutline } from '../../../places/outlines';
import {
  fitProjection,
  projectOutlines,
  projectPoint,
  type ProjectedOutline,
} from '../../../places/projection';
import type { ChartContext, ChartDefinition, ChartElement, LegendEntry } from '../../chart';
import { formatPeriod, getYearRange } from '../../data/years';
import { createSwatchEntry } from '../../draw/legend-entries';
import { buildCirclePath, inflateRect, type Point } from '../../draw/paths';
import { mixColors } from '../../style/colors';
import { createColorScale } from './color-scale';
import { loadGeography, type Geography } from './load-geography';
import { findCommonestSurname, findExtent, aggregateMeasure, type Tally } from './map-statistics';
import {
  createMarkerEntry,
  drawMarkerLabels,
  drawMarkers,
  explainApproximateSites,
  getMapColors,
  getMarkerRadius,
  type Marker,
} from './markers';

const FRAME = { x: 0, y: 0, width: 960, height: 520 };
const NO_DATA_COLOR = '#9A8C70';
const MAX_MARKER_RADIUS = 22;

/** All circles together cover about this much, so that many places do not merge into one blot. */
const TOTAL_MARKER_AREA = 14_000;

/** The Mercator scale from which the coarse outlines look angular: the frame then spans about 110 degrees. */
const MIN_FINE_SCALE = 500;

interface MapLayer extends Pick<ChartElement, 'drawShapes' | 'drawDetails'> {
  getCountryFill(countryCode?: string): string;
  legend: LegendEntry[];
  usedCount: number;
  omittedCount: number;
  /** The records whose place lies beyond the edge of the map. */
  outsideCount?: number;
}

function getMaxCount(tallies: ReadonlyMap<unknown, Tally>): number {
  return [...tallies.values()].reduce((maxCount, { count }) => Math.max(maxCount, count), 1);
}

/** Finds the country of each place that has coordinates but names no country. */
async function completeCountryCodes(
  { job }: ChartContext,
  { sites, countryCodes }: Geography,
  outlines: CountryOutline[],
): Promise<Geography['countryCodes']> {
  const completed = new Map(countryCodes);
  for (const [placeId, { coordinates }] of sites) {
    if (completed.get(placeId)) continue;
    completed.set(
      placeId,
      outlines.find((outline) => geoContains(outline, [coordinates.lng, coordinates.lat]))
        ?.properties.countryCode,
    );
    await job.reportProgress(0.85);
  }
  return completed;
}

async function createCountryLayer(
  context: ChartContext,
  geography: Geography,
  surname: string,
): Promise<MapLayer> {
  const { settings, style, locale, geoData, cache } = context;
  const countryCodes = await cache.getValue('countryCodes', [], async () =>
    completeCountryCodes(context, geography, await geoData.loadOutlines('coarse')),
  );
  const { tallies, ...counts } = await aggregateMeasure(
    context,
    geography.events,
    countryCodes,
    surname,
  );
  const scale = createColorScale(context, getMaxCount(tallies));
  const stroke = getMapColors(style).border;
  const [zeroFill, noDataFill] = [style.surface, mixColors(style.surface, NO_DATA_COLOR, 0.24)];
  return {
    ...counts,
    getCountryFill(countryCode = '') {
      const tally = tallies.get(countryCode);
      if (tally?.value === undefined) return noDataFill;
      return tally.count === 0 ? zeroFill : scale.getColor(tally.value);
    },
    legend: [
      createSwatchEntry(locale.t('charts:maps.noData'), { fill: noDataFill, stroke }),
      ...(settings.measure === 'lifespan'
        ? []
        : [createSwatchEntry('0', { fill: zeroFill, stroke })]),
      ...scale.legend,
    ],
  };
}

async function createCircleLayer(
  context: ChartContext,
  geography: Geography,
  surname: string,
  projection: GeoProjection,
): Promise<MapLayer> {
  const { settings, style, locale } = context;
  const { tallies, ...counts } = await aggregateMeasure(
    context,
    geography.events,
    geography.sites,
    surname,
  );
  const { land, marker } = getMapColors(style);
  const maxCount = getMaxCount(tallies);
  const scale = settings.measure === 'lifespan' ? createColorScale(context, maxCount) : undefined;
  const markers: Marker[] = [];
  const zeroPoints: Point[] = [];
  let outsideCount = 0;
  const maxRadius = clamp(
    Math.sqrt((TOTAL_MARKER_AREA * maxCount) / (Math.PI * counts.usedCount)),
    9,
    MAX_MARKER_RADIUS,
  );
  for (const [site, { count, value = 0 }] of [...tallies].sort((a, b) => b[1].count - a[1].count)) {
    const point = projectPoint(projection, site.coordinates);
    const radius = getMarkerRadius(count, maxCount, maxRadius);
    if (!containsPoint(inflateRect(FRAME, -radius), point)) outsideCount += count;
    else if (count === 0) zeroPoints.push(point);
    else
      markers.push({
        ...point,
        site,
        radius,
        fill: scale?.getColor(value) ?? marker,
        figure: String(Math.round(value)),
      });
  }
  const drawZeros = (points: Point[]): Shape[] =>
    points.length > 0
      ? [
          {
            type: 'path',
            d: points.map((point) => buildCirclePath(point, 1.3)).join(''),
            stroke: style.line,
            strokeWidth: 0.5,
          },
        ]
      : [];
  return {
    ...counts,
    outsideCount,
    getCountryFill: () => land,
    drawShapes: () => drawZeros(zeroPoints).concat(drawMarkers(markers, style)),
    drawDetails: () => drawMarkerLabels(markers, style, (point) => containsPoint(FRAME, point)),
    legend: [
      ...(scale?.legend ?? []),
      createMarkerEntry(context, locale.t('charts:maps.countArea', { maxCount })),
      ...explainApproximateSites(
        context,
        markers.map(({ site }) => site),
      ),
      ...(zeroPoints.length > 0
        ? [
            {
              label: locale.t('charts:maps.zero'),
              drawSymbol: (center: Point) => drawZeros([center]),
            },
          ]
        : []),
    ],
  };
}

async function loadOutlines(
  { geoData, job }: ChartContext,
  projection: GeoProjection,
): Promise<ProjectedOutline[]> {
  const countries = await geoData.loadOutlines(
    projection.scale() >= MIN_FINE_SCALE ? 'fine' : 'coarse',
  );
  const outlinesByCountry = await mapInJob(countries, job.createSubJob(0.9, 0.9), (country) =>
    projectOutlines([country], projection),
  );
  return outlinesByCountry.flat();
}

export const statisticMapChart: ChartDefinition = {
  type: 'statistic-map',
  defaultGenerations: 1,
  requiredOptions: ['measure', 'surname', 'mapDisplay'],
  otherOptions: ['showsOutliers', 'period'],
  personDisplay: 'none',
  requiresLegend: true,
  skipsGraph: true,
  async drawChart(context) {
    const { settings, style, locale, cache } = context;
    const { measure, period } = settings;
    const geography = await loadGeography(context);
    const surname =
      measure === 'surname'
        ? settings.surname?.trim() || findCommonestSurname(geography.events)
        : '';
    // The extent ignores the period, so that the map stands still while the period changes.
    const allTime = await aggregateMeasure(
      { ...context, settings: { ...settings, period: undefined } },
      geography.events,
      geography.sites,
      surname,
    );
    const isShaded = settings.mapDisplay === 'countries';
    const extent = findExtent(allTime.tallies, settings.showsOutliers || isShaded);
    const projection = fitProjection(extent, {
      ...FRAME,
      padding: 56,
      minSpanDegrees: isShaded ? 20 : 4,
    });
    const outlines = await cache.getValue('outlines', extent, () =>
      loadOutlines(context, projection),
    );
    const { getCountryFill, legend, usedCount, omittedCount, outsideCount, ...layer } =
      await (isShaded
        ? createCountryLayer(context, geography, surname)
        : createCircleLayer(context, geography, surname, projection));
    const { sea, border } = getMapColors(style);
    const drawBaseMap = (): Shape[] => [
      { type: 'rect', ...FRAME, fill: sea },
      ...outlines.map(({ path, countryCode }): Shape => ({
        type: 'path',
        d: path,
        fill: getCountryFill(countryCode),
        stroke: border,
        strokeWidth: 0.45,
      })),
      { type: 'rect', ...FRAME, stroke: style.line, strokeWidth: 1 },
    ];
    return {
      elements: [
        { ...FRAME, drawShapes: drawBaseMap },
        { ...FRAME, ...layer },
      ],
      subtitle: [
        locale.t(`charts:maps.measure.${measure}`, { surname }),
        period && formatPeriod(period, locale),
      ]
        .filter(Boolean)
        .join(' · '),
      legend,
      notes: [
        locale.t('charts:maps.statisticNote', { usedCount, omittedCount }),
        ...(outsideCount ? [locale.t('charts:maps.outsideNote', { count: outsideCount })] : []),
      ],
      yearRange: getYearRange(geography.events),
      unlocatedPlaceCount: geography.unlocatedPlaceCount,
    };
  },
};
