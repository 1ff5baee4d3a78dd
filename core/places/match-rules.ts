import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { isTown, type Region, type Town } from './gazetteer';
import type { NamePart } from './name-parts';
import { getNameKey } from './place-names';

/** A gazetteer entry that bears one part of a place name, compared with the parts after it. */
export interface Candidate<Location extends Region = Town | Region> {
  location: Location;
  partIndex: number;
  /** How many of the later parts `location` is not known to lie in. */
  mismatchCount: number;
  /** A later part names its county, or its US state, within which town names are unique. */
  hasDivisionMatch: boolean;
}

export interface NameCandidates {
  parts: NamePart[];
  /** Ordered by `partIndex`, as are `regions`. */
  towns: Candidate<Town>[];
  regions: Candidate<Region>[];
}

/** With only its country given, a smaller town may share its name with an unlisted hamlet. */
const MIN_POPULATION_WITHOUT_DIVISION = 10_000;

/** From this size, a name that a town shares with its county is taken to mean the town. */
const MIN_POPULATION_OVER_COUNTY = 50_000;

/** From this size, an unlisted name before a city's is taken to be one of its districts. */
const MIN_POPULATION_WITH_DISTRICTS = 500_000;

/** Entries this close, about 10 km, are one town and its districts. */
const SAME_TOWN_DEGREES = 0.1;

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

/** A former name of a US town usually belongs to its neighbour today, as Braintree does for Quincy. */
function isFormerUsName(town: Town, { nameKey }: NamePart): boolean {
  return town.countryCode === 'US' && !` ${getNameKey(town.name)} `.includes(` ${nameKey} `);
}

/** Returns the town that the name identifies beyond doubt. Any doubt is left to the user. */
export function findCertainTown(
  { parts, towns, regions }: NameCandidates,
  hasCountryCode: boolean,
): Town | undefined {
  const partIndex = towns.at(0)?.partIndex;
  if (partIndex === undefined || (partIndex === parts.length - 1 && !hasCountryCode))
    return undefined;
  const part = parts[partIndex];
  const isConfirmed = (candidate: Candidate): boolean =>
    candidate.partIndex === partIndex && candidate.mismatchCount === 0;
  const [best, ...otherCandidates] = sortBy(
    towns.filter(isConfirmed),
    ({ location }) => -location.population,
  );
  if (!best || part.isApproximate || part.countryCodes.length > 0) return undefined;

  const town = best.location;
  if (
    isFormerUsName(town, part) ||
    otherCandidates.some(({ location }) => !isSameTown(town, location))
  )
    return undefined;
  if (!best.hasDivisionMatch && town.population < MIN_POPULATION_WITHOUT_DIVISION) return undefined;

  // In "Albany, Albany, New York" the county is named separately, so the first part is the town.
  const isRepeated = parts
    .slice(partIndex + 1)
    .some(({ regionKey }) => regionKey === part.regionKey);
  const namesakeRegions = isRepeated ? [] : regions.filter(isConfirmed);
  if (partIndex > 0 && !parts[partIndex - 1].isSite) {
    const isDistrict =
      namesakeRegions.length === 0 && town.population >= MIN_POPULATION_WITH_DISTRICTS;
    return isDistrict ? town : undefined;
  }
  const outweighsRegion =
    town.population >= MIN_POPULATION_OVER_COUNTY &&
    namesakeRegions.every(({ location }) => containsTown(location, town));
  return namesakeRegions.length === 0 || outweighsRegion ? town : undefined;
}

/** Returns the smallest county, state or country that the name identifies beyond doubt. */
export function findEnclosingRegion({ parts, regions }: NameCandidates): Region | undefined {
  // Without a country, a castle's name may match a county on another continent.
  if (!parts.at(-1)?.countryCodes.length) return undefined;
  const confirmedRegions = regions.filter(({ mismatchCount }) => mismatchCount === 0);
  for (const candidates of Object.values(groupBy(confirmedRegions, 'partIndex'))) {
    const states = candidates.filter(({ location }) => !location.county);
    const likeliest = states.length > 0 ? states : candidates;
    if (likeliest.length === 1) return likeliest[0].location;
  }
  return undefined;
}

/** Orders the candidates, the likeliest first. */
export function rankCandidates({ parts, towns, regions }: NameCandidates): (Town | Region)[] {
  // "Virginia" after a comma is the state, not a town or county of that name elsewhere.
  const isPlausible = ({ location, partIndex }: Candidate): boolean =>
    partIndex === 0 ||
    parts[partIndex].countryCodes.length === 0 ||
    partIndex < parts.length - 2 ||
    !(isTown(location) || location.county);
  const getSizeRank = ({ location, partIndex }: Candidate): number => {
    if (isTown(location)) return -location.population;
    const isTownExpected = partIndex === 0 || parts[partIndex - 1].isSite;
    return location.county && isTownExpected ? -MIN_POPULATION_OVER_COUNTY : -Infinity;
  };
  return sortBy([...towns, ...regions].filter(isPlausible), [
    ({ partIndex, mismatchCount }) => partIndex + mismatchCount,
    ({ partIndex, mismatchCount }) => parts[partIndex].isSite && mismatchCount > 0,
    'partIndex',
    getSizeRank,
  ]).map(({ location }) => location);
}
