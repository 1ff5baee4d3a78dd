import type { ByteSink } from '../files/byte-streams';
import { UserError } from '../i18n/user-error';
import type { Job } from '../jobs/job';
import type { JsonObject } from '../model/json';
import type { ReportDoc } from '../model/report-doc';
import { layOutReport } from '../pages/report-pages';
import type { Printing, RasterizeScene, ReadImage } from '../paper/printing';
import type { ExportableTree } from '../privacy/exportable-tree';
import { buildReport, type ReportEnvironment } from './build-report';
import { countItems, type ReportDocument } from './document';
import { formatCsv } from './formats/csv';
import { formatIcs } from './formats/ics';
import { formatRtf } from './formats/rtf';
import { loadRtfImages } from './formats/rtf-images';
import { writeTextChunks } from './formats/text-sink';
import { formatTxt } from './formats/txt';
import { resolveStyle, type ReportStyle, type StyleChoice } from './styles';

export const REPORT_MIME_TYPES = {
  pdf: 'application/pdf',
  rtf: 'application/rtf',
  csv: 'text/csv',
  txt: 'text/plain',
  ics: 'text/calendar',
};

export type ReportFormat = keyof typeof REPORT_MIME_TYPES;

export interface ExportEnvironment extends ReportEnvironment {
  printing: Printing;
  readImage: ReadImage;
}

export interface ReportExportEnvironment extends ExportEnvironment {
  rasterizeScene: RasterizeScene;
}

export function listReportFormats({ type }: ReportDoc): ReportFormat[] {
  return type === 'anniversaries'
    ? ['pdf', 'rtf', 'csv', 'txt', 'ics']
    : ['pdf', 'rtf', 'csv', 'txt'];
}

async function blankFields(
  tree: ExportableTree,
  values: JsonObject,
  names: string[],
): Promise<JsonObject> {
  const blanked = { ...values };
  for (const name of names) {
    const value = values[name];
    if (typeof value === 'string') blanked[name] = await tree.blankNames(value);
  }
  return blanked;
}

/** Resolves a style, without hidden names in the header and footer that the user wrote. */
export async function resolveExportStyle(
  tree: ExportableTree,
  { styleId, styleOverrides = {} }: StyleChoice,
): Promise<ReportStyle> {
  return resolveStyle({
    styleId,
    styleOverrides: await blankFields(tree, styleOverrides, ['headerText', 'footerText']),
  });
}

/** Builds a report for a file, without hidden names in the title and place that the user wrote. */
export async function buildExportReport(
  tree: ExportableTree,
  doc: ReportDoc,
  environment: ReportEnvironment,
  job: Job,
): Promise<ReportDocument> {
  return buildReport(
    tree,
    { ...doc, params: await blankFields(tree, doc.params, ['title', 'placeText']) },
    environment,
    job,
  );
}

async function formatAsText(
  document: ReportDocument,
  format: Exclude<ReportFormat, 'pdf'>,
  style: ReportStyle,
  { locale, readImage, rasterizeScene }: ReportExportEnvironment,
  job: Job,
): Promise<Iterable<string>> {
  switch (format) {
    case 'txt':
      return formatTxt(document);
    case 'csv':
      return formatCsv(document, locale.t);
    case 'ics':
      if (!document.listCalendarEvents) throw new UserError('reports:errors.noCalendar');
      return formatIcs(document.title, document.listCalendarEvents(), new Date());
    case 'rtf': {
      const images = await loadRtfImages(document.blocks, readImage, rasterizeScene, job);
      return formatRtf(document, style, images);
    }
  }
}

export async function exportReport(
  tree: ExportableTree,
  doc: ReportDoc,
  format: ReportFormat,
  environment: ReportExportEnvironment,
  sink: ByteSink,
  job: Job,
): Promise<void> {
  const style = await resolveExportStyle(tree, doc);
  const document = await buildExportReport(tree, doc, environment, job.createSubJob(0, 0.3));
  if (format !== 'pdf') {
    const chunks = await formatAsText(
      document,
      format,
      style,
      environment,
      job.createSubJob(0.3, 0.4),
    );
    return writeTextChunks(chunks, countItems(document.blocks), sink, job.createSubJob(0.4, 1));
  }
  const { printing, readImage, locale } = environment;
  const { pages, bookmarks } = await layOutReport(document, style, job.createSubJob(0.3, 0.5));
  const options = { title: document.title, language: locale.language, bookmarks, readImage };
  await sink.writeBytes(await printing.writePdf(pages, options, job.createSubJob(0.5, 1)));
}
