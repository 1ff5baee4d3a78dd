import { nodePrinting } from '@kinbough/dev/node/node-printing';
import { readPdfPages } from '@kinbough/test/support/read-pdf';
import { PDFDocument } from 'pdf-lib';
import { describe, expect, it, vi } from 'vitest';
import { createJob } from '../jobs/job';
import { printPdf } from './pdf/print-pdf';
import { writeSvg } from './svg';
import { splitByCoverage } from './text-runs';

const OPTIONS = {
  title: 'Test',
  readFont: nodePrinting.readFont,
  readImage: async () => undefined,
};

function createPage(text, width = 300) {
  const shape = {
    type: 'text',
    x: 10,
    y: 30,
    text,
    font: { family: 'serif', size: 12 },
    fill: '#000000',
  };
  return { width, height: 200, shapes: [shape] };
}

async function readTexts(bytes) {
  return (await readPdfPages(bytes)).map(({ text }) => text);
}

/** A print engine that writes "printed" on each page, and adds `extraPageCount` pages. */
function createPrintEngine(extraPageCount = 0) {
  return vi.fn(async (html, { width, height }) => {
    const document = await PDFDocument.create();
    const pageCount = html.match(/<section>/g).length + extraPageCount;
    for (let index = 0; index < pageCount; index++)
      document.addPage([width, height]).drawText('printed');
    return document.save();
  });
}

describe('writePdf', () => {
  it.each(['Officer Łukasz Достоевский', 'Sarah 王秀英', 'שרה כהן', 'רחוב הרצל 12 חיפה'])(
    'keeps "%s" selectable',
    async (text) => {
      expect(
        await readTexts(await nodePrinting.writePdf([createPage(text)], OPTIONS, createJob())),
      ).toEqual([text]);
    },
  );

  it('omits a picture that cannot be read', async () => {
    const page = createPage('Ana');
    page.shapes.push({
      type: 'image',
      x: 0,
      y: 0,
      width: 9,
      height: 9,
      fileKey: 'missing.jpg',
      fit: 'cover',
    });
    expect(await readTexts(await nodePrinting.writePdf([page], OPTIONS, createJob()))).toEqual([
      'Ana',
    ]);
  });
});

describe('splitByCoverage', () => {
  it.each(['רחוב הרצל 12, חיפה', 'שרה (שרהלה)'])('keeps the phrase "%s" in one run', (phrase) => {
    const runs = splitByCoverage(`in ${phrase} and York`, { family: 'serif', size: 12 });
    expect(runs.map(({ text }) => text)).toEqual(['in ', phrase, ' and York']);
  });
});

describe('writeSvg', () => {
  it('writes markup and control characters as harmless text', async () => {
    const svg = await writeSvg(createPage('<script>\u0001&'), OPTIONS, createJob());
    expect(svg).toContain('>&lt;script&gt; &amp;</text>');
  });
});

describe('printPdf', () => {
  it('prints short batches of one page size and joins them in order', async () => {
    const printHtml = createPrintEngine();
    const pages = [...Array(30).fill(createPage('Ana')), createPage('Ben', 500)];
    const printed = await readPdfPages(
      await printPdf(pages, { ...OPTIONS, printHtml }, createJob()),
    );
    expect(printHtml.mock.calls.map(([, { width }]) => width)).toEqual([300, 300, 500]);
    expect(printed.map(({ width }) => width)).toEqual(pages.map(({ width }) => width));
  });

  it('draws a batch with pdf-lib when the engine returns the wrong number of pages', async () => {
    const bytes = await printPdf(
      [createPage('Ana'), createPage('Ben')],
      { ...OPTIONS, printHtml: createPrintEngine(1) },
      createJob(),
    );
    expect(await readTexts(bytes)).toEqual(['Ana', 'Ben']);
  });

  it('prints such a batch page by page when it needs system fonts', async () => {
    const bytes = await printPdf(
      [createPage('Ana'), createPage('王')],
      { ...OPTIONS, printHtml: createPrintEngine(1) },
      createJob(),
    );
    expect(await readTexts(bytes)).toEqual(['printed', 'printed']);
  });
});
