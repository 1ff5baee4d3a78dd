import compact from 'lodash/compact';
import flatten from 'lodash/flatten';
import { getSortDay } from '../../../dates/day-range';
import { formatDate } from '../../../dates/format-date';
import type { Translate } from '../../../i18n/locale';
import type { Job } from '../../../jobs/job';
import { forEachInJob, mapInJob, sortInJob } from '../../../jobs/job-collections';
import type { LifeEvent } from '../../../model/event';
import { getPartnerIds } from '../../../model/family';
import { locatePlaces, type PlacePosition } from '../../../places/locate-places';
import { foldText } from '../../../text/fold';
import { createEventFilter, scanSelection } from '../../data/selection';
import {
  createParagraph,
  createSection,
  createTable,
  type Block,
  type RichText,
  type Row,
} from '../../document';
import { createColumns } from '../../parts';
import type { ReportContext, ReportType } from '../../report-type';
import { toPlainText } from '../../rich-text';
import { MarkerMap, type Marker } from './map-scene';

interface MapEvent {
  sortKey: number;
  event: LifeEvent;
  placeId: string;
  personIds: string[];
  names: RichText;
}

/** Returns the selected events that have a place, in date order. */
async function listMapEvents(context: ReportContext, job: Job): Promise<MapEvent[]> {
  const { records } = context;
  const matchesEvent = createEventFilter(context);
  const mapEvents: MapEvent[] = [];
  await scanSelection(context, job.createSubJob(0, 0.8), (record) => {
    const personIds = record.kind === 'person' ? [record.id] : getPartnerIds(record);
    const names = records.getOwnerNames(record);
    for (const event of record.events) {
      const { placeId, date } = event;
      if (placeId && records.places.has(placeId) && matchesEvent(event))
        mapEvents.push({ sortKey: getSortDay(date) ?? Infinity, event, placeId, personIds, names });
    }
  });
  return sortInJob(mapEvents, job.createSubJob(0.8, 1));
}

async function buildUnplottedRows(
  { records }: ReportContext,
  eventCounts: [placeId: string, count: number][],
  job: Job,
): Promise<Row[]> {
  const rows = await mapInJob(eventCounts, job, ([placeId, count]) => {
    const place = records.getPlace({ placeId });
    return {
      sortKey: foldText(toPlainText(place)),
      cells: [place, count],
      link: { type: 'place', placeId } as const,
    };
  });
  return sortInJob(rows, job);
}

function describeMap(positions: PlacePosition[], placeCount: number, t: Translate): string {
  const counts = {
    basis: positions.length,
    approximate: positions.filter(
      ({ precision }) => precision === 'region' || precision === 'country',
    ).length,
    omitted: placeCount - positions.length,
  };
  return Object.entries(counts)
    .flatMap(([key, count]) => (count > 0 ? t(`reports:map.${key}`, { count }) : []))
    .join(' ');
}

export const mapReport: ReportType = {
  personRole: 'filter',
  hasEventFilter: true,
  paramNames: ['includesRoutes'],
  partKind: 'sections',
  parts: ['map', 'key', 'unplotted'],
  async buildContent(context, job) {
    const { records, params, parts, geoData, locale } = context;
    const { t } = locale;
    const mapEvents = await listMapEvents(context, job.createSubJob(0, 0.5));
    const eventCounts = new Map<string, number>();
    await forEachInJob(mapEvents, job.createSubJob(0.5, 0.5), ({ placeId }) =>
      eventCounts.set(placeId, (eventCounts.get(placeId) ?? 0) + 1),
    );
    const places = [...eventCounts.keys()].flatMap((id) => records.places.get(id) ?? []);
    const positions = await locatePlaces(places, geoData, job.createSubJob(0.5, 0.7));
    const map = new MarkerMap(Array.from(positions.values(), ({ coordinates }) => coordinates));

    const rowsByMarker: Row[][] = [];
    const lastMarkers = new Map<string, Marker>();
    await forEachInJob(
      mapEvents,
      job.createSubJob(0.7, 0.9),
      ({ sortKey, event, placeId, personIds, names }) => {
        const position = positions.get(placeId);
        if (!position) return;
        const marker = map.getMarker(position.coordinates);
        const cells = [
          marker.number,
          records.getPlace(event),
          formatDate(event.date, locale),
          records.getEventLabel(event),
          names,
        ];
        (rowsByMarker[marker.number] ??= []).push({ cells });
        if (!params.includesRoutes || sortKey === Infinity) return;
        for (const personId of personIds) {
          map.addRoute(lastMarkers.get(personId) ?? marker, marker);
          lastMarkers.set(personId, marker);
        }
      },
    );

    const mapBlocks: Block[] = [];
    if (positions.size > 0 && parts.includes('map')) {
      const description = describeMap(Array.from(positions.values()), places.length, t);
      const scene = await map.drawScene(geoData, job.createSubJob(0.9, 1));
      mapBlocks.push(
        { type: 'figure', scene, description },
        createParagraph(description, 'remark'),
      );
    }
    const unplottedCounts = [...eventCounts].filter(([placeId]) => !positions.has(placeId));
    const unplottedRows = await buildUnplottedRows(
      context,
      unplottedCounts,
      job.createSubJob(1, 1),
    );
    const sections: Record<string, Block[]> = {
      map: mapBlocks,
      key: createSection(
        t('reports:part.key'),
        createTable(
          createColumns(['number', 'place', 'date', 'event', 'people'], t),
          flatten(compact(rowsByMarker)),
        ),
      ),
      unplotted: createSection(
        t('reports:part.unplotted'),
        createTable(createColumns(['place', 'eventCount'], t), unplottedRows),
      ),
    };
    return { blocks: parts.flatMap((id) => sections[id]) };
  },
};
