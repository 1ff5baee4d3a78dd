import { formatAge, getAgeFromRanges } from '../../dates/age';
import { getDayRange, getSortDay } from '../../dates/day-range';
import { formatDate } from '../../dates/format-date';
import type { TreeGraph } from '../../graph/tree-graph';
import { getPreferredEvent, type LifeEvent } from '../../model/event';
import { getPartnerIds, type Family } from '../../model/family';
import { getDivorce, measureMarriage } from '../data/marriage-length';
import { createEventFilter, scanSelection } from '../data/selection';
import type { CellGetters } from '../parts';
import type { ReportContext, ReportType } from '../report-type';
import { buildSortedTables, type ListItem } from './sorted-table';

interface MarriageItem extends ListItem {
  family: Family;
  marriage?: LifeEvent;
  graph: TreeGraph;
}

function formatPartnerAges(
  { family, marriage, graph }: MarriageItem,
  { locale }: ReportContext,
): string {
  const ages = getPartnerIds(family)
    .flatMap((id) => graph.getPerson(id) ?? [])
    .map(({ birth }) => formatAge(getAgeFromRanges(birth, getDayRange(marriage?.date)), locale.t));
  return ages.some(Boolean) ? ages.map((age) => age || '?').join(' & ') : '';
}

const CELLS: CellGetters<MarriageItem> = {
  couple: ({ family }, { records }) => records.getOwnerNames(family),
  date: ({ marriage }, { locale }) => formatDate(marriage?.date, locale),
  place: ({ marriage }, { records }) => records.getPlace(marriage),
  ages: formatPartnerAges,
  yearsMarried: ({ family, graph }, { today, locale }) =>
    formatAge(measureMarriage(graph, family, today).length, locale.t),
  divorce: ({ family }, { locale }) => formatDate(getDivorce(family)?.date, locale),
  childCount: ({ family, graph }) =>
    family.children.filter(({ childId }) => graph.persons.has(childId)).length,
  sources: ({ family, marriage }, { notes }) => notes.citeEntries(family, marriage),
};

export const marriagesList: ReportType = {
  personRole: 'filter',
  hasEventFilter: true,
  paramNames: [],
  partKind: 'columns',
  parts: Object.keys(CELLS),
  optionalParts: ['divorce', 'sources'],
  async buildContent(context, job) {
    const graph = await context.reader.getGraph(job.createSubJob(0, 0.2));
    const matchesEvent = createEventFilter(context);
    const items: MarriageItem[] = [];
    await scanSelection(context, job.createSubJob(0.2, 0.8), (family) => {
      if (family.kind !== 'family' || !getPartnerIds(family).some((id) => graph.persons.has(id)))
        return;
      const marriage = getPreferredEvent(family, 'marriage');
      if ((marriage || family.type === 'married') && matchesEvent(marriage))
        items.push({ sortKey: getSortDay(marriage?.date) ?? Infinity, family, marriage, graph });
    });
    return buildSortedTables(items, CELLS, context, job.createSubJob(0.8, 1));
  },
};
