import once from 'lodash/once';
import type { Language } from '../../i18n/languages';
import { findCountryCodes } from '../../places/countries';
import { COUNTRY_ALIASES } from '../../places/country-aliases';
import { getNameKey, splitPlaceName } from '../../places/place-names';
import { REGION_GROUPS } from './region-names';

type PlaceKind = 'country' | 'region' | 'town';

interface Region {
  countryCodes: string[];
  isLowestLevel?: boolean;
  prepositions: Partial<Record<Language, string>>;
}

/** Regions that are better known as towns. */
const TOWN_KEYS = new Set(['new york', 'washington', 'quebec']);

const getRegionsByKey = once(() => {
  const regions = new Map<string, Region>();
  const addRegions = (names: string, region: Region): void =>
    splitPlaceName(names).forEach((name) => regions.set(getNameKey(name), region));
  // Many American towns bear the name of another state.
  for (const [codes, names] of Object.entries(COUNTRY_ALIASES))
    addRegions(names, {
      countryCodes: codes.split(' '),
      isLowestLevel: codes === 'US',
      prepositions: {},
    });
  for (const { countryCode, isLowestLevel, language, namesByPreposition } of REGION_GROUPS) {
    for (const [preposition, names] of Object.entries(namesByPreposition))
      addRegions(names, {
        countryCodes: [countryCode],
        isLowestLevel,
        prepositions: { [language]: preposition },
      });
  }
  return regions;
});

function canContainRegion(parentKey: string, region: Region): boolean {
  const parent = getRegionsByKey().get(parentKey);
  if (parent?.isLowestLevel) return false;
  const countryCodes = parent?.countryCodes ?? findCountryCodes(parentKey);
  return countryCodes.some((code) => region.countryCodes.includes(code));
}

/** Tells what the first part of `fullName` names. "Texas, USA" is a region; "Virginia, Ireland" is not. */
export function getPlaceKind(fullName: string): PlaceKind {
  const [key = '', ...parentKeys] = splitPlaceName(fullName).map(getNameKey);
  if (TOWN_KEYS.has(key)) return 'town';
  const region = getRegionsByKey().get(key);
  if (region)
    return parentKeys.every((parentKey) => canContainRegion(parentKey, region)) ? 'region' : 'town';
  return parentKeys.length === 0 && findCountryCodes(key).length > 0 ? 'country' : 'town';
}

/** Returns the preposition that `REGION_GROUPS` lists for `regionName` in `language`. */
export function findRegionPreposition(regionName: string, language: Language): string | undefined {
  return getRegionsByKey().get(getNameKey(regionName))?.prepositions[language];
}
