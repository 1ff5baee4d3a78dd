import { formatAge } from '../../dates/age';
import { formatDate } from '../../dates/format-date';
import { formatLifeYears, getYear } from '../../dates/format-years';
import type { Job } from '../../jobs/job';
import { mapInJob } from '../../jobs/job-collections';
import { getPortraitCandidateIds, getPortraits } from '../../media/portraits';
import type { AnnotatedEntry, CitedEntry } from '../../model/entry';
import type { EventType, LifeEvent } from '../../model/event';
import { getEventLabel } from '../../model/event-label';
import { getOtherPartnerId, type Family } from '../../model/family';
import { formatName, getDisplayName, getPrimaryName } from '../../model/names';
import type { Person } from '../../model/person';
import { getPlaceNameInYear } from '../../model/place';
import type { RecordOfKind } from '../../model/record';
import { buildTimeline, type TimelineEntry } from '../../profile/timeline';
import type { SiteCitation, SiteEvent, SitePerson } from '../site-records';
import { omitEmpty, type BuildContext } from './build-context';

/** These facts invite identity theft even after a death, so no site shows them. */
const UNPUBLISHED_EVENT_TYPES = new Set<EventType>(['nationalId', 'socialSecurityNumber']);

/** A person with everything that their page draws on. */
interface Profile {
  person: Person;
  timeline: TimelineEntry[];
  /** The entries whose citations and pictures the page shows. */
  entries: CitedEntry[];
}

function createProfile(person: Person, unions: Family[]): Profile {
  const timeline = buildTimeline(person, unions).filter(
    ({ event }) => !UNPUBLISHED_EVENT_TYPES.has(event.type),
  );
  const events = timeline.map(({ event }) => event);
  return { person, timeline, entries: [...events, person, ...person.names, ...unions] };
}

function getMediaIds({ person, entries }: Profile): string[] {
  const mediaIds = getPortraitCandidateIds(person);
  for (const { media = [] } of entries) for (const { mediaId } of media) mediaIds.push(mediaId);
  return mediaIds;
}

async function loadMissingRecords<Kind extends 'place' | 'source'>(
  { tree }: BuildContext,
  kind: Kind,
  ids: ReadonlySet<string | undefined>,
  recordsById: Map<string, RecordOfKind<Kind>>,
): Promise<void> {
  const missingIds = [...ids].filter(
    (id): id is string => id !== undefined && !recordsById.has(id),
  );
  for (const [id, record] of await tree.getRecords(kind, missingIds)) recordsById.set(id, record);
}

async function loadPlacesAndSources(profiles: Profile[], context: BuildContext): Promise<void> {
  const placeIds = new Set<string | undefined>();
  const sourceIds = new Set<string | undefined>();
  for (const { timeline, entries } of profiles) {
    for (const { event } of timeline) placeIds.add(event.placeId);
    for (const { citations } of entries)
      citations?.forEach(({ sourceId }) => sourceIds.add(sourceId));
  }
  await loadMissingRecords(context, 'place', placeIds, context.places);
  if (context.sections.has('sources'))
    await loadMissingRecords(context, 'source', sourceIds, context.sources);
}

function getNotes({ notes }: AnnotatedEntry, { sections }: BuildContext): string[] | undefined {
  return notes && sections.has('notes') ? omitEmpty(notes.map(({ text }) => text)) : undefined;
}

/** Adds the entry's citations to `citations`, each only once, and returns their indexes. */
function addCitations(
  entry: CitedEntry,
  citations: SiteCitation[],
  context: BuildContext,
): number[] {
  if (!entry.citations || !context.sections.has('sources')) return [];
  const indexes = new Set<number>();
  for (const { sourceId: recordId, sourceText, page } of entry.citations) {
    const sourceId =
      recordId && context.sources.has(recordId) ? context.ids.getSiteId(recordId) : undefined;
    if (!sourceId && !sourceText) continue;
    const index = citations.findIndex(
      (other) =>
        other.sourceId === sourceId && other.sourceText === sourceText && other.page === page,
    );
    indexes.add(index === -1 ? citations.length : index);
    if (index === -1) citations.push({ sourceId, sourceText, page });
  }
  return [...indexes];
}

function getEventPlace(
  { placeId, date }: LifeEvent,
  { places, sections, ids }: BuildContext,
): Pick<SiteEvent, 'placeName' | 'placeId'> {
  const place = placeId === undefined ? undefined : places.get(placeId);
  return {
    placeName: place && getPlaceNameInYear(place, getYear(date)),
    placeId: place && sections.has('places') ? ids.getSiteId(place.id) : undefined,
  };
}

function listOtherNames(person: Person, { locale: { t } }: BuildContext): SitePerson['otherNames'] {
  const primaryName = formatName(getPrimaryName(person));
  const otherNames = [];
  for (const personName of person.names) {
    const { type = 'alias', nickname } = personName;
    const name = formatName(personName);
    if (name && name !== primaryName) otherNames.push({ label: t(`model:nameType.${type}`), name });
    if (nickname) otherNames.push({ label: t('site:person.nickname'), name: nickname });
  }
  return omitEmpty(otherNames);
}

function createPersonRecord(
  profile: Profile,
  portraitId: string | undefined,
  context: BuildContext,
): SitePerson {
  const { person, timeline, entries } = profile;
  const { tree, graph, locale, ids, pictures } = context;
  const citations: SiteCitation[] = [];
  const events = timeline.map(({ event, union, age }): SiteEvent => {
    const partnerId = union && getOtherPartnerId(union, person.id);
    const { placeName, placeId } = getEventPlace(event, context);
    return {
      label: getEventLabel(event, locale.t),
      date: formatDate(event.date, locale) || undefined,
      age: formatAge(age, locale.t) || undefined,
      description: event.description,
      placeName,
      placeId,
      partnerId: partnerId && ids.getSiteId(partnerId),
      notes: getNotes(event, context),
      citationIndexes: omitEmpty(addCitations(event, citations, context)),
    };
  });
  for (const entry of entries) addCitations(entry, citations, context);
  const mediaIds = context.sections.has('photos') ? getMediaIds(profile) : [];
  return {
    kind: 'person',
    id: ids.getSiteId(person.id),
    name: getDisplayName(person, locale.t),
    sex: person.sex,
    isMasked: tree.isMasked(person.id) || undefined,
    years: formatLifeYears(person, locale) || undefined,
    otherNames: listOtherNames(person, context),
    portraitFile: pictures.getPicture(portraitId)?.fileName,
    parentFamilyIds: omitEmpty(
      graph.getParentFamilies(person.id).map(({ id }) => ids.getSiteId(id)),
    ),
    unionIds: omitEmpty(graph.getPartnerFamilies(person.id).map(({ id }) => ids.getSiteId(id))),
    events: omitEmpty(events),
    notes: getNotes(person, context),
    citations: omitEmpty(citations),
    pictureIds: omitEmpty([
      ...new Set(mediaIds.flatMap((id) => pictures.getPicture(id)?.id ?? [])),
    ]),
  };
}

/** Converts `persons`, in order, after loading their places and sources and writing their pictures. */
export async function createPersonRecords(
  persons: Person[],
  context: BuildContext,
  job: Job,
): Promise<SitePerson[]> {
  const { tree, graph, sections } = context;
  const getUnionIds = (person: Person): string[] =>
    graph.getPartnerFamilies(person.id).map(({ id }) => id);
  const unionsById = await tree.getRecords('family', persons.flatMap(getUnionIds));
  const profiles = await mapInJob(persons, job.createSubJob(0, 0.1), (person) =>
    createProfile(
      person,
      getUnionIds(person)
        .map((id) => unionsById.get(id))
        .filter((union) => union !== undefined),
    ),
  );

  await loadPlacesAndSources(profiles, context);
  const picturedProfiles = sections.has('photos') ? profiles : [];
  await context.pictures.writePictures(
    picturedProfiles.flatMap(getMediaIds),
    job.createSubJob(0.1, 0.9),
  );
  const portraits = await getPortraits(
    tree,
    picturedProfiles.map(({ person }) => person),
  );

  return mapInJob(profiles, job.createSubJob(0.9, 1), (profile) =>
    createPersonRecord(profile, portraits.get(profile.person.id)?.id, context),
  );
}
