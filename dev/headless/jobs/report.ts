import { extname } from 'node:path';
import { createExportableTree } from '@kinbough/core/privacy/exportable-tree';
import {
  isReportTypeId,
  REPORT_TYPE_IDS,
  REPORT_TYPES,
  type ReportTypeId,
} from '@kinbough/core/reports/catalogue';
import { exportReport, listReportFormats } from '@kinbough/core/reports/export-report';
import { createReportDoc } from '@kinbough/core/reports/report-docs';
import type { Tree } from '@kinbough/core/store/tree';
import { getHomePerson } from '@kinbough/core/store/tree-reader';
import { createExportEnvironment } from '../../node/export-environment';
import { findImportedPerson } from '../../node/find-person';
import { writeOutputFile } from '../../node/node-files';
import { getOutputPath, type HeadlessJob } from '../headless-job';

const TYPES_WITH_OPTIONAL_ROOT: ReportTypeId[] = ['map', 'person-analysis'];

async function findRootId(
  tree: Tree,
  type: ReportTypeId,
  importedId: string | undefined,
): Promise<string | undefined> {
  const needsRoot = REPORT_TYPES[type].personRole === 'root';
  if (!importedId) return needsRoot ? (await getHomePerson(tree))?.id : undefined;
  return needsRoot || TYPES_WITH_OPTIONAL_ROOT.includes(type)
    ? (await findImportedPerson(tree, importedId)).id
    : undefined;
}

export const runJob: HeadlessJob = async ({
  tree,
  args: [type, importedId],
  options,
  locale,
  job,
}) => {
  if (!isReportTypeId(type))
    throw new Error(`The report type must be one of: ${REPORT_TYPE_IDS.join(', ')}.`);
  const out = getOutputPath(options);
  const personId = await findRootId(tree, type, importedId);
  const doc = createReportDoc(tree.ids.createUuid(), type, {
    personId,
    generations: options.generations,
  });
  const formats = listReportFormats(doc);
  const format = formats.find((extension) => `.${extension}` === extname(out).toLowerCase());
  if (!format) throw new Error(`--out must end in one of: .${formats.join(', .')}.`);

  const exportableTree = await createExportableTree(
    tree,
    { locale, maskLiving: options.maskLiving },
    job,
  );
  await writeOutputFile(out, (sink) =>
    exportReport(exportableTree, doc, format, createExportEnvironment(tree, locale), sink, job),
  );
  return { out };
};
