import { deleteUnusedFiles } from '@kinbough/core/media/unused-files';
import { Store } from '@kinbough/core/store/store';
import { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { Platform } from '@/platform/platform';
import { CloudService } from './cloud/cloud-service';

/** The long-lived objects that screens work with. */
export interface AppServices {
  platform: Platform;
  store: Store;
  queryClient: QueryClient;
  cloud: CloudService;
  fileCleanupTimer: ReturnType<typeof setTimeout>;
}

/** Keeps the cleanup out of the way of the first screens. */
const FILE_CLEANUP_DELAY_MS = 20_000;

export const TREE_LIST_QUERY_KEY = ['trees'];

export function getTreeQueryKey(treeId: string): unknown[] {
  return ['tree', treeId];
}

/** Opens the store. `onDatabaseLost` is called when another browser tab takes the database over. */
export async function startServices(
  platform: Platform,
  onDatabaseLost: () => void,
): Promise<AppServices> {
  let cloud: CloudService | undefined = undefined;
  const store = await Store.open({
    connection: await platform.openDatabase(() => {
      cloud?.stop();
      onDatabaseLost();
    }),
    deviceId: await platform.getDeviceId(),
    mediaFiles: platform.mediaFiles,
    getRandomBytes: platform.getRandomBytes,
  });
  // Most queries read SQLite, so they run offline and stay fresh until the store reports a change.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 60_000, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  store.changes.subscribe((treeId) => {
    void queryClient.invalidateQueries({ queryKey: TREE_LIST_QUERY_KEY });
    if (store.findTree(treeId))
      void queryClient.invalidateQueries({ queryKey: getTreeQueryKey(treeId) });
  });
  cloud = await CloudService.start(platform, store, queryClient);
  // If the cleanup fails, the next start repeats it.
  const fileCleanupTimer = setTimeout(
    () => void deleteUnusedFiles(store).catch(() => undefined),
    FILE_CLEANUP_DELAY_MS,
  );
  return { platform, store, queryClient, cloud, fileCleanupTimer };
}

export function stopServices({ cloud, queryClient, fileCleanupTimer }: AppServices): void {
  clearTimeout(fileCleanupTimer);
  cloud.stop();
  queryClient.clear();
}

export const ServicesContext = createContext<AppServices | undefined>(undefined);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
