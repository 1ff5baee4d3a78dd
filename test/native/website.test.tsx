import { afterEach, expect, it, jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { updateSettings } from '@/state/settings';
import { createSampleDevice, renderApp } from './render-app';

const WAIT_OPTIONS = { timeout: 30_000 };
const EMAIL = 'ana@example.com';

jest.mock('@kinbough/core/protocol/http-transport', () => {
  const { ConnectionError } = jest.requireActual('@kinbough/core/protocol/api-error');
  const protocol = jest.requireActual('@kinbough/core/protocol/website');
  let website;
  const sendRequest = async (endpoint, { status, settings }) => {
    if (endpoint === protocol.GET_WEBSITE) return { website };
    if (endpoint === protocol.LIST_SITE_PICTURES) return [];
    if (endpoint === protocol.UPLOAD_SITE_RECORDS) return undefined;
    if (endpoint !== protocol.PUBLISH_WEBSITE) throw new ConnectionError();
    const url = `https://kinbough.invalid${protocol.getSitePath(settings.slug)}`;
    website = { url, status, settings, isOnline: status === 'live' };
    return website;
  };
  return { createHttpTransport: () => sendRequest };
});

let releaseDatabase;

afterEach(() => releaseDatabase?.());

it('publishes a local tree and shows its address', async () => {
  globalThis.WebSocket = jest.fn(() => ({ addEventListener: jest.fn(), close: jest.fn() }));
  const { platform, tree } = await createSampleDevice();
  const storedAccount = JSON.stringify({ email: EMAIL, session: { email: EMAIL } });
  const signedInPlatform = {
    ...platform,
    secrets: { readSecret: async () => storedAccount, writeSecret: jest.fn() },
    network: { ...platform.network, backendUrl: 'https://kinbough.invalid' },
    openDatabase(onLost) {
      releaseDatabase = onLost;
      return platform.openDatabase();
    },
  };
  updateSettings({ hasSeenWelcome: true });
  renderApp(signedInPlatform, `tree/${tree.id}/website`);
  fireEvent.press(await screen.findByText('Publish', {}, WAIT_OPTIONS));
  const expectedUrl = 'https://kinbough.invalid/sites/the-alder-family/';
  expect(await screen.findByText('Online', {}, WAIT_OPTIONS)).toBeOnTheScreen();
  // The status card and the hint under the address field both show it.
  expect(screen.getAllByText(expectedUrl)).toHaveLength(2);
});
