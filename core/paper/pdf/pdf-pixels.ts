import { zlibSync } from 'fflate';
import type { PDFContext, PDFRef } from 'pdf-lib';
import type { RgbaPixels } from '../printing';

/** Embeds the pixels as an image whose soft mask is their alpha channel. pdf-lib reads only PNG and JPEG. */
export function embedPixels(context: PDFContext, { data, width, height }: RgbaPixels): PDFRef {
  const colors = new Uint8Array(3 * width * height);
  const alphas = new Uint8Array(width * height);
  for (let index = 0; index < alphas.length; index++) {
    if (data[4 * index + 3] === 0) continue;
    colors[3 * index] = data[4 * index];
    colors[3 * index + 1] = data[4 * index + 1];
    colors[3 * index + 2] = data[4 * index + 2];
    alphas[index] = data[4 * index + 3];
  }
  const embedSamples = (samples: Uint8Array, colorSpace: string, mask?: PDFRef): PDFRef =>
    context.register(
      context.stream(zlibSync(samples, { level: 1, mem: 2 }), {
        Type: 'XObject',
        Subtype: 'Image',
        Width: width,
        Height: height,
        BitsPerComponent: 8,
        ColorSpace: colorSpace,
        Filter: 'FlateDecode',
        SMask: mask,
      }),
    );
  return embedSamples(colors, 'DeviceRGB', embedSamples(alphas, 'DeviceGray'));
}
