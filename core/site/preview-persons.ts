import type { Job } from '../jobs/job';
import { forEachInJob } from '../jobs/job-collections';
import type { ExportOptions } from '../privacy/export-options';
import { createExportableTree } from '../privacy/exportable-tree';
import type { Tree } from '../store/tree';

export type Visibility = 'shown' | 'masked' | 'hidden';

/** Groups the ids of all persons by what a site with these privacy options shows of them. */
export async function groupPersonsByVisibility(
  tree: Tree,
  options: ExportOptions,
  job: Job,
): Promise<Record<Visibility, string[]>> {
  const exportableTree = await createExportableTree(tree, options, job);
  const { persons } = await exportableTree.getGraph(job);
  const groups: Record<Visibility, string[]> = { shown: [], masked: [], hidden: [] };
  await forEachInJob([...(await tree.getGraph(job)).persons.keys()], job, (personId) => {
    if (!persons.has(personId)) groups.hidden.push(personId);
    else groups[exportableTree.isMasked(personId) ? 'masked' : 'shown'].push(personId);
  });
  return groups;
}
