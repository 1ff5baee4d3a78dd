import { getText, openSampleTree, openTab } from './support/app';
import { expect, test } from './support/fixtures';

test('the browser build reopens at the same address without a network', async ({
  page,
  context,
}) => {
  await openSampleTree(page);
  await openTab(page, 'People');
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await context.setOffline(true);
  await page.reload();
  await expect(getText(page, 'Arthur Alder')).toBeVisible();
});
