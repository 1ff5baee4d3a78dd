import { intersectsRect } from '../paper/geometry';
import type { CircleShape, PathShape, Rect, RectShape, Shape } from '../paper/scene';
import type { ChartElement } from './chart';
import { buildCirclePath, buildRectPath } from './draw/paths';

/** With more elements than this, an outline is too slow to draw and too fine to see. */
const MAX_OUTLINE_COUNT = 2500;
const CELL_PIXELS = 2;
const MIN_TEXT_PIXELS = 2;
const MIN_STROKE_PIXELS = 0.5;

function getPathData(shape: RectShape | CircleShape | PathShape): string {
  if (shape.type === 'rect') return buildRectPath(shape, shape.radius);
  return shape.type === 'circle' ? buildCirclePath(shape, shape.radius) : shape.d;
}

/** Draws `elements` without details, joining all shapes of one paint into one path. */
function drawOutlines(elements: readonly ChartElement[], scale: number): Shape[] {
  const shapes: Shape[] = [];
  const pathsByPaint = new Map<string, PathShape>();
  for (const { drawShapes, isDecoration } of elements) {
    for (const shape of drawShapes?.() ?? []) {
      if (shape.type === 'text' && shape.font.size * scale < MIN_TEXT_PIXELS) continue;
      if (shape.type === 'text' || shape.type === 'image' || shape.type === 'group') {
        shapes.push(shape);
        continue;
      }
      const { fill, stroke, dash, opacity } = shape;
      const strokeWidth = Math.max(shape.strokeWidth ?? 1, MIN_STROKE_PIXELS / scale);
      const key = `${isDecoration} ${fill} ${stroke} ${strokeWidth} ${dash} ${opacity}`;
      const path = pathsByPaint.get(key) ?? {
        type: 'path',
        d: '',
        fill,
        stroke,
        strokeWidth,
        dash,
        opacity,
      };
      if (!pathsByPaint.has(key)) shapes.push(path);
      pathsByPaint.set(key, path);
      path.d += getPathData(shape);
    }
  }
  return shapes;
}

/** Reduces `elements` to a grid of coloured cells, so that the cost follows the pixels and not the elements. */
function drawCells(elements: readonly ChartElement[], view: Rect, scale: number): Shape[] {
  const size = CELL_PIXELS / scale;
  // The grid is fixed to the chart, so that cells do not shimmer while the view pans.
  const [left, top] = [view.x, view.y].map((start) => Math.floor(start / size) * size);
  const [columnCount, rowCount] = [view.width, view.height].map(
    (length) => Math.ceil(length / size) + 1,
  );
  const cells = new Array<string | undefined>(columnCount * rowCount);
  for (const { x, y, width, height, overviewColor } of elements) {
    if (!overviewColor) continue;
    const firstColumn = Math.max(0, Math.floor((x - left) / size));
    const endColumn = Math.min(
      columnCount,
      Math.max(firstColumn + 1, Math.floor((x + width - left) / size)),
    );
    const firstRow = Math.max(0, Math.floor((y - top) / size));
    const endRow = Math.min(
      rowCount,
      Math.max(firstRow + 1, Math.floor((y + height - top) / size)),
    );
    for (let row = firstRow; row < endRow; row++) {
      for (let column = firstColumn; column < endColumn; column++)
        cells[row * columnCount + column] = overviewColor;
    }
  }
  const pathsByColor = new Map<string, string>();
  for (let index = 0, start = 0; index < cells.length; index++) {
    const color = cells[index];
    if (color === cells[index + 1] && (index + 1) % columnCount !== 0) continue;
    const run =
      color && `M${start % columnCount} ${Math.floor(start / columnCount)}h${index + 1 - start}`;
    if (color) pathsByColor.set(color, (pathsByColor.get(color) ?? '') + run);
    start = index + 1;
  }
  const shapes = Array.from(pathsByColor, ([stroke, d]): Shape => ({
    type: 'path',
    d,
    stroke,
    strokeWidth: 1,
    opacity: 0.6,
  }));
  return [{ type: 'group', x: left, y: top + size / 2, scale: size, shapes }];
}

/** Returns the indexes of the elements that intersect `view`. */
export function findIndexesInView(elements: readonly ChartElement[], view: Rect): number[] {
  const indexes: number[] = [];
  for (let index = 0; index < elements.length; index++) {
    if (intersectsRect(elements[index], view)) indexes.push(index);
  }
  return indexes;
}

/** Draws a distant view of `elements`, which lie within `view`, at `scale` pixels for each chart unit. */
export function drawOverview(
  elements: readonly ChartElement[],
  view: Rect,
  scale: number,
): Shape[] {
  const drawn = elements.filter(({ drawShapes }) => drawShapes);
  if (drawn.length <= MAX_OUTLINE_COUNT) {
    const textBlocks = elements.filter(
      ({ drawShapes, overviewColor }) => overviewColor && !drawShapes,
    );
    return [
      ...drawOutlines(drawn, scale),
      ...(textBlocks.length > 0 ? drawCells(textBlocks, view, scale) : []),
    ];
  }
  const posterParts = drawn.filter(({ isPosterPart }) => isPosterPart);
  return [...drawOutlines(posterParts, scale), ...drawCells(elements, view, scale)];
}
