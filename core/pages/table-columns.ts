import sum from 'lodash/sum';
import { measureText } from '../paper/measure-text';
import type { Font } from '../paper/scene';
import type { Column } from '../reports/document';
import { toPlainText } from '../reports/rich-text';
import type { ColumnAnalysis } from '../reports/table-columns';
import { measureRichText } from './text-lines';

/** The space between a cell's edge and its text, in ems. */
export const CELL_PADDING = 0.45;
/** A word that is wider than this share of the table is broken. */
const MAX_WORD_SHARE = 0.24;
const BAR_SHARE = 0.3;
/** The indent, in ems, of a cell that stands below its row. */
const BELOW_ROW_INDENT = 1.5;
/** The amounts, in ems, by which a column can grow in one step. */
const GROWTH_STEPS = [0.5, 1, 2, 4, 8];

export interface PlacedColumn extends Column {
  /** The column's index in a row's `cells`. */
  index: number;
  x: number;
  width: number;
  /** Its lines start below those of the row's other cells. */
  isBelowRow?: boolean;
}

export interface TableMetrics {
  width: number;
  em: number;
  fonts: Record<'cell' | 'columnTitle', Font>;
}

interface GrowingColumn {
  /** The width for text, without padding. */
  width: number;
  /** The unwrapped widths of the title and the sampled cells. */
  textWidths: number[];
}

function measureColumn(
  column: Column,
  index: number,
  { sampleRows }: ColumnAnalysis,
  { width, em, fonts }: TableMetrics,
): GrowingColumn {
  if (column.kind === 'bar') return { width: BAR_SHARE * width, textWidths: [] };
  const cells = sampleRows.map((row) => row.cells[index]);
  const words = new Set(cells.flatMap((cell) => toPlainText(cell).split(/[ /-]/, 8)));
  const longestWord = Math.max(
    ...column.title.split(' ').map((word) => measureText(word, fonts.columnTitle)),
    ...Array.from(words, (word) => measureText(word, fonts.cell)),
  );
  return {
    width: Math.min(longestWord + 0.3 * em, MAX_WORD_SHARE * width),
    textWidths: [
      measureText(column.title, fonts.columnTitle),
      ...cells.map((cell) => measureRichText(cell, fonts.cell)),
    ],
  };
}

/** A row is as tall as its tallest cell, so each further line of a cell costs more than the one before. */
function getWrappingCost({ textWidths }: GrowingColumn, width: number): number {
  let cost = 0;
  for (const textWidth of textWidths) cost += Math.ceil(textWidth / width) ** 1.3;
  return cost;
}

/** Spends `spareWidth` where it saves the most lines. Returns what is left once nothing saves any. */
function growColumns(columns: GrowingColumn[], spareWidth: number, em: number): number {
  let best: { column: GrowingColumn; step: number; gain: number } | undefined;
  for (const column of columns) {
    const cost = getWrappingCost(column, column.width);
    const fullStep = Math.max(...column.textWidths) - column.width + 0.01;
    for (const step of [...GROWTH_STEPS.map((ems) => ems * em), fullStep]) {
      if (step <= 0 || step > spareWidth) continue;
      const gain = (cost - getWrappingCost(column, column.width + step)) / step;
      if (gain > (best?.gain ?? 0)) best = { column, step, gain };
    }
  }
  if (!best) return spareWidth;
  best.column.width += best.step;
  return growColumns(columns, spareWidth - best.step, em);
}

/** Shares the table's width among the columns that have content, so that as few cells as possible wrap. */
export function layOutColumns(
  columns: Column[],
  analysis: ColumnAnalysis,
  metrics: TableMetrics,
): PlacedColumn[] {
  const { usedIndices } = analysis;
  const padding = 2 * CELL_PADDING * metrics.em;
  const growing = usedIndices.map((index) =>
    measureColumn(columns[index], index, analysis, metrics),
  );
  const remainder = growColumns(
    growing,
    metrics.width - sum(growing.map(({ width }) => width + padding)),
    metrics.em,
  );

  // The remainder is negative when even the longest words do not fit side by side.
  const widths = growing.map(
    ({ width }) => ((width + padding) * metrics.width) / (metrics.width - remainder),
  );
  return usedIndices.map((index, position) => ({
    ...columns[index],
    index,
    x: sum(widths.slice(0, position)),
    width: widths[position],
  }));
}

/** Like `layOutColumns`, but puts a long last column below the others, across the table's width. */
export function layOutStackedColumns(
  columns: Column[],
  analysis: ColumnAnalysis,
  metrics: TableMetrics,
): PlacedColumn[] {
  const usedIndices = analysis.usedIndices.slice(0, -1);
  const index = analysis.usedIndices[usedIndices.length];
  if (usedIndices.length === 0 || !columns[index].isLong)
    return layOutColumns(columns, analysis, metrics);
  const x = BELOW_ROW_INDENT * metrics.em;
  return [
    ...layOutColumns(columns, { ...analysis, usedIndices }, metrics),
    { ...columns[index], index, x, width: metrics.width - x, isBelowRow: true },
  ];
}
