import { isLanguage, type Language } from '@kinbough/core/i18n/languages';
import { UserError } from '@kinbough/core/i18n/user-error';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { i18n } from '@/i18n';
import { loadTexts } from '@/i18n/resources';
import { useSettings } from '@/state/settings';
import { showError } from './errors';

function getPreferredLanguage(): Language {
  const { language } = useSettings.getState();
  if (language !== 'system') return language;
  return (
    getLocales()
      .map(({ languageCode }) => languageCode)
      .find(isLanguage) ?? 'en'
  );
}

/** Loads the preferred language and switches to it. A failure is shown and keeps the current one. */
export async function applyPreferredLanguage(): Promise<void> {
  const language = getPreferredLanguage();
  if (language === i18n.language) return;
  try {
    for (const [namespace, texts] of Object.entries(await loadTexts(language)))
      i18n.addResourceBundle(language, namespace, texts);
    // The preference can change while the texts load.
    if (language === getPreferredLanguage()) await i18n.changeLanguage(language);
  } catch {
    showError(new UserError('settings:languageNotLoaded'));
  }
}

/** Applies each later change of the preferred language. Returns a function that unsubscribes. */
export function subscribeToPreferredLanguage(): () => void {
  const unsubscribeFromSettings = useSettings.subscribe((settings, previousSettings) => {
    if (settings.language !== previousSettings.language) void applyPreferredLanguage();
  });
  // Android keeps the app running while the user changes the system language.
  const appStateSubscription = AppState.addEventListener('change', applyPreferredLanguage);
  return () => {
    unsubscribeFromSettings();
    appStateSubscription.remove();
  };
}
