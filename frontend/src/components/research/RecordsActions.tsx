import type { Person } from '@kinbough/core/model/person';
import { getExternalLink } from '@kinbough/core/research/external-links';
import type { RecordsProvider } from '@kinbough/core/research/remote-records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { showError } from '@/services/errors';
import { confirmAction } from '@/state/overlays';
import { useDisconnectAccount, useRecordsAccount } from './use-records-account';

export interface PersonResearchProps {
  person: Person;
  provider: RecordsProvider;
}

export function RecordsActions({ person, provider }: PersonResearchProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = { treeId: useTree().id, personId: person.id };
  const canEdit = useCanEdit();
  const displayName = useRecordsAccount().data?.displayName;
  const disconnectAccount = useDisconnectAccount();
  const externalId = getExternalLink(person, provider)?.externalId;
  const textParams = { provider: provider.name };

  async function confirmDisconnect(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('records:disconnect.question', textParams),
      message: t('records:disconnect.message'),
      confirmLabel: t('records:disconnect.action'),
    });
    if (isConfirmed) await disconnectAccount();
  }

  return (
    <>
      <Button
        icon="search-outline"
        label={t('records:actions.search', textParams)}
        onPress={() => navigation.navigate('RecordSearch', params)}
      />
      {externalId !== undefined && (
        <ListRow
          icon="git-compare-outline"
          title={t('records:actions.review')}
          detail={t('records:actions.reviewDetail', { externalId })}
          onPress={() => navigation.navigate('RecordReview', { ...params, externalId })}
        />
      )}
      {canEdit && (
        <ListRow
          icon="cloud-download-outline"
          title={t('records:download.title')}
          detail={t('records:actions.downloadDetail')}
          onPress={() => navigation.navigate('AncestorDownload', params)}
        />
      )}
      <ListRow
        icon="unlink-outline"
        iconColor="muted"
        title={t('records:disconnect.title', textParams)}
        detail={displayName && t('records:disconnect.connectedAs', { name: displayName })}
        trailing={null}
        onPress={() => confirmDisconnect().catch(showError)}
      />
    </>
  );
}
