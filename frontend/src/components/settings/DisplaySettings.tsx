import { formatDate } from '@kinbough/core/dates/format-date';
import { DATE_FORMATS } from '@kinbough/core/i18n/locale';
import type { GenDate } from '@kinbough/core/model/gen-date';
import type { ReactElement } from 'react';
import { ChoiceTiles } from '@/components/ui/ChoiceTiles';
import { Section } from '@/components/ui/Section';
import { SelectField } from '@/components/ui/SelectField';
import { useLocale } from '@/hooks/use-locale';
import { updateSettings, useSettings, type Settings } from '@/state/settings';
import { useLanguageChoice } from './use-language-choice';

const EXAMPLE_DATE: GenDate = { qualifier: 'exact', y: 1901, m: 3, d: 24, raw: '' };

export function DisplaySettings(): ReactElement {
  const { t, language, dateFormat } = useLocale();
  const theme = useSettings((settings) => settings.theme);
  const languageChoice = useLanguageChoice();
  return (
    <Section isForm title={t('settings:display')}>
      <ChoiceTiles<Settings['theme']>
        label={t('settings:theme.label')}
        value={theme}
        onChange={(value) => updateSettings({ theme: value })}
        choices={[
          { value: 'system', label: t('settings:theme.system'), icon: 'phone-portrait-outline' },
          { value: 'light', label: t('settings:theme.light'), icon: 'sunny-outline' },
          { value: 'dark', label: t('settings:theme.dark'), icon: 'moon-outline' },
        ]}
      />
      <SelectField {...languageChoice} />
      <SelectField
        label={t('settings:dateFormat.label')}
        value={dateFormat}
        onChange={(value) => updateSettings({ dateFormat: value })}
        choices={DATE_FORMATS.map((value) => ({
          value,
          label: formatDate(EXAMPLE_DATE, { language, dateFormat: value }),
          detail: t(`settings:dateFormat.${value}`),
        }))}
      />
    </Section>
  );
}
