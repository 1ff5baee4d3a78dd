import { getButton, getText, openMenuItem, openPerson, startOffline } from './support/app';
import { fillFields, saveForm } from './support/editors';
import { expect, test } from './support/fixtures';
import { importFile } from './support/import';

const GEDCOM = `0 HEAD
1 GEDC
2 VERS 5.5.1
1 CHAR UTF-8
0 @I1@ INDI
1 NAME Ana /Test/
1 SEX F
1 BIRT
2 DATE 5 MAY 1980
1 FAMC @F1@
0 @I2@ INDI
1 NAME Ben /Test/
1 SEX M
1 BIRT
2 DATE 1900
1 FAMS @F1@
0 @F1@ FAM
1 HUSB @I2@
1 CHIL @I1@
0 TRLR
`;

async function startWithFamily(page) {
  await startOffline(page);
  await importFile(page, { name: 'family.ged', buffer: Buffer.from(GEDCOM) });
}

test('Tree home celebrates a birthday on the day', async ({ page }) => {
  await page.clock.setSystemTime(new Date('2030-05-05T12:00:00'));
  await startWithFamily(page);
  await expect(getButton(page, 'Birthday today Ana Test Turns 50')).toBeVisible();
});

test('a warning marked as checked leaves the home count, also after a restart', async ({
  page,
}) => {
  await startWithFamily(page);
  await getButton(page, '1 date warning').click();
  await getButton(page, 'Checked, it is right').click();
  await expect(getText(page, 'No warnings')).toBeVisible();
  await page.reload();
  await getButton(page, 'Back').click();
  await expect(getButton(page, '0 date warnings')).toBeVisible();
});

test('a warning opens the person, whose page names the kinship', async ({ page }) => {
  await startWithFamily(page);
  await openMenuItem(page, 'Plausibility');
  await page.getByRole('button', { name: 'Very old parent' }).click();
  await expect(getText(page, 'Your father')).toBeVisible();
});

test('History shows the old value of an edit and undoes it', async ({ page }) => {
  await startWithFamily(page);
  await openPerson(page, 'Ben Test');
  await getButton(page, 'Edit').click();
  await fillFields(page, { 'Given names': 'Benedict' });
  await saveForm(page);
  await getButton(page, 'Back').click();
  await openMenuItem(page, 'History');
  await page.getByRole('button', { name: 'Edited Benedict Test You' }).click();
  await expect(getText(page, 'Ben')).toBeVisible();
  await getButton(page, 'Undo this change').click();
  await page.getByRole('button', { name: 'Undone: Edited Benedict Test' }).click();
  await expect(getButton(page, 'Open Ben Test')).toBeVisible();
});

test('a person restored from the trash is linked again', async ({ page }) => {
  await startWithFamily(page);
  await openPerson(page, 'Ben Test');
  await getButton(page, 'Delete person').click();
  await getButton(page, 'Delete').click();
  await openMenuItem(page, 'Trash');
  await getButton(page, 'Restore Ben Test').click();
  await expect(getText(page, 'The trash is empty')).toBeVisible();
  await getButton(page, 'Back').click();
  await openPerson(page, 'Ben Test');
  await expect(getText(page, 'Your father')).toBeVisible();
});
