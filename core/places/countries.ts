import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import it from 'i18n-iso-countries/langs/it.json';
import pt from 'i18n-iso-countries/langs/pt.json';
import minBy from 'lodash/minBy';
import once from 'lodash/once';
import type { Language } from '../i18n/languages';
import type { Place } from '../model/place';
import { AMBIGUOUS_COUNTRY_ALIASES, COUNTRY_ALIASES, SHORT_COUNTRY_NAMES } from './country-aliases';
import { getNameKey, splitPlaceName } from './place-names';

const COUNTRY_NAMES: Record<Language, Record<string, string | string[]>> = {
  en: en.countries,
  fr: fr.countries,
  es: es.countries,
  pt: pt.countries,
  de: de.countries,
  it: it.countries,
};

interface Territory {
  countryCodes: string[];
  isAmbiguous?: boolean;
}

const getTerritoriesByKey = once(() => {
  const territories = new Map<string, Territory>();
  const addNames = (names: string[], territory: Territory): void =>
    names.forEach((name) => territories.set(getNameKey(name), territory));
  for (const namesByCode of Object.values(COUNTRY_NAMES)) {
    for (const [code, names] of Object.entries(namesByCode))
      addNames([names].flat(), { countryCodes: [code] });
  }
  for (const [code, names] of Object.entries(SHORT_COUNTRY_NAMES))
    addNames(splitPlaceName(names), { countryCodes: [code] });
  for (const [codes, names] of Object.entries(COUNTRY_ALIASES))
    addNames(splitPlaceName(names), { countryCodes: codes.split(' ') });
  for (const [codes, names] of Object.entries(AMBIGUOUS_COUNTRY_ALIASES))
    addNames(splitPlaceName(names), { countryCodes: codes.split(' '), isAmbiguous: true });
  return territories;
});

/** Returns today's countries that the name key can stand for. It is empty for an unknown name. */
export function findCountryCodes(nameKey: string): string[] {
  return getTerritoriesByKey().get(nameKey)?.countryCodes ?? [];
}

/** Returns the place's ISO alpha-2 code, or else that of the country which ends its name. */
export function getPlaceCountryCode(
  place: Pick<Place, 'name' | 'countryCode'>,
): string | undefined {
  if (place.countryCode) return place.countryCode;
  const territory = getTerritoriesByKey().get(getNameKey(splitPlaceName(place.name).pop() ?? ''));
  return territory?.isAmbiguous ? undefined : territory?.countryCodes[0];
}

/** Returns the country's shortest name that is not an abbreviation, or the code when it is unknown. */
export function getCountryName(countryCode: string, language: Language): string {
  const names = [COUNTRY_NAMES[language][countryCode] ?? []].flat();
  // The shorter "Great Britain" leaves out Northern Ireland.
  if (countryCode === 'GB') return names[0];
  return (
    minBy(
      names.filter((name) => name !== name.toUpperCase()),
      'length',
    ) ?? countryCode
  );
}

export function listCountryCodes(): string[] {
  return Object.keys(COUNTRY_NAMES.en);
}
