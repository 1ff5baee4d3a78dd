import { getSortDay } from '../../dates/day-range';
import { formatDate } from '../../dates/format-date';
import type { LifeEvent } from '../../model/event';
import { getEventDetails } from '../data/event-details';
import { createEventFilter, scanSelection } from '../data/selection';
import type { RichText } from '../document';
import type { CellGetters } from '../parts';
import type { ReportType } from '../report-type';
import { buildSortedTables, type ListItem } from './sorted-table';

interface EventItem extends ListItem {
  event: LifeEvent;
  names: RichText;
}

const CELLS: CellGetters<EventItem> = {
  date: ({ event }, { locale }) => formatDate(event.date, locale),
  event: ({ event }, { records, notes }) =>
    event.citations
      ? [records.getEventLabel(event), ...notes.citeEntries(event)]
      : records.getEventLabel(event),
  people: ({ names }) => names,
  place: ({ event }, { records }) => records.getPlace(event),
  details: ({ event }, context) => getEventDetails(context, event),
};

export const eventsList: ReportType = {
  personRole: 'filter',
  hasEventFilter: true,
  paramNames: ['includesSourceNotes'],
  partKind: 'columns',
  parts: Object.keys(CELLS),
  async buildContent(context, job) {
    const matchesEvent = createEventFilter(context);
    const items: EventItem[] = [];
    await scanSelection(context, job.createSubJob(0, 0.5), (record) => {
      const names = context.records.getOwnerNames(record);
      for (const event of record.events) {
        if (matchesEvent(event))
          items.push({ sortKey: getSortDay(event.date) ?? Infinity, event, names });
      }
    });
    return buildSortedTables(items, CELLS, context, job.createSubJob(0.5, 1));
  },
};
