import type { InputFile } from '@kinbough/core/files/byte-streams';
import type { EncodePicture } from '@kinbough/core/media/pictures';

export type PhotoSource = 'camera' | 'library';

type PickedPhoto = InputFile & { mimeType?: string };

export interface Images {
  /** Resolves to an empty array when the user cancels, and to `denied` when the system refuses access. */
  pickPhotos(
    source: PhotoSource,
    options: { multiple: boolean },
  ): Promise<PickedPhoto[] | 'denied'>;
  /** Android only: returns, once, the result of a `pickPhotos` call during which the system closed the app. */
  takePendingPhotos?(): Promise<PickedPhoto[]>;
  encodePicture: EncodePicture;
}

interface PixelSize {
  width: number;
  height: number;
}

export const JPEG_QUALITY = 0.85;

/** Scales a picture down, never up, until neither side exceeds `maxSize`. */
export function getBoundedSize({ width, height }: PixelSize, maxSize: number): PixelSize {
  const scale = Math.min(1, maxSize / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
