import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useEncryptionCheck } from '@/hooks/use-cloud';
import { describeError } from '@/services/errors';
import { useIsOffline } from '@/state/cloud';
import { PHASE_ICONS } from './sync-appearance';
import { hasSyncEnded, useSyncStatus } from './use-sync-status';

/** Says why a cloud tree is not syncing. It shows nothing while all is well. */
export function SyncBanner({ treeId }: { treeId: string }): ReactNode {
  const { t } = useTranslation();
  const checkEncryption = useEncryptionCheck();
  const isOffline = useIsOffline();
  const status = useSyncStatus(treeId);
  const { phase, error } = status;
  const { name: icon, color } = PHASE_ICONS[phase];

  if (phase === 'signedOut' || phase === 'locked') {
    const label = t(
      phase === 'locked' ? 'account:passphrase.unlock.action' : 'account:signIn.title',
    );
    return (
      <Banner
        isFullWidth
        icon={icon}
        message={t(`sharing:banners.${phase}`)}
        action={<Button variant="link" isPill label={label} onPress={checkEncryption} />}
      />
    );
  }
  if (isOffline && !hasSyncEnded(status))
    return (
      <Banner isFullWidth icon="cloud-offline-outline" message={t('sharing:banners.offline')} />
    );
  if (
    hasSyncEnded(status) ||
    ['waitingForKey', 'keyLost', 'needsUpdate', 'failed'].includes(phase)
  ) {
    const message = t(`sharing:banners.${phase}`, { reason: error && describeError(error) });
    return <Banner isFullWidth icon={icon} color={color} message={message} />;
  }
  return null;
}
