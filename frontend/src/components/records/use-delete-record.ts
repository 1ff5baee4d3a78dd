import type { RecordOfKind } from '@kinbough/core/model/record';
import { deleteWithPointers } from '@kinbough/core/records/record-uses';
import { useTranslation } from 'react-i18next';
import { useCommitEdit } from '@/hooks/use-commit-edit';
import { useTree } from '@/hooks/use-tree';
import { useGoBack } from '@/navigation/use-go-back';
import { runJob } from '@/services/run-job';
import { confirmAction } from '@/state/overlays';
import { getTextKey, type SharedRecordKind } from './text-keys';

/** Returns a function that says what uses a record, deletes it in one edit and closes the screen. */
export function useDeleteRecord(): (
  record: RecordOfKind<SharedRecordKind>,
  name: string,
) => Promise<void> {
  const { t } = useTranslation();
  const tree = useTree();
  const commitEdit = useCommitEdit();
  const goBack = useGoBack();
  return async (record, name) => {
    const deletion = await runJob(t('library:checkingUses'), (job) =>
      deleteWithPointers(tree, record, job),
    );
    if (!deletion) return;
    const count = deletion.referrerCount;
    const isConfirmed = await confirmAction({
      title: t('library:deleteQuestion', { name }),
      message:
        count > 0 ? t(getTextKey(record.kind, 'inUse'), { count }) : t('library:deleteUnused'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    const label = { textKey: getTextKey(record.kind, 'deleted'), params: { name } };
    if (isConfirmed && (await commitEdit({ label, changes: deletion.changes }))) goBack();
  };
}
