import { extname } from 'node:path';
import { exportGedcom } from '@kinbough/core/gedcom/export-gedcom';
import { exportGedzip } from '@kinbough/core/gedcom/export-gedzip';
import { createExportableTree } from '@kinbough/core/privacy/exportable-tree';
import { writeOutputFile } from '../../node/node-files';
import { getOutputPath, type HeadlessJob } from '../headless-job';

export const runJob: HeadlessJob = async ({ tree, options, locale, job }) => {
  const outputPath = getOutputPath(options);
  const extension = extname(outputPath).toLowerCase();
  if (extension !== '.ged' && extension !== '.gdz')
    throw new Error(`--out must end in .ged or .gdz, not "${extension}".`);
  const { maskLiving, includeHidden } = options;
  const exportableTree = await createExportableTree(
    tree,
    { locale, maskLiving, includeHidden, includeUnread: true },
    job,
  );
  const exportTree = extension === '.gdz' ? exportGedzip : exportGedcom;
  await writeOutputFile<unknown>(outputPath, (sink) => exportTree(exportableTree, sink, job));
  return {
    out: outputPath,
    persons: await exportableTree.countRecords('person'),
    families: await exportableTree.countRecords('family'),
  };
};
