import type { Json, JsonObject } from '../model/json';
import type { RecordKind, TreeRecord } from '../model/record';

/**
 * Values by field path, such as `sex` or `events/3/citations/1/page`. Null is a cleared field.
 * A record or item exists while its `id` field has a value. Item ids contain no slash.
 */
export type FieldMap = Record<string, Json>;

type Item = JsonObject & { id: string };

const REQUIRED_COLLECTIONS: Partial<Record<RecordKind, string[]>> = {
  person: ['names', 'events'],
  family: ['children', 'events'],
};

function isItem(value: Json): value is Item {
  return (
    typeof value === 'object' &&
    value !== null &&
    !Array.isArray(value) &&
    typeof value.id === 'string'
  );
}

function flattenObject(object: JsonObject, prefix: string, fields: FieldMap): void {
  for (const [name, value] of Object.entries(object)) {
    if (value === undefined || value === null) continue;
    if (Array.isArray(value) && value.every(isItem)) {
      for (const item of value) {
        if (item.id.includes('/')) throw new Error(`Item id contains a slash: ${item.id}`);
        flattenObject(item, `${prefix}${name}/${item.id}/`, fields);
      }
    } else {
      fields[prefix + name] = value;
    }
  }
}

export function flattenRecord(record: TreeRecord): FieldMap {
  const fields: FieldMap = {};
  flattenObject(record as unknown as JsonObject, '', fields);
  return fields;
}

/** Sorts by `order`, then by id with shorter ids first, so that counters sort numerically. */
function compareItems(a: Item, b: Item): number {
  const orderA = typeof a.order === 'number' ? a.order : Infinity;
  const orderB = typeof b.order === 'number' ? b.order : Infinity;
  if (orderA !== orderB) return orderA - orderB;
  return a.id.length - b.id.length || (a.id < b.id ? -1 : 1);
}

/** Creates the record and each existing item, linked to its parent, keyed by path prefix. */
function createOwners(fields: FieldMap): {
  owners: Map<string, JsonObject>;
  collections: Set<Item[]>;
} {
  const owners = new Map<string, JsonObject>();
  const collections = new Set<Item[]>();
  if (typeof fields.id === 'string') owners.set('', {});
  const itemPaths = Object.keys(fields).filter(
    (path) => path.endsWith('/id') && typeof fields[path] === 'string',
  );
  for (const path of itemPaths.sort((a, b) => a.length - b.length)) {
    const [, parentPrefix = '', collectionName] =
      /^(.*\/)?([a-z]\w*)\/[^/]*\/id$/i.exec(path) ?? [];
    const parent = owners.get(parentPrefix);
    if (!parent || !collectionName) continue;
    if (!Array.isArray(parent[collectionName])) parent[collectionName] = [];
    const collection = parent[collectionName] as Item[];
    const item: Item = { id: fields[path] as string };
    collection.push(item);
    collections.add(collection);
    owners.set(path.slice(0, -'id'.length), item);
  }
  return { owners, collections };
}

/** Builds the nested record. `remainder` holds the cleared fields and those of absent items. */
export function assembleRecord(
  kind: RecordKind,
  fields: FieldMap,
): { record?: TreeRecord; remainder: FieldMap } {
  const { owners, collections } = createOwners(fields);
  const remainder: FieldMap = {};
  for (const [path, value] of Object.entries(fields)) {
    const nameIndex = path.lastIndexOf('/') + 1;
    const owner = owners.get(path.slice(0, nameIndex));
    if (owner && value !== null) owner[path.slice(nameIndex)] = value;
    else remainder[path] = value;
  }
  for (const collection of collections) collection.sort(compareItems);
  const root = owners.get('');
  if (!root) return { remainder };
  for (const name of REQUIRED_COLLECTIONS[kind] ?? []) root[name] ??= [];
  return { record: root as unknown as TreeRecord, remainder };
}
