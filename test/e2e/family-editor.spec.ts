import { PNG } from 'pngjs';
import { getButton, getText } from './support/app';
import { addRelative, fillFields, saveForm, startWithPerson } from './support/editors';
import { expect, test } from './support/fixtures';
import { chooseFile } from './support/import';

function getRow(page, name) {
  return page.getByRole('button', { name: new RegExp(`^${name}`) });
}

test('acceptance 3: the dragged order of undated children survives a restart', async ({ page }) => {
  const childRows = getRow(page, '(Ben|Cora|Dan) Test');
  await startWithPerson(page);
  for (const givenName of ['Ben', 'Cora', 'Dan']) await addRelative(page, 'Add child', givenName);
  await expect(childRows).toContainText(['Ben', 'Cora', 'Dan']);

  await getButton(page, 'Edit family: Ana Test').click();
  const handles = page.getByRole('button', { name: 'Drag to reorder' });
  await getButton(page, 'New child').scrollIntoViewIfNeeded();
  await handles.last().hover();
  const target = await handles.first().boundingBox();
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 });
  await page.mouse.up();
  await expect(handles.first()).toHaveAccessibleName('Drag to reorder: Dan Test');
  await saveForm(page);

  await expect(page).toHaveURL(/\/person\/[^/]+$/);
  await page.reload();
  await expect(childRows).toContainText(['Dan', 'Ben', 'Cora']);
});

test('three generations with a source, a photo and a place are entered on a phone', async ({
  page,
}) => {
  await startWithPerson(page, { 'Date of birth': '1950', 'Place of birth': 'York, England' });
  await addRelative(page, 'Add father', 'Ben');
  await getRow(page, 'Ben Test').click();
  await addRelative(page, 'Add mother', 'Cora');
  await getRow(page, 'Cora Test').click();

  await getButton(page, 'Edit').click();
  await fillFields(page, { 'Date of birth': '3/4/1901', 'Place of birth': 'Yo' });
  await expect(getText(page, 'Read as 3 Apr 1901')).toBeVisible();
  await page.getByRole('button', { name: 'York, England' }).click();
  await getButton(page, 'Sources').click();
  await getButton(page, 'Cite a source').click();
  await fillFields(page, { Search: 'Parish register' });
  await getButton(page, 'New source').click();
  await getRow(page, 'Sources').click();
  await getButton(page, 'Photos and documents').click();
  await getButton(page, 'Add a photo or document').click();
  const buffer = PNG.sync.write(new PNG({ width: 8, height: 8 }));
  await chooseFile(page, 'Choose a file', { name: 'cora.png', mimeType: 'image/png', buffer });
  await fillFields(page, { Caption: 'At the seaside' });
  await saveForm(page);

  await expect(page.getByText(/grandmother/i).filter({ visible: true })).toBeVisible();
  await expect(getRow(page, 'Birth')).toContainText('York, England');
  await expect(getRow(page, 'Parish register')).toBeVisible();
  await expect(page.getByRole('button', { name: 'At the seaside' })).toBeVisible();
});

test('making someone their own ancestor is refused with the reason', async ({ page }) => {
  await startWithPerson(page);
  await addRelative(page, 'Add father', 'Ben');
  await getButton(page, 'Add child').click();
  await page.getByRole('radio', { name: 'Already in the tree' }).click();
  await getRow(page, 'Ben Test').click();
  await expect(page.getByText('Ben Test is already an ancestor of Ana Test')).toBeVisible();

  await getButton(page, 'Save').click();
  await expect(getText(page, 'Not saved')).toBeVisible();
});

test('deleting a partner asks before deleting the marriage', async ({ page }) => {
  await startWithPerson(page);
  await getButton(page, 'Add partner').click();
  await fillFields(page, { 'Given names': 'Ben', Surname: 'Test', 'Date of marriage': '1975' });
  await saveForm(page);

  await getRow(page, 'Ben Test').click();
  await getButton(page, 'Delete person').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Keep the event').click();

  await expect(page.getByRole('heading', { name: 'Ana Test' })).toBeVisible();
  await expect(getRow(page, 'Ben Test')).toBeHidden();
  await expect(getText(page, '1975')).toBeVisible();
});
