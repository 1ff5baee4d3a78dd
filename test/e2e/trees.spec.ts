import {
  createTree,
  getButton,
  getField,
  getText,
  openMenuItem,
  startOffline,
} from './support/app';
import { expect, test } from './support/fixtures';

async function startWithTree(page) {
  await startOffline(page);
  await createTree(page, 'Silva');
  await openMenuItem(page, 'All trees');
}

test('a renamed tree keeps its name after a restart', async ({ page }) => {
  await startWithTree(page);
  await getButton(page, 'Options for Silva').click();
  await getButton(page, 'Rename tree').click();
  await getField(page, 'Tree name').fill('Silva & <Costa>');
  await getButton(page, 'Save').click();
  await getText(page, 'Silva & <Costa>').waitFor();
  await page.reload();
  await expect(getText(page, 'Silva & <Costa>')).toBeVisible();
});

test('deleting the last tree shows the empty state', async ({ page }) => {
  await startWithTree(page);
  await getButton(page, 'Options for Silva').click();
  await getButton(page, 'Delete tree').click();
  await getButton(page, 'Delete for good').click();
  await expect(getText(page, 'Create your first tree')).toBeVisible();
});

test('a second tab takes over, and the first can take the trees back', async ({
  page,
  context,
}) => {
  await startWithTree(page);
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(getText(secondTab, 'Silva')).toBeVisible();
  await getButton(page, 'Use it here').click();
  await expect(getText(page, 'Silva')).toBeVisible();
  await expect(getText(secondTab, 'Kinbough is open in another tab')).toBeVisible();
});

test('the sheet for a new tree returns the keyboard focus', async ({ page }) => {
  await startOffline(page);
  await getButton(page, 'New tree').press('Enter');
  await getField(page.getByRole('dialog'), 'Tree name').press('Escape');
  await expect(getButton(page, 'New tree')).toBeFocused();
});
