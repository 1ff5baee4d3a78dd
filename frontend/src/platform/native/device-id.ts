import * as SecureStore from 'expo-secure-store';
import { createDeviceId } from '../random-bytes';

const STORAGE_KEY = 'kinbough.deviceId';

// Items marked THIS_DEVICE_ONLY are not restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function getDeviceId(): Promise<string> {
  const storedId = await SecureStore.getItemAsync(STORAGE_KEY, OPTIONS);
  if (storedId) return storedId;
  const deviceId = createDeviceId();
  await SecureStore.setItemAsync(STORAGE_KEY, deviceId, OPTIONS);
  return deviceId;
}
