import type { Job } from '../jobs/job';
import { forEachInJob } from '../jobs/job-collections';
import type { PageSize } from '../paper/page-sizes';
import type { GroupShape, Rect, Scene, Shape } from '../paper/scene';
import type { Chart, ChartElement } from './chart';

export interface PersonBox extends Rect {
  personId: string;
}

export function drawElement({ drawShapes, drawDetails }: ChartElement): Shape[] {
  return (drawShapes?.() ?? []).concat(drawDetails?.() ?? []);
}

export async function drawElements(elements: readonly ChartElement[], job: Job): Promise<Shape[]> {
  const shapes: Shape[] = [];
  await forEachInJob(elements, job, (element) => {
    for (const shape of drawElement(element)) shapes.push(shape);
  });
  return shapes;
}

/** Scales and centres the part `source` of `shapes` into `target`. */
export function fitShapes(
  shapes: Shape[],
  source: Rect,
  target: Rect,
): GroupShape & { scale: number } {
  const scale = Math.min(target.width / source.width, target.height / source.height);
  return {
    type: 'group',
    shapes,
    scale,
    x: target.x + target.width / 2 - (source.x + source.width / 2) * scale,
    y: target.y + target.height / 2 - (source.y + source.height / 2) * scale,
  };
}

/** Returns a scene of `size` that shows the part `source` of `shapes`. */
export function createScene(
  shapes: Shape[],
  source: Rect,
  { width, height }: PageSize,
  background?: string,
): Scene {
  return {
    width,
    height,
    background,
    shapes: [fitShapes(shapes, source, { x: 0, y: 0, width, height })],
  };
}

/** Lists a box for each person drawn, measured from the top left corner of the chart. */
export function listPersonBoxes({ elements, bounds }: Chart): PersonBox[] {
  return elements.flatMap((element) => {
    if (element.target?.kind !== 'person') return [];
    const { x, y, width, height } = element.target.box ?? element;
    return { personId: element.target.personId, x: x - bounds.x, y: y - bounds.y, width, height };
  });
}
