import type { RasterLimits } from '@kinbough/core/charts/export/write-chart';
import type { ReadImage } from '@kinbough/core/paper/printing';
import type { Scene } from '@kinbough/core/paper/scene';
import type { ComponentType } from 'react';

export interface RasterRequest {
  /** One unit of the scene becomes one pixel. */
  scene: Scene;
  readImage: ReadImage;
  onDone: (png: Uint8Array) => void;
  onError: (error: unknown) => void;
}

/** Turns a scene into a PNG. It is a component because phones can rasterise only a mounted view. */
export interface Rasterizer {
  limits: RasterLimits;
  Surface: ComponentType<{ request: RasterRequest }>;
}
