import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { it } from './locales/it';
import { pt } from './locales/pt';

/** The texts that `core` needs without a screen, by language and namespace. */
export const CORE_RESOURCES = { en, fr, es, pt, de, it };
