import { getRandomValues } from 'expo-crypto';

const DEVICE_ID_BYTES = 5;

export function getRandomBytes(byteCount: number): Uint8Array {
  return getRandomValues(new Uint8Array(byteCount));
}

export function createDeviceId(): string {
  return Array.from(getRandomBytes(DEVICE_ID_BYTES), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}
