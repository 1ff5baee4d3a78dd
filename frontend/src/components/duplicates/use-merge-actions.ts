import { dismissPair, reopenPair } from '@kinbough/core/matching/dismissed-pairs';
import { createMergeEdit } from '@kinbough/core/merging/merge-edit';
import type { MergePreview } from '@kinbough/core/merging/merge-preview';
import { CommonActions } from '@react-navigation/native';
import get from 'lodash/get';
import { useCommitEdit } from '@/hooks/use-commit-edit';
import { useLocale } from '@/hooks/use-locale';
import { useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { useGoBack } from '@/navigation/use-go-back';
import { runJob } from '@/services/run-job';

interface MergeActions {
  mergePair: (rightKeys: ReadonlySet<string>) => Promise<void>;
  /** Marks the pair as different, or takes that mark back. */
  toggleDismissal: () => Promise<void>;
}

export function useMergeActions({ kind, ids, names, isDismissed }: MergePreview): MergeActions {
  const { t } = useLocale();
  const tree = useTree();
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const commitEdit = useCommitEdit();

  /** Points the screens beneath that show the merged record to its survivor. */
  const redirectOpenScreens = (survivorId: string): void => {
    const paramName = `${kind}Id`;
    for (const { key, params } of navigation.getState().routes) {
      if (ids.includes(get(params, paramName, '')))
        navigation.dispatch({
          ...CommonActions.setParams({ [paramName]: survivorId }),
          source: key,
        });
    }
  };

  return {
    async mergePair(rightKeys) {
      const survivorId = await runJob(t('duplicates:merge.progress'), async (job) => {
        const edit = await createMergeEdit(tree, { kind, ids, rightKeys }, t, job);
        return (await commitEdit(edit)) ? edit.survivorId : undefined;
      });
      if (!survivorId) return;
      redirectOpenScreens(survivorId);
      if (kind === 'person')
        navigation.replace('MergeResult', { treeId: tree.id, personId: survivorId });
      else goBack();
    },
    async toggleDismissal() {
      const isSaved = await commitEdit({
        label: {
          textKey: isDismissed ? 'matching:labels.reopened' : 'matching:labels.dismissed',
          params: { left: names[0], right: names[1] },
        },
        changes: [isDismissed ? reopenPair(ids) : dismissPair(ids)],
      });
      if (isSaved) goBack();
    },
  };
}
