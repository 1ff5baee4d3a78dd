import { generateGedcom } from '@kinbough/dev/bench/make-tree/generate-gedcom';
import { openNodeStore } from '@kinbough/dev/node/node-store';
import { AWKWARD_FAMILIES, createTreeOf } from '@kinbough/test/support/awkward-families';
import { commitWorkingSet } from '@kinbough/test/support/edited-trees';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { beforeAll, expect, test } from 'vitest';
import { deletePerson } from '../editing/delete-person';
import { collectBytes, createMemoryFile } from '../files/byte-streams';
import { importGedcom } from '../gedcom/import-gedcom';
import { createRestoreEdit } from '../history/trash';
import { createLocale } from '../i18n/locale';
import { UserError } from '../i18n/user-error';
import { createJob, JobCancelledError } from '../jobs/job';
import { createRecord, deleteRecord, updateRecord } from '../store/changes';
import { getTreeSettings, readAllRecords } from '../store/tree-reader';
import { DELETIONS_PATH, getPagePath, MANIFEST_PATH } from './backup-format';
import { getLastBackupTime } from './last-backup';
import { restoreBackup } from './restore-backup';
import { writeBackup } from './write-backup';

const { t } = createLocale();
const CREATED_AT = Date.UTC(2026, 5, 1);
const PHOTO_BYTES = Uint8Array.of(1, 2, 3);

const createMedia = (id) =>
  createRecord({ kind: 'media', id, mediaKind: 'photo', fileKey: `${id}.jpg` });
const commitChanges = (tree, changes) =>
  tree.commitEdit({ label: { textKey: 'store:undone' }, changes });
const createBackup = (tree) =>
  collectBytes((sink) => writeBackup(tree, sink, createJob(), CREATED_AT));
const listRecordRows = (store) => store.context.database.selectRows('SELECT id FROM records', []);

async function readStates(tree) {
  const states = [];
  for await (const page of tree.readStatePages()) states.push(...page);
  return states;
}

function restoreBytes(store, bytes, job = createJob()) {
  return restoreBackup({ store, file: createMemoryFile('Silva.kinbough', bytes), t, job });
}

async function createResearchedTree(personCount) {
  const store = await openNodeStore();
  const file = createMemoryFile('Silva.ged', strToU8(generateGedcom(personCount, 1)));
  const { tree } = await importGedcom({ store, file, job: createJob() });
  const [person] = await readAllRecords(tree, 'person');
  await tree.writeMediaFile('photo.jpg', PHOTO_BYTES);
  await tree.writeMediaFile('trashed.jpg', PHOTO_BYTES);
  await commitChanges(tree, [
    updateRecord(person, {
      ...person,
      events: [],
      hiddenFromExport: true,
      dnaTests: [{ id: '1', kind: 'yDNA' }],
    }),
    createMedia('photo'),
    createMedia('trashed'),
    createRecord({ kind: 'book', id: 'book', title: 'Żółć 🌳' }),
    createRecord({ kind: 'chart', id: 'chart', type: 'fan', layout: { title: 'Fan' } }),
  ]);
  await commitChanges(tree, [deleteRecord({ kind: 'media', id: 'trashed' })]);
  return { store, tree, bytes: await createBackup(tree) };
}

let original;
let restoredTree;

function replaceEntry(path, getText) {
  const { [path]: entry, ...entries } = unzipSync(original.bytes);
  return zipSync(getText ? { ...entries, [path]: strToU8(getText(strFromU8(entry))) } : entries);
}

beforeAll(async () => {
  original = await createResearchedTree(1200);
  restoredTree = await restoreBytes(await openNodeStore(), original.bytes);
});

test('restores every record with its stamps', async () => {
  expect(await readStates(restoredTree)).toEqual(await readStates(original.tree));
});

test('restores the trash', async () => {
  expect(await restoredTree.history.listTrash()).toMatchObject([{ record: { id: 'trashed' } }]);
});

test('a person taken out of the restored trash gets their family links back', async () => {
  const tree = await createTreeOf(AWKWARD_FAMILIES['half-siblings']);
  const expectedFamilies = await readAllRecords(tree, 'family');
  const personId = expectedFamilies[0].partner1Id;
  await commitWorkingSet(tree, (records) => deletePerson(records, personId));
  const copy = await restoreBytes(await openNodeStore(), await createBackup(tree));
  await copy.commitEdit(await createRestoreEdit(copy, personId, ''));
  expect(await readAllRecords(copy, 'family')).toEqual(expectedFamilies);
});

test.each(['photo.jpg', 'trashed.jpg'])('restores the media file %s', async (fileKey) => {
  expect(await restoredTree.readMediaFile(fileKey)).toEqual(PHOTO_BYTES);
});

test('a restored tree counts as backed up when the file was made', async () => {
  expect(await getLastBackupTime(restoredTree)).toBe(CREATED_AT);
});

test('restoring beside the original adds a renamed tree', async () => {
  const { store, tree, bytes } = await createResearchedTree(5);
  const copy = await restoreBytes(store, bytes);
  expect((await getTreeSettings(copy)).name).toBe(
    `${(await getTreeSettings(tree)).name} (restored)`,
  );
});

test('counts the media files that are not on the device', async () => {
  const { tree } = await createResearchedTree(5);
  await commitChanges(tree, [createMedia('absent')]);
  const result = await writeBackup(tree, { writeBytes: async () => undefined }, createJob());
  expect(result).toEqual({ mediaFileCount: 2, missingMediaCount: 1 });
});

test("restores a chart's picture that has no media record", async () => {
  const store = await openNodeStore();
  const tree = await store.createTree({ name: 'Silva' });
  await tree.writeMediaFile('inset.jpg', PHOTO_BYTES);
  const items = [{ id: '1', localFileKey: 'inset.jpg' }];
  await commitChanges(tree, [
    createRecord({ kind: 'chart', id: 'chart', type: 'fan', layout: {}, items }),
  ]);
  const copy = await restoreBytes(store, await createBackup(tree));
  expect(await copy.readMediaFile('inset.jpg')).toEqual(PHOTO_BYTES);
});

test.each([
  ['an empty file', () => new Uint8Array(), 'backup:notBackup'],
  ['another ZIP file', () => zipSync({ 'gedcom.ged': strToU8('0 HEAD') }), 'backup:notBackup'],
  [
    'a newer version',
    () => replaceEntry(MANIFEST_PATH, () => '{"format":"kinbough-backup","version":2}'),
    'backup:newerVersion',
  ],
  [
    'a truncated file',
    () => original.bytes.subarray(0, original.bytes.length - 40),
    'gedcom:zip.damaged',
  ],
  ['a missing page', () => replaceEntry(getPagePath(1)), 'backup:damaged'],
  ['deletions of other JSON', () => replaceEntry(DELETIONS_PATH, () => '[1]'), 'backup:damaged'],
  ['a missing picture', () => replaceEntry('media/photo.jpg'), 'backup:damaged'],
  [
    'a page of other JSON',
    () => replaceEntry(getPagePath(1), () => '[{"id":1}]'),
    'backup:damaged',
  ],
  [
    'a file key with a path',
    () => replaceEntry(MANIFEST_PATH, (text) => text.replace('photo', '../photo')),
    'backup:damaged',
  ],
])('refuses %s and leaves nothing', async (_, getBytes, expectedKey) => {
  const store = await openNodeStore();
  await expect(restoreBytes(store, getBytes())).rejects.toThrow(expectedKey);
  expect(await listRecordRows(store)).toEqual([]);
});

test('a cancelled restore leaves nothing', async () => {
  const store = await openNodeStore();
  const job = createJob({ signal: { aborted: true } });
  await expect(restoreBytes(store, original.bytes, job)).rejects.toThrow(JobCancelledError);
  expect(await listRecordRows(store)).toEqual([]);
});

test('a changed byte is refused or changes no record', async () => {
  const { tree, bytes } = await createResearchedTree(5);
  const expectedStates = await readStates(tree);
  await fc.assert(
    fc.asyncProperty(
      fc.nat(bytes.length - 1),
      fc.integer({ min: 1, max: 255 }),
      async (index, mask) => {
        const outcome = await restoreBytes(
          await openNodeStore(),
          bytes.with(index, bytes[index] ^ mask),
        ).then(readStates, (error) => error);
        if (!(outcome instanceof UserError)) expect(outcome).toEqual(expectedStates);
      },
    ),
  );
});
