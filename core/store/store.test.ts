import { openNodeStore } from '@kinbough/dev/node/node-store';
import { openSqliteConnection } from '@kinbough/dev/node/sqlite-connection';
import { expect, it } from 'vitest';

const label = { textKey: 'test' };
const person = { kind: 'person', id: 'ana', sex: 'f', names: [], events: [] };
const selectRecordIds = (connection) => connection.selectRows('SELECT id FROM records', []);

it('lists a built tree with its name and person count', async () => {
  const store = await openNodeStore();
  await store.buildTree(label, (writer) =>
    writer.writeRecords([{ kind: 'settings', id: 'settings', name: 'Silva' }, person]),
  );
  expect(await store.listTrees()).toMatchObject([{ name: 'Silva', personCount: 1 }]);
});

it('leaves no record behind when building a tree fails', async () => {
  const connection = openSqliteConnection(':memory:');
  const store = await openNodeStore({ connection });
  const build = store.buildTree(label, async (writer) => {
    await writer.writeRecords([person]);
    throw new Error('parse failure');
  });
  await expect(build).rejects.toThrow('parse failure');
  expect(await selectRecordIds(connection)).toEqual([]);
});

it('removes an unfinished tree at the next start', async () => {
  const connection = openSqliteConnection(':memory:');
  const store = await openNodeStore({ connection });
  await new Promise((resolve) => {
    void store.buildTree(label, async (writer) => {
      resolve(await writer.writeRecords([person]));
      await new Promise(() => undefined);
    });
  });
  // Any other write commits the steps that the unfinished tree has written.
  await store.createTree({ name: 'Other' });
  await openNodeStore({ connection });
  expect(await selectRecordIds(connection)).toEqual([{ id: 'settings' }]);
});

it('deletes a tree that takes several steps, and no other tree', async () => {
  const connection = openSqliteConnection(':memory:');
  const store = await openNodeStore({ connection });
  const persons = Array.from({ length: 5001 }, (_, index) => ({ ...person, id: `p${index}` }));
  const tree = await store.buildTree(label, (writer) => writer.writeRecords(persons));
  await store.createTree({ name: 'Other' });
  await store.deleteTree(tree.id);
  expect(await selectRecordIds(connection)).toEqual([{ id: 'settings' }]);
});

it('refuses a database written by a newer version', async () => {
  const connection = openSqliteConnection(':memory:');
  await connection.executeScript('PRAGMA user_version = 999');
  await expect(openNodeStore({ connection })).rejects.toThrow('store:newerDatabase');
});
