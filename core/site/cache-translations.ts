import memoize from 'lodash/memoize';
import type { Locale } from '../i18n/locale';

/** Returns a locale that translates each distinct text once. Its cache is unbounded, so keep it for one job only. */
export function cacheTranslations(locale: Locale): Locale {
  return {
    ...locale,
    t: memoize(locale.t, (key, params) => (params ? key + JSON.stringify(params) : key)),
  };
}
