import countBy from 'lodash/countBy';
import { UserError } from '../../../i18n/user-error';
import { findKinships, reverseKinship } from '../../../kinship/find-kinships';
import { formatKinship } from '../../../kinship/format-kinship';
import type { TreeGraph } from '../../../graph/tree-graph';

import type { Rect } from '../../../paper/scene';
import type { ChartContext, ChartDefinition, ChartElement } from '../../chart';
import { getLabel, loadLabels } from '../../data/load-labels';
import { getShortName } from '../../data/person-label';
import { CardLayer } from '../../draw/card-layer';
import { createFamilyLines } from '../../draw/family-lines';
import { explainDashedLinks } from '../../draw/legend-entries';
import type { Point } from '../../draw/paths';
import { createTextElement, getLineHeight, stackLines, wrapEvenly } from '../../draw/text';
import { packShelves } from '../../layout/pack-shelves';
import { isNonBirthLink, RouteGrid, type RouteCell } from './route-grid';

const COLUMN_GAP = 34;
const ROW_GAP = 26;
const ROUTE_GAP = 56;
const MIN_ROUTE_WIDTH = 340;
const MAX_SINGLE_ROW_COUNT = 3;

/** The first person's line is cool, the other's warm, and the common ancestors have the accent colour. */
function getLine({ column, isCommonAncestor }: RouteCell): { index: number } | undefined {
  return isCommonAncestor ? undefined : { index: [0, 2, 1, 3][column % 4] };
}

function drawRoute(
  context: ChartContext,
  graph: TreeGraph,
  cards: CardLayer,
  { cells, unions }: RouteGrid,
  origin: Point,
): ChartElement[] {
  const { rootId, settings, style } = context;
  const { width, height } = cards.size;
  const boxes = cells.map((cell): Rect => {
    const { personId, column, row } = cell;
    const [x, y] = [origin.x + column * (width + COLUMN_GAP), origin.y + row * (height + ROW_GAP)];
    if (!personId) return { x: x + width / 2, y, width: 0, height };
    const isEmphasized = personId === rootId || personId === settings.otherPersonId;
    const familyId = graph.getPartnerFamilies(personId)[0]?.id;
    return cards.addCard({
      personId,
      x,
      y,
      familyId,
      isEmphasized,
      lineage: { generation: row + 1, line: getLine(cell) },
    });
  });
  const getBox = (cell: RouteCell): Rect => boxes[cells.indexOf(cell)];
  return unions.flatMap(({ partners, children }) => {
    const placedChildren = children.map((child) => ({
      box: getBox(child),
      isDashed: isNonBirthLink(graph, partners, child),
    }));
    return createFamilyLines([{ partners: partners.map(getBox), children: placedChildren }], style);
  });
}

export const relationshipChart: ChartDefinition = {
  type: 'relationship',
  defaultGenerations: 1,
  requiredOptions: ['rootPersonId', 'otherPersonId'],
  otherOptions: ['routeCount'],
  personDisplay: 'cards',
  async drawChart(context) {
    const { reader, rootId, settings, style, locale, cache } = context;
    const { t, language } = locale;
    const graph = await reader.getGraph();
    const otherId = graph.getPerson(settings.otherPersonId)?.id;
    if (!otherId) throw new UserError('charts:errors.otherPersonMissing');
    const kinships = await cache.getValue('kinships', [rootId, otherId], async () =>
      findKinships(graph, rootId, otherId),
    );
    const grids =
      kinships.length > 0
        ? kinships.slice(0, settings.routeCount).map((kinship) => new RouteGrid(rootId, kinship))
        : [rootId, otherId].map((id) => new RouteGrid(id, { steps: [] }));
    const labels = await loadLabels(
      context,
      grids.flatMap(({ cells }) => cells.flatMap(({ personId }) => personId ?? [])),
    );
    const cards = new CardLayer(context, labels, 'wide');
    const [name, otherName] = [rootId, otherId].map((id) => getShortName(getLabel(labels, id)));
    const font = style.getFont(11, { italic: true });

    const routes = grids.map((grid, index) => {
      const kinship = kinships[index];
      const sentences = kinship?.steps.length
        ? [
            t('charts:relationship.sentence', {
              name: otherName,
              otherName: name,
              term: formatKinship(kinship, language),
            }),
            t('charts:relationship.sentence', {
              name,
              otherName,
              term: formatKinship(reverseKinship(graph, kinship), language),
            }),
          ]
        : [];
      const gridWidth =
        Math.max(...grid.cells.map(({ column }) => column + 1)) * (cards.size.width + COLUMN_GAP) -
        COLUMN_GAP;
      const gridHeight =
        Math.max(...grid.cells.map(({ row }) => row + 1)) * (cards.size.height + ROW_GAP) - ROW_GAP;
      const width = Math.max(gridWidth, MIN_ROUTE_WIDTH);
      const caption = sentences.flatMap((sentence) => wrapEvenly(sentence, font, width));
      const captionHeight = caption.length * getLineHeight(font) + 1.5 * ROW_GAP;
      return { grid, gridWidth, caption, captionHeight, width, height: gridHeight + captionHeight };
    });
    const elements = packShelves(
      routes,
      ROUTE_GAP,
      routes.length <= MAX_SINGLE_ROW_COUNT ? Infinity : undefined,
    ).flatMap(({ x, y }, index) => {
      const { grid, gridWidth, caption, captionHeight, width, height } = routes[index];
      const lines = caption.map((text) => ({ text, font, fill: style.text }));
      return [
        ...drawRoute(context, graph, cards, grid, { x: x + (width - gridWidth) / 2, y }),
        ...stackLines(lines, { x: x + width / 2, y: y + height - captionHeight / 2 }).map(
          createTextElement,
        ),
      ];
    });
    const termCounts = countBy(kinships.slice(settings.routeCount), (kinship) =>
      formatKinship(kinship, language),
    );
    const terms = Object.entries(termCounts)
      .map(([term, count]) => (count > 1 ? `${term} (${count}×)` : term))
      .join('; ');
    return {
      elements: elements.concat(cards.elements),
      notes: terms
        ? [t('charts:relationship.furtherRoutes', { name: otherName, otherName: name, terms })]
        : [],
      subtitle:
        kinships.length > 0
          ? t('charts:relationship.routeCount', { count: kinships.length })
          : t('charts:relationship.none'),
      legend: [
        ...cards.getLegend(),
        ...explainDashedLinks(
          context,
          kinships.flatMap(({ steps }) => steps.filter((step) => step.type === 'lineage')),
        ),
      ],
    };
  },
};
