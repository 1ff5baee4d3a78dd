import type { Edit } from '@kinbough/core/store/changes';
import type { Tree } from '@kinbough/core/store/tree';
import { useCallback } from 'react';
import { i18n } from '@/i18n';
import { showError } from '@/services/errors';
import { showToast } from '@/state/overlays';
import { useTree } from './use-tree';

/** Undoes an edit and tells the user the outcome. */
export async function undoEditWithToast(tree: Tree, editId: string): Promise<void> {
  try {
    const undoId = await tree.undoEdit(editId);
    showToast({ message: i18n.t(undoId ? 'store:undone' : 'common:nothingToUndo') });
  } catch (error) {
    showError(error);
  }
}

export function showUndoToast(tree: Tree, editId: string, message: string): void {
  showToast({
    message,
    action: { label: i18n.t('common:undo'), onPress: () => void undoEditWithToast(tree, editId) },
  });
}

/**
 * Returns a function that commits an edit and shows its label in a toast with Undo.
 * The function resolves to false when the save failed, after showing why.
 */
export function useCommitEdit(): (edit: Edit) => Promise<boolean> {
  const tree = useTree();
  return useCallback(
    async (edit) => {
      try {
        const editId = await tree.commitEdit(edit);
        if (editId)
          showUndoToast(tree, editId, i18n.t(edit.label.textKey, edit.label.params ?? {}));
        return true;
      } catch (error) {
        showError(error, i18n.t('common:errors.notSaved'));
        return false;
      }
    },
    [tree],
  );
}
