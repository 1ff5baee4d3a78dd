import type { Tree } from '@kinbough/core/store/tree';
import type { CloudLink } from '@kinbough/core/store/tree-rows';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '@/components/overlays/ActionSheet';
import type { IconName } from '@/components/ui/Icon';
import { useEncryptionCheck } from '@/hooks/use-cloud';
import { useServices } from '@/services/app-services';
import {
  confirmStorageAction,
  isDestructiveAction,
  type StorageAction,
} from '@/services/cloud/tree-storage';
import { showError } from '@/services/errors';
import { useSyncStatus, type DisplayedSyncStatus } from './use-sync-status';

const ACTION_ICONS: Record<StorageAction, IconName> = {
  moveToCloud: 'cloud-upload-outline',
  moveToDevice: 'phone-portrait-outline',
  keepCopy: 'copy-outline',
  removeCopy: 'trash-outline',
  leave: 'exit-outline',
  delete: 'trash-outline',
};

function listStorageActions(
  link: CloudLink | undefined,
  { phase }: DisplayedSyncStatus,
): StorageAction[] {
  if (!link) return ['moveToCloud'];
  if (phase === 'removed') return ['removeCopy'];
  if (phase === 'deleted' || phase === 'missing') return ['keepCopy', 'removeCopy'];
  if (link.role !== 'owner') return ['leave'];
  if (link.isJoining) return ['delete'];
  return [phase === 'keyLost' ? 'keepCopy' : 'moveToDevice', 'delete'];
}

/** Returns what the user can do about where `tree` is stored. `onRemoved` runs if that takes it off this device. */
export function useStorageActions(
  tree: Tree | undefined,
  name: string,
  onRemoved?: () => void,
): SheetAction[] {
  const { t } = useTranslation();
  const services = useServices();
  const checkEncryption = useEncryptionCheck();
  const status = useSyncStatus(tree?.id ?? '');
  if (!tree) return [];

  const runAction = async (action: StorageAction): Promise<void> => {
    const needsKey = action === 'moveToCloud' || action === 'moveToDevice';
    if (needsKey && !checkEncryption()) return;
    await confirmStorageAction(services, action, tree, name);
    if (!services.store.findTree(tree.id)) onRemoved?.();
  };

  return listStorageActions(services.store.getCloudLink(tree.id), status).map((action) => ({
    title: t(`sharing:storage.${action}.action`),
    icon: ACTION_ICONS[action],
    isDestructive: isDestructiveAction(action),
    onSelect: () => void runAction(action).catch(showError),
  }));
}
