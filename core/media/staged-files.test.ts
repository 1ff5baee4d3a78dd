import { createMemoryMediaFiles } from '@kinbough/dev/node/memory-media-files';
import { openNodeStore } from '@kinbough/dev/node/node-store';
import { beforeEach, expect, it } from 'vitest';
import { createMemoryFile } from '../files/byte-streams';
import { createRecord, deleteRecord } from '../store/changes';
import { deleteAbandonedFiles, stageMediaFile } from './staged-files';

const bytes = new Uint8Array([1, 2, 3]);
let mediaFiles, tree, media;

beforeEach(async () => {
  mediaFiles = createMemoryMediaFiles();
  tree = await (await openNodeStore({ mediaFiles })).createTree({ name: 'Test' });
  media = await stageMediaFile(tree, createMemoryFile('Ana.JPG', bytes));
});

const commitChange = (change) => tree.commitEdit({ label: { textKey: 'test' }, changes: [change] });

async function readAfterCleanup(delayMs = 3_600_000) {
  await deleteAbandonedFiles(tree, mediaFiles, Date.now() + delayMs);
  return tree.readMediaFile(media.fileKey);
}

it('deletes the file of a discarded form', async () => {
  expect(await readAfterCleanup()).toBeUndefined();
});

it('keeps a file that was just picked', async () => {
  expect(await readAfterCleanup(0)).toEqual(bytes);
});

it('keeps the file of a draft', async () => {
  await tree.localValues.setValue('draft/person/new', { values: { newRecords: [media] } });
  expect(await readAfterCleanup()).toEqual(bytes);
});

it('keeps the file of a saved record', async () => {
  await commitChange(createRecord(media));
  expect(await readAfterCleanup()).toEqual(bytes);
});

it('keeps the file of a record in the trash', async () => {
  await commitChange(createRecord(media));
  await commitChange(deleteRecord(media));
  expect(await readAfterCleanup()).toEqual(bytes);
});

it('keeps the file of an undone edit, which can be redone', async () => {
  await tree.undoEdit(await commitChange(createRecord(media)));
  expect(await readAfterCleanup()).toEqual(bytes);
});
