import { listDescendants } from '../../graph/descendants';
import type { ChartDefinition } from '../chart';
import { CrossReferences } from '../data/cross-references';
import { countGenerations, describeExtent } from '../data/describe-extent';
import { getDescendantLineage, listDescendantIds } from '../data/lineage';
import { loadLabels } from '../data/load-labels';
import { CardLayer } from '../draw/card-layer';
import { explainDashedLinks } from '../draw/legend-entries';
import { drawDescendantRows } from '../layout/descendant-rows';

export const descendantsChart: ChartDefinition = {
  type: 'descendants',
  defaultGenerations: 3,
  requiredOptions: ['rootPersonId', 'generations'],
  otherOptions: ['line'],
  personDisplay: 'cards',
  async drawChart(context) {
    const { reader, rootId, doc, settings, style, locale, job } = context;
    const descendants = listDescendants(await reader.getGraph(), rootId, {
      generations: doc.generations,
      line: settings.line,
    });
    const labels = await loadLabels(
      context,
      listDescendantIds(descendants),
      job.createSubJob(0, 0.7),
    );
    const cards = new CardLayer(context, labels, 'narrow');
    const references = new CrossReferences(descendants, locale.t);
    const { lines } = await drawDescendantRows(
      descendants,
      { cards, style, references, getLineage: getDescendantLineage },
      job.createSubJob(0.7, 1),
    );
    return {
      elements: lines.concat(cards.elements),
      subtitle: describeExtent(locale, countGenerations(descendants), cards.personCount),
      legend: [...cards.getLegend(), ...explainDashedLinks(context, descendants)],
    };
  },
};
