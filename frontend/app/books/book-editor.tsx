import type { Book } from '@kinbough/core/model/report-doc';
import { createReferencedRecords, type NewRecordValues } from '@kinbough/core/records/new-records';
import { createRecord, updateRecord, type Edit } from '@kinbough/core/store/changes';
import type { Tree } from '@kinbough/core/store/tree';
import { getRecord, getTreeSettings } from '@kinbough/core/store/tree-reader';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { createEmptyBook } from '@/components/books/create-book';
import { EditorScreen } from '@/components/form/EditorScreen';
import { FormTextField } from '@/components/form/fields';
import { CrestField } from '@/components/media/CrestField';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTreeSettings } from '@/hooks/use-record';
import type { ScreenProps } from '@/navigation/routes';
import { useSettings } from '@/state/settings';

interface BookValues extends NewRecordValues {
  book: Book;
  crestMediaId?: string;
}

const schema = object({
  book: object({ title: string().trim().required('books:titlePage.titleRequired') }),
});

export function BookEditorScreen({ route, navigation }: ScreenProps<'BookEditor'>): ReactElement {
  const { t } = useTranslation();
  const { treeId, bookId } = route.params;
  const ownAuthorName = useSettings((settings) => settings.authorName);
  const defaultAuthorName = useTreeSettings().data?.authorName ?? ownAuthorName;

  const loadValues = async (tree: Tree): Promise<BookValues | null> => {
    const book = await (bookId ? getRecord(tree, 'book', bookId) : createEmptyBook(tree));
    return book ? { book, crestMediaId: (await getTreeSettings(tree)).crestMediaId } : null;
  };
  const buildEdit = async (
    values: BookValues,
    initialValues: BookValues,
    tree: Tree,
  ): Promise<Edit> => {
    const { title, subtitle, authorName } = values.book;
    const book = {
      ...values.book,
      title: title.trim(),
      subtitle: subtitle?.trim() || undefined,
      authorName: authorName?.trim() || undefined,
    };
    const settings = { ...(await getTreeSettings(tree)), crestMediaId: values.crestMediaId };
    return {
      label: { textKey: bookId ? 'books:changed' : 'books:created', params: { name: book.title } },
      changes: [
        bookId ? updateRecord(initialValues.book, book) : createRecord(book),
        updateRecord({ ...settings, crestMediaId: initialValues.crestMediaId }, settings),
        ...createReferencedRecords(values.newRecords, [settings]),
      ],
    };
  };

  return (
    <EditorScreen<BookValues>
      title={t(bookId ? 'books:titlePage.title' : 'books:titlePage.newTitle')}
      helpKey="books:titlePage.help"
      draftKey={`book/${bookId ?? 'new'}`}
      validationSchema={schema}
      loadValues={loadValues}
      buildEdit={buildEdit}
      onSaved={
        bookId ? undefined : ({ book }) => navigation.replace('Book', { treeId, bookId: book.id })
      }
    >
      <ScrollContent>
        <FormTextField name="book.title" label={t('books:titlePage.bookTitle')} />
        <FormTextField name="book.subtitle" label={t('books:titlePage.subtitle')} />
        <FormTextField
          name="book.authorName"
          label={t('books:titlePage.author')}
          placeholder={defaultAuthorName}
          autoCapitalize="words"
        />
        <Section isForm title={t('books:titlePage.crest')}>
          <CrestField name="crestMediaId" />
          <Text variant="detail" color="muted">
            {t('books:titlePage.crestHint')}
          </Text>
        </Section>
      </ScrollContent>
    </EditorScreen>
  );
}
