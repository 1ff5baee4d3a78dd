import { createAwkwardTree } from '@kinbough/test/support/awkward-families';
import { buildTestReport } from '@kinbough/test/support/reports';
import { expect, it } from 'vitest';
import { getContrast } from '../charts/style/colors';
import { createJob } from '../jobs/job';
import { measureText } from '../paper/measure-text';
import { REPORT_TYPE_IDS } from '../reports/catalogue';
import { createHeading, createParagraph } from '../reports/document';
import { resolveStyle, STYLE_IDS } from '../reports/styles';
import { flowBlocks } from './flow-blocks';
import { drawFlowedPage } from './slices';
import { breakLines } from './text-lines';
import { createTypography } from './typography';

const CLASSIC = createTypography(resolveStyle({}));

/** Returns the text shapes of each page. */
async function layOutTexts(blocks, typography = CLASSIC) {
  const pages = await flowBlocks({ title: 'Title' }, blocks, typography, createJob());
  return pages.map((page) => drawFlowedPage(page).shapes.filter(({ type }) => type === 'text'));
}

function isOutside({ x, y, text, font, anchor }, { width, height }) {
  const textWidth = measureText(text.trimEnd(), font);
  const left = anchor === 'end' ? x - textWidth : x;
  return left < -1 || left + textWidth > width + 1 || y < 0 || y > height;
}

it.each(STYLE_IDS)(
  'keeps all text inside the margins of a small page in the %s style',
  async (styleId) => {
    const tree = await createAwkwardTree('unusual names');
    const typography = createTypography(
      resolveStyle({ styleId, styleOverrides: { pageSize: 'a5' } }),
    );
    for (const type of REPORT_TYPE_IDS) {
      const pages = await layOutTexts((await buildTestReport(tree, type)).blocks, typography);
      expect(
        pages.flat().filter((shape) => isOutside(shape, typography)),
        type,
      ).toEqual([]);
    }
  },
);

it('never ends a page with a heading', async () => {
  const blocks = Array.from({ length: 90 }, (_, index) => [
    createHeading('Heading'),
    createParagraph('word '.repeat(1 + index)),
  ]).flat();
  const lastTexts = (await layOutTexts(blocks)).map((texts) => texts.at(-1).text);
  expect(lastTexts.length).toBeGreaterThan(5);
  expect(lastTexts).not.toContain('Heading');
});

it('continues a row that is taller than a page', async () => {
  const table = {
    type: 'table',
    columns: [{ id: 'text', title: 'Text' }],
    rows: [{ cells: ['word '.repeat(3000)] }],
  };
  const visibleTexts = (await layOutTexts([table]))
    .flat()
    .filter((shape) => !isOutside(shape, CLASSIC));
  expect(visibleTexts.flatMap(({ text }) => text.match(/word/g) ?? [])).toHaveLength(3000);
});

it('flows text beside a portrait', async () => {
  const [page] = await flowBlocks(
    { title: '' },
    [{ ...createParagraph('word '.repeat(300), 'item'), portraitFileKey: 'a.jpg' }],
    CLASSIC,
    createJob(),
  );
  const { shapes } = drawFlowedPage(page);
  const portrait = shapes.find(({ type }) => type === 'image');
  const linesBeside = shapes.filter(
    ({ type, y }) => type === 'text' && y <= portrait.y + portrait.height,
  );
  expect(
    Math.max(...linesBeside.map(({ x, text, font }) => x + measureText(text, font))),
  ).toBeLessThan(portrait.x);
});

it('darkens a text colour that would not show on paper', () => {
  const { colors } = createTypography(resolveStyle({ styleOverrides: { textColor: '#FFFFFF' } }));
  expect(getContrast(colors.text, '#FFFFFF')).toBeGreaterThanOrEqual(4.5);
});

it('breaks a title before a name and not inside it', async () => {
  const title = 'The known descendants of Anna Maria Theresa Fitzgerald Kennedy';
  const [page] = await flowBlocks({ title }, [], CLASSIC, createJob());
  expect(drawFlowedPage(page).shapes[1].text).toBe('Anna Maria Theresa Fitzgerald Kennedy');
});

it('keeps a dual year on one line', () => {
  const font = CLASSIC.fonts.cell;
  const lines = breakLines('9 Feb 1657/58', font, () => measureText('9 Feb 1657/5', font));
  expect(lines.map(([run]) => run.text)).toEqual(['9 Feb ', '1657/58']);
});

it('sets a Hebrew note from the right margin', async () => {
  const [texts] = await layOutTexts([createParagraph('נולד בשנת 1886.')]);
  expect(texts.at(-1)).toMatchObject({ anchor: 'end', x: CLASSIC.width });
});
