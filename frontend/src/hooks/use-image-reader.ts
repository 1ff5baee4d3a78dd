import { createImageReader } from '@kinbough/core/paper/image-reader';
import type { ReadImage } from '@kinbough/core/paper/printing';
import { useServices } from '@/services/app-services';
import { getOriginalUri } from '@/services/media-uris';
import { useTree } from './use-tree';

/** Returns the source of pictures for PDF and SVG files. */
export function useImageReader(): ReadImage {
  const services = useServices();
  const tree = useTree();
  return createImageReader(
    async (fileKey) =>
      (await getOriginalUri(services, tree.id, fileKey)) ? tree.readMediaFile(fileKey) : undefined,
    services.platform.images.encodePicture,
  );
}
