import { restoreBackup } from '@kinbough/core/backup/restore-backup';
import { getImportFormat } from '@kinbough/core/files/import-format';
import { importGedcom, type ImportOptions } from '@kinbough/core/gedcom/import-gedcom';
import type { Locale } from '@kinbough/core/i18n/locale';
import { convertSpreadsheet } from '@kinbough/core/spreadsheet/convert-spreadsheet';
import { importSpreadsheet } from '@kinbough/core/spreadsheet/import-spreadsheet';
import { readSpreadsheet } from '@kinbough/core/spreadsheet/read-spreadsheet';
import { createLayout, type SheetLayout } from '@kinbough/core/spreadsheet/sheet-layout';
import type { Tree } from '@kinbough/core/store/tree';

interface FileImportOptions
  extends ImportOptions, Pick<SheetLayout, 'dateOrder' | 'numberReading'> {
  locale: Locale;
}

/** Imports any file as the screens do when the user accepts each default. */
export async function importFile({
  locale,
  dateOrder,
  numberReading,
  ...options
}: FileImportOptions): Promise<Tree> {
  const { store, file, job, encoding } = options;
  const format = await getImportFormat(file);
  if (format === 'backup') return restoreBackup({ store, file, job, t: locale.t });
  if (format === 'gedcom') return (await importGedcom(options)).tree;
  const sheet = await readSpreadsheet(file, job, encoding);
  const layout = { ...createLayout(sheet), dateOrder, numberReading };
  const records = await convertSpreadsheet(sheet, layout, { ids: store.context.ids, locale, job });
  return importSpreadsheet(store, sheet, records, job);
}
