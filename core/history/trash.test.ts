import { openNodeStore } from '@kinbough/dev/node/node-store';
import {
  AWKWARD_FAMILIES,
  buildFamily,
  buildPerson,
  createTreeOf,
} from '@kinbough/test/support/awkward-families';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { deletePerson } from '../editing/delete-person';
import { WorkingSet } from '../editing/working-set';
import { createLocale } from '../i18n/locale';
import { RETENTION_MS } from '../store/change-log';
import { createRecord, deleteRecord, updateRecord } from '../store/changes';
import { getRecord, readAllRecords } from '../store/tree-reader';
import { createRestoreEdit, listTitledTrash } from './trash';

const label = { textKey: 'edit' };
const ana = buildPerson('ana', 'Ana/Test', 'f');
const ben = buildPerson('ben', 'Ben/Test', 'm');
const couple = buildFamily(['ben', 'ana']);

async function moveToTrash(tree, personId) {
  const records = new WorkingSet(tree);
  await deletePerson(records, personId, { deleteOrphanedEvents: true });
  await tree.commitEdit({ label, changes: records.getChanges() });
}

async function restoreFromTrash(tree, recordId) {
  await tree.commitEdit(await createRestoreEdit(tree, recordId, ''));
}

async function listTitles(tree) {
  return (await listTitledTrash(tree, {}, createLocale().t)).map(({ title }) => title);
}

function readContent(tree) {
  return Promise.all(['settings', 'person', 'family'].map((kind) => readAllRecords(tree, kind)));
}

it.each(['half-siblings', 'adoption'])(
  'restoring deleted persons of "%s" in any order gives back the tree',
  async (name) => {
    const records = AWKWARD_FAMILIES[name];
    const personIds = records.filter(({ kind }) => kind === 'person').map(({ id }) => id);
    const orders = fc
      .shuffledSubarray(personIds, { minLength: 1 })
      .chain((ids) =>
        fc.tuple(fc.constant(ids), fc.shuffledSubarray(ids, { minLength: ids.length })),
      );
    await fc.assert(
      fc.asyncProperty(orders, async ([deletionOrder, restoreOrder]) => {
        const tree = await createTreeOf(records);
        const expected = await readContent(tree);
        for (const personId of deletionOrder) await moveToTrash(tree, personId);
        for (const personId of restoreOrder) await restoreFromTrash(tree, personId);
        expect(await readContent(tree)).toEqual(expected);
      }),
      { numRuns: 12 },
    );
  },
);

it('links a restored child to the remaining parent of a family that was deleted since', async () => {
  const tree = await createTreeOf([
    ana,
    ben,
    buildPerson('child', '', 'u'),
    buildFamily(['ben', 'ana'], ['child']),
  ]);
  await moveToTrash(tree, 'child');
  await moveToTrash(tree, 'ben');
  await restoreFromTrash(tree, 'child');
  expect((await tree.getGraph()).getParents('child').map(({ parent }) => parent.id)).toEqual([
    'ana',
  ]);
});

it('leaves a partner who has filled the slot since', async () => {
  const family = buildFamily(['ben', 'ana'], ['child']);
  const tree = await createTreeOf([ana, ben, buildPerson('child', '', 'u'), family]);
  await moveToTrash(tree, 'ben');
  await tree.commitEdit({
    label,
    changes: [updateRecord(family, { ...family, partner1Id: 'carl' })],
  });
  await restoreFromTrash(tree, 'ben');
  expect((await getRecord(tree, 'family', family.id)).partner1Id).toBe('carl');
});

it('keeps the unrelated changes of the deleting edit', async () => {
  const tree = await createTreeOf([ana, ben, couple]);
  await tree.commitEdit({
    label,
    changes: [deleteRecord(couple), updateRecord(ana, { ...ana, sex: 'x' })],
  });
  await restoreFromTrash(tree, couple.id);
  expect((await getRecord(tree, 'person', 'ana')).sex).toBe('x');
});

it('restores a family with its member in a copy of the tree that has no ChangeLog', async () => {
  const original = await createTreeOf([ana, ben, couple]);
  await moveToTrash(original, 'ben');
  const tree = await (
    await openNodeStore()
  ).buildTree(label, async (writer) => {
    for await (const states of original.readStatePages()) await writer.writeStates(states);
  });
  await restoreFromTrash(tree, 'ben');
  expect(await getRecord(tree, 'family', couple.id)).toEqual(couple);
});

it('does not list a family that was deleted with a person', async () => {
  const tree = await createTreeOf([ana, ben, couple]);
  await moveToTrash(tree, 'ben');
  expect(await listTitles(tree)).toEqual(['Ben Test']);
});

it('lists a family that was deleted by itself', async () => {
  const tree = await createTreeOf([ana, ben, couple]);
  await tree.commitEdit({ label, changes: [deleteRecord(couple)] });
  expect(await listTitles(tree)).toEqual(['Family of Ben Test and Ana Test']);
});

it.each([
  [RETENTION_MS - 1000, ['Ana Test']],
  [RETENTION_MS + 1000, []],
])('after %i ms the trash lists %j', async (elapsedMs, expected) => {
  let now = Date.UTC(2030, 0, 1);
  const tree = await (await openNodeStore({ getTime: () => now })).createTree({ name: 'Test' });
  await tree.commitEdit({ label, changes: [createRecord(ana)] });
  await moveToTrash(tree, 'ana');
  now += elapsedMs;
  expect(await listTitles(tree)).toEqual(expected);
});

it('refuses to restore a record that is not deleted', async () => {
  await expect(createRestoreEdit(await createTreeOf([ana]), 'ana', '')).rejects.toThrow(
    'notInTrash',
  );
});
