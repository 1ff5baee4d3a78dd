import { expect, it } from 'vitest';
import { openNodeStore } from '@kinbough/dev/node/node-store';
import { createTestDoc, createTestEnvironment } from '@kinbough/test/support/reports';
import { convertCsv, readCsv } from '@kinbough/test/support/spreadsheets';
import { collectBytes } from '../files/byte-streams';
import { getImportReceipt } from '../gedcom/import-receipt';
import { LANGUAGES } from '../i18n/languages';
import { createLocale } from '../i18n/locale';
import { createJob, JobCancelledError } from '../jobs/job';
import { createExportableTree } from '../privacy/exportable-tree';
import { exportReport } from '../reports/export-report';
import { importSpreadsheet } from './import-spreadsheet';

const CSV = [
  'Given names,Surname,Born,Birthplace,Baptised,Died,Buried,Father',
  'John Henry,van Hart,abt 1820,"York, England",,3 Mar 1890,,P9',
  '=Ann,Hart,,,2 Feb 1850,,5 May 1851,',
].join('\n');

async function importCsv(store, content, job = createJob()) {
  return importSpreadsheet(store, await readCsv(content), await convertCsv(content), job);
}

it('keeps the errors by row in the receipt', async () => {
  const tree = await importCsv(await openNodeStore(), CSV);
  expect(await getImportReceipt(tree)).toMatchObject({
    counts: { persons: 2, places: 1 },
    problems: [{ kind: 'unknownRelative', line: 2, text: 'P9' }],
  });
});

it('leaves no tree after a cancellation', async () => {
  const store = await openNodeStore();
  await expect(importCsv(store, CSV, createJob({ signal: { aborted: true } }))).rejects.toThrow(
    JobCancelledError,
  );
  expect(await store.listTrees()).toEqual([]);
});

it.each(LANGUAGES)('reads our own Persons list in %s', async (language) => {
  const locale = createLocale(language);
  const tree = await importCsv(await openNodeStore(), CSV);
  const exportableTree = await createExportableTree(tree, { locale });
  const list = await collectBytes((sink) =>
    exportReport(
      exportableTree,
      createTestDoc('persons'),
      'csv',
      createTestEnvironment(tree, locale),
      sink,
      createJob(),
    ),
  );
  expect(await convertCsv(list)).toMatchObject({
    persons: [
      {
        names: [{ given: '=Ann', surname: 'Hart' }],
        events: [
          { type: 'baptism', date: { y: 1850, m: 2, d: 2 } },
          { type: 'burial', date: { y: 1851 } },
        ],
      },
      {
        names: [{ given: 'John Henry', surname: 'van Hart' }],
        events: [
          { type: 'birth', date: { qualifier: 'about', y: 1820 } },
          { type: 'death', date: { y: 1890 } },
        ],
      },
    ],
    places: [{ name: 'York, England' }],
    problems: [],
  });
});
