import { buildFamily, buildPerson, createTreeOf } from '@kinbough/test/support/awkward-families';
import { expect, it } from 'vitest';
import { createEditLabel } from '../editing/edit-labels';
import { createLocale } from '../i18n/locale';
import { createRecord, updateRecord } from '../store/changes';
import { getRecord } from '../store/tree-reader';
import { createRevertEdit, formatEditLabel } from './revert-edit';

const ana = buildPerson('ana', 'Ana/Test', 'f');
const label = createEditLabel('personAdded', [ana]);
const family = buildFamily(['ben', 'ana'], ['child']);

async function createTreeWithAddedPerson() {
  const tree = await createTreeOf([buildPerson('ben', '', 'm'), buildPerson('child', '', 'u')]);
  const editId = await tree.commitEdit({ label, changes: [createRecord(ana)] });
  return { tree, edit: await tree.history.getEditSummary(editId) };
}

it('removes the later links of a person whose addition is undone', async () => {
  const { tree, edit } = await createTreeWithAddedPerson();
  await tree.commitEdit({ label, changes: [createRecord(family)] });
  await tree.commitEdit(await createRevertEdit(tree, edit));
  expect(await getRecord(tree, 'family', family.id)).toEqual({ ...family, partner2Id: undefined });
});

it('keeps the later children of a family that came with the undone person', async () => {
  const tree = await createTreeOf([buildPerson('ben', '', 'm'), buildPerson('child', '', 'u')]);
  const couple = { ...family, children: [] };
  const editId = await tree.commitEdit({
    label,
    changes: [createRecord(ana), createRecord(couple)],
  });
  await tree.commitEdit({ label, changes: [updateRecord(couple, family)] });
  await tree.commitEdit(await createRevertEdit(tree, await tree.history.getEditSummary(editId)));
  expect(await getRecord(tree, 'family', family.id)).toEqual({ ...family, partner2Id: undefined });
});

it('has nothing to revert in an edit that is already undone', async () => {
  const { tree, edit } = await createTreeWithAddedPerson();
  await tree.undoEdit(edit.id);
  expect(await createRevertEdit(tree, edit)).toBeUndefined();
});

it('keeps a place that the edit added and that a later edit uses', async () => {
  const place = { kind: 'place', id: 'porto', name: 'Porto' };
  const tree = await createTreeOf([ana]);
  const editId = await tree.commitEdit({
    label,
    changes: [createRecord(place), updateRecord(ana, { ...ana, sex: 'x' })],
  });
  const events = [{ id: '1', type: 'birth', placeId: 'porto' }];
  await tree.commitEdit({ label, changes: [updateRecord(ana, { ...ana, events })] });
  await tree.commitEdit(await createRevertEdit(tree, await tree.history.getEditSummary(editId)));
  expect(await getRecord(tree, 'place', 'porto')).toEqual(place);
});

it('names what an undo and a redo concern', async () => {
  const { tree, edit } = await createTreeWithAddedPerson();
  await tree.undoEdit(await tree.undoEdit(edit.id));
  const edits = await tree.history.listEdits({ limit: 2 });
  expect(edits.map((summary) => formatEditLabel(summary.label, createLocale().t))).toEqual([
    'Redone: Added Ana Test',
    'Undone: Added Ana Test',
  ]);
});

it('lists the edits that changed or linked one person', async () => {
  const { tree, edit } = await createTreeWithAddedPerson();
  const linkEditId = await tree.commitEdit({ label, changes: [createRecord(family)] });
  await tree.commitEdit({ label, changes: [createRecord(buildPerson('stranger', '', 'u'))] });
  const edits = await tree.history.listEdits({ recordId: 'ana' });
  expect(edits.map(({ id }) => id)).toEqual([linkEditId, edit.id]);
});

it('lists an edit to a person’s union among their edits', async () => {
  const { tree } = await createTreeWithAddedPerson();
  await tree.commitEdit({ label, changes: [createRecord(family)] });
  const changes = [updateRecord(family, { ...family, type: 'partners' })];
  const editId = await tree.commitEdit({ label, changes });
  expect((await tree.history.listEdits({ recordId: 'ana' }))[0].id).toBe(editId);
});
