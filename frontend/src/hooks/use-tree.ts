import type { Tree } from '@kinbough/core/store/tree';
import type { TreeSummary } from '@kinbough/core/store/tree-rows';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { TREE_LIST_QUERY_KEY, useServices } from '@/services/app-services';

export const TreeContext = createContext<Tree | undefined>(undefined);

/** Returns the tree that the current route's `treeId` parameter names. */
export function useTree(): Tree {
  const tree = use(TreeContext);
  if (!tree) throw new Error('useTree was called on a route without a treeId parameter');
  return tree;
}

function useTreeListSelection<Selection>(
  select: (trees: TreeSummary[]) => Selection,
): UseQueryResult<Selection> {
  const { store } = useServices();
  return useQuery({ queryKey: TREE_LIST_QUERY_KEY, queryFn: () => store.listTrees(), select });
}

export function useTreeList(): UseQueryResult<TreeSummary[]> {
  return useTreeListSelection((trees) => trees);
}

/** Returns one field of the current tree's summary, and re-renders only when that field changes. */
export function useTreeSummary<Field extends keyof TreeSummary>(
  field: Field,
): TreeSummary[Field] | undefined {
  const tree = useTree();
  return useTreeListSelection((trees) => trees.find(({ id }) => id === tree.id)?.[field]).data;
}

/** Tells whether to show edit controls. */
export function useCanEdit(): boolean {
  const role = useTreeSummary('role');
  return role === 'owner' || role === 'editor';
}

export function useIsOwner(): boolean {
  return useTreeSummary('role') === 'owner';
}
