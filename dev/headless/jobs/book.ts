import { extname } from 'node:path';
import { exportBook } from '@kinbough/core/books/export-book';
import { createFamilyBook } from '@kinbough/core/books/family-book';
import { createExportableTree } from '@kinbough/core/privacy/exportable-tree';
import { createExportEnvironment } from '../../node/export-environment';
import { findImportedPerson } from '../../node/find-person';
import { writeOutputFile } from '../../node/node-files';
import { getOutputPath, type HeadlessJob } from '../headless-job';

export const runJob: HeadlessJob = async ({ tree, args: [importedId], options, locale, job }) => {
  const out = getOutputPath(options);
  if (extname(out).toLowerCase() !== '.pdf') throw new Error('--out must end in .pdf.');
  const person = await findImportedPerson(tree, importedId);
  const contents = await createFamilyBook(
    tree,
    person,
    { locale, generations: options.generations },
    job,
  );
  const exportableTree = await createExportableTree(
    tree,
    { locale, maskLiving: options.maskLiving },
    job,
  );
  await writeOutputFile(out, (sink) =>
    exportBook(exportableTree, contents, createExportEnvironment(tree, locale), sink, job),
  );
  return { out };
};
