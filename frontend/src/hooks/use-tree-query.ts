import { createJob, type Job } from '@kinbough/core/jobs/job';
import { LIST_PAGE_SIZE } from '@kinbough/core/store/record-queries';
import type { Tree } from '@kinbough/core/store/tree';
import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId } from 'react';
import { getTreeQueryKey } from '@/services/app-services';
import { useTree } from './use-tree';

/** `job` is cancelled when the result is no longer needed. Return null, not undefined, for "none". */
type LoadData<Data> = (tree: Tree, job: Job) => Promise<Data>;

interface TreeQueryOptions {
  enabled?: boolean;
  /** Keeps showing the last result while the result for a new `key` loads. */
  keepPrevious?: boolean;
  /** Reads again after each change even while the screen is not focused. */
  refetchesUnfocused?: boolean;
  /** Keeps the previous result when the new one is equal. It suits small, plain data. */
  structuralSharing?: boolean;
  onProgress?: (fraction: number) => void;
}

/**
 * Reads from the current tree, and again after each change while the screen is focused.
 * `key` names the query and lists every input of `loadData`.
 */
export function useTreeQuery<Data>(
  key: unknown[],
  loadData: LoadData<Data>,
  {
    enabled,
    keepPrevious,
    refetchesUnfocused = false,
    structuralSharing = false,
    onProgress,
  }: TreeQueryOptions = {},
): UseQueryResult<Data> {
  const tree = useTree();
  return useQuery({
    queryKey: [...getTreeQueryKey(tree.id), ...key],
    queryFn: ({ signal }) => loadData(tree, createJob({ signal, onProgress })),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    structuralSharing,
    subscribed: useIsFocused() || refetchesUnfocused,
    enabled,
  });
}

/** Reads from the current tree once, uncached. Editors start from it, so sync cannot reset a form. */
export function useTreeSnapshot<Data>(
  key: unknown[],
  loadData: LoadData<Data>,
  onProgress?: (fraction: number) => void,
): UseQueryResult<Data> {
  const tree = useTree();
  return useQuery({
    queryKey: ['snapshot', useId(), ...key],
    queryFn: ({ signal }) => loadData(tree, createJob({ signal, onProgress })),
    gcTime: 0,
  });
}

function flattenPages<Item>(data: InfiniteData<Item[]>): Item[] {
  return data.pages.flat();
}

/** Reads a list in pages of `LIST_PAGE_SIZE` rows, for `PagedList`. */
export function useTreePages<Item>(
  key: unknown[],
  loadPage: (tree: Tree, offset: number) => Promise<Item[]>,
): UseInfiniteQueryResult<Item[]> {
  const tree = useTree();
  return useInfiniteQuery({
    queryKey: [...getTreeQueryKey(tree.id), ...key],
    queryFn: ({ pageParam }) => loadPage(tree, pageParam),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length < LIST_PAGE_SIZE ? undefined : pages.length * LIST_PAGE_SIZE,
    select: flattenPages<Item>,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}
