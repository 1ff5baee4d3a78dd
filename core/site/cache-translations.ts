import type { Locale } from '../i18n/locale';

/** Returns a locale that translates each distinct text once. Its cache is unbounded, so keep it for one job only. */
export function cacheTranslations(locale: Locale): Locale {
  const textsByKey = new Map<string, string>();
  return {
    ...locale,
    t(key, params) {
      const cacheKey = params ? key + JSON.stringify(params) : key;
      let text = textsByKey.get(cacheKey);
      if (text === undefined) {
        text = locale.t(key, params);
        textsByKey.set(cacheKey, text);
      }
      return text;
    },
  };
}
