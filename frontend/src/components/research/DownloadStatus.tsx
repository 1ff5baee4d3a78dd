import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { DownloadProgress } from './use-ancestor-download';

interface DownloadStatusProps {
  progress: DownloadProgress;
  onCancel: () => void;
}

export function DownloadStatus({ progress, onCancel }: DownloadStatusProps): ReactElement {
  const { t } = useTranslation();
  const title = t('records:download.running');
  return (
    <Card>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <ProgressBar label={title} fraction={progress.fraction} />
      {progress.waitSeconds > 0 && (
        <Banner
          icon="hourglass-outline"
          message={t('records:download.waiting', { count: Math.ceil(progress.waitSeconds / 60) })}
        />
      )}
      <Text variant="detail" color="muted">
        {t('records:download.stay')}
      </Text>
      <Button variant="neutral" label={t('common:cancel')} onPress={onCancel} />
    </Card>
  );
}
