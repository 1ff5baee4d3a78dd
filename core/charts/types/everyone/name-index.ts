import chunk from 'lodash/chunk';
import type { Job } from '../../../jobs/job';
import { sortInSteps } from '../../../jobs/sort-in-steps';
import type { Rect, Shape } from '../../../paper/scene';
import type { ChartContext, ChartElement } from '../../chart';
import { getGivenWordings, type PersonLabel } from '../../data/person-label';
import type { Point } from '../../draw/paths';
import { createTextElement, fitLine, placeLine } from '../../draw/text';
import type { ChartStyle } from '../../style/chart-style';

export interface IndexEntry {
  label: PersonLabel;
  square: string;
  sortKey: string;
}

const COLUMN_WIDTH = 210;
const LINE_HEIGHT = 10;
const SQUARE_WIDTH = 32;
const HEADING_HEIGHT = 56;
const LINES_PER_ELEMENT = 4;

function drawEntry({ label, square }: IndexEntry, { x, y }: Point, style: ChartStyle): Shape[] {
  const names = getGivenWordings(label.given).map((given) =>
    [label.surname, given].filter(Boolean).join(', '),
  );
  const wordings = label.years
    ? [...names.map((name) => `${name} (${label.years})`), ...names]
    : names;
  return [
    placeLine(
      { text: square, font: style.getFont(8, { bold: true }), fill: style.mutedText },
      { x: x + SQUARE_WIDTH - 6, y },
      'end',
    ),
    placeLine(
      fitLine(wordings, style.getFont(8), style.text, COLUMN_WIDTH - SQUARE_WIDTH - 6),
      { x: x + SQUARE_WIDTH, y },
      'start',
    ),
  ];
}

/** Lists `entries` alphabetically in columns below `chartBounds`. */
export async function createNameIndex(
  { style, locale }: ChartContext,
  entries: IndexEntry[],
  chartBounds: Rect,
  job: Job,
): Promise<ChartElement[]> {
  const sorted = await sortInSteps(
    entries,
    (a, b) => Number(a.sortKey > b.sortKey) - Number(a.sortKey < b.sortKey),
    job,
  );
  const columnCount = Math.ceil(
    Math.min(chartBounds.width / COLUMN_WIDTH - 1, Math.sqrt(entries.length)),
  );
  const columns = chunk(sorted, Math.ceil(sorted.length / Math.max(1, columnCount)));
  const middle = chartBounds.x + chartBounds.width / 2;
  const top = chartBounds.y + chartBounds.height + HEADING_HEIGHT;
  const heading = {
    text: locale.t('charts:everyone.index'),
    font: style.getFont(13, { bold: true }),
    fill: style.text,
  };
  const elements = [createTextElement(placeLine(heading, { x: middle, y: top - 20 }))];
  for (const [columnIndex, column] of columns.entries()) {
    const x = middle + (columnIndex - columns.length / 2) * COLUMN_WIDTH;
    chunk(column, LINES_PER_ELEMENT).forEach((lines, chunkIndex) => {
      const y = top + chunkIndex * LINES_PER_ELEMENT * LINE_HEIGHT;
      elements.push({
        x,
        y,
        width: COLUMN_WIDTH - 6,
        height: lines.length * LINE_HEIGHT,
        overviewColor: style.faintLine,
        drawDetails: () =>
          lines.flatMap((entry, index) =>
            drawEntry(entry, { x, y: y + (index + 0.5) * LINE_HEIGHT }, style),
          ),
      });
    });
    if (job.shouldYield()) await job.reportProgress(1);
  }
  return elements;
}
