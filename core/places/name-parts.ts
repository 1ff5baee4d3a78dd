import { findCountryCodes } from './countries';
import { getNameKey, getRegionKey } from './place-names';

/** One comma-separated part of a place name. */
export interface NamePart {
  nameKey: string;
  regionKey: string;
  /** The part began with a word such as "near", or has a question mark. */
  isApproximate: boolean;
  /** The part names a building, a street or a cemetery, so the next part is its town. */
  isSite: boolean;
  /** The name key without its site word: "windsor" for Windsor Castle. */
  siteNameKey: string;
  /** Empty unless the part names a country or a well-known state. */
  countryCodes: string[];
}

const APPROXIMATION = /^(near|nr|bei|pres de|cerca de|prob|probably|possibly|off) /;
const PREPOSITION = /^(of|at|in) /;
const SITE_WORD =
  /\b(abbey|castle|cathedral|cemetery|chap|chapel|church|churchyard|hosp|hospital|palace|priory|street|square|avenue|road|schloss|dom|chateau|eglise|cimetiere|rue|iglesia|cementerio|chiesa|cimitero|igreja|cemiterio)\b|(kirche|friedhof|strasse)\b|^\d+ /;

export function parseNamePart(text: string): NamePart {
  const fullKey = getNameKey(text.replace(/\(.*?\)/g, '')).replace(PREPOSITION, '');
  const nameKey = fullKey.replace(APPROXIMATION, '');
  return {
    nameKey,
    regionKey: getRegionKey(nameKey),
    isApproximate: nameKey !== fullKey || text.includes('?'),
    isSite: SITE_WORD.test(nameKey),
    siteNameKey: nameKey.replace(SITE_WORD, '').trim(),
    countryCodes: findCountryCodes(nameKey),
  };
}
