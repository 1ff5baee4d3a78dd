import { foldText } from '../text/fold';

const ABBREVIATIONS = new Map([
  ['saint', 'st'],
  ['sankt', 'st'],
  ['sainte', 'ste'],
  ['mount', 'mt'],
  ['fort', 'ft'],
]);

/** Splits a place name into its non-empty parts, smallest first. */
export function splitPlaceName(name: string): string[] {
  return name
    .split(/[,;]/)
    .map((part) => part.trim())
    .filter(Boolean);
}

/** Returns `name` for display: without empty parts, and with a space after each comma so that it wraps there. */
export function formatPlaceName(name: string): string {
  return splitPlaceName(name).join(', ');
}

/** Reduces one part of a name to the form in which spellings compare: "St. John's" is "st johns". */
export function getNameKey(part: string): string {
  return foldText(part)
    .replace(/['`‘]/g, '')
    .split(/[\s!-/:-@[-_{-~]+/)
    .filter(Boolean)
    .map((word) => ABBREVIATIONS.get(word) ?? word)
    .join(' ');
}

const DIVISION_WORDS =
  /\b(county|co|parish|borough|city|state|colony|province|provincia|departement|department|landkreis|kreis|canton|kanton|district|municipality|kommune?|gemeente|of|the|de|du|di)\b/g;

/** Reduces the name key of a state or county further, so that "Co. Devon" equals "Devonshire". */
export function getRegionKey(nameKey: string): string {
  return nameKey
    .replace(DIVISION_WORDS, '')
    .replace(/shire\b/, '')
    .replace(/ +/g, ' ')
    .trim();
}
