import { listAncestors } from '../../../graph/ancestors';
import { listDescendants, type Descendant } from '../../../graph/descendants';
import type { ChartDefinition } from '../../chart';
import { CrossReferences } from '../../data/cross-references';
import { countGenerations, describeExtent } from '../../data/describe-extent';
import { DESCENDANTS_LINE, listDescendantIds } from '../../data/lineage';
import { loadLabels } from '../../data/load-labels';
import { CardLayer } from '../../draw/card-layer';
import { createFamilyLines } from '../../draw/family-lines';
import { explainDashedLinks } from '../../draw/legend-entries';
import { drawDescendantRows } from '../../layout/descendant-rows';
import type { Lineage } from '../../style/color-scheme';
import { drawAncestorRows } from './ancestor-rows';
import { drawSiblings, listSiblingGroups } from './siblings';

function getLineage({ generation, parent }: Descendant): Lineage {
  return { generation, line: parent && DESCENDANTS_LINE };
}

export const hourglassChart: ChartDefinition = {
  type: 'hourglass',
  defaultGenerations: 3,
  requiredOptions: ['rootPersonId', 'generations', 'descendantGenerations'],
  otherOptions: ['line', 'showsSiblings'],
  personDisplay: 'cards',
  async drawChart(context) {
    const { reader, rootId, doc, settings, style, locale, job } = context;
    const { line, descendantGenerations = doc.generations } = settings;
    const graph = await reader.getGraph();
    const ancestors = listAncestors(graph, rootId, { generations: doc.generations, line });
    const descendants = listDescendants(graph, rootId, {
      generations: descendantGenerations,
      line,
    });
    const siblingGroups = settings.showsSiblings
      ? listSiblingGroups(graph, ancestors[0], line)
      : [];
    const siblings = siblingGroups.flatMap(({ left, right }) => [...left, ...right]);
    const personIds = [
      ...[...ancestors, ...siblings].map(({ person }) => person.id),
      ...siblingGroups.flatMap(({ otherParent }) => otherParent?.id ?? []),
      ...listDescendantIds(descendants),
    ];
    const cards = new CardLayer(
      context,
      await loadLabels(context, personIds, job.createSubJob(0, 0.7)),
      'narrow',
    );
    const references = new CrossReferences([...ancestors, ...descendants], locale.t);
    const { lines, rootBoxes } = await drawDescendantRows(
      descendants,
      { cards, style, references, getLineage },
      job.createSubJob(0.7, 1),
    );
    const ancestorRows = drawAncestorRows(ancestors[0], rootBoxes[0], cards, references);
    drawSiblings(siblingGroups, ancestors[0], rootBoxes, ancestorRows, cards);
    return {
      elements: [
        ...lines,
        ...ancestorRows.unionsByRow.flatMap((unions) => createFamilyLines(unions, style)),
        ...cards.elements,
      ],
      subtitle: describeExtent(
        locale,
        countGenerations(ancestors) + countGenerations(descendants) - 1,
        cards.personCount,
      ),
      legend: [
        ...cards.getLegend(),
        ...explainDashedLinks(context, [...ancestors, ...siblings, ...descendants]),
      ],
    };
  },
};
