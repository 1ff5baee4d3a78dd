import { listTitledTrash } from '@kinbough/core/history/trash';
import type { ReactElement } from 'react';
import { TrashRow } from '@/components/history/TrashRow';
import { PagedList } from '@/components/screen/PagedList';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/hooks/use-locale';
import { useTreePages } from '@/hooks/use-tree-query';

export function TrashScreen(): ReactElement {
  const { t, language } = useLocale();
  const items = useTreePages(['trash', language], (tree, offset) =>
    listTitledTrash(tree, { offset }, t),
  );
  return (
    <Screen
      title={t('history:trash.title')}
      subtitle={t('history:trash.subtitle')}
      helpKey="history:trash.help"
    >
      <PagedList
        query={items}
        keyExtractor={({ record }) => record.id}
        renderItem={({ item }) => <TrashRow item={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="trash-outline"
            title={t('history:trash.empty.title')}
            message={t('history:trash.empty.message')}
          />
        }
      />
    </Screen>
  );
}
