import { expect, it, jest } from '@jest/globals';
import { openDatabaseAsync } from 'expo-sqlite';
import { openDatabase } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const SQL = 'SELECT name FROM trees';

function mockDatabase() {
  const statement = {
    executeAsync: jest.fn(async () => ({ getAllAsync: async () => [] })),
    finalizeAsync: jest.fn(async () => undefined),
  };
  const database = { execAsync: jest.fn(), prepareAsync: jest.fn(async () => statement) };
  openDatabaseAsync.mockResolvedValue(database);
  return { database, statement };
}

it('does not share the native connection with an earlier handle', async () => {
  mockDatabase();
  await openDatabase();
  expect(openDatabaseAsync).toHaveBeenLastCalledWith('kinbough.db', { useNewConnection: true });
});

it('prepares a repeated statement once', async () => {
  const { database } = mockDatabase();
  const connection = await openDatabase();
  await connection.selectRows(SQL, []);
  await connection.selectRows(SQL, []);
  expect(database.prepareAsync).toHaveBeenCalledTimes(1);
});

it('prepares a statement again after it failed', async () => {
  const { database, statement } = mockDatabase();
  statement.executeAsync.mockRejectedValueOnce(new Error('disk is full'));
  const connection = await openDatabase();
  await expect(connection.selectRows(SQL, [])).rejects.toThrow('disk is full');
  await connection.selectRows(SQL, []);
  expect(database.prepareAsync).toHaveBeenCalledTimes(2);
});
