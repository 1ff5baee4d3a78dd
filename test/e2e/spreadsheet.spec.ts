import { getButton, getText, openMenuItem, startOffline } from './support/app';
import { expect, test } from './support/fixtures';
import { chooseFile, downloadFile, exportGedcomText } from './support/import';

test.beforeEach(({ page }) => startOffline(page));

test('the template imports as a new tree, and adds nothing the second time', async ({ page }) => {
  await getButton(page, 'Import a spreadsheet').click();
  const template = await downloadFile(page, 'Get the template');
  await chooseFile(page, 'Choose a CSV file', template);
  await expect(getText(page, 'Child of John Example and Mary Sample')).toBeVisible();
  await getButton(page, 'Import as a new tree').click();
  await getButton(page, 'Open the tree').click();

  await openMenuItem(page, 'Import into this tree');
  await chooseFile(page, 'Choose a file', template);
  await getButton(page, 'Compare with this tree').click();
  await getButton(page, 'Import').click();
  await expect(getText(page, 'Nothing new in this file')).toBeVisible();
});

test('a CSV picked as GEDCOM asks for its encoding, date order and unknown column', async ({
  page,
}) => {
  const rows = [
    'Meine Ahnen',
    'Vorname;Name;Geboren;Heimat;Vater',
    'Jörg;Müller;03.04.1901;Köln;P9',
  ];
  await chooseFile(page, 'Import GEDCOM', {
    name: 'Ahnen.csv',
    buffer: Buffer.from(rows.join('\r\n'), 'latin1'),
  });
  await getButton(page, 'Choose the encoding').click();
  await page.getByRole('button', { name: 'Jörg · Müller' }).first().click();

  await expect(getButton(page, 'Import as a new tree')).toBeDisabled();
  await page.getByRole('radio', { name: '3 Apr 1901' }).click();
  await getButton(page, 'Heimat: Keep as a note').click();
  await page.getByRole('radio', { name: 'Birthplace' }).click();
  await getButton(page, 'Import as a new tree').click();
  await expect(getText(page, 'Row 3 · Jörg Müller')).toBeVisible();

  await getButton(page, 'Open the tree').click();
  expect(await exportGedcomText(page)).toMatch(/2 DATE 3 APR 1901\s+2 PLAC Köln/);
});
