import type { Tree } from '@kinbough/core/store/tree';
import type { CloudLink } from '@kinbough/core/store/tree-rows';
import { useQuery } from '@tanstack/react-query';
import { TREE_LIST_QUERY_KEY, useServices } from '@/services/app-services';

/** Returns the account's cloud trees, including those that cannot be opened yet. */
export function useCloudTrees(): { tree: Tree; link: CloudLink }[] {
  const { store } = useServices();
  const { data } = useQuery({
    queryKey: [...TREE_LIST_QUERY_KEY, 'cloud'],
    queryFn: () => store.listCloudTrees(),
    initialData: () => store.listCloudTrees(),
  });
  return data;
}
