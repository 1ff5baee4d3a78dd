export const LANGUAGES = ['en', 'fr', 'es', 'pt', 'de', 'it'] as const;

export type Language = (typeof LANGUAGES)[number];

export const NATIVE_LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
  pt: 'Português',
  de: 'Deutsch',
  it: 'Italiano',
};

export function isLanguage(code: unknown): code is Language {
  return LANGUAGES.some((language) => language === code);
}
