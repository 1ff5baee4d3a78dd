/** Returns the id that replaces `id`, or undefined to keep it. */
export type MapId = (id: string) => string | undefined;

/** The fields that hold ids of another system, or of an item. */
const FOREIGN_ID_FIELDS = new Set(['importedId', 'externalId', 'primaryNameId', 'eventId']);

function isPointerField(name: string): boolean {
  return (
    (name === 'id' || name.endsWith('Id') || name.endsWith('Ids')) && !FOREIGN_ID_FIELDS.has(name)
  );
}

function remapValue(name: string, value: unknown, mapId: MapId): unknown {
  if (typeof value === 'string') return isPointerField(name) ? (mapId(value) ?? value) : value;
  if (Array.isArray(value)) {
    const items = value.map((item) => remapValue(name, item, mapId));
    return items.some((item, index) => item !== value[index]) ? items : value;
  }
  return typeof value === 'object' && value !== null ? remapIds(value, mapId) : value;
}

/**
 * Replaces record ids at any depth of `value`: its own, pointers, the ids of links and those in unread
 * structures. Whatever holds no replaced id keeps its identity.
 */
export function remapIds<Value extends object>(value: Value, mapId: MapId): Value {
  let result = value;
  for (const name in value) {
    const remappedValue = remapValue(name, value[name], mapId);
    if (remappedValue !== value[name]) result = { ...result, [name]: remappedValue };
  }
  return result;
}

/** Lists the ids that `remapIds` would offer for replacement. */
export function listRecordIds(value: object): string[] {
  const ids: string[] = [];
  remapIds(value, (id) => void ids.push(id));
  return ids;
}
