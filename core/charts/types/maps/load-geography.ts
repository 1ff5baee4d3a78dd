import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';
import uniq from 'lodash/uniq';
import { getAge } from '../../../dates/age';
import { getSortDay } from '../../../dates/day-range';
import { getYear } from '../../../dates/format-years';
import type { ChartOptions } from '../../../model/chart-doc';
import {
  getBirthOrBaptism,
  getDeathOrBurial,
  getPreferredEvent,
  type EventType,
  type LifeEvent,
} from '../../../model/event';
import { getPartnerIds, type Family } from '../../../model/family';
import { formatSurname, getBirthName } from '../../../model/names';
import type { Person } from '../../../model/person';
import type { Coordinates, Place } from '../../../model/place';
import { getCountryName, getPlaceCountryCode } from '../../../places/countries';
import { locatePlaces } from '../../../places/locate-places';
import { splitPlaceName } from '../../../places/place-names';
import { scanEventOwners } from '../../../store/scan-event-owners';
import type { ChartContext } from '../../chart';

/** A point on the map. Places at the same position share one. */
export interface Site {
  name: string;
  coordinates: Coordinates;
  /** Only the region or the country is known. */
  isApproximate: boolean;
}

export interface GeoEvent {
  kind: Exclude<ChartOptions['eventKind'], 'all'> | 'other';
  personIds: string[];
  placeId?: string;
  day?: number;
  year?: number;
  /** Set on births only, as is `lifespan`. */
  surname?: string;
  lifespan?: number;
}

export interface Geography {
  events: GeoEvent[];
  sites: Map<string | undefined, Site>;
  countryCodes: Map<string | undefined, string | undefined>;
  /** The places in use that have no coordinates of their own. */
  unlocatedPlaceCount: number;
}

const MAX_PLAUSIBLE_LIFESPAN = 110;

/** Returns the first of `types` that has a place, so that a baptism or burial stands in. */
function findPlacedEvent(owner: Person | Family, types: EventType[]): LifeEvent | undefined {
  const events = types.map((type) => getPreferredEvent(owner, type));
  return events.find((event) => event?.placeId) ?? events.find(Boolean);
}

function listEvents(owner: Person | Family): GeoEvent[] {
  const personIds = owner.kind === 'person' ? [owner.id] : getPartnerIds(owner);
  const kinds = new Map<LifeEvent | undefined, GeoEvent['kind']>([
    [findPlacedEvent(owner, ['birth', 'stillbirth', 'baptism', 'christening']), 'births'],
    [findPlacedEvent(owner, ['death', 'burial', 'cremation']), 'deaths'],
    [getPreferredEvent(owner, 'marriage'), 'marriages'],
  ]);
  return owner.events.flatMap((event) => {
    const { type, placeId, date } = event;
    if (!placeId && !kinds.has(event)) return [];
    const kind =
      kinds.get(event) ?? (type === 'residence' || type === 'census' ? 'residences' : 'other');
    const geoEvent: GeoEvent = {
      kind,
      personIds,
      placeId,
      day: getSortDay(date),
      year: getYear(date),
    };
    if (kind === 'births' && owner.kind === 'person') {
      const lifespan = getAge(getBirthOrBaptism(owner)?.date, getDeathOrBurial(owner)?.date)?.years;
      geoEvent.surname = formatSurname(getBirthName(owner));
      geoEvent.lifespan =
        lifespan !== undefined && lifespan <= MAX_PLAUSIBLE_LIFESPAN ? lifespan : undefined;
    }
    return geoEvent;
  });
}

/** Returns the smallest name part that most of `places` have: "London" for several addresses in London. */
function getSharedName(places: Place[]): string {
  const partLists = places.map(({ name }) => splitPlaceName(name));
  const counts = countBy(partLists.flatMap(uniq));
  const sharedParts = partLists.flatMap(
    (parts) => parts.find((part) => counts[part] > places.length / 2) ?? [],
  );
  return minBy(sharedParts, (part) => counts[part]) ?? partLists[0][0] ?? '';
}

async function readGeography({ reader, geoData, locale, job }: ChartContext): Promise<Geography> {
  const events: GeoEvent[] = [];
  const placeIds = new Set<string>();
  await scanEventOwners(reader, job.createSubJob(0, 0.6), (owner) => {
    for (const event of listEvents(owner)) {
      events.push(event);
      if (event.placeId) placeIds.add(event.placeId);
    }
  });
  const places = [...(await reader.getRecords('place', placeIds)).values()];
  const positions = await locatePlaces(places, geoData, job.createSubJob(0.6, 0.8));
  const geography: Geography = {
    events,
    sites: new Map(),
    countryCodes: new Map(),
    unlocatedPlaceCount: 0,
  };
  const locatedPlaces = places.flatMap((place) => {
    const position = positions.get(place.id);
    geography.countryCodes.set(place.id, position?.countryCode ?? getPlaceCountryCode(place));
    if (!place.coordinates) geography.unlocatedPlaceCount++;
    return position ? { place, ...position } : [];
  });
  for (const group of Object.values(
    groupBy(
      locatedPlaces,
      ({ coordinates }) => `${coordinates.lat.toFixed(2)} ${coordinates.lng.toFixed(2)}`,
    ),
  )) {
    const [{ coordinates, precision, countryCode }] = group;
    const isApproximate = precision === 'region' || precision === 'country';
    const areaName =
      precision === 'country' && countryCode ? getCountryName(countryCode, locale.language) : '';
    const site = {
      name: isApproximate ? areaName : getSharedName(group.map(({ place }) => place)),
      coordinates,
      isApproximate,
    };
    for (const { place } of group) geography.sites.set(place.id, site);
  }
  return geography;
}

/** Reads the tree's events and where they happened. The gazetteer supplies missing coordinates. */
export function loadGeography(context: ChartContext): Promise<Geography> {
  return context.cache.getValue('geography', [], () => readGeography(context));
}
