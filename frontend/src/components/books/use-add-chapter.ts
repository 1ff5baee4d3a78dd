import type { ChapterDoc } from '@kinbough/core/books/book-contents';
import { appendChapter, saveDoc } from '@kinbough/core/books/book-edits';
import type { Book } from '@kinbough/core/model/report-doc';
import { useCommitEdit } from '@/hooks/use-commit-edit';
import { useTree } from '@/hooks/use-tree';

/** Returns a function that saves a report or chart and appends it to a new or stored book, in one edit. */
export function useAddChapter(): (book: Book, doc: ChapterDoc) => Promise<boolean> {
  const tree = useTree();
  const commitEdit = useCommitEdit();
  return async (book, doc) => {
    const extendedBook = appendChapter(book, {
      id: tree.ids.createItemId(),
      kind: doc.kind,
      docId: doc.id,
    });
    return commitEdit({
      label: { textKey: 'books:chapterAdded', params: { name: book.title } },
      changes: [await saveDoc(tree, doc), await saveDoc(tree, extendedBook)],
    });
  };
}
