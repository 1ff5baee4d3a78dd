import { readPdfPages } from '../support/read-pdf';
import { getButton, getField, getText, openPerson, openSampleTree, openTab } from './support/app';
import { fillFields, saveForm, startWithPerson } from './support/editors';
import { expect, test } from './support/fixtures';
import { downloadFile, exportGedcomText } from './support/import';

async function openReport(page, name) {
  await openTab(page, 'Reports');
  await getButton(page, name).click();
}

async function exportPdfTexts(page) {
  await getButton(page, 'Export').click();
  const { buffer } = await downloadFile(page, 'Export PDF');
  return (await readPdfPages(buffer)).map(({ text }) => text);
}

test('acceptance 6: a hidden person is absent from a PDF report and from a GEDCOM file', async ({
  page,
}) => {
  await openSampleTree(page);
  await openPerson(page, 'Hugo');
  await getButton(page, 'Edit').click();
  await getButton(page, 'Privacy').click();
  await page.getByRole('switch', { name: 'Hide from exports' }).click();
  await saveForm(page);
  await getButton(page, 'Back').click();

  const gedcomText = await exportGedcomText(page);
  await openReport(page, 'List of people');
  await expect(getText(page, 'Alder, Hugo')).toBeVisible();
  const pdfText = (await exportPdfTexts(page)).join('\n');

  for (const text of [pdfText, gedcomText]) {
    expect(text).toContain('Clara');
    expect(text).not.toContain('Hugo');
  }
});

test('a warning leaves the plausibility report once it is marked as checked', async ({ page }) => {
  await startWithPerson(page, { 'Date of birth': '1950', 'Date of death': '1940' });
  await getButton(page, 'Back').click();
  await openReport(page, 'Plausibility report');
  await page.getByRole('button', { name: 'Birth: 1950; Death: 1940' }).click();
  await getButton(page, 'Checked, it is right').click();
  await expect(getText(page, 'No warnings: the dates fit together.')).toBeVisible();
});

test('a name in a narrative opens the person', async ({ page }) => {
  await openSampleTree(page);
  await openReport(page, 'Narrative');
  await page.getByRole('link').getByText('Samuel Okafor', { exact: true }).click();
  await expect(page).toHaveURL(/\/person\//);
});

test('a paragraph of a narrative lists the persons that it names', async ({ page }) => {
  await openSampleTree(page);
  await openReport(page, 'Narrative');
  await page.getByRole('link', { name: 'Thomas Alder' }).press('Enter');
  await expect(page.getByRole('dialog').getByText('Thomas Alder')).toBeVisible();
});

test('a saved report keeps its parameters, columns and style after a restart', async ({ page }) => {
  await openSampleTree(page);
  await openReport(page, 'List of events');
  await getButton(page, 'Options').click();
  await fillFields(page, {
    'From year': '2004',
    'To year': '2004',
    'Place name contains': 'Bristol',
  });
  await getButton(page, 'Move up: Event').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Style').click();
  await page.getByRole('radio', { name: 'Modern' }).click();
  await getButton(page, 'Header and footer').click();
  await getField(page, 'Footer text').fill('For 王');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await expect(page).toHaveURL(/reportId=/);

  await page.reload();
  const [text] = await exportPdfTexts(page);
  expect(text).toContain(
    'Event Date People Place\nBirth 23 Apr 2004 Ada Okafor Bristol, England\nFor 王',
  );
});

test('a family book takes a list, a text chapter and a dragged order into its PDF', async ({
  page,
}) => {
  await openSampleTree(page);
  await openReport(page, 'Make the family book');
  await getButton(page, 'Back').click();
  await getButton(page, 'List of marriages').click();
  await getButton(page, 'Add to book').click();
  await page.getByRole('button', { name: '6 chapters' }).click();
  await getButton(page, 'Saved').waitFor();
  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: '7 chapters' }).click();

  const handles = page.getByRole('button', { name: 'Drag to reorder' });
  await handles.nth(2).hover();
  const target = await handles.first().boundingBox();
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 });
  await page.mouse.up();
  await expect(handles.first()).toHaveAccessibleName('Drag to reorder: The ancestors at a glance');

  await getButton(page, 'Add a chapter').click();
  await page.getByRole('button', { name: 'A preface, a memory' }).click();
  await fillFields(page, { 'Chapter title': 'The harbour', Text: 'Arthur mended nets.' });
  await saveForm(page);
  await expect(handles).toHaveCount(8);

  const pages = await exportPdfTexts(page);
  expect(pages[1]).toMatch(
    /^Contents\nThe ancestors at a glance 3\nPreface 4\n[^]*List of marriages \d+\nThe harbour/,
  );
  const [, pageNumber] = pages[1].match(/The harbour (\d+)/);
  expect(pages[pageNumber - 1]).toContain('Arthur mended nets.');
});

test('an unsaved report keeps its options after a reload', async ({ page }) => {
  await openSampleTree(page);
  await openReport(page, 'List of people');
  await getButton(page, 'Options').click();
  await getField(page, 'Your own title (optional)').fill('Reunion guests');
  await getButton(page, 'Done').click();
  await page.waitForURL(/draftId=/);
  await page.reload();
  await expect(getText(page, 'Reunion guests')).toBeVisible();
});
