import parsePath from 'svgpath';
import type { Rect } from '../scene';
import { roundLength } from '../scene-resources';

/** The distance from a corner to the control points of its quarter circle, as a share of the radius. */
const CONTROL_POINT_INSET = 1 - 0.5523;

function formatOperator(operator: string, ...operands: number[]): string {
  let text = '';
  for (const operand of operands) text += `${roundLength(operand)} `;
  return text + operator;
}

/** Returns the PDF path operators of a rectangle with rounded corners. */
export function traceRect({ x, y, width, height }: Rect, cornerRadius = 0): string {
  const radius = Math.min(cornerRadius, width / 2, height / 2);
  if (radius <= 0) return formatOperator('re', x, y, width, height);
  const right = x + width;
  const bottom = y + height;
  const inset = radius * CONTROL_POINT_INSET;
  return [
    formatOperator('m', x + radius, y),
    formatOperator('l', right - radius, y),
    formatOperator('c', right - inset, y, right, y + inset, right, y + radius),
    formatOperator('l', right, bottom - radius),
    formatOperator('c', right, bottom - inset, right - inset, bottom, right - radius, bottom),
    formatOperator('l', x + radius, bottom),
    formatOperator('c', x + inset, bottom, x, bottom - inset, x, bottom - radius),
    formatOperator('l', x, y + radius),
    formatOperator('c', x, y + inset, x + inset, y, x + radius, y),
    'h',
  ].join(' ');
}

/** Returns the PDF path operators of SVG path data. */
export function traceSvgPath(pathData: string): string {
  const operators: string[] = [];
  parsePath(pathData)
    .abs()
    .unshort()
    .unarc()
    .iterate((segment, _index, x, y) => {
      switch (segment[0]) {
        case 'M':
          operators.push(formatOperator('m', segment[1], segment[2]));
          break;
        case 'L':
          operators.push(formatOperator('l', segment[1], segment[2]));
          break;
        case 'H':
          operators.push(formatOperator('l', segment[1], y));
          break;
        case 'V':
          operators.push(formatOperator('l', x, segment[1]));
          break;
        case 'C': {
          const [, ...coordinates] = segment;
          operators.push(formatOperator('c', ...coordinates));
          break;
        }
        case 'Q': {
          // PDF has cubic curves only.
          const [, controlX, controlY, endX, endY] = segment;
          const first = [(x + 2 * controlX) / 3, (y + 2 * controlY) / 3];
          const second = [(endX + 2 * controlX) / 3, (endY + 2 * controlY) / 3];
          operators.push(formatOperator('c', ...first, ...second, endX, endY));
          break;
        }
        case 'Z':
          operators.push('h');
          break;
      }
    });
  return operators.join('\n');
}
