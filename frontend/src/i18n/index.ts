// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { initI18n } from '@kinbough/core/i18n/init-i18n';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './locales/en';

/** It starts in English. `applyPreferredLanguage` loads the user's language. */
export const i18n = createInstance();

initI18n(i18n.use(initReactI18next), {
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  saveMissing: true,
  missingKeyHandler: (_languages, namespace, key) =>
    console.error(`Missing text: ${namespace}:${key}`),
});
