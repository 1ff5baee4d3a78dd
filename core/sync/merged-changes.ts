import isEqual from 'lodash/isEqual';
import { getMergedItemId } from '../model/merged-item-id';
import type { FieldMap } from '../store/fields';

/** These describe the merged record itself, or point to its items, so they do not apply to the survivor. */
const UNFORWARDED_FIELD_PATTERN = /^(id|kind|deleted|mergedInto|primaryNameId|preferred\w+)$/;

/** Returns the paths of `payload` whose values no later edit has replaced. */
function listStandingPaths(payload: FieldMap, currentFields: FieldMap): string[] {
  return Object.keys(payload).filter((path) => isEqual(payload[path], currentFields[path] ?? null));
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
    if (payload[path] === mergedId) fields[newPath] = survivorId;
  }
  return fields;
}
