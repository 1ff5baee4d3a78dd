import { array, mixed, object, string } from 'yup';
import type { GenDate } from '../model/gen-date';
import { formatRowName, type HouseholdRow } from './household-form';
import { getRecordDays, parseStatedAge } from './stated-age';

const rowSchema = object({
  given: string().test('name', 'intake:errors.nameRequired', (_, { parent }) => {
    const row = parent as HouseholdRow;
    return Boolean(row.personId ?? formatRowName(row));
  }),
  age: string().test(
    'age',
    'intake:errors.ageUnreadable',
    (text) => !text?.trim() || parseStatedAge(text) !== undefined,
  ),
});

export const householdSchema = object({
  sourceId: string().required('intake:errors.sourceRequired'),
  date: mixed<GenDate>().test(
    'date',
    'intake:errors.dateRequired',
    (date) => getRecordDays(date) !== undefined,
  ),
  rows: array(rowSchema),
});
