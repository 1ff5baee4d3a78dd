import type { Translate } from '../i18n/locale';
import type { GenDate } from '../model/gen-date';
import type { IdGenerator } from '../model/ids';
import type { Sex } from '../model/person';
import type { PlaceValue } from '../places/place-resolver';
import type { NewRecordValues } from '../records/new-records';
import {
  PRINCIPAL_ROLES,
  RECORD_ROLES,
  ROLE_DEFINITIONS,
  type RecordType,
  type Role,
} from './roles';

/** One person as the record names them. */
export interface HouseholdRow {
  id: string;
  role: Role;
  /** Read only when the role implies none. */
  sex?: Sex;
  given?: string;
  surname?: string;
  age?: string;
  occupation?: string;
  birthplace?: PlaceValue;
  /** The person of the tree whom the user matched. When absent, saving creates a person. */
  personId?: string;
  /** The key of the `RowLink` that the user chose. When absent, the default applies. */
  linkKey?: string;
}

export interface HouseholdForm extends NewRecordValues {
  recordType: RecordType;
  mediaId?: string;
  sourceId?: string;
  page?: string;
  date?: GenDate;
  place?: PlaceValue;
  rows: HouseholdRow[];
}

export function getRowSex(row: HouseholdRow): Sex {
  return ROLE_DEFINITIONS[row.role].sex ?? row.sex ?? 'u';
}

/** The result is empty for a row without a name. */
export function formatRowName({ given, surname }: HouseholdRow): string {
  return [given?.trim(), surname?.trim()].filter(Boolean).join(' ');
}

/** Lists the role and whatever else the row says besides the name. */
export function listRowDetails(row: HouseholdRow, t: Translate): string[] {
  return [t(`intake:role.${row.role}`), row.age, row.occupation, row.birthplace?.name].flatMap(
    (text) => text?.trim() || [],
  );
}

export function isBlankRow(row: HouseholdRow): boolean {
  return !(formatRowName(row) || row.age || row.occupation || row.birthplace?.name || row.personId);
}

export function getPrincipalRows({ recordType, rows }: HouseholdForm): HouseholdRow[] {
  return rows.filter(({ role }) => PRINCIPAL_ROLES[recordType].includes(role));
}

/** Creates a row to follow `rows`, with the surname that `role` usually shares. */
export function createRow(
  role: Role,
  rows: readonly HouseholdRow[],
  ids: IdGenerator,
): HouseholdRow {
  const { sharedSurname, statedLink } = ROLE_DEFINITIONS[role];
  const relative = rows.find((row) => statedLink?.targetRoles.includes(row.role));
  const row = { id: ids.createItemId(), role };
  return sharedSurname && relative?.surname ? { ...row, surname: relative.surname } : row;
}

export function createHouseholdForm(ids: IdGenerator): HouseholdForm {
  return { recordType: 'census', rows: [createRow('head', [], ids)] };
}

/** Keeps every row that has content. The first becomes a principal, and roles that `recordType` lacks become `other`. */
export function changeRecordType(
  form: HouseholdForm,
  recordType: RecordType,
  ids: IdGenerator,
): HouseholdForm {
  if (recordType === form.recordType) return form;
  const roles: readonly Role[] = RECORD_ROLES[recordType];
  const principalRoles = PRINCIPAL_ROLES[recordType];
  const getRole = (row: HouseholdRow, index: number): Role => {
    if (index > 0) return roles.includes(row.role) ? row.role : 'other';
    const sex = getRowSex(row);
    return principalRoles.find((role) => ROLE_DEFINITIONS[role].sex === sex) ?? principalRoles[0];
  };
  const rows = form.rows
    .filter((row) => !isBlankRow(row))
    .map((row, index) => ({ ...row, sex: getRowSex(row), role: getRole(row, index) }));
  const missingRows = principalRoles
    .filter((role) => !rows.some((row) => row.role === role))
    .map((role) => createRow(role, [], ids));
  return { ...form, recordType, rows: [...rows, ...missingRows] };
}
