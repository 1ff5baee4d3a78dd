import type { Font, Shape } from '../paper/scene';
import type { Cell, Row, Table } from '../reports/document';
import { createRule, type PageCanvas, type Slice } from './slices';
import { CELL_PADDING, type PlacedColumn } from './table-columns';
import { breakLines, drawLine, getBaselineOffset, measureLine, type Line } from './text-lines';
import type { Typography } from './typography';

const CELL_LINE_HEIGHT = 1.25;
const ROW_PADDING = 0.24;
/** A taller row is cut into slices, so that it can continue on the next page. */
const MAX_WHOLE_ROW_LINE_COUNT = 8;
const CUT_ROW_LINE_COUNT = 3;
const BLANK_ROW_LINE_COUNT = 2;
const MAX_CACHED_CELL_COUNT = 20_000;

/** Sets tables that share their columns. */
export class TableSetter {
  /** Places, dates and labels recur, and each cell is broken once to measure it and once to draw it. */
  private readonly linesByCell: Map<Cell, Line[]>[];
  private readonly lineHeight: number;
  private readonly rowPadding: number;

  constructor(
    private readonly columns: PlacedColumn[],
    private readonly typography: Typography,
  ) {
    this.linesByCell = columns.map(() => new Map());
    this.lineHeight = typography.fonts.cell.size * CELL_LINE_HEIGHT;
    this.rowPadding = typography.em * ROW_PADDING;
  }

  *createSlices({ rows, hidesHeader }: Table): Generator<Slice> {
    const header = hidesHeader ? undefined : this.createHeader();
    if (header) yield header;
    for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
      const row = rows[rowIndex];
      const lineCount = this.countLines(row);
      const sliceLineCount = lineCount > MAX_WHOLE_ROW_LINE_COUNT ? CUT_ROW_LINE_COUNT : lineCount;
      for (let start = 0; start < lineCount; start += sliceLineCount) {
        const end = Math.min(lineCount, start + sliceLineCount);
        const paddingTop = start === 0 ? this.rowPadding : 0;
        const height =
          paddingTop + (end - start) * this.lineHeight + (end === lineCount ? this.rowPadding : 0);
        yield {
          height,
          header,
          keepsWithNext:
            end === lineCount &&
            rows.length > 1 &&
            (rowIndex === 0 || rowIndex === rows.length - 2),
          draw: (canvas, y) => {
            this.drawRowFrame(canvas.shapes, y, height, rowIndex, end === lineCount);
            this.drawCells(canvas, row, y + paddingTop, start, end);
          },
        };
      }
    }
  }

  private breakText(text: Cell, font: Font, { width }: PlacedColumn): Line[] {
    const maxWidth = width - 2 * CELL_PADDING * this.typography.em;
    return breakLines(text, font, () => maxWidth);
  }

  private getCellLines({ cells }: Row, position: number): Line[] {
    const column = this.columns[position];
    const cell = cells[column.index];
    const cache = this.linesByCell[position];
    let lines = cache.get(cell);
    if (!lines) {
      lines = column.kind === 'bar' ? [] : this.breakText(cell, this.typography.fonts.cell, column);
      if (cache.size === MAX_CACHED_CELL_COUNT) cache.clear();
      cache.set(cell, lines);
    }
    return lines;
  }

  private countLines(row: Row): number {
    let lineCount = row.isBlank ? BLANK_ROW_LINE_COUNT : 1;
    for (let position = 0; position < this.columns.length; position++) {
      const { length } = this.getCellLines(row, position);
      lineCount = this.columns[position].isBelowRow
        ? lineCount + length
        : Math.max(lineCount, length);
    }
    return lineCount;
  }

  private drawLines(
    canvas: PageCanvas,
    lines: Line[],
    { x, width, kind }: PlacedColumn,
    y: number,
    color: string,
  ): void {
    const { em, fonts } = this.typography;
    const baseline = y + getBaselineOffset(fonts.cell, this.lineHeight);
    lines.forEach((line, index) => {
      const left =
        kind === 'number'
          ? x + width - CELL_PADDING * em - measureLine(line)
          : x + CELL_PADDING * em;
      drawLine(canvas, line, left, baseline + index * this.lineHeight, color);
    });
  }

  private drawCells(
    canvas: PageCanvas,
    row: Row,
    y: number,
    startLine: number,
    endLine: number,
  ): void {
    const { em, colors } = this.typography;
    this.columns.forEach((column, position) => {
      const lines = this.getCellLines(row, position);
      const firstLine = column.isBelowRow ? this.countLines(row) - lines.length : 0;
      this.drawLines(
        canvas,
        lines.slice(Math.max(0, startLine - firstLine), Math.max(0, endLine - firstLine)),
        column,
        y + Math.max(0, firstLine - startLine) * this.lineHeight,
        column.isBelowRow ? colors.muted : colors.text,
      );
      if (column.kind !== 'bar' || startLine > 0 || !row.cells[column.index]) return;
      const width = Number(row.cells[column.index]) * (column.width - 2 * em);
      const top = y + 0.2 * this.lineHeight;
      canvas.shapes.push({
        type: 'rect',
        x: column.x + em,
        y: top,
        width,
        height: 0.6 * this.lineHeight,
        fill: colors.accent,
      });
    });
  }

  private drawGrid(shapes: Shape[], y: number, height: number): void {
    const stroke = this.typography.colors.muted;
    for (const { x, width } of this.columns)
      shapes.push({ type: 'rect', x, y, width, height, stroke, strokeWidth: 0.4 });
  }

  private drawRowFrame(
    shapes: Shape[],
    y: number,
    height: number,
    rowIndex: number,
    endsRow: boolean,
  ): void {
    const { style, width, colors } = this.typography;
    if (style.tableStyle === 'grid') this.drawGrid(shapes, y, height);
    if (style.tableStyle === 'rules' && endsRow)
      shapes.push(createRule(0, y + height, width, colors.rule, 0.3));
    if (style.tableStyle === 'stripes' && rowIndex % 2 === 1)
      shapes.push({ type: 'rect', x: 0, y, width, height, fill: colors.tint });
  }

  private createHeader(): Slice {
    const { style, width, colors, fonts, em } = this.typography;
    const titles = this.columns.map((column) =>
      this.breakText(column.title, fonts.columnTitle, column),
    );
    const belowRowLineCount =
      titles.find((_, position) => this.columns[position].isBelowRow)?.length ?? 0;
    const lineCount = Math.max(...titles.map((lines) => lines.length));
    const height = (lineCount + belowRowLineCount) * this.lineHeight + 2 * this.rowPadding;
    return {
      height,
      spaceBefore: 0.3 * em,
      keepsWithNext: true,
      draw: (canvas, y) => {
        if (style.tableStyle === 'grid') {
          canvas.shapes.push({ type: 'rect', x: 0, y, width, height, fill: colors.tint });
          this.drawGrid(canvas.shapes, y, height);
        }
        canvas.shapes.push(createRule(0, y + height - 0.35, width, colors.accent, 0.7));
        titles.forEach((lines, position) => {
          const firstLine = this.columns[position].isBelowRow
            ? lineCount
            : lineCount - lines.length;
          const top = y + this.rowPadding + firstLine * this.lineHeight;
          this.drawLines(canvas, lines, this.columns[position], top, colors.accent);
        });
      },
    };
  }
}
