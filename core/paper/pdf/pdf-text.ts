import { getFontFaceId } from '../font-faces';
import { measureText } from '../measure-text';
import { toVisualOrder } from '../right-to-left';
import type { TextShape } from '../scene';
import { roundLength } from '../scene-resources';
import type { TextRun } from '../text-runs';
import { MISSING_GLYPH_ADVANCE } from './pdf-font';
import type { EmbeddedText, PdfResources } from './pdf-resources';

const ANCHOR_SHARES = { start: 0, middle: 0.5, end: 1 };

function measureRun(text: string, { font, wordSpacing = 0, letterSpacing = 0 }: TextShape): number {
  const spaceCount = wordSpacing ? text.split(' ').length - 1 : 0;
  return measureText(text, font) + spaceCount * wordSpacing + text.length * letterSpacing;
}

/** Selects the font and colour that `drawText` and `drawMixedText` draw with. */
export function formatTextState({ font, fill }: TextShape, resources: PdfResources): string {
  const { faceId } = resources.getFont(getFontFaceId(font));
  return `/${faceId} ${roundLength(font.size)} Tf ${resources.formatColor(fill)} rg`;
}

function showText(
  text: string,
  x: number,
  y: number,
  shape: TextShape,
  resources: PdfResources,
): string {
  const { font, wordSpacing = 0, letterSpacing } = shape;
  const faceId = getFontFaceId(font);
  const show = `${resources.getFont(faceId).encodeLine(text, (wordSpacing * 1000) / font.size)}TJ`;
  const spacedShow = letterSpacing ? `${roundLength(letterSpacing)} Tc ${show} 0 Tc` : show;
  // The page's y axis points down, so the text matrix flips the glyphs upright.
  return `BT 1 0 0 -1 ${roundLength(x)} ${roundLength(y)} Tm ${spacedShow} ET`;
}

/** Draws `content` with the origin at the shape's anchor point, and with its rotation and opacity. */
function transformText(
  content: string,
  { x, y, rotation = 0, opacity }: TextShape,
  resources: PdfResources,
): string {
  const cosine = Math.cos((rotation * Math.PI) / 180);
  const sine = Math.sin((rotation * Math.PI) / 180);
  const matrix = [cosine, sine, -sine, cosine].map((value) => value.toFixed(4)).join(' ');
  const state = opacity === undefined ? '' : resources.formatOpacity(opacity);
  return `q ${state} ${matrix} ${roundLength(x)} ${roundLength(y)} cm ${content} Q`;
}

/** Draws `text`, the normalized text of `shape`, which the bundled font covers entirely. */
export function drawText(text: string, shape: TextShape, resources: PdfResources): string {
  const offset = shape.anchor ? -ANCHOR_SHARES[shape.anchor] * measureRun(text, shape) : 0;
  if (shape.rotation || shape.opacity !== undefined)
    return transformText(showText(text, offset, 0, shape, resources), shape, resources);
  return showText(text, shape.x + offset, shape.y, shape, resources);
}

/** Draws the picture of a run, and over it the same text invisibly, so that it can be searched and copied. */
function drawRasterRun(
  text: string,
  raster: EmbeddedText,
  x: number,
  shape: TextShape,
  resources: PdfResources,
): string {
  const { name, width, ascent, descent } = raster;
  const matrix = [width, 0, 0, -(ascent + descent), x, descent].map(roundLength).join(' ');
  const characters = Array.from(toVisualOrder(text));
  const unscaledWidth = (characters.length * MISSING_GLYPH_ADVANCE * shape.font.size) / 1000;
  const invisibleText = showText(
    characters.join(''),
    x,
    0,
    { ...shape, wordSpacing: 0, letterSpacing: 0 },
    resources,
  );
  return `q ${matrix} cm/${name} Do Q q 3 Tr ${Math.round((100 * width) / unscaledWidth)} Tz ${invisibleText} Q`;
}

/** Draws a line that has runs in a script that the bundled font lacks. */
export async function drawMixedText(
  runs: readonly TextRun[],
  shape: TextShape,
  resources: PdfResources,
): Promise<string> {
  const parts: string[] = [];
  let x = 0;
  for (const { text, needsSystemFont } of runs) {
    const raster = needsSystemFont
      ? await resources.embedRasterText(text, shape.font, shape.fill)
      : undefined;
    // A run never exceeds the width that layout reserved for it.
    const width = Math.min(measureRun(text, shape), raster?.width ?? Infinity);
    if (width === 0) continue;
    parts.push(
      raster
        ? drawRasterRun(text, { ...raster, width }, x, shape, resources)
        : showText(text, x, 0, shape, resources),
    );
    x += width;
  }
  const offset = roundLength(-ANCHOR_SHARES[shape.anchor ?? 'start'] * x);
  return transformText(`1 0 0 1 ${offset} 0 cm ${parts.join(' ')}`, shape, resources);
}
