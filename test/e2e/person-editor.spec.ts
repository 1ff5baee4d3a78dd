import { getButton, getField, getText, openMenuItem, openTab } from './support/app';
import { fillFields, openFirstPersonForm, saveForm, startWithPerson } from './support/editors';
import { expect, test } from './support/fixtures';

test('acceptance 1: a first person is counted and drawn in the interactive tree', async ({
  page,
}) => {
  await openFirstPersonForm(page);
  await fillFields(page, { 'Given names': 'Ana', Surname: 'Test', 'Date of birth': '1901' });
  await saveForm(page);
  await expect(getText(page, '1 person').first()).toBeVisible();

  await openTab(page, 'Tree');
  await page.getByRole('radio', { name: 'Tree', exact: true }).click();
  await expect(page.locator('svg text', { hasText: 'Ana' })).toBeVisible();
  await expect(page.locator('svg text', { hasText: '1901' })).toBeVisible();
});

test('acceptance 2: a death before the birth warns inline and under Plausibility', async ({
  page,
}) => {
  const warning = page.getByText(/Ana Test .*(died|death)/).filter({ visible: true });
  await startWithPerson(page, { 'Date of birth': '1950' });
  await getButton(page, 'Edit').click();
  await fillFields(page, { 'Date of death': '1940' });
  await expect(warning).toBeVisible();

  await saveForm(page);
  await expect(warning).toBeVisible();

  await getButton(page, 'Back').click();
  await openMenuItem(page, 'Plausibility');
  await expect(warning).toBeVisible();
});

test('acceptance 11: the DNA section shows the haplogroup of a yDNA test', async ({ page }) => {
  await startWithPerson(page);
  await getButton(page, 'Edit').click();
  await getButton(page, 'DNA').click();
  await getButton(page, 'Add a DNA test').click();
  await fillFields(page, { Haplogroup: 'R-M269', Markers: 'DYS393 13\nDYS385 11-14' });
  await saveForm(page);

  await expect(page.getByRole('heading', { name: 'DNA' })).toBeVisible();
  await expect(getText(page, 'R-M269')).toBeVisible();
  await expect(page.getByRole('list', { name: 'Marker table' }).getByRole('listitem')).toHaveText([
    'DYS39313',
    'DYS38511-14',
  ]);
});

test('an interrupted form comes back as a draft', async ({ page }) => {
  await openFirstPersonForm(page);
  await fillFields(page, { 'Given names': 'Ana', 'Date of birth': '31 Feb 1901' });
  // The warning is checked after the draft is stored.
  await page.getByText('a day that its month does not have').waitFor();
  await page.reload();

  await expect(getText(page, 'Your unsaved changes are back.')).toBeVisible();
  await expect(getField(page, 'Given names')).toHaveValue('Ana');
  await expect(getField(page, 'Date of birth')).toHaveValue('31 Feb 1901');
});

test('the toast undoes an edit', async ({ page }) => {
  await startWithPerson(page);
  await getButton(page, 'Edit').click();
  await fillFields(page, { Surname: 'Berg' });
  await saveForm(page);
  await expect(page.getByRole('heading', { name: 'Ana Berg' })).toBeVisible();

  await getButton(page, 'Undo').click();
  await expect(page.getByRole('heading', { name: 'Ana Test' })).toBeVisible();
});
