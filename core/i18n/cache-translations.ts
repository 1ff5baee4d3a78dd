import type { Translate } from './locale';

export const MAX_CACHED_TEXT_COUNT = 5000;

/**
 * Returns a translator that calls `translate` once for each distinct text. Jobs ask for the same few
 * texts for every record, and i18next resolves each anew. `translate` must keep to one language.
 */
export function cacheTranslations(translate: Translate): Translate {
  const textsByCacheKey = new Map<string, string>();
  return (key, params) => {
    let cacheKey = key;
    for (const name in params) cacheKey += `\0${name}\0${params[name]}`;
    let text = textsByCacheKey.get(cacheKey);
    if (text === undefined) {
      text = translate(key, params);
      if (textsByCacheKey.size === MAX_CACHED_TEXT_COUNT) textsByCacheKey.clear();
      textsByCacheKey.set(cacheKey, text);
    }
    return text;
  };
}
