import { createDeviceId } from '../random-bytes';

const STORAGE_KEY = 'kinbough.deviceId';

export async function getDeviceId(): Promise<string> {
  const deviceId = localStorage.getItem(STORAGE_KEY) ?? createDeviceId();
  localStorage.setItem(STORAGE_KEY, deviceId);
  return deviceId;
}
