import type { DateFormat } from '@kinbough/core/i18n/locale';
import { buildSaveChanges } from '@kinbough/core/records/save-record';
import { deleteRecord, type Edit } from '@kinbough/core/store/changes';
import type { Tree } from '@kinbough/core/store/tree';
import { getRecord } from '@kinbough/core/store/tree-reader';
import { formatDueDate, parseDueDate } from '@kinbough/core/todos/due-date';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { object, string, type Schema } from 'yup';
import { useCommitAndClose } from '@/components/form/editor-context';
import { EditorScreen } from '@/components/form/EditorScreen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { TodoFields, type TodoFormValues } from '@/components/todos/TodoFields';
import { Button } from '@/components/ui/Button';
import { useLocale } from '@/hooks/use-locale';
import type { ScreenProps } from '@/navigation/routes';

function createSchema(dateFormat: DateFormat): Schema {
  return object({
    todo: object({ title: string().trim().required('library:todos.taskRequired') }),
    dueText: string()
      .trim()
      .test(
        'day',
        'library:todos.dueInvalid',
        (text) => !text || parseDueDate(text, dateFormat) !== undefined,
      ),
  });
}

function DeleteTodoButton(): ReactElement {
  const { t } = useLocale();
  const { todo } = useFormikContext<TodoFormValues>().initialValues;
  const commitAndClose = useCommitAndClose();
  const label = { textKey: 'library:todos.deleted', params: { name: todo.title } };
  return (
    <Button
      variant="danger"
      icon="trash-outline"
      label={t('library:todos.delete')}
      onPress={() => commitAndClose({ label, changes: [deleteRecord(todo)] })}
    />
  );
}

export function TodoEditorScreen({ route }: ScreenProps<'TodoEditor'>): ReactElement {
  const locale = useLocale();
  const { todoId, personId } = route.params;

  const loadValues = async (tree: Tree): Promise<TodoFormValues | null> => {
    if (!todoId) {
      const id = tree.ids.createUuid();
      return {
        todo: { kind: 'todo', id, title: '', priority: 'normal', status: 'open', personId },
        dueText: '',
      };
    }
    const todo = await getRecord(tree, 'todo', todoId);
    return todo ? { todo, dueText: todo.due ? formatDueDate(todo.due, locale) : '' } : null;
  };
  const buildEdit = ({ todo, dueText }: TodoFormValues, initialValues: TodoFormValues): Edit => ({
    label: {
      textKey: todoId ? 'library:todos.changed' : 'library:todos.added',
      params: { name: todo.title },
    },
    changes: buildSaveChanges(todoId ? initialValues.todo : undefined, {
      ...todo,
      due: parseDueDate(dueText, locale.dateFormat),
    }),
  });

  return (
    <EditorScreen
      title={locale.t(todoId ? 'library:todos.edit' : 'library:todos.new')}
      helpKey="library:todos.editorHelp"
      draftKey={`todo/${todoId ?? `new/${personId ?? ''}`}`}
      validationSchema={createSchema(locale.dateFormat)}
      loadValues={loadValues}
      buildEdit={buildEdit}
    >
      <ScrollContent>
        <TodoFields />
        {todoId ? <DeleteTodoButton /> : null}
      </ScrollContent>
    </EditorScreen>
  );
}
