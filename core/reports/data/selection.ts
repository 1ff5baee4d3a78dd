import memoize from 'lodash/memoize';
import { getYear } from '../../dates/format-years';
import { listAncestors } from '../../graph/ancestors';
import { listDescendants } from '../../graph/descendants';
import type { TreeGraph } from '../../graph/tree-graph';
import type { Job } from '../../jobs/job';
import { forEachInJob } from '../../jobs/job-collections';
import { listRelatives } from '../../kinship/list-relatives';
import type { EventOwner, LifeEvent } from '../../model/event';
import { getPartnerIds, type Family } from '../../model/family';
import { getEndPart } from '../../model/gen-date';
import type { Person } from '../../model/person';
import { scanEventOwners } from '../../store/scan-event-owners';
import { readRecordsInPages } from '../../store/tree-reader';
import { foldText } from '../../text/fold';
import type { ReportParams } from '../params';
import type { ReportContext } from '../report-type';

export type EventFilter = (event: Pick<LifeEvent, 'date' | 'placeId'> | undefined) => boolean;

export function hasEventLimits({ fromYear, toYear, placeText }: ReportParams): boolean {
  return fromYear !== undefined || toYear !== undefined || Boolean(placeText?.trim());
}

/** An event without a year fails a year range, and one without a place fails a place filter. */
export function createEventFilter({ params, records }: ReportContext): EventFilter {
  if (!hasEventLimits(params)) return () => true;
  const { fromYear = -Infinity, toYear = Infinity } = params;
  const hasYearRange = Number.isFinite(fromYear) || Number.isFinite(toYear);
  const placeText = foldText(params.placeText?.trim() ?? '');
  const matchesPlace = memoize((placeId: string) => {
    const place = records.places.get(placeId);
    const names = place ? [place, ...(place.altNames ?? [])] : [];
    return names.some(({ name }) => foldText(name).includes(placeText));
  });
  return (event) => {
    if (placeText && !matchesPlace(event?.placeId ?? '')) return false;
    if (!hasYearRange) return true;
    const date = event?.date;
    const startYear = getYear(date);
    if (!date || startYear === undefined) return false;
    const endYear = getYear({ ...date, ...getEndPart(date) });
    return startYear <= toYear && (endYear ?? startYear) >= fromYear;
  };
}

/** Tells whether a person or family has an event that passes `matchesEvent`. Without limits, all do. */
export function hasMatchingEvent({ events }: EventOwner, matchesEvent: EventFilter): boolean {
  return matchesEvent(undefined) || events.some(matchesEvent);
}

export async function listScopeIds(
  graph: TreeGraph,
  personId: string,
  { scope, generations }: ReportParams,
  job: Job,
): Promise<Set<string>> {
  const ids = new Set([personId]);
  const options = { generations, line: 'both' } as const;
  if (scope === 'ancestors' || scope === 'directLine') {
    for (const { person } of listAncestors(graph, personId, options)) ids.add(person.id);
  }
  if (scope === 'descendants' || scope === 'directLine') {
    for (const { person } of listDescendants(graph, personId, options)) ids.add(person.id);
  }
  if (scope === 'relatives') {
    for (const relative of await listRelatives(graph, personId, { includePartners: true }, job))
      ids.add(relative.personId);
  }
  return ids;
}

/**
 * Passes the persons that `personId` and `scope` select, then their unions, to `visitRecord`. Without
 * a `personId` that is the whole tree. The places, and the names of all partners, are loaded by then.
 */
export async function scanSelection(
  { reader, params, records }: ReportContext,
  job: Job,
  visitRecord: (record: Person | Family) => void,
): Promise<void> {
  await records.loadAllPlaces(job);
  if (params.personId === undefined) {
    return scanEventOwners(reader, job, (record) => {
      if (record.kind === 'person') records.addName(record);
      visitRecord(record);
    });
  }

  const graph = await reader.getGraph(job.createSubJob(0, 0.3));
  const selectedIds = await listScopeIds(
    graph,
    params.personId,
    params,
    job.createSubJob(0.3, 0.35),
  );
  const familyIds = new Set<string>();
  const namedIds = new Set(selectedIds);
  await forEachInJob([...selectedIds], job.createSubJob(0.35, 0.4), (id) => {
    for (const family of graph.getPartnerFamilies(id)) {
      familyIds.add(family.id);
      for (const partnerId of getPartnerIds(family)) namedIds.add(partnerId);
    }
  });
  for await (const page of readRecordsInPages(
    reader,
    'person',
    [...namedIds],
    job.createSubJob(0.4, 0.8),
  )) {
    for (const person of page) {
      records.addName(person);
      if (selectedIds.has(person.id)) visitRecord(person);
    }
  }
  for await (const page of readRecordsInPages(
    reader,
    'family',
    [...familyIds],
    job.createSubJob(0.8, 1),
  ))
    page.forEach((family) => visitRecord(family));
}
