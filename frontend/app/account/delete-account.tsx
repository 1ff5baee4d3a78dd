import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormPanel } from '@/components/account/FormPanel';
import { NeedsConnectionBanner } from '@/components/account/NeedsConnectionBanner';
import { SignInGate } from '@/components/account/SignInGate';
import type { SheetAction } from '@/components/overlays/ActionSheet';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { StorageRow } from '@/components/sync/StorageRow';
import { useCloudTrees } from '@/components/sync/use-cloud-trees';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/app-services';
import { confirmAccountDeletion } from '@/services/cloud/end-account';
import { showError } from '@/services/errors';
import { showToast } from '@/state/overlays';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const ownedTrees = useCloudTrees().filter(({ link }) => link.role === 'owner');
  const deletion = useMutation({
    mutationFn: () => confirmAccountDeletion(services),
    onSuccess(isDeleted) {
      if (!isDeleted) return;
      showToast({ message: t('account:deletion.done') });
      navigation.reset({ index: 0, routes: [{ name: 'Trees' }] });
    },
    onError: (error) => showError(error),
  });

  const createHandOverAction = (treeId: string): SheetAction => ({
    title: t('account:deletion.handOver'),
    icon: 'ribbon-outline',
    onSelect: () => navigation.navigate('Sharing', { treeId }),
  });

  return (
    <Screen title={t('account:deletion.title')} helpKey="account:deletion.help">
      <ScrollContent>
        <SignInGate message={t('account:deletion.signInReason')}>
          <FormPanel icon="trash-outline" message={t('account:deletion.message')}>
            <NeedsConnectionBanner />
            {ownedTrees.length > 0 && (
              <Banner message={t('account:deletion.ownedTrees', { count: ownedTrees.length })} />
            )}
            {ownedTrees.map(({ tree, link }) => (
              <StorageRow
                key={tree.id}
                tree={tree}
                firstAction={link.isJoining ? undefined : createHandOverAction(tree.id)}
              />
            ))}
            <Button
              variant="danger"
              icon="trash-outline"
              label={t('account:deletion.action')}
              disabled={ownedTrees.length > 0}
              isBusy={deletion.isPending}
              onPress={() => deletion.mutate()}
            />
          </FormPanel>
        </SignInGate>
      </ScrollContent>
    </Screen>
  );
}
