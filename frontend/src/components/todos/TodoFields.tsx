import { TODO_PRIORITIES, TODO_STATUSES, type ToDo } from '@kinbough/core/model/todo';
import { formatDueDate, parseDueDate } from '@kinbough/core/todos/due-date';
import { formatISO } from 'date-fns/formatISO';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { FormChoiceTiles, FormTextField } from '@/components/form/fields';
import { NotesField } from '@/components/notes/NotesField';
import { FormPersonField } from '@/components/people/FormPersonField';
import type { IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { useLocale } from '@/hooks/use-locale';

export interface TodoFormValues {
  todo: ToDo;
  dueText: string;
}

const ICONS: Record<ToDo['priority' | 'status'], IconName> = {
  high: 'arrow-up-outline',
  normal: 'remove-outline',
  low: 'arrow-down-outline',
  open: 'ellipse-outline',
  inProgress: 'hourglass-outline',
  done: 'checkmark-circle-outline',
};

export function TodoFields(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { dueText } = useFormikContext<TodoFormValues>().values;
  const due = parseDueDate(dueText, locale.dateFormat);
  const dueHint = due
    ? t('library:todos.dueOn', {
        date: formatDueDate(due, { ...locale, dateFormat: 'dayMonthName' }),
      })
    : t('library:todos.dueExample', {
        date: formatDueDate(formatISO(new Date(), { representation: 'date' }), locale),
      });
  return (
    <>
      <Column $gap="lg">
        <FormTextField name="todo.title" label={t('library:todos.task')} />
        <FormChoiceTiles
          name="todo.priority"
          label={t('library:todos.fields.priority')}
          choices={TODO_PRIORITIES.map((value) => ({
            value,
            icon: ICONS[value],
            label: t(`library:todos.priorities.${value}`),
          }))}
        />
        <FormChoiceTiles
          name="todo.status"
          label={t('library:todos.fields.status')}
          choices={TODO_STATUSES.map((value) => ({
            value,
            icon: ICONS[value],
            label: t(`library:todos.statuses.${value}`),
          }))}
        />
        <FormPersonField name="todo.personId" label={t('model:kind.person')} />
        <FormTextField
          name="dueText"
          label={t('library:todos.fields.due')}
          hint={dueHint}
          autoCorrect={false}
        />
      </Column>
      <Section isForm title={t('library:notes.title')}>
        <NotesField name="todo.notes" />
      </Section>
    </>
  );
}
