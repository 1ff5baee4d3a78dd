import { appendChapter } from '@kinbough/core/books/book-edits';
import type { Book, BookChapter } from '@kinbough/core/model/report-doc';
import { createReferencedRecords, type NewRecordValues } from '@kinbough/core/records/new-records';
import { updateRecord, type Edit } from '@kinbough/core/store/changes';
import type { Tree } from '@kinbough/core/store/tree';
import { getRecord } from '@kinbough/core/store/tree-reader';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { ChapterPictureField } from '@/components/books/ChapterPictureField';
import { EditorScreen } from '@/components/form/EditorScreen';
import { FormTextField } from '@/components/form/fields';
import { ScrollContent } from '@/components/screen/ScrollContent';
import type { ScreenProps } from '@/navigation/routes';

interface ChapterValues extends NewRecordValues {
  book: Pick<Book, 'kind' | 'id' | 'title'>;
  chapter: BookChapter;
}

const schema = object({
  chapter: object({
    title: string()
      .trim()
      .when('kind', { is: 'text', then: (title) => title.required('books:chapter.titleRequired') }),
  }),
});

function ChapterFields(): ReactElement {
  const { t } = useTranslation();
  const isText = useFormikContext<ChapterValues>().values.chapter.kind === 'text';
  return (
    <ScrollContent>
      <FormTextField
        name="chapter.title"
        label={t('books:chapter.chapterTitle')}
        hint={isText ? undefined : t('books:chapter.titleHint')}
      />
      {isText && (
        <>
          <FormTextField
            multiline
            numberOfLines={14}
            name="chapter.text"
            label={t('books:chapter.text')}
          />
          <ChapterPictureField name="chapter.mediaId" />
        </>
      )}
    </ScrollContent>
  );
}

export function ChapterEditorScreen({ route }: ScreenProps<'ChapterEditor'>): ReactElement {
  const { t } = useTranslation();
  const { bookId, chapterId } = route.params;

  const loadValues = async (tree: Tree): Promise<ChapterValues | null> => {
    const book = await getRecord(tree, 'book', bookId);
    if (!book) return null;
    const id = chapterId ?? tree.ids.createItemId();
    const { chapters } = chapterId ? book : appendChapter(book, { id, kind: 'text' });
    const chapter = chapters?.find((other) => other.id === id);
    return chapter ? { book: { kind: 'book', id: bookId, title: book.title }, chapter } : null;
  };
  const buildEdit = (
    { book, chapter, newRecords }: ChapterValues,
    initialValues: ChapterValues,
  ): Edit => {
    const savedChapter = {
      ...chapter,
      title: chapter.title?.trim() || undefined,
      text: chapter.text?.trim() || undefined,
    };
    // An update holds only what differs, so the chapters that neither side lists stay as they are.
    const change = updateRecord<Book>(
      { ...book, chapters: chapterId ? [initialValues.chapter] : [] },
      { ...book, chapters: [savedChapter] },
    );
    return {
      label: {
        textKey: chapterId ? 'books:changed' : 'books:chapterAdded',
        params: { name: book.title },
      },
      changes: [change, ...createReferencedRecords(newRecords, [savedChapter])],
    };
  };

  return (
    <EditorScreen<ChapterValues>
      title={t('books:chapter.title')}
      helpKey="books:chapter.help"
      draftKey={`book/${bookId}/chapter/${chapterId ?? 'new'}`}
      validationSchema={schema}
      loadValues={loadValues}
      buildEdit={buildEdit}
    >
      <ChapterFields />
    </EditorScreen>
  );
}
