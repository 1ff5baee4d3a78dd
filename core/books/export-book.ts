import type { ByteSink } from '../files/byte-streams';
import { UserError } from '../i18n/user-error';
import type { Job } from '../jobs/job';
import { framePage, type PageFrame } from '../pages/page-frame';
import { drawFlowedPage, paginateSlices, type FlowedPage } from '../pages/slices';
import { createTypography } from '../pages/typography';
import type { Bookmark } from '../paper/printing';
import type { Scene } from '../paper/scene';
import type { ExportableTree } from '../privacy/exportable-tree';
import { resolveExportStyle, type ExportEnvironment } from '../reports/export-report';
import { layOutChapter, type BookContext, type BookSection } from './book-chapters';
import { findChapterDoc, type BookContents } from './book-contents';
import { createContentsSlices, layOutTitlePage } from './front-matter';
import { collectMentions, listNameEntries, listPlaceEntries } from './index-entries';
import { layOutIndex } from './index-pages';

const BINDING_MARGIN_MM = 8;
const INDEX_KEYS = ['reports:book.nameIndex', 'reports:book.placeIndex'];

export interface BookEnvironment extends ExportEnvironment {
  /** The author when neither the book nor the tree names one. */
  authorName?: string;
}

/** The pages of a book in their final order. */
class PageList {
  readonly pages: { content: FlowedPage; frame: PageFrame }[] = [];

  constructor(private readonly isDoubleSided: boolean) {}

  addPage(content: FlowedPage, frame: Omit<PageFrame, 'pageNumber'> = {}): void {
    const pageNumber = this.pages.length + 1;
    this.pages.push({
      content,
      frame: { ...frame, pageNumber, isLeftHand: this.isDoubleSided && pageNumber % 2 === 0 },
    });
  }

  /** Returns the index of the section's first page. */
  addSection({ title, pages }: BookSection): number {
    if (this.isDoubleSided && this.pages.length % 2 === 1) this.addPage([], { omitsFooter: true });
    pages.forEach((page, index) =>
      this.addPage(page, { runningTitle: index > 0 ? title : undefined }),
    );
    return this.pages.length - pages.length;
  }
}

async function layOutChapters(
  context: BookContext,
  contents: BookContents,
  job: Job,
): Promise<BookSection[]> {
  const { chapters = [] } = contents.book;
  if (chapters.length === 0) throw new UserError('reports:errors.emptyBook');
  const sections: BookSection[] = [];
  for (const [index, chapter] of chapters.entries()) {
    const chapterJob = job.createSubJob(index / chapters.length, (index + 1) / chapters.length);
    sections.push(
      await layOutChapter(context, chapter, findChapterDoc(contents, chapter), chapterJob),
    );
  }
  return sections;
}

/** Returns those of the two indexes that have entries. */
async function layOutIndexes(
  context: BookContext,
  pages: FlowedPage[],
  job: Job,
): Promise<BookSection[]> {
  const mentions = await collectMentions(pages, job.createSubJob(0, 0.4));
  const entryLists = [
    await listNameEntries(context, mentions.personIds, job.createSubJob(0.4, 0.8)),
    await listPlaceEntries(context, mentions.placeIds, job.createSubJob(0.8, 1)),
  ];
  const sections: BookSection[] = [];
  for (const [index, entries] of entryLists.entries()) {
    if (entries.length > 0)
      sections.push(
        await layOutIndex(
          context,
          context.locale.t(INDEX_KEYS[index]),
          entries,
          job.createSubJob(1, 1),
        ),
      );
  }
  return sections;
}

export async function exportBook(
  tree: ExportableTree,
  contents: BookContents,
  environment: BookEnvironment,
  sink: ByteSink,
  job: Job,
): Promise<void> {
  const { book } = contents;
  const { locale, printing, readImage } = environment;
  const typography = createTypography(await resolveExportStyle(tree, book), BINDING_MARGIN_MM);
  const context: BookContext = { ...environment, tree, typography };
  const chapters = await layOutChapters(context, contents, job.createSubJob(0, 0.45));
  const {
    title,
    author,
    page: titlePage,
  } = await layOutTitlePage(context, book, environment.authorName);

  const contentsTitle = locale.t('reports:book.contents');
  const layOutContents = (entries: Bookmark[]): Promise<FlowedPage[]> =>
    paginateSlices(
      createContentsSlices(contentsTitle, entries, typography),
      () => typography.height,
      1,
      job.createSubJob(0.45, 0.45),
    );

  // Page numbers depend on the length of the contents, so a draft with every title reserves their pages.
  const allTitles = [
    ...chapters.map((chapter) => chapter.title),
    ...INDEX_KEYS.map((key) => locale.t(key)),
  ];
  const draftPages = await layOutContents(
    allTitles.map((entryTitle) => ({ title: entryTitle, pageIndex: 0 })),
  );
  const list = new PageList(book.isDoubleSided ?? false);
  list.addPage(titlePage, { omitsFooter: true });
  const contentsIndex = list.addSection({ title: contentsTitle, pages: draftPages.map(() => []) });
  const addSection = (section: BookSection): Bookmark => ({
    title: section.title,
    pageIndex: list.addSection(section),
  });
  const bookmarks = chapters.map(addSection);
  const indexes = await layOutIndexes(
    context,
    list.pages.map(({ content }) => content),
    job.createSubJob(0.45, 0.55),
  );
  bookmarks.push(...indexes.map(addSection));
  for (const [index, page] of (await layOutContents(bookmarks)).entries())
    list.pages[contentsIndex + index].content = page;

  const pages = {
    length: list.pages.length,
    *[Symbol.iterator](): Generator<Scene> {
      for (const { content, frame } of list.pages)
        yield framePage(drawFlowedPage(content).shapes, frame, typography);
    },
  };
  const options = { title, author, language: locale.language, bookmarks, readImage };
  await sink.writeBytes(await printing.writePdf(pages, options, job.createSubJob(0.55, 1)));
}
