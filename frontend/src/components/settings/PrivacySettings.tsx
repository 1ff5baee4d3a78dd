import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { updateSettings, useSettings } from '@/state/settings';

export function PrivacySettings(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  return (
    <Section isForm title={t('settings:privacy.title')}>
      <SwitchRow
        icon="document-lock-outline"
        iconColor="info"
        title={t('settings:privacy.files')}
        value={settings.maskLivingInFiles}
        onChange={(maskLivingInFiles) => updateSettings({ maskLivingInFiles })}
      />
      <SwitchRow
        icon="globe-outline"
        iconColor="teal"
        title={t('settings:privacy.websites')}
        value={settings.maskLivingOnWebsites}
        onChange={(maskLivingOnWebsites) => updateSettings({ maskLivingOnWebsites })}
      />
      <Text variant="detail" color="muted">
        {t('settings:privacy.hint')}
      </Text>
    </Section>
  );
}
