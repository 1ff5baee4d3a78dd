import type { Language } from '../i18n/languages';
import type { Job } from '../jobs/job';
import type { Coordinates, Place } from '../model/place';
import { updateRecord, type RecordChange } from '../store/changes';
import { getCountryName, getPlaceCountryCode } from './countries';
import { isTown, type Region, type Town } from './gazetteer';
import type { GeoData } from './geo-data';
import { PlaceMatcher, type PlaceMatch } from './match-place';

export interface PlaceLookup extends PlaceMatch {
  place: Place;
}

export interface PlacePosition {
  coordinates: Coordinates;
  countryCode?: string;
  /** `own` coordinates are stored with the place. The others come from the gazetteer. */
  precision: 'own' | 'town' | 'region' | 'country';
}

/** Searches the gazetteer for each of `places` that has no coordinates. Calls can share a `matchCache`. */
export async function lookUpPlaces(
  places: Iterable<Place>,
  geoData: GeoData,
  job: Job,
  matchCache = new Map<string, PlaceMatch>(),
): Promise<PlaceLookup[]> {
  const unlocatedPlaces = Array.from(places).filter(({ coordinates }) => !coordinates);
  const lookups: PlaceLookup[] = [];
  let matcher: PlaceMatcher | undefined;
  for (const place of unlocatedPlaces) {
    const cacheKey = JSON.stringify([place.name, place.countryCode, place.altNames]);
    let match = matchCache.get(cacheKey);
    if (!match) {
      matcher ??= new PlaceMatcher(await geoData.loadGazetteer());
      match = matcher.matchPlace(place);
      matchCache.set(cacheKey, match);
    }
    lookups.push({ place, ...match });
    if (job.shouldYield()) await job.reportProgress(lookups.length / unlocatedPlaces.length);
  }
  return lookups;
}

/** Returns where to draw each place, by id, without storing anything. Doubtful places are absent. */
export async function locatePlaces(
  places: Iterable<Place>,
  geoData: GeoData,
  job: Job,
): Promise<Map<string, PlacePosition>> {
  const allPlaces = Array.from(places);
  const positions = new Map<string, PlacePosition>();
  for (const place of allPlaces) {
    const { id, coordinates } = place;
    if (coordinates)
      positions.set(id, { coordinates, countryCode: getPlaceCountryCode(place), precision: 'own' });
  }
  for (const { place, certainTown, enclosingRegion } of await lookUpPlaces(
    allPlaces,
    geoData,
    job,
  )) {
    const location = certainTown ?? enclosingRegion;
    if (!location) continue;
    const { coordinates, countryCode, stateCode } = location;
    const regionPrecision = stateCode ? 'region' : 'country';
    positions.set(place.id, {
      coordinates,
      countryCode,
      precision: certainTown ? 'town' : regionPrecision,
    });
  }
  return positions;
}

/** Gives `place` the coordinates and the country of a gazetteer entry. */
export function setPlaceLocation(place: Place, { coordinates, countryCode }: Region): RecordChange {
  return updateRecord(place, { ...place, coordinates, countryCode });
}

/** Lists the names of a gazetteer entry and of the regions around it, smallest first. */
export function getLocationNames(location: Town | Region, language: Language): string[] {
  const names = [
    isTown(location) ? location.name : '',
    location.county,
    location.state,
    getCountryName(location.countryCode, language),
  ];
  return names.filter((name, index) => name && name !== names[index - 1]);
}
