import { convertTimeToDay } from '../dates/day-range';
import type { Locale } from '../i18n/locale';
import type { Job } from '../jobs/job';
import type { ReportDoc } from '../model/report-doc';
import type { GeoData } from '../places/geo-data';
import type { TreeReader } from '../store/tree-reader';
import { ReportRecords } from './data/report-records';
import { SourceNotes } from './data/source-notes';
import { createParagraph, type ReportContent, type ReportDocument } from './document';
import { getReportParams, getReportType, getShownParts } from './report-docs';
import type { ReportContext, ReportType } from './report-type';
import { toPlainText } from './rich-text';

export interface ReportEnvironment {
  locale: Locale;
  geoData: GeoData;
  /** A Julian day number. The default is the current day. */
  today?: number;
}

function describeSelection(
  { params, records, locale }: ReportContext,
  type: ReportType,
  { entryCount }: ReportContent,
): string[] {
  const { personId, scope, fromYear, toYear, placeText } = params;
  const { t } = locale;
  const phrases: string[] = [];
  if (personId && type.personRole !== 'root') {
    const key = type.personRole === 'filter' ? scope : 'compare';
    phrases.push(t(`reports:selection.${key}`, { name: toPlainText(records.getName(personId)) }));
  }
  if (fromYear !== undefined)
    phrases.push(
      t(toYear === undefined ? 'reports:selection.from' : 'reports:selection.between', {
        fromYear,
        toYear,
      }),
    );
  else if (toYear !== undefined) phrases.push(t('reports:selection.to', { toYear }));
  if (placeText?.trim()) phrases.push(placeText.trim());
  if (entryCount) phrases.push(t('reports:selection.entryCount', { count: entryCount }));
  return phrases;
}

/**
 * Gathers and words the report that `doc` describes.
 * @throws UserError when its person is not in `reader`.
 */
export async function buildReport(
  reader: TreeReader,
  doc: ReportDoc,
  environment: ReportEnvironment,
  job: Job,
): Promise<ReportDocument> {
  const { locale, geoData, today = convertTimeToDay(Date.now()) } = environment;
  const type = getReportType(doc);
  const params = getReportParams(doc);
  const records = new ReportRecords(reader, locale);
  const notes = new SourceNotes(params.includesSourceNotes);
  const context: ReportContext = {
    reader,
    locale,
    geoData,
    today,
    params,
    parts: getShownParts(doc),
    records,
    notes,
  };
  if (params.personId !== undefined) {
    await records.loadPersons([params.personId], job.createSubJob(0, 0));
    records.requirePerson(params.personId);
  }

  const content = await type.buildContent(context, job.createSubJob(0, 0.95));
  const noteBlocks = await notes.buildSection(reader, locale.t, job.createSubJob(0.95, 1));
  const typeName = locale.t(`reports:type.${doc.type}.name`);
  const title = params.title?.trim() || (content.title ?? typeName);
  const selection = describeSelection(context, type, content).join(' · ');
  return {
    ...content,
    selection,
    title,
    subtitle: [title === typeName ? '' : typeName, selection].filter(Boolean).join(' · '),
    blocks:
      content.blocks.length > 0
        ? content.blocks.concat(noteBlocks)
        : [createParagraph(locale.t('reports:empty'), 'remark')],
  };
}
