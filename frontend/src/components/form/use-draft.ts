import debounce from 'lodash/debounce';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { useTree } from '@/hooks/use-tree';

const AUTOSAVE_DELAY_MS = 300;

/** Increase it when the values of any form change shape, so that no editor loads a draft it cannot read. */
const DRAFT_FORMAT_VERSION = 1;

/** An unsaved form. It keeps the values it started from, so that saving it writes only the user's changes. */
export interface Draft<Values> {
  initialValues: Values;
  values: Values;
}

export function getDraftName(draftKey: string): string {
  return `draft/${DRAFT_FORMAT_VERSION}/${draftKey}`;
}

/**
 * Stores `draft` shortly after each change; undefined removes it. It pauses while `isSaving`, so that
 * no write brings back the draft that the edit removes. Returns a function that removes it at once.
 */
export function useDraftAutosave<Values>(
  draftKey: string,
  draft: Draft<Values> | undefined,
  isSaving: boolean,
): () => Promise<void> {
  const tree = useTree();
  const saveDraft = useMemo(
    () =>
      debounce(
        // A draft that cannot be stored must not interrupt typing. Saving the form reports the cause.
        (value?: Draft<Values>) =>
          tree.localValues.setValue(getDraftName(draftKey), value).catch(() => undefined),
        AUTOSAVE_DELAY_MS,
      ),
    [tree, draftKey],
  );

  useEffect(() => {
    if (isSaving) saveDraft.cancel();
    else void saveDraft(draft);
  }, [saveDraft, draft, isSaving]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void saveDraft.flush());
    return () => {
      subscription.remove();
      void saveDraft.flush();
    };
  }, [saveDraft]);

  return async () => {
    void saveDraft(undefined);
    await saveDraft.flush();
  };
}
