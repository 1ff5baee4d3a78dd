import {
  createTree,
  getButton,
  getField,
  openMenuItem,
  openTab,
  startOffline,
} from './support/app';
import { fillFields, saveForm } from './support/editors';
import { expect, test } from './support/fixtures';
import { chooseFile, exportGedcomText, importFile } from './support/import';
import { createPhoto } from './support/pictures';

const MAX_TAP_COUNT = 25;
const COMMON_ROLES = ['Wife', 'Son', 'Daughter'];

/** A role, then the texts of its fields. An empty surname keeps the suggested one. */
const MEMBERS = [
  ['Wife', 'Mary', '', '38', '', 'Selby'],
  ['Son', 'William', '', '15', 'Apprentice', 'York'],
  ['Daughter', 'Alice', '', '9', 'Scholar', 'York'],
  ['Son', 'George', '', '3/12', '', 'York'],
  ['Mother-in-law', 'Hannah', 'Cole', '67', 'Annuitant', 'Selby'],
  ['Servant', 'Ellen', 'Burke', '19', 'Housemaid', 'Cork'],
];

/** Types into the focused field and those that the return key leads to. */
async function typeFields(page, texts) {
  for (const text of texts) {
    if (text) await page.keyboard.insertText(text);
    await page.keyboard.press('Enter');
  }
}

async function addSource(page, title) {
  await getButton(page, 'Source: Choose or add a source').click();
  await getField(page, 'Search').click();
  await page.keyboard.insertText(title);
  await getButton(page, 'New source').click();
}

/** Uses no `fill`, which would focus a field without the tap that a user needs. */
async function enterHouseholdOfSeven(page) {
  await openMenuItem(page, 'Household entry');
  await getButton(page, 'Add a picture of the record').click();
  await chooseFile(page, 'Choose from photos', await createPhoto(page, 'Census.jpg'));
  await addSource(page, '1881 census');
  await getField(page, 'Page or entry').click();
  await typeFields(page, [
    'Folio 12',
    '3 Apr 1881',
    'York',
    'John',
    'Hart',
    '41',
    'Joiner',
    'York',
  ]);
  await page.getByRole('radio', { name: 'Male', exact: true }).click();
  for (const [role, ...texts] of MEMBERS) {
    if (COMMON_ROLES.includes(role)) await getButton(page, role).click();
    else {
      await getButton(page, 'Someone else').click();
      await page.getByRole('radio', { name: role, exact: true }).click();
    }
    await expect(getField(page, 'Given names')).toBeFocused();
    await typeFields(page, texts);
  }
  await expect(page.getByRole('button', { name: /^\w+ (Hart|Cole|Burke)/ })).toHaveCount(7);
  await expect(page.getByLabel('Picture of the record', { exact: true })).toBeInViewport();
  await saveForm(page);
}

test.beforeEach(({ page }) => startOffline(page));

test('a cited household of seven takes at most 25 taps, and one to undo', async ({ page }) => {
  await createTree(page, 'Hart family');
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    document.addEventListener('pointerdown', () => counter.count++, { capture: true });
    return counter;
  });
  await enterHouseholdOfSeven(page);
  expect((await taps.jsonValue()).count).toBeLessThanOrEqual(MAX_TAP_COUNT);

  await getButton(page, 'Undo').click();
  await openTab(page, 'People');
  await expect(getButton(page, 'Add the first person')).toBeVisible();
});

test('an interrupted entry comes back, and is saved onto the matched person', async ({ page }) => {
  const gedcom = '0 HEAD\n0 @I1@ INDI\n1 NAME John /Hart/\n1 BIRT\n2 DATE 2 FEB 1840\n0 TRLR\n';
  await importFile(page, { name: 'hart.ged', buffer: Buffer.from(gedcom) });
  await openMenuItem(page, 'Household entry');
  await addSource(page, '1881 census');
  await fillFields(page, {
    'Date of the record': '1881',
    Age: '41',
    Surname: 'Harte',
    'Given names': 'John',
  });
  // Matches are offered after a longer pause than the one after which the draft is stored.
  await page.getByRole('checkbox', { name: /John Hart/ }).waitFor();

  await page.reload();
  await expect(getField(page, 'Surname')).toHaveValue('Harte');
  await page.getByRole('checkbox', { name: /John Hart/ }).click();
  await saveForm(page);

  const exported = await exportGedcomText(page);
  expect(exported.match(/ INDI/g)).toHaveLength(1);
  expect(exported).toContain('1 CENS');
});
