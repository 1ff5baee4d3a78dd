import range from 'lodash/range';
import { createFamilyNode, createPersonNode } from '../../graph/nodes';
import { TreeGraph } from '../../graph/tree-graph';
import type { LifeEvent } from '../../model/event';
import type { Family } from '../../model/family';
import type { Person } from '../../model/person';
import type { Place } from '../../model/place';
import type { RecordKind, RecordOfKind, TreeRecord } from '../../model/record';
import { TREE_SETTINGS_ID } from '../../model/tree-settings';
import type { TreeReader } from '../../store/tree-reader';

/** Ancestors have their ahnentafel number as id. All other persons have numbers from 100. */
export const PREVIEW_IDS = { root: '1', cousin: '121' };

/** Each entry is two partners followed by their children. */
const OTHER_FAMILIES = [
  [100, 1, 102, 103, 104],
  [102, 105, 110, 111],
  [104, 107, 112, 113, 114],
  [120, 123, 121, 122],
];
const UNCLE = { id: 120, siblingOf: 3 };

const PLACES: Place[] = [
  [52, -1],
  [41, -74],
  [53, 10],
  [42, -88],
  [45, 9],
  [38, -122],
  [59, 18],
  [-23, -46],
  [39, -9],
].map(([lat, lng], index) => ({
  kind: 'place',
  id: `place${index}`,
  name: '',
  coordinates: { lat, lng },
}));

function createEvent(type: 'birth' | 'death', year: number, placeIndex: number): LifeEvent {
  return {
    id: type,
    type,
    date: { qualifier: 'exact', y: year, raw: '' },
    placeId: PLACES[placeIndex % PLACES.length].id,
  };
}

function createPerson(number: number): Person {
  const year = 1900 - 24 * Math.floor(Math.log2(number)) - ((number * 5) % 17);
  const placeIndex = Math.floor(Math.sqrt((number * 37) % 81));
  return {
    kind: 'person',
    id: String(number),
    sex: number % 2 === 0 ? 'm' : 'f',
    names: [{ id: '1', surname: String.fromCharCode(65 + placeIndex) }],
    events: [
      createEvent('birth', year, placeIndex + 2),
      createEvent('death', year + 55 + ((number * 11) % 30), number % 2),
    ],
  };
}

function createFamily(numbers: number[]): Family {
  const [partner1Id, partner2Id, ...childIds] = numbers.map(String);
  const children = childIds.map((childId, order) => ({ id: childId, childId, order }));
  return {
    kind: 'family',
    id: `family${partner1Id}`,
    type: 'married',
    partner1Id,
    partner2Id,
    children,
    events: [],
  };
}

/** Returns a nameless family in memory, from which the gallery draws the shape of each chart type. */
export function createPreviewTree(generations: number): TreeReader {
  const pedigree = range(1, 2 ** (generations - 1)).map((child) => [
    2 * child,
    2 * child + 1,
    child,
    ...(child === UNCLE.siblingOf ? [UNCLE.id] : []),
  ]);
  const memberLists = [...pedigree, ...OTHER_FAMILIES];
  const persons = [...new Set(memberLists.flat())].map(createPerson);
  const families = memberLists.map(createFamily);
  const graph = new TreeGraph();
  for (const person of persons) graph.setPerson(createPersonNode(person));
  for (const family of families) graph.setFamily(createFamilyNode(family));

  const records: TreeRecord[] = [
    { kind: 'settings', id: TREE_SETTINGS_ID, name: '' },
    ...persons,
    ...families,
    ...PLACES,
  ];
  const listRecords = <Kind extends RecordKind>(kind: Kind): RecordOfKind<Kind>[] =>
    records.filter((record): record is RecordOfKind<Kind> => record.kind === kind);
  return {
    async getRecords(kind, ids) {
      const idSet = new Set(ids);
      return new Map(
        listRecords(kind)
          .filter(({ id }) => idSet.has(id))
          .map((record) => [record.id, record]),
      );
    },
    async *readPages(kind) {
      yield listRecords(kind);
    },
    countRecords: async (kind) => listRecords(kind).length,
    getGraph: async () => graph,
    readMediaFile: async () => undefined,
  };
}
