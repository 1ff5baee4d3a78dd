import { CORE_RESOURCES } from '@kinbough/core/i18n/resources';
import { en } from './locales/en';

/** The texts of the screens together with those of `core`. Namespaces do not overlap. */
export const APP_RESOURCES = {
  en: { ...CORE_RESOURCES.en, ...en },
};
