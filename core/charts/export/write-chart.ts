import type { Locale } from '../../i18n/locale';
import type { Job } from '../../jobs/job';
import type { PageSize } from '../../paper/page-sizes';
import type { PageSequence, Printing, ReadImage } from '../../paper/printing';
import type { Scene } from '../../paper/scene';
import { writeSvg } from '../../paper/svg';
import { getTreeSettings } from '../../store/tree-reader';
import { drawOverview } from '../overview';
import { createScene, drawElements } from '../scenes';
import type { ExportableChart } from './exportable-chart';
import { drawAssemblyMap, drawSheetPage } from './sheet-pages';

export interface WriteOptions {
  printing: Printing;
  readImage: ReadImage;
  locale: Locale;
  job: Job;
}

/** The largest bitmap that a platform can make. */
export interface RasterLimits {
  maxSide: number;
  maxPixelCount: number;
}

export interface RasterSize extends PageSize {
  dpi: number;
  /** The limits allow only less than the requested resolution. */
  isReduced: boolean;
  /** The names are too small to read, and are left out. */
  omitsDetails: boolean;
}

const POINTS_PER_INCH = 72;

/** In pixels for each chart unit. A name is then 3 pixels high. */
const MIN_DETAIL_SCALE = 0.3;

/** Returns the size of the assembled chart on paper, in points. */
export function getPrintedSize({
  bounds,
  paper,
}: Pick<ExportableChart, 'bounds' | 'paper'>): PageSize {
  return { width: bounds.width * paper.scale, height: bounds.height * paper.scale };
}

async function drawWholeChart(chart: ExportableChart, size: PageSize, job: Job): Promise<Scene> {
  const shapes = await drawElements(chart.elements, job);
  return createScene(shapes, chart.bounds, size, chart.background);
}

/** Writes one page a sheet. A tiled chart starts with its assembly map. */
export async function writeChartPdf(
  chart: ExportableChart,
  { printing, readImage, locale, job }: WriteOptions,
): Promise<Uint8Array> {
  const mapPageCount = chart.paper.isTiled ? 1 : 0;
  const pages: PageSequence = {
    length: mapPageCount + chart.sheets.length,
    async *[Symbol.asyncIterator]() {
      if (chart.paper.isTiled) yield drawAssemblyMap(chart, locale);
      for (const sheetIndex of chart.sheets.keys()) {
        const progress = (mapPageCount + sheetIndex) / pages.length;
        yield drawSheetPage(chart, sheetIndex, locale, job.createSubJob(progress, progress));
      }
    },
  };
  const { authorName } = await getTreeSettings(chart.tree);
  return printing.writePdf(
    pages,
    { title: chart.title, author: authorName, language: locale.language, readImage },
    job,
  );
}

/** Writes the whole chart as one drawing, however many sheets it has. */
export async function writeChartSvg(
  chart: ExportableChart,
  { printing, readImage, job }: WriteOptions,
): Promise<string> {
  const scene = await drawWholeChart(chart, getPrintedSize(chart), job.createSubJob(0, 0.4));
  return writeSvg(
    scene,
    { title: chart.title, readFont: printing.readFont, readImage },
    job.createSubJob(0.4, 1),
  );
}

/** Returns the size in pixels of the whole chart at `requestedDpi`, or at the most that `limits` allow. */
export function getRasterSize(
  chart: ExportableChart,
  requestedDpi: number,
  { maxSide, maxPixelCount }: RasterLimits,
): RasterSize {
  const { width, height } = getPrintedSize(chart);
  const maxScale = Math.min(
    maxSide / Math.max(width, height),
    Math.sqrt(maxPixelCount / (width * height)),
  );
  const scale = Math.min(requestedDpi / POINTS_PER_INCH, maxScale);
  return {
    width: Math.max(1, Math.floor(width * scale)),
    height: Math.max(1, Math.floor(height * scale)),
    dpi: Math.max(1, Math.round(scale * POINTS_PER_INCH)),
    isReduced: scale === maxScale,
    omitsDetails: scale * chart.paper.scale < MIN_DETAIL_SCALE,
  };
}

/** Returns the whole chart as a scene with one unit for each pixel of `size`. */
export async function drawRasterScene(
  chart: ExportableChart,
  size: RasterSize,
  job: Job,
): Promise<Scene> {
  const { elements, bounds, background } = chart;
  if (!size.omitsDetails) return drawWholeChart(chart, size, job);
  return createScene(
    drawOverview(elements, bounds, size.width / bounds.width),
    bounds,
    size,
    background,
  );
}
