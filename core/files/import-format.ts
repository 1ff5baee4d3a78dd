import { isBackupFile } from '../backup/backup-reader';
import { isSpreadsheetFile } from '../spreadsheet/read-spreadsheet';
import type { InputFile } from './byte-streams';

/** Returns which importer `file` belongs to. The GEDCOM importer explains a file that suits none. */
export async function getImportFormat(
  file: InputFile,
): Promise<'backup' | 'spreadsheet' | 'gedcom'> {
  if (await isBackupFile(file)) return 'backup';
  return (await isSpreadsheetFile(file)) ? 'spreadsheet' : 'gedcom';
}
