import {
  createTree,
  getButton,
  getField,
  getText,
  openMenuItem,
  openSampleTree,
  startOffline,
} from './support/app';
import { expect, test } from './support/fixtures';

test('acceptance 12: sorting to-dos by priority gives high, normal, low', async ({ page }) => {
  await startOffline(page);
  await createTree(page, 'Test');
  await openMenuItem(page, 'To-do');
  for (const [title, priority, status] of [
    ['Task A', 'Low', 'Open'],
    ['Task B', 'High', 'Done'],
    ['Task C', 'Normal', 'In progress'],
  ]) {
    await getButton(page, 'Add a to-do').click();
    await getField(page, 'What needs doing').fill(title);
    await page.getByRole('radio', { name: priority }).click();
    await page.getByRole('radio', { name: status }).click();
    await getButton(page, 'Save').click();
  }
  await expect(page.getByText(/^Task [ABC]$/)).toHaveText(['Task A', 'Task C', 'Task B']);

  await getText(page, 'Added the to-do “Task C”').click();
  await page.getByRole('radio', { name: 'Priority' }).click();

  await expect(page.getByText(/^\w+ priority$/)).toHaveText([
    'High priority',
    'Normal priority',
    'Low priority',
  ]);
});

test('a deleted to-do comes back with Undo', async ({ page }) => {
  await openSampleTree(page);
  await openMenuItem(page, 'To-do');
  await page.getByRole('button', { name: 'Find Duarte’s baptism in Porto' }).click();
  await getButton(page, 'Delete to-do').click();
  await expect(getText(page, 'Nothing to do')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(getText(page, 'Find Duarte’s baptism in Porto')).toBeVisible();
});
