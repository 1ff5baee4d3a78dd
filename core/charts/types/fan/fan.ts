import range from 'lodash/range';
import { listAncestors, type Ancestor } from '../../../graph/ancestors';
import type { Paint } from '../../../paper/scene';
import type { ChartContext, ChartDefinition, ChartElement } from '../../chart';
import { countGenerations, describeExtent } from '../../data/describe-extent';
import { getAncestorLineage } from '../../data/lineage';
import { getLabel, loadLabels, type ChartLabels } from '../../data/load-labels';
import { explainDashedLinks } from '../../draw/legend-entries';
import { createCenteredRect, NON_BIRTH_DASH } from '../../draw/paths';
import { countDetailLines, listDetails } from '../../draw/person-text';
import { getLineHeight, stackLines } from '../../draw/text';
import { getTextColors, type ChartStyle } from '../../style/chart-style';
import { ColorScheme } from '../../style/color-scheme';
import { mixColors } from '../../style/colors';
import {
  buildWedgePath,
  createRings,
  getInscribedBox,
  getWedge,
  getWedgeBounds,
  isInWedge,
  type Wedge,
} from './fan-geometry';
import { drawWedgeText, fitFanLines, type FanText } from './fan-text';

/** Each further ring doubles the number of wedges. */
const MAX_GENERATIONS = 12;
const ORIGIN = { x: 0, y: 0 };

/** Colours are strongest near the centre and fade toward the rim. */
function getWedgePaint(
  style: ChartStyle,
  color: string,
  { generation, relation = 'birth' }: Ancestor,
): Paint & { fill: string } {
  const strength = 1 + 1.6 * 0.68 ** Math.abs(generation - 2);
  const fill = mixColors(style.surface, color, Math.min(1, style.tint * strength));
  if (relation !== 'birth')
    return { fill, stroke: style.line, strokeWidth: 1.2, dash: NON_BIRTH_DASH };
  return style.outlineWidth > 0
    ? { fill, stroke: color, strokeWidth: style.outlineWidth * 0.7 }
    : { fill, stroke: style.background, strokeWidth: 1.5 };
}

function createText(
  { settings, style, locale }: ChartContext,
  labels: ChartLabels,
  ancestor: Ancestor,
  isReferenced: boolean,
  fill: string,
): FanText {
  const label = getLabel(labels, ancestor.person.id);
  const details = listDetails(
    label,
    settings.fields,
    labels.marriages.get((ancestor.family ?? ancestor.rootUnion)?.id ?? ''),
  );
  if (ancestor.repeatOf && !settings.expandsRepeats)
    details.unshift([locale.t('charts:seeNumber', { number: ancestor.repeatOf.number })]);
  if (label.isHidden) details.unshift([locale.t('charts:hidden')]);
  if (isReferenced) {
    const numberText = locale.t('charts:number', { number: ancestor.number });
    details[0] = [...(details[0] ?? []).map((wording) => `${numberText} · ${wording}`), numberText];
  }
  return { label, details, style, colors: getTextColors(style.text, fill) };
}

function createCenterElement(
  personId: string,
  radius: number,
  paint: Paint,
  getText: () => FanText,
): ChartElement {
  return {
    ...createCenteredRect(ORIGIN, 2 * radius),
    target: { kind: 'person', personId, box: createCenteredRect(ORIGIN, radius * 1.4) },
    containsPoint: ({ x, y }) => Math.hypot(x, y) <= radius,
    drawShapes: () => [{ type: 'circle', ...ORIGIN, radius, ...paint }],
    drawDetails: () =>
      stackLines(fitFanLines(getText(), radius * 1.62, radius * 1.1, 1.45), ORIGIN),
  };
}

function createWedgeElement(wedge: Wedge, paint: Paint): ChartElement {
  return {
    ...getWedgeBounds(wedge),
    drawShapes: () => [{ type: 'path', d: buildWedgePath(wedge), ...paint }],
  };
}

export const fanChart: ChartDefinition = {
  type: 'fan',
  defaultGenerations: 6,
  requiredOptions: ['rootPersonId', 'generations'],
  otherOptions: ['sweep', 'line', 'showsEmptySlots', 'expandsRepeats'],
  personDisplay: 'labels',
  async drawChart(context) {
    const { reader, rootId, doc, settings, style, locale } = context;
    const { line, expandsRepeats, fields } = settings;
    const generations = Math.min(doc.generations, MAX_GENERATIONS);
    const ancestors = listAncestors(await reader.getGraph(), rootId, {
      generations,
      line,
      expandsRepeats,
      omitsAdditionalParents: true,
    });
    const labels = await loadLabels(
      context,
      ancestors.map(({ person }) => person.id),
    );
    const colorScheme = new ColorScheme(context, labels.persons);
    const sweep = (settings.sweep * Math.PI) / 180;
    const generationCount = settings.showsEmptySlots ? generations : countGenerations(ancestors);
    const nameHeight = getLineHeight(style.nameFont);
    const arcDepth =
      26 + 2 * nameHeight + countDetailLines(fields) * getLineHeight(style.detailFont);
    const centerRadius = arcDepth * 1.15;
    const rings = createRings(generationCount - 1, sweep, centerRadius, {
      arc: arcDepth,
      radial: nameHeight * (fields.length > 1 ? 10.5 : 8.2),
    });
    const referenced = new Set(expandsRepeats ? [] : ancestors.map(({ repeatOf }) => repeatOf));

    const personElements = ancestors.map((ancestor): ChartElement => {
      const personId = ancestor.person.id;
      const paint = getWedgePaint(
        style,
        colorScheme.getColor(getLabel(labels, personId), getAncestorLineage(ancestor)),
        ancestor,
      );
      const getText = (): FanText =>
        createText(context, labels, ancestor, referenced.has(ancestor), paint.fill);
      if (ancestor.number === 1) return createCenterElement(personId, centerRadius, paint, getText);
      const wedge = getWedge(ancestor.number, rings, sweep);
      return {
        ...createWedgeElement(wedge, paint),
        target: { kind: 'person', personId, box: getInscribedBox(wedge) },
        containsPoint: (point) => isInWedge(wedge, point),
        drawDetails: () => drawWedgeText(wedge, getText()),
      };
    });
    const takenNumbers = new Set(ancestors.map(({ number }) => number));
    const emptyPaint = {
      fill: mixColors(style.background, style.surface, 0.5),
      stroke: style.faintLine,
      strokeWidth: 0.5,
    };
    const emptyElements = range(2, 2 ** generationCount, 1)
      .filter((number) => !takenNumbers.has(number))
      .map((number) => createWedgeElement(getWedge(number, rings, sweep), emptyPaint));
    return {
      elements: emptyElements.concat(personElements),
      subtitle: describeExtent(locale, countGenerations(ancestors), labels.persons.size),
      legend: [...colorScheme.getLegend(), ...explainDashedLinks(context, ancestors)],
      smallestTextSize: Math.min(
        ...rings.map(({ innerRadius }, index) => (0.8 * innerRadius * sweep) / 2 ** (index + 1)),
      ),
    };
  },
};
