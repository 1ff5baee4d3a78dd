import { createJob } from '@kinbough/core/jobs/job';
import { getEncodedMimeType } from '@kinbough/core/media/pictures';
import { createImageReader } from '@kinbough/core/paper/image-reader';
import type {
  PaperImage,
  Printing,
  RasterizeScene,
  RasterizeText,
  ReadImage,
} from '@kinbough/core/paper/printing';
import { rasterizeText } from '@kinbough/core/paper/rasterize-text';
import { writeSvg } from '@kinbough/core/paper/svg';
import type { Tree } from '@kinbough/core/store/tree';
import { readNodeFont } from './node-fonts';

const JPEG_QUALITY = 85;

const rasterizeOnCanvas: RasterizeText = async (text, font, fill) => {
  const { createCanvas, GlobalFonts } = await import('@napi-rs/canvas');
  // This canvas falls back only to the families that are listed.
  const families = GlobalFonts.families.map(({ family }) => JSON.stringify(family));
  return rasterizeText(
    createCanvas(1, 1).getContext('2d'),
    text,
    font,
    fill,
    [...families, 'sans-serif'].join(),
  );
};

export async function encodePicture(bytes: Uint8Array, maxSize: number): Promise<PaperImage> {
  const { createCanvas, loadImage } = await import('@napi-rs/canvas');
  const image = await loadImage(bytes);
  const scale = Math.min(1, maxSize / Math.max(image.width, image.height));
  const canvas = createCanvas(Math.ceil(image.width * scale), Math.ceil(image.height * scale));
  const context = canvas.getContext('2d');
  const mimeType = getEncodedMimeType(bytes);
  const isJpeg = mimeType === 'image/jpeg';
  if (isJpeg) {
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
  }
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return {
    bytes: await (isJpeg ? canvas.encode('jpeg', JPEG_QUALITY) : canvas.encode('png')),
    mimeType,
    width: canvas.width,
    height: canvas.height,
  };
}

/** Draws the scene without its pictures. */
export const rasterizeNodeScene: RasterizeScene = async (scene) => {
  const { createCanvas, loadImage } = await import('@napi-rs/canvas');
  const options = { title: '', readFont: readNodeFont, readImage: async () => undefined };
  const image = await loadImage(Buffer.from(await writeSvg(scene, options, createJob())));
  const canvas = createCanvas(scene.width, scene.height);
  canvas.getContext('2d').drawImage(image, 0, 0, scene.width, scene.height);
  return canvas.encode('png');
};

export function createNodeImageReader(tree: Tree): ReadImage {
  return createImageReader((fileKey) => tree.readMediaFile(fileKey), encodePicture);
}

export const nodePrinting: Printing = {
  readFont: readNodeFont,
  async writePdf(pages, options, job) {
    const { writePdf } = await import('@kinbough/core/paper/pdf/write-pdf');
    return writePdf(
      pages,
      { ...options, readFont: readNodeFont, rasterizeText: rasterizeOnCanvas },
      job,
    );
  },
};
