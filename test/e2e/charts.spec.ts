import { PNG } from 'pngjs';
import { readPdfPages } from '../support/read-pdf';
import { getButton, getField, getText, openSampleTree, openTab, startOffline } from './support/app';
import { expect, test } from './support/fixtures';
import { chooseFile, downloadFile, importFile } from './support/import';

const NAVY = '#0A1628';

function getRadio(page, name) {
  return page.getByRole('radio', { name });
}

/** Creates a chart from the Charts tab with the default choices, and returns its canvas. */
async function createChart(page, type, title) {
  await openTab(page, 'Charts');
  await getButton(page, type).click();
  await getButton(page, 'Create chart').click();
  const canvas = page.getByRole('img', { name: title });
  await canvas.waitFor();
  return canvas;
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** The drawing ignores pointer events, so the tap goes to the canvas above the text. */
async function tapText(page, canvas, text) {
  const { x, y } = await getCenter(canvas.getByText(text, { exact: true }));
  await page.mouse.click(x, y);
}

async function dragBy(page, locator, dx, dy) {
  await locator.hover();
  const { x, y } = await getCenter(locator);
  await page.mouse.down();
  await page.mouse.move(x + dx, y + dy, { steps: 6 });
  await page.mouse.up();
}

test('acceptance 7: undo brings back the previous template of a fan chart', async ({ page }) => {
  await openSampleTree(page);
  const canvas = await createChart(page, 'Fan chart', 'Ancestors of');
  const paper = canvas.locator('rect').first();
  const initialFill = await paper.getAttribute('fill');

  await getButton(page, 'Template').click();
  await getRadio(page, 'Navy and gold').click();
  await expect(paper).toHaveAttribute('fill', NAVY);
  await getButton(page, 'Undo').click();

  await expect(getRadio(page, 'Heirloom')).toBeChecked();
  await expect(paper).toHaveAttribute('fill', initialFill);
});

test('edits survive a reload and are saved on leaving', async ({ page }) => {
  await openSampleTree(page);
  const canvas = await createChart(page, 'Ahnentafel', 'Pedigree of');
  await tapText(page, canvas, 'Thomas Alder');
  await dragBy(page, page.getByTestId('chart-selection'), 0, -30);
  await getButton(page, 'Put this box back').waitFor();
  await getButton(page, 'Insert').click();
  await getButton(page, 'Add text').click();
  await getField(page, 'Inserted text').fill('Reunion 2027');
  await expect(canvas).toContainText('Reunion 2027');

  await page.reload();
  await expect(canvas).toContainText('Reunion 2027');
  await getButton(page, 'Back').click();
  await openTab(page, 'Charts');
  await page.getByRole('button', { name: /^Pedigree of Clara Alder.*1 sheet/ }).click();

  await getButton(page, 'Content').click();
  await expect(getButton(page, 'Put all moved boxes back')).toBeVisible();
});

test('a hidden person is marked on screen and absent from the split PDF', async ({ page }) => {
  const lines = [
    '0 HEAD',
    '1 CHAR UTF-8',
    '0 @I1@ INDI',
    '1 NAME Cora /Test/',
    '1 FAMC @F1@',
    '0 @I2@ INDI',
    '1 NAME Silas /Secret/',
    '1 RESN confidential',
    '1 FAMS @F1@',
    '0 @F1@ FAM',
    '1 HUSB @I2@',
    '1 CHIL @I1@',
    '0 TRLR',
  ];
  await startOffline(page);
  await importFile(page, { name: 'family.ged', buffer: Buffer.from(lines.join('\n')) });
  const canvas = await createChart(page, 'Ahnentafel', 'Pedigree of');
  await expect(canvas).toContainText(/Silas Secret.*Hidden/);

  await getButton(page, 'Page').click();
  await getRadio(page, 'Several sheets').click();
  await getButton(page, 'Page').click();
  await getButton(page, 'Export').click();
  const pages = await readPdfPages((await downloadFile(page, 'Save or share PDF')).buffer);

  const text = pages.map((pdfPage) => pdfPage.text).join('\n');
  expect(text).toMatch(/Assembly map.*Cora Test.*Sheet 2 of/s);
  expect(text).not.toContain('Secret');
});

test('an inserted picture reaches a PNG of the chosen resolution', async ({ page }) => {
  const magenta = Buffer.from([255, 0, 255, 255]);
  const picture = new PNG({ width: 8, height: 8 });
  picture.data.fill(magenta);
  await openSampleTree(page);
  await createChart(page, 'Ahnentafel', 'Pedigree of');
  await getButton(page, 'Insert').click();
  await getButton(page, 'Add a picture').click();
  await chooseFile(page, 'Choose a file', {
    name: 'dot.png',
    mimeType: 'image/png',
    buffer: PNG.sync.write(picture),
  });
  await getButton(page, 'Done').click();
  await getButton(page, 'Insert').click();

  await getButton(page, 'Export').click();
  await getRadio(page, 'PNG').click();
  await getRadio(page, '96 dpi').click();
  const { width, height, data } = PNG.sync.read(
    (await downloadFile(page, 'Save or share PNG')).buffer,
  );

  expect([width, height]).toEqual([1122, 793]);
  expect(data.includes(magenta)).toBe(true);
});

test('tapping a name lists its bearers', async ({ page }) => {
  await openSampleTree(page);
  await tapText(page, await createChart(page, 'Name distribution', 'surnames'), 'Carvalho');
  await expect(getText(page, 'Duarte Carvalho')).toBeVisible();
});

test('dragging the globe turns it', async ({ page }) => {
  await openSampleTree(page);
  const graticule = (await createChart(page, 'Virtual globe', 'around the world'))
    .locator('path')
    .first();
  const initialPath = await graticule.getAttribute('d');
  await dragBy(page, page.getByTestId('chart-globe'), 80, 0);
  await expect(getButton(page, 'Undo')).toBeEnabled();
  await expect(graticule).not.toHaveAttribute('d', initialPath);
});
