import { geoCentroid, geoDistance } from 'd3-geo';
import clamp from 'lodash/clamp';
import type { GlobeView } from '../../../model/chart-doc';
import type { Site } from './load-geography';

export const GLOBE_RADIUS = 330;

const MAX_ZOOM = 40;

/** Beyond this, the first view would no longer look like a globe. */
const MAX_INITIAL_ZOOM = 3;

/** The first view takes in this share of the sites, so that one emigrant does not shrink the rest to a dot. */
const INITIAL_SHARE = 0.95;
const DEGREES_PER_RADIAN = 180 / Math.PI;

export function getPosition({ coordinates }: Site): [number, number] {
  return [coordinates.lng, coordinates.lat];
}

export function fitGlobeView(sites: readonly Site[]): GlobeView {
  const coordinates = sites.map(getPosition);
  const [lng, lat] = geoCentroid({ type: 'MultiPoint', coordinates });
  if (Number.isNaN(lng)) return { lng: -20, lat: 35, zoom: 1 };
  const distances = coordinates
    .map((position) => geoDistance(position, [lng, lat]))
    .sort((a, b) => a - b);
  const reach = Math.min(
    Math.PI / 2,
    distances[Math.floor(distances.length * INITIAL_SHARE)] * 1.25,
  );
  return { lng, lat, zoom: clamp(1 / Math.sin(reach), 1, MAX_INITIAL_ZOOM) };
}

/** Turns the globe so that its surface follows a drag by (`dx`, `dy`) chart units, and magnifies it by `factor`. */
export function moveGlobeView(
  { lng, lat, zoom }: GlobeView,
  dx: number,
  dy: number,
  factor = 1,
): GlobeView {
  const degreesPerUnit = DEGREES_PER_RADIAN / (GLOBE_RADIUS * zoom);
  const parallelScale = Math.max(0.4, Math.cos(lat / DEGREES_PER_RADIAN));
  return {
    lng: (lng - (dx * degreesPerUnit) / parallelScale) % 360,
    lat: clamp(lat + dy * degreesPerUnit, -90, 90),
    zoom: clamp(zoom * factor, 1, MAX_ZOOM),
  };
}
