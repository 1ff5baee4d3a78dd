import { intersectsRect } from '../../../paper/geometry';
import type { Rect } from '../../../paper/scene';
import type { ChartContext, ChartElement } from '../../chart';
import { inflateRect } from '../../draw/paths';
import { fitLine, getTextBounds, placeLine } from '../../draw/text';
import type { NameFrequency } from './count-names';

const MIN_TEXT_SIZE = 11;
const MAX_TEXT_SIZE = 64;
const MAX_NAME_WIDTH = 620;
const ASPECT = 1.8;

/** How much the spiral's radius grows with each radian, and the distance between the positions tried on it. */
const SPIRAL_GROWTH = 1.3;
const SPIRAL_STEP = 7;

/** Places each name, most frequent first, at the first free position on a spiral from the centre. */
export async function drawNameCloud(
  { style, job }: ChartContext,
  frequencies: NameFrequency[],
): Promise<ChartElement[]> {
  const elements: ChartElement[] = [];
  const takenBounds: Rect[] = [];
  for (const [index, { name, personIds }] of frequencies.entries()) {
    const size = Math.max(
      MIN_TEXT_SIZE,
      MAX_TEXT_SIZE * Math.sqrt(personIds.length / frequencies[0].personIds.length),
    );
    const fill = index === 0 ? style.text : style.palette[(index - 1) % style.palette.length];
    const line = fitLine(
      [name],
      style.getFont(size, { bold: size > MAX_TEXT_SIZE / 2 }),
      fill,
      MAX_NAME_WIDTH,
    );
    const { x, y, width, height } = inflateRect(getTextBounds(placeLine(line, { x: 0, y: 0 })), 3);
    for (
      let angle = 0;
      elements.length === index;
      angle += SPIRAL_STEP / Math.max(SPIRAL_STEP, SPIRAL_GROWTH * angle)
    ) {
      const radius = SPIRAL_GROWTH * angle;
      const center = {
        x: ASPECT * radius * Math.cos(angle + index),
        y: radius * Math.sin(angle + index),
      };
      const bounds = { x: x + center.x, y: y + center.y, width, height };
      if (takenBounds.some((taken) => intersectsRect(taken, bounds))) continue;
      takenBounds.push(bounds);
      elements.push({
        ...bounds,
        target: { kind: 'personList', title: name, personIds },
        drawShapes: () => [placeLine(line, center)],
      });
    }
    await job.reportProgress(1);
  }
  return elements;
}
