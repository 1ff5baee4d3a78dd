import type { Book, BookChapter } from '../model/report-doc';
import { createRecord, updateRecord, type RecordChange } from '../store/changes';
import { getRecord, type TreeReader } from '../store/tree-reader';
import type { ChapterDoc } from './book-contents';

/** Returns `book` with exactly `chapters`, in that order. */
export function setChapters(book: Book, chapters: readonly Omit<BookChapter, 'order'>[]): Book {
  return { ...book, chapters: chapters.map((chapter, order) => ({ ...chapter, order })) };
}

export function appendChapter(book: Book, chapter: Omit<BookChapter, 'order'>): Book {
  return setChapters(book, [...(book.chapters ?? []), chapter]);
}

/** Creates `doc`, or updates its stored version. */
export async function saveDoc(reader: TreeReader, doc: ChapterDoc): Promise<RecordChange> {
  const storedDoc = await getRecord(reader, doc.kind, doc.id);
  return storedDoc ? updateRecord(storedDoc, doc) : createRecord(doc);
}
