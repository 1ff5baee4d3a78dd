import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { readCsv } from '@kinbough/test/support/spreadsheets';
import { createMemoryFile } from '../files/byte-streams';
import { getImportFormat } from '../files/import-format';
import { EncodingMismatchError } from '../gedcom/encodings';
import { createJob } from '../jobs/job';
import { assignColumn, matchColumns } from './headings';
import { previewSpreadsheetEncodings, readSpreadsheet } from './read-spreadsheet';
import { createLayout, listDataRows } from './sheet-layout';

const LATIN_BYTES = Buffer.from('Vorname;Name\nJörg;Müller', 'latin1');

it('reads the same cells whatever the delimiter, line end, quoting, title and empty rows', async () => {
  const cell = fc.string({ unit: fc.constantFrom(...'aé李 ,;|"\t\n') }).map((text) => `x${text}x`);
  const dialect = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
  });
  const titleRows = fc.subarray([['Our family, 1700; draft'], [''], ['Name'], ['', '', '']]);
  const dataRows = fc.array(fc.tuple(cell, cell, cell), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(dataRows, titleRows, dialect, async (rows, titles, options) => {
      const table = [
        ...titles,
        [' FIRST_NAME', 'surname', 'Notes'],
        ...rows.flatMap((row) => [row, ['', '']]),
      ];
      const sheet = await readCsv(Papa.unparse(table, options));
      expect(listDataRows(sheet, createLayout(sheet)).map(({ cells }) => cells)).toEqual(rows);
    }),
  );
});

it.each([499, 500, 501, 1000, 1234])(
  'numbers all of %i rows across parsing steps',
  async (rowCount) => {
    const expected = Array.from({ length: rowCount }, (_, index) => ({
      rowNumber: index + 1,
      cells: [`a${index}`, index % 3 ? 'b' : 'b\nc'],
    }));
    const { rows } = await readCsv(Papa.unparse(expected.map(({ cells }) => cells)));
    expect(rows).toEqual(expected);
  },
);

it('names the row of an unclosed quotation mark', async () => {
  await expect(readCsv('Name,Born\nAnn,1901\n"Tom,1902\nSue,1903')).rejects.toMatchObject({
    textKey: 'intake:errors.unclosedQuote',
    params: { row: 3 },
  });
});

it('does not guess an encoding', async () => {
  await expect(readCsv(LATIN_BYTES)).rejects.toBeInstanceOf(EncodingMismatchError);
});

it('previews the names in each encoding', async () => {
  const [preview] = await previewSpreadsheetEncodings(createMemoryFile('a.csv', LATIN_BYTES));
  expect(preview).toEqual({ encoding: 'windows-1252', names: ['Jörg', 'Müller'] });
});

it('asks for CSV in place of a workbook', async () => {
  await expect(
    readSpreadsheet(createMemoryFile('a.xls', LATIN_BYTES), createJob()),
  ).rejects.toThrow('intake:errors.workbook');
});

it.each([
  ['a.CSV', 'x,y', 'spreadsheet'],
  ['a.txt', 'Name\tBorn', 'spreadsheet'],
  ['a.csv', '\ufeff0 HEAD\n1 NOTE x,name,born', 'gedcom'],
  ['a.txt', 'Dear Ann', 'gedcom'],
])('sends %s with %j to the %s importer', async (name, text, expected) => {
  expect(await getImportFormat(createMemoryFile(name, Buffer.from(text)))).toBe(expected);
});

it.each([
  'FirstName,LAST_NAME,Gender,Date of birth (dd/mm/yyyy),Place of Birth,Father’s name',
  'Vorname,Name,Geschlecht,Geburtsdatum,Geburtsort,Vater',
  'Prénom(s),Nom,Sexe,Date de naissance,Lieu naissance,PERE',
  'Nombre,Apellidos,Sexo,Fecha de nacimiento,Lugar de nacimiento,Padre',
  'Nome,Cognome,Sesso,Data di nascita,Luogo di nascita,Padre',
  'Nome,Sobrenome,Sexo,Data de nascimento,Local de nascimento,Pai',
])('matches the headings %s', (headings) => {
  expect(matchColumns(headings.split(','))).toEqual([
    'given',
    'surname',
    'sex',
    'birthDate',
    'birthPlace',
    'father',
  ]);
});

it('keeps a column as a note when another takes its meaning', () => {
  expect(assignColumn(['birthDate', 'ignored'], 1, 'birthDate')).toEqual([
    'labelledNote',
    'birthDate',
  ]);
});
