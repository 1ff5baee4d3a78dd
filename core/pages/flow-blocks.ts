import type { Job } from '../jobs/job';
import { countItems, type Block } from '../reports/document';
import { createColumnSizer } from '../reports/table-columns';
import { ParagraphFlow } from './paragraph-flow';
import { createFigureSlice, createGallerySlices } from './picture-slices';
import { paginateSlices, type FlowedPage, type Slice } from './slices';
import { layOutColumns, layOutStackedColumns } from './table-columns';
import { TableSetter } from './table-slices';
import { createHeadingSlices, createTitleSlices, type Titles } from './text-slices';
import type { Typography } from './typography';

function* createSlices(
  titles: Titles,
  blocks: readonly Block[],
  typography: Typography,
): Generator<Slice> {
  const paragraphs = new ParagraphFlow(typography, blocks);
  const getTableSetter = createColumnSizer(blocks, (columns, survey) => {
    // The vertical rules of a grid would cross a cell that stands below its row.
    const placeColumns =
      typography.style.tableStyle === 'grid' ? layOutColumns : layOutStackedColumns;
    return new TableSetter(placeColumns(columns, survey, typography), typography);
  });
  yield* createTitleSlices(titles, typography);
  for (const [index, block] of blocks.entries()) {
    if (block.type === 'paragraph') {
      yield* paragraphs.createSlices(block, blocks[index - 1]?.type === 'heading');
      continue;
    }
    yield* paragraphs.clearPortrait();
    if (block.type === 'heading') yield* createHeadingSlices(block, typography);
    else if (block.type === 'table') yield* getTableSetter(block).createSlices(block);
    else if (block.type === 'figure') yield createFigureSlice(block, typography);
    else yield* createGallerySlices(block, typography);
  }
  yield* paragraphs.clearPortrait();
}

/** Breaks a title and its `blocks` into pages. */
export function flowBlocks(
  titles: Titles,
  blocks: readonly Block[],
  typography: Typography,
  job: Job,
): Promise<FlowedPage[]> {
  return paginateSlices(
    createSlices(titles, blocks, typography),
    () => typography.height,
    countItems(blocks),
    job,
  );
}
