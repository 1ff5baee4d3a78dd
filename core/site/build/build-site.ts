import chunk from 'lodash/chunk';
import type { FamilyNode } from '../../graph/nodes';
import { UserError } from '../../i18n/user-error';
import type { Job } from '../../jobs/job';
import { forEachInJob } from '../../jobs/job-collections';
import type { EncodePicture } from '../../media/pictures';
import type { ExportableTree } from '../../privacy/exportable-tree';
import { getHomePerson, getTreeSettings } from '../../store/tree-reader';
import { SINGLETON_ID, type SiteSection } from '../site-format';
import type { SiteFamily, SiteRecord } from '../site-records';
import { omitEmpty, type BuildContext } from './build-context';
import { createPersonRecords } from './person-records';
import { SiteIds } from './site-ids';
import { SiteIndex } from './site-index';
import { SitePictures } from './site-pictures';
import type { SiteSink } from './site-sink';
import { SiteStatistics } from './site-statistics';

/** Small enough that reading and filtering one batch fits in a time slice. */
const BATCH_SIZE = 200;
const TOP_SURNAME_COUNT = 12;
const MAX_FEATURED_ANCESTORS = 8;

export interface SiteOptions {
  title: string;
  /** Defaults to the tree's home person. */
  homePersonId?: string;
  sections: readonly SiteSection[];
  encodePicture: EncodePicture;
}

export interface SiteSummary {
  personCount: number;
  /** The pictures that were left out because their file is unavailable or cannot be decoded. */
  unreadablePictureCount: number;
}

function createFamilyRecord(family: FamilyNode, { graph, ids }: BuildContext): SiteFamily {
  return {
    kind: 'family',
    id: ids.getSiteId(family.id),
    partner1Id: family.partner1Id && ids.getSiteId(family.partner1Id),
    partner2Id: family.partner2Id && ids.getSiteId(family.partner2Id),
    children: graph.getChildren(family).map(({ childId, relToP1, relToP2 }) => ({
      childId: ids.getSiteId(childId),
      relToP1,
      relToP2,
    })),
  };
}

/** Walks up from a masked person, and stops on each line at the first ancestor who is not masked. */
function findUnmaskedAncestorIds(personId: string, { tree, graph, ids }: BuildContext): string[] {
  const visitedIds = new Set([personId]);
  // Iterating a Set also visits the ids that are added meanwhile.
  for (const id of visitedIds) {
    if (tree.isMasked(id)) for (const { parent } of graph.getParents(id)) visitedIds.add(parent.id);
  }
  return [...visitedIds]
    .filter((id) => id !== personId && !tree.isMasked(id))
    .slice(0, MAX_FEATURED_ANCESTORS)
    .map((id) => ids.getSiteId(id));
}

async function writeInPages<Item>(
  items: Item[],
  createRecord: (item: Item) => SiteRecord,
  sink: SiteSink,
  job: Job,
): Promise<void> {
  const pages = chunk(items, BATCH_SIZE);
  for (const [index, page] of pages.entries()) {
    await sink.writeRecords(page.map(createRecord));
    await job.reportProgress((index + 1) / pages.length);
  }
}

async function writePersons(
  context: BuildContext,
  sink: SiteSink,
  job: Job,
): Promise<{ index: SiteIndex; statistics: SiteStatistics }> {
  const index = new SiteIndex(context);
  const statistics = new SiteStatistics();
  const idPages = chunk([...context.graph.persons.keys()], BATCH_SIZE);
  for (const [pageIndex, personIds] of idPages.entries()) {
    const pageJob = job.createSubJob(pageIndex / idPages.length, (pageIndex + 1) / idPages.length);
    const persons = [...(await context.tree.getRecords('person', personIds)).values()];
    const records = await createPersonRecords(persons, context, pageJob.createSubJob(0, 0.9));
    await forEachInJob(records, pageJob.createSubJob(0.9, 1), (record, recordIndex) => {
      if (record.isMasked) return;
      record.surnameId = index.addPerson(persons[recordIndex], record);
      statistics.addPerson(persons[recordIndex]);
    });
    await sink.writeRecords(records);
    await pageJob.reportProgress(1);
  }
  return { index, statistics };
}

/**
 * Writes the records and pictures that `options.sections` display, and nothing else.
 * @throws UserError when the home person is not in the exportable tree.
 */
export async function buildSite(
  tree: ExportableTree,
  options: SiteOptions,
  sink: SiteSink,
  job: Job,
): Promise<SiteSummary> {
  const context: BuildContext = {
    tree,
    graph: await tree.getGraph(job.createSubJob(0, 0.05)),
    locale: tree.options.locale,
    sections: new Set(options.sections),
    ids: new SiteIds(),
    pictures: new SitePictures(tree, options.encodePicture, sink, await tree.listPrivateFileKeys()),
    places: new Map(),
    sources: new Map(),
  };
  const { graph, ids, pictures } = context;
  const homePersonId = options.homePersonId ?? (await getHomePerson(tree))?.id;
  if (!homePersonId) throw new UserError('site:errors.nobodyToPublish');
  if (!graph.persons.has(homePersonId)) throw new UserError('site:errors.homePersonHidden');

  const { index, statistics } = await writePersons(context, sink, job.createSubJob(0.05, 0.8));
  await writeInPages(
    [...graph.families.values()],
    (family) => createFamilyRecord(family, context),
    sink,
    job.createSubJob(0.8, 0.88),
  );

  const { authorName, authorNote, crestMediaId } = await getTreeSettings(tree);
  if (crestMediaId) await pictures.writePictures([crestMediaId], job.createSubJob(0.88, 0.9));
  const surnames = index.listSurnames();
  const statisticsRecord = statistics.createRecord(surnames, context.locale.t);
  const itemCounts: Partial<Record<SiteSection, number>> = {
    photos: index.listPhotoIds().length,
    places: context.places.size,
    sources: context.sources.size,
    statistics: statisticsRecord.charts.length,
  };
  const sections = options.sections.filter((section) => itemCounts[section] !== 0);
  const records = [
    ...(await index.createRecords(job.createSubJob(0.9, 0.94))),
    ...pictures.picturesById.values(),
  ];
  if (sections.includes('statistics')) records.push(statisticsRecord);
  records.push({
    kind: 'home',
    id: SINGLETON_ID,
    title: await tree.blankNames(options.title),
    language: context.locale.language,
    sections,
    authorName,
    authorNote,
    crestFile: pictures.getPicture(crestMediaId)?.fileName,
    homePersonId: ids.getSiteId(homePersonId),
    ancestorIds: omitEmpty(findUnmaskedAncestorIds(homePersonId, context)),
    topSurnameIds: surnames.slice(0, TOP_SURNAME_COUNT).map(({ id }) => id),
    personCount: graph.persons.size,
    surnameCount: surnames.length,
    earliestYear: statistics.getEarliestYear(),
  });
  await writeInPages(records, (record) => record, sink, job.createSubJob(0.94, 1));
  return { personCount: graph.persons.size, unreadablePictureCount: pictures.unreadableCount };
}
