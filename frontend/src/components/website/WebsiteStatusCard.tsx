import type { Website, WebsiteStatus } from '@kinbough/core/protocol/website';
import type { ReactElement } from 'react';
import { formatTime } from '@/components/history/format-time';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FigureRow } from '@/components/ui/FigureRow';
import { IconDisc, type IconName } from '@/components/ui/Icon';
import { Card, Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/use-locale';
import { useServices } from '@/services/app-services';
import { showError } from '@/services/errors';
import { showToast } from '@/state/overlays';
import type { ColorName } from '@/theme/theme';

const STATUS_ICONS: Record<WebsiteStatus, { name: IconName; color: ColorName }> = {
  draft: { name: 'globe-outline', color: 'accent' },
  publishing: { name: 'cloud-upload-outline', color: 'info' },
  live: { name: 'checkmark-circle-outline', color: 'success' },
  failed: { name: 'alert-circle-outline', color: 'warning' },
};

function WebsiteAddress({ website }: { website: Website }): ReactElement {
  const { t } = useLocale();
  const { network, browser } = useServices().platform;

  const shareAddress = async (url: string): Promise<void> => {
    if ((await network.shareText(url)) === 'copied')
      showToast({ message: t('sharing:invite.linkCopied') });
  };

  return (
    <>
      {website.status !== 'live' && (
        <Banner color="info" message={t('publisher:previousVersionOnline')} />
      )}
      <Column $gap="none">
        <Text selectable color="accent">
          {website.url}
        </Text>
        <Text variant="detail" color="muted">
          {t(website.hasPassword ? 'publisher:audience.protected' : 'publisher:audience.public')}
        </Text>
      </Column>
      <Row $wrap $gap="sm">
        <Button
          isPill
          variant="secondary"
          icon="open-outline"
          label={t('publisher:open')}
          onPress={() => browser.openPage(website.url).catch(showError)}
        />
        <Button
          isPill
          variant="secondary"
          icon="share-outline"
          label={t('sharing:invite.shareLink')}
          onPress={() => shareAddress(website.url).catch(showError)}
        />
      </Row>
    </>
  );
}

export function WebsiteStatusCard({ website }: { website?: Website }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const status = website?.status ?? 'draft';

  return (
    <Card>
      <FigureRow leading={<IconDisc {...STATUS_ICONS[status]} size={48} />}>
        <Column $gap="none" aria-live="polite">
          <Text variant="heading">{t(`publisher:status.${status}`)}</Text>
          <Text variant="detail" color="muted">
            {website?.publishedAt
              ? t('publisher:lastPublished', { time: formatTime(website.publishedAt, locale) })
              : t('publisher:introduction')}
          </Text>
        </Column>
      </FigureRow>
      {website?.isOnline && <WebsiteAddress website={website} />}
    </Card>
  );
}
