import { randomUUID } from 'node:crypto';
import { getButton, getField, getText, openMenuItem, openPerson } from './support/app';
import {
  createEmail,
  expect,
  PASSWORD,
  readLatestMail,
  signInAndUnlock,
  test,
} from './support/cloud';
import { fillFields, saveForm } from './support/editors';
import {
  acceptFirstInvitation,
  inviteRelative,
  openSyncedTree,
  startWithCloudTree,
} from './support/sharing';

const OFFLINE_BANNER = 'Offline – changes will sync';

test('acceptance 8: a name edited on one device appears on the other, which continued by handoff', async ({
  page,
  openDevice,
}) => {
  const email = await startWithCloudTree(page);
  await getButton(page, 'Back').click();
  const savedPosition = page.waitForResponse(
    (response) => response.url().endsWith('/handoff') && page.url().includes('/person/'),
  );
  await openPerson(page, 'Ana');
  await savedPosition;

  const tablet = await openDevice();
  await signInAndUnlock(tablet, email);
  await tablet.getByRole('button', { name: /^Continue on Silva, / }).click();
  await expect(tablet).toHaveURL(page.url());

  await getButton(page, 'Edit').click();
  await fillFields(page, { 'Given names': 'Anabela' });
  await getButton(page, 'Save').click();
  await expect(getText(tablet, 'Anabela Test').first()).toBeVisible({ timeout: 5000 });
});

test('acceptance 9: an event added offline reaches the server after reconnecting', async ({
  page,
  context,
  openDevice,
}) => {
  const email = await startWithCloudTree(page);
  await getButton(page, 'Back').click();
  await openPerson(page, 'Ana');

  await context.setOffline(true);
  await expect(getText(page, OFFLINE_BANNER)).toBeVisible();
  await getButton(page, 'Edit').click();
  await getButton(page, 'Add an event or fact').click();
  await getText(page, 'Occupation').click();
  await getField(page, 'Occupation').fill('Lighthouse keeper');
  await expect(getText(page, OFFLINE_BANNER)).toBeVisible();
  await saveForm(page);

  const push = page.waitForResponse('**/sync/push');
  await context.setOffline(false);
  await expect(getText(page, OFFLINE_BANNER)).toBeHidden();
  expect((await push).status()).toBe(200);

  const tablet = await openDevice();
  await signInAndUnlock(tablet, email);
  await openSyncedTree(tablet);
  await openPerson(tablet, 'Ana');
  await expect(tablet.getByText('Lighthouse keeper').first()).toBeVisible();
});

test('acceptance 10: a newcomer who joins by link as a viewer has no edit controls, and a direct write is refused', async ({
  page,
  openDevice,
}) => {
  await startWithCloudTree(page);
  const email = createEmail('viewer');
  const link = await inviteRelative(page, email, 'Viewer');
  // The link alone must open the tree.
  await page.goto('about:blank');

  const viewer = await openDevice();
  await viewer.goto(link);
  await getButton(viewer, 'Create an account').click();
  await fillFields(viewer, { 'E-mail address': email, Password: PASSWORD });
  await viewer.getByRole('switch').click();
  await getButton(viewer, 'Send me a code').click();
  const codeField = getField(viewer, 'Code from the e-mail');
  await codeField.waitFor();
  await codeField.fill((await readLatestMail(viewer, email)).code);
  await codeField.press('Enter');
  await codeField.waitFor({ state: 'detached' });
  const pull = viewer.waitForResponse('**/sync/pull?*', { timeout: 0 });
  await acceptFirstInvitation(viewer);

  await openPerson(viewer, 'Ana');
  await expect(viewer.getByRole('heading', { name: 'Ana Test' }).first()).toBeVisible();
  await expect(viewer.getByRole('button', { name: /^(Edit|Add|Delete)/ })).toHaveCount(0);

  const { treeId, keyId } = (await (await pull).json()).membership;
  const response = await viewer.request.post('/sync/push', {
    headers: { authorization: await (await pull).request().headerValue('authorization') },
    data: { treeId, keyId, since: 0, batchId: randomUUID(), payload: 'AAAA' },
  });
  expect([response.status(), (await response.json()).textKey]).toEqual([
    403,
    'sync:errors.forbidden',
  ]);
});

test('a newcomer who comes by e-mail alone gets the tree, and is told when removed', async ({
  page,
  openDevice,
}) => {
  await startWithCloudTree(page);
  const email = createEmail('editor');
  await inviteRelative(page, email, 'Editor');

  const editor = await openDevice();
  await editor.request.post('/auth/email-link', {
    data: { email, purpose: 'signIn', language: 'en' },
  });
  await editor.goto((await readLatestMail(editor, email)).link);
  await getButton(editor, 'Sign in here').click();
  await getButton(editor, 'Invitations, 1 new').click();
  await acceptFirstInvitation(editor);
  await openMenuItem(editor, 'Sharing');
  await expect(getButton(editor, 'Leave this tree')).toBeVisible();
  await expect(editor.getByRole('button', { name: /^(Invite|Delete)/ })).toHaveCount(0);

  await page.getByRole('button', { name: email }).click();
  await getButton(page, 'Remove from this tree').click();
  await getButton(page, 'Remove').click();
  await expect(getText(editor, '“Silva” is no longer shared with you')).toBeVisible();
});
