import { GET_RECORD_HINTS } from '@kinbough/core/protocol/research';
import type { RecordsProvider } from '@kinbough/core/research/remote-records';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/services/app-services';
import { describeError, showError } from '@/services/errors';
import { useRecordsBackend } from './use-records-account';

interface HintListProps {
  externalId: string;
  provider: RecordsProvider;
}

/** Hints need a permission of their own, so their failure must not block the review. */
export function HintList({ externalId, provider }: HintListProps): ReactNode {
  const { t } = useTranslation();
  const { browser } = useServices().platform;
  const backend = useRecordsBackend();
  const { data: hints = [], error } = useQuery({
    queryKey: ['recordHints', externalId],
    queryFn: () => backend.callEndpoint(GET_RECORD_HINTS, { externalId }),
    gcTime: 0,
  });
  if (hints.length === 0 && !error) return null;
  return (
    <Section title={t('records:hints.title')}>
      <Text variant="detail" color="muted">
        {error ? describeError(error) : t('records:hints.message', { provider: provider.name })}
      </Text>
      {hints.map(({ title, url, confidence }) => (
        <ListRow
          key={url}
          role="link"
          icon="document-text-outline"
          title={title}
          detail={confidence ? t('records:hints.confidence', { confidence }) : undefined}
          trailing={<Icon name="open-outline" size={20} color="accent" />}
          onPress={() => browser.openPage(url).catch(showError)}
        />
      ))}
    </Section>
  );
}
