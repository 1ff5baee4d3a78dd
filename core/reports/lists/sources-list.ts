import uniq from 'lodash/uniq';
import type { CitedEntry } from '../../model/entry';
import { getMediaTitle } from '../../media/media-names';
import type { Source } from '../../model/source';
import type { Job } from '../../jobs/job';
import { foldText } from '../../text/fold';
import { createEventFilter, hasEventLimits, scanSelection } from '../data/selection';
import type { Inline, RichText } from '../document';
import type { CellGetters } from '../parts';
import type { ReportContext, ReportType } from '../report-type';
import { appendParenthesis, joinRichText } from '../rich-text';
import { buildSortedTables, type ListItem } from './sorted-table';

interface SourceUsage {
  citationCount: number;
  /** What is cited, for the first `maxCitationCount` persons, couples, places and pictures. */
  labelsByOwner: Map<RichText, string[]>;
  unlistedCount: number;
}

interface SourceItem extends ListItem {
  source: Source;
  usage?: SourceUsage;
}

function listCitingEntries({ usage }: SourceItem, { locale }: ReportContext): Inline[] {
  if (!usage) return [{ text: locale.t('reports:sources.unused'), italic: true }];
  const owners = Array.from(usage.labelsByOwner, ([owner, labels]) =>
    appendParenthesis(owner, joinRichText(uniq(labels), ', ')),
  );
  const count = usage.unlistedCount;
  return joinRichText(
    [...owners, count > 0 ? locale.t('reports:sources.more', { count }) : ''],
    '; ',
  );
}

const CELLS: CellGetters<SourceItem> = {
  title: ({ source }, { records }) => source.title ?? records.getLabel('reports:untitledSource'),
  author: ({ source }) => source.author ?? '',
  publication: ({ source }) => source.publication ?? '',
  repository: ({ source }) => source.repository ?? '',
  url: ({ source }) => source.url ?? '',
  citationCount: ({ usage }) => usage?.citationCount ?? 0,
  citedBy: listCitingEntries,
};

function coversWholeTree({ params }: ReportContext): boolean {
  return params.personId === undefined && !hasEventLimits(params);
}

async function collectUsage(
  context: ReportContext,
  job: Job,
): Promise<Map<string | undefined, SourceUsage>> {
  const { reader, records, params, locale } = context;
  const matchesEvent = createEventFilter(context);
  const usageBySource = new Map<string | undefined, SourceUsage>();
  const addCitations = ({ citations = [] }: CitedEntry, owner: RichText, label = ''): void => {
    for (const { sourceId } of citations) {
      const usage = usageBySource.get(sourceId) ?? {
        citationCount: 0,
        labelsByOwner: new Map(),
        unlistedCount: 0,
      };
      usageBySource.set(sourceId, usage);
      usage.citationCount++;
      const labels = usage.labelsByOwner.get(owner);
      if (labels) labels.push(label);
      else if (usage.labelsByOwner.size < params.maxCitationCount)
        usage.labelsByOwner.set(owner, [label]);
      else usage.unlistedCount++;
    }
  };

  await scanSelection(context, job, (record) => {
    const names = records.getOwnerNames(record);
    if (!hasEventLimits(params)) {
      addCitations(record, names);
      if (record.kind === 'person') {
        for (const name of record.names)
          addCitations(name, names, records.getLabel('reports:part.name'));
      } else {
        for (const link of record.children)
          addCitations(link, names, records.getLabel('reports:part.children'));
      }
    }
    for (const event of record.events) {
      if (event.citations && matchesEvent(event))
        addCitations(event, names, records.getEventLabel(event));
    }
  });
  if (!coversWholeTree(context)) return usageBySource;

  for (const place of records.places.values()) addCitations(place, place.name);
  for await (const page of reader.readPages('media')) {
    for (const media of page)
      if (media.citations) addCitations(media, getMediaTitle(media, locale.t));
    await job.reportProgress(1);
  }
  return usageBySource;
}

export const sourcesList: ReportType = {
  personRole: 'filter',
  hasEventFilter: true,
  paramNames: ['maxCitationCount'],
  partKind: 'columns',
  parts: Object.keys(CELLS),
  optionalParts: ['publication', 'url'],
  async buildContent(context, job) {
    const usageBySource = await collectUsage(context, job.createSubJob(0, 0.9));
    const items: SourceItem[] = [];
    for await (const page of context.reader.readPages('source')) {
      for (const source of page) {
        const usage = usageBySource.get(source.id);
        if (usage || coversWholeTree(context))
          items.push({
            source,
            usage,
            sortKey: foldText(source.title ?? ''),
            link: { type: 'source', sourceId: source.id },
          });
      }
      await job.reportProgress(0.9);
    }
    return buildSortedTables(items, CELLS, context, job.createSubJob(0.9, 1));
  },
};
