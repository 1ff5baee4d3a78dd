import without from 'lodash/without';
import { createChartDoc } from '../charts/catalogue';
import { listAncestors } from '../graph/ancestors';
import { listDescendants } from '../graph/descendants';
import type { Locale } from '../i18n/locale';
import type { Job } from '../jobs/job';
import { getDisplayName } from '../model/names';
import type { Person } from '../model/person';
import type { Book } from '../model/report-doc';
import { PAPER_COLOR } from '../pages/typography';
import { REPORT_TYPES, type ReportTypeId } from '../reports/catalogue';
import { createReportDoc, type ParamChanges } from '../reports/report-docs';
import type { Tree } from '../store/tree';
import type { BookContents, ChapterDoc } from './book-contents';
import { DEFAULT_BOOK_STYLE_ID, setChapters } from './book-edits';

const DEFAULT_GENERATIONS = 8;
/** More rings than this are too small to read on a book page. */
const MAX_FAN_GENERATIONS = 5;

/** Puts together a book about `person`, with only the chapters that the tree has content for. It stores nothing. */
export async function createFamilyBook(
  tree: Tree,
  person: Person,
  { locale: { t }, generations = DEFAULT_GENERATIONS }: { locale: Locale; generations?: number },
  job: Job,
): Promise<BookContents> {
  const graph = await tree.getGraph(job);
  const nearOptions = { generations: Math.min(generations, 3), line: 'both' } as const;
  const ancestors = listAncestors(graph, person.id, nearOptions);
  const descendants = listDescendants(graph, person.id, nearOptions);
  const nearPersons = await tree.getRecords(
    'person',
    [...ancestors, ...descendants].map((entry) => entry.person.id),
  );
  const hasPlaces = Array.from(nearPersons.values()).some(({ events }) =>
    events.some(({ placeId }) => placeId),
  );
  const hasAncestors = ancestors.length > 1;
  const hasGrandparents = ancestors.some(({ generation }) => generation > 2);
  const hasDescendants = descendants.length > 1;

  const name = getDisplayName(person, t);
  const book: Book = {
    kind: 'book',
    id: tree.ids.createUuid(),
    title: t('reports:book.familyTitle', { name }),
    subtitle: t('reports:book.familySubtitle'),
    styleId: DEFAULT_BOOK_STYLE_ID,
  };
  const createReport = (type: ReportTypeId, params?: ParamChanges): ChapterDoc => ({
    ...createReportDoc(tree.ids.createUuid(), type, { personId: person.id, ...params }),
    bookId: book.id,
  });
  const fanChart = createChartDoc('fan', {
    id: tree.ids.createUuid(),
    rootPersonId: person.id,
    generations: Math.min(generations, MAX_FAN_GENERATIONS),
    templateId: 'heirloom',
    layout: {
      sweep: 360,
      showsLegend: false,
      title: t('reports:book.fanTitle'),
      backgroundColor: PAPER_COLOR,
    },
  });
  const docs = [
    // The narratives print the notes.
    createReport(
      'person',
      hasAncestors || hasDescendants ? { parts: without(REPORT_TYPES.person.parts, 'notes') } : {},
    ),
    hasGrandparents && fanChart,
    hasAncestors && createReport('narrative', { narrativeScope: 'ancestors', generations }),
    hasDescendants && createReport('narrative', { narrativeScope: 'descendants', generations }),
    hasPlaces && createReport('map', { title: t('reports:book.mapTitle'), generations }),
  ].filter((doc) => doc !== false);

  const preface = {
    kind: 'text',
    title: t('reports:book.preface'),
    text: t('reports:book.prefaceText', { name }),
  } as const;
  const chapters = [preface, ...docs.map(({ kind, id }) => ({ kind, docId: id }))];
  return {
    book: setChapters(
      book,
      chapters.map((chapter) => ({ ...chapter, id: tree.ids.createItemId() })),
    ),
    docs,
  };
}
