import type { RasterText, RgbaPixels } from './printing';
import type { Font } from './scene';

/** The size at which runs are drawn: 690 dpi for 10-point text. */
const FONT_SIZE_PX = 96;
const ASCENT = 1.1;
const DESCENT = 0.4;

/** The part of a 2D canvas context that the browser and Node have in common. */
export interface TextCanvasContext {
  canvas: { width: number; height: number };
  font: string;
  fillStyle: unknown;
  measureText(text: string): { width: number };
  fillText(text: string, x: number, y: number): void;
  getImageData(x: number, y: number, width: number, height: number): RgbaPixels;
}

/** Draws `text` on the canvas of `context`. `fontFamilies` is a CSS list of system fonts. */
export function rasterizeText(
  context: TextCanvasContext,
  text: string,
  font: Font,
  fill: string,
  fontFamilies: string,
): RasterText {
  const cssFont = `${font.italic ? 'italic ' : ''}${font.bold ? 'bold ' : ''}${FONT_SIZE_PX}px ${fontFamilies}`;
  context.font = cssFont;
  const widthPx = Math.max(1, Math.ceil(context.measureText(text).width));
  // Resizing a canvas resets its context.
  context.canvas.width = widthPx;
  context.canvas.height = Math.round((ASCENT + DESCENT) * FONT_SIZE_PX);
  context.font = cssFont;
  context.fillStyle = fill;
  context.fillText(text, 0, ASCENT * FONT_SIZE_PX);
  return {
    pixels: context.getImageData(0, 0, widthPx, context.canvas.height),
    width: (widthPx / FONT_SIZE_PX) * font.size,
    ascent: ASCENT * font.size,
    descent: DESCENT * font.size,
  };
}
