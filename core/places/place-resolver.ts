import sortBy from 'lodash/sortBy';
import type { Place } from '../model/place';
import { createRecord, type RecordChange } from '../store/changes';
import type { Tree } from '../store/tree';
import { getRecord } from '../store/tree-reader';
import { getNameKey } from './place-names';

/** What a place field holds. Typing clears `placeId`, which tells namesakes apart. */
export interface PlaceValue {
  name: string;
  placeId?: string;
}

const MAX_SUGGESTIONS = 4;
const MAX_RANKED_MATCHES = 500;

export function getPlaceValue(place: Place | undefined): PlaceValue {
  return place ? { name: place.name, placeId: place.id } : { name: '' };
}

/** Ignores case and spacing. Accents count, since Munster is not Münster. */
function getComparisonKey(name: string): string {
  return name.normalize('NFC').toLowerCase().replace(/\s+/g, ' ').replace(/ ?, ?/g, ',').trim();
}

/** Returns a few places for what has been typed so far: those that start with it first, then the shortest. */
export async function suggestPlaces(tree: Tree, search: string): Promise<Place[]> {
  const matches = await tree.queries.listRecords('place', { search, limit: MAX_RANKED_MATCHES });
  const searchKey = getNameKey(search);
  return sortBy(matches, [
    ({ name }) => !getNameKey(name).startsWith(searchKey),
    ({ name }) => name.length,
  ]).slice(0, MAX_SUGGESTIONS);
}

/** Returns the place with that main name, or else the only place with that alternative name. */
async function findPlaceByName(tree: Tree, name: string): Promise<Place | undefined> {
  const key = getComparisonKey(name);
  const hasName = (entry: { name: string }): boolean => getComparisonKey(entry.name) === key;
  const candidates = await tree.queries.listRecords('place', { search: name, limit: -1 });
  const altNameMatches = candidates.filter(({ altNames }) => altNames?.some(hasName));
  return candidates.find(hasName) ?? (altNameMatches.length === 1 ? altNameMatches[0] : undefined);
}

/** Turns the place names of one edit into ids. The edit must include `changes`. */
export class PlaceResolver {
  /** Creates each place that did not exist, once. */
  readonly changes: RecordChange[] = [];
  private readonly placeIdsByKey = new Map<string, Promise<string>>();

  constructor(private readonly tree: Tree) {}

  /** Returns undefined for an empty field. */
  async resolvePlace(value: PlaceValue | undefined): Promise<string | undefined> {
    const chosenPlace = await getRecord(this.tree, 'place', value?.placeId);
    const name = value?.name.trim();
    if (chosenPlace || !name) return chosenPlace?.id;
    const key = getComparisonKey(name);
    if (!this.placeIdsByKey.has(key)) this.placeIdsByKey.set(key, this.findOrCreatePlace(name));
    return this.placeIdsByKey.get(key);
  }

  private async findOrCreatePlace(name: string): Promise<string> {
    const existingPlace = await findPlaceByName(this.tree, name);
    if (existingPlace) return existingPlace.id;
    const id = this.tree.ids.createUuid();
    this.changes.push(createRecord({ kind: 'place', id, name }));
    return id;
  }
}
