import type { Book, BookChapter } from '../model/report-doc';
import { createRecord, updateRecord, type RecordChange } from '../store/changes';
import { getRecord, type TreeReader } from '../store/tree-reader';
import type { ChapterDoc } from './book-contents';

export const DEFAULT_BOOK_STYLE_ID = 'heirloom';

/** Returns `book` with exactly `chapters`, in that order. */
export function setChapters(book: Book, chapters: readonly Omit<BookChapter, 'order'>[]): Book {
  return { ...book, chapters: chapters.map((chapter, order) => ({ ...chapter, order })) };
}

export function appendChapter(book: Book, chapter: Omit<BookChapter, 'order'>): Book {
  const { chapters = [] } = book;
  const order = Math.max(-1, ...chapters.map((other) => other.order)) + 1;
  return { ...book, chapters: [...chapters, { ...chapter, order }] };
}

/** Creates `doc`, or updates its stored version. */
export async function saveDoc(reader: TreeReader, doc: ChapterDoc | Book): Promise<RecordChange> {
  const storedDoc = await getRecord(reader, doc.kind, doc.id);
  return storedDoc ? updateRecord(storedDoc, doc) : createRecord(doc);
}
