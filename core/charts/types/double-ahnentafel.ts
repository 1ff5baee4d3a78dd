import { listAncestors, listCoupleAncestors } from '../../graph/ancestors';
import type { ChartDefinition } from '../chart';
import { countGenerations, describeExtent } from '../data/describe-extent';
import { loadLabels } from '../data/load-labels';
import { CardLayer } from '../draw/card-layer';
import { createFamilyLines } from '../draw/family-lines';
import { explainDashedLinks } from '../draw/legend-entries';
import { COLUMN_GAP, PedigreeColumns } from '../layout/pedigree-columns';

const ROW_GAP = 30;

export const doubleAhnentafelChart: ChartDefinition = {
  type: 'double-ahnentafel',
  defaultGenerations: 5,
  defaults: { showsEmptySlots: true },
  requiredOptions: ['rootPersonId', 'partnerId', 'generations'],
  otherOptions: ['line', 'showsEmptySlots'],
  personDisplay: 'cards',
  async drawChart(context) {
    const { reader, rootId, doc, settings, style, locale } = context;
    const graph = await reader.getGraph();
    const partner = settings.partnerId === rootId ? undefined : graph.getPerson(settings.partnerId);
    const traversal = { generations: doc.generations, line: settings.line };
    const ancestors = partner
      ? listCoupleAncestors(graph, [rootId, partner.id], traversal)
      : listAncestors(graph, rootId, traversal);
    const cards = new CardLayer(
      context,
      await loadLabels(
        context,
        ancestors.map(({ person }) => person.id),
      ),
      'narrow',
    );
    const columns = new PedigreeColumns(context, cards);
    const options = { lastGeneration: doc.generations, rowGap: ROW_GAP };
    const rootBox = columns.addPedigree(
      ancestors[0],
      { x: 0, y: 0 },
      { ...options, direction: partner ? 'left' : 'both' },
    );
    const partnerBox =
      partner &&
      columns.addPedigree(
        ancestors[1],
        { x: cards.size.width + COLUMN_GAP, y: 0 },
        { ...options, direction: 'right' },
      );
    const unions = partnerBox ? [{ partners: [rootBox, partnerBox], children: [] }] : [];
    return {
      elements: [...createFamilyLines(unions, style), ...columns.elements, ...cards.elements],
      subtitle: describeExtent(locale, countGenerations(ancestors), cards.personCount),
      legend: [...cards.getLegend(), ...explainDashedLinks(context, ancestors)],
    };
  },
};
