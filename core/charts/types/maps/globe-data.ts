import { sortInSteps } from '../../../jobs/sort-in-steps';
import type { ChartContext } from '../../chart';
import { listScopePersons } from '../../data/lineage';
import { isInPeriod } from '../../data/years';
import { getLineParents } from '../../../graph/parent-line';
import type { GeoEvent, Geography, Site } from './load-geography';

interface Arc {
  from: Site;
  to: Site;
  count: number;
}

/** Both lists have the highest count first. */
export interface GlobeData {
  siteCounts: [Site, number][];
  arcs: Arc[];
  plottedCount: number;
  unplottedCount: number;
}

async function countArcs(
  { reader, settings, job }: ChartContext,
  { sites }: Geography,
  eventsByPerson: Map<string, GeoEvent[]>,
): Promise<Arc[]> {
  const graph = await reader.getGraph();
  const arcsByEnds = new Map<Site, Map<Site, Arc>>();
  const addArc = (start: GeoEvent | undefined, end: GeoEvent | undefined): void => {
    const [from, to] = [sites.get(start?.placeId), sites.get(end?.placeId)];
    if (!from || !to || from === to) return;
    const arcs = arcsByEnds.get(from) ?? new Map<Site, Arc>();
    arcsByEnds.set(from, arcs.set(to, { from, to, count: (arcs.get(to)?.count ?? 0) + 1 }));
  };
  const findBirth = (personId: string): GeoEvent | undefined =>
    eventsByPerson.get(personId)?.find(({ kind }) => kind === 'births');
  for (const [personId, events] of eventsByPerson) {
    if (settings.arcs === 'lives') {
      const datedEvents = events
        .filter(({ day }) => day !== undefined)
        .sort((a, b) => (a.day ?? 0) - (b.day ?? 0));
      datedEvents.forEach((event, index) => addArc(datedEvents[index - 1], event));
    } else if (settings.arcs === 'generations') {
      for (const { parent } of getLineParents(graph, personId, settings.line))
        addArc(findBirth(parent.id), findBirth(personId));
    }
    if (job.shouldYield()) await job.reportProgress(0.9);
  }
  const arcs = [...arcsByEnds.values()].flatMap((arcsFromSite) => [...arcsFromSite.values()]);
  return sortInSteps(arcs, (a, b) => b.count - a.count, job.createSubJob(0.9, 1));
}

/** Applies the chart's filters by person, kind of event and years. */
export async function selectGlobeData(
  context: ChartContext,
  geography: Geography,
): Promise<GlobeData> {
  const { eventKind, period } = context.settings;
  const scope = await listScopePersons(context);
  const counts = new Map<Site, number>();
  const eventsByPerson = new Map<string, GeoEvent[]>();
  const totals = { plottedCount: 0, unplottedCount: 0 };
  for (const event of geography.events) {
    if (context.job.shouldYield()) await context.job.reportProgress(0.85);
    const personIds = scope ? event.personIds.filter((id) => scope.has(id)) : event.personIds;
    if (
      personIds.length === 0 ||
      (eventKind !== 'all' && event.kind !== eventKind) ||
      !isInPeriod(event.year, period)
    )
      continue;
    const site = geography.sites.get(event.placeId);
    totals[site ? 'plottedCount' : 'unplottedCount']++;
    if (!site) continue;
    counts.set(site, (counts.get(site) ?? 0) + 1);
    for (const personId of personIds)
      eventsByPerson.set(personId, [...(eventsByPerson.get(personId) ?? []), event]);
  }
  return {
    ...totals,
    siteCounts: [...counts].sort((a, b) => b[1] - a[1]),
    arcs: await countArcs(context, geography, eventsByPerson),
  };
}
