import { Semaphore } from 'async-mutex';
import { UserError } from '../i18n/user-error';
import { JobCancelledError } from '../jobs/job';
import type { CloudTree } from './cloud-tree';
import { downloadFile } from './media-transfer';

const MAX_CONCURRENT_DOWNLOADS = 3;

type Download = Promise<Uint8Array | undefined>;

/**
 * Returns the function behind `Tree.downloadMediaFile`. It resolves to undefined while the file
 * cannot be had, as when the device is offline or another device has yet to upload it.
 */
export function createMediaDownloader(
  cloudTree: CloudTree,
  isOffline: () => boolean,
): (fileKey: string) => Download {
  const semaphore = new Semaphore(MAX_CONCURRENT_DOWNLOADS);
  const downloadsByFileKey = new Map<string, Download>();

  async function runDownload(fileKey: string): Download {
    try {
      return await semaphore.runExclusive(async () =>
        isOffline() ? undefined : downloadFile(cloudTree, fileKey),
      );
    } catch (error) {
      if (error instanceof UserError || error instanceof JobCancelledError) return undefined;
      throw error;
    } finally {
      downloadsByFileKey.delete(fileKey);
    }
  }

  return (fileKey) => {
    const download = downloadsByFileKey.get(fileKey) ?? runDownload(fileKey);
    downloadsByFileKey.set(fileKey, download);
    return download;
  };
}
