import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import { createJob } from '../jobs/job';
import { mapInJob } from '../jobs/job-collections';
import type { RecordChange } from './changes';
import type { Stamp } from './clock';
import type { SqlReader } from './database';
import { readRows } from './record-rows';
import { getStateFields, type RecordState } from './record-state';

/**
 * Turns local `changes` into one state per record. Fields that already hold their value are
 * dropped, so that every stamp written here is also in the ChangeLog and reaches other devices.
 */
export async function stampChanges(
  reader: SqlReader,
  treeKey: number,
  changes: RecordChange[],
  stamp: Stamp,
): Promise<RecordState[]> {
  const changesById = new Map<string, RecordChange>();
  for (const change of changes) {
    changesById.set(change.id, {
      ...change,
      fields: { ...changesById.get(change.id)?.fields, ...change.fields },
    });
  }
  const rows = await readRows(reader, treeKey, [...changesById.keys()]);
  const states = await mapInJob([...changesById.values()], createJob(), ({ kind, id, fields }) => {
    const row = rows.get(id);
    const currentFields = row ? getStateFields(row.state) : {};
    const changedFields = Object.entries(fields).filter(
      ([path, value]) => !isEqual(value, currentFields[path] ?? null),
    );
    return { kind, id, stamp, fields: Object.fromEntries(changedFields) };
  });
  return states.filter(({ fields }) => !isEmpty(fields));
}
