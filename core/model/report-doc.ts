import type { RecordBase } from './entry';
import type { JsonObject } from './json';

export interface ReportDoc extends RecordBase<'report'> {
  type: string;
  params: JsonObject;
  styleId: string;
}

export interface BookChapter {
  id: string;
  order: number;
  kind: 'report' | 'chart' | 'text';
  docId?: string;
  title?: string;
  text?: string;
}

export interface Book extends RecordBase<'book'> {
  title: string;
  chapters?: BookChapter[];
}
