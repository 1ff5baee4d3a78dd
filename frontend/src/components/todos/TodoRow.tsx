import { getDisplayName } from '@kinbough/core/model/names';
import type { ToDo } from '@kinbough/core/model/todo';
import { updateRecord } from '@kinbough/core/store/changes';
import { formatDueDate } from '@kinbough/core/todos/due-date';
import { isOverdue } from '@kinbough/core/todos/todo-list';
import { formatISO } from 'date-fns/formatISO';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { cardStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCommitEdit } from '@/hooks/use-commit-edit';
import { useLocale } from '@/hooks/use-locale';
import { useRecord } from '@/hooks/use-record';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { SPACING, type ColorName } from '@/theme/theme';

const PRIORITY_COLORS: Record<ToDo['priority'], ColorName> = {
  high: 'warning',
  normal: 'info',
  low: 'muted',
};

const Frame = styled.View`
  ${cardStyles}
  gap: ${SPACING.xs}px;
  padding: ${SPACING.md}px;
`;

interface TodoRowProps {
  todo: ToDo;
  isPersonShown?: boolean;
}

function TodoSummary({ todo, isPersonShown }: TodoRowProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const person = useRecord('person', isPersonShown ? todo.personId : undefined).data;
  const isDone = todo.status === 'done';
  const detail = [
    person && getDisplayName(person, t),
    todo.due && t('library:todos.dueOn', { date: formatDueDate(todo.due, locale) }),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      <Text
        variant="strong"
        color={isDone ? 'muted' : 'text'}
        style={isDone && { textDecorationLine: 'line-through' }}
      >
        {todo.title}
      </Text>
      {detail ? (
        <Text variant="detail" color="muted">
          {detail}
        </Text>
      ) : null}
      <Row $gap="xs" $wrap>
        <Badge
          color={PRIORITY_COLORS[todo.priority]}
          label={t(`library:todos.priorityBadge.${todo.priority}`)}
        />
        <Badge
          color={isDone ? 'success' : 'muted'}
          label={t(`library:todos.statuses.${todo.status}`)}
        />
        {isOverdue(todo, formatISO(new Date(), { representation: 'date' })) && (
          <Badge color="danger" label={t('library:todos.overdue')} />
        )}
      </Row>
    </>
  );
}

/** A to-do with its tick box. Viewers have no editor to open, so they see its notes in the row. */
export function TodoRow(props: TodoRowProps): ReactElement {
  const { todo } = props;
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const treeId = useTree().id;
  const commitEdit = useCommitEdit();
  const isDone = todo.status === 'done';

  if (!useCanEdit()) {
    return (
      <Frame>
        <TodoSummary {...props} />
        {todo.notes?.map(({ id, text }) => (
          <Text key={id} variant="label" color="secondary">
            {text}
          </Text>
        ))}
      </Frame>
    );
  }

  const toggleDone = (): Promise<boolean> =>
    commitEdit({
      label: {
        textKey: isDone ? 'library:todos.reopened' : 'library:todos.completed',
        params: { name: todo.title },
      },
      changes: [updateRecord(todo, { ...todo, status: isDone ? 'open' : 'done' })],
    });

  return (
    <Frame style={{ flexDirection: 'row', padding: 0, paddingLeft: SPACING.xs }}>
      <IconButton
        role="checkbox"
        aria-checked={isDone}
        icon={isDone ? 'checkmark-circle' : 'ellipse-outline'}
        size={28}
        color={isDone ? 'success' : 'muted'}
        label={t('library:todos.markDone', { name: todo.title })}
        onPress={toggleDone}
      />
      <Touchable
        style={{ flex: 1, gap: SPACING.xs, padding: SPACING.md, paddingLeft: 0 }}
        onPress={() => navigation.navigate('TodoEditor', { treeId, todoId: todo.id })}
      >
        <TodoSummary {...props} />
      </Touchable>
    </Frame>
  );
}
