import chunk from 'lodash/chunk';
import { countRecords, getDefaultTreeName } from '../gedcom/import-gedcom';
import { saveImportReceipt } from '../gedcom/import-receipt';
import { MAX_LISTED_PROBLEMS } from '../gedcom/limits';
import type { Job } from '../jobs/job';
import { TREE_SETTINGS_ID } from '../model/tree-settings';
import type { Store } from '../store/store';
import type { Tree } from '../store/tree';
import { listSheetRecords, type SheetRecords } from './convert-spreadsheet';
import type { Spreadsheet } from './read-spreadsheet';

const RECORDS_PER_WRITE = 1000;

/** Saves the `records` of a spreadsheet as a new tree with a receipt. A failure or cancellation leaves nothing behind. */
export function importSpreadsheet(
  store: Store,
  { fileName, encoding }: Spreadsheet,
  records: SheetRecords,
  job: Job,
): Promise<Tree> {
  const { persons, problems } = records;
  return store.buildTree({ textKey: 'gedcom:imported', params: { fileName } }, async (writer) => {
    const name = getDefaultTreeName(fileName);
    await writer.writeRecords([
      { kind: 'settings', id: TREE_SETTINGS_ID, name, homePersonId: persons[0].id },
    ]);
    const batches = chunk(listSheetRecords(records), RECORDS_PER_WRITE);
    for (const [index, batch] of batches.entries()) {
      await writer.writeRecords(batch);
      await job.reportProgress((index + 1) / batches.length);
    }
    await saveImportReceipt(writer.tree, {
      version: 1,
      isSpreadsheet: true,
      fileName,
      encoding,
      importedAt: store.context.getTime(),
      counts: await countRecords(writer.tree),
      problemCount: problems.length,
      problems: problems.slice(0, MAX_LISTED_PROBLEMS),
      unreadTags: [],
      missingMedia: [],
    });
  });
}
