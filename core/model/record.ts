import type { ChartDoc } from './chart-doc';
import type { Entry, RecordBase } from './entry';
import type { Family } from './family';
import type { Media } from './media';
import type { MemberKey } from './member-key';
import type { Person } from './person';
import type { Place } from './place';
import type { Book, ReportDoc } from './report-doc';
import type { Source } from './source';
import type { ToDo } from './todo';
import type { TreeSettings } from './tree-settings';

/** A level-0 GEDCOM record that the model has no kind for. Its substructures are in `unread`. */
export interface UnreadRecord extends RecordBase<'unread'>, Entry {
  tag: string;
  value?: string;
}

/** The user's verdict that a warning is fine or that two persons differ. Its id derives from the finding. */
interface Dismissal extends RecordBase<'dismissal'> {
  topic: 'plausibility' | 'duplicate';
  /** The values that were judged. The verdict lapses when they change. */
  fingerprint?: string;
}

export type TreeRecord =
  | TreeSettings
  | Person
  | Family
  | Place
  | Source
  | Media
  | ToDo
  | ChartDoc
  | ReportDoc
  | Book
  | UnreadRecord
  | Dismissal
  | MemberKey;

export type RecordKind = TreeRecord['kind'];

export type RecordOfKind<Kind extends RecordKind> = Extract<TreeRecord, { kind: Kind }>;
