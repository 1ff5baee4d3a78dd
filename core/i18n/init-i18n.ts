import type { i18n, InitOptions } from 'i18next';
import { contractionProcessor } from './contractions';
import { registerNumberFormat } from './number-format';

/** Initialises `instance` synchronously, with the options and plugins that all texts depend on. */
export function initI18n(instance: i18n, options: InitOptions): void {
  void instance.use(contractionProcessor).init({
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
    postProcess: contractionProcessor.name,
    ...options,
  });
  registerNumberFormat(instance);
}
