import type { ChartDoc } from '../../model/chart-doc';
import { getBoundingRect } from '../../paper/geometry';
import type { Scene } from '../../paper/scene';
import { buildChart, type BuildOptions } from '../build-chart';
import { createChartDoc } from '../catalogue';
import { inflateRect } from '../draw/paths';
import { drawOverview } from '../overview';
import { drawFrame } from '../poster/frame';
import { fitShapes } from '../scenes';
import { getChartSettings } from '../settings';
import { createChartStyle } from '../style/chart-style';
import { getChartTemplate } from '../style/templates';
import { createPreviewTree, PREVIEW_IDS } from './preview-tree';

export const PREVIEW_BOUNDS = { x: 0, y: 0, width: 160, height: 116 };

const CONTENT_MARGIN = 13;
const FRAME_UNIT = 0.26;
const MIN_GENERATIONS = 4;

/** Draws the shape of a chart type in a template, without any text. */
export async function drawChartPreview(
  { type, templateId }: Pick<ChartDoc, 'type' | 'templateId'>,
  options: BuildOptions,
): Promise<Scene> {
  const layout = { otherPersonId: PREVIEW_IDS.cousin, showsOutliers: true };
  const doc = createChartDoc(type, {
    id: type,
    templateId,
    rootPersonId: PREVIEW_IDS.root,
    layout,
  });
  const chart = await buildChart(
    createPreviewTree(Math.max(MIN_GENERATIONS, doc.generations)),
    doc,
    options,
  );
  const elements = chart.elements.filter(
    ({ isPosterPart, drawShapes }) => drawShapes && !isPosterPart,
  );
  const source = getBoundingRect(elements);
  const placement = fitShapes([], source, inflateRect(PREVIEW_BOUNDS, -CONTENT_MARGIN));
  const style = createChartStyle(getChartTemplate(templateId), getChartSettings(doc));
  return {
    ...PREVIEW_BOUNDS,
    background: style.background,
    shapes: [
      ...drawFrame(PREVIEW_BOUNDS, FRAME_UNIT, style),
      { ...placement, shapes: drawOverview(elements, source, placement.scale) },
    ],
  };
}
