import type { Translate } from '@kinbough/core/i18n/locale';
import { formatPlaceName, splitPlaceName } from '@kinbough/core/places/place-names';

/**
 * Splits `name` into its smallest part and the rest. Where formatting would hide empty parts or other
 * separators, `subtitle` quotes `name`, so that places which differ only in those can be told apart.
 */
export function describePlaceName(name: string, t: Translate): { title: string; subtitle: string } {
  const [title = t('model:unnamed'), ...largerParts] = splitPlaceName(name);
  const isFormatted = name.trim() === formatPlaceName(name);
  return {
    title,
    subtitle: isFormatted ? largerParts.join(', ') : t('places:writtenAs', { name }),
  };
}
