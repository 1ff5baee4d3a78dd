import type { PageSize } from '../../paper/page-sizes';
import type { Rect, Shape } from '../../paper/scene';
import type { ChartContext } from '../chart';
import type { PersonLabel, Wordings } from '../data/person-label';
import { getTextColors, type BoxColors } from '../style/chart-style';
import { mixColors } from '../style/colors';
import { createCenteredRect, getCenter, type Point } from './paths';
import { countDetailLines, fitName } from './person-text';
import { fitLine, getLineHeight, placeLine, stackLines } from './text';

/** A wide card has its name on one line and its portrait at the side; a narrow one stacks them. A compact one is a smaller narrow one. */
export type CardFormat = 'wide' | 'narrow' | 'compact';

export interface CardContent {
  label: PersonLabel;
  details: Wordings[];
  colors: BoxColors;
}

const PADDINGS = { wide: { x: 9, y: 7 }, narrow: { x: 9, y: 7 }, compact: { x: 7, y: 3 } };
const PORTRAIT_SIZE = 42;
const PORTRAIT_GAP = 5;

/** In multiples of the name's line height, so that cards grow with the text. */
const TEXT_WIDTHS = {
  wide: { short: 10.5, long: 13.5 },
  narrow: { short: 7, long: 9.5 },
  compact: { short: 5.8, long: 9.5 },
};

export function getCardSize({ settings, style }: ChartContext, format: CardFormat): PageSize {
  const { fields, showsPortraits } = settings;
  const padding = PADDINGS[format];
  const nameHeight = getLineHeight(style.nameFont);
  const hasLongLines = fields.some((field) => field !== 'years');
  let width = nameHeight * TEXT_WIDTHS[format][hasLongLines ? 'long' : 'short'];
  let height =
    nameHeight * (format === 'wide' ? 1 : 2) +
    countDetailLines(fields) * getLineHeight(style.detailFont);
  if (showsPortraits && format === 'wide') {
    width += PORTRAIT_SIZE + PORTRAIT_GAP;
    height = Math.max(height, PORTRAIT_SIZE);
  } else if (showsPortraits) {
    height += PORTRAIT_SIZE + PORTRAIT_GAP;
  }
  return { width: Math.ceil(width + 2 * padding.x), height: Math.ceil(height + 2 * padding.y) };
}

/** Draws the person's picture in a ring, or their initials when they have none. */
function drawPortrait(
  { style }: ChartContext,
  { label, colors }: CardContent,
  center: Point,
): Shape[] {
  const radius = PORTRAIT_SIZE / 2;
  const fill = mixColors(style.surface, colors.stroke, 0.22);
  const initials = [label.given, label.surname].map((name) => Array.from(name)[0] ?? '').join('');
  return [
    { type: 'circle', ...center, radius, fill, stroke: colors.stroke, strokeWidth: 1 },
    label.portraitKey
      ? {
          type: 'image',
          ...createCenteredRect(center, PORTRAIT_SIZE - 2),
          fileKey: label.portraitKey,
          fit: 'cover',
          radius: radius - 1,
        }
      : placeLine(
          {
            text: initials,
            font: style.getFont(13),
            fill: getTextColors(style.text, fill).mutedText,
          },
          center,
        ),
  ];
}

/** Draws the portrait and text of a card within `box`. */
export function drawCardContent(
  context: ChartContext,
  box: Rect,
  format: CardFormat,
  content: CardContent,
): Shape[] {
  const { style, settings } = context;
  const { label, details, colors } = content;
  const padding = PADDINGS[format];
  const isWide = format === 'wide';
  const center = getCenter(box);
  const portraitSpace = settings.showsPortraits ? PORTRAIT_SIZE + PORTRAIT_GAP : 0;
  const textWidth = box.width - 2 * padding.x - (isWide ? portraitSpace + 2 : -4);
  const lines = [
    ...fitName(label, isWide ? 1 : 2, style.nameFont, colors.text, textWidth),
    ...details.map((wordings) => fitLine(wordings, style.detailFont, colors.mutedText, textWidth)),
  ];
  const text = isWide
    ? stackLines(lines, { x: box.x + padding.x + portraitSpace + 2, y: center.y }, 'start')
    : stackLines(lines, { x: center.x, y: center.y + portraitSpace / 2 });
  if (!settings.showsPortraits) return text;
  const portraitCenter = isWide
    ? { x: box.x + padding.x + PORTRAIT_SIZE / 2, y: center.y }
    : { x: center.x, y: box.y + padding.y + PORTRAIT_SIZE / 2 + 1 };
  return [...drawPortrait(context, content, portraitCenter), ...text];
}
