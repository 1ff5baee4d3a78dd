import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInGate } from '@/components/account/SignInGate';
import type { SheetAction } from '@/components/overlays/ActionSheet';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { MemberList } from '@/components/sharing/MemberList';
import { SyncCard } from '@/components/sharing/SyncCard';
import { useStorageActions } from '@/components/sync/use-storage-actions';
import { hasSyncEnded, useSyncStatus } from '@/components/sync/use-sync-status';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useTree, useTreeSummary } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { useCloud } from '@/state/cloud';

function LocalTreeSharing({ moveAction }: { moveAction: SheetAction }): ReactElement {
  const { t } = useTranslation();
  const isUnlocked = useCloud((state) => state.isUnlocked);
  return (
    <EmptyState
      icon="people-outline"
      title={t('sharing:local.title')}
      message={t('sharing:local.message')}
    >
      <Button
        icon={isUnlocked ? moveAction.icon : 'key-outline'}
        label={isUnlocked ? moveAction.title : t('sharing:local.passphraseFirst')}
        onPress={moveAction.onSelect}
      />
    </EmptyState>
  );
}

export function SharingScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const tree = useTree();
  const name = useTreeSummary('name') ?? '';
  const storageMode = useTreeSummary('storageMode');
  const status = useSyncStatus(tree.id);
  const storageActions = useStorageActions(tree, name, () =>
    navigation.reset({ index: 0, routes: [{ name: 'Trees' }] }),
  );
  return (
    <Screen title={t('sharing:title')} subtitle={name} helpKey="sharing:help">
      <ScrollContent>
        <SignInGate message={t('sharing:signInReason')}>
          {storageMode === 'local' && <LocalTreeSharing moveAction={storageActions[0]} />}
          {storageMode === 'cloud' && (
            <>
              <SyncCard status={status} />
              {!hasSyncEnded(status) && <MemberList />}
              <Section title={t('sharing:storage.title')}>
                {storageActions.map(({ onSelect, ...rowProps }) => (
                  <ListRow key={rowProps.title} {...rowProps} onPress={onSelect} />
                ))}
              </Section>
            </>
          )}
        </SignInGate>
      </ScrollContent>
    </Screen>
  );
}
