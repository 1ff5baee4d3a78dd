import {
  findChapterDoc,
  getChapterTitle,
  loadBookContents,
} from '@kinbough/core/books/book-contents';
import { getRecord } from '@kinbough/core/store/tree-reader';
import { useState, type ReactElement } from 'react';
import { BookBuilder } from '@/components/books/BookBuilder';
import { BookExportSheet } from '@/components/books/BookExportSheet';
import { QueryContent } from '@/components/screen/QueryContent';
import { Screen } from '@/components/screen/Screen';
import { Button } from '@/components/ui/Button';
import { useLocale } from '@/hooks/use-locale';
import { useTreeQuery } from '@/hooks/use-tree-query';
import type { ScreenProps } from '@/navigation/routes';

export function BookScreen({ route }: ScreenProps<'Book'>): ReactElement {
  const locale = useLocale();
  const { bookId } = route.params;
  const [isExporting, setIsExporting] = useState(false);
  const query = useTreeQuery(['book', bookId, locale.language], async (tree) => {
    const book = await getRecord(tree, 'book', bookId);
    if (!book) return null;
    const contents = await loadBookContents(tree, book);
    const items = (book.chapters ?? []).map(async (chapter) => {
      const doc = findChapterDoc(contents, chapter);
      return {
        id: chapter.id,
        chapter,
        doc,
        title: await getChapterTitle(tree, chapter, doc, locale),
      };
    });
    return { contents, items: await Promise.all(items) };
  });
  const { contents, items = [] } = query.data ?? {};

  return (
    <Screen
      title={contents?.book.title ?? locale.t('model:kind.book')}
      helpKey="books:help"
      actions={
        items.length > 0 && (
          <Button
            isPill
            label={locale.t('reportViewer:export')}
            onPress={() => setIsExporting(true)}
          />
        )
      }
    >
      <QueryContent query={query}>
        {(data) => <BookBuilder book={data.contents.book} items={data.items} />}
      </QueryContent>
      {contents && (
        <BookExportSheet
          contents={contents}
          isOpen={isExporting}
          onClose={() => setIsExporting(false)}
        />
      )}
    </Screen>
  );
}
