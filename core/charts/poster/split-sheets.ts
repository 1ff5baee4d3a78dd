import type { Job } from '../../jobs/job';
import type { Rect } from '../../paper/scene';
import type { ChartElement, Paper, Sheet } from '../chart';
import { countTiles, TILE_MARGIN, TILE_OVERLAP } from './choose-paper';

/** The tiles along one axis, in chart units. */
interface TileAxis {
  count: number;
  length: number;
  step: number;
  start: number;
}

/** Centres the tiles on the poster. */
function createAxis(
  posterStart: number,
  posterLength: number,
  sheetLength: number,
  scale: number,
): TileAxis {
  const count = countTiles(sheetLength, posterLength * scale);
  const length = (sheetLength - 2 * TILE_MARGIN) / scale;
  const step = length - TILE_OVERLAP / scale;
  return {
    count,
    length,
    step,
    start: posterStart - ((count - 1) * step + length - posterLength) / 2,
  };
}

function findTileRange(
  { count, length, step, start }: TileAxis,
  from: number,
  to: number,
): [first: number, last: number] {
  return [
    Math.max(0, Math.ceil((from - start - length) / step)),
    Math.min(count - 1, Math.floor((to - start) / step)),
  ];
}

/** Divides a poster into overlapping sheets, row by row. Sheets that hold only decorations are dropped. */
export async function splitIntoSheets(
  poster: Rect,
  elements: readonly ChartElement[],
  { size, scale }: Paper,
  job: Job,
): Promise<{ sheets: Sheet[]; droppedCount: number }> {
  const columns = createAxis(poster.x, poster.width, size.width, scale);
  const rows = createAxis(poster.y, poster.height, size.height, scale);
  const allSheets = Array.from({ length: rows.count * columns.count }, (_, index): Sheet => {
    const [row, column] = [Math.floor(index / columns.count), index % columns.count];
    const bounds = {
      x: columns.start + column * columns.step,
      y: rows.start + row * rows.step,
      width: columns.length,
      height: rows.length,
    };
    return { bounds, row, column, elements: [] };
  });
  for (const element of elements) {
    const [firstColumn, lastColumn] = findTileRange(columns, element.x, element.x + element.width);
    const [firstRow, lastRow] = findTileRange(rows, element.y, element.y + element.height);
    for (let row = firstRow; row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++)
        allSheets[row * columns.count + column].elements.push(element);
    }
    if (job.shouldYield()) await job.reportProgress(1);
  }
  const sheets = allSheets.filter((sheet) =>
    sheet.elements.some(({ isDecoration }) => !isDecoration),
  );
  return { sheets, droppedCount: allSheets.length - sheets.length };
}
