import { LIST_DEVICES, SIGN_OUT_DEVICE, type Device } from '@kinbough/core/protocol/account';
import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTime } from '@/components/history/format-time';
import { QueryContent } from '@/components/screen/QueryContent';
import { Badge } from '@/components/ui/Badge';
import { FigureRow } from '@/components/ui/FigureRow';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Card } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCloudQuery } from '@/hooks/use-cloud';
import { useLocale } from '@/hooks/use-locale';
import { useServices } from '@/services/app-services';
import { showError } from '@/services/errors';
import { useIsOffline } from '@/state/cloud';
import { confirmAction } from '@/state/overlays';
import { NeedsConnectionBanner } from './NeedsConnectionBanner';

export function DeviceList(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { account, backend } = useServices().cloud;
  const devices = useCloudQuery(['devices'], () => backend.callEndpoint(LIST_DEVICES, {}));
  const isOffline = useIsOffline();
  const currentSessionId = account.getSession()?.sessionId;

  if (isOffline) {
    return (
      <Section title={t('account:devices.title')}>
        <NeedsConnectionBanner />
      </Section>
    );
  }

  const signOutDevice = async ({ sessionId, deviceName }: Device): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t('account:devices.signOut', { name: deviceName }),
      message: t('account:devices.signOutMessage'),
      confirmLabel: t('account:devices.signOutConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await backend.callEndpoint(SIGN_OUT_DEVICE, { sessionId });
    await devices.refetch();
  };

  return (
    <Section title={t('account:devices.title')}>
      <QueryContent query={devices}>
        {(list) =>
          sortBy(list, ({ sessionId }) => sessionId !== currentSessionId).map((device) => (
            <Card key={device.sessionId}>
              <FigureRow
                leading={<Icon name="phone-portrait-outline" color="info" />}
                trailing={
                  device.sessionId === currentSessionId ? (
                    <Badge label={t('account:devices.current')} />
                  ) : (
                    <IconButton
                      icon="log-out-outline"
                      color="danger"
                      label={t('account:devices.signOut', { name: device.deviceName })}
                      onPress={() => signOutDevice(device).catch(showError)}
                    />
                  )
                }
              >
                <Text>{device.deviceName}</Text>
                <Text variant="detail" color="muted">
                  {t('account:devices.lastSeen', { time: formatTime(device.lastSeenAt, locale) })}
                </Text>
              </FigureRow>
            </Card>
          ))
        }
      </QueryContent>
    </Section>
  );
}
