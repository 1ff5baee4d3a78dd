import {
  getCapHeight,
  measureText,
  shrinkFontToFit,
  truncateText,
  wrapText,
} from '../../paper/measure-text';
import type { Font, Rect, Shape, TextShape } from '../../paper/scene';
import type { ChartElement } from '../chart';
import type { ChartStyle } from '../style/chart-style';
import { createCenteredRect, type Point } from './paths';

/** One line of text that has no position yet. */
export type TextLine = Pick<TextShape, 'text' | 'font' | 'fill'>;

/** Text shrinks to this fraction of its size before a shorter wording is tried. */
export const MIN_SHRINK = 0.84;
const LINE_HEIGHTS = { sans: 1.28, serif: 1.1 };
const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };
const TAG_FONT: Font = { family: 'sans', size: 6.5, bold: true };

const TAG_PADDING = 7;

export const TAG_HEIGHT = 11;

export function getLineHeight(font: Font): number {
  return font.size * LINE_HEIGHTS[font.family];
}

/** Returns the first of `candidates` (longest first) that fits `maxWidth`, or the last one truncated. */
export function fitLine(
  candidates: readonly string[],
  font: Font,
  fill: string,
  maxWidth: number,
): TextLine {
  const text =
    candidates.find((candidate) => measureText(candidate, font) * MIN_SHRINK <= maxWidth) ??
    candidates[candidates.length - 1];
  const fittedFont = shrinkFontToFit(text, font, maxWidth, font.size * MIN_SHRINK);
  return { text: truncateText(text, fittedFont, maxWidth), font: fittedFont, fill };
}

/** Wraps `text` into lines of about equal length, so that centred text leaves no lone word. */
export function wrapEvenly(text: string, font: Font, maxWidth: number): string[] {
  const width = measureText(text, font);
  return wrapText(
    text,
    font,
    Math.min(maxWidth, width / Math.ceil(width / maxWidth) + 4 * font.size),
  );
}

/** Positions `line` so that its capitals are centred on `point` vertically. */
export function placeLine(
  line: TextLine,
  { x, y }: Point,
  anchor: TextShape['anchor'] = 'middle',
): TextShape {
  return { type: 'text', ...line, x, y: y + getCapHeight(line.font) / 2, anchor };
}

/** Returns each line's offset from the middle of a stack of `lines`. */
export function getLineOffsets(lines: readonly TextLine[]): number[] {
  let height = 0;
  const centers = lines.map(
    ({ font }) => (height += getLineHeight(font)) - getLineHeight(font) / 2,
  );
  return centers.map((center) => center - height / 2);
}

/** Stacks `lines` around `center`, turned clockwise by `rotation` degrees. */
export function stackLines(
  lines: readonly TextLine[],
  center: Point,
  anchor: TextShape['anchor'] = 'middle',
  rotation = 0,
): TextShape[] {
  const radians = (rotation * Math.PI) / 180;
  return getLineOffsets(lines).map((offset, index) => {
    const baseline = offset + getCapHeight(lines[index].font) / 2;
    return {
      type: 'text',
      ...lines[index],
      x: center.x - baseline * Math.sin(radians),
      y: center.y + baseline * Math.cos(radians),
      anchor,
      rotation: rotation || undefined,
    };
  });
}

/** Returns the bounds of `shape` before its rotation. */
export function getTextBounds({
  x,
  y,
  text,
  font,
  anchor = 'start',
  letterSpacing = 0,
}: TextShape): Rect {
  const width = measureText(text, font) + letterSpacing * text.length;
  return {
    x: x - width * ANCHOR_FRACTIONS[anchor],
    y: y - font.size * 0.78,
    width,
    height: font.size,
  };
}

export function createTextElement(shape: TextShape): ChartElement {
  return { ...getTextBounds(shape), drawDetails: () => [shape] };
}

function drawTag(text: string, center: Point, style: ChartStyle, stroke: string): Shape[] {
  const bounds = createCenteredRect(
    center,
    Math.max(TAG_HEIGHT, measureText(text, TAG_FONT) + TAG_PADDING),
    TAG_HEIGHT,
  );
  return [
    {
      type: 'rect',
      ...bounds,
      radius: TAG_HEIGHT / 2,
      fill: style.background,
      stroke,
      strokeWidth: 0.6,
    },
    placeLine({ text, font: TAG_FONT, fill: style.text }, center),
  ];
}

/** Creates a small pill with `text`, for numbers and cross-references. Its bounds are an upper estimate. */
export function createTag(
  text: string,
  center: Point,
  style: ChartStyle,
  stroke = style.line,
): ChartElement {
  const { x, y, width, height } = createCenteredRect(
    center,
    text.length * TAG_FONT.size * 0.8 + TAG_PADDING,
    TAG_HEIGHT,
  );
  return { x, y, width, height, drawDetails: () => drawTag(text, center, style, stroke) };
}
