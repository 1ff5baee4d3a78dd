import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { updateSettings, useSettings } from '@/state/settings';

export function AuthorSettings(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  return (
    <Section isForm title={t('settings:author.title')}>
      <TextField
        label={t('settings:author.name')}
        autoCapitalize="words"
        autoComplete="name"
        value={settings.authorName}
        onChangeText={(authorName) => updateSettings({ authorName })}
      />
      <TextField
        label={t('settings:author.note')}
        hint={t('settings:author.hint')}
        multiline
        value={settings.authorNote}
        onChangeText={(authorNote) => updateSettings({ authorNote })}
      />
    </Section>
  );
}
