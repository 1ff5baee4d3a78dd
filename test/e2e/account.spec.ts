import {
  createTree,
  getButton,
  getField,
  getText,
  openMenuItem,
  openTab,
  startOffline,
} from './support/app';
import {
  createAccount,
  expect,
  signIn,
  submitNewPassphrase,
  submitSignIn,
  test,
} from './support/cloud';

const API_PATH_PATTERN = /^\/(auth|account|trees|invites|sync|media|handoff|research|health)\b/;

test('“Use offline only” makes no call', async ({ page, baseURL }) => {
  const urls = [];
  page.on('request', (request) => urls.push(new URL(request.url())));
  page.on('websocket', (socket) => urls.push(new URL(socket.url())));
  await startOffline(page);
  await getButton(page, 'Explore a sample family').click();
  await openTab(page, 'More');
  for (const tab of await page.getByRole('tab').all()) await tab.click();
  for (const menuItem of ['Places', 'Sharing', 'Settings']) {
    await openMenuItem(page, menuItem);
    await getButton(page, 'Back').click();
  }
  const appHost = new URL(baseURL).host;
  const calls = urls.filter(
    ({ host, pathname }) => host && (host !== appHost || API_PATH_PATTERN.test(pathname)),
  );
  expect(calls).toEqual([]);
});

test('a cloud tree survives a 401, and is hidden from the next account after sign-out', async ({
  page,
  context,
}) => {
  const email = await signIn(page);
  await getButton(page, 'Settings').click();
  await page.getByRole('radio', { name: 'In the encrypted cloud' }).click();
  await submitNewPassphrase(page);
  await expect(page.getByRole('radio', { name: 'In the encrypted cloud' })).toBeChecked();
  await getButton(page, 'Back').click();
  await createTree(page, 'Silva');
  await openMenuItem(page, 'All trees');
  const syncedTree = page.getByRole('button', { name: /^Silva.*Synced/ });
  await expect(syncedTree).toBeVisible();

  // Setting the password again ends the account's other sessions.
  await createAccount(page, email);
  await expect(page.getByText('You have been signed out')).toBeVisible();
  await submitSignIn(page, email);
  await expect(syncedTree).toBeVisible();

  await context.setOffline(true);
  await getButton(page, 'Options for Silva').click();
  await getButton(page, 'Rename tree').click();
  await getField(page, 'Tree name').fill('Silva and Costa');
  await getButton(page, 'Save').click();
  await getButton(page, 'Settings').click();
  await page.getByRole('button', { name: email }).click();
  await getButton(page, 'Sign out').click();
  await expect(getText(page, 'Some changes have not been sent')).toBeVisible();
  await getButton(page, 'Sign out now').click();
  await getButton(page, 'Settings').click();
  await context.setOffline(false);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await submitSignIn(page, (await createAccount(page)).email);
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Create your first tree')).toBeVisible();
});

test('an account can be deleted', async ({ page }) => {
  const email = await signIn(page);
  await getButton(page, 'Settings').click();
  await page.getByRole('button', { name: email }).click();
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();
  await expect(getText(page, 'Your account has been deleted')).toBeVisible();
});

test('cancelling the sign-out dialog returns the focus', async ({ page }) => {
  const email = await signIn(page);
  await getButton(page, 'Settings').click();
  await page.getByRole('button', { name: email }).click();
  await getButton(page, 'Sign out').press('Enter');
  await getButton(page, 'Cancel').press('Enter');
  await expect(getButton(page, 'Sign out')).toBeFocused();
});
