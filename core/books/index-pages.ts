import chunk from 'lodash/chunk';
import type { Job } from '../jobs/job';
import {
  drawFlowedPage,
  measureSlices,
  paginateSlices,
  type FlowedPage,
  type Slice,
} from '../pages/slices';
import { breakLines, drawLine, getBaselineOffset } from '../pages/text-lines';
import { createTitleSlices } from '../pages/text-slices';
import type { Font } from '../paper/scene';
import type { BookContext, BookSection } from './book-chapters';
import { formatPageRanges, type IndexEntry } from './index-entries';

const COLUMN_COUNT = 2;
const COLUMN_GAP = 1.6;
const LINE_HEIGHT = 1.28;

function* createEntrySlices(
  { typography, locale }: BookContext,
  entries: readonly IndexEntry[],
  width: number,
): Generator<Slice> {
  const { fonts, colors, em } = typography;

  /** Lines after the first hang further in. */
  function setText(text: string, font: Font, color: string, indent: number): Slice[] {
    const height = font.size * LINE_HEIGHT;
    return breakLines(text, font, () => width - indent - em).map((line, index) => ({
      height,
      draw: (canvas, y) =>
        drawLine(
          canvas,
          line,
          indent + (index > 0 ? em : 0),
          y + getBaselineOffset(font, height),
          color,
        ),
    }));
  }

  const groupFont = { ...fonts.cell, bold: true };
  let header: Slice | undefined;
  for (const [index, { group, text, pageNumbers }] of entries.entries()) {
    if (group !== entries[index - 1]?.group) {
      [header] = setText(
        locale.t('reports:book.continued', { title: group }),
        groupFont,
        colors.accent,
        0,
      );
      for (const slice of setText(group, groupFont, colors.accent, 0))
        yield { ...slice, spaceBefore: 0.35 * em, keepsWithNext: true };
    }
    const slices = setText(
      `${text}, ${formatPageRanges(pageNumbers)}`,
      fonts.cell,
      colors.text,
      0.8 * em,
    );
    yield* slices.map((slice, lineIndex) => ({
      ...slice,
      header,
      keepsWithNext: lineIndex < slices.length - 1,
    }));
  }
}

/** Spreads the only column of a last page over both columns. */
function splitColumn(column: FlowedPage, job: Job): Promise<FlowedPage[]> {
  const slices = column.map(({ slice }) => slice);
  // The added lines make the left column the longer one.
  const leftHeight = measureSlices(slices) / 2 + measureSlices(slices.slice(0, 2));
  const getHeight = (columnIndex: number): number => (columnIndex === 0 ? leftHeight : Infinity);
  return paginateSlices(slices, getHeight, slices.length, job);
}

/** Sets `entries` in two columns under `title`. */
export async function layOutIndex(
  context: BookContext,
  title: string,
  entries: readonly IndexEntry[],
  job: Job,
): Promise<BookSection> {
  const { width, height, em } = context.typography;
  const columnStep = (width + COLUMN_GAP * em) / COLUMN_COUNT;
  const titleSlices = createTitleSlices({ title }, context.typography);
  const firstPageHeight = height - measureSlices(titleSlices);
  const columns = await paginateSlices(
    createEntrySlices(context, entries, columnStep - COLUMN_GAP * em),
    (columnIndex) => (columnIndex < COLUMN_COUNT ? firstPageHeight : height),
    entries.length,
    job,
  );
  if (columns.length % COLUMN_COUNT === 1)
    columns.push(...(await splitColumn(columns.pop() ?? [], job.createSubJob(1, 1))));

  const joinColumns = (pageColumns: FlowedPage[], pageIndex: number): Slice => ({
    height: em,
    startsPage: pageIndex > 0,
    draw: ({ shapes }, y) =>
      pageColumns.forEach((column, index) =>
        shapes.push({
          type: 'group',
          x: index * columnStep,
          y,
          shapes: drawFlowedPage(column).shapes,
        }),
      ),
  });
  const slices = [...titleSlices, ...chunk(columns, COLUMN_COUNT).map(joinColumns)];
  return { title, pages: await paginateSlices(slices, () => height, 1, job) };
}
