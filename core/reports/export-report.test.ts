import { promisify } from 'node:util';
import {
  AWKWARD_FAMILY_NAMES,
  buildPerson,
  createAwkwardTree,
  createTreeOf,
  HIDDEN_PERSON,
  ROOT_ID,
} from '@kinbough/test/support/awkward-families';
import { readPdfPages } from '@kinbough/test/support/read-pdf';
import { buildTestReport, createTestDoc, exportTestReport } from '@kinbough/test/support/reports';
import { parse as parseCsv } from 'csv-parse/sync';
import ICAL from 'ical.js';
import parseRtf from 'rtf-parser';
import { beforeAll, describe, expect, it } from 'vitest';
import { createLocale } from '../i18n/locale';
import { createExportableTree } from '../privacy/exportable-tree';
import { REPORT_TYPE_IDS } from './catalogue';
import { toPlainText } from './rich-text';
import { formatCsvRow } from './formats/csv';

function collectRtfText(node) {
  return node.value ?? node.content.map(collectRtfText).join('');
}

function readCsvRows(bytes) {
  return parseCsv(Buffer.from(bytes), { bom: true });
}

const TEXT_READERS = {
  txt: (bytes) => new TextDecoder('utf-8', { fatal: true }).decode(bytes),
  csv: (bytes) => readCsvRows(bytes).flat().join(' '),
  rtf: async (bytes) =>
    collectRtfText(await promisify(parseRtf.string)(new TextDecoder().decode(bytes))),
  pdf: async (bytes) => (await readPdfPages(bytes)).map(({ text }) => text).join(''),
};

async function exportText(tree, doc, format, options) {
  return TEXT_READERS[format](await exportTestReport(tree, doc, format, options));
}

function removeSpaces(text) {
  return text.replace(/\s/g, '');
}

/** Lists the words of the cells and paragraphs that every format must hold. */
function listWords(blocks) {
  const texts = blocks.flatMap((block) => {
    if (block.type === 'paragraph' && block.role !== 'remark') return [block.text];
    return (
      block.rows?.flatMap(({ cells }) =>
        cells.filter((_, index) => block.columns[index].kind !== 'bar'),
      ) ?? []
    );
  });
  return texts.flatMap((text) => toPlainText(text).match(/[\p{L}\d]+/gu) ?? []);
}

describe.each(AWKWARD_FAMILY_NAMES)('reports of %s', (familyName) => {
  let tree;
  beforeAll(async () => {
    tree = await createAwkwardTree(familyName);
  });

  it.each(REPORT_TYPE_IDS)(
    '%s reads back from every format, complete and without the hidden person',
    async (type) => {
      const { blocks, dataTable } = await buildTestReport(
        await createExportableTree(tree, { locale: createLocale() }),
        type,
      );
      for (const format of Object.keys(TEXT_READERS)) {
        const text = removeSpaces(await exportText(tree, createTestDoc(type), format));
        const expectedWords = listWords(format === 'csv' && dataTable ? [dataTable] : blocks);
        expect(
          expectedWords.filter((word) => !text.includes(word)),
          format,
        ).toEqual([]);
        expect(text, format).not.toMatch(new RegExp(Object.values(HIDDEN_PERSON).join('|')));
        expect(text, format).not.toMatch(
          /^$|undefined|NaN|\{\{|\[object|(part|selection|abbreviation)\.[a-z]/,
        );
      }
    },
  );
});

describe('text that the user wrote', () => {
  it.each(['rtf', 'txt', 'csv'])('stays text in %s', async (format) => {
    const given = 'Zoë "Łucja", <b> & {\\b 𠮷}';
    const tree = await createTreeOf([buildPerson(ROOT_ID, `${given}/Test`, 'f')]);
    expect(await exportText(tree, createTestDoc('persons'), format)).toContain(given);
  });

  it('cannot become a formula of several lines in a spreadsheet', () => {
    expect(formatCsvRow(['=A1\n+B1'])).toBe(`"'=A1\n+B1"\r\n`);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)'])(
    'cannot become the formula %j in a spreadsheet',
    async (surname) => {
      const tree = await createTreeOf([buildPerson(ROOT_ID, `Ana/${surname}`, 'f')]);
      const [, [name]] = readCsvRows(await exportTestReport(tree, createTestDoc('persons'), 'csv'));
      expect(name).toBe(`'${surname}, Ana`);
    },
  );

  it('loses a hidden name in the title, header and footer', async () => {
    const name = `${HIDDEN_PERSON.given} ${HIDDEN_PERSON.surname}`;
    const doc = {
      ...createTestDoc('persons', { title: `For ${name}` }),
      styleOverrides: { headerText: name, footerText: name },
    };
    expect(await exportText(await createAwkwardTree('adoption'), doc, 'pdf')).not.toContain(
      HIDDEN_PERSON.given,
    );
  });
});

it('starts a CSV file with the byte order mark that Excel needs', async () => {
  const bytes = await exportTestReport(
    await createAwkwardTree('adoption'),
    createTestDoc('persons'),
    'csv',
  );
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

describe('an RTF file', () => {
  it('holds the map as a picture', async () => {
    const tree = await createAwkwardTree('adoption');
    const bytes = await exportTestReport(tree, createTestDoc('map'), 'rtf');
    expect(new TextDecoder().decode(bytes)).toMatch(/pngblip\S+ 89504e47/);
  });

  it('holds the bars of the person analysis', async () => {
    const tree = await createAwkwardTree('adoption');
    expect(await exportText(tree, createTestDoc('person-analysis'), 'rtf')).toContain('███');
  });
});

it('refuses a report about a hidden person', async () => {
  const doc = createTestDoc('person', { personId: HIDDEN_PERSON.id });
  await expect(exportTestReport(await createAwkwardTree('adoption'), doc, 'txt')).rejects.toThrow(
    'personMissing',
  );
});

it.each(REPORT_TYPE_IDS)('%s shows no name or year of a masked person', async (type) => {
  const text = await exportText(
    await createAwkwardTree('a same-sex couple'),
    createTestDoc(type),
    'txt',
    { maskLiving: true },
  );
  expect(text).not.toMatch(/Robert|Hugo|Clara|1985|2015|2018|York/);
});

it('repeats the table header and numbers every page of a PDF', async () => {
  const persons = Array.from({ length: 120 }, (_, index) =>
    buildPerson(`p${index}`, 'Ana/Test', 'f', { birth: '1900' }),
  );
  const pages = await readPdfPages(
    await exportTestReport(await createTreeOf(persons), createTestDoc('persons'), 'pdf'),
  );
  expect(pages.length).toBeGreaterThan(2);
  pages.forEach(({ text }, index) =>
    expect(text).toMatch(new RegExp(`Name Born Birthplace\n[^]*\n${index + 1}$`)),
  );
});

describe('the calendar file', () => {
  async function readEvents(name, birth) {
    const tree = await createTreeOf([buildPerson(ROOT_ID, name, 'f', { birth })]);
    const text = new TextDecoder().decode(
      await exportTestReport(tree, createTestDoc('anniversaries'), 'ics'),
    );
    return new ICAL.Component(ICAL.parse(text))
      .getAllSubcomponents('vevent')
      .map((component) => new ICAL.Event(component));
  }

  it('keeps a long name with separators and accents intact', async () => {
    const given = 'Zoë; Łucja, \\ '.repeat(8).trim();
    const [event] = await readEvents(`${given}/Test`, '3 MAR 1950');
    expect(event.summary).toBe(`Birthday of ${given} Test (1950)`);
  });

  it('repeats 29 February in every year', async () => {
    const [event] = await readEvents('Ana/Test', '29 FEB 1952');
    const occurrences = event.iterator();
    const days = Array.from({ length: 4 }, () => occurrences.next().day);
    expect(days.sort()).toEqual([28, 28, 28, 29]);
  });
});
