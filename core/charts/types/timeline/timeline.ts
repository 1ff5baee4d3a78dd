import type { TreeGraph } from '../../../graph/tree-graph';
import { sortInSteps } from '../../../jobs/sort-in-steps';
import type { YearRange } from '../../../model/chart-doc';
import { measureText } from '../../../paper/measure-text';
import type { Shape } from '../../../paper/scene';
import { getRecord } from '../../../store/tree-reader';
import type { ChartContext, ChartDefinition, ChartElement } from '../../chart';
import { listScopePersons } from '../../data/lineage';
import { getLabel, loadAllLabels, loadLabels } from '../../data/load-labels';
import { getNameWordings, type PersonLabel } from '../../data/person-label';
import { createTextElement, fitLine, getLineHeight, placeLine } from '../../draw/text';
import { ColorScheme } from '../../style/color-scheme';
import { mixColors } from '../../style/colors';
import {
  ARROW_LENGTH,
  createBarLegend,
  drawChildMark,
  drawLifeBar,
  drawMarriageMark,
} from './life-bar';
import { drawLifeStory } from './life-story';
import { getLifespan, listFamilyEvents, type Lifespan } from './lifespan';
import { YearAxis } from './year-axis';

const NAME_WIDTH = 190;
const LABEL_GAP = 6;
const UNDATED_COLUMN_COUNT = 4;

function drawMarks(
  { style }: ChartContext,
  graph: TreeGraph,
  life: Lifespan,
  axis: YearAxis,
  y: number,
): Shape[] {
  return listFamilyEvents(graph, life.personId)
    .filter(({ year }) => year >= life.start && year <= life.end)
    .map(({ year, isMarriage }) =>
      (isMarriage ? drawMarriageMark : drawChildMark)({ x: axis.getX(year), y }, style),
    );
}

function createRow(
  context: ChartContext,
  graph: TreeGraph,
  axis: YearAxis,
  life: Lifespan,
  label: PersonLabel,
  y: number,
  fill: string,
): ChartElement {
  const { style, locale } = context;
  const name = fitLine(getNameWordings(label), style.nameFont, style.text, NAME_WIDTH);
  const years = {
    text: label.isHidden ? `${label.years} · ${locale.t('charts:hidden')}` : label.years,
    font: style.detailFont,
    fill: style.mutedText,
  };
  const nameEnd = axis.getX(life.start) - LABEL_GAP;
  const yearsStart = axis.getX(life.end) + LABEL_GAP + (life.isLiving ? ARROW_LENGTH : 0);
  const x = nameEnd - measureText(name.text, name.font);
  const height = getLineHeight(style.nameFont) + 3;
  return {
    x,
    y: y - height / 2,
    width: yearsStart + measureText(years.text, years.font) - x,
    height,
    overviewColor: fill,
    target: { kind: 'person', personId: label.id },
    drawShapes: () => [
      ...drawLifeBar(life, axis.getX, y, fill),
      ...drawMarks(context, graph, life, axis, y),
    ],
    drawDetails: () => [
      placeLine(name, { x: nameEnd, y }, 'end'),
      placeLine(years, { x: yearsStart, y }, 'start'),
    ],
  };
}

function listUndated(
  { style, locale }: ChartContext,
  labels: PersonLabel[],
  top: number,
): ChartElement[] {
  if (labels.length === 0) return [];
  const rowCount = Math.ceil(labels.length / UNDATED_COLUMN_COUNT);
  const font = { ...style.nameFont, bold: false };
  const height = getLineHeight(font) + 1;
  const heading = {
    text: locale.t('charts:timeline.undated'),
    font: style.getFont(10, { italic: true }),
    fill: style.mutedText,
  };
  const names = labels.map((label, index): ChartElement => {
    const [x, y] = [
      Math.floor(index / rowCount) * (NAME_WIDTH + LABEL_GAP),
      top + 12 + (index % rowCount) * (height + 1),
    ];
    const getWordings = (): string[] =>
      getNameWordings(label).map((name) =>
        label.isHidden ? `${name} · ${locale.t('charts:hidden')}` : name,
      );
    return {
      x,
      y,
      width: NAME_WIDTH,
      height,
      target: { kind: 'person', personId: label.id },
      drawDetails: () => [
        placeLine(
          fitLine(getWordings(), font, style.text, NAME_WIDTH),
          { x, y: y + height / 2 },
          'start',
        ),
      ],
    };
  });
  return [createTextElement(placeLine(heading, { x: 0, y: top }, 'start'))].concat(names);
}

export const timelineChart: ChartDefinition = {
  type: 'timeline',
  defaultGenerations: 4,
  defaults: { scope: 'ancestors' },
  requiredOptions: ['scope', 'rootPersonId', 'generations'],
  otherOptions: ['line', 'showsHistory'],
  personDisplay: 'bars',
  async drawChart(context) {
    const { reader, rootId, settings, style, locale, today, job } = context;
    const root = settings.scope === 'person' && (await getRecord(reader, 'person', rootId));
    if (root) return drawLifeStory(context, root);

    const graph = await reader.getGraph();
    const lineages = await listScopePersons(context);
    const labelJob = job.createSubJob(0, 0.7);
    const labels = await (lineages
      ? loadLabels(context, lineages.keys(), labelJob)
      : loadAllLabels(context, labelJob));
    const lives: Lifespan[] = [];
    const undated: PersonLabel[] = [];
    const years: YearRange = [Infinity, -Infinity];
    for (const label of labels.persons.values()) {
      const person = graph.getPerson(label.id);
      const life = person && getLifespan(graph, person, today);
      if (life) {
        lives.push(life);
        years[0] = Math.min(years[0], life.start);
        years[1] = Math.max(years[1], life.end);
      } else {
        undated.push(label);
      }
      if (job.shouldYield()) await job.reportProgress(0.7);
    }

    const colorScheme = new ColorScheme(context, labels.persons);
    const rowPitch = getLineHeight(style.nameFont) + (lives.length > 20 ? 7 : 14);
    const height = lives.length * rowPitch;
    const elements: ChartElement[] = [];
    if (lives.length > 0) {
      const axis = new YearAxis(years, height);
      elements.push(
        ...(settings.showsHistory ? axis.createHistoryBands(context) : []),
        ...axis.createRules(context),
      );
      const sortedLives = await sortInSteps(
        lives,
        (a, b) => a.start + a.solidStart - b.start - b.solidStart,
        job.createSubJob(0.7, 0.8),
      );
      for (const [index, life] of sortedLives.entries()) {
        const label = getLabel(labels, life.personId);
        const color = colorScheme.getColor(label, lineages?.get(label.id) ?? { generation: 1 });
        elements.push(
          createRow(
            context,
            graph,
            axis,
            life,
            label,
            (index + 0.5) * rowPitch,
            mixColors(style.background, color, 0.62),
          ),
        );
        if (job.shouldYield()) await job.reportProgress(0.8 + (0.2 * index) / lives.length);
      }
    }
    return {
      elements: elements.concat(listUndated(context, undated, height + 50)),
      subtitle: locale.t('charts:personCount', { count: labels.persons.size }),
      legend: lives.length > 0 ? [...colorScheme.getLegend(), ...createBarLegend(context)] : [],
    };
  },
};
