import { getCapHeight, measureText } from '../../../paper/measure-text';
import type { Font, TextShape } from '../../../paper/scene';
import type { PersonLabel, Wordings } from '../../data/person-label';
import { getPolarPoint } from '../../draw/paths';
import { fitName } from '../../draw/person-text';
import { fitLine, getLineHeight, getLineOffsets, stackLines, type TextLine } from '../../draw/text';
import type { ChartStyle, TextColors } from '../../style/chart-style';
import { getMiddle, type Wedge } from './fan-geometry';

export interface FanText {
  label: PersonLabel;
  details: Wordings[];
  colors: TextColors;
  style: ChartStyle;
}

const PADDING = 7;

/** Lines are dropped before the text shrinks below this fraction of its size. */
const MIN_SCALE = 0.72;

/** Combining marks, and scripts that join letters or run right to left, cannot be set letter by letter. */
const SEPARABLE_TEXT = /^[\u0020-\u02ff\u0370-\u0482\u048a-\u052f\u1e00-\u1fff\u2010-\u2027]*$/;

function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Fits as much as possible into a space, dropping details and joining the name's lines as needed. */
export function fitFanLines(
  { label, details, colors, style }: FanText,
  width: number,
  height: number,
  maxScale: number,
): TextLine[] {
  const getScale = (nameLineCount: number, detailCount: number): number =>
    Math.min(
      maxScale,
      height /
        (nameLineCount * getLineHeight(style.nameFont) +
          detailCount * getLineHeight(style.detailFont)),
    );
  let detailCount = details.length;
  while (detailCount > 0 && getScale(1, detailCount) < MIN_SCALE) detailCount--;
  // Reserving one detail line gives undated persons the same size and line breaks as their neighbours.
  const reservedCount = getScale(1, 1) < MIN_SCALE ? 0 : Math.max(1, detailCount);
  const nameLineCount = getScale(2, reservedCount) < 0.85 ? 1 : 2;
  const scaleFont = (font: Font): Font => ({
    ...font,
    size: font.size * getScale(nameLineCount, reservedCount),
  });
  return [
    ...fitName(label, nameLineCount, scaleFont(style.nameFont), colors.text, width),
    ...details
      .slice(0, detailCount)
      .map((wordings) => fitLine(wordings, scaleFont(style.detailFont), colors.mutedText, width)),
  ];
}

/** Sets `line` letter by letter on a circle. `direction` is -1 in the lower half, where it would be upside down. */
function bendLine(
  line: TextLine,
  radius: number,
  middleAngle: number,
  direction: number,
): TextShape[] {
  const { text, font } = line;
  const baselineRadius = radius - (direction * getCapHeight(font)) / 2;
  const spacingRadius = (radius + baselineRadius) / 2;
  const width = measureText(text, font);
  return Array.from(text).flatMap((letter, index): TextShape[] => {
    if (letter === ' ') return [];
    const offset =
      measureText(text.slice(0, index + 1), font) - (measureText(letter, font) + width) / 2;
    const angle = middleAngle + (direction * offset) / spacingRadius;
    const rotation = toDegrees(angle) + (direction < 0 ? 180 : 0);
    return [
      {
        type: 'text',
        ...line,
        text: letter,
        ...getPolarPoint(baselineRadius, angle),
        anchor: 'middle',
        rotation,
      },
    ];
  });
}

export function drawWedgeText(wedge: Wedge, text: FanText): TextShape[] {
  const { radius, angle } = getMiddle(wedge);
  const center = getPolarPoint(radius, angle);
  const depth = wedge.outerRadius - wedge.innerRadius - 2 * PADDING;
  const breadth = (wedge.innerRadius + PADDING) * (wedge.endAngle - wedge.startAngle);
  if (wedge.isRadial)
    return stackLines(
      fitFanLines(text, depth, breadth * 0.86, 1),
      center,
      'middle',
      toDegrees(angle) + (angle > 0 ? -90 : 90),
    );

  const direction = Math.abs(angle) > Math.PI / 2 + 0.01 ? -1 : 1;
  const lines = fitFanLines(text, breadth - PADDING, depth, 1.15);
  if (lines.every((line) => SEPARABLE_TEXT.test(line.text)))
    return getLineOffsets(lines).flatMap((offset, index) =>
      bendLine(lines[index], radius - direction * offset, angle, direction),
    );
  const chord = 2 * Math.sqrt(wedge.outerRadius ** 2 - (wedge.outerRadius - PADDING) ** 2);
  return stackLines(
    fitFanLines(text, Math.min(chord, breadth) - PADDING, depth, 1),
    center,
    'middle',
    toDegrees(angle) + (direction < 0 ? 180 : 0),
  );
}
