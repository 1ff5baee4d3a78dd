import type { PaperImage, ReadImage } from './printing';

/**
 * Returns a reader that re-encodes each picture, which also removes its metadata. A picture that is
 * missing or that cannot be decoded leaves its frame empty instead of failing the whole export.
 */
export function createImageReader(
  readFile: (fileKey: string) => Promise<Uint8Array | undefined>,
  encodePicture: (bytes: Uint8Array, maxSize: number) => Promise<PaperImage>,
): ReadImage {
  return async (fileKey, maxSize) => {
    const bytes = await readFile(fileKey);
    return bytes && encodePicture(bytes, maxSize).catch(() => undefined);
  };
}
