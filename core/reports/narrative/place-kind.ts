import once from 'lodash/once';
import { findCountryCodes } from '../../places/countries';
import { COUNTRY_ALIASES } from '../../places/country-aliases';
import { getNameKey, splitPlaceName } from '../../places/place-names';

export type PlaceKind = 'country' | 'region' | 'town';

/** Well-known regions and spellings beyond `COUNTRY_ALIASES`, by country code. */
const REGION_NAMES: Record<string, string> = {
  US: 'Georgia, Californie, Louisiane, Floride, Virginie, Pennsylvanie, Caroline du Nord, Caroline du Sud, Nouveau-Mexique, Nouvelle-Angleterre',
  CA: 'Acadie, Nouvelle-France, Nouvelle-Écosse, Nouveau-Brunswick, Colombie-Britannique',
  GB: 'Cornwall, Devon, Essex, Kent, Lancashire, Norfolk, Suffolk, Surrey, Sussex, Yorkshire',
  FR: 'Anjou, Auvergne, Bourgogne, Champagne, Corse, Franche-Comté, Gascogne, Île-de-France, Picardie, Savoie, Touraine, Vendée',
  DE: 'Bavière, Baviera, Saxe, Sassonia, Westphalie, Saarland',
  AT: 'Burgenland, Steiermark, Tirol, Tyrol',
  BE: 'Flandre, Wallonie',
  IT: 'Abruzzo, Basilicata, Calabria, Calabre, Campania, Emilia-Romagna, Friuli, Lazio, Liguria, Lombardia, Lombardie, Lombardei, Marche, Molise, Piemonte, Piémont, Puglia, Sardegna, Sardaigne, Sicile, Toscana, Toscane, Toskana, Trentino, Umbria, Veneto',
  ES: 'Andalucía, Andalusia, Andalousie, Cataluña, Catalogne, Galice, Galiza',
  PT: 'Alentejo, Algarve, Minho, Ribatejo',
  BR: 'Amazonas, Espírito Santo, Maranhão, Piauí',
};

/** Regions that are better known as towns. */
const TOWN_KEYS = new Set(['new york', 'washington', 'quebec']);

const getCountryCodesByRegion = once(
  () =>
    new Map(
      [...Object.entries(COUNTRY_ALIASES), ...Object.entries(REGION_NAMES)].flatMap(
        ([codes, names]) =>
          splitPlaceName(names).map((name) => [getNameKey(name), codes.split(' ')] as const),
      ),
    ),
);

/** Tells what the first part of `fullName` names. "Texas, USA" is a region; "Virginia, Ireland" is not. */
export function getPlaceKind(fullName: string): PlaceKind {
  const [key = '', ...parentKeys] = splitPlaceName(fullName).map(getNameKey);
  if (parentKeys.length > 1 || TOWN_KEYS.has(key)) return 'town';
  const codesByRegion = getCountryCodesByRegion();
  const countryCodes = codesByRegion.get(key);
  if (parentKeys.length === 0) {
    if (countryCodes) return 'region';
    return findCountryCodes(key).length > 0 ? 'country' : 'town';
  }
  const [parentKey] = parentKeys;
  // Many American towns bear the name of another state.
  if (codesByRegion.get(parentKey)?.includes('US')) return 'town';
  const isInOwnCountry = findCountryCodes(parentKey).some((code) => countryCodes?.includes(code));
  return isInOwnCountry ? 'region' : 'town';
}
