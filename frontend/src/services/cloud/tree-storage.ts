import type { Tree } from '@kinbough/core/store/tree';
import {
  detachTree,
  downloadWholeTree,
  moveTreeToCloud,
  moveTreeToDevice,
  removeCloudTree,
} from '@kinbough/core/sync/storage-mode';
import { hasUnsentWork } from '@kinbough/core/sync/sync-status';
import { i18n } from '@/i18n';
import { confirmAction, showToast } from '@/state/overlays';
import type { AppServices } from '../app-services';
import { runJob } from '../run-job';

export type StorageAction =
  'moveToCloud' | 'moveToDevice' | 'keepCopy' | 'removeCopy' | 'leave' | 'delete';

const DESTRUCTIVE_ACTIONS: StorageAction[] = ['removeCopy', 'leave', 'delete'];

export function isDestructiveAction(action: StorageAction): boolean {
  return DESTRUCTIVE_ACTIONS.includes(action);
}

async function downloadAndMoveTree({ cloud }: AppServices, tree: Tree): Promise<void> {
  const cloudTree = cloud.getEngine().getCloudTree(tree.id);
  const missingCount = await runJob(i18n.t('sharing:storage.moveToDevice.progress'), (job) =>
    downloadWholeTree(cloudTree, job),
  );
  if (missingCount === undefined) return;
  const canContinue =
    missingCount === 0 ||
    (await confirmAction({
      title: i18n.t('sharing:storage.missingMedia.title', { count: missingCount }),
      message: i18n.t('sync:errors.mediaMissing'),
      confirmLabel: i18n.t('sharing:storage.missingMedia.confirm'),
      isDestructive: true,
    }));
  if (!canContinue) return;
  await moveTreeToDevice(cloudTree, missingCount);
  showToast({ message: i18n.t('sharing:storage.moveToDevice.done') });
}

/** Says what `action` will do to the tree, and does it if the user agrees. */
export async function confirmStorageAction(
  services: AppServices,
  action: StorageAction,
  tree: Tree,
  name: string,
): Promise<void> {
  const { store, cloud } = services;
  const isDestructive = isDestructiveAction(action);
  const messages = [i18n.t(`sharing:storage.${action}.message`)];
  if (isDestructive && action !== 'delete' && (await hasUnsentWork(store, tree)))
    messages.push(i18n.t('sharing:storage.unsentWarning'));
  const isConfirmed = await confirmAction({
    title: i18n.t(`sharing:storage.${action}.title`, { name }),
    message: messages.join('\n\n'),
    confirmLabel: i18n.t(`sharing:storage.${action}.confirm`),
    isDestructive,
  });
  if (!isConfirmed) return;
  switch (action) {
    case 'moveToCloud':
      return moveTreeToCloud(store, tree, cloud.getEngine().context.email);
    case 'moveToDevice':
      return downloadAndMoveTree(services, tree);
    case 'keepCopy':
      return detachTree(store, tree);
    case 'removeCopy':
      return store.deleteTree(tree.id);
    case 'leave':
    case 'delete':
      return removeCloudTree(cloud.getEngine().getCloudTree(tree.id), action);
  }
}
