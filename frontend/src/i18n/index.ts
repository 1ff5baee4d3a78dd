// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { initI18n } from '@kinbough/core/i18n/init-i18n';
import { isLanguage, type Language } from '@kinbough/core/i18n/languages';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { AppState } from 'react-native';
import { useSettings, type Settings } from '@/state/settings';
import { APP_RESOURCES } from './resources';

function resolveLanguage(preference: Settings['language']): Language {
  if (preference !== 'system') return preference;
  return (
    getLocales()
      .map(({ languageCode }) => languageCode)
      .find(isLanguage) ?? 'en'
  );
}

export const i18n = createInstance();

initI18n(i18n.use(initReactI18next), {
  lng: resolveLanguage(useSettings.getState().language),
  resources: APP_RESOURCES,
  defaultNS: 'common',
  saveMissing: true,
  missingKeyHandler: (_languages, namespace, key) =>
    console.error(`Missing text: ${namespace}:${key}`),
});

function updateLanguage(): void {
  const language = resolveLanguage(useSettings.getState().language);
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

useSettings.subscribe((settings, previousSettings) => {
  if (settings.language !== previousSettings.language) updateLanguage();
});

// Android keeps the app running while the user changes the system language.
AppState.addEventListener('change', updateLanguage);
