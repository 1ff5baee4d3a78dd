import { UserError } from '../i18n/user-error';
import { CHART_LAYOUT_VERSION, type ChartDoc } from '../model/chart-doc';
import type { ChartDefinition } from './chart';
import { CHART_TEMPLATES } from './style/templates';
import { ahnentafelChart } from './types/ahnentafel';
import { descendantsChart } from './types/descendants';
import { doubleAhnentafelChart } from './types/double-ahnentafel';
import { everyoneChart } from './types/everyone/everyone';
import { fanChart } from './types/fan/fan';
import { genogramChart } from './types/genogram/genogram';
import { hourglassChart } from './types/hourglass/hourglass';
import { globeChart } from './types/maps/globe';
import { statisticMapChart } from './types/maps/statistic-map';
import { nameDistributionChart } from './types/names/name-distribution';
import { relationshipChart } from './types/relationship/relationship';
import { timelineChart } from './types/timeline/timeline';

/** Every chart type, in the order of the gallery. */
export const CHART_DEFINITIONS: ChartDefinition[] = [
  fanChart,
  ahnentafelChart,
  doubleAhnentafelChart,
  hourglassChart,
  descendantsChart,
  everyoneChart,
  relationshipChart,
  genogramChart,
  timelineChart,
  nameDistributionChart,
  globeChart,
  statisticMapChart,
];

export function findChartDefinition(type: string): ChartDefinition | undefined {
  return CHART_DEFINITIONS.find((definition) => definition.type === type);
}

export function getChartDefinition(type: string): ChartDefinition {
  const definition = findChartDefinition(type);
  if (!definition) throw new Error(`Unknown chart type: ${type}`);
  return definition;
}

/** @throws UserError for a chart that only a newer version of the app can draw. */
export function assertSupported({ type, layout }: ChartDoc): void {
  if (!findChartDefinition(type) || (layout.version ?? 0) > CHART_LAYOUT_VERSION)
    throw new UserError('charts:errors.newerVersion');
}

export function createChartDoc(
  type: string,
  fields: Pick<ChartDoc, 'id'> & Partial<ChartDoc>,
): ChartDoc {
  return {
    kind: 'chart',
    type,
    templateId: CHART_TEMPLATES[0].id,
    pages: 1,
    ...fields,
    generations: fields.generations ?? getChartDefinition(type).defaultGenerations,
    layout: { version: CHART_LAYOUT_VERSION, ...fields.layout },
  };
}
