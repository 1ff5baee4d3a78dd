import {
  DELETE_WEBSITE,
  LIST_WEBSITES,
  type WebsiteSettings,
} from '@kinbough/core/protocol/website';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Icon } from '@/components/ui/Icon';
import { Card, Column, Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useBackend, useCloudQuery } from '@/hooks/use-cloud';
import { showError } from '@/services/errors';
import { confirmAction } from '@/state/overlays';

/** Lists the account's sites, so that one can be deleted even when its tree or device is gone. */
export function WebsiteList(): ReactNode {
  const { t } = useTranslation();
  const backend = useBackend();
  const websites = useCloudQuery(['websites'], () => backend.callEndpoint(LIST_WEBSITES, {}));

  const confirmDeletion = async ({ title, slug }: WebsiteSettings): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t('publisher:list.deleteTitle', { title }),
      message: t('publisher:list.deleteMessage'),
      confirmLabel: t('publisher:list.deleteConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await backend.callEndpoint(DELETE_WEBSITE, { slug });
    await websites.refetch();
  };

  if (!websites.data?.length) return null;
  return (
    <Section title={t('publisher:list.title')}>
      {websites.data.map(({ url, settings, isOnline }) => (
        <Card key={url}>
          <Row>
            <Icon name="globe-outline" color={isOnline ? 'success' : 'muted'} />
            <Column $fill $gap="none">
              <Text>{settings.title}</Text>
              <Text variant="detail" color="muted">
                {isOnline ? url : t('publisher:status.draft')}
              </Text>
            </Column>
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t('publisher:list.delete', { title: settings.title })}
              onPress={() => confirmDeletion(settings).catch(showError)}
            />
          </Row>
        </Card>
      ))}
    </Section>
  );
}
