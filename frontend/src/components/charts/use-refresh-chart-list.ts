import { useTree } from '@/hooks/use-tree';
import { getTreeQueryKey, useServices } from '@/services/app-services';

export const CHART_LIST_KEY = 'charts';

/** Returns a function that reloads the gallery's list. The store reports changes to records, but not to drafts. */
export function useRefreshChartList(): () => Promise<void> {
  const { queryClient } = useServices();
  const queryKey = [...getTreeQueryKey(useTree().id), CHART_LIST_KEY];
  return async () => {
    // Invalidation alone would let a first read that is under way finish with the old drafts.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  };
}
