import { describeEntries } from '@kinbough/core/history/describe-entries';
import {
  createRetryEdit,
  createRevertEdit,
  formatEditLabel,
} from '@kinbough/core/history/revert-edit';
import type { EditSummary } from '@kinbough/core/store/history';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { PagedList } from '@/components/screen/PagedList';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useCommitEdit } from '@/hooks/use-commit-edit';
import { useLocale } from '@/hooks/use-locale';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { useTreePages } from '@/hooks/use-tree-query';
import { useGoBack } from '@/navigation/use-go-back';
import { showError } from '@/services/errors';
import { showToast } from '@/state/overlays';
import { SPACING } from '@/theme/theme';
import { EntryCard } from './EntryCard';
import { formatAuthorAndTime } from './format-time';

/** Undoes an edit or, when the server refused it, makes it again. */
function EditActionButton({ edit }: { edit: EditSummary }): ReactElement {
  const { t } = useLocale();
  const tree = useTree();
  const commitEdit = useCommitEdit();
  const goBack = useGoBack();
  const isRefused = edit.status === 'refused';
  const action = useMutation({
    async mutationFn() {
      const newEdit = await (isRefused ? createRetryEdit : createRevertEdit)(tree, edit);
      if (!newEdit) showToast({ message: t('common:nothingToUndo') });
      else if (await commitEdit(newEdit)) goBack();
    },
    onError: (error) => showError(error),
  });
  return (
    <Button
      variant="secondary"
      isBusy={action.isPending}
      icon={isRefused ? 'refresh-outline' : 'arrow-undo-outline'}
      label={t(isRefused ? 'history:refused.retry' : 'history:undo')}
      onPress={() => action.mutate()}
    />
  );
}

export function EditDetails({ edit }: { edit: EditSummary }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const canEdit = useCanEdit();
  const entries = useTreePages(
    ['editEntries', edit.id, locale.language, locale.dateFormat],
    async (tree, offset) =>
      describeEntries(tree, await tree.history.listEntries(edit.id, { offset }), locale),
  );
  const hasEntries = Boolean(entries.data?.length);
  return (
    <PagedList
      query={entries}
      initialNumToRender={4}
      contentContainerStyle={{ gap: SPACING.md }}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <EntryCard entry={item} />}
      ListHeaderComponent={
        <Column>
          <Column $gap="xs">
            <Text role="heading" variant="title">
              {formatEditLabel(edit.label, t)}
            </Text>
            <Text variant="label" color="muted">
              {formatAuthorAndTime(edit, locale)}
            </Text>
          </Column>
          {edit.status === 'refused' && (
            <Banner
              color="danger"
              icon="close-circle-outline"
              message={t('history:refused.message')}
            />
          )}
          {edit.hasSupersededValues && (
            <Banner
              color="warning"
              icon="git-compare-outline"
              message={t('history:conflict.message')}
            />
          )}
          {canEdit && hasEntries && <EditActionButton edit={edit} />}
        </Column>
      }
      ListEmptyComponent={<Banner message={t('history:noDetails')} />}
    />
  );
}
