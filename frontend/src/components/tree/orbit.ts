import type { LayeredTree, Point3d } from '@kinbough/core/explorer/layout-layers';
import type { Size } from '@/components/canvas/camera';

/** The viewer's position around the 3D tree. Angles are radians. */
export interface Orbit {
  yaw: number;
  pitch: number;
  zoom: number;
}

/** How the tree's own units map to the view at a zoom of 1. */
export interface Framing extends Size {
  centerY: number;
  scale: number;
  eyeDistance: number;
}

export interface ProjectedPoint {
  x: number;
  y: number;
  /** Grows toward the viewer. */
  depth: number;
  scale: number;
}

export const INITIAL_ORBIT: Orbit = { yaw: 0.42, pitch: 0.42, zoom: 1 };

export const NODE_SIZE = { width: 96, height: 58 };

/** Room for the node cards that overhang the rings. */
const MARGIN = 64;
const MAX_FIT_SCALE = 1.3;

export function getFraming({ layers }: LayeredTree, view: Size): Framing {
  const heights = [0, ...layers.map(({ y }) => y)];
  const [top, bottom] = [Math.min(...heights), Math.max(...heights)];
  const radius = Math.max(0, ...layers.map((layer) => layer.radius)) + MARGIN;
  const height =
    (bottom - top) * Math.cos(INITIAL_ORBIT.pitch) +
    2 * radius * Math.sin(INITIAL_ORBIT.pitch) +
    MARGIN;
  const scale = Math.min(MAX_FIT_SCALE, view.width / (2 * radius), view.height / height);
  return {
    ...view,
    centerY: (top + bottom) / 2,
    scale,
    eyeDistance: 5 * Math.hypot(radius, height / 2),
  };
}

/** Rotates `point` by `orbit` and projects it into the view in perspective. */
export function projectPoint(point: Point3d, orbit: Orbit, framing: Framing): ProjectedPoint {
  'worklet';
  const x = point.x * Math.cos(orbit.yaw) + point.z * Math.sin(orbit.yaw);
  const z = point.z * Math.cos(orbit.yaw) - point.x * Math.sin(orbit.yaw);
  // Zooming in moves the pivot from the middle of the tree toward the focus person at y = 0.
  const height = point.y - framing.centerY / Math.max(1, orbit.zoom);
  const y = height * Math.cos(orbit.pitch) + z * Math.sin(orbit.pitch);
  const depth = z * Math.cos(orbit.pitch) - height * Math.sin(orbit.pitch);
  const scale = (framing.scale * orbit.zoom * framing.eyeDistance) / (framing.eyeDistance - depth);
  return { x: framing.width / 2 + x * scale, y: framing.height / 2 + y * scale, depth, scale };
}

export function zoomOrbit(orbit: Orbit, factor: number): Orbit {
  'worklet';
  return {
    yaw: orbit.yaw,
    pitch: orbit.pitch,
    zoom: Math.min(6, Math.max(0.5, orbit.zoom * factor)),
  };
}

export function rotateOrbit(orbit: Orbit, dragX: number, dragY: number): Orbit {
  'worklet';
  return {
    yaw: orbit.yaw + dragX / 120,
    pitch: Math.min(1.3, Math.max(-1.3, orbit.pitch + dragY / 200)),
    zoom: orbit.zoom,
  };
}
