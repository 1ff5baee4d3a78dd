import type { Locale } from '@kinbough/core/i18n/locale';
import type { ReportExportEnvironment } from '@kinbough/core/reports/export-report';
import type { Tree } from '@kinbough/core/store/tree';
import { nodeGeoData } from './node-geo-data';
import { createNodeImageReader, nodePrinting, rasterizeNodeScene } from './node-printing';

/** Returns what writing a report or a book needs under Node. */
export function createExportEnvironment(tree: Tree, locale: Locale): ReportExportEnvironment {
  return {
    locale,
    geoData: nodeGeoData,
    printing: nodePrinting,
    readImage: createNodeImageReader(tree),
    rasterizeScene: rasterizeNodeScene,
  };
}
