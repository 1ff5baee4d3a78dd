import memoize from 'lodash/memoize';
import uniqBy from 'lodash/uniqBy';
import { isTown, type Gazetteer, type Region, type Town } from './gazetteer';
import {
  findCertainTown,
  findEnclosingRegion,
  rankCandidates,
  type Candidate,
} from './match-rules';
import { parseNamePart, type NamePart } from './name-parts';
import { getNameKey, getRegionKey, splitPlaceName } from './place-names';

export interface PlaceMatch {
  /** The town that the name identifies beyond doubt. It is also the first candidate. */
  certainTown?: Town;
  /** The towns and regions that the name could mean or lie in, the likeliest first. */
  candidates: (Town | Region)[];
  /** The smallest county, state or country that the name identifies beyond doubt. */
  enclosingRegion?: Region;
}

interface PlaceNames {
  name: string;
  countryCode?: string;
  altNames?: { name: string }[];
}

const MAX_CANDIDATES = 30;

function getLocationKey(location: Town | Region): string {
  const { state, county, coordinates } = location;
  return `${isTown(location)},${state},${county},${coordinates.lat},${coordinates.lng}`;
}

/** Matches place names against the gazetteer. One instance caches look-ups across many places. */
export class PlaceMatcher {
  private readonly parsePart = memoize(parseNamePart);
  private readonly getDivisionKey = memoize((name: string) => getRegionKey(getNameKey(name)));
  private readonly findTowns = memoize((nameKey: string) => this.gazetteer.findTowns(nameKey));
  private readonly findRegions = memoize((regionKey: string) =>
    this.gazetteer.findRegions(regionKey),
  );

  constructor(private readonly gazetteer: Gazetteer) {}

  /** The main name decides what is certain. Alternative names only add candidates. */
  matchPlace({ name, altNames = [], countryCode }: PlaceNames): PlaceMatch {
    const match = this.matchName(name, countryCode);
    const altMatches = altNames.map((altName) => this.matchName(altName.name, countryCode));
    const candidates = [
      ...[match, ...altMatches].flatMap(({ certainTown }) => certainTown ?? []),
      ...[match, ...altMatches].flatMap((other) => other.candidates.slice(0, MAX_CANDIDATES)),
    ];
    return { ...match, candidates: uniqBy(candidates, getLocationKey) };
  }

  private matchName(name: string, countryCode: string | undefined): PlaceMatch {
    const parts = splitPlaceName(name)
      .map((text) => this.parsePart(text))
      .filter(({ nameKey }) => nameKey);
    const countryCodes = countryCode ? [countryCode] : (parts.at(-1)?.countryCodes ?? []);
    const nameCandidates = {
      parts,
      towns: this.findCandidates(parts, countryCodes, (part) =>
        part.siteNameKey ? this.findTowns(part.nameKey) : [],
      ),
      regions: this.findCandidates(parts, countryCodes, (part) => this.findPartRegions(part)),
    };
    // A site is often named after its town, which is worth offering but never certain.
    const siteTowns = this.findCandidates(parts, countryCodes, (part) =>
      part.isSite ? this.findTowns(part.siteNameKey) : [],
    );
    return {
      certainTown: findCertainTown(nameCandidates, countryCode !== undefined),
      candidates: rankCandidates({
        ...nameCandidates,
        towns: [...nameCandidates.towns, ...siteTowns],
      }),
      enclosingRegion: findEnclosingRegion(nameCandidates),
    };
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
        .map((location) => {
          const divisions = laterParts.filter((laterPart) =>
            this.isInDivision(location, laterPart),
          );
          const mismatches = laterParts.filter(
            (laterPart) =>
              !divisions.includes(laterPart) &&
              !this.isCountryName(laterPart, location.countryCode),
          );
          const hasDivisionMatch = divisions.some(
            (division) => location.countryCode === 'US' || division.countryCodes.length === 0,
          );
          return { location, partIndex, mismatchCount: mismatches.length, hasDivisionMatch };
        });
    });
  }

  private findPartRegions(part: NamePart): Region[] {
    const countries = part.countryCodes
      .filter((code) => this.isCountryName(part, code))
      .flatMap((code) => this.findRegions(code));
    return [...this.findRegions(part.regionKey), ...countries];
  }

  /** "Ohio" implies a country but is not its name, so it confirms only that state's towns. */
  private isCountryName(part: NamePart, countryCode: string): boolean {
    return (
      part.countryCodes.includes(countryCode) &&
      !this.findRegions(part.regionKey).some(
        (region) => !region.county && region.countryCode === countryCode,
      )
    );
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
}
