import { writeFile } from 'node:fs/promises';
import { extname } from 'node:path';
import {
  CHART_DEFINITIONS,
  createChartDoc,
  findChartDefinition,
} from '@kinbough/core/charts/catalogue';
import {
  buildExportableChart,
  type ExportableChart,
} from '@kinbough/core/charts/export/exportable-chart';
import { writeChartPdf, writeChartSvg } from '@kinbough/core/charts/export/write-chart';
import { listPersonBoxes } from '@kinbough/core/charts/scenes';
import { changeSettings, hasOption } from '@kinbough/core/charts/settings';
import type { ChartDoc } from '@kinbough/core/model/chart-doc';
import { createExportableTree } from '@kinbough/core/privacy/exportable-tree';
import type { Tree } from '@kinbough/core/store/tree';
import { getHomePerson } from '@kinbough/core/store/tree-reader';
import { findImportedPerson, loadImportedIds } from '../../node/find-person';
import { nodeGeoData } from '../../node/node-geo-data';
import { createNodeImageReader, nodePrinting } from '../../node/node-printing';
import { getOutputPath, type HeadlessContext, type HeadlessJob } from '../headless-job';

async function createDoc({
  tree,
  args: [type, rootArg, otherArg],
  options,
}: HeadlessContext): Promise<ChartDoc> {
  if (!findChartDefinition(type))
    throw new Error(
      `The chart type must be one of: ${CHART_DEFINITIONS.map((definition) => definition.type).join(' ')}.`,
    );
  const doc = createChartDoc(type, { id: tree.ids.createUuid(), generations: options.generations });
  if (!hasOption(doc, 'rootPersonId')) return doc;
  const root = rootArg ? await findImportedPerson(tree, rootArg) : await getHomePerson(tree);
  const other = hasOption(doc, 'otherPersonId')
    ? await findImportedPerson(tree, otherArg)
    : undefined;
  return changeSettings({ ...doc, rootPersonId: root?.id }, { otherPersonId: other?.id });
}

async function formatBoxes(tree: Tree, chart: ExportableChart): Promise<string> {
  const boxes = listPersonBoxes(chart);
  const getImportedId = await loadImportedIds(
    tree,
    boxes.map(({ personId }) => personId),
  );
  return JSON.stringify(
    boxes.map(({ personId, ...box }) => ({ person: getImportedId(personId), ...box })),
  );
}

export const runJob: HeadlessJob = async (context) => {
  const { tree, options, locale, job } = context;
  const path = getOutputPath(options);
  const writeOptions = {
    printing: nodePrinting,
    readImage: createNodeImageReader(tree),
    locale,
    job,
  };
  const writers: Partial<Record<string, (chart: ExportableChart) => Promise<string | Uint8Array>>> =
    {
      '.pdf': (chart) => writeChartPdf(chart, writeOptions),
      '.svg': (chart) => writeChartSvg(chart, writeOptions),
      '.json': (chart) => formatBoxes(tree, chart),
    };
  const writeChart = writers[extname(path).toLowerCase()];
  if (!writeChart) throw new Error('The --out path of a chart must end in .svg, .pdf or .json.');
  const exportableTree = await createExportableTree(
    tree,
    { locale, maskLiving: options.maskLiving },
    job,
  );
  const chart = await buildExportableChart(exportableTree, await createDoc(context), {
    locale,
    geoData: nodeGeoData,
    job,
  });
  await writeFile(path, await writeChart(chart));
  return { out: path, boxes: listPersonBoxes(chart).length, sheets: chart.sheets.length };
};
