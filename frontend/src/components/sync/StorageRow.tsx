import type { Tree } from '@kinbough/core/store/tree';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '@/components/overlays/ActionSheet';
import { Icon, IconDisc } from '@/components/ui/Icon';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useEncryptionCheck } from '@/hooks/use-cloud';
import { useTreeList } from '@/hooks/use-tree';
import { describeSyncStatus, PHASE_ICONS } from './sync-appearance';
import { useStorageActions } from './use-storage-actions';
import { useSyncStatus } from './use-sync-status';

/** A cloud tree with its sync state. Tapping it offers its storage actions, after `firstAction`. */
export function StorageRow({
  tree,
  firstAction,
}: {
  tree: Tree;
  firstAction?: SheetAction;
}): ReactElement {
  const { t } = useTranslation();
  const checkEncryption = useEncryptionCheck();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const status = useSyncStatus(tree.id);
  const storedName = useTreeList().data?.find(({ id }) => id === tree.id)?.name;
  const name = storedName ?? status.ringTreeName ?? t('sharing:encryptedTree');
  const storageActions = useStorageActions(tree, name);
  return (
    <Column $gap="xs">
      <ListRow
        leading={<IconDisc {...PHASE_ICONS[status.phase]} size={48} />}
        title={name}
        detail={describeSyncStatus(status)}
        trailing={<Icon name="ellipsis-vertical" size={20} color="secondary" />}
        onPress={() => setIsMenuOpen(true)}
      />
      {status.fraction !== undefined && <ProgressBar label={name} fraction={status.fraction} />}
      <ActionSheet
        title={name}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          status.phase === 'locked' && {
            title: t('account:passphrase.unlock.action'),
            icon: 'key-outline',
            onSelect: checkEncryption,
          },
          firstAction ?? false,
          ...storageActions,
        ]}
      />
    </Column>
  );
}
