import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import isPlainObject from 'lodash/isPlainObject';
import pickBy from 'lodash/pickBy';
import type { RecordKind, TreeRecord } from '../model/record';
import type { Stamp } from './clock';
import { assembleRecord, flattenRecord, type FieldMap } from './fields';

/**
 * Some or all fields of a record, each with its stamp. Rows, backups and sync batches hold this.
 * Merging states is commutative, associative and idempotent.
 */
export interface RecordState {
  kind: RecordKind;
  id: string;
  /** The stamp of every field that `stamps` does not list. */
  stamp: Stamp;
  stamps?: Record<string, Stamp>;
  /** The nested record, present in a complete state. */
  record?: TreeRecord;
  /** The fields that are not part of `record`. */
  fields?: FieldMap;
}

export interface MergeResult {
  state: RecordState;
  /** The incoming values that changed the record. */
  applied: FieldMap;
  /** The values that `applied` overwrote. Fields that had no value are left out. */
  replaced: FieldMap;
  /** The incoming values that lost to a later write. */
  superseded: FieldMap;
}

/** Checks the fields that the store relies on in a state from a backup or another device. */
export function isRecordState(value: unknown): value is RecordState {
  if (!isPlainObject(value)) return false;
  const { kind, id, stamp, record } = value as RecordState;
  if (![kind, id, stamp].every((field) => typeof field === 'string')) return false;
  return !record || (record.kind === kind && record.id === id);
}

export function getStateFields(state: RecordState): FieldMap {
  return { ...(state.record && flattenRecord(state.record)), ...state.fields };
}

export function getLatestStamp(state: RecordState): Stamp {
  if (!state.stamps) return state.stamp;
  return Object.values(state.stamps).reduce(
    (latest, stamp) => (stamp > latest ? stamp : latest),
    state.stamp,
  );
}

/** Returns the record when readers can see it: complete and not deleted. */
export function getVisibleRecord(state: RecordState | undefined): TreeRecord | undefined {
  return state?.record?.deleted ? undefined : state?.record;
}

/** Merges field by field: the value with the later stamp wins. */
export function mergeStates(current: RecordState | undefined, incoming: RecordState): MergeResult {
  const fields = current ? getStateFields(current) : {};
  const baseStamp = (current ?? incoming).stamp;
  const stamps = { ...current?.stamps };
  const applied: FieldMap = {};
  const replaced: FieldMap = {};
  const superseded: FieldMap = {};

  for (const [path, value] of Object.entries(getStateFields(incoming))) {
    const stamp = incoming.stamps?.[path] ?? incoming.stamp;
    const currentValue = fields[path] ?? null;
    const isDifferent = !isEqual(value, currentValue);
    if (path in fields && stamp <= (stamps[path] ?? baseStamp)) {
      if (isDifferent) superseded[path] = value;
      continue;
    }
    fields[path] = value;
    stamps[path] = stamp;
    if (isDifferent) applied[path] = value;
    if (isDifferent && currentValue !== null) replaced[path] = currentValue;
  }

  const { record, remainder } = assembleRecord(incoming.kind, fields);
  const editedStamps = pickBy(stamps, (stamp) => stamp !== baseStamp);
  const state: RecordState = { kind: incoming.kind, id: incoming.id, stamp: baseStamp, record };
  if (!isEmpty(editedStamps)) state.stamps = editedStamps;
  if (!isEmpty(remainder)) state.fields = remainder;
  return { state, applied, replaced, superseded };
}
