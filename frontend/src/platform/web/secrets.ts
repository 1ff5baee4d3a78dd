import type { SecretStore } from '@kinbough/core/sync/account';
import { createStore, get, set } from 'idb-keyval';

interface SealedSecret {
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  ciphertext: ArrayBuffer;
}

const secretStore = createStore('kinbough-secrets', 'secrets');

/** Browsers have no keychain. The nearest is a key that scripts can use but cannot export. */
export const secrets: SecretStore = {
  async readSecret(name) {
    const sealed = await get<SealedSecret>(name, secretStore);
    if (!sealed) return undefined;
    const { key, iv, ciphertext } = sealed;
    return new TextDecoder().decode(
      await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, ciphertext),
    );
  },

  async writeSecret(name, value) {
    const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
      'encrypt',
      'decrypt',
    ]);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const plaintext = new TextEncoder().encode(value);
    const ciphertext = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, plaintext);
    await set(name, { key, iv, ciphertext } satisfies SealedSecret, secretStore);
  },
};
