import { parseDate } from '@kinbough/core/dates/parse-date';
import type { EventType, LifeEvent } from '@kinbough/core/model/event';
import type { ChildRelation, Family } from '@kinbough/core/model/family';
import type { Person, Sex } from '@kinbough/core/model/person';
import type { Place } from '@kinbough/core/model/place';
import { TREE_SETTINGS_ID } from '@kinbough/core/model/tree-settings';
import type { Tree } from '@kinbough/core/store/tree';
import { openNodeStore } from '@kinbough/dev/node/node-store';

type EventDates = Partial<Record<EventType, string>>;
type FamilyRecords = (Person | Family)[];

/** Every awkward family has a person with this id, who is also the home person. */
export const ROOT_ID = 'root';

/** Every awkward tree holds a hidden child of the root. Neither its id nor its names may reach a file. */
export const HIDDEN_PERSON = { id: 'hidden-person', given: 'Secretia', surname: 'Concealdottir' };

const PLACES: Place[] = [
  {
    kind: 'place',
    id: 'york',
    name: 'York, Yorkshire, England',
    countryCode: 'GB',
    coordinates: { lat: 53.96, lng: -1.08 },
  },
  {
    kind: 'place',
    id: 'boston',
    name: 'Boston, Massachusetts, USA',
    countryCode: 'US',
    coordinates: { lat: 42.36, lng: -71.06 },
  },
  { kind: 'place', id: 'unlocated', name: 'Nether Xyzzy <&> "Farm"' },
];
const EVENT_PLACE_IDS: EventDates = { birth: 'york', death: 'boston', marriage: 'unlocated' };

function buildEvents(dates: EventDates): LifeEvent[] {
  return (Object.entries(dates) as [EventType, string][]).map(([type, date], index) => ({
    id: String(index + 1),
    type,
    date: parseDate(date),
    placeId: EVENT_PLACE_IDS[type],
  }));
}

/** `name` is "Given names/Surname", divided at its last slash. */
export function buildPerson(id: string, name: string, sex: Sex, dates: EventDates = {}): Person {
  const [given, surname] = name.split(/\/(?!.*\/)/);
  return {
    kind: 'person',
    id,
    sex,
    names: name ? [{ id: '1', given, surname }] : [],
    events: buildEvents(dates),
  };
}

/** A child is an id, or an id with its relation to both partners. */
export function buildFamily(
  [partner1Id, partner2Id]: (string | undefined)[],
  children: (string | [string, ChildRelation])[] = [],
  dates: EventDates = {},
): Family {
  return {
    kind: 'family',
    id: `family-${partner1Id}-${partner2Id}`,
    type: dates.marriage ? 'married' : 'unknown',
    partner1Id,
    partner2Id,
    events: buildEvents(dates),
    children: children.map((child, order) => {
      const [childId, relation] = typeof child === 'string' ? [child] : child;
      return { id: childId, childId, order, relToP1: relation, relToP2: relation };
    }),
  };
}

const root = buildPerson(ROOT_ID, 'Robert/Root', 'm', { birth: '3 MAR 1850', death: '9 NOV 1930' });
const father = buildPerson('father', 'Frank/Root', 'm', { birth: 'ABT 1820', burial: '1890' });
const mother = buildPerson('mother', 'Mary/Miller', 'f', { baptism: '1825', death: 'BEF 1900' });
const wife = buildPerson('wife', 'Wilma/West', 'f', { birth: '1852', death: '1940' });
const child = buildPerson('child', 'Clara/Root', 'f', { birth: '1 MAY 1880', death: '1960' });

export const AWKWARD_FAMILIES = {
  'a lone person': [root],
  'no dates': [
    buildPerson(ROOT_ID, 'Robert/Root', 'm'),
    buildPerson('father', 'Frank/Root', 'm'),
    buildPerson('mother', '', 'u'),
    buildPerson('child', 'Charlie/Root', 'x'),
    buildFamily(['father', 'mother'], [ROOT_ID]),
    buildFamily([undefined, ROOT_ID], ['child']),
  ],
  'eight unions': [
    root,
    ...['Ann', 'Bess', 'Cora', 'Dora', 'Edith', 'Fay', 'Gwen', 'Hope'].flatMap((given, index) => [
      buildPerson(`wife${index}`, `${given}/Partner`, 'f', { birth: String(1850 + index * 3) }),
      buildPerson(`child${index}`, `${given}son/Root`, 'm', { birth: String(1873 + index * 4) }),
      buildFamily([ROOT_ID, `wife${index}`], [`child${index}`], {
        marriage: String(1872 + index * 4),
        divorce: String(1875 + index * 4),
      }),
    ]),
  ],
  'half-siblings': [
    root,
    father,
    mother,
    buildPerson('fathers-wife', 'Sarah/Second', 'f', { birth: '1830' }),
    buildPerson('mothers-husband', 'Ethan/Early', 'm', { birth: '1818' }),
    buildPerson('sister', 'Susan/Root', 'f', { birth: '4 MAR 1850' }),
    buildPerson('paternal-half', 'Henry/Root', 'm', { birth: '1862' }),
    buildPerson('maternal-half', 'Hannah/Early', 'f', { stillbirth: '1845' }),
    buildFamily(['mothers-husband', 'mother'], ['maternal-half'], {
      marriage: '1844',
      separation: '1846',
    }),
    buildFamily(['father', 'mother'], [ROOT_ID, 'sister'], { marriage: '1848', divorce: '1858' }),
    buildFamily(['father', 'fathers-wife'], ['paternal-half'], { marriage: '1860' }),
  ],
  adoption: [
    root,
    father,
    mother,
    wife,
    child,
    buildPerson('adoptive-father', 'Adam/Adopter', 'm', { birth: '1815' }),
    buildPerson('adoptive-mother', 'Ada/Keeper', 'f', { birth: '1817' }),
    buildPerson('foster-child', 'Felix/Found', 'm', { birth: '1884' }),
    buildFamily(['father', 'mother'], [ROOT_ID]),
    buildFamily(['adoptive-father', 'adoptive-mother'], [[ROOT_ID, 'adopted']]),
    buildFamily(
      [ROOT_ID, 'wife'],
      [
        ['child', 'adopted'],
        ['foster-child', 'foster'],
      ],
    ),
  ],
  'siblings without parents': [
    root,
    buildPerson('sister', 'Susan/Root', 'f', { birth: '1853' }),
    buildPerson('brother', 'Ben/Root', 'm'),
    buildFamily([], [ROOT_ID, 'sister', 'brother']),
  ],
  'a same-sex couple': [
    buildPerson(ROOT_ID, 'Robert/Root', 'm', { birth: '1985' }),
    buildPerson('mother', 'Mary/Miller', 'f', { birth: '1955' }),
    buildPerson('second-mother', 'Nora/Root', 'f', { birth: '1957' }),
    buildPerson('husband', 'Hugo/Hill', 'm', { birth: '1984' }),
    buildPerson('child', 'Clara/Root', 'f', { birth: '2018' }),
    { ...buildFamily(['mother', 'second-mother'], [ROOT_ID]), type: 'partners' },
    buildFamily([ROOT_ID, 'husband'], [['child', 'adopted']], { marriage: '2015' }),
  ],
  'a cousin marriage': [
    root,
    father,
    mother,
    buildPerson('ancestor', 'Abel/Root', 'm', { birth: '1760' }),
    buildPerson('ancestress', 'Agnes/Old', 'f', { birth: '1765' }),
    buildPerson('progenitor', 'Peter/Root', 'm', { birth: '1730' }),
    buildPerson('grandfather', 'George/Root', 'm', { birth: '1790' }),
    buildPerson('grandmother', 'Grace/Root', 'f', { birth: '1795' }),
    buildFamily(['progenitor'], ['ancestor']),
    buildFamily(['ancestor', 'ancestress'], ['grandfather', 'grandmother']),
    buildFamily(['grandfather'], ['father']),
    buildFamily([undefined, 'grandmother'], ['mother']),
    buildFamily(['father', 'mother'], [ROOT_ID], { marriage: '1848' }),
  ],
  'a loop': [
    root,
    father,
    child,
    buildFamily(['father'], [ROOT_ID]),
    buildFamily([undefined, ROOT_ID], ['child']),
    buildFamily([undefined, 'child'], ['father', 'child']),
  ],
  'unusual names': [
    buildPerson(
      ROOT_ID,
      'Adolph Blaine Charles David Earl Frederick Gerald Hubert Irvin John Kenneth Lloyd/Wolfeschlegelsteinhausenbergerdorffwelchevoralternwarengewissenhaft',
      'm',
      { birth: 'BET 3 MAR 1850 AND 28 SEP 1851', death: 'AFT 1930' },
    ),
    buildPerson('father', 'Фёдор Михайлович/Достоевский', 'm', { birth: '1821' }),
    buildPerson('mother', 'שרה/כהן', 'f', { birth: '1825' }),
    buildPerson('wife', '秀英/王', 'f', { birth: '1852' }),
    buildPerson('child', '<script>alert("x")</script>/=O\'Brien & {\\b Sons}', 'u', {
      birth: '1880',
    }),
    buildFamily(['father', 'mother'], [ROOT_ID]),
    buildFamily([ROOT_ID, 'wife'], ['child'], { marriage: '1878' }),
  ],
} satisfies Record<string, FamilyRecords>;

export type AwkwardFamilyName = keyof typeof AWKWARD_FAMILIES;

export const AWKWARD_FAMILY_NAMES = Object.keys(AWKWARD_FAMILIES) as AwkwardFamilyName[];

/** Stores `records` in a new in-memory tree whose home person is `ROOT_ID`. */
export async function createTreeOf(records: FamilyRecords): Promise<Tree> {
  const store = await openNodeStore();
  return store.buildTree({ textKey: 'store:treeCreated' }, (writer) =>
    writer.writeRecords([
      { kind: 'settings', id: TREE_SETTINGS_ID, name: 'Awkward family', homePersonId: ROOT_ID },
      ...PLACES,
      ...records,
    ]),
  );
}

/** Creates the named family, plus `HIDDEN_PERSON` as a child of the root. */
export function createAwkwardTree(name: AwkwardFamilyName): Promise<Tree> {
  const { id, given, surname } = HIDDEN_PERSON;
  return createTreeOf([
    ...AWKWARD_FAMILIES[name],
    { ...buildPerson(id, `${given}/${surname}`, 'f', { birth: '1899' }), hiddenFromExport: true },
    buildFamily([ROOT_ID], [id]),
  ]);
}
