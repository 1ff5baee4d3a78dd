import type { ChartDoc } from '../model/chart-doc';
import { POINTS_PER_MM, type PageSize } from '../paper/page-sizes';
import type { Scene } from '../paper/scene';
import type { ExportableTree } from '../privacy/exportable-tree';
import { buildExportableChart, type ExportBuildOptions } from './export/exportable-chart';
import { drawOverview } from './overview';
import { createScene, drawElements } from './scenes';
import { changeSettings } from './settings';

/** At this scale a name prints 1 point high, and below it only the chart's outline is drawn. */
const MIN_DETAIL_SCALE = 0.1;
const PRINTED_PIXELS_PER_POINT = 4;

export interface ChartPage {
  scene: Scene;
  /** The persons whose names the page prints. */
  personIds: string[];
}

/** Returns `doc` as book pages of `size`: one page, or several for an ahnentafel that continues. */
export async function buildChartPages(
  tree: ExportableTree,
  doc: ChartDoc,
  { size, ...options }: ExportBuildOptions & { size: PageSize },
): Promise<ChartPage[]> {
  const bookDoc = changeSettings(doc, {
    pageSize: 'custom',
    customWidthMm: size.width / POINTS_PER_MM,
    customHeightMm: size.height / POINTS_PER_MM,
    split: 'single',
  });
  const { sheets, background, paper } = await buildExportableChart(tree, bookDoc, options);
  const showsNames = paper.scale >= MIN_DETAIL_SCALE;
  const pages: ChartPage[] = [];
  for (const { elements, bounds } of sheets) {
    const shapes = showsNames
      ? await drawElements(elements, options.job.createSubJob(1, 1))
      : drawOverview(elements, bounds, paper.scale * PRINTED_PIXELS_PER_POINT);
    const personIds = showsNames
      ? elements.flatMap(({ target }) => (target?.kind === 'person' ? target.personId : []))
      : [];
    pages.push({ scene: createScene(shapes, bounds, size, background), personIds });
  }
  return pages;
}
