import type { SiteKind, SitePerson, SiteRecordOf } from './site-records';

/** What the templates read a site through. */
export interface SiteReader {
  /** Returns the existing records among `ids`, in that order. */
  getRecords<Kind extends SiteKind>(
    kind: Kind,
    ids: readonly string[],
  ): Promise<SiteRecordOf<Kind>[]>;
  /** Returns the persons whose search text contains all of `words`, ordered by that text. */
  searchPersons(words: string[], offset: number, limit: number): Promise<SearchResult>;
}

export interface SearchResult {
  persons: SitePerson[];
  totalCount: number;
}
