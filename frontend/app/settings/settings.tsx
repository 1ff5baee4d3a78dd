import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { AuthorSettings } from '@/components/settings/AuthorSettings';
import { CloudSettings } from '@/components/settings/CloudSettings';
import { DisplaySettings } from '@/components/settings/DisplaySettings';
import { PrivacySettings } from '@/components/settings/PrivacySettings';
import { Text } from '@/components/ui/Text';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings:title')} helpKey="settings:help">
      <ScrollContent>
        <CloudSettings />
        <DisplaySettings />
        <AuthorSettings />
        <PrivacySettings />
        <Text variant="caption" color="muted" align="center">
          {t('settings:about', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
