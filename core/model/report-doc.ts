import type { RecordBase } from './entry';
import type { JsonObject } from './json';

export interface ReportDoc extends RecordBase<'report'> {
  type: string;
  /** The values that differ from the defaults of the type, with the `version` of their format. */
  params: JsonObject;
  styleId: string;
  /** The values that differ from the template named by `styleId`. */
  styleOverrides?: JsonObject;
  /** Set when the report was made as a chapter of that book. It is then not among the saved reports. */
  bookId?: string;
}

export interface BookChapter {
  id: string;
  order: number;
  kind: 'report' | 'chart' | 'text';
  docId?: string;
  /** Replaces the title of the report or chart. */
  title?: string;
  text?: string;
  /** A picture printed with its caption at the end of a text chapter. */
  mediaId?: string;
}

export interface Book extends RecordBase<'book'> {
  title: string;
  subtitle?: string;
  /** When absent, the author of the tree. */
  authorName?: string;
  styleId?: string;
  styleOverrides?: JsonObject;
  /** Mirrors the binding margin and starts each chapter on a right-hand page. */
  isDoubleSided?: boolean;
  chapters?: BookChapter[];
}
