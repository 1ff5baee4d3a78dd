import { unzlibSync } from 'fflate';
import { PDFContext, PDFName } from 'pdf-lib';
import { expect, test } from 'vitest';
import { embedPixels } from './pdf-pixels';

test('separates pixels into an RGB image and its soft mask', () => {
  const context = PDFContext.create();
  const data = Uint8ClampedArray.of(1, 2, 3, 255, 4, 5, 6, 128);
  const image = context.lookup(embedPixels(context, { data, width: 2, height: 1 }));
  const mask = image.dict.lookup(PDFName.of('SMask'));
  expect([...unzlibSync(image.contents)]).toEqual([1, 2, 3, 4, 5, 6]);
  expect([...unzlibSync(mask.contents)]).toEqual([255, 128]);
});
