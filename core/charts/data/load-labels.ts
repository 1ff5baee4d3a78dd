import chunk from 'lodash/chunk';
import uniq from 'lodash/uniq';
import { formatDate } from '../../dates/format-date';
import { formatLifeYears, formatYear, getYear } from '../../dates/format-years';
import type { Locale } from '../../i18n/locale';
import type { Job } from '../../jobs/job';
import { getPortraits } from '../../media/portraits';
import {
  getBirthOrBaptism,
  getDeathOrBurial,
  getPreferredEvent,
  type EventOwner,
  type LifeEvent,
} from '../../model/event';
import { formatSurname } from '../../model/names';
import type { Person } from '../../model/person';
import { getPlaceNameInYear, type Place } from '../../model/place';
import { getPlaceCountryCode } from '../../places/countries';
import { splitPlaceName } from '../../places/place-names';
import { normalizeName } from '../../text/normalize-name';
import type { ChartContext } from '../chart';
import { getChartName, type PersonLabel, type Wordings } from './person-label';

export interface ChartLabels {
  persons: Map<string, PersonLabel>;
  /** By family id. Empty unless the chart shows marriages. */
  marriages: Map<string, Wordings>;
}

type PlacesById = ReadonlyMap<string | undefined, Place>;

const PAGE_SIZE = 500;

/** Words an event with its abbreviation, from full date and place down to the year alone. */
function getEventWordings(
  event: LifeEvent | undefined,
  places: PlacesById | undefined,
  locale: Locale,
): Wordings | undefined {
  if (!event) return undefined;
  const place = places?.get(event.placeId);
  const placeParts = place ? splitPlaceName(getPlaceNameInYear(place, getYear(event.date))) : [];
  const date = formatDate(event.date, locale);
  const year = formatYear(event.date, locale);
  const details = [
    [date, ...placeParts],
    [date, placeParts[0]],
    [year, placeParts[0]],
    [date],
    [year],
  ]
    .map((parts) => parts.filter(Boolean).join(', '))
    .filter(Boolean);
  if (details.length === 0) return undefined;
  const abbreviation = locale.t(`charts:eventAbbreviation.${event.type}`);
  return uniq(details).map((detail) => `${abbreviation} ${detail}`);
}

function createLabel(
  person: Person,
  places: PlacesById,
  { settings, locale }: ChartContext,
): PersonLabel {
  const { fields } = settings;
  const name = getChartName(person, settings.usesBirthNames);
  const surname = formatSurname(name);
  const birth = getBirthOrBaptism(person);
  const birthPlace = places.get(birth?.placeId);
  const shownPlaces = fields.includes('places') ? places : undefined;
  return {
    id: person.id,
    sex: person.sex,
    given: normalizeName(name?.given) || (surname ? '' : locale.t('model:unnamed')),
    surname,
    suffix: normalizeName(name?.suffix),
    years: formatLifeYears(person, locale),
    birth: fields.includes('birth') ? getEventWordings(birth, shownPlaces, locale) : undefined,
    death: fields.includes('death')
      ? getEventWordings(getDeathOrBurial(person), shownPlaces, locale)
      : undefined,
    occupation: fields.includes('occupation')
      ? normalizeName(getPreferredEvent(person, 'occupation')?.description)
      : undefined,
    countryCode:
      birthPlace && settings.colorMode === 'country' ? getPlaceCountryCode(birthPlace) : undefined,
    isSourced: [person, ...person.names, ...person.events].some(
      ({ citations }) => citations?.length,
    ),
    isHidden: person.hiddenFromExport === true,
  };
}

async function loadPlaces(
  { reader, settings }: ChartContext,
  owners: EventOwner[],
): Promise<PlacesById> {
  if (!settings.fields.includes('places') && settings.colorMode !== 'country') return new Map();
  return reader.getRecords(
    'place',
    owners.flatMap(({ events }) => events.flatMap(({ placeId }) => placeId ?? [])),
  );
}

async function addMarriages(
  context: ChartContext,
  personIds: string[],
  marriages: ChartLabels['marriages'],
): Promise<void> {
  const { reader, settings, locale } = context;
  const graph = await reader.getGraph();
  const familyIds = personIds.flatMap((personId) =>
    graph.getPartnerFamilies(personId).map(({ id }) => id),
  );
  const families = [...(await reader.getRecords('family', familyIds)).values()];
  const places = settings.fields.includes('places')
    ? await loadPlaces(context, families)
    : undefined;
  for (const family of families) {
    const wordings = getEventWordings(getPreferredEvent(family, 'marriage'), places, locale);
    if (wordings) marriages.set(family.id, wordings);
  }
}

/** Reads what the chart's settings print about each of `personIds`. */
export async function loadLabels(
  context: ChartContext,
  personIds: Iterable<string>,
  job: Job = context.job,
): Promise<ChartLabels> {
  const { reader, settings } = context;
  const labels: ChartLabels = { persons: new Map(), marriages: new Map() };
  const pages = chunk([...new Set(personIds)], PAGE_SIZE);
  for (const [pageIndex, pageIds] of pages.entries()) {
    const persons = [...(await reader.getRecords('person', pageIds)).values()];
    const places = await loadPlaces(context, persons);
    const portraits = settings.showsPortraits ? await getPortraits(reader, persons) : undefined;
    for (const person of persons) {
      const label = createLabel(person, places, context);
      label.portraitKey = portraits?.get(person.id)?.fileKey;
      labels.persons.set(person.id, label);
      if (job.shouldYield()) await job.reportProgress(pageIndex / pages.length);
    }
    if (settings.fields.includes('marriage'))
      await addMarriages(context, pageIds, labels.marriages);
  }
  return labels;
}

/** Reads the labels of everyone in the tree, once for each combination of the settings that shape them. */
export function loadAllLabels(context: ChartContext, job: Job): Promise<ChartLabels> {
  const { fields, usesBirthNames, showsPortraits, colorMode } = context.settings;
  return context.cache.getValue(
    'labels',
    [fields, usesBirthNames, showsPortraits, colorMode === 'country'],
    async () => loadLabels(context, (await context.reader.getGraph()).persons.keys(), job),
  );
}

/** Returns a blank label for a person whom a concurrent edit deleted after the graph was read. */
export function getLabel({ persons }: ChartLabels, id: string): PersonLabel {
  return (
    persons.get(id) ?? {
      id,
      sex: 'u',
      given: '?',
      surname: '',
      suffix: '',
      years: '',
      isSourced: false,
      isHidden: false,
    }
  );
}
