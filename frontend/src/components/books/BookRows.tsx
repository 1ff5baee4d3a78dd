import type { Book } from '@kinbough/core/model/report-doc';
import { readAllRecords } from '@kinbough/core/store/tree-reader';
import { foldText } from '@kinbough/core/text/fold';
import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useTreeQuery } from '@/hooks/use-tree-query';

/** One row for each book of the tree. */
export function BookRows({ onSelect }: { onSelect: (book: Book) => void }): ReactNode {
  const { t } = useTranslation();
  const books = useTreeQuery(['books'], async (tree) =>
    sortBy(await readAllRecords(tree, 'book'), ({ title }) => foldText(title)),
  ).data;
  return books?.map((book) => (
    <ListRow
      key={book.id}
      icon="book-outline"
      title={book.title}
      detail={t('books:chapterCount', { count: book.chapters?.length ?? 0 })}
      onPress={() => onSelect(book)}
    />
  ));
}
