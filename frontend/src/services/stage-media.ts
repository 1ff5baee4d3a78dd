import { UserError } from '@kinbough/core/i18n/user-error';
import type { StoredMedia } from '@kinbough/core/media/pictures';
import { stageMediaFile } from '@kinbough/core/media/staged-files';
import { createRecord, type Edit } from '@kinbough/core/store/changes';
import type { Tree } from '@kinbough/core/store/tree';
import { i18n } from '@/i18n';
import type { PickedFile } from '@/platform/platform';
import { runJob } from './run-job';

/** A file is held in memory while it is copied, encrypted or backed up. */
const MAX_FILE_MEGABYTES = 50;

function assertStorable({ name, size }: PickedFile): void {
  if (size === 0) throw new UserError('media:errors.emptyFile', { name });
  if (size > MAX_FILE_MEGABYTES * 1_000_000)
    throw new UserError('media:errors.tooLarge', { name, megabytes: MAX_FILE_MEGABYTES });
}

/** Copies `files` into app storage. Resolves to their uncommitted records, or to none after a cancellation. */
export async function stageMedia(tree: Tree, files: PickedFile[]): Promise<StoredMedia[]> {
  if (files.length === 0) return [];
  files.forEach(assertStorable);
  const records = await runJob(i18n.t('media:copying'), async (job) => {
    const stagedMedia: StoredMedia[] = [];
    for (const file of files) {
      await job.reportProgress(stagedMedia.length / files.length);
      stagedMedia.push(await stageMediaFile(tree, file));
    }
    return stagedMedia;
  });
  return records ?? [];
}

export function createAddMediaEdit(records: StoredMedia[]): Edit {
  return {
    label: { textKey: 'media:addedFiles', params: { count: records.length } },
    changes: records.map(createRecord),
  };
}
