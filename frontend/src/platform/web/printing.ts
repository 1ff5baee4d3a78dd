import type { ReadFont } from '@kinbough/core/paper/font-faces';
import type { Printing, RasterizeText } from '@kinbough/core/paper/printing';
import { rasterizeText } from '@kinbough/core/paper/rasterize-text';
import { FONT_ASSETS } from '../paper-fonts';
import { files } from './files';

const readFont: ReadFont = (faceId) => files.readAsset(FONT_ASSETS[faceId]);

const rasterizeOnCanvas: RasterizeText = async (text, font, fill) => {
  const context = document.createElement('canvas').getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser returned no 2D canvas context');
  return rasterizeText(context, text, font, fill, font.family === 'serif' ? 'serif' : 'sans-serif');
};

export const printing: Printing = {
  readFont,
  async writePdf(pages, options, job) {
    const { writePdf } = await import('@kinbough/core/paper/pdf/write-pdf');
    return writePdf(pages, { ...options, readFont, rasterizeText: rasterizeOnCanvas }, job);
  },
};
