import type { UnreadRecord } from '../../model/record';
import { getChildText } from '../syntax/gedcom-node';

/**
 * Legacy, RootsMagic and Family Historian describe a place in a record that matches it by name.
 * Returns that name, or undefined when `record` is no such definition.
 */
export function getDefinedPlaceName({ tag, value, unread }: UnreadRecord): string | undefined {
  if (tag === '_PLAC') return value?.trim() ?? '';
  return tag === '_PLAC_DEFN' ? (getChildText({ children: unread }, 'PLAC') ?? '') : undefined;
}
