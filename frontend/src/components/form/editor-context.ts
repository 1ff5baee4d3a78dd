import type { Edit } from '@kinbough/core/store/changes';
import { createContext, use } from 'react';

type CommitAndClose = (edit: Edit) => Promise<void>;

export const CommitAndCloseContext = createContext<CommitAndClose | undefined>(undefined);

/** Returns a function that commits another edit than the form's, such as a deletion, and closes the editor without a question. */
export function useCommitAndClose(): CommitAndClose {
  const commitAndClose = use(CommitAndCloseContext);
  if (!commitAndClose) throw new Error('useCommitAndClose was called outside an EditorScreen');
  return commitAndClose;
}
