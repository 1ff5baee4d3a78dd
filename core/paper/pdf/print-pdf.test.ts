import { getChromiumLaunchOptions } from '@kinbough/dev/node/chromium';
import { nodePrinting } from '@kinbough/dev/node/node-printing';
import { createAwkwardTree, ROOT_ID } from '@kinbough/test/support/awkward-families';
import { readPdfPages } from '@kinbough/test/support/read-pdf';
import { createTestEnvironment } from '@kinbough/test/support/reports';
import { chromium } from '@playwright/test';
import { expect, it, onTestFinished } from 'vitest';
import { exportBook } from '../../books/export-book';
import { createFamilyBook } from '../../books/family-book';
import { collectBytes } from '../../files/byte-streams';
import { createJob } from '../../jobs/job';
import { createExportableTree } from '../../privacy/exportable-tree';
import { getRecord } from '../../store/tree-reader';
import { printPdf } from './print-pdf';

const MAX_OFFSET_POINTS = 1.5;

async function exportFamilyBook(printing) {
  const tree = await createAwkwardTree('half-siblings');
  const environment = { ...createTestEnvironment(tree), printing };
  const contents = await createFamilyBook(
    tree,
    await getRecord(tree, 'person', ROOT_ID),
    environment,
    createJob(),
  );
  const exportableTree = await createExportableTree(tree, { locale: environment.locale });
  return collectBytes((sink) =>
    exportBook(exportableTree, contents, environment, sink, createJob()),
  );
}

/** Returns the pages as Chromium printed them, so that the fallback to pdf-lib cannot hide a fault. */
async function printInChromium() {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  onTestFinished(() => browser.close());
  const tab = await browser.newPage();
  const printedPages = [];
  const printHtml = async (html) => {
    await tab.setContent(html);
    const bytes = await tab.pdf({ preferCSSPageSize: true });
    printedPages.push(...(await readPdfPages(bytes)));
    return bytes;
  };
  const { readFont } = nodePrinting;
  await exportFamilyBook({
    readFont,
    writePdf: (pages, options, job) => printPdf(pages, { ...options, readFont, printHtml }, job),
  });
  return printedPages;
}

function listTexts(pages) {
  return pages.map(({ text }) => text.replace(/\s/g, ''));
}

it("prints the phones' HTML to the same pages as pdf-lib writes", { timeout: 60_000 }, async () => {
  const expectedPages = await readPdfPages(await exportFamilyBook(nodePrinting));
  const printedPages = await printInChromium();

  expect(listTexts(printedPages)).toEqual(listTexts(expectedPages));
  const listLengths = (pages) =>
    pages.flatMap(({ width, height, textBounds }) => [width, height, ...textBounds]);
  const expectedLengths = listLengths(expectedPages);
  const offsets = listLengths(printedPages).map((length, index) =>
    Math.abs(length - expectedLengths[index]),
  );
  expect(Math.max(...offsets)).toBeLessThan(MAX_OFFSET_POINTS);
});
