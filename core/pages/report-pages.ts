import type { Job } from '../jobs/job';
import type { Bookmark, PageSequence } from '../paper/printing';
import type { Scene } from '../paper/scene';
import type { ReportDocument } from '../reports/document';
import type { ReportStyle } from '../reports/styles';
import { flowBlocks } from './flow-blocks';
import { framePage } from './page-frame';
import { drawFlowedPage, type FlowedPage } from './slices';
import { createTypography } from './typography';

/** More than any page holds. */
const PREVIEW_ITEM_COUNT = 120;

function listBookmarks(pages: readonly FlowedPage[]): Bookmark[] {
  const bookmarks: Bookmark[] = [];
  pages.forEach((page, pageIndex) => {
    for (const { slice } of page)
      if (slice.bookmark) bookmarks.push({ title: slice.bookmark, pageIndex });
  });
  return bookmarks;
}

export async function layOutReport(
  document: ReportDocument,
  style: ReportStyle,
  job: Job,
): Promise<{ pages: PageSequence & Iterable<Scene>; bookmarks: Bookmark[] }> {
  const typography = createTypography(style);
  const flowedPages = await flowBlocks(document, document.blocks, typography, job);
  const pages = {
    length: flowedPages.length,
    *[Symbol.iterator](): Generator<Scene> {
      for (const [index, page] of flowedPages.entries()) {
        const frame = {
          pageNumber: index + 1,
          runningTitle: index > 0 ? document.title : undefined,
        };
        yield framePage(drawFlowedPage(page).shapes, frame, typography);
      }
    },
  };
  return { pages, bookmarks: listBookmarks(flowedPages) };
}

/** Lays out only the beginning of `document`, for a preview. */
export async function layOutFirstPage(
  document: ReportDocument,
  style: ReportStyle,
  job: Job,
): Promise<Scene> {
  let remainingCount = PREVIEW_ITEM_COUNT;
  const blocks = document.blocks.slice(0, PREVIEW_ITEM_COUNT).flatMap((block) => {
    if (remainingCount <= 0) return [];
    const shownBlock =
      block.type === 'table' ? { ...block, rows: block.rows.slice(0, remainingCount) } : block;
    remainingCount -= block.type === 'table' ? block.rows.length : 1;
    return shownBlock;
  });
  const [firstPage] = (await layOutReport({ ...document, blocks }, style, job)).pages;
  return firstPage;
}
