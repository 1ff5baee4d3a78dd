import {
  getButton,
  getText,
  openMenuItem,
  openPerson,
  openSampleTree,
  startOffline,
} from './support/app';
import { expect, test } from './support/fixtures';
import { chooseFile, importFile } from './support/import';

function createFile(name, records) {
  const text = ['0 HEAD | 1 CHAR UTF-8', ...records, '0 TRLR'].join('\n').replaceAll(' | ', '\n');
  return { name, buffer: Buffer.from(text) };
}

const JOHN =
  '0 @I1@ INDI | 1 NAME John /Smith/ | 1 SEX M | 1 BIRT | 2 DATE 3 MAR 1850 | 2 PLAC York, England';
const MARY = '0 @I2@ INDI | 1 NAME Mary /Hart/ | 1 SEX F | 0 @F1@ FAM | 1 HUSB @I1@ | 1 WIFE @I2@';
const JOHN_AGAIN =
  '0 @I3@ INDI | 1 NAME Jon /Smyth/ | 1 SEX M | 1 BIRT | 2 DATE 3 MAR 1850 | 2 PLAC York | 1 OCCU Weaver';
const MARY_AGAIN =
  '0 @I4@ INDI | 1 NAME Mary // | 1 SEX F | 0 @F2@ FAM | 1 HUSB @I3@ | 1 WIFE @I4@';
const STRANGER = '0 @I5@ INDI | 1 NAME Ada /Stone/ | 1 SEX F';

async function openTreeOf(page, records) {
  await startOffline(page);
  await importFile(page, createFile('smith.ged', records));
}

test('a duplicate is merged, and the partners are offered next', async ({ page }) => {
  await openTreeOf(page, [JOHN, MARY, JOHN_AGAIN, MARY_AGAIN]);
  await openMenuItem(page, 'Find duplicates');
  await page.getByRole('button', { name: /Jon Smyth/ }).click();
  await page.getByRole('radio', { name: 'Name, Second record: Jon Smyth' }).click();
  await getButton(page, 'Merge').click();
  await expect(page.getByRole('heading', { name: 'Jon Smyth' })).toBeVisible();

  await page.getByRole('button', { name: /Mary Hart/ }).click();
  await getButton(page, 'Different people').click();
  await expect(page.getByText('None of their parents, partners or children')).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getText(page, 'No duplicates found')).toBeVisible();
});

test('the page of a merged person shows the survivor', async ({ page }) => {
  await openTreeOf(page, [JOHN, JOHN_AGAIN]);
  await openPerson(page, 'Jon Smyth');
  await getButton(page, 'Merge with another person').click();
  await page.getByRole('button', { name: /John Smith/ }).click();
  await getButton(page, 'Merge').click();
  await getButton(page, 'Done').click();
  await expect(page.getByText('York, England').filter({ visible: true }).first()).toBeVisible();
});

test('a reviewed file adds its new people once', async ({ page }) => {
  const file = createFile('cousin.ged', [JOHN_AGAIN, STRANGER]);
  await openTreeOf(page, [JOHN, MARY]);
  await openMenuItem(page, 'Import into this tree');
  await chooseFile(page, 'Choose a file', file);
  await page.getByRole('button', { name: /Jon Smyth/ }).click();
  await getButton(page, 'Merge').click();
  await getButton(page, 'Import').click();
  await expect(page.getByRole('group', { name: '1 Person added' })).toBeVisible();
  await expect(page.getByRole('group', { name: '1 Person merged' })).toBeVisible();

  await getButton(page, 'Open the tree').click();
  await openMenuItem(page, 'Import into this tree');
  await chooseFile(page, 'Choose a file', file);
  await getButton(page, 'Import').click();
  await expect(getText(page, 'Nothing new in this file')).toBeVisible();
});

test('the list of places to merge with scrolls', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 500 });
  await openSampleTree(page);
  await openMenuItem(page, 'Places');
  await page.getByRole('button', { name: 'Whitby' }).click();
  await getButton(page, 'Merge with another place').click();
  const rows = page.getByRole('dialog').getByRole('button');
  await rows.nth(1).hover();
  await page.mouse.wheel(0, 2000);
  await expect(rows.last()).toBeInViewport();
});
