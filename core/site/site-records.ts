import { z } from 'zod';
import { LANGUAGES } from '../i18n/languages';
import { CHILD_RELATIONS } from '../model/family';
import { SEXES } from '../model/person';
import {
  PICTURE_FILE_PATTERN,
  SINGLETON_ID,
  SITE_FORMAT_VERSION,
  SITE_LIST_PAGE_SIZE,
  SITE_SECTIONS,
} from './site-format';

// Yup is too slow for the millions of fields in a large site. The app imports only the types here.

const MAX_RECORDS_PER_CHUNK = 5000;

/** Bounds the lookups for one page. No real person or family comes near it. */
const MAX_REFERENCES = 5000;

const ID = z.string().regex(/^[a-z0-9_]{1,32}$/);
const IDS = z.array(ID).max(MAX_REFERENCES);
const TEXT = z.string();
const COUNT = z.int().nonnegative();
const PICTURE_FILE = z.string().regex(PICTURE_FILE_PATTERN);

const HOME = z.object({
  kind: z.literal('home'),
  id: z.literal(SINGLETON_ID),
  title: TEXT,
  language: z.enum(LANGUAGES),
  /** The chosen sections that have content. */
  sections: z.array(z.enum(SITE_SECTIONS)),
  authorName: TEXT.optional(),
  authorNote: TEXT.optional(),
  crestFile: PICTURE_FILE.optional(),
  homePersonId: ID,
  /** For a masked home person, the nearest ancestors who are not masked. */
  ancestorIds: IDS.optional(),
  topSurnameIds: IDS,
  personCount: COUNT,
  surnameCount: COUNT,
  earliestYear: z.int().optional(),
});

const EVENT = z.object({
  label: TEXT,
  date: TEXT.optional(),
  age: TEXT.optional(),
  description: TEXT.optional(),
  placeName: TEXT.optional(),
  placeId: ID.optional(),
  partnerId: ID.optional(),
  notes: z.array(TEXT).optional(),
  /** Indexes into the person's `citations`. */
  citationIndexes: z.array(COUNT).optional(),
});

const CITATION = z.object({
  sourceId: ID.optional(),
  sourceText: TEXT.optional(),
  page: TEXT.optional(),
});

const PERSON = z.object({
  kind: z.literal('person'),
  id: ID,
  name: TEXT,
  sex: z.enum(SEXES),
  isMasked: z.literal(true).optional(),
  years: TEXT.optional(),
  surnameId: ID.optional(),
  otherNames: z.array(z.object({ label: TEXT, name: TEXT })).optional(),
  portraitFile: PICTURE_FILE.optional(),
  parentFamilyIds: IDS.optional(),
  unionIds: IDS.optional(),
  events: z.array(EVENT).optional(),
  notes: z.array(TEXT).optional(),
  citations: z.array(CITATION).max(MAX_REFERENCES).optional(),
  pictureIds: IDS.optional(),
});

const RELATION = z.enum(CHILD_RELATIONS).optional();

const FAMILY = z.object({
  kind: z.literal('family'),
  id: ID,
  partner1Id: ID.optional(),
  partner2Id: ID.optional(),
  children: z
    .array(z.object({ childId: ID, relToP1: RELATION, relToP2: RELATION }))
    .max(MAX_REFERENCES),
});

const SURNAME = z.object({ kind: z.literal('surname'), id: ID, name: TEXT, personCount: COUNT });

const PLACE = z.object({
  kind: z.literal('place'),
  id: ID,
  name: TEXT,
  personCount: COUNT,
  otherNames: z.array(TEXT).optional(),
  coordinates: TEXT.optional(),
});

const SOURCE = z.object({
  kind: z.literal('source'),
  id: ID,
  name: TEXT,
  personCount: COUNT,
  author: TEXT.optional(),
  publication: TEXT.optional(),
  repository: TEXT.optional(),
  url: TEXT.optional(),
});

const PICTURE = z.object({
  kind: z.literal('picture'),
  id: ID,
  fileName: PICTURE_FILE,
  caption: TEXT.optional(),
});

/** One page of a sorted list. */
const LIST = z.object({
  kind: z.literal('list'),
  id: z.string().regex(/^[a-z0-9_-]{1,64}$/),
  itemIds: IDS.max(SITE_LIST_PAGE_SIZE),
  totalCount: COUNT,
  /** The page on which each initial letter starts. */
  initials: z.array(z.object({ letter: TEXT, pageNumber: COUNT })).optional(),
});

const STATISTIC_TOPICS = ['births', 'lifespans', 'surnames', 'givenNames', 'sexes'] as const;

const STATISTICS = z.object({
  kind: z.literal('statistics'),
  id: z.literal(SINGLETON_ID),
  charts: z.array(
    z.object({
      topic: z.enum(STATISTIC_TOPICS),
      bars: z.array(z.object({ label: TEXT, count: COUNT })),
    }),
  ),
});

const RECORD = z.discriminatedUnion('kind', [
  HOME,
  PERSON,
  FAMILY,
  SURNAME,
  PLACE,
  SOURCE,
  PICTURE,
  LIST,
  STATISTICS,
]);

/** One upload request's records. Parsing removes unknown fields. */
export const SITE_CHUNK_SCHEMA = z.object({
  version: z.literal(SITE_FORMAT_VERSION),
  records: z.array(RECORD).max(MAX_RECORDS_PER_CHUNK),
});

/** Plain text that is ready for display, and ids. No field holds markup. */
export type SiteRecord = z.infer<typeof RECORD>;
export type SiteKind = SiteRecord['kind'];
export type SiteRecordOf<Kind extends SiteKind> = Extract<SiteRecord, { kind: Kind }>;
export type SiteHome = SiteRecordOf<'home'>;
export type SitePerson = SiteRecordOf<'person'>;
export type SiteFamily = SiteRecordOf<'family'>;
export type SitePicture = SiteRecordOf<'picture'>;
export type SiteList = SiteRecordOf<'list'>;
export type SiteEvent = z.infer<typeof EVENT>;
export type SiteCitation = z.infer<typeof CITATION>;
