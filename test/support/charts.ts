import { createChartDoc } from '@kinbough/core/charts/catalogue';
import { buildExportableChart } from '@kinbough/core/charts/export/exportable-chart';
import { drawElement, listPersonBoxes } from '@kinbough/core/charts/scenes';
import { createLocale } from '@kinbough/core/i18n/locale';
import { createJob } from '@kinbough/core/jobs/job';
import { visitShapes } from '@kinbough/core/paper/scene-resources';
import { createExportableTree } from '@kinbough/core/privacy/exportable-tree';
import { nodeGeoData } from '@kinbough/dev/node/node-geo-data';
import { nodePrinting } from '@kinbough/dev/node/node-printing';
import keyBy from 'lodash/keyBy';
import once from 'lodash/once';
import { createAwkwardTree, ROOT_ID } from './awkward-families';

export const CHART_OPTIONS = {
  locale: createLocale(),
  job: createJob(),
  // Projecting the fine outlines would take most of the tests' time.
  geoData: {
    loadOutlines: () => nodeGeoData.loadOutlines('coarse'),
    loadGazetteer: once(nodeGeoData.loadGazetteer),
  },
  printing: nodePrinting,
  readImage: async () => undefined,
};

/** Lays out a chart for export. `source` is a tree or the name of an awkward family. */
export async function buildTestChart(
  source,
  type,
  {
    rootPersonId = ROOT_ID,
    generations,
    templateId = 'heirloom',
    items,
    maskLiving,
    ...layout
  } = {},
) {
  const tree = typeof source === 'string' ? await createAwkwardTree(source) : source;
  const doc = createChartDoc(type, {
    id: 'chart',
    rootPersonId,
    generations,
    templateId,
    items,
    layout,
  });
  return buildExportableChart(
    await createExportableTree(tree, { locale: CHART_OPTIONS.locale, maskLiving }),
    doc,
    CHART_OPTIONS,
  );
}

export function listShapes({ elements }) {
  const shapes = [];
  visitShapes(elements.flatMap(drawElement), (shape) => shapes.push(shape));
  return shapes;
}

export function listTexts(chart) {
  return listShapes(chart).flatMap((shape) => (shape.type === 'text' ? shape.text : []));
}

export function getBoxesById(chart) {
  return keyBy(listPersonBoxes(chart), 'personId');
}
