import type { Locale } from '../i18n/locale';
import { UserError } from '../i18n/user-error';
import type { Job } from '../jobs/job';
import type { Family } from '../model/family';
import type { IdGenerator } from '../model/ids';
import type { Person } from '../model/person';
import type { Place } from '../model/place';
import type { TreeRecord } from '../model/record';
import type { Source } from '../model/source';
import { findDateLanguage, findDateOrder, formatDateReading } from './cell-dates';
import type { ColumnField } from './headings';
import { readFamilies } from './read-families';
import { readPersons } from './read-persons';
import type { Spreadsheet } from './read-spreadsheet';
import type { RowProblem } from './row-problem';
import { findSerialDates, formatSerialDate } from './serial-dates';
import { SheetContext } from './sheet-context';
import {
  listDataRows,
  listDateColumnIndexes,
  listHeadings,
  type SheetLayout,
} from './sheet-layout';

/** The unsaved records that a spreadsheet stands for. */
export interface SheetRecords {
  /** In row order, followed by the `namedPersonCount` parents and spouses who have no row. */
  persons: Person[];
  namedPersonCount: number;
  families: Family[];
  places: Place[];
  sources: Source[];
  /** In row order. */
  problems: RowProblem[];
}

export interface ConversionOptions {
  ids: IdGenerator;
  locale: Locale;
  job: Job;
}

const NAME_FIELDS: ColumnField[] = ['name', 'given', 'surname', 'birthSurname', 'marriedSurname'];

/** @throws UserError when no column holds names, no row holds a person, or `layout` lacks a needed `dateOrder` or `numberReading`. */
export async function convertSpreadsheet(
  sheet: Spreadsheet,
  layout: SheetLayout,
  { ids, locale: { t, language }, job }: ConversionOptions,
): Promise<SheetRecords> {
  const { columns, numberReading } = layout;
  if (!NAME_FIELDS.some((field) => columns.includes(field)))
    throw new UserError('intake:errors.noNameColumn');
  const dataRows = listDataRows(sheet, layout);
  if (dataRows.length === 0) throw new UserError('intake:errors.emptySpreadsheet');
  const { ambiguousDate, provenOrder } = await findDateOrder(
    sheet,
    layout,
    job.createSubJob(0, 0.05),
  );
  const dateOrder = layout.dateOrder ?? provenOrder;
  if (ambiguousDate && !dateOrder) {
    const { text, rowNumber } = ambiguousDate;
    throw new UserError('intake:errors.ambiguousDate', {
      text,
      row: rowNumber,
      dayFirst: formatDateReading(text, 'dmy', language),
      monthFirst: formatDateReading(text, 'mdy', language),
    });
  }
  const serialDates = await findSerialDates(sheet, layout, job.createSubJob(0.05, 0.1));
  if (serialDates.ambiguousNumber && !numberReading) {
    const { text, rowNumber } = serialDates.ambiguousNumber;
    const date = formatDateReading(formatSerialDate(text), 'dmy', language);
    throw new UserError('intake:errors.ambiguousNumber', { text, row: rowNumber, date });
  }

  const headings = listHeadings(sheet, layout, t);
  const dateHeadings = listDateColumnIndexes(layout).map((index) => headings[index]);
  const context = new SheetContext({
    columns,
    headings,
    dateOrder,
    dateLanguage: findDateLanguage(dateHeadings, language),
    numberReading,
    serialDates,
    createId: ids.createUuidSequence(),
    t,
  });
  const rows = await readPersons(dataRows, context, job.createSubJob(0.1, 0.6));
  if (rows.length === 0) {
    const [{ kind, line, text }] = context.problems;
    throw new UserError('intake:errors.noUsableRow', {
      row: line,
      reason: t(`intake:problems.${kind}`, { text }),
    });
  }
  const { families, namedPersons } = await readFamilies(rows, context, job.createSubJob(0.6, 1));
  return {
    persons: [...rows.map(({ person }) => person), ...namedPersons],
    namedPersonCount: namedPersons.length,
    families,
    places: [...context.places.values()],
    sources: [...context.sources.values()],
    problems: context.problems.sort((a, b) => a.line - b.line),
  };
}

export function listSheetRecords({
  places,
  sources,
  persons,
  families,
}: SheetRecords): TreeRecord[] {
  return [...places, ...sources, ...persons, ...families];
}
