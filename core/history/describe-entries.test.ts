import { buildFamily, buildPerson, createTreeOf } from '@kinbough/test/support/awkward-families';
import { expect, it } from 'vitest';
import { createLocale } from '../i18n/locale';
import { createRecord, updateRecord } from '../store/changes';
import { getRecord } from '../store/tree-reader';
import { describeEntries } from './describe-entries';

const label = { textKey: 'edit' };
const ana = buildPerson('ana', 'Ana/Test', 'f', { birth: '1950' });
const ben = buildPerson('ben', 'Ben/Test', 'm');
const family = buildFamily(['ana'], ['ben']);

async function describeEdit(tree, editId) {
  return describeEntries(tree, await tree.history.listEntries(editId), createLocale());
}

function formatFields({ fields }) {
  return fields.map(
    (field) => `${field.label}: ${field.values.map(({ text }) => text).join(' → ')}`,
  );
}

const updateAna = (values) => updateRecord(ana, { ...ana, ...values });
const updateBirth = (values) => updateAna({ events: [{ ...ana.events[0], ...values }] });

it.each([
  [['Sex: Female → Other'], updateAna({ sex: 'x' })],
  [['Hidden from exports: No → Yes'], updateAna({ hiddenFromExport: true })],
  [
    ['Birth › Date: 1950 → abt 1951'],
    updateBirth({ date: { qualifier: 'about', y: 1951, raw: '' } }),
  ],
  [['Birth › Place: York, Yorkshire, England → Empty'], updateBirth({ placeId: undefined })],
  [
    ['Birth › Citation › Quality: Unreliable'],
    updateBirth({ citations: [{ id: '1', quality: 0 }] }),
  ],
  [
    ['Birth › Date: 1950 → Empty', 'Birth › Place: York, Yorkshire, England → Empty'],
    updateAna({ events: [] }),
  ],
  [['Death: Recorded'], updateAna({ events: [...ana.events, { id: '2', type: 'death' }] })],
  [
    ['DNA test › Kind: yDNA', 'DNA test › Markers: DYS393 13'],
    updateAna({
      dnaTests: [{ id: '1', kind: 'yDNA', markers: [{ name: 'DYS393', value: '13' }] }],
    }),
  ],
  [['Child: Ben Test: Recorded → Not recorded'], updateRecord(family, { ...family, children: [] })],
  [['First partner: Ana Test → Ben Test'], updateRecord(family, { ...family, partner1Id: 'ben' })],
  [
    ['Title: Ask', 'Priority: High', 'Status: In progress', 'Due date: 3 Mar 2030'],
    createRecord({
      kind: 'todo',
      id: 'todo',
      title: 'Ask',
      priority: 'high',
      status: 'inProgress',
      due: '2030-03-03',
    }),
  ],
  [
    ['Type: Person report', 'Options: New settings'],
    createRecord({ kind: 'report', id: 'report', type: 'person', params: {} }),
  ],
  [['Style: Large print'], createRecord({ kind: 'book', id: 'book', styleId: 'largePrint' })],
  [['Other detail: Empty → 7'], updateAna({ fieldOfLaterVersion: 7 })],
])('words %j', async (expected, change) => {
  const tree = await createTreeOf([ana, ben, family]);
  const [entry] = await describeEdit(tree, await tree.commitEdit({ label, changes: [change] }));
  expect(formatFields(entry)).toEqual(expected);
});

it('restores a replaced value even after a further change', async () => {
  const tree = await createTreeOf([ana]);
  const editId = await tree.commitEdit({ label, changes: [updateAna({ sex: 'x' })] });
  await tree.commitEdit({ label, changes: [updateAna({ sex: 'u' })] });
  const [{ fields }] = await describeEdit(tree, editId);
  await tree.commitEdit(fields[0].values[0].restoration);
  expect((await getRecord(tree, 'person', 'ana')).sex).toBe('f');
});

async function createTreeWithConflict() {
  const tree = await createTreeOf([ana]);
  const earlierStamp = (await tree.history.getStates(['ana'])).get('ana').stamp;
  await tree.commitEdit({ label, changes: [updateAna({ sex: 'x' })] });
  const states = [{ kind: 'person', id: 'ana', stamp: earlierStamp, fields: { sex: 'm' } }];
  await tree.applyEdits(async () => [
    {
      id: 'remote',
      label,
      author: 'Ben',
      stamp: earlierStamp,
      states,
      clientTime: 1,
      status: 'synced',
    },
  ]);
  return tree;
}

it('marks only the edit that lost a conflict', async () => {
  const edits = await (await createTreeWithConflict()).history.listEdits();
  expect(edits.filter((edit) => edit.hasSupersededValues)).toMatchObject([{ author: 'Ben' }]);
});

it('restores a value that lost a conflict', async () => {
  const tree = await createTreeWithConflict();
  const [{ fields }] = await describeEdit(tree, 'remote');
  await tree.commitEdit(fields[0].values[0].restoration);
  expect((await getRecord(tree, 'person', 'ana')).sex).toBe('m');
});

it('names a person who exists only in a refused edit', async () => {
  const entry = {
    entity: 'person',
    entityId: 'ben',
    op: 'upsert',
    payload: createRecord(ben).fields,
    replaced: {},
  };
  expect(await describeEntries(await createTreeOf([]), [entry], createLocale())).toMatchObject([
    { title: 'Ben Test', exists: false },
  ]);
});
