import type { StoredMedia } from '@kinbough/core/media/pictures';
import { deleteAbandonedFiles, stageMediaFile } from '@kinbough/core/media/staged-files';
import { UserError } from '@kinbough/core/i18n/user-error';
import { useTree } from '@/hooks/use-tree';
import { i18n } from '@/i18n';
import type { PhotoSource } from '@/platform/images';
import type { PickedFile, Platform } from '@/platform/platform';
import { useServices } from '@/services/app-services';
import { showError } from '@/services/errors';
import { runJob } from '@/services/run-job';
import { confirmAction } from '@/state/overlays';

export type MediaSource = PhotoSource | 'files';

export interface MediaPickOptions {
  multiple?: boolean;
  isPictureOnly?: boolean;
}

/** A file is held in memory while it is copied, encrypted or backed up. */
const MAX_FILE_MEGABYTES = 50;

async function pickFiles(
  platform: Platform,
  source: MediaSource,
  { multiple = false, isPictureOnly }: MediaPickOptions,
): Promise<PickedFile[]> {
  if (source !== 'files') {
    const photos = await platform.images.pickPhotos(source, { multiple });
    if (photos !== 'denied') return photos;
    const shouldPickFile = await confirmAction({
      title: i18n.t('media:denied.title'),
      message: i18n.t('media:denied.message'),
      confirmLabel: i18n.t('media:source.files'),
    });
    if (!shouldPickFile) return [];
  }
  const mimeTypes = isPictureOnly
    ? ['image/jpeg', 'image/png', 'image/gif', 'image/webp']
    : undefined;
  return platform.files.pickFiles({ multiple, mimeTypes });
}

function assertStorable({ name, size }: PickedFile): void {
  if (size === 0) throw new UserError('media:errors.emptyFile', { name });
  if (size > MAX_FILE_MEGABYTES * 1_000_000)
    throw new UserError('media:errors.tooLarge', { name, megabytes: MAX_FILE_MEGABYTES });
}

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
  return async (source, options = {}) => {
    try {
      const files = await pickFiles(platform, source, options);
      if (files.length === 0) return [];
      files.forEach(assertStorable);
      const records = await runJob(i18n.t('media:copying'), async (job) => {
        await deleteAbandonedFiles(tree, platform.mediaFiles);
        const stagedMedia: StoredMedia[] = [];
        for (const file of files) {
          await job.reportProgress(stagedMedia.length / files.length);
          stagedMedia.push(await stageMediaFile(tree, file));
        }
        return stagedMedia;
      });
      return records ?? [];
    } catch (error) {
      showError(error);
      return [];
    }
  };
}
