import { collectBytes } from '@kinbough/core/files/byte-streams';
import { createLocale } from '@kinbough/core/i18n/locale';
import { createJob } from '@kinbough/core/jobs/job';
import { createExportableTree } from '@kinbough/core/privacy/exportable-tree';
import { buildReport } from '@kinbough/core/reports/build-report';
import { REPORT_TYPES } from '@kinbough/core/reports/catalogue';
import { exportReport } from '@kinbough/core/reports/export-report';
import { createReportDoc } from '@kinbough/core/reports/report-docs';
import { toPlainText } from '@kinbough/core/reports/rich-text';
import { createExportEnvironment } from '@kinbough/dev/node/export-environment';
import { ROOT_ID } from './awkward-families';

const ENGLISH = createLocale();
/** 1 January 2027 as a Julian day number. */
const TODAY = 2_461_407;

export function createTestDoc(type, params = {}) {
  const personId = REPORT_TYPES[type].personRole === 'filter' ? undefined : ROOT_ID;
  return createReportDoc('report', type, { personId, ...params });
}

export function createTestEnvironment(tree, locale = ENGLISH) {
  return { ...createExportEnvironment(tree, locale), today: TODAY };
}

export function buildTestReport(tree, type, params = {}, locale = ENGLISH) {
  return buildReport(
    tree,
    createTestDoc(type, params),
    createTestEnvironment(tree, locale),
    createJob(),
  );
}

/** Returns a report as one line for each heading, paragraph and row. Cells are separated by " | ". */
export async function readReportLines(tree, type, params = {}, locale = ENGLISH) {
  const { blocks } = await buildTestReport(tree, type, params, locale);
  const lines = blocks.flatMap((block) => {
    if (block.type === 'table')
      return block.rows.map(({ cells }) => cells.map(toPlainText).join(' | '));
    return block.text ? `${block.label ?? ''} ${toPlainText(block.text)}` : [];
  });
  return lines.map((line) => line.replace(/\s+/g, ' ').trim());
}

export async function exportTestReport(tree, doc, format, options = {}) {
  const exportableTree = await createExportableTree(tree, {
    locale: ENGLISH,
    today: TODAY,
    ...options,
  });
  return collectBytes((sink) =>
    exportReport(exportableTree, doc, format, createTestEnvironment(tree), sink, createJob()),
  );
}
