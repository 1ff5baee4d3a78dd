import { DEFAULT_BOOK_STYLE_ID } from '@kinbough/core/books/book-edits';
import type { Book } from '@kinbough/core/model/report-doc';
import type { Tree } from '@kinbough/core/store/tree';
import { getTreeSettings } from '@kinbough/core/store/tree-reader';
import { getRegionalStyle } from '@/components/reports/regional-style';

/** Returns an unsaved book without chapters, named after the tree. */
export async function createEmptyBook(tree: Tree): Promise<Book> {
  const { name } = await getTreeSettings(tree);
  return {
    kind: 'book',
    id: tree.ids.createUuid(),
    title: name,
    styleId: DEFAULT_BOOK_STYLE_ID,
    styleOverrides: getRegionalStyle(),
  };
}
