// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { isLanguage, type Language } from '@kinbough/core/i18n/languages';
import { registerNumberFormat } from '@kinbough/core/i18n/number-format';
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

void i18n.use(initReactI18next).init({
  lng: resolveLanguage(useSettings.getState().language),
  fallbackLng: 'en',
  resources: APP_RESOURCES,
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
  saveMissing: true,
  missingKeyHandler: (_languages, namespace, key) =>
    console.error(`Missing text: ${namespace}:${key}`),
});
registerNumberFormat(i18n);

function updateLanguage(): void {
  const language = resolveLanguage(useSettings.getState().language);
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

useSettings.subscribe((settings, previousSettings) => {
  if (settings.language !== previousSettings.language) updateLanguage();
});

// Android keeps the app running while the user changes the system language.
AppState.addEventListener('change', updateLanguage);
