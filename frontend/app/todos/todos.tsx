import { readAllRecords } from '@kinbough/core/store/tree-reader';
import { sortTodos, TODO_SORT_KEYS, type TodoSortKey } from '@kinbough/core/todos/todo-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { ListToolbar } from '@/components/records/RecordList';
import { useContentStyle } from '@/components/screen/content-style';
import { QueryContent } from '@/components/screen/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { TodoRow } from '@/components/todos/TodoRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCanEdit } from '@/hooks/use-tree';
import { useTreeQuery } from '@/hooks/use-tree-query';
import type { ScreenProps } from '@/navigation/routes';
import { SPACING } from '@/theme/theme';

export function TodosScreen({ navigation, route }: ScreenProps<'Todos'>): ReactElement {
  const { t } = useTranslation();
  const canEdit = useCanEdit();
  const contentStyle = useContentStyle();
  const [sortKey, setSortKey] = useState<TodoSortKey>('status');
  const query = useTreeQuery(['allTodos'], (tree) => readAllRecords(tree, 'todo'));
  const count = query.data?.filter(({ status }) => status !== 'done').length;
  const addTodo = (): void => navigation.navigate('TodoEditor', { treeId: route.params.treeId });

  return (
    <Screen
      title={t('library:todos.title')}
      subtitle={count ? t('library:todos.openCount', { count }) : undefined}
      helpKey="library:todos.help"
    >
      <QueryContent query={query}>
        {(todos) =>
          todos.length === 0 ? (
            <EmptyState
              icon="checkbox-outline"
              title={t('library:todos.empty.title')}
              message={t('library:todos.empty.message')}
            >
              {canEdit && <Button icon="add" label={t('library:todos.add')} onPress={addTodo} />}
            </EmptyState>
          ) : (
            <>
              <ListToolbar>
                <SegmentedControl
                  label={t('library:todos.sortBy')}
                  choices={TODO_SORT_KEYS.map((value) => ({
                    value,
                    label: t(`library:todos.fields.${value}`),
                    icon: value === sortKey ? 'swap-vertical' : undefined,
                  }))}
                  value={sortKey}
                  onChange={setSortKey}
                />
              </ListToolbar>
              <FlatList
                key={sortKey}
                data={sortTodos(todos, sortKey)}
                renderItem={({ item }) => <TodoRow todo={item} isPersonShown />}
                contentContainerStyle={[contentStyle, { gap: SPACING.sm }]}
              />
              {canEdit && <FloatingButton label={t('library:todos.add')} onPress={addTodo} />}
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
