import type { Block, Column, Row, Table } from './document';
import { hasText } from './rich-text';

const MAX_SAMPLE_SIZE = 250;

/** What sizing the columns of all tables with the same `columns` array needs. */
export interface ColumnAnalysis {
  /** The indices of the columns that have content. */
  usedIndices: number[];
  /** Rows spread evenly over the tables. */
  sampleRows: Row[];
}

function analyzeColumns(columns: Column[], tables: Table[]): ColumnAnalysis {
  const isUsed = (index: number): boolean =>
    tables.some(({ rows }) => rows.some(({ cells, isBlank }) => isBlank ?? hasText(cells[index])));
  const usedIndices = Array.from(columns.keys()).filter(isUsed);
  const rowCount = tables.reduce((count, { rows }) => count + rows.length, 0);
  const stride = Math.ceil(rowCount / MAX_SAMPLE_SIZE);
  const sampleRows: Row[] = [];
  for (const { rows } of tables) {
    for (let index = rows.length - 1; index >= 0; index -= stride) sampleRows.push(rows[index]);
  }
  return { usedIndices: usedIndices.length > 0 ? usedIndices : [0], sampleRows };
}

/** Returns a function that gives each table of `blocks` the result of `sizeColumns`, computed once per `columns` array. */
export function createColumnSizer<Sizes>(
  blocks: readonly Block[],
  sizeColumns: (columns: Column[], analysis: ColumnAnalysis) => Sizes,
): (table: Table) => Sizes {
  const sizesByColumns = new Map<Column[], Sizes>();
  return ({ columns }) => {
    let sizes = sizesByColumns.get(columns);
    if (sizes === undefined) {
      const tables = blocks.filter(
        (block): block is Table => block.type === 'table' && block.columns === columns,
      );
      sizes = sizeColumns(columns, analyzeColumns(columns, tables));
      sizesByColumns.set(columns, sizes);
    }
    return sizes;
  };
}
