import { useTree } from '@/hooks/use-tree';
import { getTreeQueryKey, useServices } from '@/services/app-services';

export const CHART_LIST_KEY = 'charts';

/** Returns a function that reloads the gallery's list. The store reports changes to records, but not to drafts. */
export function useRefreshChartList(): () => Promise<void> {
  const { queryClient } = useServices();
  const treeId = useTree().id;
  return () =>
    queryClient.invalidateQueries({ queryKey: [...getTreeQueryKey(treeId), CHART_LIST_KEY] });
}
