import { NONCE_BYTES, TAG_BYTES, type Cipher } from '@kinbough/core/crypto/cipher';
import { gcm } from '@noble/ciphers/aes.js';
import { concatBytes } from '@noble/ciphers/utils.js';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { getRandomBytes } from './random-bytes';

/** Keys and single edits are this small. Larger plaintexts are too slow to encrypt in JavaScript. */
const MAX_JAVASCRIPT_BYTES = 4096;

/** AES-GCM from @noble/ciphers for small values, and from the system for media and bulk data. */
export const cipher: Cipher = {
  async sealBytes(key, plaintext, additionalData) {
    if (plaintext.length <= MAX_JAVASCRIPT_BYTES) {
      const nonce = getRandomBytes(NONCE_BYTES);
      return concatBytes(nonce, gcm(key, nonce, additionalData).encrypt(plaintext));
    }
    const sealed = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key), {
      additionalData,
    });
    return sealed.combined();
  },

  async openBytes(key, sealed, additionalData) {
    const plaintextLength = sealed.length - NONCE_BYTES - TAG_BYTES;
    if (plaintextLength <= MAX_JAVASCRIPT_BYTES) {
      const nonce = sealed.subarray(0, NONCE_BYTES);
      return gcm(key, nonce, additionalData).decrypt(sealed.subarray(NONCE_BYTES));
    }
    const output = await aesDecryptAsync(
      AESSealedData.fromCombined(sealed),
      await AESEncryptionKey.import(key),
      {
        additionalData,
      },
    );
    // Android returns its whole output buffer, whose size a provider may overestimate.
    return output.subarray(0, plaintextLength);
  },
};
