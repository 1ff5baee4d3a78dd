import type { Locale } from '../i18n/locale';

/** Returns a locale that translates each distinct text once. Its cache is unbounded, so keep it for one job only. */
export function cacheTranslations(locale: Locale): Locale {
  const textsByKey = new Map<string, string>();
  return {
    ...locale,
    t(key, params) {
      let cacheKey = key;
      for (const name in params) cacheKey += `\0${name}\0${params[name]}`;
      let text = textsByKey.get(cacheKey);
      if (text === undefined) {
        text = locale.t(key, params);
        textsByKey.set(cacheKey, text);
      }
      return text;
    },
  };
}
