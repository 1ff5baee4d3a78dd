import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import type { Place } from '../model/place';
import { findCountryCodes } from './countries';
import type { Gazetteer, Region, Town } from './gazetteer';
import { getNameKey, getRegionKey, splitPlaceName } from './place-names';

export interface PlaceMatch {
  /** The town that the name identifies beyond doubt. It is also the first candidate. */
  certainTown?: Town;
  /** The towns and regions that the name could mean or lie in, the likeliest first. */
  candidates: (Town | Region)[];
  /** The smallest county, state or country that the name identifies beyond doubt. */
  enclosingRegion?: Region;
}

interface NamePart {
  nameKey: string;
  regionKey: string;
  /** The part began with a word such as "near". */
  isApproximate: boolean;
  countryCodes: string[];
}

interface Candidate<Location extends Region = Town | Region> {
  location: Location;
  /** The part of the name that `location` bears. */
  partIndex: number;
  /** How many of the later parts `location` is not known to lie in. */
  mismatchCount: number;
}

const MAX_CANDIDATES = 30;
const APPROXIMATION = /^(near|nr|bei|pres de|cerca de|prob|probably|possibly|off) /;
const PREPOSITION = /^(of|at|in) /;

/** With only its country given, a smaller town may share its name with an unlisted hamlet. */
const MIN_POPULATION_BY_COUNTRY_ALONE = 10_000;

/** Entries this close, about 10 km, are one town and its districts. */
const SAME_TOWN_DEGREES = 0.1;

export function isTown(location: Town | Region): location is Town {
  return 'name' in location;
}

function parsePart(text: string): NamePart {
  const fullKey = getNameKey(text.replace(/\(.*?\)/g, '')).replace(PREPOSITION, '');
  const nameKey = fullKey.replace(APPROXIMATION, '');
  return {
    nameKey,
    regionKey: getRegionKey(nameKey),
    isApproximate: nameKey !== fullKey || text.includes('?'),
    countryCodes: findCountryCodes(nameKey),
  };
}

function isSameTown({ coordinates: a }: Town, { coordinates: b }: Town): boolean {
  return Math.hypot(a.lat - b.lat, a.lng - b.lng) <= SAME_TOWN_DEGREES;
}

function containsTown(region: Region, town: Town): boolean {
  return (
    region.countryCode === town.countryCode &&
    region.stateCode === town.stateCode &&
    (region.county === '' || region.county === town.county)
  );
}

/** Matches place names against the gazetteer. One instance caches look-ups across many places. */
export class PlaceMatcher {
  private readonly getDivisionKey = memoize((name: string) => getRegionKey(getNameKey(name)));
  private readonly findTowns = memoize((nameKey: string) => this.gazetteer.findTowns(nameKey));
  private readonly findRegions = memoize((regionKey: string) =>
    this.gazetteer.findRegions(regionKey),
  );

  constructor(private readonly gazetteer: Gazetteer) {}

  /** Tries the main name, then each alternative name until one is certain. */
  matchPlace({
    name,
    altNames = [],
    countryCode,
  }: Pick<Place, 'name' | 'countryCode'> & { altNames?: { name: string }[] }): PlaceMatch {
    const matches = [{ name }, ...altNames].map((entry) => this.matchName(entry.name, countryCode));
    const match = matches.find(({ certainTown }) => certainTown) ?? matches[0];
    const candidates = [match, ...matches].flatMap((other) => other.candidates);
    const getIdentity = (location: Town | Region): string =>
      [
        isTown(location),
        location.state,
        location.county,
        location.coordinates.lat,
        location.coordinates.lng,
      ].join();
    return { ...match, candidates: uniqBy(candidates, getIdentity).slice(0, MAX_CANDIDATES) };
  }

  private matchName(name: string, countryCode: string | undefined): PlaceMatch {
    const parts = splitPlaceName(name)
      .map(parsePart)
      .filter(({ nameKey }) => nameKey);
    if (parts.length === 0) return { candidates: [] };
    const countryCodes = countryCode ? [countryCode] : parts[parts.length - 1].countryCodes;
    const towns = this.findCandidates(parts, countryCodes, (part) => this.findTowns(part.nameKey));
    const regions = this.findCandidates(parts, countryCodes, (part) => this.findPartRegions(part));
    const certainTown = this.findCertainTown(parts, towns, regions, countryCode !== undefined);
    const rankedLocations = orderBy<Candidate>(
      [...towns, ...regions],
      [
        // A hamlet's namesake in another county ranks with, not above, the county that was named.
        ({ partIndex, mismatchCount }) => partIndex + mismatchCount,
        'partIndex',
        ({ location }) =>
          isTown(location) ? -location.population : location.county ? 0 : -Infinity,
      ],
    )
      .slice(0, MAX_CANDIDATES)
      .map(({ location }) => location);
    return {
      certainTown,
      candidates: certainTown ? [certainTown, ...rankedLocations] : rankedLocations,
      enclosingRegion: findEnclosingRegion(parts, regions),
    };
  }

  private findPartRegions({ regionKey, countryCodes }: NamePart): Region[] {
    const regions = this.findRegions(regionKey);
    const isState = regions.some(
      ({ countryCode, county }) => !county && countryCodes.includes(countryCode),
    );
    if (isState || countryCodes.length === 0) return regions;
    return [...regions, ...countryCodes.flatMap((code) => this.gazetteer.findCountry(code) ?? [])];
  }

  private isInDivision(location: Region, { nameKey, regionKey }: NamePart): boolean {
    if (regionKey === '') return false;
    if (this.getDivisionKey(location.state) === regionKey) return true;
    const countyKey = this.getDivisionKey(location.county);
    if (location.countryCode === 'US')
      return (
        countyKey === regionKey || location.stateCode === nameKey.replace(' ', '').toUpperCase()
      );
    // Elsewhere counties were split and renamed: "Yorkshire" covers "North Yorkshire".
    return ` ${countyKey} `.includes(` ${regionKey} `);
  }

  private findCandidates<Location extends Region>(
    parts: NamePart[],
    countryCodes: string[],
    findLocations: (part: NamePart) => Location[],
  ): Candidate<Location>[] {
    return parts.flatMap((part, partIndex) => {
      const laterParts = parts.slice(partIndex + 1);
      return findLocations(part)
        .filter(
          ({ countryCode }) => countryCodes.length === 0 || countryCodes.includes(countryCode),
        )
        .map((location) => ({
          location,
          partIndex,
          mismatchCount: laterParts.filter((laterPart) => !this.isInside(location, laterPart))
            .length,
        }));
    });
  }

  /** A part such as "Ohio" implies its country, but only that state confirms it. */
  private isInside(location: Region, part: NamePart): boolean {
    if (this.isInDivision(location, part)) return true;
    return (
      part.countryCodes.includes(location.countryCode) &&
      !this.findRegions(part.regionKey).some(
        ({ countryCode, county }) => !county && countryCode === location.countryCode,
      )
    );
  }

  private findCertainTown(
    parts: NamePart[],
    towns: Candidate<Town>[],
    regions: Candidate<Region>[],
    hasCountryCode: boolean,
  ): Town | undefined {
    // Only the smallest part that names any town counts, so a village never yields to its county seat.
    const partIndex = towns.at(0)?.partIndex;
    if (partIndex === undefined || parts[partIndex].isApproximate) return undefined;
    const isConfirmed = (candidate: Candidate): boolean =>
      candidate.partIndex === partIndex && candidate.mismatchCount === 0;
    const [town, ...rivals] = orderBy(
      towns.filter(isConfirmed).map(({ location }) => location),
      'population',
      'desc',
    );
    if (!town || !rivals.every((rival) => isSameTown(town, rival))) return undefined;

    const laterParts = parts.slice(partIndex + 1);
    if (laterParts.length === 0 && !hasCountryCode) return undefined;
    // "England" and "Ohio" are too large to rule out a namesake; a county is not.
    const hasCounty = laterParts.some(
      (part) => part.countryCodes.length === 0 && this.isInDivision(town, part),
    );
    if (hasCounty && (partIndex === 0 || laterParts.length > 1)) return town;

    const namesakeRegions = regions.filter(isConfirmed).map(({ location }) => location);
    const couldBeRegion =
      partIndex > 0 || parts[partIndex].countryCodes.length > 0
        ? namesakeRegions.length > 0
        : !namesakeRegions.every((region) => containsTown(region, town));
    const isNamedInState =
      town.countryCode === 'US' &&
      partIndex === 0 &&
      laterParts.some((part) => this.isInDivision(town, part));
    const isDistinctive = isNamedInState || town.population >= MIN_POPULATION_BY_COUNTRY_ALONE;
    return isDistinctive && !couldBeRegion ? town : undefined;
  }
}

function findEnclosingRegion(parts: NamePart[], regions: Candidate<Region>[]): Region | undefined {
  // A lone unknown name, such as a castle's, may match a county on another continent.
  if (parts[parts.length - 1].countryCodes.length === 0) return undefined;
  const regionsByPart = groupBy(
    regions.filter(({ mismatchCount }) => mismatchCount === 0),
    'partIndex',
  );
  for (const candidates of Object.values(regionsByPart)) {
    const largerRegions = candidates.filter(({ location }) => !location.county);
    const likeliest = largerRegions.length > 0 ? largerRegions : candidates;
    if (likeliest.length === 1) return likeliest[0].location;
  }
  return undefined;
}
