import { format } from 'node:util';
import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { timeoutManager } from '@tanstack/react-query';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// react-native-maps needs its native module as soon as it is imported, and ships no mock.
jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  return { __esModule: true, default: View, Marker: View, PROVIDER_GOOGLE: 'google' };
});

// With Node's Buffer present, which phones lack, @exodus/bytes takes Expo's TextDecoder for Node's.
// It decides once, when its first module loads.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = nodeBuffer;

// expo-linking reads the scheme from the app's manifest, which exists only in a built app.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `kinbough:/${path}`,
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
}));

// jest-expo's mock of the native module returns neither a network state nor a subscription.
jest.mock('expo-network', () => ({
  useNetworkState: () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove: jest.fn() }),
}));

// Each query and mutation starts a garbage collection timer of up to five minutes when its screen
// unmounts, even after the cache was cleared. Those timers must not keep Node running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

// React retries a failed render and only logs the error, so a logged error must fail the test.
let loggedErrors = [];

beforeEach(() => {
  loggedErrors = [];
  jest.spyOn(console, 'error').mockImplementation((...args) => {
    const message = format(...args);
    // The store is real, so its queries settle between the testing library's act() scopes.
    if (!message.includes('not wrapped in act')) loggedErrors.push(message);
  });
});

afterEach(() => {
  expect(loggedErrors).toEqual([]);
});
