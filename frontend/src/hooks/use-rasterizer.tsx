import type { RasterizeScene } from '@kinbough/core/paper/printing';
import { useState, type ReactNode } from 'react';
import type { RasterRequest } from '@/platform/rasterizer';
import { useServices } from '@/services/app-services';
import { useImageReader } from './use-image-reader';

interface SceneRasterizer {
  rasterizeScene: RasterizeScene;
  /** The caller must render it, because phones can rasterise only a mounted view. */
  rasterSurface: ReactNode;
}

export function useRasterizer(): SceneRasterizer {
  const { Surface } = useServices().platform.rasterizer;
  const readImage = useImageReader();
  const [request, setRequest] = useState<RasterRequest>();
  return {
    rasterizeScene: (scene) =>
      new Promise<Uint8Array>((onDone, onError) =>
        setRequest({ scene, readImage, onDone, onError }),
      ).finally(() => setRequest(undefined)),
    rasterSurface: request && <Surface request={request} />,
  };
}
