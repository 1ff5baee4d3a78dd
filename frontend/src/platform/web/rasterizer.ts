import { UserError } from '@kinbough/core/i18n/user-error';
import { createJob } from '@kinbough/core/jobs/job';
import { writeSvg } from '@kinbough/core/paper/svg';
import { useEffect } from 'react';
import type { Rasterizer, RasterRequest } from '../rasterizer';
import { printing } from './printing';

async function rasterizeScene({ scene, readImage }: RasterRequest): Promise<Uint8Array> {
  const svg = await writeSvg(
    scene,
    { title: '', readFont: printing.readFont, readImage },
    createJob(),
  );
  const image = new Image();
  image.src = URL.createObjectURL(new Blob([svg], { type: 'image/svg+xml' }));
  try {
    await image.decode();
    const canvas = Object.assign(document.createElement('canvas'), {
      width: scene.width,
      height: scene.height,
    });
    const context = canvas.getContext('2d');
    context?.drawImage(image, 0, 0, scene.width, scene.height);
    // A browser that cannot allocate the canvas returns no context or no blob.
    const blob =
      context && (await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/png')));
    if (!blob) throw new UserError('chartEditor:export.pictureFailed');
    return new Uint8Array(await blob.arrayBuffer());
  } finally {
    URL.revokeObjectURL(image.src);
  }
}

function Surface({ request }: { request: RasterRequest }): null {
  useEffect(() => {
    rasterizeScene(request).then(request.onDone, request.onError);
  }, [request]);
  return null;
}

export const rasterizer: Rasterizer = {
  limits: { maxSide: 16_384, maxPixelCount: 8192 * 8192 },
  Surface,
};
