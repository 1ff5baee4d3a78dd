import { getBoundingRect, intersectsRect } from '../../paper/geometry';
import type { Rect, Shape } from '../../paper/scene';
import type { Chart, ChartContext, ChartElement, Drawing, Sheet } from '../chart';
import { createFooter, layOutFooter } from './footer';
import { drawFrame } from './frame';
import { createHeader } from './header';
import { createItemElements } from './items';
import { getTextWidth, planPanel, planPoster } from './plan-poster';
import { splitIntoSheets } from './split-sheets';

function createDecoration(bounds: Rect, drawShapes: () => Shape[]): ChartElement {
  return { ...bounds, isDecoration: true, drawShapes };
}

/** Gives `drawing` its background, frame, header, footer, inserted items and sheets. */
export async function composeChart(
  context: ChartContext,
  drawing: Drawing,
  title: string,
): Promise<Chart> {
  const { style, settings, job } = context;
  const {
    elements: content,
    subtitle,
    legend,
    notes = [],
    panels,
    smallestTextSize,
    ...facts
  } = drawing;
  await job.reportProgress(1);
  const parts = panels ?? [
    { bounds: getBoundingRect(content), subtitle: settings.subtitle ?? subtitle },
  ];
  const footerLines = layOutFooter(
    settings.showsLegend ? legend : [],
    notes,
    getTextWidth(parts[0].bounds),
    style,
  );
  const plans = parts.map(({ bounds }) =>
    panels
      ? planPanel(context, bounds)
      : planPoster(context, bounds, footerLines.length, smallestTextSize),
  );
  const { paper } = plans[0];
  const bounds = getBoundingRect(plans.map((plan) => plan.bounds));
  const backgrounds = plans.map((plan) =>
    createDecoration(plan.bounds, () => [{ type: 'rect', ...plan.bounds, fill: style.background }]),
  );
  const frames = plans.map((plan) =>
    createDecoration(plan.bounds, () =>
      settings.showsFrame ? drawFrame(plan.bounds, plan.unit, style) : [],
    ),
  );
  const texts = plans.flatMap((plan, index) => {
    const subtitles = [panels && settings.subtitle, parts[index].subtitle].filter(Boolean);
    return [
      ...createHeader(context, plan, title, subtitles.join(' · ')),
      ...createFooter(footerLines, plan),
    ];
  });
  await job.reportProgress(1);
  const items = await createItemElements(context, bounds);
  for (const element of backgrounds.concat(frames, texts, items)) element.isPosterPart = true;
  const elements = backgrounds.concat(frames, content, texts, items);
  const chart = { ...facts, title, bounds, background: style.background, elements, paper };

  if (paper.isTiled) {
    const { sheets, droppedCount } = await splitIntoSheets(bounds, elements, paper, job);
    // A frame with gaps where sheets were dropped would look broken.
    if (droppedCount > 0) frames[0].drawShapes = undefined;
    return { ...chart, sheets };
  }
  const sheets: Sheet[] = [];
  for (const [column, plan] of plans.entries()) {
    sheets.push({
      bounds: plan.bounds,
      row: 0,
      column,
      elements: panels
        ? elements.filter((element) => intersectsRect(element, plan.bounds))
        : elements,
    });
    if (job.shouldYield()) await job.reportProgress(1);
  }
  return { ...chart, sheets };
}
