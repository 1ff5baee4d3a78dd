import clamp from 'lodash/clamp';
import { convertTimeToDay } from '../dates/day-range';
import { MAX_ANCESTOR_GENERATIONS } from '../graph/ancestors';
import type { Locale } from '../i18n/locale';
import { UserError } from '../i18n/user-error';
import type { Job } from '../jobs/job';
import type { ChartDoc } from '../model/chart-doc';
import type { GeoData } from '../places/geo-data';
import { getRecord, getTreeSettings, type TreeReader } from '../store/tree-reader';
import { assertSupported, getChartDefinition } from './catalogue';
import type { Chart, ChartContext } from './chart';
import { ChartCache } from './chart-cache';
import { getChartTitle } from './chart-title';
import { composeChart } from './poster/compose-chart';
import { getChartSettings, hasOption } from './settings';
import { createChartStyle } from './style/chart-style';
import { getChartTemplate } from './style/templates';

export interface BuildOptions {
  locale: Locale;
  geoData: GeoData;
  job: Job;
  isEditable?: boolean;
  cache?: ChartCache;
}

export async function createChartContext(
  reader: TreeReader,
  doc: ChartDoc,
  options: BuildOptions,
): Promise<ChartContext> {
  const { locale, geoData, job, isEditable = false, cache = new ChartCache() } = options;
  assertSupported(doc);

  const rootId = doc.rootPersonId ?? '';
  if (!getChartDefinition(doc.type).skipsGraph) {
    const graph = await reader.getGraph(job.createSubJob(0, 0.2));
    if (hasOption(doc, 'rootPersonId') && !graph.persons.has(rootId))
      throw new UserError('charts:errors.rootMissing');
  }
  const settings = getChartSettings(doc);
  const crestId = settings.showsCrest ? (await getTreeSettings(reader)).crestMediaId : undefined;
  return {
    reader,
    doc: { ...doc, generations: clamp(doc.generations, 1, MAX_ANCESTOR_GENERATIONS) },
    rootId,
    settings,
    style: createChartStyle(getChartTemplate(doc.templateId), settings),
    crestKey: (await getRecord(reader, 'media', crestId))?.fileKey,
    locale,
    geoData,
    today: convertTimeToDay(Date.now()),
    isEditable,
    cache,
    job: job.createSubJob(0.2, 1),
  };
}

/** Lays out `doc` with the current data of `reader`. Files are built with `buildExportableChart`. */
export async function buildChart(
  reader: TreeReader,
  doc: ChartDoc,
  options: BuildOptions,
): Promise<Chart> {
  const context = await createChartContext(reader, doc, options);
  const drawing = await getChartDefinition(doc.type).drawChart(context);
  return composeChart(context, drawing, await getChartTitle(reader, doc, options.locale));
}
