import sum from 'lodash/sum';
import { measureText } from '../paper/measure-text';
import type { Font } from '../paper/scene';
import type { Column } from '../reports/document';
import { toPlainText } from '../reports/rich-text';
import type { ColumnSurvey } from '../reports/table-columns';
import { measureRichText } from './text-lines';

/** The space between a cell's edge and its text, in ems. */
export const CELL_PADDING = 0.4;
/** Names and dates up to this share of the table get their full width before longer text gets more. */
const SHORT_COLUMN_SHARE = 0.24;
const BAR_SHARE = 0.36;

export interface PlacedColumn extends Column {
  /** The column's index in a row's `cells`. */
  index: number;
  x: number;
  width: number;
}

export interface TableMetrics {
  width: number;
  em: number;
  fonts: Record<'cell' | 'columnTitle', Font>;
}

/** Returns four growing widths: for the longest word, for most cells of a short column, for most cells, and for all. */
function measureColumn(
  column: Column,
  index: number,
  { sampleRows }: ColumnSurvey,
  { width, em, fonts }: TableMetrics,
): number[] {
  if (column.kind === 'bar') return [0.5, 0.5, 1, 1].map((factor) => factor * BAR_SHARE * width);
  const cells = sampleRows.map((row) => row.cells[index]);
  const cellWidths = cells
    .map((cell) => measureRichText(cell, fonts.cell))
    .filter(Boolean)
    .sort((a, b) => a - b);
  const longestWord = Math.max(
    ...column.title.split(' ').map((word) => measureText(word, fonts.columnTitle)),
    ...cells
      .flatMap((cell) => toPlainText(cell).split(/[ /-]/, 8))
      .map((word) => measureText(word, fonts.cell)),
  );
  const minimum = Math.min(longestWord + 0.2 * em, SHORT_COLUMN_SHARE * width);
  const typical = Math.min(width, cellWidths[Math.floor(cellWidths.length * 0.9)] ?? 0);
  const full = Math.min(
    width,
    Math.max(cellWidths[cellWidths.length - 1] ?? 0, measureText(column.title, fonts.columnTitle)),
  );
  const short = typical <= SHORT_COLUMN_SHARE * width ? typical : 0.7 * SHORT_COLUMN_SHARE * width;
  return [minimum, short, typical, full].map(
    (textWidth) => Math.max(minimum, textWidth) + 2 * CELL_PADDING * em,
  );
}

/** Shares the table's width among the columns that have content, so that as few cells as possible wrap. */
export function layOutColumns(
  columns: Column[],
  survey: ColumnSurvey,
  metrics: TableMetrics,
): PlacedColumn[] {
  const measured = survey.usedIndices.map((index) =>
    measureColumn(columns[index], index, survey, metrics),
  );
  const stages = [0, 1, 2, 3].map((stage) => measured.map((widths) => widths[stage]));
  // In the last stage, text columns share whatever is left.
  stages.push(
    survey.usedIndices.map(
      (index, position) =>
        stages[3][position] + (columns[index].kind === 'number' ? 0.1 : 1) * metrics.width,
    ),
  );

  let widths = measured.map(() => 0);
  for (const targets of stages) {
    const fraction = Math.min(1, (metrics.width - sum(widths)) / (sum(targets) - sum(widths) || 1));
    widths = widths.map((width, position) => width + fraction * (targets[position] - width));
  }
  return survey.usedIndices.map((index, position) => ({
    ...columns[index],
    index,
    x: sum(widths.slice(0, position)),
    width: widths[position],
  }));
}
