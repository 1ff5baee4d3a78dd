import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '@/components/screen/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Publisher } from '@/components/website/Publisher';
import { useTreeSummary } from '@/hooks/use-tree';

function WebsiteContent(): ReactElement {
  const { t } = useTranslation();
  const role = useTreeSummary('role');
  if (role === undefined) return <LoadingState />;
  if (role === 'owner') return <Publisher />;
  return (
    <EmptyState
      icon="globe-outline"
      title={t('publisher:ownerOnly.title')}
      message={t('publisher:ownerOnly.message')}
    />
  );
}

export function WebsiteScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('publisher:title')} helpKey="publisher:help">
      <WebsiteContent />
    </Screen>
  );
}
