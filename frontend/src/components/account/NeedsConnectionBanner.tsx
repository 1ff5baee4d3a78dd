import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useIsOffline } from '@/state/cloud';

/** For screens whose work is done by the server. It shows only while the device is offline. */
export function NeedsConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <Banner icon="cloud-offline-outline" color="warning" message={t('account:needsConnection')} />
  );
}
