import { strFromU8, unzipSync } from 'fflate';
import { getButton, getText, openMenuItem, openPerson, openTab, startOffline } from './support/app';
import { fillFields, saveForm } from './support/editors';
import { expect, test } from './support/fixtures';
import { chooseFile, downloadFile, exportGedcomText, importFile } from './support/import';

const FAMILY_LINES = [
  '0 HEAD',
  '1 CHAR UTF-8',
  '0 @I1@ INDI',
  '1 NAME José /Müller/',
  '1 BIRT',
  '2 DATE one winter',
  '1 DEAT Y',
  '1 OBJE',
  '2 FILE C:\\Scans\\will.pdf',
  '0 @I2@ INDI',
  '1 NAME Secretia /Concealed/',
  '1 RESN confidential',
  '0 @I3@ INDI',
  '1 NAME Lena /Young/',
  '1 BIRT',
  '2 DATE 2010',
  '0 TRLR',
];
const FAMILY_FILE = { name: 'Family.ged', buffer: Buffer.from(FAMILY_LINES.join('\n')) };
const WILL_FILE = { name: 'will.pdf', buffer: Buffer.from('%PDF last will') };

/** Builds a pedigree in which person N has the parents 2N and 2N + 1. */
function createGeneratedFile(personCount) {
  const lines = ['0 HEAD', '1 CHAR UTF-8'];
  for (let number = 1; number <= personCount; number++) {
    lines.push(`0 @I${number}@ INDI`, `1 NAME Ancestor${number} /Sample/`);
    if (number > 1) lines.push(`1 FAMS @F${Math.floor(number / 2)}@`);
    if (number * 2 > personCount) continue;
    lines.push(
      `1 FAMC @F${number}@`,
      `0 @F${number}@ FAM`,
      `1 CHIL @I${number}@`,
      `1 HUSB @I${number * 2}@`,
    );
    if (number * 2 < personCount) lines.push(`1 WIFE @I${number * 2 + 1}@`);
  }
  return { name: 'Sample.ged', buffer: Buffer.from([...lines, '0 TRLR'].join('\n')) };
}

async function expectNoTreeAfterRestart(page) {
  await page.reload();
  await expect(getText(page, 'Create your first tree')).toBeVisible();
}

test.beforeEach(({ page }) => startOffline(page));

test('acceptance 4: a child adopted by one parent exports as PEDI adopted', async ({ page }) => {
  await importFile(page, createGeneratedFile(2));
  await openPerson(page, 'Ancestor2');
  await page.getByRole('button', { name: 'Edit family' }).click();
  await page.getByRole('button', { name: 'Relation and order: Ancestor1' }).click();
  await page.getByRole('button', { name: 'Relation to Ancestor2' }).click();
  await page.getByRole('radio', { name: 'Adopted' }).click();
  await getButton(page, 'Done').click();
  await saveForm(page);
  await getButton(page, 'Back').click();
  expect(await exportGedcomText(page)).toContain('2 PEDI adopted');
});

test('acceptance 5: importing 250 persons shows 250 in the summary and in People', async ({
  page,
}) => {
  await chooseFile(page, 'Import GEDCOM', createGeneratedFile(250));
  await expect(getText(page, '250 persons imported')).toBeVisible();
  await getButton(page, 'Open the tree').click();
  await openTab(page, 'People');
  await expect(getText(page, '250 persons').last()).toBeVisible();
});

test('a file that is not GEDCOM is refused and leaves no tree', async ({ page }) => {
  await chooseFile(page, 'Import GEDCOM', WILL_FILE);
  await expect(page.getByText('This is not a GEDCOM file.')).toBeVisible();
  await expectNoTreeAfterRestart(page);
});

test('a cancelled import leaves no tree', async ({ page }) => {
  await chooseFile(page, 'Import GEDCOM', createGeneratedFile(30_000));
  await getButton(page, 'Cancel').click();
  await expect(getText(page, 'Importing Sample.ged')).toBeHidden();
  await expectNoTreeAfterRestart(page);
});

test('a misdeclared encoding is chosen over a preview of names', async ({ page }) => {
  const buffer = Buffer.from(FAMILY_LINES.join('\n'), 'latin1');
  await chooseFile(page, 'Import GEDCOM', { name: 'Latin.ged', buffer });
  await page.getByRole('button', { name: 'José Müller' }).first().click();
  await expect(getText(page, 'Line 6: José Müller')).toBeVisible();
});

test('a masked export names neither the hidden nor the living', async ({ page }) => {
  await importFile(page, FAMILY_FILE);
  await openMenuItem(page, 'Export GEDCOM');
  for (const name of ['2 included', '1 hidden', '1 living'])
    await expect(page.getByRole('group', { name })).toBeVisible();
  await page.getByRole('switch', { name: 'Mask living persons' }).click();
  const text = (await downloadFile(page, 'Export')).buffer.toString();
  expect(text).toContain('José /Müller/');
  expect(text).not.toMatch(/Secretia|Lena|DATE 2010/);
});

test('back up, wipe and restore keeps hidden persons and relinked media', async ({ page }) => {
  await chooseFile(page, 'Import GEDCOM', FAMILY_FILE);
  await chooseFile(page, 'Choose the pictures', WILL_FILE);
  await expect(getText(page, 'Pictures not found')).toBeHidden();
  await getButton(page, 'Open the tree').click();
  await openMenuItem(page, 'Backup');
  const backup = await downloadFile(page, 'Save a backup');
  await getButton(page, 'Done').click();

  await openMenuItem(page, 'All trees');
  await getButton(page, 'Options for Family').click();
  await getButton(page, 'Delete tree').click();
  await getButton(page, 'Delete for good').click();
  await getText(page, 'Create your first tree').waitFor();
  await chooseFile(page, 'Restore a backup', backup);

  await expect(getText(page, 'Restored a tree with 3 persons')).toBeVisible();
  await openMenuItem(page, 'Export GEDCOM');
  await page.getByRole('radio', { name: 'GEDZIP' }).click();
  const entries = unzipSync((await downloadFile(page, 'Export')).buffer);
  expect(Object.values(entries).map((bytes) => strFromU8(bytes))).toContain('%PDF last will');
});

test('a toast sits below the Export button', async ({ page }) => {
  await importFile(page, { name: 'Family.ged', buffer: Buffer.from(FAMILY_LINES.join('\n')) });
  await openMenuItem(page, 'Tree details');
  await fillFields(page, { 'Tree name': 'Müller' });
  await saveForm(page);
  await openMenuItem(page, 'Export GEDCOM');
  const exportButton = getButton(page, 'Export');
  await exportButton.evaluate((element) => element.scrollIntoView());
  const buttonBox = await exportButton.boundingBox();
  const toastBox = await page.getByRole('status').filter({ hasText: 'Undo' }).boundingBox();
  expect(toastBox.y).toBeGreaterThan(buttonBox.y + buttonBox.height);
});
