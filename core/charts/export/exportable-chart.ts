import type { ChartDoc, ChartItem } from '../../model/chart-doc';
import type { ExportableTree } from '../../privacy/exportable-tree';
import { buildChart, type BuildOptions } from '../build-chart';
import type { Chart } from '../chart';
import { changeSettings } from '../settings';

/** A chart that was laid out from an exportable tree. Only such a chart can become a file. */
export interface ExportableChart extends Chart {
  tree: ExportableTree;
}

export type ExportBuildOptions = Pick<BuildOptions, 'locale' | 'geoData' | 'job'>;

export async function buildExportableChart(
  tree: ExportableTree,
  doc: ChartDoc,
  { locale, geoData, job }: ExportBuildOptions,
): Promise<ExportableChart> {
  const blankNames = async (text?: string): Promise<string | undefined> =>
    text && tree.blankNames(text);
  const items: ChartItem[] = [];
  for (const item of doc.items ?? []) items.push({ ...item, text: await blankNames(item.text) });
  const texts = {
    title: await blankNames(doc.layout.title),
    subtitle: await blankNames(doc.layout.subtitle),
  };
  return {
    ...(await buildChart(tree, changeSettings({ ...doc, items }, texts), { locale, geoData, job })),
    tree,
  };
}
