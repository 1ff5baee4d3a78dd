import memoize from 'lodash/memoize';
import type { ChartAppearance } from '../../model/chart-doc';
import type { Font } from '../../paper/scene';
import { isHexColor, mixColors, pickReadableColor } from './colors';
import type { ChartTemplate } from './template';

export interface TextColors {
  text: string;
  mutedText: string;
}

export interface BoxColors extends TextColors {
  fill: string;
  stroke: string;
}

/** A template with the user's changes applied. */
export interface ChartStyle extends ChartTemplate, TextColors {
  /** Hairlines, grids and empty slots. */
  faintLine: string;
  nameFont: Font;
  detailFont: Font;
  /** Returns the chart's font at the optical size that the sans face has at `size`. */
  getFont(size: number, face?: Pick<Font, 'bold' | 'italic'>): Font;
  getBoxColors(color: string): BoxColors;
}

const NAME_SIZE = 10;
const DETAIL_SIZE = 8;

/** The serif face has a small x-height. */
const FAMILY_SCALES = { sans: 1, serif: 1.18 };
const TEXT_SCALES = { small: 0.85, medium: 1, large: 1.2 };

/** Colours that carry meaning must show in the fill, also in templates that hardly tint their boxes. */
const MIN_MEANINGFUL_TINT = 0.2;

/** Returns `text` and a quieter variant of it, both readable on `fill`. */
export function getTextColors(text: string, fill: string): TextColors {
  const readableText = pickReadableColor([text], fill);
  return {
    text: readableText,
    mutedText: pickReadableColor([mixColors(readableText, fill, 0.24), readableText], fill),
  };
}

function chooseColor(userColor: string | undefined, templateColor: string): string {
  return isHexColor(userColor) ? userColor : templateColor;
}

export function createChartStyle(template: ChartTemplate, appearance: ChartAppearance): ChartStyle {
  const background = chooseColor(appearance.backgroundColor, template.background);
  const surface =
    background === template.background ? template.surface : mixColors(background, '#FFFFFF', 0.1);
  const textColors = getTextColors(chooseColor(appearance.textColor, template.text), background);
  const family = appearance.fontFamily ?? template.fontFamily;
  const isRecolored =
    appearance.colorMode !== template.colorMode || appearance.boxColor !== undefined;
  const tint = isRecolored ? Math.max(template.tint, MIN_MEANINGFUL_TINT) : template.tint;
  const getFont: ChartStyle['getFont'] = (size, face) => ({
    family,
    size: size * FAMILY_SCALES[family],
    ...face,
  });
  return {
    ...template,
    ...textColors,
    background,
    surface,
    tint,
    fontFamily: family,
    accent: chooseColor(appearance.boxColor, template.accent),
    line: chooseColor(appearance.lineColor, template.line),
    faintLine: mixColors(background, textColors.text, 0.17),
    nameFont: getFont(NAME_SIZE * TEXT_SCALES[appearance.textSize], { bold: true }),
    detailFont: getFont(DETAIL_SIZE * TEXT_SCALES[appearance.textSize]),
    getFont,
    getBoxColors: memoize((color: string) => {
      const fill = mixColors(surface, color, tint);
      return { fill, stroke: color, ...getTextColors(textColors.text, fill) };
    }),
  };
}
