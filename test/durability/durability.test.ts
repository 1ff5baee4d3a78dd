import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { openNodeStore } from '@kinbough/dev/node/node-store';
import { openSqliteConnection } from '@kinbough/dev/node/sqlite-connection';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { importPersons, WRITES } from './writes';

const SCRIPT_PATH = fileURLToPath(new URL('interrupted-write.ts', import.meta.url));
const TABLES = ['trees', 'records', 'record_index', 'person_links', 'record_counts', 'change_log'];
/** Enough for the first step of the import, so that it fails with steps already written. */
const FREE_PAGE_COUNT = 125;

let directory;
let databasePath;
let connection;
let store;
let expectedRows;

function readAllRows() {
  return Promise.all(TABLES.map((table) => connection.selectRows(`SELECT * FROM ${table}`, [])));
}

async function openStore() {
  connection = openSqliteConnection(databasePath);
  store = await openNodeStore({ connection });
}

async function limitFreePages(freePageCount) {
  const [{ page_count: pageCount }] = await connection.selectRows('PRAGMA page_count', []);
  await connection.executeScript(`PRAGMA max_page_count = ${pageCount + freePageCount}`);
}

beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), 'kinbough-'));
  databasePath = join(directory, 'trees.db');
  await openStore();
  await importPersons(store, 30);
  expectedRows = await readAllRows();
});

afterEach(() => {
  connection.close();
  rmSync(directory, { recursive: true });
});

test.each([
  ['import', 2],
  ['save', 0],
])(
  'a process killed during %s leaves the existing tree as it was',
  async (writeName, completedStepCount) => {
    connection.close();
    const args = [
      '--import',
      'tsx',
      SCRIPT_PATH,
      databasePath,
      writeName,
      String(completedStepCount),
    ];
    const { signal, stderr } = spawnSync(process.execPath, args, { encoding: 'utf8' });
    expect(signal, stderr).toBe('SIGKILL');
    await openStore();
    expect(await readAllRows()).toEqual(expectedRows);
  },
);

test.each(['import', 'save'])(
  'a full disk during %s leaves the existing tree as it was',
  async (writeName) => {
    await limitFreePages(FREE_PAGE_COUNT);
    await expect(WRITES[writeName](store)).rejects.toThrow('disk is full');
    expect(await readAllRows()).toEqual(expectedRows);
  },
);

test('a save that met a full disk succeeds once space is free', async () => {
  await limitFreePages(0);
  await expect(WRITES.save(store)).rejects.toThrow('disk is full');
  await limitFreePages(100_000);
  await expect(WRITES.save(store)).resolves.toBeUndefined();
});
