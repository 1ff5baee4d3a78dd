import type { AnnotatedEntry, CitedEntry, RecordBase } from './entry';
import type { EventOwner } from './event';

export const SEXES = ['m', 'f', 'x', 'u'] as const;
export type Sex = (typeof SEXES)[number];

export const NAME_TYPES = ['birth', 'married', 'alias', 'religious'] as const;
export type NameType = (typeof NAME_TYPES)[number];

export interface PersonName extends CitedEntry {
  /** Absent means unstated. */
  type?: NameType;
  prefix?: string;
  given?: string;
  nickname?: string;
  /** "van" in "van Gogh"; `surname` does not repeat it. */
  surnamePrefix?: string;
  surname?: string;
  suffix?: string;
}

export const DNA_TEST_KINDS = ['yDNA', 'mtDNA', 'atDNA'] as const;

export interface DnaTest extends AnnotatedEntry {
  kind: (typeof DNA_TEST_KINDS)[number];
  lab?: string;
  /** An ISO 8601 calendar date. */
  testDate?: string;
  haplogroup?: string;
  markers?: { name: string; value: string }[];
  sharedCm?: number;
  matchName?: string;
}

export interface ExternalLink {
  id: string;
  provider: string;
  externalId: string;
  /** Epoch milliseconds. */
  lastFetched: number;
}

export interface Person extends RecordBase<'person'>, CitedEntry, EventOwner {
  sex: Sex;
  names: PersonName[];
  /** When absent, the first name is primary. */
  primaryNameId?: string;
  /** The user's override. When absent, the status is derived from events and relatives. */
  living?: boolean;
  portraitMediaId?: string;
  dnaTests?: DnaTest[];
  externalLinks?: ExternalLink[];
}
