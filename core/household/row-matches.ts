import type { Locale } from '../i18n/locale';
import { findMatches, type TreeMatch } from '../matching/find-matches';
import type { Person } from '../model/person';
import type { Tree } from '../store/tree';
import { getPrincipalRows, type HouseholdForm, type HouseholdRow } from './household-form';
import { getParentRows, listRowLinks, type RowLink } from './row-links';
import { buildRowPerson } from './row-person';

const MAX_MATCHES_PER_ROW = 3;

function listCouples(form: HouseholdForm, links: readonly RowLink[]): HouseholdRow[][] {
  return [
    ...(form.recordType === 'marriage' ? [getPrincipalRows(form)] : []),
    ...links.filter(({ rule }) => rule.kind === 'partner').map(({ row, target }) => [row, target]),
    ...form.rows.map((child) => getParentRows(child, links)),
  ];
}

/** Builds the person to search for. Place names serve as their own ids. */
function buildCandidate(
  tree: Tree,
  form: HouseholdForm,
  row: HouseholdRow,
  locale: Locale,
): Person {
  const person = buildRowPerson(row, row.birthplace?.name || undefined, {
    form,
    ids: tree.ids,
    locale,
  });
  if (row.role !== 'baptised' && row.role !== 'deceased') return person;
  const event = { id: row.id, type: form.recordType, date: form.date, placeId: form.place?.name };
  return { ...person, events: [...person.events, event] };
}

/** Returns, by row id, the persons of the tree whom each unmatched row with a given name may be. */
export async function findRowMatches(
  tree: Tree,
  form: HouseholdForm,
  locale: Locale,
): Promise<Map<string, TreeMatch[]>> {
  const { rows } = form;
  const matchedPersons = await tree.getRecords(
    'person',
    rows.flatMap(({ personId }) => personId ?? []),
  );
  const persons = rows.map(
    (row) => matchedPersons.get(row.personId ?? '') ?? buildCandidate(tree, form, row, locale),
  );
  const selectPersons = (isSelected: (row: HouseholdRow) => boolean): Person[] =>
    persons.filter((_, index) => isSelected(rows[index]));
  const links = listRowLinks(rows);
  const couples = listCouples(form, links);

  const matchesByRowId = new Map<string, TreeMatch[]>();
  for (const [index, row] of rows.entries()) {
    if (row.personId || !row.given?.trim()) continue;
    const person = persons[index];
    const matches = await findMatches(tree, {
      person,
      placeNames: Object.fromEntries(person.events.map(({ placeId = '' }) => [placeId, placeId])),
      parents: selectPersons((other) => getParentRows(row, links).includes(other)),
      children: selectPersons((other) => getParentRows(other, links).includes(row)),
      partners: selectPersons(
        (other) =>
          other !== row && couples.some((couple) => couple.includes(row) && couple.includes(other)),
      ),
    });
    matchesByRowId.set(
      row.id,
      matches
        .filter(({ subject }) => !matchedPersons.has(subject.person.id))
        .slice(0, MAX_MATCHES_PER_ROW),
    );
  }
  return matchesByRowId;
}
