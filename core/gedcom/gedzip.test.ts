import { buildGedcom, importContent } from '@kinbough/dev/node/gedcom-text';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { collectBytes, createMemoryFile } from '../files/byte-streams';
import { createLocale } from '../i18n/locale';
import { createJob } from '../jobs/job';
import { createExportableTree } from '../privacy/exportable-tree';
import { readAllRecords } from '../store/tree-reader';
import { exportGedzip } from './export-gedzip';
import { getImportReceipt } from './import-receipt';
import { relinkMedia } from './relink-media';

const FIRST_PHOTO = Uint8Array.of(1, 2, 3);
const SECOND_PHOTO = Uint8Array.of(4, 5, 6);

function buildMediaGedcom(...paths) {
  return strToU8(
    buildGedcom(paths.map((path, index) => `0 @M${index}@ OBJE | 1 FILE ${path}`).join('\n')),
  );
}

async function readMediaContents(tree) {
  const allMedia = await readAllRecords(tree, 'media');
  return Promise.all(allMedia.map(({ fileKey }) => fileKey && tree.readMediaFile(fileKey)));
}

async function exportArchive(tree) {
  const exportableTree = await createExportableTree(tree, {
    locale: createLocale(),
    includeUnread: true,
  });
  return collectBytes((sink) => exportGedzip(exportableTree, sink));
}

const NAMESAKE_ARCHIVE = zipSync({
  'export/tree.ged': buildMediaGedcom('C:\\Photos\\Anna\\a.jpg', 'C:\\Photos\\Bo\\A.JPG'),
  '__MACOSX/export/._tree.ged': Uint8Array.of(0),
  'export/anna/a.jpg': FIRST_PHOTO,
  'export/bo/a.jpg': SECOND_PHOTO,
});

it('tells pictures of one name apart by their directories', async () => {
  const { tree } = await importContent(NAMESAKE_ARCHIVE);
  expect(await readMediaContents(tree)).toEqual([FIRST_PHOTO, SECOND_PHOTO]);
});

it('keeps pictures of one name apart through a GEDZIP export', async () => {
  const { tree } = await importContent(
    await exportArchive((await importContent(NAMESAKE_ARCHIVE)).tree),
  );
  expect(await readMediaContents(tree)).toEqual([FIRST_PHOTO, SECOND_PHOTO]);
});

it('stores and exports an entry with an escaping path inside the media directory', async () => {
  const { tree } = await importContent(
    zipSync({ 'gedcom.ged': buildMediaGedcom('../../a.jpg'), '../../a.jpg': FIRST_PHOTO }),
  );
  expect((await readAllRecords(tree, 'media'))[0].fileKey).toMatch(/^[\da-f-]{36}\.jpg$/);
  expect(Object.keys(unzipSync(await exportArchive(tree)))).toEqual(['media/a.jpg', 'gedcom.ged']);
});

it('refuses an archive without a GEDCOM file', async () => {
  await expect(importContent(zipSync({ 'a.jpg': FIRST_PHOTO }))).rejects.toThrow(
    'gedcom:noGedcomInZip',
  );
});

it('relinks a picked file by name and takes it off the receipt', async () => {
  const { tree } = await importContent(buildMediaGedcom('C:\\Photos\\Zoë.jpg', 'other.jpg'));
  await relinkMedia(tree, [createMemoryFile('zoe\u0308.JPG', FIRST_PHOTO)], createJob());
  expect(await readMediaContents(tree)).toEqual([FIRST_PHOTO, undefined]);
  expect((await getImportReceipt(tree)).missingMedia).toMatchObject([{ path: 'other.jpg' }]);
});
