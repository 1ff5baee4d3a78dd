import type { ChapterDoc } from '@kinbough/core/books/book-contents';
import type { Book } from '@kinbough/core/model/report-doc';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet, type SheetControl } from '@/components/overlays/Sheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useTree } from '@/hooks/use-tree';
import { BookRows } from './BookRows';
import { createEmptyBook } from './create-book';
import { useAddChapter } from './use-add-chapter';

/** Adds a report or chart to a book as its last chapter, and saves `doc` in the same edit. */
export function AddToBookSheet({
  doc,
  isOpen,
  onClose,
}: SheetControl & { doc: ChapterDoc }): ReactElement {
  const { t } = useTranslation();
  const tree = useTree();
  const addChapter = useAddChapter();

  const addToBook = async (book?: Book): Promise<void> => {
    onClose();
    await addChapter(book ?? (await createEmptyBook(tree)), doc);
  };

  return (
    <Sheet title={t('books:addToBook')} isOpen={isOpen} onClose={onClose}>
      <Text variant="label" color="muted">
        {t('books:addToBookHint')}
      </Text>
      <BookRows onSelect={addToBook} />
      <Button
        variant="secondary"
        icon="add"
        label={t('books:addToNewBook')}
        onPress={() => addToBook()}
      />
    </Sheet>
  );
}
