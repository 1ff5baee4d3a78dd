import { createInstance } from 'i18next';
import { initI18n } from './init-i18n';
import { cacheTranslations } from './cache-translations';
import type { Language } from './languages';
import { CORE_RESOURCES } from './resources';

export type TextParams = Record<string, string | number | undefined>;

/** Looks up a key of the form `namespace:path`. The result is plain text, never markup. */
export type Translate = (key: string, params?: TextParams) => string;

/** "3 Mar 1901", "Mar 3, 1901", "03/03/1901" with the day or the month first, and "1901-03-03". */
export const DATE_FORMATS = ['dayMonthName', 'monthNameDay', 'dmy', 'mdy', 'ymd'] as const;

export type DateFormat = (typeof DATE_FORMATS)[number];

/** What any code that produces text for users receives. */
export interface Locale {
  language: Language;
  dateFormat: DateFormat;
  t: Translate;
}

export function createLocale(
  language: Language = 'en',
  dateFormat: DateFormat = 'dayMonthName',
): Locale {
  const i18n = createInstance();
  initI18n(i18n, { lng: language, resources: CORE_RESOURCES });
  return { language, dateFormat, t: cacheTranslations((key, params) => i18n.t(key, params ?? {})) };
}
