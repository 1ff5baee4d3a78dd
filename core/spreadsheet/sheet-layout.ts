import type { NumericOrder } from '../dates/parse-date-part';
import type { Translate } from '../i18n/locale';
import { matchColumns, type ColumnField } from './headings';
import { findHeadingIndex, type SheetRow, type Spreadsheet } from './read-spreadsheet';

/** The `headingIndex` of a spreadsheet whose first row already holds a person. */
export const NO_HEADINGS = -1;

/** A number such as 1850 is a year, or a serial date: the count of days to 23 January 1905. */
export const NUMBER_READINGS = ['years', 'days'] as const;
export type NumberReading = (typeof NUMBER_READINGS)[number];

/** How to read a spreadsheet. The user can change every part. */
export interface SheetLayout {
  /** An index into `Spreadsheet.rows`. The rows above it are a title. */
  headingIndex: number;
  columns: ColumnField[];
  /** When absent, the file's own dates have to show whether the day or the month comes first. */
  dateOrder?: NumericOrder;
  /** Needed only where the file has serial dates and a number that can be a year. */
  numberReading?: NumberReading;
}

export function createLayout(
  { rows }: Spreadsheet,
  headingIndex = findHeadingIndex(rows),
): SheetLayout {
  if (headingIndex !== NO_HEADINGS)
    return { headingIndex, columns: matchColumns(rows[headingIndex].cells) };
  const columnCount = rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  return { headingIndex, columns: Array<ColumnField>(columnCount).fill('labelledNote') };
}

export function listHeadings({ rows }: Spreadsheet, layout: SheetLayout, t: Translate): string[] {
  return layout.columns.map(
    (_, index) =>
      rows[layout.headingIndex]?.cells[index] || t('intake:unnamedColumn', { number: index + 1 }),
  );
}

export function listDateColumnIndexes({ columns }: SheetLayout): number[] {
  return columns.flatMap((field, index) => (field.endsWith('Date') ? index : []));
}

/** Returns the rows beneath the headings, less those that repeat the headings. */
export function listDataRows({ rows }: Spreadsheet, { headingIndex }: SheetLayout): SheetRow[] {
  const headings = rows[headingIndex]?.cells ?? [];
  return rows
    .slice(headingIndex + 1)
    .filter(({ cells }) => cells.some((cell, index) => cell !== headings[index]));
}
