import sumBy from 'lodash/sumBy';
import { measureText } from '../../paper/measure-text';
import type { Shape } from '../../paper/scene';
import type { ChartElement, LegendEntry } from '../chart';
import { createCenteredRect, getCenter } from '../draw/paths';
import { fitLine, placeLine, wrapEvenly } from '../draw/text';
import type { ChartStyle } from '../style/chart-style';
import { FOOTER_LINE_HEIGHT, type PosterPlan } from './plan-poster';

/** One line of the legend or the notes, centred on the origin and not yet scaled by the poster's unit. */
export interface FooterLine {
  width: number;
  shapes: Shape[];
}

const SYMBOL_WIDTH = 24;
const ENTRY_GAP = 16;
const MAX_LABEL_WIDTH = 280;

/** Splits `items` into as few rows as fit `maxWidth`, of about equal widths. */
function splitIntoRows<Item extends { width: number }>(items: Item[], maxWidth: number): Item[][] {
  const totalWidth = sumBy(items, 'width');
  const targetWidth = totalWidth / Math.ceil(totalWidth / maxWidth);
  const rows: Item[][] = [];
  let rowWidth = Infinity;
  for (const item of items) {
    if (rowWidth + item.width > maxWidth || rowWidth + item.width / 4 > targetWidth) {
      rows.push([]);
      rowWidth = 0;
    }
    rows[rows.length - 1].push(item);
    rowWidth += item.width;
  }
  return rows;
}

export function layOutFooter(
  legend: LegendEntry[],
  notes: string[],
  maxWidth: number,
  style: ChartStyle,
): FooterLine[] {
  const entries = legend.map(({ label, drawSymbol }) => {
    const line = fitLine([label], style.getFont(8.5), style.mutedText, MAX_LABEL_WIDTH);
    return {
      line,
      drawSymbol,
      width: SYMBOL_WIDTH + measureText(line.text, line.font) + ENTRY_GAP,
    };
  });
  const legendLines = splitIntoRows(entries, maxWidth).map((row) => {
    const width = sumBy(row, 'width') - ENTRY_GAP;
    const shapes = row.flatMap(({ line, drawSymbol }, index) => {
      const x = sumBy(row.slice(0, index), 'width') - width / 2;
      return [
        ...drawSymbol({ x: x + 10, y: 0 }),
        placeLine(line, { x: x + SYMBOL_WIDTH, y: 0 }, 'start'),
      ];
    });
    return { width, shapes };
  });
  const font = style.getFont(8.5, { italic: style.fontFamily === 'serif' });
  const noteLines = notes
    .flatMap((note) => wrapEvenly(note, font, maxWidth))
    .map((text) => ({
      width: measureText(text, font),
      shapes: [placeLine({ text, font, fill: style.mutedText }, { x: 0, y: 0 })],
    }));
  return [...legendLines, ...noteLines];
}

/** Places `lines` at the bottom of the poster. */
export function createFooter(
  lines: FooterLine[],
  { bounds, unit, bottom }: PosterPlan,
): ChartElement[] {
  return lines.map(({ width, shapes }, index) => {
    const center = {
      x: getCenter(bounds).x,
      y: bottom - (lines.length - 1 - index) * FOOTER_LINE_HEIGHT * unit,
    };
    return {
      ...createCenteredRect(center, width * unit, FOOTER_LINE_HEIGHT * unit),
      drawDetails: () => [{ type: 'group', ...center, scale: unit, shapes }],
    };
  });
}
