import { createTree, getButton, getField, getText, openTab } from './app';
import { moveTreeToCloud, signIn, submitNewPassphrase } from './cloud';
import { fillFields, saveForm } from './editors';

/** Signs in a new user who owns the cloud tree Silva, which holds Ana Test. Ends on Sharing. */
export async function startWithCloudTree(page) {
  const email = await signIn(page);
  await createTree(page, 'Silva');
  await openTab(page, 'People');
  await getButton(page, 'Add the first person').click();
  await fillFields(page, { 'Given names': 'Ana', Surname: 'Test' });
  await saveForm(page);
  await moveTreeToCloud(page);
  return email;
}

/** Invites from the Sharing screen, and returns the link that the owner can share. */
export async function inviteRelative(page, email, roleName) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await getButton(page, 'Invite a relative').click();
  await getField(page, 'Their e-mail address').fill(email);
  await page.getByRole('radio', { name: roleName }).click();
  await getButton(page, 'Send invitation').click();
  await getButton(page, 'Share the link').click();
  await page.getByText('Link copied').click();
  await getButton(page, 'Done').click();
  return /http\S+/.exec(await page.evaluate(() => navigator.clipboard.readText()))[0];
}

/** On Invitations, as a user without a passphrase: sets one, accepts, and opens the tree. */
export async function acceptFirstInvitation(page) {
  await getButton(page, 'Continue').click();
  await submitNewPassphrase(page);
  await getButton(page, 'Accept').click();
  await openSyncedTree(page);
}

export async function openSyncedTree(page) {
  await page.getByRole('button', { name: /^Silva.*Synced/ }).click();
  await getText(page, 'More').waitFor();
}
