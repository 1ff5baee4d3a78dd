import {
  AWKWARD_FAMILY_NAMES,
  createAwkwardTree,
  HIDDEN_PERSON,
  ROOT_ID,
} from '@kinbough/test/support/awkward-families';
import { readPdfPages } from '@kinbough/test/support/read-pdf';
import { createTestDoc, createTestEnvironment } from '@kinbough/test/support/reports';
import range from 'lodash/range';
import { expect, it } from 'vitest';
import { createChartDoc } from '../charts/catalogue';
import { collectBytes } from '../files/byte-streams';
import { createLocale } from '../i18n/locale';
import { createJob } from '../jobs/job';
import { createExportableTree } from '../privacy/exportable-tree';
import { getRecord } from '../store/tree-reader';
import { setChapters } from './book-edits';
import { exportBook } from './export-book';
import { createFamilyBook } from './family-book';
import { formatPageRanges } from './index-entries';

const locale = createLocale();

async function readBookPages(tree, contents) {
  const exportableTree = await createExportableTree(tree, { locale });
  const bytes = await collectBytes((sink) =>
    exportBook(exportableTree, contents, createTestEnvironment(tree), sink, createJob()),
  );
  return (await readPdfPages(bytes)).map(({ text }) => text);
}

async function readFamilyBook(familyName) {
  const tree = await createAwkwardTree(familyName);
  return readBookPages(
    tree,
    await createFamilyBook(tree, await getRecord(tree, 'person', ROOT_ID), { locale }, createJob()),
  );
}

async function readBookOf(chapters, fields = {}, docs = []) {
  const book = setChapters({ kind: 'book', id: 'book', title: 'Our family', ...fields }, chapters);
  return readBookPages(await createAwkwardTree('adoption'), { book, docs });
}

function createTextChapters(count) {
  return range(count).map((index) => ({
    id: String(index),
    kind: 'text',
    title: `Story ${index}`,
    text: 'word '.repeat(index % 3 ? 5 : 900),
  }));
}

function findPageNumbers(pages, text) {
  return pages.flatMap((page, index) =>
    page.replaceAll('\n', ' ').includes(text) ? index + 1 : [],
  );
}

it.each(AWKWARD_FAMILY_NAMES)(
  'makes a family book of %s without the hidden person',
  async (familyName) => {
    const text = (await readFamilyBook(familyName)).join('\n');
    expect(text).toContain('Index of names');
    expect(text).not.toContain(HIDDEN_PERSON.given);
  },
);

it.each([false, true])(
  'points contents of several pages to the right pages (double-sided: %s)',
  async (isDoubleSided) => {
    const pages = await readBookOf(createTextChapters(30), { isDoubleSided });
    const entries = Array.from(
      pages
        .slice(1, 4)
        .join('\n')
        .matchAll(/^(Story \d+) (\d+)$/gm),
    );
    expect(entries).toHaveLength(30);
    for (const [, title, pageNumber] of entries)
      expect(pages.findIndex((page) => page.startsWith(`${title}\n`)) + 1).toBe(Number(pageNumber));
  },
);

it('starts the chapters of a double-sided book on right-hand pages', async () => {
  const pages = await readBookOf(createTextChapters(3), { isDoubleSided: true });
  expect(
    range(3).map((index) => pages.findIndex((page) => page.startsWith(`Story ${index}`)) + 1),
  ).toEqual([5, 7, 9]);
});

it('indexes exactly the pages that name a person', async () => {
  const pages = await readFamilyBook('eight unions');
  const [, indexedPages] = pages.join('\n').match(/^Edith \(.*\), (.*)$/m);
  expect(indexedPages).toBe(formatPageRanges(findPageNumbers(pages, 'Edith Partner')));
});

it('indexes exactly the pages that name a place', async () => {
  const pages = await readFamilyBook('adoption');
  const [, indexedPages] = pages.pop().match(/^Boston, Massachusetts, USA, (.*)$/m);
  expect(indexedPages).toBe(formatPageRanges(findPageNumbers(pages, 'Boston')));
});

it('indexes the names in a chart chapter', async () => {
  const doc = createChartDoc('ahnentafel', { id: 'chart', rootPersonId: ROOT_ID });
  const pages = await readBookOf([{ id: '1', kind: 'chart', docId: doc.id }], {}, [doc]);
  expect(pages.at(-1)).toMatch(/^Frank \(.*\), 3$/m);
});

it('joins consecutive pages into ranges', () => {
  expect(formatPageRanges([3, 7, 8, 9, 12])).toBe('3, 7–9, 12');
});

it('prints the author on the title page', async () => {
  const [titlePage] = await readBookOf(createTextChapters(1), { authorName: 'Ana Test' });
  expect(titlePage).toBe('Our family\nCompiled by Ana Test\n2027');
});

it('blanks a hidden name in the titles and text that the user wrote', async () => {
  const name = `${HIDDEN_PERSON.given} ${HIDDEN_PERSON.surname}`;
  const pages = await readBookOf([{ id: '1', kind: 'text', title: name, text: `About ${name}.` }], {
    title: name,
    subtitle: name,
  });
  expect(pages.join('\n')).not.toContain(HIDDEN_PERSON.given);
});

it('names the chapter that is about a hidden person', async () => {
  const doc = createTestDoc('person', { personId: HIDDEN_PERSON.id });
  const pendingBook = readBookOf(
    [{ id: '1', kind: 'report', docId: doc.id, title: 'My aunt' }],
    {},
    [doc],
  );
  await expect(pendingBook).rejects.toMatchObject({
    textKey: 'reports:errors.chapterFailed',
    params: { title: 'My aunt' },
  });
});
