import type { Job } from '../../../jobs/job';
import { mapInJob } from '../../../jobs/job-collections';
import type { Coordinates } from '../../../model/place';
import { getCapHeight, shrinkFontToFit } from '../../../paper/measure-text';
import type { Scene, Shape } from '../../../paper/scene';
import type { GeoData } from '../../../places/geo-data';
import {
  fitProjection,
  getCorners,
  projectOutlines,
  projectPoint,
} from '../../../places/projection';

const MAP_SIZE = { width: 460, height: 340 };
const MARKER_RADIUS = 8;
const MAX_FINE_OUTLINE_DEGREES = 45;
const COLORS = {
  sea: '#E4EDF2',
  land: '#FAF6EA',
  border: '#B5AD98',
  marker: '#7B2D26',
  markerText: '#FFFFFF',
};

export interface Marker {
  number: number;
  x: number;
  y: number;
}

function drawMarker({ number, x, y }: Marker): Shape[] {
  const text = String(number);
  const font = shrinkFontToFit(
    text,
    { family: 'sans', size: 10, bold: true },
    1.5 * MARKER_RADIUS,
    4,
  );
  return [
    {
      type: 'circle',
      x,
      y,
      radius: MARKER_RADIUS,
      fill: COLORS.marker,
      stroke: COLORS.markerText,
      strokeWidth: 0.8,
    },
    {
      type: 'text',
      x,
      y: y + getCapHeight(font) / 2,
      text,
      font,
      fill: COLORS.markerText,
      anchor: 'middle',
    },
  ];
}

/** A map fitted to `points`. Places too close to tell apart share one numbered marker. */
export class MarkerMap {
  private readonly projection: ReturnType<typeof fitProjection>;
  private readonly markers: Marker[] = [];
  private readonly markersByPoint = new Map<Coordinates, Marker>();
  private readonly routeSegments = new Set<string>();

  constructor(private readonly points: readonly Coordinates[]) {
    this.projection = fitProjection(points, MAP_SIZE);
  }

  /** Returns the marker at `point`. Markers are numbered in order of first use. */
  getMarker(point: Coordinates): Marker {
    const knownMarker = this.markersByPoint.get(point);
    if (knownMarker) return knownMarker;
    const { x, y } = projectPoint(this.projection, point);
    let marker = this.markers.find(
      (other) => Math.hypot(other.x - x, other.y - y) < 2 * MARKER_RADIUS,
    );
    if (!marker) {
      marker = { number: this.markers.length + 1, x, y };
      this.markers.push(marker);
    }
    this.markersByPoint.set(point, marker);
    return marker;
  }

  addRoute(start: Marker, end: Marker): void {
    if (start !== end)
      this.routeSegments.add(
        `M${start.x.toFixed(1)} ${start.y.toFixed(1)}L${end.x.toFixed(1)} ${end.y.toFixed(1)}`,
      );
  }

  async drawScene(geoData: GeoData, job: Job): Promise<Scene> {
    const [southWest, northEast] = getCorners(this.points, 0);
    const outlines = await geoData.loadOutlines(
      northEast.lng - southWest.lng > MAX_FINE_OUTLINE_DEGREES ? 'coarse' : 'fine',
    );
    const countries = await mapInJob(outlines, job, (outline) =>
      projectOutlines([outline], this.projection).map(({ path }): Shape => ({
        type: 'path',
        d: path,
        fill: COLORS.land,
        stroke: COLORS.border,
        strokeWidth: 0.4,
      })),
    );
    const routes = Array.from(this.routeSegments).join('');
    const shapes = countries.flat();
    if (routes)
      shapes.push({
        type: 'path',
        d: routes,
        stroke: COLORS.marker,
        strokeWidth: 0.7,
        opacity: 0.6,
      });
    shapes.push({ type: 'rect', x: 0, y: 0, ...MAP_SIZE, stroke: COLORS.border, strokeWidth: 0.8 });
    return {
      ...MAP_SIZE,
      background: COLORS.sea,
      shapes: [...shapes, ...this.markers.flatMap(drawMarker)],
    };
  }
}
