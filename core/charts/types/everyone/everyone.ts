import sortBy from 'lodash/sortBy';
import type { Job } from '../../../jobs/job';
import { getBoundingRect } from '../../../paper/geometry';
import { foldText } from '../../../text/fold';
import type { ChartContext, ChartDefinition, ChartElement } from '../../chart';
import { describeExtent } from '../../data/describe-extent';
import { getLabel, loadAllLabels } from '../../data/load-labels';
import { CardLayer } from '../../draw/card-layer';
import { createFamilyLines, getJunction, type PlacedUnion } from '../../draw/family-lines';
import { explainDashedLinks } from '../../draw/legend-entries';
import { createLinkReferences, type CutUnion } from '../../draw/link-references';
import { inflateRect } from '../../draw/paths';
import { getBracketLevel, type Block, type Link } from '../../layout/rows/blocks';
import { layOutRows, type RowGroup } from '../../layout/rows/lay-out-rows';
import { SlotBoxes } from '../../layout/rows/slot-boxes';
import { Grid } from './grid';
import { createNameIndex, type IndexEntry } from './name-index';
import { isDrawnLink, placeGroups, type PlacedRow } from './place-groups';

const GRID_MARGIN = 28;
const GAPS = { partnerGap: 9, siblingGap: 7, familyGap: 16 };

/** One drawing of a larger group would be mostly empty space and long lines. */
const SPLIT_SIZES = { maxGroupSize: 150, minPartSize: 28 };

function getGeneration({ row, rowBeforeSplit }: Block): number {
  return (rowBeforeSplit ?? row) + 1;
}

/** Orders the parts of split groups by their first generation. Whole groups follow them in their given order. */
function sortOldestFirst(groups: RowGroup[]): RowGroup[] {
  return sortBy(groups, ({ rows }) => rows[0][0].rowBeforeSplit ?? Infinity);
}

/** Adds a card for each person. A line is a couple without parents and all who are placed below them. */
async function addCards(rows: PlacedRow[], cards: CardLayer, job: Job): Promise<SlotBoxes> {
  const boxes = new SlotBoxes(cards.size);
  const lineIndexes = new Map<Block | undefined, number>();
  let lineCount = 0;
  for (const [rowIndex, row] of rows.entries()) {
    for (const block of row.blocks) {
      const index = lineIndexes.get(block.primaryLink?.union.block) ?? lineCount++;
      lineIndexes.set(block, index);
      const lineage = { generation: getGeneration(block), line: { index } };
      boxes.placeBlock(block, row, (person, { x, y }, slot) => {
        const familyId = block.unions.find(({ partners }) => partners[1] === slot)?.family.id;
        return cards.addCard({ personId: person.id, x, y, lineage, familyId });
      });
      if (job.shouldYield()) await job.reportProgress(rowIndex / rows.length);
    }
  }
  return boxes;
}

async function drawLines(
  { style }: ChartContext,
  rows: PlacedRow[],
  boxes: SlotBoxes,
  job: Job,
): Promise<{ lines: ChartElement[]; cutUnions: CutUnion[]; nonBirthLinks: Link[] }> {
  const lines: ChartElement[] = [];
  const cutUnions: CutUnion[] = [];
  const nonBirthLinks: Link[] = [];
  for (const [rowIndex, { blocks }] of rows.entries()) {
    const placedUnions = blocks
      .flatMap(({ unions }) => unions)
      .map((rowUnion) => {
        const { partners, links } = rowUnion;
        nonBirthLinks.push(...links.filter(({ relation }) => relation !== 'birth'));
        const union: PlacedUnion = {
          partners: partners.map((slot) => boxes.getBox(slot)),
          bracketLevel: getBracketLevel(rowUnion),
          children: links.filter(isDrawnLink).map(({ child, relation }) => ({
            box: boxes.getBox(child),
            isDashed: relation !== 'birth',
          })),
        };
        const children = links
          .filter((link) => !isDrawnLink(link))
          .map(({ child, relation }) => ({ box: boxes.getBox(child), relation }));
        if (children.length > 0)
          cutUnions.push({ junction: getJunction(union), parentBox: union.partners[0], children });
        return union;
      });
    lines.push(
      ...createFamilyLines(placedUnions, style),
      ...boxes.createWaypointLines(blocks, style),
    );
    if (job.shouldYield()) await job.reportProgress(rowIndex / rows.length);
  }
  return { lines, cutUnions, nonBirthLinks };
}

export const everyoneChart: ChartDefinition = {
  type: 'everyone',
  defaultGenerations: 1,
  requiredOptions: [],
  otherOptions: [],
  personDisplay: 'cards',
  async drawChart(context) {
    const { reader, style, locale, cache, job } = context;
    const graph = await reader.getGraph();
    const labels = await loadAllLabels(context, job.createSubJob(0, 0.4));
    const cards = new CardLayer(context, labels, 'compact');
    const rowOptions = { slotWidth: cards.size.width, ...GAPS, split: SPLIT_SIZES };
    const groups = await cache.getValue('rows', [rowOptions], () =>
      layOutRows(graph, rowOptions, job.createSubJob(0.4, 0.7)),
    );
    const rows = await placeGroups(
      sortOldestFirst(groups),
      cards.size.height,
      job.createSubJob(0.7, 0.75),
    );
    const boxes = await addCards(rows, cards, job.createSubJob(0.75, 0.8));
    const { lines, cutUnions, nonBirthLinks } = await drawLines(
      context,
      rows,
      boxes,
      job.createSubJob(0.8, 0.9),
    );

    const grid = new Grid(inflateRect(getBoundingRect(lines.concat(cards.elements)), GRID_MARGIN));
    const references = await createLinkReferences(
      cutUnions,
      { style, t: locale.t, locateBox: (box) => grid.locateBox(box) },
      job.createSubJob(0.9, 0.93),
    );
    const entries: IndexEntry[] = [];
    for (const [{ person }, box] of boxes.bySlot) {
      if (!person) continue;
      const label = getLabel(labels, person.id);
      entries.push({
        label,
        square: grid.locateBox(box),
        sortKey: foldText(`${label.surname}  ${label.given}`.trim()),
      });
      if (job.shouldYield()) await job.reportProgress(0.93);
    }
    const index = await createNameIndex(context, entries, grid.bounds, job.createSubJob(0.95, 1));
    return {
      elements: grid.createElements(style).concat(lines, cards.elements, references, index),
      subtitle: describeExtent(
        locale,
        rows
          .flatMap(({ blocks }) => blocks)
          .reduce((count, block) => Math.max(count, getGeneration(block)), 0),
        entries.length,
      ),
      legend: [...cards.getLegend(), ...explainDashedLinks(context, nonBirthLinks)],
      notes: cutUnions.length > 0 ? [locale.t('charts:everyone.referenceNote')] : [],
    };
  },
};
