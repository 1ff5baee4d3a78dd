import { getRecordTitle, loadStatesForTitles } from '@kinbough/core/history/record-titles';
import type { ReactElement } from 'react';
import { EditRow } from '@/components/history/EditRow';
import { PagedList } from '@/components/screen/PagedList';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/hooks/use-locale';
import { useTreePages, useTreeQuery } from '@/hooks/use-tree-query';
import type { ScreenProps } from '@/navigation/routes';

export function HistoryScreen({ route }: ScreenProps<'History'>): ReactElement {
  const { t, language } = useLocale();
  const { recordId } = route.params;
  const edits = useTreePages(['edits', recordId], (tree, offset) =>
    tree.history.listEdits({ offset, recordId }),
  );
  const recordTitle = useTreeQuery(['recordTitle', recordId, language], async (tree) =>
    recordId ? getRecordTitle(recordId, await loadStatesForTitles(tree, [recordId]), t) : null,
  );
  return (
    <Screen
      title={t('history:title')}
      subtitle={recordTitle.data ?? undefined}
      helpKey="history:help"
    >
      <PagedList
        query={edits}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <EditRow edit={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="time-outline"
            title={t('history:empty.title')}
            message={t('history:empty.message')}
          />
        }
      />
    </Screen>
  );
}
