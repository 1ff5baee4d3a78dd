import { formatDate } from '../dates/format-date';
import type { Locale } from '../i18n/locale';
import { comparePersons } from '../matching/compare-persons';
import { createFactRow, type FactRow } from '../matching/fact-row';
import type { Match } from '../matching/match';
import { loadMatchSubjects, type MatchSubject } from '../matching/match-subject';
import { scoreMatch } from '../matching/score-match';
import { areEqualEvents, isSingularEvent, normalizeText } from '../merging/equal-facts';
import type { LifeEvent } from '../model/event';
import { getEventLabel } from '../model/event-label';
import { getOtherPartnerId } from '../model/family';
import { getDisplayName } from '../model/names';
import type { Person } from '../model/person';
import type { Tree } from '../store/tree';
import { identifyRelative } from './identify-person';
import type { RecordsProvider, RemoteEvent, RemoteRecord, RemoteUnion } from './remote-records';
import { convertToPerson, createMatchSubject, createRemoteSubject } from './remote-subject';

export interface ReviewedUnion extends RemoteUnion {
  rowKey: string;
  /** The person's partner in the tree who is `partner`. */
  storedPartnerId?: string;
}

/** A person of the tree beside an entry of the records database. */
export interface RecordReview {
  person: Person;
  record: RemoteRecord;
  match: Match;
  rows: FactRow[];
  unions: ReviewedUnion[];
}

interface ReviewRequest {
  personId: string;
  record: RemoteRecord;
  provider: RecordsProvider;
  locale: Locale;
}

interface UnionDetails {
  partner: Person;
  events: RemoteEvent[];
}

export function getSourceRowKey(sourceIndex: number): string {
  return `source/${sourceIndex}`;
}

async function loadUnions(tree: Tree, subject: MatchSubject): Promise<UnionDetails[]> {
  const families = await tree.queries.getFamilies([subject.person.id], ['partner']);
  const placeIds = families.flatMap(({ events }) => events.flatMap(({ placeId }) => placeId ?? []));
  const places = await tree.getRecords('place', placeIds);
  return families.flatMap((family) => {
    const partnerId = getOtherPartnerId(family, subject.person.id);
    const partner = subject.partners?.find(({ id }) => id === partnerId);
    const events = family.events.map((event) => ({
      ...event,
      placeName: event.placeId && places.get(event.placeId)?.name,
    }));
    return partner ? [{ partner, events }] : [];
  });
}

function describeUnion({ partner, events }: UnionDetails, locale: Locale): string {
  const eventLines = events.flatMap((event) => [
    `${getEventLabel(event, locale.t)} ${formatDate(event.date, locale)}`.trim(),
    event.description,
    event.placeName,
  ]);
  return [getDisplayName(partner, locale.t), ...eventLines].filter(Boolean).join('\n');
}

function hasConflictingEvent(stored: UnionDetails, remote: UnionDetails): boolean {
  const convertEvent = (event: RemoteEvent): LifeEvent => ({
    ...event,
    placeId: normalizeText(event.placeName),
  });
  return remote.events.map(convertEvent).some((event) => {
    const namesakes = stored.events.filter(({ type }) => type === event.type).map(convertEvent);
    const isKnown = namesakes.some((namesake) => areEqualEvents(namesake, event));
    return isSingularEvent(event.type) && namesakes.length > 0 && !isKnown;
  });
}

/** Pairs each remote union with at most one of the person's own. */
async function compareUnions(
  tree: Tree,
  subject: MatchSubject,
  { record, provider, locale }: ReviewRequest,
): Promise<{ union: ReviewedUnion; row: FactRow }[]> {
  let unpairedUnions = await loadUnions(tree, subject);
  return record.unions.map((union, index) => {
    const candidates = unpairedUnions.map(({ partner }) => ({ person: partner, placeNames: {} }));
    const partner = identifyRelative(provider, createRemoteSubject(union.partner), candidates, {
      partners: [subject.person],
    });
    const stored = unpairedUnions.find((candidate) => candidate.partner === partner);
    unpairedUnions = unpairedUnions.filter((candidate) => candidate !== stored);
    const remote = { partner: convertToPerson(union.partner), events: union.events };
    const row = createFactRow(
      `union/${index}`,
      locale.t('research:rows.partnership'),
      stored && { text: describeUnion(stored, locale) },
      { text: describeUnion(remote, locale) },
      stored && !hasConflictingEvent(stored, remote),
    );
    return { row, union: { ...union, rowKey: row.key, storedPartnerId: partner?.id } };
  });
}

async function compareSources(
  tree: Tree,
  person: Person,
  { record, locale }: ReviewRequest,
): Promise<FactRow[]> {
  const sourceIds = person.citations?.flatMap(({ sourceId }) => sourceId ?? []) ?? [];
  const citedSources = [...(await tree.getRecords('source', sourceIds)).values()];
  return record.sources.map(({ title, url }, index) => {
    const isCited = citedSources.some((source) => source.title === title && source.url === url);
    const cell = { text: title };
    const label = locale.t('research:rows.source');
    return createFactRow(getSourceRowKey(index), label, isCited ? cell : undefined, cell);
  });
}

/** Returns null when the person is not in the tree. */
export async function loadRecordReview(
  tree: Tree,
  request: ReviewRequest,
): Promise<RecordReview | null> {
  const { personId, record, locale } = request;
  const subject = (await loadMatchSubjects(tree, [personId])).get(personId);
  if (!subject) return null;
  const remoteSubject = createMatchSubject(record);
  const unionPairs = await compareUnions(tree, subject, request);
  return {
    person: subject.person,
    record,
    match: scoreMatch(subject, remoteSubject),
    unions: unionPairs.map(({ union }) => union),
    rows: [
      ...comparePersons(subject, remoteSubject, locale).filter(
        // Partnerships have rows of their own, and children are not fetched.
        ({ key }) => key !== 'partners' && key !== 'children',
      ),
      ...unionPairs.map(({ row }) => row),
      ...(await compareSources(tree, subject.person, request)),
    ],
  };
}

/** Returns the rows that contradict nothing and add no person. */
export function getDefaultSelection({ rows, unions }: RecordReview): Set<string> {
  const addsPerson = (key: string): boolean =>
    unions.some(({ rowKey, storedPartnerId }) => rowKey === key && !storedPartnerId);
  const safeRows = rows.filter(
    ({ key, isSelectable, right, status }) =>
      isSelectable && right && status !== 'different' && !addsPerson(key),
  );
  return new Set(safeRows.map(({ key }) => key));
}
