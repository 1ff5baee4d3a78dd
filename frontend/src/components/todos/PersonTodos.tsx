import { sortTodos } from '@kinbough/core/todos/todo-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { useTreeQuery } from '@/hooks/use-tree-query';
import { useAppNavigation } from '@/navigation/routes';
import { TodoRow } from './TodoRow';

/** The to-do section of a person's page. */
export function PersonTodos({ personId }: { personId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const treeId = useTree().id;
  const canEdit = useCanEdit();
  const { data: todos = [] } = useTreeQuery(['personTodos', personId], async (tree) => {
    const records = await tree.queries.getLinkedRecords([personId], ['todo']);
    return sortTodos(
      records.filter((record) => record.kind === 'todo'),
      'status',
    );
  });
  if (todos.length === 0 && !canEdit) return null;
  return (
    <Section title={t('library:todos.title')}>
      {todos.map((todo) => (
        <TodoRow key={todo.id} todo={todo} />
      ))}
      {canEdit && (
        <Button
          variant="secondary"
          icon="add"
          label={t('library:todos.add')}
          onPress={() => navigation.navigate('TodoEditor', { treeId, personId })}
        />
      )}
    </Section>
  );
}
