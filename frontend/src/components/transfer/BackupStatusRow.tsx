import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { useTree, useTreeSummary } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { useBackupStatus } from './use-backup-status';

/** Shows how old a local tree's last backup is. Cloud trees and empty trees show nothing. */
export function BackupStatusRow(): ReactElement | null {
  const tree = useTree();
  const navigation = useAppNavigation();
  const isLocal = useTreeSummary('storageMode') === 'local';
  const personCount = useTreeSummary('personCount');
  const status = useBackupStatus();
  if (!status || !isLocal || !personCount) return null;
  return (
    <ListRow
      title={status.title}
      detail={status.detail}
      icon={status.icon}
      iconColor={status.color}
      onPress={() => navigation.navigate('Backup', { treeId: tree.id })}
    />
  );
}
