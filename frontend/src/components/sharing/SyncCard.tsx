import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeSyncStatus, PHASE_ICONS } from '@/components/sync/sync-appearance';
import { hasSyncEnded, type DisplayedSyncStatus } from '@/components/sync/use-sync-status';
import { Banner } from '@/components/ui/Banner';
import { FigureRow } from '@/components/ui/FigureRow';
import { IconDisc } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Card } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/services/app-services';

export function SyncCard({ status }: { status: DisplayedSyncStatus }): ReactElement {
  const { t } = useTranslation();
  const { cloud } = useServices();
  const description = describeSyncStatus(status);
  return (
    <Card>
      <FigureRow
        leading={<IconDisc {...PHASE_ICONS[status.phase]} size={48} />}
        trailing={
          <IconButton
            icon="refresh-outline"
            label={t('sharing:syncNow')}
            onPress={() => cloud.session?.scheduler.retryNow()}
          />
        }
      >
        <Text variant="heading">{description}</Text>
        <Text variant="detail" color="muted">
          {t(hasSyncEnded(status) ? 'trees:onDevice' : 'sharing:encryptedNote')}
        </Text>
      </FigureRow>
      {status.fraction !== undefined && (
        <ProgressBar label={description} fraction={status.fraction} />
      )}
      {status.unreadableCount > 0 && (
        <Banner
          icon="warning-outline"
          color="warning"
          message={t('sharing:unreadable', { count: status.unreadableCount })}
        />
      )}
    </Card>
  );
}
