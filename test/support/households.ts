import { parseDate } from '@kinbough/core/dates/parse-date';
import { buildHouseholdEdit } from '@kinbough/core/household/household-edit';
import type { HouseholdForm } from '@kinbough/core/household/household-form';
import { createLocale } from '@kinbough/core/i18n/locale';
import { getPartnerIds } from '@kinbough/core/model/family';
import { readAllRecords } from '@kinbough/core/store/tree-reader';

/** The given name is also the row's id. */
export function buildRow(role, given, fields = {}) {
  return { id: given, role, given, surname: 'Hart', ...fields };
}

export function buildForm(rows, fields = {}): HouseholdForm {
  return {
    recordType: 'census',
    sourceId: 'source',
    mediaId: 'photo',
    page: 'Folio 12',
    date: parseDate('3 Apr 1881'),
    place: { name: 'York' },
    rows,
    newRecords: [
      { kind: 'source', id: 'source', title: 'Register' },
      { kind: 'media', id: 'photo', mediaKind: 'document' },
    ],
    ...fields,
  };
}

export async function saveHousehold(tree, rows, fields = {}) {
  return tree.commitEdit(await buildHouseholdEdit(tree, buildForm(rows, fields), createLocale()));
}

/** Describes each family by given names, as "John + Mary: Ann, Tom (step/birth)". */
export function describeFamilies({ persons, families }) {
  const getName = (id) => persons.find((person) => person.id === id).names[0].given;
  const describeChild = ({ childId, relToP1, relToP2 }) =>
    getName(childId) +
    ((relToP1 ?? relToP2) ? ` (${relToP1 ?? 'birth'}/${relToP2 ?? 'birth'})` : '');
  return families
    .map((family) =>
      `${getPartnerIds(family).map(getName).join(' + ')}: ${family.children.map(describeChild).sort().join(', ')}`.trim(),
    )
    .sort();
}

export async function readPersonsAndFamilies(tree) {
  return {
    persons: await readAllRecords(tree, 'person'),
    families: await readAllRecords(tree, 'family'),
  };
}

export async function findPerson(tree, given) {
  return (await readAllRecords(tree, 'person')).find(({ names }) => names[0].given === given);
}
