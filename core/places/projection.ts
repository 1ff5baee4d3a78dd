import { geoMercator, geoPath, type GeoProjection } from 'd3-geo';
import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import type { Job } from '../jobs/job';
import type { Coordinates } from '../model/place';
import type { Rect } from '../paper/scene';
import type { CountryOutline } from './outlines';

export interface MapFrame {
  width: number;
  height: number;
  x?: number;
  y?: number;
  /** The space kept between the outermost points and the edge. */
  padding?: number;
  /** The least extent shown, so that one town still comes with a coast or a border. */
  minSpanDegrees?: number;
}

export interface ProjectedOutline {
  name: string;
  countryCode?: string;
  /** SVG path data. */
  path: string;
  bounds: Rect;
  /** The centroid and area of a country's main landmass. Only `projectPolygons` sets it. */
  mainland?: { x: number; y: number; area: number };
}

/** Mercator has no poles. */
const MAX_LATITUDE = 84;

const INHABITED_WORLD: Coordinates[] = [
  { lat: -55, lng: -170 },
  { lat: 72, lng: 179 },
];

function convertToPosition({ lat, lng }: Coordinates): [number, number] {
  return [clamp(lng, -180, 180), clamp(lat, -MAX_LATITUDE, MAX_LATITUDE)];
}

function getRange(values: number[], minSpan: number): [number, number] {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  const margin = Math.max(0, minSpan - (max - min)) / 2;
  return [min - margin, max + margin];
}

/** Returns the south-west and north-east corners around `points`, or around the world for none. */
export function getCorners(
  points: readonly Coordinates[],
  minSpanDegrees: number,
): [Coordinates, Coordinates] {
  const shownPoints = points.length > 0 ? points : INHABITED_WORLD;
  const [south, north] = getRange(
    shownPoints.map(({ lat }) => lat),
    minSpanDegrees,
  );
  const [west, east] = getRange(
    shownPoints.map(({ lng }) => lng),
    minSpanDegrees,
  );
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

/** Returns a Mercator projection that fits `points` into `frame` and clips paths to it. */
export function fitProjection(points: readonly Coordinates[], frame: MapFrame): GeoProjection {
  const { x = 0, y = 0, width, height, minSpanDegrees = 6 } = frame;
  const { padding = Math.min(width, height) * 0.1 } = frame;
  const coordinates = getCorners(points, minSpanDegrees).map(convertToPosition);
  return geoMercator()
    .precision(0)
    .fitExtent(
      [
        [x + padding, y + padding],
        [x + width - padding, y + height - padding],
      ],
      { type: 'MultiPoint', coordinates },
    )
    .clipExtent([
      [x, y],
      [x + width, y + height],
    ]);
}

export function projectPoint(
  projection: GeoProjection,
  coordinates: Coordinates,
): { x: number; y: number } {
  const position = projection(convertToPosition(coordinates));
  if (!position) throw new Error(`Cannot project coordinates ${JSON.stringify(coordinates)}`);
  return { x: position[0], y: position[1] };
}

/** Returns the countries that show in `projection`. */
export function projectOutlines(
  outlines: readonly CountryOutline[],
  projection: GeoProjection,
): ProjectedOutline[] {
  const generator = geoPath(projection).digits(1);
  return outlines.flatMap((outline) => {
    const path = generator(outline);
    if (!path) return [];
    const [[x, y], [right, bottom]] = generator.bounds(outline);
    return { ...outline.properties, path, bounds: { x, y, width: right - x, height: bottom - y } };
  });
}

function splitPolygons(outline: CountryOutline): CountryOutline[] {
  if (outline.geometry.type === 'Polygon') return [outline];
  return outline.geometry.coordinates.map((coordinates) => ({
    ...outline,
    geometry: { type: 'Polygon', coordinates },
  }));
}

/** Projects each mainland and island as its own path, so that a screen can skip those out of view. */
export async function projectPolygons(
  outlines: readonly CountryOutline[],
  projection: GeoProjection,
  job: Job,
): Promise<ProjectedOutline[]> {
  const paths: ProjectedOutline[] = [];
  for (const [index, outline] of outlines.entries()) {
    // Mercator draws Antarctica larger than the rest of the world.
    if (outline.properties.countryCode === 'AQ') continue;
    const polygons = splitPolygons(outline);
    const mainland = maxBy(polygons, ({ geometry }) => geometry.coordinates[0].length);
    for (const polygon of polygons) {
      const path = projectOutlines([polygon], projection).at(0);
      if (path && polygon === mainland) {
        const [x, y] = geoPath(projection).centroid(polygon);
        path.mainland = { x, y, area: geoPath(projection).area(polygon) };
      }
      if (path) paths.push(path);
      if (job.shouldYield()) await job.reportProgress(index / outlines.length);
    }
  }
  return paths;
}
