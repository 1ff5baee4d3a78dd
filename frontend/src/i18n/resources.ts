import type { Language } from '@kinbough/core/i18n/languages';
import type { ResourceLanguage } from 'i18next';
import { en } from './locales/en';

/** English is the fallback, so it is part of the main bundle. */
const TEXT_LOADERS: Record<Language, () => Promise<ResourceLanguage>> = {
  en: async () => en,
  fr: async () => (await import('./locales/fr')).fr,
  es: async () => (await import('./locales/es')).es,
  pt: async () => (await import('./locales/pt')).pt,
  de: async () => (await import('./locales/de')).de,
  it: async () => (await import('./locales/it')).it,
};

/** Loads the texts of the screens together with those of `core`. Namespaces do not overlap. */
export function loadTexts(language: Language): Promise<ResourceLanguage> {
  return TEXT_LOADERS[language]();
}
