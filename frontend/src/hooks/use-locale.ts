import { cacheTranslations } from '@kinbough/core/i18n/cache-translations';
import { isLanguage } from '@kinbough/core/i18n/languages';
import type { Locale } from '@kinbough/core/i18n/locale';
import memoize from 'lodash/memoize';
import { useMemo, useSyncExternalStore } from 'react';
import { i18n } from '@/i18n';
import { useSettings } from '@/state/settings';

function subscribeToLanguage(onChange: () => void): () => void {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

function getLanguage(): Locale['language'] {
  return isLanguage(i18n.language) ? i18n.language : 'en';
}

const getTranslator = memoize((language: Locale['language']) =>
  cacheTranslations((key, params) => i18n.t(key, { ...params, lng: language })),
);

/**
 * Returns the user's language, date format and translator, in the form that `core` takes. Every list
 * row calls it, so it avoids `useTranslation`, which copies the i18next instance for each component.
 */
export function useLocale(): Locale {
  const language = useSyncExternalStore(subscribeToLanguage, getLanguage);
  const dateFormat = useSettings((settings) => settings.dateFormat);
  return useMemo(
    () => ({ language, dateFormat, t: getTranslator(language) }),
    [language, dateFormat],
  );
}
