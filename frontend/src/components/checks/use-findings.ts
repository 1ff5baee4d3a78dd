import { getOverviewCache } from '@kinbough/core/overview/overview-cache';
import {
  partitionFindings,
  type PartitionedFindings,
} from '@kinbough/core/plausibility/dismissals';
import type { Tree } from '@kinbough/core/store/tree';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTreeQuery } from '@/hooks/use-tree-query';

export async function loadFindings(tree: Tree): Promise<PartitionedFindings> {
  return partitionFindings(tree, (await getOverviewCache(tree).getOverview()).findings);
}

export function useFindings(): UseQueryResult<PartitionedFindings> {
  return useTreeQuery(['findings'], loadFindings);
}
