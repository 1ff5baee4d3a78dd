import uniqBy from 'lodash/uniqBy';
import Papa from 'papaparse';
import type { Translate } from '../../i18n/locale';
import type { Block, Cell, Column, Paragraph, ReportDocument } from '../document';
import { createColumns } from '../parts';
import { toPlainText } from '../rich-text';
import { BYTE_ORDER_MARK } from './text-sink';

/** Papa Parse's own pattern misses a formula that has a line break in it. */
const FORMULA_START = /^[=+\-@\t\r]/;

export function formatCsvRow(cells: Cell[]): string {
  const values = cells.map((cell) => (typeof cell === 'number' ? cell : toPlainText(cell)));
  return `${Papa.unparse([values], { escapeFormulae: FORMULA_START })}\r\n`;
}

function isContent(block: Block): block is Paragraph {
  return block.type === 'paragraph' && block.role !== 'remark';
}

/** Returns the columns of all tables, with one for the headings and one for prose where the report has them. */
function listColumns(blocks: readonly Block[], t: Translate): Column[] {
  const tableColumns = blocks.flatMap((block) => (block.type === 'table' ? block.columns : []));
  const hasProse = tableColumns.length === 0 || blocks.some(isContent);
  return [
    ...createColumns(blocks.some(({ type }) => type === 'heading') ? ['section'] : [], t),
    ...uniqBy(tableColumns, 'id').filter(({ kind }) => kind !== 'bar'),
    ...createColumns(hasProse ? ['text'] : [], t),
  ];
}

/** Writes any report as one rectangular table with one header row, so that a spreadsheet can sort and filter it. */
export function* formatCsv(document: ReportDocument, t: Translate): Generator<string> {
  const blocks = document.dataTable ? [document.dataTable] : document.blocks;
  const columns = listColumns(blocks, t);
  yield BYTE_ORDER_MARK + formatCsvRow(columns.map(({ title }) => title));

  let headings: string[] = [];
  const formatValues = (values: Record<string, Cell>): string =>
    formatCsvRow(
      columns.map(({ id }) => (id === 'section' ? headings.join(' / ') : (values[id] ?? ''))),
    );
  for (const block of blocks) {
    if (block.type === 'heading') {
      headings = [...headings.slice(0, block.level - 1), toPlainText(block.text)];
    } else if (block.type === 'table') {
      for (const { cells } of block.rows)
        yield formatValues(
          Object.fromEntries(block.columns.map(({ id }, index) => [id, cells[index]])),
        );
    } else if (isContent(block)) {
      yield formatValues({
        text: [block.label, toPlainText(block.text)].filter(Boolean).join(' '),
      });
    }
  }
}
