import { getFontFaceId } from './font-faces';
import { getFontMetrics, KERNING_LIMIT, MISSING_GLYPH } from './font-metrics';
import type { Font } from './scene';

const ELLIPSIS = '…';
const CAP_HEIGHTS = { sans: 0.727, serif: 0.65 };
/** Hebrew points, Arabic vowel signs and format controls. */
const ZERO_WIDTH_CHARACTER =
  /[\u0591-\u05bd\u05c1\u05c2\u064b-\u065f]|[\u200b-\u200f\u202a-\u202e]/;
/** Hebrew vav, zayin, yod and nun, and Arabic alef and lam. */
const NARROW_LETTER = /[\u05d5\u05d6\u05d9\u05df\u05e0\u0622\u0623\u0625\u0627\u0644]/;

/** Returns an upper estimate of the advance that a system font gives to `codeUnit`. */
function getFallbackAdvance(codeUnit: number): number {
  const character = String.fromCharCode(codeUnit);
  if (ZERO_WIDTH_CHARACTER.test(character)) return 0;
  if (NARROW_LETTER.test(character)) return 340;
  const isSurrogate = codeUnit >= 0xd800 && codeUnit <= 0xdfff;
  const isNarrowScript = codeUnit < 0x900;
  return isSurrogate || isNarrowScript ? 650 : 1000;
}

/** Returns the width of one line of `text` in points, with kerning. */
export function measureText(text: string, font: Font): number {
  const { advances, kerning } = getFontMetrics(getFontFaceId(font));
  let width = 0;
  let previous = KERNING_LIMIT;
  for (let index = 0; index < text.length; index++) {
    const codeUnit = text.charCodeAt(index);
    const advance = advances[codeUnit];
    width += advance === MISSING_GLYPH ? getFallbackAdvance(codeUnit) : advance;
    if ((previous | codeUnit) < KERNING_LIMIT)
      width += kerning[previous * KERNING_LIMIT + codeUnit];
    previous = codeUnit;
  }
  return (width * font.size) / 1000;
}

/** Returns the height of a capital letter. A baseline at `y + getCapHeight(font) / 2` centres text on `y`. */
export function getCapHeight(font: Font): number {
  return CAP_HEIGHTS[font.family] * font.size;
}

/** Returns the length of the longest prefix within `maxWidth`. It never splits a surrogate pair. */
export function findFittingLength(text: string, font: Font, maxWidth: number): number {
  let low = 0;
  let high = 16;
  while (high < text.length && measureText(text.slice(0, high), font) <= maxWidth) high *= 2;
  high = Math.min(high, text.length);
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (measureText(text.slice(0, middle), font) <= maxWidth) low = middle;
    else high = middle - 1;
  }
  return /[\ud800-\udbff]/.test(text.charAt(low - 1)) ? low - 1 : low;
}

/** Cuts `text` to `maxWidth` with an ellipsis. Returns '' when not even one character fits. */
export function truncateText(text: string, font: Font, maxWidth: number): string {
  if (measureText(text, font) <= maxWidth) return text;
  const length = findFittingLength(text, font, maxWidth - measureText(ELLIPSIS, font));
  return length > 0 ? text.slice(0, length).trimEnd() + ELLIPSIS : '';
}

/** Returns `font`, reduced until `text` fits `maxWidth`, but not below `minSize`. */
export function shrinkFontToFit(text: string, font: Font, maxWidth: number, minSize: number): Font {
  const width = measureText(text, font);
  if (width <= maxWidth) return font;
  return { ...font, size: Math.max(minSize, Math.floor((font.size * maxWidth * 10) / width) / 10) };
}

function wrapParagraph(paragraph: string, font: Font, maxWidth: number): string[] {
  const lines: string[] = [];
  let rest = paragraph.trim();
  do {
    let length = findFittingLength(rest, font, maxWidth);
    if (length < rest.length) {
      const breakIndex = Math.max(
        rest.lastIndexOf(' ', length),
        rest.lastIndexOf('-', length - 1) + 1,
      );
      if (breakIndex > 0) length = breakIndex;
      else if (length === 0) length = Array.from(rest.slice(0, 2))[0].length;
    }
    lines.push(rest.slice(0, length).trimEnd());
    rest = rest.slice(length).trimStart();
  } while (rest);
  return lines;
}

/**
 * Breaks `text` at line feeds, spaces and hyphens, and inside a word that is wider than `maxWidth`.
 * Text beyond `maxLineCount` lines is replaced by an ellipsis.
 */
export function wrapText(
  text: string,
  font: Font,
  maxWidth: number,
  maxLineCount = Infinity,
): string[] {
  if (!text.trim() || maxLineCount < 1) return [];
  const lines = text.split('\n').flatMap((paragraph) => wrapParagraph(paragraph, font, maxWidth));
  if (lines.length <= maxLineCount) return lines;
  const lastLine = truncateText(lines[maxLineCount - 1] + ELLIPSIS, font, maxWidth);
  return [...lines.slice(0, maxLineCount - 1), lastLine];
}
