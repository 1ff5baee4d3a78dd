import { createJob } from '@kinbough/core/jobs/job';
import { commitImport } from '@kinbough/core/merging/import/commit-import';
import { getChildIds } from '@kinbough/core/model/family';
import { createRecord, updateRecord } from '@kinbough/core/store/changes';
import { getRecord } from '@kinbough/core/store/tree-reader';
import { generateGedcom } from '@kinbough/dev/bench/make-tree/generate-gedcom';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildFamily } from '../support/awkward-families';
import { commitMerge, readVisibleRecords, stageContent } from '../support/merging';
import {
  createPerson,
  openMember,
  openOwner,
  openSecondDevice,
  setUpServer,
  syncInTurn,
} from './device';

const server = setUpServer();

const createEvent = (id, type, sourceText) => ({ id, type, citations: [{ id: '1', sourceText }] });
const survivor = {
  ...createPerson('ana', 'Ana'),
  events: [createEvent('1', 'death', 'Gravestone'), createEvent('2', 'birth', 'Bible')],
};
const birth = createEvent('1', 'birth', 'Register');
const duplicate = {
  ...createPerson('duplicate', 'Ana'),
  events: [birth, createEvent('2', 'death', 'Letter')],
};
const union = buildFamily(['ana', 'rui']);
const duplicateUnion = buildFamily(['duplicate', 'rui']);
const records = [
  survivor,
  duplicate,
  createPerson('rui', 'Rui'),
  createPerson('eva', 'Eva'),
  union,
  duplicateUnion,
];

describe.each([
  ['the merge', (merger, editor) => [merger, editor, merger]],
  ['the edit', (merger, editor) => [editor, merger, editor]],
])('when a relative edits a merged person offline, and %s syncs first', (_name, getSyncOrder) => {
  let devices;
  const getEvents = async (type) =>
    (await getRecord(devices[0].tree, 'person', 'ana')).events.filter(
      (event) => event.type === type,
    );

  beforeAll(async () => {
    const merger = await openOwner(server, {}, records);
    const editor = await openMember(server, merger, 'editor');
    await editor.commitChanges(
      updateRecord(duplicate, {
        ...duplicate,
        hiddenFromExport: true,
        events: [
          { ...birth, description: 'At home', citations: [{ ...birth.citations[0], page: '7' }] },
        ],
      }),
      updateRecord(duplicateUnion, buildFamily(['duplicate', 'rui'], ['eva'])),
      createRecord({
        ...buildFamily(['duplicate', 'eva']),
        id: 'newFamily',
        unread: [{ tag: 'ASSO', recordId: 'duplicate' }],
      }),
    );
    await commitMerge(merger.tree, ['ana', 'duplicate']);
    await syncInTurn(...getSyncOrder(merger, editor));
    devices = [merger, editor, await openSecondDevice(server, merger)];
  });

  it('all devices hold the same tree', async () => {
    const [expected, ...others] = await Promise.all(
      devices.map(({ tree }) => readVisibleRecords(tree)),
    );
    expect(others).toEqual([expected, expected]);
  });

  it('an edit to a folded event changes that event and the right citation', async () => {
    const [event, ...alternatives] = await getEvents('birth');
    expect([event.description, alternatives]).toEqual(['At home', []]);
    expect(event.citations.map(({ sourceText, page }) => [sourceText, page])).toEqual([
      ['Bible', undefined],
      ['Register', '7'],
    ]);
  });

  it("removing a folded event leaves the survivor's own", async () => {
    expect(await getEvents('death')).toMatchObject([
      { citations: [{ sourceText: 'Gravestone' }, {}] },
    ]);
  });

  it('hiding the merged person hides the survivor', async () => {
    expect((await getRecord(devices[0].tree, 'person', 'ana')).hiddenFromExport).toBe(true);
  });

  it('a child added to the folded family is in the surviving one', async () => {
    expect(getChildIds(await getRecord(devices[0].tree, 'family', union.id))).toEqual(['eva']);
  });

  it('new pointers lead to the survivor', async () => {
    expect(await getRecord(devices[0].tree, 'family', 'newFamily')).toMatchObject({
      partner1Id: 'ana',
      unread: [{ recordId: 'ana' }],
    });
  });
});

describe.each([
  ['one merge', [['ana', 'third']]],
  [
    'two merges',
    [
      ['duplicate', 'third'],
      ['ana', 'duplicate'],
    ],
  ],
])('an event that was copied by %s', (_name, mergedPairs) => {
  const occupation = createEvent('1', 'occupation', 'Census');
  const third = { ...createPerson('third', 'Ana'), events: [occupation] };

  /** Replaces the events of `third` on an offline device, and returns the survivor's occupations after sync. */
  async function syncLateEdit(events) {
    const phone = await openOwner(server, {}, [survivor, duplicate, third]);
    const tablet = await openSecondDevice(server, phone);
    for (const ids of mergedPairs) await commitMerge(phone.tree, ids);
    await tablet.commitChanges(updateRecord(third, { ...third, events }));
    await syncInTurn(phone, tablet, phone);
    const person = await getRecord(phone.tree, 'person', 'ana');
    return person.events.filter(({ type }) => type === 'occupation');
  }

  it('is changed, not doubled, by a late edit', async () => {
    const occupations = await syncLateEdit([{ ...occupation, description: 'Weaver' }]);
    expect(occupations).toMatchObject([{ description: 'Weaver' }]);
  });

  it('is removed by a late removal', async () => {
    expect(await syncLateEdit([])).toEqual([]);
  });
});

it('two devices that merge the same pair offline double nothing', async () => {
  const phone = await openOwner(server, {}, records);
  const tablet = await openSecondDevice(server, phone);
  await commitMerge(phone.tree, ['ana', 'duplicate']);
  await commitMerge(tablet.tree, ['duplicate', 'ana']);
  const expected = await readVisibleRecords(phone.tree);
  await syncInTurn(phone, tablet, phone);
  for (const { tree } of [phone, tablet]) expect(await readVisibleRecords(tree)).toEqual(expected);
});

it('an import of many steps reaches another device', async () => {
  const phone = await openOwner(server);
  const tablet = await openSecondDevice(server, phone);
  await commitImport(
    await stageContent(phone.store, phone.tree, generateGedcom(250, 5)),
    new Map(),
    createJob(),
  );
  await syncInTurn(phone, tablet);
  expect(await tablet.tree.countRecords('person')).toBe(251);
  expect(await readVisibleRecords(tablet.tree)).toEqual(await readVisibleRecords(phone.tree));
});
