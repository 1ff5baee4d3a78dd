import { countRecords } from '@kinbough/core/gedcom/import-gedcom';
import { getImportReceipt } from '@kinbough/core/gedcom/import-receipt';
import { loadImportedIds } from '../../node/find-person';
import type { HeadlessJob } from '../headless-job';

const MAX_PRINTED_PROBLEMS = 1000;

export const runJob: HeadlessJob = async ({ tree }) => {
  const receipt = await getImportReceipt(tree);
  // A restored backup has no receipt.
  if (!receipt) return { ...(await countRecords(tree)), errors: 0 };
  const problems = receipt.problems.slice(0, MAX_PRINTED_PROBLEMS);
  const getImportedId = await loadImportedIds(
    tree,
    problems.flatMap(({ personId }) => personId ?? []),
  );
  return {
    ...receipt.counts,
    errors: receipt.problemCount,
    encoding: receipt.encoding,
    missingMedia: receipt.missingMedia.length,
    unreadTags: receipt.unreadTags,
    problems: problems.map(({ personId, ...problem }) => ({
      ...problem,
      person: personId && getImportedId(personId),
    })),
  };
};
