import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import type { Locale } from '../i18n/locale';
import { UserError } from '../i18n/user-error';
import { getDisplayName } from '../model/names';
import type { ReportDoc } from '../model/report-doc';
import type { Tree } from '../store/tree';
import { getHomePerson, getRecord, type TreeReader } from '../store/tree-reader';
import { isReportTypeId, REPORT_TYPES, type ReportTypeId } from './catalogue';
import { SentenceWriter } from './narrative/sentence-writer';
import {
  DEFAULT_PARAMS,
  PARAM_SPECS,
  PARAMS_VERSION,
  type ParamName,
  type ReportParams,
} from './params';
import type { ReportType } from './report-type';
import { readSettings } from './settings-spec';

/** `parts` lists the sections or columns to show, in order. */
export type ParamChanges = Partial<ReportParams> & { parts?: string[] };

export function createReportDoc(
  id: string,
  type: ReportTypeId,
  params: ParamChanges = {},
): ReportDoc {
  return {
    kind: 'report',
    id,
    type,
    params: { version: PARAMS_VERSION, ...params },
    styleId: 'classic',
  };
}

/** @throws UserError when a newer version of the app saved `doc`. */
export function getReportType({ type, params }: ReportDoc): ReportType {
  if (!isReportTypeId(type) || Number(params.version) > PARAMS_VERSION)
    throw new UserError('reports:errors.newerVersion');
  return REPORT_TYPES[type];
}

/** @throws UserError when a newer version of the app saved `doc`. */
export function assertSupportedReport(doc: ReportDoc): void {
  getReportType(doc);
}

/** Returns a new report. A type that needs a person is about the home person, unless `personId` is given. */
export async function createDefaultReportDoc(
  tree: Tree,
  type: ReportTypeId,
  personId?: string,
): Promise<ReportDoc> {
  const needsHomePerson = !personId && REPORT_TYPES[type].personRole === 'root';
  return createReportDoc(tree.ids.createUuid(), type, {
    personId: needsHomePerson ? (await getHomePerson(tree))?.id : personId,
  });
}

export function getReportParams(doc: ReportDoc): ReportParams {
  return readSettings(PARAM_SPECS, DEFAULT_PARAMS, doc.params);
}

/** Returns the type's own parameters and those of its scope, without any that the others make pointless. */
export function listEffectiveParams(doc: ReportDoc): ParamName[] {
  const { personRole, paramNames } = getReportType(doc);
  const { personId, scope, narrativeScope } = getReportParams(doc);
  if (narrativeScope === 'person') return difference(paramNames, ['generations', 'line']);
  if (personRole !== 'filter' || !personId) return paramNames;
  return scope === 'person' || scope === 'relatives'
    ? ['scope', ...paramNames]
    : ['scope', 'generations', ...paramNames];
}

/** Returns the sections or columns to show, in order. */
export function getShownParts(doc: ReportDoc): string[] {
  const { parts, optionalParts = [] } = getReportType(doc);
  const storedParts = Array.isArray(doc.params.parts)
    ? intersection(doc.params.parts.map(String), parts)
    : [];
  return storedParts.length > 0 ? storedParts : difference(parts, optionalParts);
}

/** Names a report for lists and file names, without building it. */
export async function getReportName(
  reader: TreeReader,
  doc: ReportDoc,
  locale: Locale,
): Promise<string> {
  const { t } = locale;
  const { title, personId, narrativeScope } = getReportParams(doc);
  const type = t(isReportTypeId(doc.type) ? `reports:type.${doc.type}.name` : 'model:kind.report');
  const person = await getRecord(reader, 'person', personId);
  if (title?.trim() || !person) return title?.trim() || type;
  const name = getDisplayName(person, t);
  return doc.type === 'narrative'
    ? new SentenceWriter(locale).fillPlainTemplate(`title.${narrativeScope}`, { name })
    : t('reports:typeAndPerson', { type, name });
}
