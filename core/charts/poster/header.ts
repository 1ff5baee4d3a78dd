import { measureText, shrinkFontToFit, truncateText } from '../../paper/measure-text';
import type { Shape, TextShape } from '../../paper/scene';
import type { ChartContext, ChartElement } from '../chart';
import { createCenteredRect, formatPath, getCenter, type Point } from '../draw/paths';
import { fitLine, getTextBounds, placeLine } from '../draw/text';
import type { ChartStyle } from '../style/chart-style';
import { CREST_HEIGHT, POSTER_MARGIN, type PosterPlan } from './plan-poster';

/** The space between capitals, as a fraction of their size. */
const TRACKING = 0.09;
const CREST_SIZE = 60;

function drawTitle(
  title: string,
  center: Point,
  maxWidth: number,
  unit: number,
  { titleStyle, getFont, text: fill }: ChartStyle,
): TextShape {
  const hasCapitals = titleStyle === 'capitals';
  const fullText = hasCapitals ? title.toUpperCase() : title;
  const fullFont = getFont((hasCapitals ? 20 : 25) * unit, {
    bold: titleStyle === 'bold',
    italic: titleStyle === 'italic',
  });
  const trackingWidth = hasCapitals ? TRACKING * fullFont.size * fullText.length : 0;
  const textWidth = maxWidth / (1 + trackingWidth / Math.max(1, measureText(fullText, fullFont)));
  const font = shrinkFontToFit(fullText, fullFont, textWidth, fullFont.size * 0.45);
  return {
    ...placeLine({ text: truncateText(fullText, font, textWidth), font, fill }, center),
    letterSpacing: hasCapitals ? TRACKING * font.size : undefined,
  };
}

function drawOrnament({ x, y }: Point, unit: number, { accent, fontFamily }: ChartStyle): Shape[] {
  if (fontFamily === 'sans')
    return [{ type: 'rect', ...createCenteredRect({ x, y }, 36 * unit, 1.6 * unit), fill: accent }];
  const [gap, length, size] = [8 * unit, 54 * unit, 3 * unit];
  return [
    {
      type: 'path',
      d: formatPath`M${x - gap} ${y}h${-length}M${x + gap} ${y}h${length}`,
      stroke: accent,
      strokeWidth: 0.6 * unit,
    },
    {
      type: 'path',
      d: formatPath`M${x - size} ${y}l${size} ${-size}l${size} ${size}l${-size} ${size}Z`,
      fill: accent,
    },
  ];
}

/** Draws the crest, the title and the subtitle at the top of the poster. */
export function createHeader(
  { style, settings, crestKey }: ChartContext,
  { bounds, unit, top: headerTop }: PosterPlan,
  title: string,
  subtitle: string,
): ChartElement[] {
  const { x } = getCenter(bounds);
  const maxWidth = bounds.width - 2.4 * POSTER_MARGIN * unit;
  const top = headerTop + (crestKey ? CREST_HEIGHT * unit : 0);
  const elements: ChartElement[] = [];
  if (crestKey) {
    const crest = createCenteredRect(
      { x, y: top - (CREST_HEIGHT / 2 + 5) * unit },
      CREST_SIZE * unit,
    );
    elements.push({
      ...crest,
      drawShapes: () => [{ type: 'image', ...crest, fileKey: crestKey, fit: 'contain' }],
    });
  }
  if (!settings.showsTitle) return elements;
  const ornamentCenter = { x, y: top + 39 * unit };
  const texts = [
    drawTitle(title, { x, y: top + 14 * unit }, maxWidth, unit, style),
    placeLine(
      fitLine(
        [subtitle],
        style.getFont(10.5 * unit, { italic: style.fontFamily === 'serif' }),
        style.mutedText,
        maxWidth,
      ),
      { x, y: top + 55 * unit },
    ),
  ];
  return [
    ...elements,
    ...texts.map((shape) => ({ ...getTextBounds(shape), drawShapes: () => [shape] })),
    {
      ...createCenteredRect(ornamentCenter, 124 * unit, 6 * unit),
      drawShapes: () => drawOrnament(ornamentCenter, unit, style),
    },
  ];
}
