import { NONCE_BYTES, TAG_BYTES, type Cipher } from '@kinbough/core/crypto/cipher';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

/** The system's AES-GCM: CryptoKit, javax.crypto or WebCrypto. */
export const cipher: Cipher = {
  async sealBytes(key, plaintext, additionalData) {
    const sealed = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key), {
      additionalData,
    });
    return sealed.combined();
  },

  async openBytes(key, sealed, additionalData) {
    const output = await aesDecryptAsync(
      AESSealedData.fromCombined(sealed),
      await AESEncryptionKey.import(key),
      {
        additionalData,
      },
    );
    // Android returns its whole output buffer, whose size a provider may overestimate.
    return output.subarray(0, sealed.length - NONCE_BYTES - TAG_BYTES);
  },
};
