import { LANGUAGES, NATIVE_LANGUAGE_NAMES } from '@kinbough/core/i18n/languages';
import { useTranslation } from 'react-i18next';
import type { ChoiceProps } from '@/components/ui/choice';
import { updateSettings, useSettings, type Settings } from '@/state/settings';

/** Returns the props of a control that sets the app's language. */
export function useLanguageChoice(): ChoiceProps<Settings['language']> {
  const { t } = useTranslation();
  return {
    label: t('settings:language'),
    value: useSettings((settings) => settings.language),
    onChange: (language) => updateSettings({ language }),
    choices: [
      { value: 'system', label: t('settings:systemLanguage') },
      ...LANGUAGES.map((value) => ({ value, label: NATIVE_LANGUAGE_NAMES[value] })),
    ],
  };
}
