import type { Job } from '../jobs/job';
import type { PaperImage, ReadImage } from './printing';
import type { GroupShape, Scene, Shape } from './scene';

/** 300 dpi, plus half for the side that a `cover` fit crops. */
const PIXELS_PER_POINT = (300 / 72) * 1.5;
const MAX_IMAGE_SIZE = 2000;

/** Calls `visit` for each shape that draws, with the product of the scales of its groups. */
export function visitShapes(
  shapes: readonly Shape[],
  visit: (shape: Exclude<Shape, GroupShape>, scale: number) => void,
  scale = 1,
): void {
  for (const shape of shapes) {
    if (shape.type === 'group') visitShapes(shape.shapes, visit, scale * (shape.scale ?? 1));
    else visit(shape, scale);
  }
}

/** Returns the pixel size that each picture of `scenes` needs in print, by file key. */
export function measureImageSizes(scenes: readonly Scene[]): Map<string, number> {
  const sizeByFileKey = new Map<string, number>();
  for (const scene of scenes) {
    visitShapes(scene.shapes, (shape, scale) => {
      if (shape.type !== 'image') return;
      const size = Math.ceil(Math.max(shape.width, shape.height) * scale * PIXELS_PER_POINT);
      sizeByFileKey.set(shape.fileKey, Math.max(size, sizeByFileKey.get(shape.fileKey) ?? 1));
    });
  }
  return sizeByFileKey;
}

/** Reads each picture of `scenes` once, at the largest size drawn. Unreadable pictures are omitted. */
export async function loadSceneImages(
  scenes: readonly Scene[],
  readImage: ReadImage,
  job: Job,
): Promise<Map<string, PaperImage>> {
  const sizeByFileKey = measureImageSizes(scenes);
  const images = new Map<string, PaperImage>();
  for (const [fileKey, size] of sizeByFileKey) {
    const image = await readImage(fileKey, Math.min(size, MAX_IMAGE_SIZE));
    if (image) images.set(fileKey, image);
    await job.reportProgress(images.size / sizeByFileKey.size);
  }
  return images;
}

/** Rounds a length to a hundredth of a point, which also keeps it out of exponent notation. */
export function roundLength(length: number): number {
  return Math.round(length * 100) / 100;
}
