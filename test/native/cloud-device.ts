import { jest } from '@jest/globals';
import { ConnectionError } from '@kinbough/core/protocol/api-error';
import * as httpTransport from '@kinbough/core/protocol/http-transport';
import { Emitter } from '@kinbough/core/store/emitter';
import { updateSettings } from '@/state/settings';
import { createSampleDevice } from './render-app';

export const SERVER_URL = 'https://kinbough.invalid';
export const EMAIL = 'ana+family@example.com';
export const SESSION = { email: EMAIL, sessionId: 'session-1', refreshToken: 'token' };
export const UNLOCKED_ACCOUNT = {
  email: EMAIL,
  session: SESSION,
  privateKey: `${'B'.repeat(42)}A=`,
};

/**
 * Returns a phone whose keychain holds `storedAccount`. Its server answers only the endpoints in
 * `replies`, a map from endpoint to output. `connectivity` emits the phone's network events.
 */
export async function createCloudDevice(storedAccount = {}) {
  const { platform, tree } = await createSampleDevice();
  const replies = new Map();
  const transport = jest.fn(async (endpoint) => {
    if (!replies.has(endpoint)) throw new ConnectionError();
    return replies.get(endpoint);
  });
  jest.spyOn(httpTransport, 'createHttpTransport').mockReturnValue(transport);
  globalThis.WebSocket = jest.fn(() => ({ addEventListener: jest.fn(), close: jest.fn() }));

  const keychain = new Map([['kinbough.account.v1', JSON.stringify(storedAccount)]]);
  const connectivity = new Emitter();
  platform.secrets = {
    readSecret: async (name) => keychain.get(name),
    writeSecret: async (name, value) => void keychain.set(name, value),
  };
  platform.network = {
    ...platform.network,
    backendUrl: SERVER_URL,
    appUrl: SERVER_URL,
    subscribeToConnectivity: (listener) => connectivity.subscribe(listener),
  };
  updateSettings({ hasSeenWelcome: true, hasSignedIn: false, storageMode: 'local' });
  return { platform, tree, replies, transport, connectivity };
}
