import { isLanguage } from '@kinbough/core/i18n/languages';
import type { Locale } from '@kinbough/core/i18n/locale';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '@/state/settings';

/** Returns the user's language, date format and translator, in the form that `core` takes. */
export function useLocale(): Locale {
  const { t, i18n } = useTranslation();
  const dateFormat = useSettings((settings) => settings.dateFormat);
  const language = isLanguage(i18n.language) ? i18n.language : 'en';
  return useMemo(
    () => ({ language, dateFormat, t: (key, params) => t(key, params ?? {}) }),
    [language, dateFormat, t],
  );
}
