import { createMemoryMediaFiles } from '@kinbough/dev/node/memory-media-files';
import { openNodeStore } from '@kinbough/dev/node/node-store';
import { openSqliteConnection } from '@kinbough/dev/node/sqlite-connection';
import { beforeEach, expect, it } from 'vitest';
import { writeBackup } from '../backup/write-backup';
import { createMemoryFile } from '../files/byte-streams';
import { createJob } from '../jobs/job';
import { TREE_SETTINGS_ID } from '../model/tree-settings';
import { MIN_RETAINED_EDITS, RETENTION_MS } from '../store/change-log';
import { createRecord, deleteRecord, updateRecord } from '../store/changes';
import { moveTreeToCloud } from '../sync/storage-mode';
import { getThumbnailKey } from './pictures';
import { stageMediaFile } from './staged-files';
import { deleteUnusedFiles } from './unused-files';

const EMAIL = 'ana@example.org';
let device, now, store, tree, media, fileKeys;

beforeEach(async () => {
  now = Date.UTC(2026, 0, 1);
  device = {
    connection: openSqliteConnection(':memory:'),
    mediaFiles: createMemoryMediaFiles(),
    getTime: () => now,
  };
  store = await openNodeStore(device);
  tree = await store.createTree({ name: 'Test' });
  media = await stageMediaFile(tree, createMemoryFile('Ana.JPG', Uint8Array.of(1)));
  fileKeys = [media.fileKey, getThumbnailKey(media.fileKey)];
  await tree.writeMediaFile(fileKeys[1], Uint8Array.of(2));
});

const commitChange = (change) => tree.commitEdit({ label: { textKey: 'test' }, changes: [change] });

async function saveAndDeleteMedia() {
  await commitChange(createRecord(media));
  await commitChange(deleteRecord(media));
}

function passRetentionPeriod() {
  now += RETENTION_MS + 1000;
}

async function fillHistory() {
  for (let index = 0; index < MIN_RETAINED_EDITS; index++)
    await commitChange({
      kind: 'settings',
      id: TREE_SETTINGS_ID,
      fields: { name: `Test ${index}` },
    });
}

async function listFilesAfterStarts(startCount = 2) {
  for (let index = 0; index < startCount; index++) {
    store = await openNodeStore(device);
    store.setAccount(EMAIL);
    await deleteUnusedFiles(store);
  }
  return device.mediaFiles.listFileKeys(tree.id);
}

it('deletes a picture and its thumbnail once it has left the trash and the history', async () => {
  await saveAndDeleteMedia();
  await fillHistory();
  passRetentionPeriod();
  expect(await listFilesAfterStarts()).toEqual([]);
});

it('a backup does not report such a file as missing', async () => {
  await saveAndDeleteMedia();
  await fillHistory();
  passRetentionPeriod();
  await listFilesAfterStarts();
  const result = await writeBackup(tree, { writeBytes: async () => undefined }, createJob());
  expect(result).toEqual({ mediaFileCount: 0, missingMediaCount: 0 });
});

it('deletes the file of a discarded form', async () => {
  expect(await listFilesAfterStarts()).toEqual([]);
});

it('keeps a file whose form may still be open', async () => {
  expect(await listFilesAfterStarts(1)).toEqual(fileKeys);
});

it('keeps a file that was saved after one start had found it unused', async () => {
  await listFilesAfterStarts(1);
  await commitChange(createRecord(media));
  await fillHistory();
  passRetentionPeriod();
  expect(await listFilesAfterStarts()).toEqual(fileKeys);
});

it('keeps the file of a draft', async () => {
  await tree.localValues.setValue('draft/person/new', { values: { newRecords: [media] } });
  expect(await listFilesAfterStarts()).toEqual(fileKeys);
});

it('keeps the picture that a viewer put on a chart', async () => {
  const items = [{ id: '1', localFileKey: media.fileKey }];
  await tree.localValues.setValue('chartDrafts', { chart: { doc: { items } } });
  expect(await listFilesAfterStarts()).toEqual(fileKeys);
});

it('keeps the file of a record in the trash whose deletion is not in the history', async () => {
  await saveAndDeleteMedia();
  await device.connection.executeScript('DELETE FROM change_log');
  expect(await listFilesAfterStarts()).toEqual(fileKeys);
});

it('keeps the file of an old deletion that History can still undo', async () => {
  await commitChange(createRecord(media));
  await fillHistory();
  await commitChange(deleteRecord(media));
  passRetentionPeriod();
  expect(await listFilesAfterStarts()).toEqual(fileKeys);
});

it('keeps a replaced file that an undo restores', async () => {
  await commitChange(createRecord(media));
  await fillHistory();
  await commitChange(updateRecord(media, { ...media, fileKey: 'other.jpg' }));
  passRetentionPeriod();
  expect(await listFilesAfterStarts()).toEqual(fileKeys);
});

it('keeps a file while the edits that name it await upload', async () => {
  await moveTreeToCloud(store, tree, EMAIL);
  await saveAndDeleteMedia();
  await fillHistory();
  passRetentionPeriod();
  expect(await listFilesAfterStarts()).toEqual(fileKeys);
});
