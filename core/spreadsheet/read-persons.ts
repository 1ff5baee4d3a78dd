import { getAllLocales } from '../i18n/all-locales';
import { compactItem } from '../editing/form-values';
import type { Job } from '../jobs/job';
import { forEachInJob } from '../jobs/job-collections';
import type { LifeEvent } from '../model/event';
import type { PersonName } from '../model/person';
import { createSexParser, isEmptyCell, isTicked, splitFullName } from './cell-values';
import type { SheetRow } from './read-spreadsheet';
import { getNextItemId, type PersonRow, type SheetContext } from './sheet-context';

type NewName = Omit<PersonName, 'id'>;

const TOTAL_LABEL = /^(total|totale|summe|gesamt):?$/i;
const EVENT_COLUMNS = [
  ['birth', 'birthDate', 'birthPlace'],
  ['baptism', 'baptismDate', 'baptismPlace'],
  ['death', 'deathDate', 'deathPlace'],
  ['burial', 'burialDate', 'burialPlace'],
] as const;

/** Takes from the full name whatever the columns of given names and surname leave open. */
function readMainName(row: SheetRow, context: SheetContext): NewName {
  const given = context.getText(row, 'given');
  const surname = context.getText(row, 'surname');
  const fullName = context.getText(row, 'name');
  if (!fullName || (given && surname)) return { given, surname };
  if (surname && fullName.endsWith(` ${surname}`))
    return { given: fullName.slice(0, -surname.length), surname };
  const parts = splitFullName(fullName);
  return { ...parts, given: given || parts.given, surname: surname || parts.surname };
}

function readNames(row: SheetRow, context: SheetContext): PersonName[] {
  const mainName = { ...readMainName(row, context), nickname: context.getText(row, 'nickname') };
  const { given, surname, nickname } = mainName;
  // A column headed "Birth name" or "Married name" may repeat the given names.
  const [birthSurname, marriedSurname] = (['birthSurname', 'marriedSurname'] as const).map(
    (field) => {
      const text = context.getText(row, field);
      return given && text.startsWith(`${given} `) ? text.slice(given.length + 1) : text;
    },
  );
  const names: PersonName[] = [];
  const addName = (name: NewName): number =>
    names.push(compactItem({ id: getNextItemId(names), ...name }));
  if (birthSurname) {
    addName({ ...mainName, type: 'birth', surname: birthSurname });
    if (surname && surname !== birthSurname) addName({ type: 'married', given, surname });
  } else if (given || surname || nickname) addName(mainName);
  if (marriedSurname && marriedSurname !== surname)
    addName({ type: 'married', given, surname: marriedSurname });
  for (const otherName of context.getList(row, 'otherNames'))
    if (otherName) addName(splitFullName(otherName));
  return names;
}

function readEvents(row: PersonRow, context: SheetContext): void {
  const { events } = row.person;
  const addEvent = (event: Omit<LifeEvent, 'id'> | undefined): void => {
    if (event) events.push({ id: getNextItemId(events), ...event });
  };
  for (const [type, dateField, placeField] of EVENT_COLUMNS)
    addEvent(
      context.buildEvent(
        row,
        type,
        context.getText(row, dateField),
        context.getText(row, placeField),
      ),
    );
  for (const description of context.getCells(row, 'occupation'))
    if (description) addEvent({ type: 'occupation', description });
  for (const placeName of context.getCells(row, 'residence'))
    addEvent(context.buildEvent(row, 'residence', '', placeName));
}

function readAnnotations(row: PersonRow, context: SheetContext): void {
  const { person, cells } = row;
  for (const text of context.getCells(row, 'notes')) if (text) context.addNote(person, text);
  for (const index of context.getColumnIndexes('labelledNote'))
    if (!isEmptyCell(cells[index]))
      context.addNote(person, cells[index], context.options.headings[index]);
  for (const title of context.getCells(row, 'source')) {
    // Bare numbers refer to footnotes, which are not in the row.
    if (/^[\d, ]*$/.test(title)) context.keepAsNote(row, 'source', title);
    else {
      const citation = {
        id: getNextItemId(person.citations),
        sourceId: context.getSourceId(title),
      };
      person.citations = [...(person.citations ?? []), citation];
    }
  }
  if (context.getCells(row, 'hidden').some(isTicked)) person.hiddenFromExport = true;
}

/** Makes a person of each of `rows` that names one, and reports the others. */
export async function readPersons(
  rows: readonly SheetRow[],
  context: SheetContext,
  job: Job,
): Promise<PersonRow[]> {
  const { columns, createId } = context.options;
  const parseSex = createSexParser(rows.map((row) => context.getText(row, 'sex')));
  const unnamedLabels = new Set(getAllLocales().map(({ t }) => t('model:unnamed')));
  const personRows: PersonRow[] = [];
  await forEachInJob(rows, job, (sheetRow) => {
    const { rowNumber, cells } = sheetRow;
    const isTotalRow = sheetRow === rows.at(-1) && TOTAL_LABEL.test(cells[0]);
    const names = isTotalRow ? [] : readNames(sheetRow, context);
    const hasExtraCells = cells.slice(columns.length).some(Boolean);
    if (hasExtraCells || names.length === 0) {
      context.reportProblem(
        sheetRow,
        hasExtraCells ? 'extraCells' : 'noName',
        cells.filter(Boolean).join(', '),
      );
      return;
    }
    const sexText = context.getText(sheetRow, 'sex');
    const sex = parseSex(sexText);
    const row: PersonRow = {
      rowNumber,
      cells,
      person: {
        kind: 'person',
        id: createId(),
        importedId: columns.includes('id')
          ? context.getText(sheetRow, 'id') || undefined
          : `I${personRows.length + 1}`,
        sex: sex ?? 'u',
        names: unnamedLabels.has(context.getText(sheetRow, 'name')) ? names.slice(1) : names,
        events: [],
      },
    };
    personRows.push(row);
    readAnnotations(row, context);
    readEvents(row, context);
    if (sexText && !sex) {
      context.reportProblem(row, 'unreadableSex', sexText);
      context.keepAsNote(row, 'sex', sexText);
    }
  });
  return personRows;
}
