import type { Job } from '../jobs/job';
import type { Shape } from '../paper/scene';

/** Receives what is drawn on a page, and who and what the page mentions. */
export interface PageCanvas {
  shapes: Shape[];
  personIds: Set<string>;
  placeIds: Set<string>;
}

/** A strip of the text area that a page break cannot divide: a line, a table row or a picture. */
export interface Slice {
  height: number;
  /** Dropped at the top of a page. */
  spaceBefore?: number;
  keepsWithNext?: boolean;
  startsPage?: boolean;
  /** Repeated above the slice when that starts a page. */
  header?: Slice;
  /** The title of the section that starts here. */
  bookmark?: string;
  /** Shapes are made on demand, so that a list of thousands of pages does not hold them all. */
  draw(canvas: PageCanvas, y: number): void;
}

export type FlowedPage = { slice: Slice; y: number }[];

function createCanvas(): PageCanvas {
  return { shapes: [], personIds: new Set(), placeIds: new Set() };
}

export function drawFlowedPage(page: FlowedPage): PageCanvas {
  const canvas = createCanvas();
  for (const { slice, y } of page) slice.draw(canvas, y);
  return canvas;
}

export function measureSlices(slices: readonly Slice[]): number {
  return slices.reduce((sum, { height, spaceBefore = 0 }) => sum + height + spaceBefore, 0);
}

export function createRule(
  x: number,
  y: number,
  width: number,
  color: string,
  thickness = 0.4,
): Shape {
  return { type: 'rect', x, y: y - thickness / 2, width, height: thickness, fill: color };
}

/** Fills pages with `slices`. `expectedCount` is an estimate of their number, for progress. */
export async function paginateSlices(
  slices: Iterable<Slice>,
  getPageHeight: (pageIndex: number) => number,
  expectedCount: number,
  job: Job,
): Promise<FlowedPage[]> {
  const pages: FlowedPage[] = [[]];
  let pageHeight = getPageHeight(0);
  let y = 0;

  function startPage({ header }: Slice): void {
    pageHeight = getPageHeight(pages.length);
    pages.push(header ? [{ slice: header, y: 0 }] : []);
    y = header?.height ?? 0;
  }

  /** A group that is taller than most of a page breaks wherever it must. */
  function placeGroup(group: Slice[]): void {
    const groupHeight = measureSlices(group);
    const movesWhole = y + groupHeight > pageHeight && groupHeight < 0.6 * pageHeight;
    if (y > 0 && (movesWhole || group[0].startsPage)) startPage(group[0]);
    for (const slice of group) {
      if (y > 0 && y + (slice.spaceBefore ?? 0) + slice.height > pageHeight) startPage(slice);
      if (y > 0) y += slice.spaceBefore ?? 0;
      pages[pages.length - 1].push({ slice, y });
      y += slice.height;
    }
  }

  let group: Slice[] = [];
  let count = 0;
  for (const slice of slices) {
    group.push(slice);
    if (slice.keepsWithNext) continue;
    placeGroup(group);
    group = [];
    count++;
    if (job.shouldYield()) await job.reportProgress(Math.min(1, count / expectedCount));
  }
  if (group.length > 0) placeGroup(group);
  return pages;
}
