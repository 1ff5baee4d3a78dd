import { isLiving } from '../../../privacy/living';
import type { ChartDefinition, ChartElement } from '../../chart';
import { describeExtent } from '../../data/describe-extent';
import { listScopePersons } from '../../data/lineage';
import { getLabel, loadLabels } from '../../data/load-labels';
import { createLinkReferences } from '../../draw/link-references';
import { createTag } from '../../draw/text';
import { countOverlaps, createSpan } from '../../layout/lanes';
import { isDirectLink } from '../../layout/rows/assign-rows';
import { getX, type Block } from '../../layout/rows/blocks';
import { layOutRows } from '../../layout/rows/lay-out-rows';
import { SlotBoxes } from '../../layout/rows/slot-boxes';
import { ColorScheme } from '../../style/color-scheme';
import { createGenogramLegend } from './genogram-legend';
import { createPersonSymbol, getCellSize, getSymbolCenter } from './person-symbol';
import { selectFamily } from './select-family';
import { LANE_STEP, UNION_STEP, UnionLines } from './union-lines';

const GAPS = { partnerGap: 10, siblingGap: 6, familyGap: 22 };

/** Returns the space that the couple lines and sibling lines below `row` need. */
function getRowGap(row: Block[]): number {
  const levelCount = row.reduce((count, { unions }) => Math.max(count, unions.length), 1);
  const spans = row.flatMap(({ unions }) =>
    unions.map((union) =>
      createSpan(
        getX(union),
        union.links.map(({ child }) => getX(child)),
      ),
    ),
  );
  return 28 + levelCount * UNION_STEP + countOverlaps(spans) * LANE_STEP;
}

export const genogramChart: ChartDefinition = {
  type: 'genogram',
  defaultGenerations: 3,
  defaults: { descendantGenerations: 2, colorMode: 'sex', fields: [] },
  requiredOptions: ['rootPersonId', 'generations', 'descendantGenerations'],
  otherOptions: ['line', 'showsAuntsAndUncles'],
  personDisplay: 'labels',
  requiresLegend: true,
  async drawChart(context) {
    const { reader, settings, style, locale, today, job } = context;
    const graph = await reader.getGraph();
    const selection = selectFamily(graph, context);
    const labels = await loadLabels(context, selection.persons.keys(), job.createSubJob(0, 0.4));
    const records = await reader.getRecords('person', selection.persons.keys());
    const lineages = await listScopePersons(context);
    const cellSize = getCellSize(context);
    const groups = await layOutRows(
      selection,
      { ...GAPS, slotWidth: cellSize.width, keepsMenLeft: true, keepsBirthOrder: true },
      job.createSubJob(0.4, 0.8),
    );
    const rows = groups.flatMap((group) => group.rows);

    const colorScheme = new ColorScheme(context, labels.persons);
    const boxes = new SlotBoxes(cellSize);
    const symbols: ChartElement[] = [];
    let y = 0;
    for (const row of rows) {
      for (const block of row) {
        boxes.placeBlock(block, { x: 0, y }, (node, corner) => {
          const label = getLabel(labels, node.id);
          const colors = style.getBoxColors(
            colorScheme.getColor(label, {
              generation: block.row + 1,
              line: lineages?.get(node.id)?.line,
            }),
          );
          const record = records.get(node.id) ?? { events: [] };
          const symbol = createPersonSymbol(
            context,
            { node, record, label, colors, isDead: !isLiving(graph, node.id, today) },
            corner,
          );
          symbols.push(symbol);
          if (label.isHidden)
            symbols.push(
              createTag(
                locale.t('charts:hidden'),
                { x: symbol.x + symbol.width - 10, y: getSymbolCenter(symbol).y },
                style,
              ),
            );
          return symbol;
        });
      }
      y += cellSize.height + getRowGap(row);
      await job.reportProgress(0.8);
    }

    const lines = new UnionLines(
      context,
      boxes,
      await reader.getRecords('family', selection.families.keys()),
    );
    const unionRows = rows.map((row) => row.flatMap(({ unions }) => unions));
    for (const unions of unionRows) lines.addRow(unions);
    const cutUnions = unionRows.flat().flatMap((union) => {
      const children = union.links
        .filter((link) => !isDirectLink(link))
        .map(({ child, relation }) => ({ box: boxes.getBox(child), relation }));
      return children.length > 0
        ? {
            junction: lines.getJunction(union),
            parentBox: boxes.getBox(union.partners[0]),
            children,
          }
        : [];
    });
    const references = await createLinkReferences(
      cutUnions,
      { style, t: locale.t },
      job.createSubJob(0.9, 1),
    );
    return {
      elements: lines.elements.concat(
        boxes.createWaypointLines(rows.flat(), style),
        symbols,
        references,
      ),
      subtitle: describeExtent(locale, groups[0].rows.length, selection.persons.size),
      legend: [
        ...(settings.colorMode === 'sex' ? [] : colorScheme.getLegend()),
        ...createGenogramLegend(context),
      ],
      notes: [
        locale.t('charts:genogram.note'),
        ...(cutUnions.length > 0 ? [locale.t('charts:genogram.referenceNote')] : []),
      ],
    };
  },
};
