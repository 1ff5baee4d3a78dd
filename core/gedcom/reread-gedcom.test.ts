import { exportText } from '@kinbough/dev/node/gedcom-text';
import { openNodeStore } from '@kinbough/dev/node/node-store';
import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { createMemoryFile } from '../files/byte-streams';
import { createJob } from '../jobs/job';
import { formatPersonName } from '../model/names';
import { createRecord, deleteRecord, updateRecord } from '../store/changes';
import { readAllRecords } from '../store/tree-reader';
import { importGedcom } from './import-gedcom';
import { getImportReceipt } from './import-receipt';
import { previewEncodings } from './preview-encodings';
import { RecordsDifferError, rereadGedcom } from './reread-gedcom';

const buildAnsiFile = (lines) =>
  `0 HEAD | 1 CHAR ANSI | ${lines} | 0 TRLR\n`.replaceAll(' | ', '\n');

const UTF8_BYTES = strToU8(
  buildAnsiFile(
    '0 @I1@ INDI | 1 NAME José /Müller/ | 2 SURN Müller | 1 BIRT | 2 DATE 3 février 1850 | 2 PLAC Köln' +
      ' | 1 OBJE | 2 FILE José.jpg | 1 _TRADE Bäcker | 0 @I2@ INDI | 1 NAME Zoë /Müller/',
  ),
);

async function importBytes(bytes = UTF8_BYTES, encoding = undefined) {
  const store = await openNodeStore();
  const file = createMemoryFile('family.ged', bytes);
  const { tree } = await importGedcom({ store, file, encoding, job: createJob() });
  const rereadFile = (nextEncoding, nextFile = file) =>
    rereadGedcom({ store, tree, file: nextFile, encoding: nextEncoding, job: createJob() });
  return { store, tree, rereadFile };
}

const listNames = async (tree) => (await readAllRecords(tree, 'person')).map(formatPersonName);
const commitChange = (tree, change) =>
  tree.commitEdit({ label: { textKey: 'test' }, changes: [change] });

test('the receipt gives the encoding and the names as it read them', async () => {
  expect(await getImportReceipt((await importBytes()).tree)).toMatchObject({
    encoding: 'windows-1252',
    nameSamples: ['JosÃ© MÃ¼ller', 'ZoÃ« MÃ¼ller'],
  });
});

test('the preview offers UTF-8 though CONC splits a character', async () => {
  const bytes = Buffer.from(buildAnsiFile('0 @N@ NOTE K\xc3 | 1 CONC \xb6ln'), 'latin1');
  const previews = await previewEncodings(createMemoryFile('family.ged', bytes));
  expect(previews.map(({ encoding }) => encoding)).toContain('utf-8');
});

test('gives the tree that an import in the right encoding gives', async () => {
  const { tree, rereadFile } = await importBytes();
  await rereadFile('utf-8');
  const expected = await exportText((await importBytes(UTF8_BYTES, 'utf-8')).tree);
  expect(await exportText(tree)).toBe(expected);
});

test.each([
  ['windows-1250', '\xa3ucja /Dvo\xf8\xe1k/', 'Łucja Dvořák'],
  ['windows-1251', '\xc8\xe2\xe0\xed /\xcf\xe5\xf2\xf0\xee\xe2/', 'Иван Петров'],
])('reads %s that is labelled ANSI', async (encoding, name, expected) => {
  const { tree, rereadFile } = await importBytes(
    Buffer.from(buildAnsiFile(`0 @I1@ INDI | 1 NAME ${name}`), 'latin1'),
  );
  await rereadFile(encoding);
  expect(await listNames(tree)).toEqual([expected]);
});

test('corrects a wrong choice with another', async () => {
  const { tree, rereadFile } = await importBytes();
  await rereadFile('windows-1251');
  await rereadFile('utf-8');
  expect(await listNames(tree)).toEqual(['José Müller', 'Zoë Müller']);
});

test('keeps a field that was edited since, and corrects the others', async () => {
  const { tree, rereadFile } = await importBytes();
  const [person] = await readAllRecords(tree, 'person');
  const names = [{ ...person.names[0], given: 'Pepe' }];
  await commitChange(tree, updateRecord(person, { ...person, names }));
  await rereadFile('utf-8');
  expect(await listNames(tree)).toEqual(['Pepe Müller', 'Zoë Müller']);
});

test('keeps a person who was added since', async () => {
  const { tree, rereadFile } = await importBytes();
  const names = [{ id: '1', given: 'Åsa' }];
  await commitChange(
    tree,
    createRecord({ kind: 'person', id: 'new', sex: 'f', names, events: [] }),
  );
  await rereadFile('utf-8');
  expect(await listNames(tree)).toContain('Åsa');
});

test('does not restore a person who was deleted since', async () => {
  const { tree, rereadFile } = await importBytes();
  await commitChange(tree, deleteRecord((await readAllRecords(tree, 'person'))[1]));
  await rereadFile('utf-8');
  expect(await listNames(tree)).toEqual(['José Müller']);
});

test('replaces the receipt', async () => {
  const { tree, rereadFile } = await importBytes();
  await rereadFile('utf-8');
  expect(await getImportReceipt(tree)).toMatchObject({ encoding: 'utf-8', problems: [] });
});

test('one undo restores the tree and its receipt', async () => {
  const { tree, rereadFile } = await importBytes();
  const expected = [await exportText(tree), await getImportReceipt(tree)];
  await tree.undoEdit(await rereadFile('utf-8'));
  expect([await exportText(tree), await getImportReceipt(tree)]).toEqual(expected);
});

test('finds a picture whose path was garbled', async () => {
  const { tree, rereadFile } = await importBytes(
    zipSync({ 'gedcom.ged': UTF8_BYTES, 'José.jpg': Uint8Array.of(7) }),
  );
  await rereadFile('utf-8');
  const [{ fileKey }] = await readAllRecords(tree, 'media');
  expect(await tree.readMediaFile(fileKey)).toEqual(Uint8Array.of(7));
});

test('refuses another file', async () => {
  const { rereadFile } = await importBytes();
  const otherFile = createMemoryFile('family.ged', strToU8(buildAnsiFile('0 @I1@ INDI')));
  await expect(rereadFile('utf-8', otherFile)).rejects.toMatchObject({
    textKey: 'gedcom:reread.otherFile',
  });
});

test('refuses an encoding that makes one place of two', async () => {
  const lines = '0 @I1@ INDI | 1 BIRT | 2 PLAC M\xe4hl | 1 DEAT | 2 PLAC M\xfchl';
  const { rereadFile } = await importBytes(Buffer.from(buildAnsiFile(lines), 'latin1'));
  await expect(rereadFile('utf-8')).rejects.toThrow(RecordsDifferError);
});

test('leaves no staging tree behind', async () => {
  const { store, rereadFile } = await importBytes();
  await rereadFile('utf-8');
  expect(await store.context.database.selectRows('SELECT id FROM trees', [])).toHaveLength(1);
});
