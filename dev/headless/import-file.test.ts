import { expect, it } from 'vitest';
import { writeBackup } from '@kinbough/core/backup/write-backup';
import { collectBytes, createMemoryFile } from '@kinbough/core/files/byte-streams';
import { createLocale } from '@kinbough/core/i18n/locale';
import { createJob } from '@kinbough/core/jobs/job';
import { openNodeStore } from '../node/node-store';
import { importFile } from './import-file';
import { runJob as summarizeTree } from './jobs/summary';

const context = { locale: createLocale(), job: createJob(), args: [], options: {} };

async function importBytes(name, bytes) {
  return importFile({
    ...context,
    store: await openNodeStore(),
    file: createMemoryFile(name, bytes),
  });
}

it('summarises the backup of an imported spreadsheet', async () => {
  const importedTree = await importBytes('a.csv', Buffer.from('Name,Father\nAnn Hart,Tom Hart'));
  const backup = await collectBytes((sink) => writeBackup(importedTree, sink, context.job));
  const tree = await importBytes('a.kinbough', backup);
  expect(await summarizeTree({ ...context, tree })).toMatchObject({
    persons: 2,
    families: 1,
    errors: 0,
  });
});
