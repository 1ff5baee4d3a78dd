import type { Locale } from '@kinbough/core/i18n/locale';
import type { ExternalLink, Person } from '@kinbough/core/model/person';
import { getExternalLink } from '@kinbough/core/research/external-links';
import type { RecordsProvider } from '@kinbough/core/research/remote-records';
import type { ReactElement } from 'react';
import { formatTime } from '@/components/history/format-time';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/hooks/use-locale';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { showError } from '@/services/errors';
import { confirmAction } from '@/state/overlays';
import { useDisconnectAccount, useRecordsAccount } from './use-records-account';

export interface PersonResearchProps {
  person: Person;
  provider: RecordsProvider;
}

/** `lastFetched` is 0 for a link from a GEDCOM file that gave no time. */
function describeLink({ externalId, lastFetched }: ExternalLink, locale: Locale): string {
  const lines = [locale.t('records:actions.reviewDetail', { externalId })];
  if (lastFetched > 0)
    lines.push(locale.t('records:actions.lastFetched', { time: formatTime(lastFetched, locale) }));
  return lines.join('\n');
}

export function RecordsActions({ person, provider }: PersonResearchProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useAppNavigation();
  const params = { treeId: useTree().id, personId: person.id };
  const canEdit = useCanEdit();
  const displayName = useRecordsAccount().data?.displayName;
  const disconnectAccount = useDisconnectAccount();
  const link = getExternalLink(person, provider);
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
      {link && (
        <ListRow
          icon="git-compare-outline"
          title={t('records:actions.review')}
          detail={describeLink(link, locale)}
          onPress={() =>
            navigation.navigate('RecordReview', { ...params, externalId: link.externalId })
          }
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
