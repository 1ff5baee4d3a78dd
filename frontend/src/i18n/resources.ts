import { CORE_RESOURCES } from '@kinbough/core/i18n/resources';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { it } from './locales/it';
import { pt } from './locales/pt';

/** The texts of the screens together with those of `core`. Namespaces do not overlap. */
export const APP_RESOURCES = {
  en: { ...CORE_RESOURCES.en, ...en },
  fr: { ...CORE_RESOURCES.fr, ...fr },
  es: { ...CORE_RESOURCES.es, ...es },
  pt: { ...CORE_RESOURCES.pt, ...pt },
  de: { ...CORE_RESOURCES.de, ...de },
  it: { ...CORE_RESOURCES.it, ...it },
};
