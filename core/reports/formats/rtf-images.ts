import type { Job } from '../../jobs/job';
import type { PaperImage, RasterizeScene, ReadImage } from '../../paper/printing';
import type { Scene } from '../../paper/scene';
import type { Block } from '../document';

/** The file key of a picture, or the scene of a figure. */
type ImageSource = string | Scene;
export type RtfImages = ReadonlyMap<ImageSource | undefined, PaperImage | undefined>;

const MAX_PICTURE_SIZE = 800;
/** 216 dpi. */
const FIGURE_PIXELS_PER_POINT = 3;

function listImageSources(block: Block): ImageSource[] {
  if (block.type === 'figure') return [block.scene];
  if (block.type === 'gallery') return block.pictures.map(({ fileKey }) => fileKey);
  return block.type === 'paragraph' && block.portraitFileKey ? [block.portraitFileKey] : [];
}

async function rasterizeFigure(scene: Scene, rasterizeScene: RasterizeScene): Promise<PaperImage> {
  const scale = FIGURE_PIXELS_PER_POINT;
  const size = { width: Math.round(scene.width * scale), height: Math.round(scene.height * scale) };
  const bytes = await rasterizeScene({
    ...scene,
    ...size,
    shapes: [{ type: 'group', scale, shapes: scene.shapes }],
  });
  return { ...size, bytes, mimeType: 'image/png' };
}

/** Reads the pictures of `blocks` and rasterizes their figures, for `formatRtf` to embed. */
export async function loadRtfImages(
  blocks: readonly Block[],
  readImage: ReadImage,
  rasterizeScene: RasterizeScene,
  job: Job,
): Promise<RtfImages> {
  const sources = new Set(blocks.flatMap(listImageSources));
  const images = new Map<ImageSource, PaperImage | undefined>();
  for (const source of sources) {
    const image = await (typeof source === 'string'
      ? readImage(source, MAX_PICTURE_SIZE)
      : rasterizeFigure(source, rasterizeScene));
    images.set(source, image);
    await job.reportProgress(images.size / sources.size);
  }
  return images;
}
