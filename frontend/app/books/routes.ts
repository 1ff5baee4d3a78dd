import type { Feature } from '@/navigation/routes';
import { BookScreen } from './book';
import { BookEditorScreen } from './book-editor';
import { ChapterEditorScreen } from './chapter-editor';

declare module '@/navigation/routes' {
  interface RouteParams {
    Book: { treeId: string; bookId: string };
    BookEditor: { treeId: string; bookId?: string };
    /** Without `chapterId`, it appends a text chapter. */
    ChapterEditor: { treeId: string; bookId: string; chapterId?: string };
  }
}

export const booksFeature: Feature = {
  screens: {
    Book: { getComponent: () => BookScreen, path: 'tree/:treeId/book/:bookId', parent: 'Reports' },
    BookEditor: {
      getComponent: () => BookEditorScreen,
      path: 'tree/:treeId/edit-book/:bookId?',
      parent: 'Book',
      isEditor: true,
    },
    ChapterEditor: {
      getComponent: () => ChapterEditorScreen,
      path: 'tree/:treeId/book/:bookId/edit-chapter',
      parent: 'Book',
      isEditor: true,
    },
  },
};
