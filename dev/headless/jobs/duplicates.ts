import { findDuplicates } from '@kinbough/core/matching/find-duplicates';
import { describeReason } from '@kinbough/core/matching/match';
import { loadImportedIds } from '../../node/find-person';
import type { HeadlessJob } from '../headless-job';

export const runJob: HeadlessJob = async ({ tree, locale, job }) => {
  const pairs = await findDuplicates(tree, 'person', job);
  const getImportedId = await loadImportedIds(
    tree,
    pairs.flatMap(({ ids }) => ids),
  );
  return pairs.map(({ ids, match }) => ({
    persons: ids.map(getImportedId),
    score: match?.score,
    reasons: match?.reasons.map((reason) => describeReason(reason, locale.t)),
  }));
};
