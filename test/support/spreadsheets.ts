import { randomBytes } from 'node:crypto';
import { createMemoryFile } from '@kinbough/core/files/byte-streams';
import { createLocale } from '@kinbough/core/i18n/locale';
import { createJob } from '@kinbough/core/jobs/job';
import { IdGenerator } from '@kinbough/core/model/ids';
import { convertSpreadsheet } from '@kinbough/core/spreadsheet/convert-spreadsheet';
import { readSpreadsheet } from '@kinbough/core/spreadsheet/read-spreadsheet';
import { createLayout } from '@kinbough/core/spreadsheet/sheet-layout';

const locale = createLocale();

export function readCsv(content) {
  return readSpreadsheet(createMemoryFile('family.csv', Buffer.from(content)), createJob());
}

export async function convertCsv(content, layoutChanges = {}) {
  const sheet = await readCsv(content);
  const options = { ids: new IdGenerator(randomBytes), locale, job: createJob() };
  return convertSpreadsheet(sheet, { ...createLayout(sheet), ...layoutChanges }, options);
}
