import { beforeEach, expect, it, jest } from '@jest/globals';
import { getDeviceId } from './device-id';

const mockKeychain = new Map();

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: async (name) => mockKeychain.get(name)?.value ?? null,
  setItemAsync: async (name, value, options) => mockKeychain.set(name, { value, ...options }),
}));

beforeEach(() => mockKeychain.clear());

it('returns the same id on every launch', async () => {
  expect(await getDeviceId()).toBe(await getDeviceId());
});

it('stores the id in an item that is not restored to another phone', async () => {
  const deviceId = await getDeviceId();
  expect([...mockKeychain.values()]).toEqual([
    { value: deviceId, keychainAccessible: 'thisDeviceOnly' },
  ]);
});
