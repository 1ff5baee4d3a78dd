// Stores one tree in every stored format. Usage: npx tsx test/formats/write-samples.ts RELEASE
import { execFileSync } from 'node:child_process';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { hashPassword } from '@kinbough/backend/auth/secrets';
import { writeBackup } from '@kinbough/core/backup/write-backup';
import { collectBytes } from '@kinbough/core/files/byte-streams';
import { createLocale } from '@kinbough/core/i18n/locale';
import { createJob } from '@kinbough/core/jobs/job';
import { createSampleTree } from '@kinbough/core/sample/create-sample-tree';
import { createRecord } from '@kinbough/core/store/changes';
import { getRecord } from '@kinbough/core/store/tree-reader';
import { moveTreeToCloud } from '@kinbough/core/sync/storage-mode';
import { SyncEngine } from '@kinbough/core/sync/sync-engine';
import { createCompleteTree } from '@kinbough/dev/node/complete-tree';
import { openNodeStore } from '@kinbough/dev/node/node-store';
import { openSqliteConnection } from '@kinbough/dev/node/sqlite-connection';
import { createClient } from '../server/api-client';
import { createSite } from '../server/site-client';
import { startPostgresServer } from '../server/test-server';
import { addScreenRecords } from '../support/screen-records';
import {
  readStoredRecords,
  SAMPLE_CREDENTIALS,
  SAMPLE_FILE_NAMES,
  SAMPLE_PASSPHRASE,
  SAMPLES_DIRECTORY,
  signInSampleUser,
} from './samples';

async function createTree(store) {
  const tree = await createSampleTree(store, createLocale().t);
  const { mediaId } = await addScreenRecords(tree);
  const records = await readStoredRecords(await createCompleteTree());
  await tree.commitEdit({
    label: { textKey: 'gedcom:imported', params: { fileName: 'berg.ged' } },
    changes: records.filter(({ kind }) => kind !== 'settings').map(createRecord),
  });
  return { tree, fileKey: (await getRecord(tree, 'media', mediaId)).fileKey };
}

async function createUser(server) {
  const { email, password } = SAMPLE_CREDENTIALS;
  const { id } = await server.database
    .insertInto('users')
    .values({ email, passwordHash: await hashPassword(password), language: 'en' })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { userId: id, email };
}

async function uploadTree(server, store, tree) {
  const account = await signInSampleUser(server);
  await account.createKeys(SAMPLE_PASSPHRASE, createJob());
  await moveTreeToCloud(store, tree, SAMPLE_CREDENTIALS.email);
  await new SyncEngine(store, account).syncAll();
}

async function publishWebsite(server, user, tree) {
  const site = await createSite(server, {
    owner: await createClient(server, user),
    treeId: tree.id,
  });
  await site.publish({ tree });
  return site.settings.slug;
}

/** Returns SQL without psql's commands, which differ between its versions. */
function dumpPortableSql(databaseUrl) {
  const options = ['--inserts', '--no-owner', '--no-privileges', databaseUrl];
  return execFileSync('pg_dump', options, { encoding: 'utf8' }).replace(/^\\.*$/gm, '');
}

const directory = join(SAMPLES_DIRECTORY, process.argv[2]);
// Fails for an existing release, whose samples must not be replaced.
await mkdir(directory);
const writeSample = (fileName, content) => writeFile(join(directory, fileName), gzipSync(content));

const databasePath = join(directory, 'device.db');
const server = await startPostgresServer();
try {
  const connection = openSqliteConnection(databasePath);
  const store = await openNodeStore({ connection });
  const { tree, fileKey } = await createTree(store);
  const user = await createUser(server);
  await uploadTree(server, store, tree);
  const expected = {
    createdAt: Date.now(),
    records: await readStoredRecords(tree),
    editIds: (await tree.history.listEdits()).map(({ id }) => id),
    picture: { fileKey, bytes: [...(await tree.readMediaFile(fileKey))] },
    siteSlug: await publishWebsite(server, user, tree),
  };
  await writeSample(SAMPLE_FILE_NAMES.expected, JSON.stringify(expected));
  await writeSample(SAMPLE_FILE_NAMES.serverDump, dumpPortableSql(server.databaseUrl));
  await writeSample(
    SAMPLE_FILE_NAMES.backup,
    await collectBytes((sink) => writeBackup(tree, sink, createJob())),
  );
  connection.close();
  await writeSample(SAMPLE_FILE_NAMES.deviceDatabase, await readFile(databasePath));
} finally {
  await rm(databasePath, { force: true });
  await server.close();
}
