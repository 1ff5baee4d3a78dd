import { checkTree } from '@kinbough/core/plausibility/check-tree';
import { describeFindings } from '@kinbough/core/plausibility/describe-finding';
import { loadImportedIds } from '../../node/find-person';
import type { HeadlessJob } from '../headless-job';

export const runJob: HeadlessJob = async ({ tree, locale, job }) => {
  const findings = await describeFindings(tree, await checkTree(tree, job), locale);
  const getImportedId = await loadImportedIds(
    tree,
    findings.flatMap(({ personIds }) => personIds),
  );
  return findings.map(({ rule, personIds, severity, message, values }) => ({
    rule,
    persons: personIds.map(getImportedId),
    severity,
    message,
    values,
  }));
};
