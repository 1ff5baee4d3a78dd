import { createDeviceId } from '../random-bytes';
import { secrets } from './secrets';

const STORAGE_KEY = 'kinbough.deviceId';

/** The id is kept among the secrets, because those are not restored to another phone. */
export async function getDeviceId(): Promise<string> {
  const storedId = await secrets.readSecret(STORAGE_KEY);
  if (storedId) return storedId;
  const deviceId = createDeviceId();
  await secrets.writeSecret(STORAGE_KEY, deviceId);
  return deviceId;
}
