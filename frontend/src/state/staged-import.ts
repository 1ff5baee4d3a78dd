import type { StagedImport } from '@kinbough/core/merging/import/staged-import';
import type { Store } from '@kinbough/core/store/store';
import { create } from 'zustand';

/** The file that awaits review. There is one at a time. */
export const useStagedImport = create<{ staged?: StagedImport }>(() => ({}));

/** Replaces or clears the file under review, and removes the previous one from the device. */
export function setStagedImport(store: Store, staged: StagedImport | undefined): void {
  const previous = useStagedImport.getState().staged;
  useStagedImport.setState({ staged });
  // If the purge fails, the next start repeats it.
  if (previous) store.purgeTree(previous.stagingTree).catch(() => undefined);
}
