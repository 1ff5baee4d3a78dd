import { getContrast, mixColors } from '../charts/style/colors';
import { getPageSize, POINTS_PER_MM, type PageSize } from '../paper/page-sizes';
import type { Font } from '../paper/scene';
import type { Paragraph } from '../reports/document';
import type { ReportStyle } from '../reports/styles';

export const PAPER_COLOR = '#FFFFFF';

/** The header and footer need this much above and below the text, whatever the margin. */
const MIN_VERTICAL_MARGIN = 56;
const MAX_TITLE_SIZE = 30;
const MIN_INK_CONTRAST = 4.5;

type FontRole =
  | Paragraph['role']
  | 'title'
  | 'subtitle'
  | 'heading'
  | 'subheading'
  | 'cell'
  | 'columnTitle'
  | 'running';

/** A style worked out in points. */
export interface Typography {
  style: ReportStyle;
  page: PageSize;
  margin: number;
  /** The extra margin on the bound edge. */
  gutter: number;
  /** The position and size of the text area. */
  top: number;
  width: number;
  height: number;
  /** The body font size, which is the unit of all spacing. */
  em: number;
  fonts: Record<FontRole, Font>;
  colors: Record<'text' | 'accent' | 'muted' | 'rule' | 'tint', string>;
}

function createFonts({
  bodyFont,
  headingFont,
  fontSize,
  headingPercent,
}: ReportStyle): Typography['fonts'] {
  const scaleBody = (factor: number): Font => ({ family: bodyFont, size: fontSize * factor });
  const headingSize = (fontSize * headingPercent) / 100;
  const bold = headingFont === 'sans';
  const italic = bodyFont === 'serif';
  return {
    title: { family: headingFont, size: Math.min(MAX_TITLE_SIZE, headingSize * 1.6), bold },
    subtitle: { ...scaleBody(1.05), italic },
    heading: { family: headingFont, size: headingSize, bold },
    subheading: { ...scaleBody(1), bold: true },
    prose: scaleBody(1),
    item: scaleBody(0.94),
    lead: { ...scaleBody(0.94), italic: true },
    remark: { ...scaleBody(0.88), italic },
    note: scaleBody(0.82),
    cell: scaleBody(0.86),
    columnTitle: { ...scaleBody(0.8), bold: true },
    running: { ...scaleBody(0.8), italic },
  };
}

function darkenUntilReadable(color: string): string {
  return getContrast(color, PAPER_COLOR) >= MIN_INK_CONTRAST
    ? color
    : darkenUntilReadable(mixColors(color, '#000000', 0.1));
}

export function createTypography(style: ReportStyle, gutterMm = 0): Typography {
  const page = getPageSize(style);
  const margin = style.marginMm * POINTS_PER_MM;
  const gutter = gutterMm * POINTS_PER_MM;
  const top = Math.max(margin, MIN_VERTICAL_MARGIN);
  const textColor = darkenUntilReadable(style.textColor);
  const accentColor = darkenUntilReadable(style.accentColor);
  return {
    style,
    page,
    margin,
    gutter,
    top,
    width: page.width - 2 * margin - gutter,
    height: page.height - 2 * top,
    em: style.fontSize,
    fonts: createFonts(style),
    colors: {
      text: textColor,
      accent: accentColor,
      muted: mixColors(textColor, PAPER_COLOR, 0.3),
      rule: mixColors(textColor, PAPER_COLOR, 0.78),
      tint: mixColors(accentColor, PAPER_COLOR, 0.94),
    },
  };
}

export function getLineHeight(font: Font, { style }: Typography): number {
  return (font.size * style.linePercent) / 100;
}
