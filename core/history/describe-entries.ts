import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';
import type { Locale } from '../i18n/locale';
import type { Json } from '../model/json';
import type { ChangeLogEntry } from '../store/change-log';
import type { Edit, RecordRef } from '../store/changes';
import { assembleRecord, type FieldMap } from '../store/fields';
import { getStateFields, getVisibleRecord, type RecordState } from '../store/record-state';
import type { Tree } from '../store/tree';
import { getFieldLabel, parseFieldPath, type FieldContext } from './field-labels';
import { formatFieldValue, isPointerPath } from './field-values';
import { getRecordTitle, loadStatesForTitles, type StatesById } from './record-titles';

type EntryAction = 'added' | 'edited' | 'deleted' | 'restored' | 'merged';

interface DescribedValue {
  /** `superseded` is a value that was never applied, because a later edit had set the field. */
  role: 'before' | 'after' | 'superseded';
  text: string;
  /** Writes this value again. Absent when it is the current value, or its record or item no longer exists. */
  restoration?: Edit;
}

export interface DescribedField {
  path: string;
  label: string;
  values: DescribedValue[];
}

/** What one edit did to one record, in the user's words. */
export interface DescribedEntry extends RecordRef {
  title: string;
  action: EntryAction;
  exists: boolean;
  fields: DescribedField[];
}

const INTERNAL_RECORD_FIELDS = new Set([
  'id',
  'kind',
  'deleted',
  'mergedItemPaths',
  'mergedReferrerPaths',
  'topic',
  'fingerprint',
  'userId',
  'publicKey',
]);
const INTERNAL_FIELDS = new Set(['childId', 'gedcomHints', 'importedId', 'mimeType']);

function getAction({ payload }: ChangeLogEntry): EntryAction {
  if (payload.mergedInto) return 'merged';
  if (payload.deleted) return 'deleted';
  if (payload.id) return 'added';
  return 'deleted' in payload ? 'restored' : 'edited';
}

/** Leaves out internal fields, and those that the label of an added or removed item implies. */
function listShownPaths(written: FieldMap): string[] {
  const paths = Object.keys(written).filter((path) => {
    const { name, itemPrefix, collection } = parseFieldPath(path);
    if (INTERNAL_RECORD_FIELDS.has(path) || INTERNAL_FIELDS.has(name)) return false;
    const isImplied = name === 'order' || (name === 'type' && collection === 'events');
    return !(isImplied && `${itemPrefix}id` in written);
  });
  return paths.filter((path) => {
    const { name, itemPrefix } = parseFieldPath(path);
    return name !== 'id' || !paths.some((other) => other !== path && other.startsWith(itemPrefix));
  });
}

/** The fields of a new record or item have no earlier value to show. */
function listValues(
  { payload, replaced, superseded = {} }: ChangeLogEntry,
  path: string,
): [DescribedValue['role'], Json][] {
  if (path in superseded) return [['superseded', superseded[path]]];
  if (payload[`${parseFieldPath(path).itemPrefix}id`]) return [['after', payload[path]]];
  return [
    ['before', replaced[path] ?? null],
    ['after', payload[path]],
  ];
}

function describeEntry(
  entry: ChangeLogEntry,
  storedState: RecordState | undefined,
  states: StatesById,
  locale: Locale,
): DescribedEntry {
  const { entity: kind, entityId: id } = entry;
  const exists = getVisibleRecord(storedState) !== undefined;
  const currentFields = storedState ? getStateFields(storedState) : {};
  const written = { ...entry.payload, ...entry.superseded };
  const knownFields = {
    ...currentFields,
    ...entry.replaced,
    ...omitBy(written, (value) => value === null),
  };
  const context: FieldContext = { kind, knownFields, states, locale };
  const title = getRecordTitle(id, states, locale.t);

  function createRestoration(path: string, value: Json): Edit | undefined {
    const { name, itemPrefix } = parseFieldPath(path);
    const hasOwner = exists && name !== 'id' && Boolean(currentFields[`${itemPrefix}id`]);
    const isDangling =
      value !== null && isPointerPath(path) && !getVisibleRecord(states.get(String(value)));
    if (!hasOwner || isDangling || isEqual(currentFields[path] ?? null, value)) return undefined;
    return {
      label: { textKey: 'changes:valueRestored', params: { name: title } },
      changes: [{ kind, id, fields: { [path]: value } }],
    };
  }

  const fields = listShownPaths(written).map((path) => ({
    path,
    label: getFieldLabel(path, context),
    values: listValues(entry, path).map(([role, value]) => ({
      role,
      text:
        formatFieldValue(path, value, context) ??
        locale.t(role === 'before' ? 'changes:value.earlierSettings' : 'changes:value.newSettings'),
      restoration: createRestoration(path, value),
    })),
  }));
  return { kind, id, title, action: getAction(entry), exists, fields };
}

function listMentionedIds({
  entityId,
  payload,
  replaced,
  superseded = {},
}: ChangeLogEntry): string[] {
  const ids = [entityId];
  for (const [path, value] of [payload, replaced, superseded].flatMap(Object.entries<Json>)) {
    if (typeof value === 'string' && isPointerPath(path)) ids.push(value);
    if (path.startsWith('children/')) ids.push(path.split('/')[1]);
  }
  return ids;
}

export async function describeEntries(
  tree: Tree,
  entries: ChangeLogEntry[],
  locale: Locale,
): Promise<DescribedEntry[]> {
  const storedStates = await loadStatesForTitles(tree, entries.flatMap(listMentionedIds));
  const states = new Map(storedStates);
  // A record that a refused edit created survives only in the entry's payload.
  for (const { entity: kind, entityId: id, payload } of entries) {
    if (!states.get(id)?.record)
      states.set(id, { kind, id, stamp: '', record: assembleRecord(kind, payload).record });
  }
  return entries.map((entry) =>
    describeEntry(entry, storedStates.get(entry.entityId), states, locale),
  );
}
