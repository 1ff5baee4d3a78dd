import { mapInJob } from '../../jobs/job-collections';
import type { Place, PlaceAltName } from '../../model/place';
import { formatCoordinates } from '../../places/coordinates';
import { getCountryName, getPlaceCountryCode } from '../../places/countries';
import { foldText } from '../../text/fold';
import { createEventFilter, scanSelection } from '../data/selection';
import type { CellGetters } from '../parts';
import type { ReportContext, ReportType } from '../report-type';
import { toPlainText } from '../rich-text';
import { buildSortedTables, type ListItem } from './sorted-table';

interface PlaceItem extends ListItem {
  place: Place;
  eventCount: number;
}

function formatAltName({ name, fromYear, toYear }: PlaceAltName): string {
  return fromYear === undefined && toYear === undefined
    ? name
    : `${name} (${fromYear ?? ''}–${toYear ?? ''})`;
}

const CELLS: CellGetters<PlaceItem> = {
  place: ({ place }, { records }) => records.getPlace({ placeId: place.id }),
  otherNames: ({ place }) => place.altNames?.map(formatAltName).join('; ') ?? '',
  coordinates: ({ place }) => (place.coordinates ? formatCoordinates(place.coordinates) : ''),
  eventCount: ({ eventCount }) => eventCount,
  sources: ({ place }, { notes }) => notes.citeEntries(place),
};

function createItem(
  place: Place,
  eventCount: number,
  { records, locale }: ReportContext,
): PlaceItem {
  const countryCode = getPlaceCountryCode(place);
  const country = countryCode && getCountryName(countryCode, locale.language);
  const name = toPlainText(records.getPlace({ placeId: place.id }));
  return {
    place,
    eventCount,
    group: country || records.getLabel('reports:places.noCountry'),
    sortKey: foldText(country ? `0${country}  ${name}` : `1${name}`),
    link: { type: 'place', placeId: place.id },
  };
}

export const placesList: ReportType = {
  personRole: 'filter',
  hasEventFilter: true,
  paramNames: [],
  partKind: 'columns',
  parts: Object.keys(CELLS),
  optionalParts: ['sources'],
  async buildContent(context, job) {
    const matchesEvent = createEventFilter(context);
    const eventCounts = new Map<string | undefined, number>();
    await scanSelection(context, job.createSubJob(0, 0.8), ({ events }) => {
      for (const event of events) {
        if (matchesEvent(event))
          eventCounts.set(event.placeId, (eventCounts.get(event.placeId) ?? 0) + 1);
      }
    });
    const coversWholeTree = context.params.personId === undefined;
    const places = Array.from(context.records.places.values()).filter(
      ({ id }) => eventCounts.has(id) || (coversWholeTree && matchesEvent({ placeId: id })),
    );
    const items = await mapInJob(places, job.createSubJob(0.8, 0.9), (place) =>
      createItem(place, eventCounts.get(place.id) ?? 0, context),
    );
    return buildSortedTables(items, CELLS, context, job.createSubJob(0.9, 1));
  },
};
