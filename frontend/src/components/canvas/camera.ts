import type { Rect } from '@kinbough/core/paper/scene';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Maps content to the screen: `screen = content * scale + (x, y)`. */
export interface Camera extends Point {
  scale: number;
}

const MAX_SCALE = 5;

const FIT_MARGIN = 16;
const MAX_FIT_SCALE = 2;

export function convertToContent(camera: Camera, point: Point): Point {
  'worklet';
  return { x: (point.x - camera.x) / camera.scale, y: (point.y - camera.y) / camera.scale };
}

/** Zooms by `factor` while the content under the screen point `anchor` stays where it is. */
export function zoomCamera(
  camera: Camera,
  anchor: Point,
  factor: number,
  minScale: number,
): Camera {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(minScale, camera.scale * factor));
  const point = convertToContent(camera, anchor);
  return { x: anchor.x - point.x * scale, y: anchor.y - point.y * scale, scale };
}

/** Returns the content that `camera` shows, widened on each side by `overscan` times the view's size. */
export function getVisibleRect(camera: Camera, view: Size, overscan: number): Rect {
  'worklet';
  const origin = convertToContent(camera, {
    x: -view.width * overscan,
    y: -view.height * overscan,
  });
  const factor = (1 + 2 * overscan) / camera.scale;
  return { x: origin.x, y: origin.y, width: view.width * factor, height: view.height * factor };
}

export function containsRect(outer: Rect, inner: Rect): boolean {
  'worklet';
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

function getFitScale(rect: Size, view: Size): number {
  const scale = Math.min(
    (view.width - 2 * FIT_MARGIN) / rect.width,
    (view.height - 2 * FIT_MARGIN) / rect.height,
  );
  return scale > 0 ? Math.min(scale, MAX_FIT_SCALE) : 1;
}

export function centerCamera(rect: Rect, view: Size, scale: number): Camera {
  return {
    x: view.width / 2 - (rect.x + rect.width / 2) * scale,
    y: view.height / 2 - (rect.y + rect.height / 2) * scale,
    scale,
  };
}

/** Returns the camera that shows all of `rect` in the part of `view` below `topInset`. */
export function getFitCamera(rect: Rect, view: Size, topInset: number): Camera {
  const area = { width: view.width, height: view.height - topInset };
  const camera = centerCamera(rect, area, getFitScale(rect, area));
  return { ...camera, y: camera.y + topInset };
}
