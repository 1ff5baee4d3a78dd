import type { Locale } from '../i18n/locale';

export interface ExportScope {
  personId: string;
  /** Descendants come with their partners. */
  direction: 'ancestors' | 'descendants';
}

export interface ExportOptions {
  /** The language of "Living" and of the placeholder for a blanked name. */
  locale: Locale;
  maskLiving?: boolean;
  includeDna?: boolean;
  scope?: ExportScope;
  /** Keeps hidden entries and DNA. Only the headless command sets it, to measure round trips. */
  includeHidden?: boolean;
  /** Keeps `unread`, `gedcomHints` and unread records. Only GEDCOM export sets it. */
  includeUnread?: boolean;
  /** The Julian day number for the living rule. The default is the current day. */
  today?: number;
}

export interface PersonCounts {
  /** The persons in the export, masked ones included. */
  included: number;
  /** The persons of the whole tree that are marked hidden. */
  hidden: number;
  /** The living among the included, whether or not they are masked. */
  living: number;
}
