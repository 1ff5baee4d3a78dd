import { beforeEach, describe, expect, it } from 'vitest';
import { createTreeWith } from '@kinbough/test/support/edited-trees';
import {
  buildForm,
  buildRow,
  findPerson,
  readPersonsAndFamilies,
  saveHousehold,
} from '@kinbough/test/support/households';
import { parseDate } from '../dates/parse-date';
import { createLocale } from '../i18n/locale';
import { getPreferredEvent } from '../model/event';
import { changeRecordType } from './household-form';
import { householdSchema } from './household-schema';
import { findRowMatches } from './row-matches';

const JOHN = buildRow('head', 'John', {
  sex: 'm',
  age: '41',
  occupation: 'Joiner',
  birthplace: { name: 'york' },
});
const MARY = buildRow('wife', 'Mary', { age: '38' });
const ROWS = [JOHN, MARY, buildRow('son', 'Tom', { age: '9' })];

let tree;

describe('in an empty tree', () => {
  beforeEach(async () => {
    tree = await createTreeWith([]);
  });

  it('makes the events of a row', async () => {
    await saveHousehold(tree, ROWS);
    expect((await findPerson(tree, 'John')).events).toMatchObject([
      { type: 'birth', date: { qualifier: 'between', y: 1839, y2: 1840 } },
      { type: 'occupation', description: 'Joiner', date: { y: 1881 } },
      { type: 'census', age: '41y', description: 'Head', date: { y: 1881 } },
    ]);
  });

  it('cites the page and the photo on every person, name, event and link', async () => {
    await saveHousehold(tree, ROWS);
    const { persons, families } = await readPersonsAndFamilies(tree);
    const entries = [
      ...persons.flatMap((person) => [person, ...person.names, ...person.events]),
      families[0],
      ...families[0].children,
    ];
    const citation = { sourceId: 'source', page: 'Folio 12', media: [{ mediaId: 'photo' }] };
    expect(entries).toMatchObject(Array(15).fill({ citations: [citation] }));
  });

  it('takes everything back with one undo', async () => {
    const countRecords = () =>
      Promise.all(
        ['person', 'family', 'place', 'source', 'media'].map((kind) => tree.countRecords(kind)),
      );
    const editId = await saveHousehold(tree, ROWS);
    expect(await countRecords()).toEqual([3, 1, 1, 1, 1]);
    await tree.undoEdit(editId);
    expect(await countRecords()).toEqual([0, 0, 0, 0, 0]);
  });

  it.each([
    ['Hart', 'married'],
    ['Cole', undefined],
  ])('stores the surname %s of Hart’s wife with the type %s', async (surname, expected) => {
    await saveHousehold(tree, [JOHN, { ...MARY, surname }]);
    expect((await findPerson(tree, 'Mary')).names[0].type).toBe(expected);
  });

  it.each([
    ['baptism', 'baptised', 'godmother', { role: 'godparent' }],
    ['burial', 'deceased', 'informant', { role: 'other', customRole: 'Informant' }],
  ])(
    'puts a %s on its principal alone, with its participants',
    async (recordType, role, otherRole, participant) => {
      await saveHousehold(tree, [buildRow(role, 'Tom'), buildRow(otherRole, 'Eve')], {
        recordType,
      });
      const eve = await findPerson(tree, 'Eve');
      expect(eve.events).toEqual([]);
      expect((await findPerson(tree, 'Tom')).events).toMatchObject([
        { type: recordType, participants: [{ ...participant, personId: eve.id }] },
      ]);
    },
  );

  it('puts a marriage on the couple', async () => {
    await saveHousehold(tree, [buildRow('bride', 'Eve'), buildRow('bride', 'Sue')], {
      recordType: 'marriage',
    });
    expect((await readPersonsAndFamilies(tree)).families).toMatchObject([
      { type: 'married', events: [{ type: 'marriage', date: { y: 1881 } }] },
    ]);
  });

  it('refuses two heads', async () => {
    await expect(saveHousehold(tree, [JOHN, buildRow('head', 'Tom')])).rejects.toThrow(
      'intake:errors.principals.census',
    );
  });

  it('keeps typed rows when the type of record changes', () => {
    const { rows } = changeRecordType(buildForm(ROWS), 'marriage', tree.ids);
    expect(rows.map(({ role, given }) => [role, given])).toEqual([
      ['groom', 'John'],
      ['other', 'Mary'],
      ['other', 'Tom'],
      ['bride', undefined],
    ]);
  });
});

describe('in a tree that has the couple', () => {
  const matchedJohn = { ...JOHN, personId: 'john' };
  const listBirths = async () =>
    (await findPerson(tree, 'John')).events.filter(({ type }) => type === 'birth');

  beforeEach(async () => {
    const birth = { id: 'z', type: 'birth', date: parseDate('2 FEB 1840') };
    tree = await createTreeWith([
      {
        kind: 'person',
        id: 'john',
        sex: 'm',
        names: [{ id: 'n', given: 'John', surname: 'Hart' }],
        events: [birth],
      },
      {
        kind: 'person',
        id: 'mary',
        sex: 'f',
        names: [{ id: 'n', given: 'Mary', surname: 'Cole' }],
        events: [],
      },
      {
        kind: 'family',
        id: 'union',
        type: 'unknown',
        partner1Id: 'john',
        partner2Id: 'mary',
        children: [],
        events: [],
      },
    ]);
  });

  it('offers the head, and his wife under her birth name', async () => {
    const matches = await findRowMatches(tree, buildForm(ROWS), createLocale());
    expect(ROWS.map(({ id }) => matches.get(id).map(({ subject }) => subject.person.id))).toEqual([
      ['john'],
      ['mary'],
      [],
    ]);
  });

  it('cites a known birth that fits the age', async () => {
    await saveHousehold(tree, [matchedJohn]);
    expect(await listBirths()).toMatchObject([
      { date: { d: 2 }, placeId: expect.any(String), citations: [{ sourceId: 'source' }] },
    ]);
  });

  it('keeps a known birth preferred over an age that contradicts it', async () => {
    await saveHousehold(tree, [{ ...matchedJohn, age: '35' }]);
    expect(await listBirths()).toHaveLength(2);
    expect(getPreferredEvent(await findPerson(tree, 'John'), 'birth').id).toBe('z');
  });

  it('changes nothing when the record is entered again', async () => {
    const rows = [matchedJohn, { ...MARY, personId: 'mary' }];
    await saveHousehold(tree, rows);
    const expected = await readPersonsAndFamilies(tree);
    await saveHousehold(tree, rows);
    expect(await readPersonsAndFamilies(tree)).toEqual(expected);
  });
});

it.each([
  [{ sourceId: undefined }, 'sourceRequired'],
  [{ date: parseDate('before 1881') }, 'dateRequired'],
  [{ rows: [{ id: 'row', role: 'head' }] }, 'nameRequired'],
  [{ rows: [{ ...JOHN, age: 'old' }] }, 'ageUnreadable'],
])('rejects a form with %j', (fields, errorName) => {
  expect(() => householdSchema.validateSync(buildForm(ROWS, fields))).toThrow(errorName);
});
