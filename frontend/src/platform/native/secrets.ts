import type { SecretStore } from '@kinbough/core/sync/account';
import * as SecureStore from 'expo-secure-store';

// Items marked THIS_DEVICE_ONLY are not restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStore = {
  readSecret: async (name) => (await SecureStore.getItemAsync(name, OPTIONS)) ?? undefined,
  writeSecret: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
};
