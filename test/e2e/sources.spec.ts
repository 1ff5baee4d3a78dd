import { getButton, getText, openMenuItem, openSampleTree } from './support/app';
import { expect, test } from './support/fixtures';

test('Undo restores a deleted source with its citations', async ({ page }) => {
  await openSampleTree(page);
  await openMenuItem(page, 'Sources');
  await getButton(page, 'Parish register of Whitby').click();
  await getButton(page, 'Delete source').click();
  await expect(page.getByText(/^\d+ entries cite this source/)).toBeVisible();
  await getButton(page, 'Delete').click();
  await expect(getText(page, 'No sources yet')).toBeVisible();

  await getButton(page, 'Undo').click();

  await getButton(page, 'Parish register of Whitby').click();
  await expect(page.getByRole('button', { name: /^Thomas Alder/ })).toContainText('Birth');
});
