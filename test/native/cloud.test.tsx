import { describe, expect, it } from '@jest/globals';
import { GET_ACCOUNT_KEYS } from '@kinbough/core/protocol/account';
import { LOG_IN, LOG_OUT } from '@kinbough/core/protocol/auth';
import { START_CURSOR, writeSyncState } from '@kinbough/core/sync/sync-state';
import { openNodeStore } from '@kinbough/dev/node/node-store';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useCloud } from '@/state/cloud';
import { updateSettings, useSettings } from '@/state/settings';
import { createCloudDevice, EMAIL, SESSION, UNLOCKED_ACCOUNT } from './cloud-device';
import { renderApp } from './render-app';

const findText = (text) => screen.findByText(text, {}, { timeout: 30_000 });
const findButton = (name) => screen.findByRole('button', { name }, { timeout: 30_000 });

/** Returns a signed-in phone without a connection, whose tree is in the cloud. */
async function createDeviceWithCloudTree(role, endReason) {
  const device = await createCloudDevice(UNLOCKED_ACCOUNT);
  const store = await openNodeStore({ connection: await device.platform.openDatabase() });
  const tree = store.getTree(device.tree.id);
  await store.setCloudLink(tree, { cloudId: tree.id, accountEmail: EMAIL, role }, (connection) =>
    writeSyncState(connection, tree, { cursor: START_CURSOR, endReason }),
  );
  return device;
}

it('shows the offline banner, and that inviting needs a connection', async () => {
  const { platform, tree } = await createDeviceWithCloudTree('owner');
  renderApp(platform, `tree/${tree.id}/sharing`);
  expect(await findText('Offline – changes will sync')).toBeOnTheScreen();
  expect(await findText('Needs a connection')).toBeOnTheScreen();
});

it.each([
  ['the website publisher', (treeId) => `tree/${treeId}/website`],
  ['Invitations', () => 'invitations'],
])('says once that %s needs a connection', async (_title, getPath) => {
  const { platform, tree } = await createDeviceWithCloudTree('owner');
  renderApp(platform, getPath(tree.id));
  await findText(/^Needs a connection\. Check/);
  expect(screen.getAllByText(/^Needs a connection/)).toHaveLength(1);
});

it.each([
  [undefined, /Ask its owner to make you an editor/],
  ['removed', /You are no longer a member of this tree/],
  ['deleted', /until you keep it as your own tree/],
])('explains a read-only editor when the end reason is %s', async (endReason, expectedMessage) => {
  const { platform, tree } = await createDeviceWithCloudTree('viewer', endReason);
  renderApp(platform, `tree/${tree.id}/edit-source`);
  expect(await findText(expectedMessage)).toBeOnTheScreen();
});

it('sends an offline sign-out when the connection returns', async () => {
  const { platform, transport, connectivity } = await createCloudDevice(UNLOCKED_ACCOUNT);
  renderApp(platform, 'settings/account');
  fireEvent.press(await findButton('Sign out'));
  fireEvent.press(await findButton('Sign out now'));
  await findText('The Alder family');
  transport.mockClear();

  connectivity.emit(true);

  expect(transport.mock.calls).toMatchObject([[LOG_OUT, { sessionId: SESSION.sessionId }]]);
});

describe('after a reinstall that the keychain survived', () => {
  async function reinstallApp() {
    const device = await createCloudDevice(UNLOCKED_ACCOUNT);
    updateSettings({ hasSeenWelcome: false });
    renderApp(device.platform, '');
    fireEvent.press(await findText('Use offline only'));
    await findText('The Alder family');
    return device;
  }

  it('the app starts signed out', async () => {
    await reinstallApp();
    expect(useCloud.getState().isSignedIn).toBe(false);
  });

  it('“Use offline only” makes no call', async () => {
    const { transport, connectivity } = await reinstallApp();
    connectivity.emit(true);
    expect(transport).not.toHaveBeenCalled();
  });
});

describe('choosing the cloud for new trees', () => {
  async function chooseCloud(storedAccount) {
    const { platform, replies } = await createCloudDevice(storedAccount);
    replies.set(LOG_IN, SESSION).set(GET_ACCOUNT_KEYS, {});
    renderApp(platform, 'settings');
    fireEvent.press(await findText('In the encrypted cloud'));
  }

  it('leads from sign-in on to the passphrase', async () => {
    await chooseCloud({});
    fireEvent.changeText(screen.getByLabelText('E-mail address'), EMAIL);
    fireEvent.changeText(screen.getByLabelText('Password'), 'a long test password');
    fireEvent.press(await findButton('Sign in'));
    expect(await findText('Set passphrase')).toBeOnTheScreen();
  });

  it.each([
    ['cloud', true],
    ['local', false],
  ])(
    'sets the mode to %s when the passphrase closes with isUnlocked %s',
    async (expectedMode, isUnlocked) => {
      await chooseCloud({ email: EMAIL, session: SESSION });
      await findText('Set passphrase');
      act(() => useCloud.setState({ isUnlocked }));
      fireEvent.press(screen.getByLabelText('Back'));
      expect(useSettings.getState().storageMode).toBe(expectedMode);
    },
  );
});
