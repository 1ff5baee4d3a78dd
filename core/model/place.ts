import type { CitedEntry, Entry, RecordBase } from './entry';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface PlaceAltName extends Entry {
  name: string;
  lang?: string;
  fromYear?: number;
  toYear?: number;
}

export interface Place extends RecordBase<'place'>, CitedEntry {
  name: string;
  coordinates?: Coordinates;
  /** ISO 3166-1 alpha-2. */
  countryCode?: string;
  altNames?: PlaceAltName[];
}

/** Returns the dated alternative name in force in `year` (the latest to start), or the main name. */
export function getPlaceNameInYear(place: Place, year: number | undefined): string {
  if (year === undefined || !place.altNames) return place.name;
  let currentName: PlaceAltName | undefined;
  for (const altName of place.altNames) {
    if (altName.fromYear === undefined && altName.toYear === undefined) continue;
    const { fromYear = -Infinity, toYear = Infinity } = altName;
    if (year < fromYear || year > toYear) continue;
    if (!currentName || fromYear > (currentName.fromYear ?? -Infinity)) currentName = altName;
  }
  return currentName?.name ?? place.name;
}
