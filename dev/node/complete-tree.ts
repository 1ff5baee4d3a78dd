import { parseDate } from '@kinbough/core/dates/parse-date';
import type { Citation } from '@kinbough/core/model/entry';
import {
  FACT_TYPES,
  FAMILY_EVENT_TYPES,
  PERSON_EVENT_TYPES,
  type EventType,
  type LifeEvent,
} from '@kinbough/core/model/event';
import type { ChildLink, ChildRelation } from '@kinbough/core/model/family';
import type { Person } from '@kinbough/core/model/person';
import type { TreeRecord } from '@kinbough/core/model/record';
import { TREE_SETTINGS_ID } from '@kinbough/core/model/tree-settings';
import type { Tree } from '@kinbough/core/store/tree';
import { openNodeStore } from './node-store';

/** The `originalPath` of every media record of the tree. */
export const COMPLETE_TREE_FILE_NAMES = ['crest.png', 'portrait.jpg', 'register.jpg', 'view.jpg'];

const TYPED_DATES = [
  '3 March 1901',
  'um 1850',
  'bet 1850 and 1855',
  'from 1900 to May 1910',
  '12 Feb 1708/9',
  '44 BC',
  '18 brumaire an VIII',
  '1 Tishri 5600',
  '29 Feb 1700 (Jul.)',
  'after the war',
  '1850s',
  'Q2 1850',
  'spring 1850',
];

const CITATION: Citation = {
  id: '1',
  sourceId: 'register',
  page: 'Folio 12',
  quality: 0,
  transcription: 'Baptised\nthe same day',
  notes: [{ id: '1', text: 'Hard to read' }],
  media: [{ id: '1', mediaId: 'scan' }],
};

function createEvents(types: readonly EventType[]): LifeEvent[] {
  return types.map((type, index) => ({
    id: String(index + 1),
    type,
    customLabel: type.startsWith('custom') || index % 3 === 0 ? `Kind ${index}` : undefined,
    date: parseDate(TYPED_DATES[index % TYPED_DATES.length]),
    description: String(index),
  }));
}

const UNDATED_FACTS: LifeEvent[] = FACT_TYPES.map((type, index) => ({
  id: String(index + 1),
  type,
  customLabel: type === 'customFact' ? 'Shoe size' : undefined,
  description: String(index + 1),
}));

function createPerson(given: string, fields: Partial<Person> = {}): Person {
  return {
    kind: 'person',
    id: given,
    sex: 'u',
    names: [{ id: '1', given, surname: 'Berg' }],
    events: [],
    ...fields,
  };
}

function createChildLink(
  childId: string,
  order: number,
  relToP1?: ChildRelation,
  relToP2?: ChildRelation,
): ChildLink {
  return { id: childId, childId, order, relToP1, relToP2 };
}

const ANNA = createPerson('Anna', {
  sex: 'f',
  names: [
    {
      id: '1',
      type: 'birth',
      prefix: 'Dr',
      given: 'Anna Zoë',
      nickname: 'Ans',
      surnamePrefix: 'van',
      surname: 'Dijk',
      suffix: 'II',
      citations: [CITATION],
    },
    { id: '2', type: 'married', given: 'Anna', surname: 'Berg/Bergh' },
    { id: '3', type: 'religious', given: 'Maria' },
  ],
  events: [
    {
      id: '1',
      type: 'baptism',
      placeId: 'wroclaw',
      age: '3d',
      citations: [CITATION],
      participants: [
        { id: '1', role: 'godparent', personId: 'Greta' },
        { id: '2', role: 'other', customRole: 'Midwife', personId: 'Fenna' },
        { id: '3', role: 'witness', name: 'Old Tom' },
        { id: '4', role: 'officiant', name: 'Pastor Ek' },
      ],
    },
    {
      id: '2',
      type: 'death',
      cause: 'Fever',
      placeId: 'namesake',
      citations: [{ id: '1', sourceText: 'Family Bible', page: 'Flyleaf', transcription: 'Died' }],
    },
  ],
  living: false,
  notes: [
    {
      id: '1',
      text: `Write to anna@example.org\n\n${'A long line about Łódź. '.repeat(30)}The end`,
    },
  ],
  media: [
    { id: '1', mediaId: 'scan' },
    { id: '2', mediaId: 'portrait' },
  ],
  portraitMediaId: 'portrait',
  dnaTests: [
    {
      id: '1',
      kind: 'mtDNA',
      lab: 'A lab',
      testDate: '2020-02-29',
      haplogroup: 'H1a',
      sharedCm: 12.5,
      matchName: 'A cousin',
      markers: [{ name: 'DYS393', value: '13' }],
    },
  ],
  externalLinks: [
    { id: '1', provider: 'records', externalId: 'KWC1-23X', lastFetched: 1_700_000_000_123 },
  ],
});

const RECORDS: TreeRecord[] = [
  {
    kind: 'settings',
    id: TREE_SETTINGS_ID,
    name: 'The Berg family',
    homePersonId: 'Carl',
    crestMediaId: 'crest',
    authorName: 'Eva Berg',
    authorNote: 'Forty years\nof research',
  },
  ANNA,
  createPerson('Bo', {
    sex: 'm',
    events: createEvents([...PERSON_EVENT_TYPES, ...FACT_TYPES, 'custom']),
  }),
  createPerson('Carl', { sex: 'x', living: true, events: UNDATED_FACTS }),
  ...['Dora', 'Emil', 'Fenna', 'Greta'].map((given) => createPerson(given)),
  {
    kind: 'family',
    id: 'family1',
    type: 'married',
    partner1Id: 'Bo',
    partner2Id: 'Anna',
    children: [
      {
        ...createChildLink('Emil', 0, 'adopted', 'birth'),
        citations: [CITATION],
        notes: [{ id: '1', text: 'By deed' }],
      },
      createChildLink('Carl', 1),
      createChildLink('Dora', 2, 'birth', 'step'),
      createChildLink('Fenna', 3, 'foster', 'foster'),
    ],
    events: createEvents([...FAMILY_EVENT_TYPES, 'custom']).map((event) => ({
      ...event,
      placeId: 'wroclaw',
      age: '25y',
    })),
    notes: [{ id: '1', text: 'A happy home' }],
  },
  {
    kind: 'family',
    id: 'family2',
    type: 'partners',
    partner2Id: 'Dora',
    children: [createChildLink('Greta', 0, undefined, 'adopted')],
    events: [],
  },
  {
    kind: 'place',
    id: 'wroclaw',
    name: 'Wrocław, Poland',
    coordinates: { lat: 51.11, lng: 17.0325 },
    countryCode: 'PL',
    altNames: [
      { id: '1', name: 'Breslau', lang: 'de', fromYear: 1741, toYear: 1945 },
      { id: '2', name: 'Vratislavia' },
    ],
    notes: [{ id: '1', text: 'On the Oder' }],
    citations: [CITATION, { id: '2', sourceText: 'An old atlas', page: 'Plate 4' }],
    media: [{ id: '1', mediaId: 'view' }],
  },
  {
    kind: 'place',
    id: 'namesake',
    name: 'Wrocław, Poland',
    coordinates: { lat: 52.5, lng: 18.25 },
  },
  {
    kind: 'place',
    id: 'unused',
    name: 'Mölndal, Sweden',
    coordinates: { lat: 57.65, lng: 12.01 },
    altNames: [{ id: '1', name: 'Fässberg', toYear: 1922 }],
    citations: [CITATION],
    media: [{ id: '1', mediaId: 'scan' }],
  },
  {
    kind: 'source',
    id: 'register',
    title: 'Parish register',
    author: 'The vicar',
    repository: 'State Archive',
    url: 'https://example.org/register?page=12',
    publication: 'Microfilm, 1974',
    text: 'Baptisms',
  },
  {
    kind: 'media',
    id: 'crest',
    mediaKind: 'crest',
    originalPath: 'crest.png',
    mimeType: 'image/png',
  },
  {
    kind: 'media',
    id: 'portrait',
    mediaKind: 'photo',
    caption: 'Anna in 1920',
    originalPath: 'portrait.jpg',
    mimeType: 'image/jpeg',
  },
  {
    kind: 'media',
    id: 'scan',
    mediaKind: 'document',
    originalPath: 'register.jpg',
    mimeType: 'image/jpeg',
  },
  {
    kind: 'media',
    id: 'view',
    mediaKind: 'photo',
    caption: 'The market square',
    originalPath: 'view.jpg',
    mimeType: 'image/jpeg',
  },
  {
    kind: 'todo',
    id: 'todo1',
    title: 'Find the will',
    priority: 'high',
    status: 'inProgress',
    personId: 'Anna',
    due: '2030-01-31',
    notes: [{ id: '1', text: 'Ask the archive' }],
  },
  { kind: 'todo', id: 'todo2', title: 'Scan the albums', priority: 'normal', status: 'open' },
];

/** Creates a tree in memory that uses every kind of data a user can enter. */
export async function createCompleteTree(): Promise<Tree> {
  const store = await openNodeStore();
  return store.buildTree({ textKey: 'store:treeCreated' }, (writer) =>
    writer.writeRecords(RECORDS),
  );
}
