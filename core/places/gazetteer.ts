import { strFromU8, strToU8 } from 'fflate';
import type { Coordinates } from '../model/place';

/** A country, a first-level division (a state) within it, or a second-level one (a county). */
export interface Region {
  countryCode: string;
  stateCode: string;
  /** Empty for a country. */
  state: string;
  /** Empty for a country or a state. */
  county: string;
  /** A region's coordinates are the median of its towns'. */
  coordinates: Coordinates;
}

export interface Town extends Region {
  name: string;
  population: number;
}

/**
 * The gazetteer file is UTF-8 lines of tab-separated fields, sorted bytewise, so that it is searched
 * in place without parsing. A line starts with one of these prefixes, followed by the listed fields.
 */
export const LINE_PREFIXES = {
  /** format version */
  version: '!',
  /** region id, country code, state code, state, county, latitude, longitude */
  region: '#',
  /** region key or upper-case country code, region id */
  regionName: '$',
  /** name key of an alternative name, name key of the town, region id */
  alias: '=',
  /** name key, region id, name, latitude, longitude, population */
  town: '',
} as const;

export const GAZETTEER_VERSION = '1';

const NEWLINE = 0x0a;

export function isTown(location: Town | Region): location is Town {
  return 'name' in location;
}

/** The bundled list of towns. */
export class Gazetteer {
  private readonly regionsById = new Map<string, Region>();

  constructor(private readonly bytes: Uint8Array) {
    if (this.findRows('version', GAZETTEER_VERSION).length === 0)
      throw new Error(`The gazetteer file is not of version ${GAZETTEER_VERSION}`);
  }

  /** Returns the towns whose present, foreign or former name has the key `nameKey`. */
  findTowns(nameKey: string): Town[] {
    const aliasRows = this.findRows('alias', nameKey).flatMap(([townKey, townRegionId]) =>
      this.findRows('town', townKey).filter(([regionId]) => regionId === townRegionId),
    );
    return [...this.findRows('town', nameKey), ...aliasRows].map(
      ([regionId, name, lat, lng, population]) => ({
        ...this.getRegion(regionId),
        name,
        coordinates: { lat: Number(lat), lng: Number(lng) },
        population: Number(population),
      }),
    );
  }

  /** Returns the states and counties with the key `regionKey`, or the country with that code. */
  findRegions(regionKey: string): Region[] {
    return this.findRows('regionName', regionKey).map(([regionId]) => this.getRegion(regionId));
  }

  private getRegion(regionId: string): Region {
    let region = this.regionsById.get(regionId);
    if (!region) {
      const [[countryCode, stateCode, state, county, lat, lng]] = this.findRows('region', regionId);
      region = {
        countryCode,
        stateCode,
        state,
        county,
        coordinates: { lat: Number(lat), lng: Number(lng) },
      };
      this.regionsById.set(regionId, region);
    }
    return region;
  }

  /** Returns the remaining fields of each line whose first field is `key`. */
  private findRows(lineType: keyof typeof LINE_PREFIXES, key: string): string[][] {
    const prefix = strToU8(`${LINE_PREFIXES[lineType]}${key}\t`);
    const rows: string[][] = [];
    let offset = this.findLowerBound(prefix);
    while (offset < this.bytes.length && this.compareLine(offset, prefix) === 0) {
      const lineEnd = this.findLineEnd(offset);
      rows.push(strFromU8(this.bytes.subarray(offset + prefix.length, lineEnd)).split('\t'));
      offset = lineEnd + 1;
    }
    return rows;
  }

  /** Returns the offset of the first line that does not sort before `prefix`. */
  private findLowerBound(prefix: Uint8Array): number {
    let low = 0;
    let high = this.bytes.length;
    while (low < high) {
      let lineStart = (low + high) >>> 1;
      while (lineStart > low && this.bytes[lineStart - 1] !== NEWLINE) lineStart--;
      if (this.compareLine(lineStart, prefix) < 0) low = this.findLineEnd(lineStart) + 1;
      else high = lineStart;
    }
    return low;
  }

  private findLineEnd(offset: number): number {
    const index = this.bytes.indexOf(NEWLINE, offset);
    return index < 0 ? this.bytes.length : index;
  }

  private compareLine(offset: number, prefix: Uint8Array): number {
    for (let index = 0; index < prefix.length; index++) {
      const difference = this.bytes[offset + index] - prefix[index];
      if (difference !== 0) return difference;
    }
    return 0;
  }
}
