import isEqual from 'lodash/isEqual';
import type { Citation, Entry, MediaLink, Note, UnreadNode } from '../model/entry';
import type { Participant } from '../model/event';
import type { ChildLink } from '../model/family';
import { getMergedItemId } from '../model/merged-item-id';
import type { DnaTest, ExternalLink } from '../model/person';
import type { PlaceAltName } from '../model/place';
import { areEqualEvents, areEqualNames, isEitherSubset, normalizeText } from './equal-facts';
import { foldUnread } from './fold-unread';

type AreEqual<Item> = (a: Item, b: Item) => boolean;
type Fields = Record<string, unknown>;

function compareFields<Item>(...names: (keyof Item)[]): AreEqual<Item> {
  return (a, b) => names.every((name) => isEqual(a[name], b[name]));
}

function areEqualCitations(a: Citation, b: Citation): boolean {
  return (
    a.sourceId === b.sourceId &&
    a.sourceText === b.sourceText &&
    normalizeText(a.page) === normalizeText(b.page) &&
    isEitherSubset([a.quality, a.transcription], [b.quality, b.transcription])
  );
}

/** For each collection that folds, what makes two of its items one. */
const ITEM_EQUALITIES: Record<string, AreEqual<never> | undefined> = {
  names: areEqualNames,
  events: areEqualEvents,
  citations: areEqualCitations,
  notes: (a: Note, b: Note) => a.text.trim() === b.text.trim(),
  media: compareFields<MediaLink>('mediaId'),
  children: compareFields<ChildLink>('childId'),
  participants: compareFields<Participant>('role', 'customRole', 'personId', 'name'),
  externalLinks: compareFields<ExternalLink>('provider', 'externalId'),
  altNames: compareFields<PlaceAltName>('name', 'lang', 'fromYear', 'toYear'),
  dnaTests: compareFields<DnaTest>(
    'kind',
    'lab',
    'testDate',
    'haplogroup',
    'markers',
    'sharedCm',
    'matchName',
  ),
};

/** These describe the entry that holds them, or name its items, so they never pass to another. */
const OWN_FIELDS = new Set([
  'id',
  'importedId',
  'gedcomHints',
  'primaryNameId',
  'preferredEvents',
  'order',
]);

/** A link to a child or a picture has the id of its target on every record. */
function isLink(item: Entry): boolean {
  const { childId, mediaId } = item as Partial<ChildLink & MediaLink>;
  return item.id === (childId ?? mediaId);
}

function createItemId(item: Entry, siblings: readonly Entry[], incomingRecordId: string): string {
  let id = isLink(item) ? item.id : getMergedItemId(incomingRecordId, item.id);
  while (siblings.some((sibling) => sibling.id === id)) id = getMergedItemId(incomingRecordId, id);
  return id;
}

/** Returns `items` itself when `incomingItems` add nothing. */
function foldItems(
  items: Entry[],
  incomingItems: Entry[],
  areEqual: AreEqual<Entry>,
  incomingRecordId: string,
): Entry[] {
  let result = items;
  for (const incoming of incomingItems) {
    const equalItems = result.filter((item) => areEqual(item, incoming));
    const foldedItems = equalItems.map((item) => foldEntry(item, incoming, incomingRecordId));
    if (foldedItems.some((folded, index) => folded === equalItems[index])) continue;
    result =
      equalItems.length > 0
        ? result.map((item) => (item === equalItems[0] ? foldedItems[0] : item))
        : [...result, { ...incoming, id: createItemId(incoming, result, incomingRecordId) }];
  }
  return result;
}

function foldValue(
  name: string,
  value: unknown,
  incoming: unknown,
  incomingRecordId: string,
): unknown {
  if (name === 'hiddenFromExport') return value || incoming || value;
  if (!Array.isArray(incoming)) return value ?? incoming;
  if (incoming.length === 0) return value;
  if (name === 'unread') return foldUnread((value ?? []) as UnreadNode[], incoming);
  const areEqual = ITEM_EQUALITIES[name] as AreEqual<Entry> | undefined;
  return areEqual
    ? foldItems((value ?? []) as Entry[], incoming, areEqual, incomingRecordId)
    : (value ?? incoming);
}

/**
 * Returns `entry` with all that `incoming` adds, or `entry` itself when that is nothing. Equal items
 * fold into one at every depth, other items are appended, and a hidden flag on either side stays.
 * Where both have a single value, that of `entry` stays. Appended items get ids that derive from
 * `incomingRecordId`. Pointers are compared by id, so resolve places and sources first.
 */
export function foldEntry<Value extends Entry>(
  entry: Value,
  incoming: Value,
  incomingRecordId: string,
): Value {
  let result = entry;
  for (const [name, incomingValue] of Object.entries(incoming)) {
    if (OWN_FIELDS.has(name)) continue;
    const value = (entry as Fields)[name];
    const foldedValue = foldValue(name, value, incomingValue, incomingRecordId);
    if (foldedValue !== value) result = { ...result, [name]: foldedValue };
  }
  return result;
}

function listCollections(
  entry: Entry,
): { name: string; items: Entry[]; areEqual: AreEqual<Entry> }[] {
  return Object.entries(entry).flatMap(([name, items]) => {
    const areEqual = ITEM_EQUALITIES[name] as AreEqual<Entry> | undefined;
    return areEqual && Array.isArray(items) ? { name, items, areEqual } : [];
  });
}

/**
 * Folds the items that became equal when `remapIds` turned `before` into `after`, such as the links to
 * two merged children. Items that were equal before stay apart.
 */
export function foldRepointedItems<Value extends Entry>(
  before: Value,
  after: Value,
  mergedId: string,
): Value {
  if (before === after) return after;
  let result = after;
  for (const { name, items, areEqual } of listCollections(after)) {
    const previousItems = (before as Fields)[name] as Entry[];
    if (previousItems === items) continue;
    const keptItems: { previous: Entry; item: Entry }[] = [];
    previousItems.forEach((previous, index) => {
      const item = foldRepointedItems(previous, items[index], mergedId);
      const target = keptItems.find(
        (kept) => areEqual(kept.item, item) && !areEqual(kept.previous, previous),
      );
      if (target) target.item = foldEntry(target.item, item, mergedId);
      else keptItems.push({ previous, item });
    });
    result = { ...result, [name]: keptItems.map(({ item }) => item) };
  }
  return result;
}

/** Maps the path of each item of `incoming`, such as `events/1/`, to the path that it has in `folded`. */
export function mapItemPaths(
  incoming: Entry,
  folded: Entry,
  incomingRecordId: string,
): Record<string, string> {
  const paths: Record<string, string> = {};
  for (const { name, items, areEqual } of listCollections(incoming)) {
    for (const item of items) {
      const equalItems = ((folded as unknown as Fields)[name] as Entry[]).filter((other) =>
        areEqual(other, item),
      );
      const target =
        equalItems.find((other) => foldEntry(other, item, incomingRecordId) === other) ??
        equalItems.at(0);
      if (!target) continue;
      const nestedPaths = { '': '', ...mapItemPaths(item, target, incomingRecordId) };
      for (const [path, targetPath] of Object.entries(nestedPaths))
        paths[`${name}/${item.id}/${path}`] = `${name}/${target.id}/${targetPath}`;
    }
  }
  return paths;
}

/** Looks up an item of a record's own `collection` in the result of `mapItemPaths`. */
export function getMappedItemId(
  itemPaths: Record<string, string>,
  collection: string,
  itemId: string,
): string {
  return itemPaths[`${collection}/${itemId}/`]?.split('/')[1] ?? itemId;
}
