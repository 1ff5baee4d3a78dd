import { measureText } from '../paper/measure-text';
import type { Font, Shape } from '../paper/scene';
import type { Heading, RichText } from '../reports/document';
import { toInlines, toPlainText, toSpan } from '../reports/rich-text';
import { createRule, type Slice } from './slices';
import { breakLines, drawLine, getBaselineOffset, measureLine, type Line } from './text-lines';
import type { Typography } from './typography';

const DISPLAY_LINE_HEIGHT = 1.25;

export interface DisplayText {
  text: RichText;
  font: Font;
  color: string;
  isCentered?: boolean;
  spaceBefore?: number;
}

function isCapitalized(word = ''): boolean {
  return word.charAt(0) !== word.charAt(0).toLowerCase();
}

/** Joins consecutive capitalised words with non-breaking spaces, unless `title` then needs more lines. */
function keepNamesTogether(title: string, font: Font, width: number): string {
  const words = title.split(' ');
  const joinedTitle = words.reduce((text, word, index) => {
    const isInName = isCapitalized(words[index - 1]) && isCapitalized(word);
    return text + (isInName ? '\u00a0' : ' ') + word;
  });
  const countLines = (text: string): number => breakLines(text, font, () => width).length;
  const fitsWidth = joinedTitle.split(' ').every((name) => measureText(name, font) <= width);
  return fitsWidth && countLines(joinedTitle) === countLines(title) ? joinedTitle : title;
}

/** Breaks `title` into the fewest lines, and makes them as even as its names allow. */
function breakBalancedLines(title: RichText, font: Font, width: number): Line[] {
  const text = typeof title === 'string' ? keepNamesTogether(title, font, width) : title;
  const wordWidths = toPlainText(text)
    .split(' ')
    .map((word) => measureText(word, font));
  const minShare = Math.max(0.5 * width, ...wordWidths) / width;
  let lines = breakLines(text, font, () => width);
  for (let share = 0.95; lines.length > 1 && share > minShare; share -= 0.05) {
    const narrowerLines = breakLines(text, font, () => share * width);
    if (narrowerLines.length > lines.length) break;
    lines = narrowerLines;
  }
  return lines;
}

/** Sets a title, heading or caption. Each line keeps with the next. */
export function createDisplaySlices(
  { text, font, color, isCentered, spaceBefore }: DisplayText,
  width: number,
): Slice[] {
  if (text === '') return [];
  const height = font.size * DISPLAY_LINE_HEIGHT;
  return (
    isCentered ? breakBalancedLines(text, font, width) : breakLines(text, font, () => width)
  ).map((line, index) => ({
    height,
    spaceBefore: index === 0 ? spaceBefore : 0,
    keepsWithNext: true,
    draw: (canvas, y) =>
      drawLine(
        canvas,
        line,
        isCentered ? (width - measureLine(line)) / 2 : 0,
        y + getBaselineOffset(font, height),
        color,
      ),
  }));
}

/** Draws the rule under a title, in the form that the style asks for. */
export function drawTitleRule(
  { style, width, colors }: Typography,
  y: number,
  isCentered: boolean,
): Shape[] {
  const middle = width / 2;
  if (!isCentered) return [createRule(0, y, width, colors.accent, 1.2)];
  if (style.titleStyle !== 'ornamented')
    return [createRule(middle - 24, y, 48, colors.accent, 0.7)];
  const leaves = [1, -1].map(
    (side) =>
      `M${middle + side * 7} ${y}q${side * 8} -5.5 ${side * 18} 0q${side * -10} 5.5 ${side * -18} 0Z`,
  );
  return [
    {
      type: 'path',
      d: `M${middle} ${y - 4}l4 4l-4 4l-4 -4Z${leaves.join('')}`,
      fill: colors.accent,
    },
    createRule(middle - 78, y, 49, colors.accent, 0.5),
    createRule(middle + 29, y, 49, colors.accent, 0.5),
  ];
}

export interface Titles {
  title: string;
  subtitle?: string;
}

export function createTitleSlices(
  { title, subtitle = '' }: Titles,
  typography: Typography,
): Slice[] {
  const { style, fonts, colors, width, em } = typography;
  const isCentered = style.titleStyle !== 'left';
  const texts: DisplayText[] = [
    { text: title, font: fonts.title, color: colors.accent },
    { text: subtitle, font: fonts.subtitle, color: colors.muted, spaceBefore: 0.2 * em },
  ];
  return [
    ...texts.flatMap((text) => createDisplaySlices({ ...text, isCentered }, width)),
    {
      height: 2.5 * em,
      draw: (canvas, y) => canvas.shapes.push(...drawTitleRule(typography, y + em, isCentered)),
    },
  ];
}

export function createHeadingSlices(
  { text, level, startsPage }: Heading,
  { fonts, colors, width, em }: Typography,
): Slice[] {
  const display =
    level === 1
      ? { font: fonts.heading, color: colors.accent, spaceBefore: 1.5 * em }
      : { font: fonts.subheading, color: colors.text, spaceBefore: 0.9 * em };
  const bookmark =
    level === 1
      ? toPlainText(toInlines(text).filter((inline) => !toSpan(inline).isNoteMark))
      : undefined;
  return createDisplaySlices({ text, ...display }, width).map((slice, index) =>
    index === 0 ? { ...slice, bookmark, startsPage } : slice,
  );
}
