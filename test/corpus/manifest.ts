import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

export interface CorpusFile {
  name: string;
  path: string;
  personCount: number;
  familyCount: number;
  isVersion7: boolean;
  /** The encoding that the bytes have, whatever the file declares. */
  actualEncoding: string;
  /** Whether a genealogy program wrote the file, as opposed to the author of a test. */
  isProgramOutput: boolean;
}

/** Reads `manifest.tsv`, which has a header row and one row for each file of `directory`. */
export async function readManifest(directory: string): Promise<CorpusFile[]> {
  const text = await readFile(join(directory, 'manifest.tsv'), 'utf8');
  const [columns, ...rows] = text
    .split(/\r?\n/)
    .filter(Boolean)
    .map((line) => line.split('\t'));
  return rows.map((row) => {
    const getCell = (column: string): string => row[columns.indexOf(column)] ?? '';
    return {
      name: getCell('file'),
      path: join(directory, getCell('file')),
      personCount: Number(getCell('persons')),
      familyCount: Number(getCell('families')),
      isVersion7: getCell('gedcom_version').startsWith('7'),
      actualEncoding: getCell('real_encoding').split(' ')[0],
      isProgramOutput: getCell('gramps_kept') !== '',
    };
  });
}
