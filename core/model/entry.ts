/** A GEDCOM structure that the model has no field for, kept so that export can write it back. */
export interface UnreadNode {
  tag: string;
  value?: string;
  /** The id of the record that the structure points to, when its value was a pointer. */
  recordId?: string;
  children?: UnreadNode[];
  /**
   * Set when the structure restates or qualifies a field of its entry. It names the field and holds a
   * checksum of the imported value, so that export omits the structure once the field is edited.
   */
  basis?: string;
}

/**
 * What every record and every item inside a record has.
 *
 * An array of objects with an `id` is a collection: its items merge one by one, and the store
 * sorts them by `order`, then by `id`. Any other value, object or array, merges as a whole.
 */
export interface Entry {
  id: string;
  hiddenFromExport?: boolean;
  /** The record's id in the imported file, without the `@` signs. */
  importedId?: string;
  unread?: UnreadNode[];
  /** How the imported file spelled what the fields hold. Only GEDCOM export reads it. */
  gedcomHints?: Record<string, string>;
}

export interface MediaLink extends Entry {
  mediaId: string;
}

export interface Note extends Entry {
  text: string;
}

export interface AnnotatedEntry extends Entry {
  notes?: Note[];
  media?: MediaLink[];
}

export type CitationQuality = 0 | 1 | 2 | 3;

/** A citation lives inside the entry that it supports. */
export interface Citation extends AnnotatedEntry {
  /** Absent when the citation names its source in `sourceText` only. */
  sourceId?: string;
  sourceText?: string;
  page?: string;
  /** Absent means unstated, which differs from 0 (unreliable). */
  quality?: CitationQuality;
  transcription?: string;
}

export interface CitedEntry extends AnnotatedEntry {
  citations?: Citation[];
}

/** The new path of each item by its old one, such as `events/1/`. */
export type ItemPaths = Record<string, string>;

/** What only records have. Readers never return a deleted record. */
export interface RecordBase<Kind extends string> {
  kind: Kind;
  id: string;
  deleted?: boolean;
  /** The surviving record after a merge. A merged record is also deleted. */
  mergedInto?: string;
  /** Under the survivor's id: the path on the survivor of each item of this record. */
  mergedItemPaths?: Record<string, ItemPaths>;
  /** Under the id of each record that pointed to this one: its items that the merge made equal and folded. */
  mergedReferrerPaths?: Record<string, ItemPaths>;
}
