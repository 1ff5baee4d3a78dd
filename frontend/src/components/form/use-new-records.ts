import type { RecordOfKind } from '@kinbough/core/model/record';
import type { NewRecord, NewRecordValues } from '@kinbough/core/records/new-records';
import { useFormikContext } from 'formik';
import unionBy from 'lodash/unionBy';
import { useRecord } from '@/hooks/use-record';

interface NewRecords {
  newRecords: NewRecord[];
  /** Adds `records` to the form, replacing those with the same ids. */
  putNewRecords: (records: NewRecord[]) => void;
}

/** Gives a field the form's `newRecords`, which `createReferencedRecords` commits with the form. */
export function useNewRecords(): NewRecords {
  const { values, setFieldValue } = useFormikContext<NewRecordValues>();
  const newRecords = values.newRecords ?? [];
  return {
    newRecords,
    putNewRecords: (records) =>
      void setFieldValue('newRecords', unionBy(records, newRecords, 'id'), false),
  };
}

/** Returns a record of the tree or of the form's `newRecords`. */
export function useFormRecord<Kind extends NewRecord['kind']>(
  kind: Kind,
  id: string | undefined,
): { record?: RecordOfKind<Kind>; isNew: boolean } {
  const newRecord = useNewRecords().newRecords.find((record) => record.id === id) as
    RecordOfKind<Kind> | undefined;
  const storedRecord = useRecord(kind, id).data ?? undefined;
  return { record: newRecord ?? storedRecord, isNew: newRecord !== undefined };
}
