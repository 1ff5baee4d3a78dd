import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import { remapIds } from '../merging/remap-ids';
import type { ItemPaths, RecordBase } from '../model/entry';
import { getMergedItemId } from '../model/merged-item-id';
import type { FieldMap } from '../store/fields';

interface ItemMove {
  sourcePrefix: string;
  targetPrefix: string;
}

/** These describe the merged record itself, or point to its items, so they do not apply to the survivor. */
const UNFORWARDED_FIELD_PATTERN = /^(id|kind|deleted|merged\w+|primaryNameId|preferred\w+)$/;

/** Returns the paths of `payload` whose values no later edit has replaced. */
function listStandingPaths(payload: FieldMap, currentFields: FieldMap): string[] {
  return Object.keys(payload).filter((path) => isEqual(payload[path], currentFields[path] ?? null));
}

/** Returns the move of the nearest item above `path`, if its target exists in `targetFields`. */
function findItemMove(
  path: string,
  itemPaths: ItemPaths,
  targetFields: FieldMap,
): ItemMove | undefined {
  const [sourcePrefix, targetPrefix] =
    maxBy(
      Object.entries(itemPaths).filter(([prefix]) => path.startsWith(prefix)),
      ([prefix]) => prefix.length,
    ) ?? [];
  return sourcePrefix && targetPrefix && targetFields[`${targetPrefix}id`]
    ? { sourcePrefix, targetPrefix }
    : undefined;
}

/** Returns the path on the survivor of the nearest item above `path` that the merge moved or folded there. */
function findItemTarget(
  path: string,
  mergedFields: FieldMap,
  survivorFields: FieldMap,
): ItemMove | undefined {
  const pathsBySurvivor = mergedFields.mergedItemPaths as RecordBase<string>['mergedItemPaths'];
  return findItemMove(path, pathsBySurvivor?.[String(survivorFields.id)] ?? {}, survivorFields);
}

/** Tells whether `path` is in a removed item that was folded into one of the survivor's own, which must stay. */
function isFoldedItemRemoved(
  path: string,
  mergedId: string,
  mergedFields: FieldMap,
  survivorFields: FieldMap,
): boolean {
  const [name, itemId] = path.split('/');
  const target = findItemTarget(path, mergedFields, survivorFields);
  if (!target || mergedFields[`${target.sourcePrefix}id`]) return false;
  return !target.targetPrefix.startsWith(`${name}/${getMergedItemId(mergedId, itemId)}`);
}

/**
 * Translates `payload`, a late edit to a merged record, into fields of its survivor.
 * An edited item that the survivor lacks is copied whole.
 */
export function forwardFields(
  payload: FieldMap,
  mergedId: string,
  mergedFields: FieldMap,
  survivorFields: FieldMap,
): FieldMap {
  const fields: FieldMap = {};
  for (const path of listStandingPaths(payload, mergedFields)) {
    const [name, itemId] = path.split('/');
    if (UNFORWARDED_FIELD_PATTERN.test(name)) continue;
    if (itemId === undefined) {
      fields[name] = payload[name];
      continue;
    }
    if (isFoldedItemRemoved(path, mergedId, mergedFields, survivorFields)) continue;
    const target = findItemTarget(path, mergedFields, survivorFields);
    if (target) {
      fields[target.targetPrefix + path.slice(target.sourcePrefix.length)] = payload[path];
      continue;
    }
    const sourcePrefix = `${name}/${itemId}/`;
    const sourcePaths = Object.keys(mergedFields).filter((key) => key.startsWith(sourcePrefix));
    // A link, such as that to a child or a picture, has the id of its target on every record.
    const isLink = ['childId', 'mediaId'].some((key) => sourcePrefix + key in mergedFields);
    const targetId = isLink ? itemId : getMergedItemId(mergedId, itemId);
    const targetPrefix = `${name}/${targetId}/`;
    for (const sourcePath of survivorFields[`${targetPrefix}id`] ? [path] : sourcePaths) {
      const itemPath = sourcePath.slice(sourcePrefix.length);
      const value = mergedFields[sourcePath];
      fields[targetPrefix + itemPath] = itemPath === 'id' && value !== null ? targetId : value;
    }
  }
  return fields;
}

/**
 * Translates `payload`, a late edit to items that a merge folded within one record, into fields of the
 * items that absorbed them. Removals do not carry over, since those items state the fact too.
 */
export function forwardFoldedFields(
  payload: FieldMap,
  itemPaths: ItemPaths,
  currentFields: FieldMap,
): FieldMap {
  const fields: FieldMap = {};
  // The merge cleared the folded items' fields, so their current values say nothing about `payload`.
  for (const [path, value] of Object.entries(payload)) {
    const move = findItemMove(path, itemPaths, currentFields);
    if (!move) continue;
    const idPath = `${move.sourcePrefix}id`;
    if (currentFields[idPath] || idPath in payload) continue;
    fields[move.targetPrefix + path.slice(move.sourcePrefix.length)] = value;
  }
  return fields;
}

/** Returns the fields that turn the pointers which `payload` set to `mergedId` into pointers to `survivorId`. */
export function repointFields(
  payload: FieldMap,
  currentFields: FieldMap,
  mergedId: string,
  survivorId: string,
): FieldMap {
  const fields: FieldMap = {};
  for (const path of listStandingPaths(payload, currentFields)) {
    if (payload[path] === null) continue;
    const newPath = path.replace(`/${mergedId}/`, `/${survivorId}/`);
    if (newPath !== path) Object.assign(fields, { [path]: null, [newPath]: payload[path] });
    const value = payload[path];
    if (value === mergedId) fields[newPath] = survivorId;
    // Unread structures and a chart's layout are single values with pointers inside.
    const remapped = remapIds({ value }, (id) => (id === mergedId ? survivorId : undefined));
    if (remapped.value !== value) fields[newPath] = remapped.value;
  }
  return fields;
}
