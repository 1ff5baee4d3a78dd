import { openSqliteConnection } from '@kinbough/dev/node/sqlite-connection';
import { beforeEach, expect, test } from 'vitest';
import { Database } from './database';

let database;
let batch;

const insertName = (name) => (connection) =>
  connection.executeStatement('INSERT INTO names VALUES (?)', [name]);
const failWrite = () => Promise.reject(new Error('Disk failure'));
const selectNames = async () =>
  (await database.selectRows('SELECT name FROM names', [])).map(({ name }) => name);

beforeEach(async () => {
  const connection = openSqliteConnection(':memory:');
  await connection.executeScript('CREATE TABLE names (name TEXT)');
  database = new Database(connection);
  batch = {};
  await database.runInBatch(batch, insertName('Ana'));
});

test('reads see the uncommitted writes of a batch', async () => {
  expect(await selectNames()).toEqual(['Ana']);
});

test('a failed transaction keeps the earlier writes of a batch', async () => {
  await expect(database.runTransaction(failWrite)).rejects.toThrow('Disk failure');
  await database.commitBatch(batch);
  expect(await selectNames()).toEqual(['Ana']);
});

test('a failed batch keeps a transaction that ran between its steps', async () => {
  await database.runTransaction(insertName('Bo'));
  await database.runInBatch(batch, insertName('Cy'));
  await expect(database.runInBatch(batch, failWrite)).rejects.toThrow('Disk failure');
  expect(await selectNames()).toEqual(['Ana', 'Bo']);
});

test('a batch that a failed read rolled back cannot commit', async () => {
  await expect(database.selectRows('SELECT * FROM missing', [])).rejects.toThrow('no such table');
  await expect(database.commitBatch(batch)).rejects.toThrow('no such table');
});
