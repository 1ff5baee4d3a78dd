import { findKinships } from '@kinbough/core/kinship/find-kinships';
import { formatKinship } from '@kinbough/core/kinship/format-kinship';
import { findImportedPerson } from '../../node/find-person';
import type { HeadlessJob } from '../headless-job';

export const runJob: HeadlessJob = async ({ tree, args, locale, job }) => {
  const from = await findImportedPerson(tree, args[0]);
  const to = await findImportedPerson(tree, args[1]);
  const kinships = findKinships(await tree.getGraph(job), from.id, to.id);
  return { terms: kinships.map((kinship) => formatKinship(kinship, locale.language)) };
};
