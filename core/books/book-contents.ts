import { getChartTitle } from '../charts/chart-title';
import type { Locale } from '../i18n/locale';
import type { ChartDoc } from '../model/chart-doc';
import type { Book, BookChapter, ReportDoc } from '../model/report-doc';
import { getReportName } from '../reports/report-docs';
import type { TreeReader } from '../store/tree-reader';

export type ChapterDoc = ReportDoc | ChartDoc;

/** A book with the reports and charts of its chapters. None of them has to be stored. */
export interface BookContents {
  book: Book;
  docs: ChapterDoc[];
}

export async function loadBookContents(reader: TreeReader, book: Book): Promise<BookContents> {
  const docIds = (book.chapters ?? []).flatMap(({ docId }) => docId ?? []);
  const reports = await reader.getRecords('report', docIds);
  const charts = await reader.getRecords('chart', docIds);
  return { book, docs: [...reports.values(), ...charts.values()] };
}

export function findChapterDoc(
  { docs }: BookContents,
  { docId }: BookChapter,
): ChapterDoc | undefined {
  return docs.find(({ id }) => id === docId);
}

/** Names a chapter without building it. */
export async function getChapterTitle(
  reader: TreeReader,
  { title }: Pick<BookChapter, 'title'>,
  doc: ChapterDoc | undefined,
  locale: Locale,
): Promise<string> {
  if (title || !doc) return title || locale.t('reports:book.untitledChapter');
  return doc.kind === 'chart'
    ? getChartTitle(reader, doc, locale)
    : getReportName(reader, doc, locale);
}
