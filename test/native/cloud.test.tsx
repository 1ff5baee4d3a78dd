import { expect, it, jest } from '@jest/globals';
import { moveTreeToCloud } from '@kinbough/core/sync/storage-mode';
import { openNodeStore } from '@kinbough/dev/node/node-store';
import { screen } from '@testing-library/react-native';
import { useCloud } from '@/state/cloud';
import { updateSettings } from '@/state/settings';
import { createSampleDevice, renderApp } from './render-app';

const WAIT_OPTIONS = { timeout: 30_000 };
const EMAIL = 'ana+family@example.com';

jest.mock('@kinbough/core/protocol/http-transport', () => {
  const { ConnectionError } = jest.requireActual('@kinbough/core/protocol/api-error');
  return { createHttpTransport: () => () => Promise.reject(new ConnectionError()) };
});

/** Returns a phone without a connection whose keychain holds a session, and whose tree is in the cloud. */
async function createSignedInDevice() {
  const { platform, tree } = await createSampleDevice();
  const store = await openNodeStore({ connection: await platform.openDatabase() });
  await moveTreeToCloud(store, store.getTree(tree.id), EMAIL);
  const storedAccount = JSON.stringify({
    email: EMAIL,
    session: { email: EMAIL },
    privateKey: `${'B'.repeat(42)}A=`,
  });
  const secrets = { readSecret: async () => storedAccount, writeSecret: jest.fn() };
  const network = {
    ...platform.network,
    backendUrl: 'https://kinbough.invalid',
  };
  return { platform: { ...platform, secrets, network }, tree };
}

it('shows the offline banner, and that inviting needs a connection', async () => {
  const { platform, tree } = await createSignedInDevice();
  updateSettings({ hasSeenWelcome: true });
  renderApp(platform, `tree/${tree.id}/sharing`);
  expect(
    await screen.findByText('Offline – changes will sync', {}, WAIT_OPTIONS),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Needs a connection', {}, WAIT_OPTIONS)).toBeOnTheScreen();
});

it('starts signed out after a reinstall, though the keychain survived', async () => {
  const { platform } = await createSignedInDevice();
  updateSettings({ hasSeenWelcome: false });
  renderApp(platform, '');
  await screen.findByText('Use offline only', {}, WAIT_OPTIONS);
  expect(useCloud.getState().isSignedIn).toBe(false);
});

it('reads the fragment of a sign-in link', async () => {
  const { platform } = await createSampleDevice();
  renderApp(platform, `sign-in/link#email=${encodeURIComponent(EMAIL)}&code=12345678`);
  expect(
    await screen.findByText(`This link signs you in as ${EMAIL}.`, {}, WAIT_OPTIONS),
  ).toBeOnTheScreen();
});
