import zip from 'lodash/zip';
import type { Job } from '../jobs/job';
import { forEachInJob, mapInJob } from '../jobs/job-collections';
import { areEqualEvents } from '../merging/equal-facts';
import type { LifeEvent } from '../model/event';
import type { Family } from '../model/family';
import type { Person } from '../model/person';
import { findAncestorLoops } from '../plausibility/ancestor-loops';
import { FamilyTable } from './family-table';
import { RelativeFinder, type Relative } from './relative-finder';
import { getNextItemId, type PersonRow, type SheetContext } from './sheet-context';

const MARRIAGE_FIELDS = ['spouseId', 'spouse', 'marriageDate', 'marriagePlace'] as const;
const PARENT_FIELDS = ['father', 'mother'] as const;

interface Parentage {
  row: PersonRow;
  father?: Relative;
  mother?: Relative;
}

interface Union {
  row: PersonRow;
  spouse?: Relative;
  marriage?: Omit<LifeEvent, 'id'>;
}

export interface SheetFamilies {
  families: Family[];
  /** The parents and spouses who have no row. */
  namedPersons: Person[];
}

function convertToRelative({ person }: PersonRow): Relative {
  return { text: '', key: person.id, person };
}

/** Removes and reports the parent links that would make persons their own ancestors. */
async function removeLoops(
  parentages: Map<string, Parentage>,
  context: SheetContext,
  job: Job,
): Promise<void> {
  const getParentIds = (id: string): string[] =>
    PARENT_FIELDS.flatMap((field) => parentages.get(id)?.[field]?.person?.id ?? []);
  for (const { personIds } of await findAncestorLoops(parentages.keys(), getParentIds, job)) {
    const loopIds = new Set(personIds);
    for (const parentage of personIds.flatMap((id) => parentages.get(id) ?? [])) {
      for (const field of PARENT_FIELDS) {
        const parent = parentage[field];
        if (!parent || !loopIds.has(parent.key)) continue;
        context.reportProblem(parentage.row, 'ownAncestor', parent.text);
        context.keepAsNote(parentage.row, field, parent.text);
        parentage[field] = undefined;
      }
    }
  }
}

/** Both spouses' rows may state the marriage, which is then one event. */
function addMarriage(family: Family, marriage: Omit<LifeEvent, 'id'>): void {
  const event = { id: getNextItemId(family.events), ...marriage };
  const equalEvent = family.events.find((other) => areEqualEvents(other, event));
  if (equalEvent) Object.assign(equalEvent, marriage);
  else family.events.push(event);
  family.type = 'married';
}

/** Reads the spouses and marriages of `row`, and tells `finder` of each couple. */
function readUnions(row: PersonRow, context: SheetContext, finder: RelativeFinder): Union[] {
  const marriageCells = zip(...MARRIAGE_FIELDS.map((field) => context.getList(row, field)));
  return marriageCells.flatMap(([id, name = '', dateText = '', placeName = '']) => {
    const spouseText = id || name;
    const spouse = finder.findRelative(row, 'spouse', spouseText);
    if (spouseText && !spouse) {
      context.keepAsNote(row, 'marriageDate', dateText);
      context.keepAsNote(row, 'marriagePlace', placeName);
      return [];
    }
    if (spouse?.person) finder.addCouple(row.person, spouse.person);
    return { row, spouse, marriage: context.buildEvent(row, 'marriage', dateText, placeName) };
  });
}

async function addUnions(unions: readonly Union[], table: FamilyTable, job: Job): Promise<void> {
  const marriagesWithoutSpouse: [PersonRow, Omit<LifeEvent, 'id'>][] = [];
  await forEachInJob(unions, job.createSubJob(0, 0.9), ({ row, spouse, marriage }) => {
    const family = spouse && table.getFamily([convertToRelative(row), spouse]);
    if (family && marriage) addMarriage(family, marriage);
    else if (marriage) marriagesWithoutSpouse.push([row, marriage]);
  });
  await forEachInJob(marriagesWithoutSpouse, job.createSubJob(0.9, 1), ([row, marriage]) =>
    addMarriage(
      table.getOnlyUnion(row.person) ?? table.getFamily([convertToRelative(row), undefined]),
      marriage,
    ),
  );
}

/** Links the persons of `rows` by their Father, Mother and Spouse cells. */
export async function readFamilies(
  rows: readonly PersonRow[],
  context: SheetContext,
  job: Job,
): Promise<SheetFamilies> {
  const finder = await RelativeFinder.build(rows, context, job.createSubJob(0, 0.2));
  const unions = await mapInJob(rows, job.createSubJob(0.2, 0.3), (row) =>
    readUnions(row, context, finder),
  );
  const parentages = new Map<string, Parentage>();
  await forEachInJob(rows, job.createSubJob(0.3, 0.4), (row) => {
    const [father, namedMother] = PARENT_FIELDS.map((field) =>
      finder.findRelative(
        row,
        field,
        context.getText(row, `${field}Id`) || context.getText(row, field),
      ),
    );
    const mother =
      father?.person && namedMother
        ? finder.resolveMarriedName(row.person, father.person, namedMother)
        : namedMother;
    if (father?.person && father.person === mother?.person) {
      context.reportProblem(row, 'sameParents', father.text);
      context.keepAsNote(row, 'father', father.text);
      context.keepAsNote(row, 'mother', mother.text);
    } else parentages.set(row.person.id, { row, father, mother });
  });
  await removeLoops(parentages, context, job.createSubJob(0.4, 0.5));

  const table = new FamilyTable(context.options.createId);
  await forEachInJob(
    [...parentages.values()],
    job.createSubJob(0.5, 0.7),
    ({ row, father, mother }) => {
      const childId = row.person.id;
      if (father ?? mother)
        table.getFamily([father, mother], ['m', 'f']).children.push({ id: childId, childId });
    },
  );
  await addUnions(unions.flat(), table, job.createSubJob(0.7, 1));
  return {
    families: [...table.familiesByKey.values()],
    namedPersons: [...table.namedPersons.values()],
  };
}
