import upperFirst from 'lodash/upperFirst';
import {
  countYearsElapsed,
  getAnniversaries,
  type Anniversary,
} from '../../anniversaries/anniversary';
import { convertDayToGregorian } from '../../dates/day-range';
import { DATE_VOCABULARIES } from '../../dates/vocabulary';
import type { Job } from '../../jobs/job';
import { getPreferredEvent } from '../../model/event';
import { isLiving } from '../../privacy/living';
import { createEventFilter, scanSelection } from '../data/selection';
import type { CalendarEvent, RichText } from '../document';
import type { CellGetters } from '../parts';
import type { ReportContext, ReportType } from '../report-type';
import { toPlainText } from '../rich-text';
import { buildSortedTables, type ListItem } from './sorted-table';

interface AnniversaryItem extends ListItem {
  anniversary: Anniversary;
  names: RichText;
}

const CELLS: CellGetters<AnniversaryItem> = {
  day: ({ anniversary }) => anniversary.d,
  people: ({ names }) => names,
  event: ({ anniversary }, { records }) => records.getEventLabel(anniversary),
  year: ({ anniversary }) => anniversary.y,
  yearsAgo: ({ anniversary }, { today }) =>
    countYearsElapsed(anniversary, convertDayToGregorian(today).y),
};

/** Among the living, the wedding day of a dissolved marriage is not an anniversary. */
async function createStatusFilter(
  { reader, params, today }: ReportContext,
  job: Job,
): Promise<(anniversary: Anniversary) => boolean> {
  if (params.vitalStatus === 'all') return () => true;
  const graph = await reader.getGraph(job);
  return ({ personIds, ownerId }) => {
    const areAllLiving = personIds.every((id) => isLiving(graph, id, today));
    return params.vitalStatus === 'living'
      ? areAllLiving && !graph.families.get(ownerId)?.dissolved
      : !areAllLiving;
  };
}

function* listCalendarEvents(
  items: readonly AnniversaryItem[],
  { locale }: ReportContext,
): Generator<CalendarEvent> {
  for (const { anniversary, names } of items) {
    const { type, ownerId, y, m, d } = anniversary;
    const summary = locale.t(`reports:anniversaries.${type}`, {
      name: toPlainText(names),
      year: y,
    });
    yield { uid: `${ownerId}-${type}`, summary, month: m, day: d };
  }
}

export const anniversariesList: ReportType = {
  personRole: 'filter',
  hasEventFilter: true,
  paramNames: ['vitalStatus'],
  partKind: 'columns',
  parts: Object.keys(CELLS),
  async buildContent(context, job) {
    const matchesEvent = createEventFilter(context);
    const matchesStatus = await createStatusFilter(context, job.createSubJob(0, 0.1));
    const months = DATE_VOCABULARIES[context.locale.language].months.map(upperFirst);
    const items: AnniversaryItem[] = [];
    await scanSelection(context, job.createSubJob(0.1, 0.8), (record) => {
      for (const anniversary of getAnniversaries(record)) {
        const { type, y, m, d } = anniversary;
        if (!matchesEvent(getPreferredEvent(record, type)) || !matchesStatus(anniversary)) continue;
        const sortKey = (m * 100 + d) * 100_000 + y;
        items.push({
          anniversary,
          sortKey,
          group: months[m - 1],
          names: context.records.getOwnerNames(record),
        });
      }
    });
    const content = await buildSortedTables(items, CELLS, context, job.createSubJob(0.8, 1));
    return { ...content, listCalendarEvents: () => listCalendarEvents(items, context) };
  },
};
