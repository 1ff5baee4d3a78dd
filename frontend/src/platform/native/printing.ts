import type { ReadFont } from '@kinbough/core/paper/font-faces';
import type { PageSize } from '@kinbough/core/paper/page-sizes';
import type { Printing } from '@kinbough/core/paper/printing';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { FONT_ASSETS } from '../paper-fonts';
import { files } from './files';

const readFont: ReadFont = (faceId) => files.readAsset(FONT_ASSETS[faceId]);

async function printHtml(html: string, { width, height }: PageSize): Promise<Uint8Array> {
  // Without `textZoom`, Android applies the user's font scale to the finished pages.
  const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

export const printing: Printing = {
  readFont,
  async writePdf(pages, options, job) {
    const { printPdf } = await import('@kinbough/core/paper/pdf/print-pdf');
    return printPdf(pages, { ...options, readFont, printHtml }, job);
  },
};
