import type { i18n } from 'i18next';
import memoize from 'lodash/memoize';

const getNumberFormat = memoize((language?: string) => new Intl.NumberFormat(language));

/**
 * Formats `{{value, number}}` with one `Intl.NumberFormat` per language. i18next's own formatter
 * retains one per distinct set of parameters, and in Hermes each of them holds native objects.
 */
export function registerNumberFormat(instance: i18n): void {
  instance.services.formatter?.add('number', (value: number, language) =>
    getNumberFormat(language).format(value),
  );
}
