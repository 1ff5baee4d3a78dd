import { buildChartPages } from '../charts/chart-pages';
import { getChartTitle } from '../charts/chart-title';
import { changeSettings } from '../charts/settings';
import { UserError } from '../i18n/user-error';
import type { Job } from '../jobs/job';
import { isPicture } from '../media/pictures';
import type { ChartDoc } from '../model/chart-doc';
import type { BookChapter, ReportDoc } from '../model/report-doc';
import { flowBlocks } from '../pages/flow-blocks';
import { embedScene } from '../pages/picture-slices';
import { measureSlices, paginateSlices, type FlowedPage, type Slice } from '../pages/slices';
import { createTitleSlices } from '../pages/text-slices';
import type { Typography } from '../pages/typography';
import type { ExportableTree } from '../privacy/exportable-tree';
import type { ReportEnvironment } from '../reports/build-report';
import { createParagraphs, type Block } from '../reports/document';
import { buildExportReport } from '../reports/export-report';
import { getRecord } from '../store/tree-reader';
import { getChapterTitle, type ChapterDoc } from './book-contents';

export interface BookContext extends ReportEnvironment {
  tree: ExportableTree;
  typography: Typography;
}

/** A part of a book that starts on a new page and appears in the contents. */
export interface BookSection {
  title: string;
  pages: FlowedPage[];
}

async function layOutText(
  { tree, typography, locale }: BookContext,
  chapter: BookChapter,
  customTitle: string,
  job: Job,
): Promise<BookSection> {
  const title = customTitle || locale.t('reports:book.untitledChapter');
  const blocks: Block[] = createParagraphs(await tree.blankNames(chapter.text ?? ''));
  const picture = await getRecord(tree, 'media', chapter.mediaId);
  if (picture && isPicture(picture))
    blocks.push({
      type: 'gallery',
      pictures: [{ fileKey: picture.fileKey, caption: picture.caption ?? '' }],
    });
  return { title, pages: await flowBlocks({ title }, blocks, typography, job) };
}

async function layOutReportChapter(
  context: BookContext,
  doc: ReportDoc,
  customTitle: string,
  job: Job,
): Promise<BookSection> {
  const report = await buildExportReport(context.tree, doc, context, job.createSubJob(0, 0.6));
  const title = customTitle || report.title;
  const titles = { title, subtitle: report.selection };
  return {
    title,
    pages: await flowBlocks(titles, report.blocks, context.typography, job.createSubJob(0.6, 1)),
  };
}

async function layOutChart(
  context: BookContext,
  doc: ChartDoc,
  customTitle: string,
  job: Job,
): Promise<BookSection> {
  const { tree, typography, locale, geoData } = context;
  const title = customTitle || (await tree.blankNames(await getChartTitle(tree, doc, locale)));
  const titleSlices = createTitleSlices({ title }, typography);
  const height = Math.max(typography.height / 2, typography.height - measureSlices(titleSlices));
  const size = { width: Math.floor(typography.width), height: Math.floor(height) };
  const chartPages = await buildChartPages(
    tree,
    changeSettings(doc, { showsTitle: false, showsCrest: false, showsFrame: false }),
    {
      size,
      locale,
      geoData,
      job,
    },
  );
  const chartSlices = chartPages.map(({ scene, personIds }): Slice => ({
    height: scene.height,
    draw(canvas, y) {
      canvas.shapes.push(embedScene(scene, 0, y));
      for (const personId of personIds) canvas.personIds.add(personId);
    },
  }));
  return {
    title,
    pages: await paginateSlices([...titleSlices, ...chartSlices], () => typography.height, 1, job),
  };
}

/** @throws UserError that names the chapter, when its report or chart no longer exists or cannot be exported. */
export async function layOutChapter(
  context: BookContext,
  chapter: BookChapter,
  doc: ChapterDoc | undefined,
  job: Job,
): Promise<BookSection> {
  const { tree, locale } = context;
  const customTitle = await tree.blankNames(chapter.title ?? '');
  try {
    if (chapter.kind === 'text') return await layOutText(context, chapter, customTitle, job);
    if (!doc) throw new UserError('reports:errors.docMissing');
    return await (doc.kind === 'report'
      ? layOutReportChapter(context, doc, customTitle, job)
      : layOutChart(context, doc, customTitle, job));
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    const title = await getChapterTitle(tree, chapter, doc, locale);
    throw new UserError('reports:errors.chapterFailed', {
      title,
      reason: locale.t(error.textKey, error.params),
    });
  }
}
