import {
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTree } from '@/hooks/use-tree';
import { getTreeQueryKey, useServices, type AppServices } from '@/services/app-services';
import { getOriginalUri, getThumbnailUri } from '@/services/media-uris';

type MediaVariant = 'thumbnail' | 'original';

/** In a cloud tree, a media record arrives before the other device has uploaded its file. */
const MISSING_FILE_RETRY_MS = 5000;

function createUriQuery(
  services: AppServices,
  treeId: string,
  fileKey: string | undefined,
  variant: MediaVariant,
): UseQueryOptions<string | null> {
  const getUri = variant === 'thumbnail' ? getThumbnailUri : getOriginalUri;
  return {
    queryKey: [...getTreeQueryKey(treeId), 'mediaUri', fileKey, variant],
    queryFn: async () => (fileKey && (await getUri(services, treeId, fileKey))) ?? null,
    refetchInterval: ({ state }) =>
      fileKey && state.data === null && services.store.getCloudLink(treeId)
        ? MISSING_FILE_RETRY_MS
        : false,
  };
}

/** Returns an address that an image view can show. The data is null when the content is not available. */
export function useMediaUri(
  fileKey: string | undefined,
  variant: MediaVariant,
): UseQueryResult<string | null> {
  return useQuery(createUriQuery(useServices(), useTree().id, fileKey, variant));
}

/** Returns the addresses that are ready so far, by file key. The map changes only when they do. */
export function useMediaUris(
  fileKeys: readonly string[],
  variant: MediaVariant = 'thumbnail',
): Map<string, string> {
  const services = useServices();
  const treeId = useTree().id;
  const uniqueKeys = [...new Set(fileKeys)];
  const entries = useQueries({
    queries: uniqueKeys.map((fileKey) => createUriQuery(services, treeId, fileKey, variant)),
    combine: (results) =>
      results.flatMap(({ data }, index) => (data ? [[uniqueKeys[index], data] as const] : [])),
  });
  return useMemo(() => new Map(entries), [entries]);
}
