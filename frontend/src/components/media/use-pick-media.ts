import type { StoredMedia } from '@kinbough/core/media/pictures';
import { useRoute } from '@react-navigation/native';
import { useTree } from '@/hooks/use-tree';
import { i18n } from '@/i18n';
import type { Images, PhotoSource } from '@/platform/images';
import type { PickedFile } from '@/platform/platform';
import { useServices } from '@/services/app-services';
import { showError } from '@/services/errors';
import { runPhotoRequest } from '@/services/photo-request';
import { stageMedia } from '@/services/stage-media';
import { confirmAction } from '@/state/overlays';

export type MediaSource = PhotoSource | 'files';

export interface MediaPickOptions {
  multiple?: boolean;
  isPictureOnly?: boolean;
}

const PICTURE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/gif', 'image/webp'];

/**
 * Returns a function that lets the user pick files and copies them into app storage. It resolves
 * to their uncommitted records, or to none after a cancellation or an error that it has shown.
 */
export function usePickMedia(): (
  source: MediaSource,
  options?: MediaPickOptions,
) => Promise<StoredMedia[]> {
  const { platform } = useServices();
  const tree = useTree();
  const { name, params } = useRoute();

  const pickPhotos: Images['pickPhotos'] = (source, options) => {
    const { images } = platform;
    if (!images.takePendingPhotos) return images.pickPhotos(source, options);
    const request = { treeId: tree.id, route: { name, params }, startedAt: Date.now() };
    return runPhotoRequest(request, () => images.pickPhotos(source, options));
  };

  const pickFiles = async (
    source: MediaSource,
    { multiple = false, isPictureOnly }: MediaPickOptions,
  ): Promise<PickedFile[]> => {
    if (source !== 'files') {
      const photos = await pickPhotos(source, { multiple });
      if (photos !== 'denied') return photos;
      const shouldPickFile = await confirmAction({
        title: i18n.t('media:denied.title'),
        message: i18n.t('media:denied.message'),
        confirmLabel: i18n.t('media:source.files'),
      });
      if (!shouldPickFile) return [];
    }
    const mimeTypes = isPictureOnly ? PICTURE_MIME_TYPES : undefined;
    return platform.files.pickFiles({ multiple, mimeTypes });
  };

  return async (source, options = {}) => {
    try {
      return await stageMedia(tree, await pickFiles(source, options));
    } catch (error) {
      showError(error);
      return [];
    }
  };
}
