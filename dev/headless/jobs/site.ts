import { writeFileSync } from 'node:fs';
import { mkdir, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { createExportableTree } from '@kinbough/core/privacy/exportable-tree';
import { buildSite } from '@kinbough/core/site/build/build-site';
import { DEFAULT_SITE_SECTIONS } from '@kinbough/core/site/site-format';
import { getTreeSettings } from '@kinbough/core/store/tree-reader';
import { MemorySite } from '../../node/memory-site';
import { encodePicture } from '../../node/node-printing';
import { getOutputPath, type HeadlessJob } from '../headless-job';

/** Living persons are always masked, which is the app's default for websites. */
export const runJob: HeadlessJob = async ({ tree, options, locale, job }) => {
  const out = getOutputPath(options);
  await mkdir(out, { recursive: true });
  // A page left from an earlier run could show a person who is hidden now.
  if ((await readdir(out)).length > 0)
    throw new Error(`--out must be a new or empty directory, and ${out} has files.`);

  const exportableTree = await createExportableTree(tree, { locale, maskLiving: true }, job);
  const { name: title } = await getTreeSettings(exportableTree);
  const site = new MemorySite((fileName, content) => writeFileSync(join(out, fileName), content));
  const summary = await buildSite(
    exportableTree,
    { title, sections: DEFAULT_SITE_SECTIONS, encodePicture },
    site,
    job,
  );
  return { out, ...summary, pageCount: await site.writePages() };
};
