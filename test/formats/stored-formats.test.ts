import { readdirSync, readFileSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { connectPostgres } from '@kinbough/backend/database/postgres';
import { restoreBackup } from '@kinbough/core/backup/restore-backup';
import { createMemoryFile } from '@kinbough/core/files/byte-streams';
import { createLocale } from '@kinbough/core/i18n/locale';
import { createJob } from '@kinbough/core/jobs/job';
import { getSitePath } from '@kinbough/core/protocol/website';
import { SyncEngine } from '@kinbough/core/sync/sync-engine';
import { openNodeStore } from '@kinbough/dev/node/node-store';
import { openSqliteConnection } from '@kinbough/dev/node/sqlite-connection';
import { createTemporaryDatabase, runSql } from '@kinbough/dev/server/local-postgres';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../server/test-server';
import {
  readStoredRecords,
  SAMPLE_CREDENTIALS,
  SAMPLE_FILE_NAMES,
  SAMPLE_PASSPHRASE,
  SAMPLES_DIRECTORY,
  signInSampleUser,
} from './samples';

describe.each(readdirSync(SAMPLES_DIRECTORY))('data stored by release %s', (release) => {
  const readSample = (fileName) =>
    gunzipSync(readFileSync(join(SAMPLES_DIRECTORY, release, fileName)));
  const expected = JSON.parse(readSample(SAMPLE_FILE_NAMES.expected).toString());

  async function readPictureBytes(tree) {
    return [...(await tree.readMediaFile(expected.picture.fileKey))];
  }

  describe('the device database', () => {
    async function openTree() {
      const directory = await mkdtemp(join(tmpdir(), 'kinbough-formats-'));
      onTestFinished(() => rm(directory, { recursive: true }));
      const path = join(directory, 'device.db');
      await writeFile(path, readSample(SAMPLE_FILE_NAMES.deviceDatabase));
      const connection = openSqliteConnection(path);
      onTestFinished(() => connection.close());
      const store = await openNodeStore({ connection, getTime: () => expected.createdAt });
      store.setAccount(SAMPLE_CREDENTIALS.email);
      return store.listCloudTrees()[0].tree;
    }

    it('holds every record', async () => {
      expect(await readStoredRecords(await openTree())).toEqual(expected.records);
    });

    it('holds the history', async () => {
      const edits = await (await openTree()).history.listEdits();
      expect(edits.map(({ id }) => id)).toEqual(expected.editIds);
    });

    it('can be searched', async () => {
      const persons = await (
        await openTree()
      ).queries.listRecords('person', { search: 'zoe dijk' });
      expect(persons.map(({ id }) => id)).toEqual(['Anna']);
    });

    it('accepts an edit', async () => {
      const tree = await openTree();
      const change = { kind: 'person', id: 'Anna', fields: { 'names/1/given': 'Wilhelmina' } };
      await tree.commitEdit({ label: { textKey: 'test' }, changes: [change] });
      const persons = await tree.queries.listRecords('person', { search: 'wilhelmina' });
      expect(persons.map(({ id }) => id)).toEqual(['Anna']);
    });
  });

  describe('the backup', () => {
    async function restoreTree() {
      const file = createMemoryFile('backup.kinbough', readSample(SAMPLE_FILE_NAMES.backup));
      return restoreBackup({
        store: await openNodeStore(),
        file,
        t: createLocale().t,
        job: createJob(),
      });
    }

    it('restores every record', async () => {
      expect(await readStoredRecords(await restoreTree())).toEqual(expected.records);
    });

    it('restores the picture', async () => {
      expect(await readPictureBytes(await restoreTree())).toEqual(expected.picture.bytes);
    });
  });

  describe('the server database', () => {
    let server;
    let joinedTree;

    beforeAll(async () => {
      const { url, dropDatabase } = await createTemporaryDatabase();
      await runSql(url, readSample(SAMPLE_FILE_NAMES.serverDump).toString());
      server = await startTestServer(connectPostgres(url));
      return () => server.close().finally(dropDatabase);
    });

    beforeAll(async () => {
      const account = await signInSampleUser(server);
      await account.unlockKeys(await account.fetchKeys(), SAMPLE_PASSPHRASE, createJob());
      const store = await openNodeStore();
      await new SyncEngine(store, account).syncAll();
      joinedTree = store.listCloudTrees()[0].tree;
    });

    it('gives a new device every record', async () => {
      expect(await readStoredRecords(joinedTree)).toEqual(expected.records);
    });

    it('gives a new device the picture', async () => {
      expect(await readPictureBytes(joinedTree)).toEqual(expected.picture.bytes);
    });

    it('serves the published website', async () => {
      const response = await fetch(server.url + getSitePath(expected.siteSlug));
      expect(await response.text()).toContain('Alder');
    });
  });
});
