import type { AnnotatedEntry, RecordBase } from './entry';

export interface Source extends RecordBase<'source'>, AnnotatedEntry {
  title?: string;
  author?: string;
  repository?: string;
  url?: string;
  publication?: string;
  text?: string;
}
