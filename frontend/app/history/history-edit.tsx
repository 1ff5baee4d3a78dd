import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditDetails } from '@/components/history/EditDetails';
import { QueryContent } from '@/components/screen/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTreeQuery } from '@/hooks/use-tree-query';
import type { ScreenProps } from '@/navigation/routes';

export function HistoryEditScreen({ route }: ScreenProps<'HistoryEdit'>): ReactElement {
  const { t } = useTranslation();
  const { editId } = route.params;
  const query = useTreeQuery(
    ['editSummary', editId],
    async (tree) => (await tree.history.getEditSummary(editId)) ?? null,
  );
  return (
    <Screen title={t('history:editTitle')} helpKey="history:editHelp">
      {query.data === null ? (
        <EmptyState
          icon="time-outline"
          title={t('history:expired.title')}
          message={t('history:expired.message')}
        />
      ) : (
        <QueryContent query={query}>{(edit) => <EditDetails edit={edit} />}</QueryContent>
      )}
    </Screen>
  );
}
