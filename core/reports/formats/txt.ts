import type { Block, Cell, Column, ReportDocument } from '../document';
import { toPlainText } from '../rich-text';
import { createColumnSizer, type ColumnAnalysis } from '../table-columns';
import { BYTE_ORDER_MARK } from './text-sink';

/** A longer cell is not cut. It pushes the rest of its row to the right. */
const MAX_COLUMN_WIDTH = 48;

interface TextColumn extends Column {
  index: number;
  width: number;
}

function formatCell(cell: Cell): string {
  return toPlainText(cell).replace(/\s*\n\s*/g, ' ');
}

function sizeColumns(columns: Column[], { usedIndices, sampleRows }: ColumnAnalysis): TextColumn[] {
  return usedIndices
    .filter((index) => columns[index].kind !== 'bar')
    .map((index) => {
      const lengths = sampleRows.map(({ cells }) =>
        Math.min(MAX_COLUMN_WIDTH, formatCell(cells[index]).length),
      );
      return { ...columns[index], index, width: Math.max(columns[index].title.length, ...lengths) };
    });
}

function formatRow(columns: TextColumn[], getText: (column: TextColumn) => string): string {
  const cells = columns.map((column) =>
    column.kind === 'number'
      ? getText(column).padStart(column.width)
      : getText(column).padEnd(column.width),
  );
  return `${cells.join('  ').trimEnd()}\n`;
}

function underlineText(text: string, character: string): string {
  return `${text}\n${character.repeat(text.length)}\n`;
}

function isListLine(block: Block | undefined): boolean {
  return block?.type === 'paragraph' && (block.role === 'item' || block.role === 'note');
}

export function* formatTxt({ title, subtitle, blocks }: ReportDocument): Generator<string> {
  const getColumns = createColumnSizer(blocks, sizeColumns);
  yield BYTE_ORDER_MARK + underlineText(title, '=') + (subtitle && `${subtitle}\n`);
  for (const [index, block] of blocks.entries()) {
    if (block.type === 'figure') continue;
    if (!isListLine(block) || !isListLine(blocks[index - 1])) yield '\n';
    if (block.type === 'heading') {
      yield block.level === 1
        ? underlineText(toPlainText(block.text), '-')
        : `${toPlainText(block.text)}\n`;
    } else if (block.type === 'paragraph') {
      yield `${'  '.repeat(block.indent ?? 0)}${block.label ? `${block.label} ` : ''}${toPlainText(block.text)}\n`;
    } else if (block.type === 'gallery') {
      for (const { caption } of block.pictures) if (caption) yield `${caption}\n`;
    } else {
      const columns = getColumns(block);
      if (!block.hidesHeader)
        yield (
          formatRow(columns, (column) => column.title) +
          formatRow(columns, ({ width }) => '-'.repeat(width))
        );
      for (const { cells } of block.rows)
        yield formatRow(columns, (column) => formatCell(cells[column.index]));
    }
  }
}
