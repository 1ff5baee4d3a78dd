import maxBy from 'lodash/maxBy';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type { Coordinates } from '../../../model/place';
import { foldText } from '../../../text/fold';
import { isPlaceholderName } from '../../../text/placeholder-name';
import type { ChartContext } from '../../chart';
import { isInPeriod } from '../../data/years';
import type { GeoEvent, Site } from './load-geography';

/** The share of records, on each of the four sides, that the map need not take in. */
const OUTLIER_SHARE = 0.03;

export interface Tally {
  count: number;
  /** The count, or the mean lifespan. It is absent for a mean of nothing. */
  value?: number;
}

export interface MapStatistics<Area> {
  /** Every area in which the tree records anything. Its count is 0 when none of that matches. */
  tallies: Map<Area, Tally>;
  usedCount: number;
  omittedCount: number;
}

export function findCommonestSurname(events: readonly GeoEvent[]): string {
  const counts = new Map<string, number>();
  for (const { surname, placeId } of events) {
    if (surname && placeId) counts.set(surname, (counts.get(surname) ?? 0) + 1);
  }
  return (
    maxBy([...counts], ([surname, count]) => (isPlaceholderName(surname) ? 0 : count))?.[0] ?? ''
  );
}

/** Returns the corners of the area that holds the counted records, less the outermost ones unless `includesOutliers`. */
export function findExtent(
  tallies: ReadonlyMap<Site, Tally>,
  includesOutliers: boolean,
): Coordinates[] {
  const counted = [...tallies].filter(([, { count }]) => count > 0);
  const trimmedCount = includesOutliers
    ? 0
    : Math.floor(sumBy(counted, ([, { count }]) => count) * OUTLIER_SHARE);
  const findEdge = (axis: keyof Coordinates, direction: number): number => {
    let passedCount = 0;
    const sorted = sortBy(counted, ([{ coordinates }]) => direction * coordinates[axis]);
    return (sorted.find(([, { count }]) => (passedCount += count) > trimmedCount) ?? sorted[0])[0]
      .coordinates[axis];
  };
  return counted.length > 0
    ? [1, -1].map((direction) => ({
        lat: findEdge('lat', direction),
        lng: findEdge('lng', direction),
      }))
    : [];
}

/** Totals the chart's measure by area. Surnames and lifespans count at the place of birth. */
export async function aggregateMeasure<Area>(
  { settings: { measure, period }, job }: ChartContext,
  events: readonly GeoEvent[],
  areasByPlaceId: ReadonlyMap<string | undefined, Area | undefined>,
  surname: string,
): Promise<MapStatistics<Area>> {
  const kind = measure === 'surname' || measure === 'lifespan' ? 'births' : measure;
  const isChosenSurname = memoize((other: string) => foldText(other) === foldText(surname));
  const statistics: MapStatistics<Area> = { tallies: new Map(), usedCount: 0, omittedCount: 0 };
  for (const area of areasByPlaceId.values()) {
    if (area)
      statistics.tallies.set(area, { count: 0, value: measure === 'lifespan' ? undefined : 0 });
  }
  for (const event of events) {
    if (job.shouldYield()) await job.reportProgress(0.9);
    if (event.kind !== kind || (measure === 'surname' && !isChosenSurname(event.surname ?? '')))
      continue;
    const area = areasByPlaceId.get(event.placeId);
    const tally = area && statistics.tallies.get(area);
    if (
      !tally ||
      !isInPeriod(event.year, period) ||
      (measure === 'lifespan' && event.lifespan === undefined)
    ) {
      statistics.omittedCount++;
      continue;
    }
    statistics.usedCount++;
    const previous = tally.value ?? 0;
    tally.count++;
    tally.value =
      measure === 'lifespan'
        ? previous + ((event.lifespan ?? 0) - previous) / tally.count
        : tally.count;
  }
  return statistics;
}
