import { i18n } from '@/i18n';

function setDocumentLanguage(language: string): void {
  document.documentElement.lang = language;
}

/** Keeps `<html lang>` equal to the app's language, from which screen readers choose their voice. */
export function syncDocumentLanguage(): void {
  setDocumentLanguage(i18n.language);
  i18n.on('languageChanged', setDocumentLanguage);
}
