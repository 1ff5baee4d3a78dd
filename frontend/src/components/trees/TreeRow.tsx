import { updateRecord } from '@kinbough/core/store/changes';
import { getTreeSettings } from '@kinbough/core/store/tree-reader';
import type { TreeSummary } from '@kinbough/core/store/tree-rows';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionSheet } from '@/components/overlays/ActionSheet';
import { describeSyncStatus, PHASE_ICONS } from '@/components/sync/sync-appearance';
import { useStorageActions } from '@/components/sync/use-storage-actions';
import { hasSyncEnded, useSyncStatus } from '@/components/sync/use-sync-status';
import { IconDisc } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/app-services';
import { showError } from '@/services/errors';
import { deleteLocalTree } from '@/services/website';
import { confirmAction } from '@/state/overlays';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/theme';
import { TreeNameSheet } from './TreeNameSheet';

const styles = StyleSheet.create({
  row: { minHeight: 80, paddingRight: MIN_TOUCH_SIZE + SPACING.md },
  menuButton: { position: 'absolute', top: 0, bottom: 0, right: SPACING.sm },
});

export function TreeRow({ summary }: { summary: TreeSummary }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { store } = services;
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const isLocal = summary.storageMode === 'local';
  const syncStatus = useSyncStatus(summary.id);
  const storageActions = useStorageActions(store.findTree(summary.id), summary.name);
  const details = [
    t('people:count', { count: summary.personCount }),
    summary.role !== 'owner' && !hasSyncEnded(syncStatus) && t(`sharing:roles.${summary.role}`),
    isLocal ? t('trees:onDevice') : describeSyncStatus(syncStatus),
  ];

  const renameTree = async (name: string): Promise<void> => {
    const tree = store.getTree(summary.id);
    const settings = await getTreeSettings(tree);
    await tree.commitEdit({
      label: { textKey: 'trees:renamed', params: { name } },
      changes: [updateRecord(settings, { ...settings, name })],
    });
  };

  const deleteTree = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t('trees:delete.title', { name: summary.name }),
      message: t('trees:delete.message', { count: summary.personCount }),
      confirmLabel: t('trees:delete.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteLocalTree(services, summary.id).catch(showError);
  };

  return (
    <View>
      <ListRow
        leading={
          <IconDisc
            name="leaf-outline"
            {...(!isLocal && PHASE_ICONS[syncStatus.phase])}
            size={48}
          />
        }
        title={summary.name}
        detail={details.filter(Boolean).join(' · ')}
        trailing={null}
        style={styles.row}
        onPress={() => navigation.navigate('TreeTabs', { treeId: summary.id })}
      />
      <IconButton
        icon="ellipsis-vertical"
        size={20}
        color="secondary"
        label={t('trees:options', { name: summary.name })}
        style={styles.menuButton}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        title={summary.name}
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        actions={[
          summary.role !== 'viewer' && {
            title: t('trees:rename'),
            icon: 'create-outline',
            onSelect: () => setOpenSheet('rename'),
          },
          !isLocal && {
            title: t('sharing:title'),
            icon: 'people-outline',
            onSelect: () => navigation.navigate('Sharing', { treeId: summary.id }),
          },
          ...storageActions,
          isLocal && {
            title: t('trees:delete.action'),
            icon: 'trash-outline',
            isDestructive: true,
            onSelect: deleteTree,
          },
        ]}
      />
      <TreeNameSheet
        title={t('trees:rename')}
        submitLabel={t('common:save')}
        initialName={summary.name}
        isOpen={openSheet === 'rename'}
        onClose={closeSheet}
        onSubmit={renameTree}
      />
    </View>
  );
}
