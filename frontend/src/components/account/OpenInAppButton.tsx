import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/services/app-services';
import { useCloud } from '@/state/cloud';

/** A mailed or shared link opens in the phone's browser. This passes it on to the installed app. */
export function OpenInAppButton({ path }: { path: string }): ReactNode {
  const { t } = useTranslation();
  const { openInstalledApp } = useServices().platform.network;
  const fragment = useCloud((state) => state.linkFragment);
  if (!openInstalledApp) return null;
  return (
    <Button
      variant="secondary"
      icon="phone-portrait-outline"
      label={t('account:openInApp')}
      onPress={() => openInstalledApp(`${path}#${fragment}`)}
    />
  );
}
