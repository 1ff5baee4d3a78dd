import { listAncestors, type Ancestor } from '../../graph/ancestors';
import type { ChartContext, ChartDefinition, ChartPanel } from '../chart';
import { countGenerations, describeExtent } from '../data/describe-extent';
import { loadLabels } from '../data/load-labels';
import { CardLayer } from '../draw/card-layer';
import { explainDashedLinks } from '../draw/legend-entries';
import { COLUMN_GAP, PedigreeColumns, type PedigreeOptions } from '../layout/pedigree-columns';
import { getPanelPitch } from '../poster/plan-poster';

const ROW_GAP = 14;

/** One sheet of a pedigree. Each but the first continues from the last column of `parentIndex`. */
interface Continuation {
  root: Ancestor;
  parentIndex?: number;
}

/** `auto` prefers 4 when that needs no more levels of continuation, as it leaves fuller sheets. */
function getGenerationsPerSheet({ settings }: ChartContext, generationCount: number): number {
  if (settings.generationsPerSheet === 'all') return generationCount;
  if (settings.generationsPerSheet !== 'auto') return settings.generationsPerSheet;
  const countLevels = (perSheet: number): number =>
    Math.ceil((generationCount - 1) / (perSheet - 1));
  return countLevels(4) === countLevels(5) ? 4 : 5;
}

function listContinuations(ancestors: Ancestor[], perSheet: number): Continuation[] {
  const roots = ancestors.filter(
    ({ generation, parents }) => (generation - 1) % (perSheet - 1) === 0 && parents.length > 0,
  );
  return roots.map((root) => {
    let previousRoot = root.child;
    while (previousRoot && !roots.includes(previousRoot)) previousRoot = previousRoot.child;
    return { root, parentIndex: previousRoot && roots.indexOf(previousRoot) };
  });
}

function drawPanels(
  context: ChartContext,
  columns: PedigreeColumns,
  cards: CardLayer,
  ancestors: Ancestor[],
  perSheet: number,
): ChartPanel[] {
  const { t } = context.locale;
  const continuations = listContinuations(ancestors, perSheet);
  const getOptions = (root: Ancestor): PedigreeOptions => ({
    direction: 'right',
    rowGap: ROW_GAP,
    lastGeneration: Math.min(context.doc.generations, root.generation + perSheet - 1),
    getContinuation: (ancestor) =>
      t('charts:continuedOn', {
        number: continuations.findIndex((other) => other.root === ancestor) + 1,
      }),
  });
  const extents = continuations.map(({ root }) => columns.measurePedigree(root, getOptions(root)));
  const size = {
    width: perSheet * (cards.size.width + COLUMN_GAP) - COLUMN_GAP,
    height: Math.max(...extents.map(({ low, high }) => high - low)),
  };
  const pitch = getPanelPitch(context, size);
  const columnCount = Math.ceil(Math.sqrt(continuations.length));
  return continuations.map(({ root, parentIndex }, index) => {
    const bounds = {
      x: (index % columnCount) * pitch.width,
      y: Math.floor(index / columnCount) * pitch.height,
      ...size,
    };
    const { low, high } = extents[index];
    columns.addPedigree(
      root,
      { x: bounds.x, y: bounds.y + (size.height - low - high) / 2 },
      getOptions(root),
    );
    const numbers = { number: index + 1, total: continuations.length };
    const subtitle =
      parentIndex === undefined
        ? t('charts:firstChart', numbers)
        : t('charts:continuedFrom', { ...numbers, previous: parentIndex + 1 });
    return { bounds, subtitle };
  });
}

export const ahnentafelChart: ChartDefinition = {
  type: 'ahnentafel',
  defaultGenerations: 4,
  defaults: { fields: ['birth', 'marriage', 'death', 'places'], showsEmptySlots: true },
  requiredOptions: ['rootPersonId', 'generations'],
  otherOptions: ['line', 'generationsPerSheet', 'showsEmptySlots'],
  personDisplay: 'cards',
  async drawChart(context) {
    const { reader, rootId, doc, settings, locale } = context;
    const ancestors = listAncestors(await reader.getGraph(), rootId, {
      generations: doc.generations,
      line: settings.line,
    });
    const cards = new CardLayer(
      context,
      await loadLabels(
        context,
        ancestors.map(({ person }) => person.id),
      ),
      'wide',
    );
    const columns = new PedigreeColumns(context, cards);
    const generationCount = countGenerations(ancestors);
    const perSheet = getGenerationsPerSheet(context, generationCount);
    const panels =
      generationCount > perSheet
        ? drawPanels(context, columns, cards, ancestors, perSheet)
        : undefined;
    if (!panels)
      columns.addPedigree(
        ancestors[0],
        { x: 0, y: 0 },
        { direction: 'right', rowGap: ROW_GAP, lastGeneration: doc.generations },
      );
    return {
      elements: [...columns.elements, ...cards.elements],
      subtitle: describeExtent(locale, generationCount, cards.personCount),
      legend: [...cards.getLegend(), ...explainDashedLinks(context, ancestors)],
      panels,
    };
  },
};
